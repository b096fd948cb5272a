import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetClock } from '@/services/serverClock';
import { useConnectionStore } from '@/store/connectionStore';
import { hideToast } from '@/store/toastStore';

beforeEach(async () => {
  // `renderRouter` keeps the current fake time, so one test's clock would be the next one's.
  jest.useRealTimers();
  await AsyncStorage.clear();
  resetClock();
  hideToast();
  useConnectionStore.setState(useConnectionStore.getInitialState());
});
