// The sheet's own input calls native methods that a browser lacks.
export { TextInput as SheetTextInput } from 'react-native';
