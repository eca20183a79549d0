import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import { viewOf } from '../../../../packages/rules/test/build-meet';
import '../../i18n';
import { logger } from '../../utils/logger';
import { useCardDraft, usePhotoDraft } from './composer/cardDraft';
import { ShareScreen } from './ShareScreen';

const mockSnapshot = viewOf([{ rows: [['Alder/Moss', '10.41']] }]);
const mockCopies = new Map();

jest.mock('../../hooks/useMeet', () => ({ useMeet: () => ({ snapshot: mockSnapshot, error: null }) }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async copy({ uri }) {
      mockCopies.set(uri, this.uri);
    }
  },
}));

const hidden = { includeHiddenElements: true };
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function open(params = {}) {
  render(
    <ShareScreen
      route={{ params: { meetId: 'meet', card: 'result', eventId: 'e0', ...params } }}
      navigation={{}}
    />,
  );
  await act(() => useCardDraft.loaded());
}

beforeEach(async () => {
  jest.clearAllMocks();
  await useCardDraft.loaded();
  useCardDraft.setState(useCardDraft.getInitialState());
  usePhotoDraft.setState({ photo: undefined, inUse: false });
  captureRef.mockResolvedValue(Platform.OS === 'ios' ? '/tmp/shot.png' : 'file:///tmp/shot.png');
});

test.each([2, 2.625, 3])(
  'at pixel ratio %s, a square card with no date is shared at 1080×1080',
  async (ratio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    await open();
    expect(screen.getByText('MAY 14, 2027', hidden)).toBeTruthy();
    await press('radio', 'Square');
    await press('checkbox', 'Date');
    await press('button', 'Share');

    const [view, options] = captureRef.mock.calls[0];
    const side = Platform.OS === 'ios' ? 1080 / ratio : 1080;
    expect(options).toEqual({ format: 'png', result: 'tmpfile', width: side, height: side });
    expect(view.props).toMatchObject({ testID: 'share-card', collapsable: false });
    const points = expect.closeTo(1080 / ratio);
    expect(Object.assign({}, ...view.props.style)).toMatchObject({ width: points, height: points });
    expect(screen.queryByText('MAY 14, 2027', hidden)).toBeNull();

    const file = 'file:///cache/Moss-Men-100m-square.png';
    expect(shareAsync).toHaveBeenCalledWith(file, expect.objectContaining({ mimeType: 'image/png' }));
    expect(mockCopies.get(file)).toBe('file:///tmp/shot.png');
  },
);

test('the phone’s text size does not reach the card', async () => {
  await open();
  const scales = screen.getAllByTestId('card-text', hidden).map(({ props }) => props.allowFontScaling);
  expect(new Set(scales)).toEqual(new Set([false]));
});

test('Save asks only to add photos, and a double tap saves once', async () => {
  await open();
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(Asset.create.mock.calls).toEqual([['file:///cache/Moss-Men-100m-post.png']]);
  expect(screen.getByText('Saved to your photos.')).toBeTruthy();
});

test('denied saving says how to allow it, and Share still works', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open();
  await press('button', 'Save');
  expect(Asset.create).not.toHaveBeenCalled();
  await press('button', 'Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('button', 'Share');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed capture is shown, and can be tried again', async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  captureRef.mockRejectedValueOnce(new Error('Out of memory'));
  await open();
  await press('button', 'Share');
  expect(screen.getByText(/could not be made/)).toBeTruthy();
  await press('button', 'Share');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a denied photo library says how to allow it, and keeps the background', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await open();
  await press('radio', 'Photo');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/In Settings, let this app use Photos/)).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'School colour' })).toBeChecked();
});

test('a pinch zooms the photo, and no move bares an edge of it', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', width: 2000, height: 2000 }],
  });
  const framing = () => usePhotoDraft.getState().photo.framing;
  await open();
  await press('radio', 'Photo');
  await press('button', 'Move photo right');
  expect(framing().x).toBeCloseTo(0);

  act(() =>
    fireGestureHandler(getByGestureTestId('photo-pinch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
    ]),
  );
  await press('button', 'Move photo right');
  expect(framing()).toMatchObject({ zoom: 2, x: 80 });
});

test('a result that is gone says so', async () => {
  await open({ resultId: 'gone' });
  expect(screen.getByText('Nothing to share yet')).toBeTruthy();
});
