import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web does not define it.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
