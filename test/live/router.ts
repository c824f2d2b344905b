/** As much of expo-router as the Live Camera uses. */
import { create } from 'zustand';

export const router = { push: jest.fn(), navigate: jest.fn() };
export const useIsFocused = create(() => true);
export const Stack = { Screen: jest.fn((_props: { options: object }) => null) };
