import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useContentColor, type ContentColor } from './AppText';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  color?: ContentColor;
  /** Omit it where a text beside the spinner already says what is going on. */
  label?: string;
}

export function Spinner({ color = 'primary', label, ...props }: SpinnerProps) {
  return <ActivityIndicator aria-hidden={!label} aria-label={label} color={useContentColor(color)} {...props} />;
}
