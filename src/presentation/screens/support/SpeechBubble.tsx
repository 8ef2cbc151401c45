import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatAuthor } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { SPACE } from '../../constants/layout';
import { createThemedStyles } from '../../providers/PaletteContext';

interface SpeechBubbleProps {
  from: ChatAuthor;
  authorName?: string;
  text: string;
  /** The time or the delivery state. */
  caption?: string;
}

export function SpeechBubble({ from, authorName, text, caption }: SpeechBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = from === 'user';
  // Only its colour and side show that a bubble is the resident's own.
  const label = [authorName ?? t('chat.you'), text, caption].filter(Boolean).join('\n');
  return (
    <View accessible aria-label={label} style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      {authorName ? (
        <AppText variant="labelStrong" color={from === 'agent' ? 'success' : 'primary'}>
          {authorName}
        </AppText>
      ) : null}
      <AppText selectable color={isOwn ? 'white' : 'text'}>
        {text}
      </AppText>
      {caption ? (
        <AppText variant="tiny" color={isOwn ? 'white' : 'secondary'} style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bubble: { maxWidth: '85%', gap: 2, paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs, backgroundColor: palette.primaryFill },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs, backgroundColor: palette.surface },
  caption: { alignSelf: 'flex-end' },
}));
