function drawBottle(x: number): string {
  return `
  <path d="M${x + 6} 18h10v8l6 10v28a3 3 0 0 1-3 3h-16a3 3 0 0 1-3-3v-28l6-10z" fill="#FFFFFF"/>
  <rect x="${x + 5}" y="14" width="12" height="5" rx="1.5" fill="#1B5FC1"/>
  <rect x="${x}" y="41" width="22" height="11" fill="#8DB9FF"/>`;
}

const DRAWINGS = {
  milk: `<rect width="120" height="80" fill="#CFE2FB"/>${[24, 49, 74].map(drawBottle).join("")}
    <rect x="19" y="55" width="82" height="15" rx="2" fill="#007A64"/>`,
  cheese: `<rect width="120" height="80" fill="#2F5D50"/><ellipse cx="60" cy="62" rx="44" ry="9" fill="#B98552"/>
    <path d="M28 40l44-22q16 4 20 18z" fill="#FFD977"/><path d="M28 40l64-4v22l-64 5z" fill="#F2B632"/>
    <g fill="#D9961B"><circle cx="44" cy="51" r="3.5"/><circle cx="66" cy="46" r="2.5"/><circle cx="80" cy="52" r="3"/></g>`,
  eggs: `<rect width="120" height="80" fill="#FCE9CF"/>
    <g fill="#D9A273"><ellipse cx="39" cy="40" rx="10" ry="14"/><ellipse cx="81" cy="40" rx="10" ry="14"/></g>
    <ellipse cx="60" cy="39" rx="10" ry="14" fill="#FFF8EC"/><path d="M24 44h72l-6 20h-60z" fill="#7FA889"/>`,
  butter: `<rect width="120" height="80" fill="#BFE6F2"/><ellipse cx="60" cy="56" rx="42" ry="11" fill="#FFFFFF"/>
    <path d="M34 36l12-9h42l-10 9z" fill="#FFF3B8"/><rect x="34" y="36" width="44" height="20" fill="#FFE585"/>
    <path d="M78 36l10-9v20l-10 9z" fill="#F2CE55"/>`
};

export type DrawingName = keyof typeof DRAWINGS;

export function drawProduct(name: DrawingName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 120 80">${DRAWINGS[name]}</svg>`;
}
