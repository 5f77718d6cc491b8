import {
  IMAGE_BACKGROUNDS,
  IMAGE_TEXT_COLORS,
} from '../../src/constants/imageOptions';
import {
  applyBackground,
  applyTemplate,
  createStoredStyle,
  createTemplateStyle,
  IMAGE_STYLE_SETTING,
} from '../../src/services/image/imageStyle';
import {
  getTextColor,
  getTextContrast,
} from '../../src/services/image/textColor';
import { readSetting, writeSetting } from '../../src/services/settings';
import { IMAGE_TEMPLATE_IDS } from '../../src/types/image';
import { darkenColor, getContrastRatio } from '../../src/utils/color';
import { openTestContext } from '../support/testContext';

const QUOTE_ID = 'quote-id';
const PHOTO = { kind: 'devicePhoto', uri: 'file:///photo.jpg' };
const OVERLAY_PERCENTS = Array.from({ length: 17 }, (_, index) => index * 5);

function createStyle(fields = {}) {
  return { ...createTemplateStyle('classic', QUOTE_ID), ...fields };
}

function getAutomaticContrast(style) {
  return getTextContrast(style, getTextColor(style));
}

describe('color math', () => {
  test('matches the WCAG ratio of #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
  });

  test('darkens each channel by the opacity', () => {
    expect(darkenColor('#FF8010', 0.5)).toBe('#804008');
  });
});

describe('automatic text color', () => {
  test.each(IMAGE_TEMPLATE_IDS)('has AA contrast in %s', templateId => {
    const style = createTemplateStyle(templateId, QUOTE_ID);

    expect(getAutomaticContrast(style)).toBeGreaterThanOrEqual(4.5);
  });

  // A gradient in the midtones can span the point where the better color changes.
  test.each([
    ['solid', 4.5],
    ['gradient', 4],
  ])(
    'on every %s at every overlay has a contrast of %d',
    (kind, minContrast) => {
      const contrasts = Object.values(IMAGE_BACKGROUNDS)
        .filter(background => background.kind === kind)
        .flatMap(background =>
          OVERLAY_PERCENTS.map(overlayPercent =>
            getAutomaticContrast(createStyle({ background, overlayPercent })),
          ),
        );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minContrast);
    },
  );

  test('has AA contrast on any photo at its initial overlay', () => {
    const style = applyBackground(createStyle(), PHOTO);

    expect(getAutomaticContrast(style)).toBeGreaterThanOrEqual(4.5);
  });

  test('stays white on a photo without an overlay', () => {
    const style = createStyle({ background: PHOTO, overlayPercent: 0 });

    expect(getTextColor(style)).toBe(IMAGE_TEXT_COLORS.White);
  });

  test('follows the panel, not the background behind it', () => {
    const style = createStyle({
      templateId: 'card',
      background: IMAGE_BACKGROUNDS.Ink,
    });

    expect(getTextColor(style)).toBe(IMAGE_TEXT_COLORS.Ink);
  });
});

describe('applyBackground', () => {
  const goldStyle = createStyle({ textColor: IMAGE_TEXT_COLORS.Gold });

  test('keeps a chosen text color that is still readable', () => {
    expect(applyBackground(goldStyle, IMAGE_BACKGROUNDS.Navy).textColor).toBe(
      IMAGE_TEXT_COLORS.Gold,
    );
  });

  test('resets a chosen text color that becomes unreadable', () => {
    expect(
      applyBackground(goldStyle, IMAGE_BACKGROUNDS.Yellow).textColor,
    ).toBeNull();
  });

  test('removes the overlay together with the photo', () => {
    const photoStyle = applyBackground(createStyle(), PHOTO);

    expect(
      applyBackground(photoStyle, IMAGE_BACKGROUNDS.Cream).overlayPercent,
    ).toBe(0);
  });
});

describe('applyTemplate', () => {
  test('keeps the ratio and the attribution choice', () => {
    const choices = { ratio: '9:16', hasAttribution: false };

    expect(applyTemplate(createStyle(choices), 'poster', QUOTE_ID)).toEqual({
      ...createTemplateStyle('poster', QUOTE_ID),
      ...choices,
    });
  });

  test('keeps a photo and its overlay', () => {
    const choices = { background: PHOTO, overlayPercent: 35 };

    expect(applyTemplate(createStyle(choices), 'page', QUOTE_ID)).toMatchObject(
      choices,
    );
  });
});

describe('stored style', () => {
  test("has the template's background in place of a photo", () => {
    const pageStyle = createTemplateStyle('page', QUOTE_ID);

    expect(
      createStoredStyle(applyBackground(pageStyle, PHOTO), QUOTE_ID),
    ).toEqual(pageStyle);
  });

  test('is ignored when it names an unknown template', async () => {
    const context = await openTestContext();
    const style = createStyle({ templateId: 'retired' });
    await writeSetting(context, IMAGE_STYLE_SETTING, style);

    expect(await readSetting(context.database, IMAGE_STYLE_SETTING)).toBeNull();
  });
});
