/** SVG fragments of Capi, the mascot, in a 200 × 200 view box. */

function drawLine(path: string, width = 3.4, color = '#3B2417'): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawArm(path: string): string {
  return drawLine(path, 19, '#A86C3A');
}

export const SHADOW = '<ellipse cx="100" cy="192" rx="62" ry="6" fill="#0F172A" opacity=".08"/>';

export const BODY = `
  <path d="M52 112h96q14 26 12 50q-2 28-36 28h-48q-34 0-36-28q-2-24 12-50z" fill="#C98B52"/>
  <ellipse cx="100" cy="166" rx="33" ry="23" fill="#E6B582"/>
  <rect x="50" y="178" width="33" height="15" rx="7.5" fill="#96603A"/>
  <rect x="117" y="178" width="33" height="15" rx="7.5" fill="#96603A"/>`;

export const HEAD = `
  <ellipse cx="60" cy="50" rx="11" ry="13" fill="#A86C3A" transform="rotate(-28 60 50)"/>
  <ellipse cx="140" cy="50" rx="11" ry="13" fill="#A86C3A" transform="rotate(28 140 50)"/>
  <ellipse cx="60" cy="51" rx="5" ry="7" fill="#7A4A2A" transform="rotate(-28 60 51)"/>
  <ellipse cx="140" cy="51" rx="5" ry="7" fill="#7A4A2A" transform="rotate(28 140 51)"/>
  <path d="M48 121q12 22 52 22t52-22z" fill="#A86C3A" opacity=".45"/>
  <path d="M86 43h28q32 0 39 32l5 26q4 37-44 37h-28q-48 0-44-37l5-26q7-32 39-32z" fill="#C98B52"/>
  <ellipse cx="56" cy="103" rx="9" ry="6" fill="#F9877A" opacity=".7"/>
  <ellipse cx="144" cy="103" rx="9" ry="6" fill="#F9877A" opacity=".7"/>
  <path d="M94 76h12q20 0 22 22l1 12q1 24-24 24h-10q-25 0-24-24l1-12q2-22 22-22z" fill="#96603A"/>
  <ellipse cx="89" cy="92" rx="3.6" ry="5.4" fill="#3B2417" transform="rotate(-28 89 92)"/>
  <ellipse cx="111" cy="92" rx="3.6" ry="5.4" fill="#3B2417" transform="rotate(28 111 92)"/>`;

export const ARMS = {
  leftRaised: drawArm('M52 150q-21-6-27-29'),
  rightRaised: drawArm('M148 150q21-6 27-29'),
  leftResting: drawArm('M60 147q6 12 19 14'),
  rightResting: drawArm('M140 147q-6 12-19 14'),
};

export const EYES = {
  open: `
    <circle cx="63" cy="82" r="5.2" fill="#3B2417"/><circle cx="64.8" cy="80" r="1.7" fill="#fff"/>
    <circle cx="137" cy="82" r="5.2" fill="#3B2417"/><circle cx="138.8" cy="80" r="1.7" fill="#fff"/>`,
  wide: `
    <circle cx="63" cy="81" r="9" fill="#fff"/><circle cx="63" cy="81" r="4" fill="#3B2417"/>
    <circle cx="137" cy="81" r="9" fill="#fff"/><circle cx="137" cy="81" r="4" fill="#3B2417"/>`,
  smiling: drawLine('M56 84q7-9 14 0M130 84q7-9 14 0', 4),
  closed: drawLine('M56 81q7 7 14 0M130 81q7 7 14 0', 4),
};

export const EYEBROWS = {
  worried: drawLine('M55 71l14-5M145 71l-14-5'),
  raised: drawLine('M56 66l13-5M144 66l-13-5'),
};

export const MOUTHS = {
  smile: drawLine('M100 101v11M88 114q6 7 12-2q6 9 12 2'),
  flat: drawLine('M100 101v14M91 116h18'),
  frown: drawLine('M100 101v12M90 119q10-10 20 0'),
  round: `${drawLine('M100 101v7')}<ellipse cx="100" cy="117" rx="6.5" ry="8" fill="#3B2417"/>`,
  grin: `${drawLine('M100 101v8')}
    <path d="M87 110h26q-1 16-13 16t-13-16z" fill="#3B2417"/>
    <path d="M93 122q7-6 14 0q-3 4-7 4t-7-4z" fill="#FB7185"/>
    <rect x="95" y="110" width="10" height="5" rx="1.5" fill="#fff"/>`,
};

const FRUIT = `
  <ellipse cx="100" cy="31" rx="17" ry="14.5" fill="#FB923C"/>
  <path d="M84 35a17 14.5 0 0 0 33-3q-12 12-33 3z" fill="#F97316"/>
  <ellipse cx="93" cy="25" rx="4.5" ry="2.8" fill="#FED7AA" transform="rotate(-25 93 25)"/>
  <path d="M100 18q3-13 18-11q-3 14-18 11z" fill="#10B981"/>`;

export const ACCESSORIES = {
  fruit: FRUIT,
  tiltedFruit: `
    <g transform="translate(12 1) rotate(18 100 31)">${FRUIT}</g>
    <path d="M163 62q9 12 9 17a9 9 0 0 1-18 0q0-5 9-17z" fill="#7DD3FC"/>`,
  fallingFruit: `<g transform="translate(62 -8) rotate(48 100 31)">${FRUIT}</g>`,
  sleepSymbol: FRUIT + drawLine('M160 44h11l-11 13h11M176 20h15l-15 17h15', 3.4, '#818CF8'),
  crown: `
    <path d="M77 44l-4-27l15 11l12-18l12 18l15-11l-4 27z" fill="#FBBF24" stroke="#FBBF24" stroke-width="4" stroke-linejoin="round"/>
    <rect x="75" y="39" width="50" height="8" rx="4" fill="#F59E0B"/>
    <circle cx="100" cy="30" r="3.6" fill="#10B981"/>
    <path d="M24 51q0 11 11 11q-11 0 -11 11q0 -11 -11 -11q11 0 11 -11z" fill="#FBBF24"/>
    <path d="M178 45q0 9 9 9q-9 0 -9 9q0 -9 -9 -9q9 0 9 -9z" fill="#A78BFA"/>
    <path d="M160 14q0 6 6 6q-6 0 -6 6q0 -6 -6 -6q6 0 6 -6z" fill="#FB7185"/>
    <path d="M42 16q0 6 6 6q-6 0 -6 6q0 -6 -6 -6q6 0 6 -6z" fill="#34D399"/>`,
};
