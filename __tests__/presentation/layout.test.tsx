import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../../src/presentation/constants/typography';
import { pressControl, renderSignedInApp, renderSignedOutApp } from '../support/renderApp';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

useSafeAreaInsets.mockReturnValue(INSETS);

function listAncestorStyles({ parent }) {
  return parent ? [StyleSheet.flatten(parent.props.style) ?? {}, ...listAncestorStyles(parent)] : [];
}

test('a header stays below the status bar', async () => {
  await renderSignedInApp();

  const addressButton = await screen.findByRole('button', { name: /flat \d+/ });

  expect(listAncestorStyles(addressButton)).toContainEqual(expect.objectContaining({ paddingTop: INSETS.top }));
});

test('a sheet stays above the home bar', async () => {
  await renderSignedInApp();

  await pressControl(/flat \d+/);

  const closeButton = await screen.findByRole('button', { name: 'Close' });
  expect(listAncestorStyles(closeButton)).toContainEqual(expect.objectContaining({ paddingBottom: INSETS.bottom }));
});

test('large text grows equally in a field and in its label', async () => {
  await renderSignedOutApp();

  expect(screen.getByLabelText('Phone number')).toHaveProp('maxFontSizeMultiplier', MAX_FONT_SCALE);
  expect(screen.getByText('Phone number', { includeHiddenElements: true })).toHaveProp(
    'maxFontSizeMultiplier',
    MAX_FONT_SCALE,
  );
});

test('large text does not split the balance across lines', async () => {
  await renderSignedInApp();

  expect((await screen.findByText('−890.00 ₽')).props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
});

test('large text grows less in a row of shortcuts', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('TV')).toHaveProp('maxFontSizeMultiplier', COMPACT_FONT_SCALE);
});
