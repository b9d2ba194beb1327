import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../device';

export const storage: KeyValueStorage = createAsyncStorage('handspan');
