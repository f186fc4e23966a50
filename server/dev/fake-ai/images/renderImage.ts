import sharp from 'sharp';

import { readArt } from './art.js';
import { parseScene, type Scene } from './scene.js';
import { drawFigure, drawIconBadge, drawPhotoInset, type Circle } from './shapes.js';

const CANVAS_SIZE = 400;
const OUTPUT_SIZE = 1024;
const GROUND_Y = 376;
const MAX_EXTRA_ZOOM = 0.08;
const ACTION_BADGE = { x: 208, y: 56, radius: 42 };
const OBJECT_BADGE = { x: 128, y: 150, radius: 84 };
const INSETS = [
    { x: 336, y: 334, radius: 52 },
    { x: 340, y: 60, radius: 46 },
    { x: 56, y: 54, radius: 42 },
];

const renderCountByComposition = new Map<string, number>();

function drawOnGround(shape: string, x: number, scale: number): string {
    return `<g transform="translate(${x} ${GROUND_Y}) scale(${scale})">${shape}</g>`;
}

/** Fills the canvas from the left, because every backdrop has its furniture on the right. */
function drawFigures({ mainFigure, companions, hasDog }: Scene): string {
    if (!mainFigure) {
        return '';
    }
    const [leftCompanion, rightCompanion] = companions;
    const dog = hasDog ? readArt('figure-dog') : '';
    if (!leftCompanion) {
        return drawOnGround(drawFigure(mainFigure), 136, 0.97) + drawOnGround(dog, 262, 0.95);
    }
    return [
        drawOnGround(drawFigure(leftCompanion), 76, 0.92),
        rightCompanion ? drawOnGround(drawFigure(rightCompanion), 316, 0.92) : '',
        drawOnGround(drawFigure(mainFigure), mainFigure.isAdult ? 200 : 188, mainFigure.isAdult ? 0.9 : 0.78),
        drawOnGround(dog, 292, 0.8),
    ].join('');
}

/** Counts the render, and returns true for every second render of one composition. */
function toggleMirroring(composition: string): boolean {
    const renderCount = renderCountByComposition.get(composition) ?? 0;
    renderCountByComposition.set(composition, renderCount + 1);
    return renderCount % 2 === 1;
}

/** A random zoom and alternating mirroring keep similar pages, and a regenerated page, from looking the same. */
export async function renderImage(prompt: string, referenceImages: Buffer[]): Promise<Buffer> {
    const scene = await parseScene(prompt, referenceImages);
    const isMirrored = toggleMirroring(JSON.stringify({ ...scene, insetPhotos: scene.insetPhotos.length }));
    const zoom = 1 + Math.random() * MAX_EXTRA_ZOOM;
    const positionCircle = (circle: Circle): Circle =>
        isMirrored ? { ...circle, x: CANVAS_SIZE - circle.x } : circle;
    const badge = positionCircle(scene.mainFigure ? ACTION_BADGE : OBJECT_BADGE);
    const insets = INSETS.map((circle, index) => {
        const photo = scene.insetPhotos[index];
        return photo ? drawPhotoInset(photo, positionCircle(circle)) : '';
    });

    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${OUTPUT_SIZE}" height="${OUTPUT_SIZE}"
        viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
        <g transform="${isMirrored ? `translate(${CANVAS_SIZE} 0) scale(-1 1)` : 'scale(1)'}">
            <g transform="translate(300 316) scale(${zoom}) translate(-300 -316)">
                ${readArt(`backdrop-${scene.backdrop}`)}
            </g>
            ${drawFigures(scene)}
        </g>
        ${scene.icon ? drawIconBadge(scene.icon, badge) : ''}
        ${insets.join('')}
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
