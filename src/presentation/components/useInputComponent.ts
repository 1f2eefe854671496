import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export const IsInsideSheetContext = createContext(false);

/** A sheet rises above the keyboard only for its own input, which throws outside a sheet. */
export function useInputComponent(): ComponentType<InputProps> {
  return useContext(IsInsideSheetContext)
    ? (BottomSheetTextInput as ComponentType<InputProps>)
    : TextInput;
}
