import { runExpo } from './expo';
import { ROOT_DIRECTORY } from './paths';

// This command is the only way to generate expo-router's route types without a dev server.
runExpo(ROOT_DIRECTORY, ['customize', 'tsconfig.json']);
