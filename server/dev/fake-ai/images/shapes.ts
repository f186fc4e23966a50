import { readArt, readIcon } from './art.js';

export interface Figure {
    isAdult: boolean;
    head: 'curly' | 'short' | 'long' | 'bun';
    pose: 'rest' | 'wave' | 'hold';
    skinColor: string;
    topColor: string;
    trouserColor?: string;
    hasShorts?: boolean;
    prop?: string;
}

export interface Circle {
    x: number;
    y: number;
    radius: number;
}

const ARM_POSES = {
    rest: { path: 'M34 -150Q54 -125 54 -96', handX: 54, handY: -88 },
    wave: { path: 'M34 -150Q68 -150 74 -184', handX: 76, handY: -194 },
    hold: { path: 'M34 -150Q72 -128 58 -168', handX: 54, handY: -178 },
};

/** The origin is between the feet. An adult has longer legs and a smaller head. */
export function drawFigure(figure: Figure): string {
    const { isAdult, skinColor, topColor, trouserColor = '#3F5878' } = figure;
    const arm = ARM_POSES[figure.pose];
    const legLength = isAdult ? 128 : 84;
    const leg = `
        <rect x="5" y="${-6 - legLength}" width="22" height="${legLength}" rx="10" fill="${skinColor}"/>
        <rect x="3" y="${-6 - legLength}" width="26" height="${legLength * (figure.hasShorts ? 0.55 : 1)}"
            rx="9" fill="${trouserColor}"/>
        <rect x="2" y="-16" width="34" height="16" rx="8" fill="#fff"/>`;
    return `
        <ellipse rx="58" ry="9" opacity=".08"/>
        ${leg}<g transform="scale(-1 1)">${leg}</g>
        <g transform="translate(0 ${84 - legLength})">
            <path d="M-34 -150Q-54 -125 -54 -96${arm.path}" fill="none" stroke="${topColor}"
                stroke-width="22" stroke-linecap="round"/>
            <rect x="-41" y="-172" width="82" height="100" rx="26" fill="${topColor}"/>
            ${isAdult ? '' : '<rect x="-22" y="-112" width="44" height="22" rx="9" opacity=".08"/>'}
            <g transform="${isAdult ? 'translate(0 -203) scale(.8)' : 'translate(0 -210)'}" color="${skinColor}">
                ${readArt(`head-${figure.head}`)}${readArt('face')}
                ${figure.prop ? readArt(`prop-${figure.prop}`) : ''}
            </g>
            <circle cx="-54" cy="-88" r="11" fill="${skinColor}"/>
            <circle cx="${arm.handX}" cy="${arm.handY}" r="11" fill="${skinColor}"/>
        </g>`;
}

function drawDisc({ x, y, radius }: Circle): string {
    return `
        <circle cx="${x}" cy="${y + 3}" r="${radius + 2}" opacity=".08"/>
        <circle cx="${x}" cy="${y}" r="${radius - 2}" fill="#FFEFC4" stroke="#fff" stroke-width="5"/>`;
}

export function drawIconBadge(iconName: string, circle: Circle): string {
    return `${drawDisc(circle)}
        <g transform="translate(${circle.x} ${circle.y}) scale(${circle.radius / 20}) translate(-12 -12)"
            fill="none" stroke="#19669B" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round">
            ${readIcon(iconName)}
        </g>`;
}

export function drawPhotoInset(jpeg: Buffer, circle: Circle): string {
    const { x, y } = circle;
    const radius = circle.radius - 4;
    return `${drawDisc(circle)}
        <clipPath id="inset-${x}-${y}"><circle cx="${x}" cy="${y}" r="${radius}"/></clipPath>
        <image x="${x - radius}" y="${y - radius}" width="${2 * radius}" height="${2 * radius}"
            preserveAspectRatio="xMidYMid slice" clip-path="url(#inset-${x}-${y})"
            href="data:image/jpeg;base64,${jpeg.toString('base64')}"/>`;
}
