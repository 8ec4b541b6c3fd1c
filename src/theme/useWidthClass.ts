import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 840;

export function useWidthClass(): 'compact' | 'medium' | 'expanded' {
  const { width } = useWindowDimensions();
  if (width >= EXPANDED_MIN_WIDTH) return 'expanded';
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}
