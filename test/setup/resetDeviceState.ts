import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetClock } from '@/services/serverClock';
import { useConnectionStore } from '@/store/connectionStore';
import { hideToast } from '@/store/toastStore';

beforeEach(async () => {
  await AsyncStorage.clear();
  resetClock();
  hideToast();
  useConnectionStore.setState(useConnectionStore.getInitialState());
});
