import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { IconDisc } from './Icon';
import { Touchable } from './Touchable';

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function SheetCloseButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('common.close')} onPress={() => onPress()} style={useStyles().closeButton}>
      <IconDisc name="close" tone="neutral" size={32} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADII.full,
    backgroundColor: palette.border,
  },
  closeButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
}));
