/** Runs `expo prebuild` on a temporary copy of the project and asserts on the native projects. */
import './nativeConfig/androidChecks';
import './nativeConfig/iosChecks';
import './nativeConfig/syntaxChecks';

import { runPrebuild } from './nativeConfig/prebuild';

runPrebuild();
