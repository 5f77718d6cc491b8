import {
  decideOrientation,
  type OrientationState,
} from '../../src/services/frame/orientation';

const UPRIGHT_LIBRARY: OrientationState = {
  isTablet: false,
  screenName: 'Library',
  frameTrigger: null,
  hasEditorInStack: false,
  hasOpenOverlay: false,
  interfaceOrientation: 'portrait',
  deviceOrientation: 'portrait',
  isRotationSuspended: false,
};
const SIDEWAYS = {
  interfaceOrientation: 'landscape',
  deviceOrientation: 'landscape',
} as const;
const ROTATED_FRAME = {
  screenName: 'Frame',
  frameTrigger: 'rotation',
} as const;

function decideFor(changes: Partial<OrientationState>) {
  return decideOrientation({ ...UPRIGHT_LIBRARY, ...changes });
}

test.each(['Library', 'Detail'])('%s opens the frame when it turns', name => {
  expect(decideFor({ screenName: name, ...SIDEWAYS })).toMatchObject({
    mode: 'system',
    action: 'openFrame',
  });
});

test.each([
  ['another screen', { screenName: 'Today' }],
  ['an open overlay', { hasOpenOverlay: true }],
  ['Detail above an Editor', { screenName: 'Detail', hasEditorInStack: true }],
])('%s stays in portrait', (_name, changes) => {
  expect(decideFor({ ...changes, ...SIDEWAYS })).toMatchObject({
    mode: 'portrait',
    action: null,
  });
});

test('a device that turns under rotation lock opens nothing', () => {
  expect(decideFor({ deviceOrientation: 'landscape' })).toMatchObject({
    mode: 'system',
    action: null,
  });
});

test('turning back closes a frame that rotation opened', () => {
  expect(decideFor(ROTATED_FRAME).action).toBe('closeFrame');
});

test('an Editor that enters the stack closes a frame that rotation opened', () => {
  const changes = { ...ROTATED_FRAME, ...SIDEWAYS, hasEditorInStack: true };

  expect(decideFor(changes).action).toBe('closeFrame');
});

test('a frame from a menu forces landscape on an upright phone', () => {
  expect(
    decideFor({ screenName: 'Frame', frameTrigger: 'menu' }),
  ).toMatchObject({ mode: 'landscape', action: null });
});

test('closing the frame while sideways returns to portrait', () => {
  const { isRotationSuspended } = decideFor({ ...ROTATED_FRAME, ...SIDEWAYS });

  expect(decideFor({ ...SIDEWAYS, isRotationSuspended })).toMatchObject({
    mode: 'portrait',
    action: null,
  });
});

test('rotation resumes once the phone is upright', () => {
  expect(decideFor({ isRotationSuspended: true })).toEqual({
    mode: 'system',
    action: null,
    isRotationSuspended: false,
  });
});

test.each([
  ['the Library', SIDEWAYS],
  ['an Editor', { screenName: 'Editor', hasEditorInStack: true }],
  ['the frame', { screenName: 'Frame', frameTrigger: 'menu' } as const],
])('a tablet rotates freely on %s', (_name, changes) => {
  expect(decideFor({ isTablet: true, ...changes })).toMatchObject({
    mode: 'system',
    action: null,
  });
});
