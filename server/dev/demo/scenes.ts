// Illustrations for the demo's posts and stories, each drawn on a 160 × 120 canvas.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawShape(index)).join("");
}

function frameScene(background: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 160 120">
    <rect width="160" height="120" fill="${background}"/>${shapes}</svg>`;
}

function drawLoaf(x: number, y: number, crust: string): string {
  return `<g transform="translate(${x} ${y})">
    <path d="M-20 0q-2-22 20-22t20 22z" fill="${crust}"/><path d="M-20 0h40v-4q-20 3-40 0z" fill="#000" opacity=".12"/>
    ${repeatShape(3, index => `<path d="M${index * 9 - 12} -9l6-8" stroke="#FBE7C2" stroke-width="2.4" stroke-linecap="round"/>`)}</g>`;
}

function drawCow(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    ${repeatShape(4, index => `<rect x="${[-13, -8, 6, 11][index]}" y="5" width="3.2" height="12" rx="1.2" fill="#F4F1EA"/>`)}
    <rect x="-15" y="-9" width="31" height="18" rx="7" fill="#FFF"/>
    <path d="M-7-9h10q1 8-5 8t-5-8M7 9q-2-9 6-8q4 2 1 6z" fill="#2B2523"/>
    <ellipse cx="-18" cy="-10" rx="9" ry="2" fill="#2B2523"/><rect x="-23" y="-14" width="10" height="14" rx="5" fill="#FFF"/>
    <rect x="-23.5" y="-5" width="11" height="6" rx="3" fill="#F3B6AE"/><circle cx="-20" cy="-8.5" r=".9"/><circle cx="-16" cy="-8.5" r=".9"/></g>`;
}

export function drawBread(): string {
  const crusts = ["#C9803B", "#A8602B", "#DDA05A"];
  return frameScene(
    "#F6E3C5",
    repeatShape(
      2,
      shelf => `<rect y="${50 + shelf * 50}" width="160" height="6" fill="#7A4B2A"/>
      <rect y="${56 + shelf * 50}" width="160" height="3" fill="#000" opacity=".08"/>
      ${repeatShape(3, index => drawLoaf(32 + index * 48, 50 + shelf * 50, crusts[(index + shelf) % 3] ?? ""))}`
    )
  );
}

export function drawCrate(fruitColor: string, background: string): string {
  const drawFruit = (
    x: number,
    y: number
  ): string => `<circle cx="${x}" cy="${y}" r="11" fill="${fruitColor}" stroke="#000" stroke-opacity=".1"/>
    <ellipse cx="${x - 4}" cy="${y - 4}" rx="2" ry="3" fill="#FFF" opacity=".35"/><path d="M${x} ${y - 9}q2-7 8-5q-2 6-8 5" fill="#3F7D3A"/>`;
  return frameScene(
    background,
    `<rect y="100" width="160" height="20" fill="#000" opacity=".08"/>
    ${repeatShape(3, index => drawFruit(59 + index * 21, 33))}${repeatShape(4, index => drawFruit(48 + index * 21, 47))}
    ${repeatShape(5, index => drawFruit(38 + index * 21, 62))}<rect x="28" y="66" width="104" height="38" fill="#7A4B2A"/>
    ${repeatShape(3, index => `<rect x="24" y="${66 + index * 13.5}" width="112" height="11" rx="1.5" fill="#D9A566"/>`)}`
  );
}

export function drawPasture(): string {
  return frameScene(
    "#CDE7F7",
    `<circle cx="128" cy="24" r="12" fill="#FFD66B"/><rect x="22" y="20" width="38" height="9" rx="4.5" fill="#FFF"/><circle cx="38" cy="20" r="7" fill="#FFF"/>
    <path d="M0 62q40-26 86-4t74-8v70H0z" fill="#A5D08A"/><path d="M104 58V46l10-8 10 8v15z" fill="#B5441A"/><rect x="111" y="50" width="6" height="10" fill="#FBE7C2"/>
    <path d="M0 78q60-22 160-2v44H0z" fill="#6FB262"/>${drawCow(118, 80, 0.7)}${drawCow(60, 90, 1.25)}`
  );
}

export function drawCheese(): string {
  return frameScene(
    "#24504A",
    `<ellipse cx="80" cy="90" rx="68" ry="20" fill="#B98149"/><path d="M26 52v26a36 13 0 0 0 72 0V52z" fill="#E09A2F"/>
    <ellipse cx="62" cy="52" rx="36" ry="13" fill="#F6C95C"/><path d="M84 80l48-6v22l-48 7z" fill="#FBDD85"/><path d="M84 80l34-20q12 4 14 14z" fill="#F6C95C"/>
    ${repeatShape(3, index => `<circle cx="${95 + index * 13}" cy="${92 - (index % 2) * 7 - index}" r="2.6" fill="#E0B04A"/>`)}`
  );
}

export function drawCoffee(): string {
  return frameScene(
    "#E8B7A0",
    `<circle cx="82" cy="63" r="48" fill="#000" opacity=".08"/><circle cx="80" cy="60" r="48" fill="#FFF"/>
    <rect x="108" y="54" width="26" height="12" rx="6" fill="#00604F"/><circle cx="80" cy="60" r="35" fill="#007A64"/><circle cx="80" cy="60" r="30" fill="#A8602B"/>
    <path d="M80 78q-22-16-17-27q7-12 17 0q10-12 17 0q5 11-17 27" fill="#FBEBD3"/>`
  );
}

export function drawStall(): string {
  const fruitColors = ["#D9412F", "#F29A2E", "#8FBF4A"];
  return frameScene(
    "#E3EEFF",
    `<rect y="104" width="160" height="16" fill="#B9C4CE"/><path d="M26 30v76M134 30v76" stroke="#7A4B2A" stroke-width="3"/>
    ${repeatShape(8, index => `<path d="M${16 + index * 16} 16h16v20a8 8 0 0 1-16 0z" fill="${index % 2 ? "#FFF" : "#007A64"}"/>`)}
    ${repeatShape(12, index => `<circle cx="${33 + index * 8.5}" cy="${73 - (index % 2) * 3}" r="5.5" fill="${fruitColors[Math.floor(index / 4)]}"/>`)}
    <rect x="22" y="75" width="116" height="31" rx="2" fill="#D9A566"/><rect x="62" y="83" width="36" height="15" rx="2" fill="#24504A"/>`
  );
}
