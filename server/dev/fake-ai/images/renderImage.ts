import sharp from 'sharp';

import { readArt } from './art.js';
import { parseScene, type Scene } from './scene.js';
import { drawFigure, drawIconBadge, drawPhotoInset, type Circle } from './shapes.js';

const CANVAS_SIZE = 400;
const OUTPUT_SIZE = 1024;
const GROUND_Y = 376;
const MAX_EXTRA_ZOOM = 0.06;
const BACKDROP_OVERLAY = '<rect width="100%" height="100%" fill="#fff" opacity=".3"/>';
const SMALL_BADGE = { x: 208, y: 56, radius: 42 };
const INSETS = [
    { x: 336, y: 334, radius: 52 },
    { x: 340, y: 60, radius: 46 },
    { x: 56, y: 54, radius: 42 },
];

const renderCountByComposition = new Map<string, number>();

function positionShape(shape: string, x: number, scale: number, y = GROUND_Y): string {
    return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

/** Fills the canvas from the left, because every backdrop has its furniture on the right. */
function layOutScene({ mainFigure, companions, hasDog, icon }: Scene): { shapes: string[]; badge: Circle } {
    if (!mainFigure) {
        return { shapes: [], badge: { x: 128, y: 150, radius: 84 } };
    }
    const main = drawFigure(mainFigure);
    const dog = hasDog ? readArt('figure-dog') : '';
    const [leftCompanion, rightCompanion = ''] = companions.map(drawFigure);
    if (leftCompanion) {
        const shapes = [
            positionShape(leftCompanion, 76, 0.92),
            positionShape(rightCompanion, 316, 0.92),
            mainFigure.isAdult ? positionShape(main, 200, 0.9) : positionShape(main, 188, 0.78),
            positionShape(dog, 292, 0.8),
        ];
        return { shapes, badge: SMALL_BADGE };
    }
    const isCloseUp = mainFigure.pose === 'hold' && icon !== undefined && !mainFigure.prop && !hasDog;
    if (isCloseUp) {
        const shapes = [BACKDROP_OVERLAY, positionShape(main, 124, 1.5, mainFigure.isAdult ? 520 : 474)];
        return { shapes, badge: { x: 292, y: 176, radius: 76 } };
    }
    return { shapes: [positionShape(main, 136, 0.97), positionShape(dog, 262, 0.95)], badge: SMALL_BADGE };
}

/** Counts the render, and returns true for every second render of one composition. */
function toggleMirroring(composition: string): boolean {
    const renderCount = renderCountByComposition.get(composition) ?? 0;
    renderCountByComposition.set(composition, renderCount + 1);
    return renderCount % 2 === 1;
}

/** A random zoom and alternating mirroring make similar pages, and a regenerated page, look different. */
export async function renderImage(prompt: string, referenceImages: Buffer[]): Promise<Buffer> {
    const scene = await parseScene(prompt, referenceImages);
    const { shapes, badge } = layOutScene(scene);
    const isMirrored = toggleMirroring(JSON.stringify({ ...scene, insetPhotos: scene.insetPhotos.length }));
    const zoom = 1 + Math.random() * MAX_EXTRA_ZOOM;
    const mirrorCircle = (circle: Circle): Circle =>
        isMirrored ? { ...circle, x: CANVAS_SIZE - circle.x } : circle;
    const insets = INSETS.map((circle, index) => {
        const photo = scene.insetPhotos[index];
        return photo ? drawPhotoInset(photo, mirrorCircle(circle)) : '';
    });

    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${OUTPUT_SIZE}" height="${OUTPUT_SIZE}"
        viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
        <g transform="${isMirrored ? `translate(${CANVAS_SIZE} 0) scale(-1 1)` : 'scale(1)'}">
            <g transform="translate(300 316) scale(${zoom}) translate(-300 -316)">
                ${readArt(`backdrop-${scene.backdrop}`)}
            </g>
            ${shapes.join('')}
        </g>
        ${scene.icon ? drawIconBadge(scene.icon, mirrorCircle(badge)) : ''}
        ${insets.join('')}
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
