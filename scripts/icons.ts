/** Renders the app icons into assets/. Usage: npm run icons */
import { readFileSync } from 'node:fs';
import { colors } from '../src/config/theme';
import { getShadowLayers } from '../src/features/moon/moonShadow';
import { launchChromium } from './browser';

const ICON_SIZE = 1024;
/** Android masks an adaptive icon to a central circle with 61% of its width. */
const ADAPTIVE_SCALE = 0.62;

const texture = `data:image/png;base64,${readFileSync('assets/moon-near-side.png', 'base64')}`;

// Each mark is drawn in a box from -200 to 200: the moon inside its path, dashed below the horizon.
const drawPath = (aboveColor: string, belowColor: string) => `
  <g fill="none" stroke-linecap="round">
    <path d="M-142.3 47.5A150 150 0 1 1 142.3 47.5" stroke="${aboveColor}" stroke-width="15"/>
    <path d="M128 78.2A150 150 0 0 1 -128 78.2" stroke="${belowColor}" stroke-width="10"
      pathLength="100" stroke-dasharray="6.6 8.96"/>
  </g>`;

const colorMark = `${drawPath(colors.accent, colors.belowHorizon)}
  <clipPath id="disc"><circle r="100"/></clipPath>
  <g clip-path="url(#disc)" transform="scale(1.08) rotate(25)">
    <image href="${texture}" x="-101" y="-101" width="202" height="202"/>
    <g transform="rotate(90)" fill="${colors.moonShadow}">
      ${getShadowLayers(112, { layerCount: 24, opacity: 0.87 })
        .map(({ pathData, opacity }) => `<path d="${pathData}" opacity="${opacity}"/>`)
        .join('')}
    </g>
  </g>`;

const monochromeMark = `${drawPath('white', 'white')}
  <path d="M0 -100A100 100 0 1 1 -76.6 64.3A91 91 0 0 0 0 -100Z" fill="white"/>`;

const sky = `<radialGradient id="sky"><stop stop-color="${colors.skyHorizon}"/><stop offset="1" stop-color="${colors.skyZenith}"/></radialGradient>
  <rect x="-200" y="-200" width="400" height="400" fill="url(#sky)"/>`;

const ICONS = {
  icon: sky + colorMark,
  'icon-foreground': `<g transform="scale(${ADAPTIVE_SCALE})">${colorMark}</g>`,
  'icon-monochrome': `<g transform="scale(${ADAPTIVE_SCALE})">${monochromeMark}</g>`,
};

async function renderIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, drawing] of Object.entries(ICONS)) {
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="-200 -200 400 400">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
