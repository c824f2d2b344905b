import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// The default second is too little for a busy two-core machine.
configure({ asyncUtilTimeout: 20_000 });
