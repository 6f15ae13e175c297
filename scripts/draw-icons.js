// Draws the app's mark, a drop with a tick cut out of it, into the files in assets/.
const sharp = require('sharp');
const { light, dark } = require('../src/theme/palettes.json');

function picture({ color, ground = 'none', scale }) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
    <mask id="tick">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path d="M-13 12l9 9 17-19" fill="none" stroke="black" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${scale})">
      <path mask="url(#tick)" fill="${color}" d="M-2-42q2-2 4 0C14-28 31-9 31 11a31 31 0 0 1-62 0C-31-9-14-28-2-42z"/>
    </g>
  </svg>`);
}

const files = {
  icon: { color: light.onAccent, ground: light.accent, scale: 0.74 },
  'mark-white': { color: light.onAccent, scale: 0.52 },
  'mark-light': { color: light.accent, scale: 0.6 },
  'mark-dark': { color: dark.accent, scale: 0.6 },
  notification: { color: light.onAccent, scale: 1, side: 96 },
};

for (const [name, look] of Object.entries(files)) {
  sharp(picture(look))
    .resize(look.side ?? 1024)
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}
