import { use } from 'react';
import { ThemeContext } from '@/context/ThemeProvider';

/** `{ scheme, colours, textScale, isLarge }`, for what a class name cannot style. */
export const useTheme = () => use(ThemeContext);
