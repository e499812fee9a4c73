import escapeHtml from 'escape-html';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import {joinMeasurement, measureDistance} from '@/domain/format/measurements';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {
  PAGE_DATA_ELEMENT_ID,
  ROOT_ELEMENT_ID,
  type ViewerContent,
  type ViewerPage,
} from '@/domain/viewer/viewerPage';

interface LinkPreview {
  title: string;
  description: string;
  imageUri?: string | null;
}

const FIXED_PREVIEWS = {
  'own-trips': {title: 'Your trips', description: 'Sign in to see your synced trips.'},
  'not-found': {title: 'Trip not available', description: 'This link is not shared any more.'},
  unavailable: {title: 'Trip not loaded', description: 'Try again in a moment.'},
};

function describeTrip({view, owner}: SharedTrip): LinkPreview {
  const details = [
    ACTIVITY_LABELS[view.activity],
    joinMeasurement(measureDistance(view.stats.distanceM, 'metric')),
    formatDateRange(view),
    `by ${owner.displayName}`,
  ];
  return {
    title: view.title,
    description: details.join(' · '),
    imageUri: view.moments.find(moment => moment.imageUri)?.imageUri,
  };
}

function describeContent(content: ViewerContent): LinkPreview {
  return content.kind === 'linked-trip' ? describeTrip(content.trip) : FIXED_PREVIEWS[content.kind];
}

function renderPreviewTags({title, description, imageUri}: LinkPreview): string {
  const tags = [
    ['name', 'description', description],
    ['name', 'twitter:card', imageUri ? 'summary_large_image' : 'summary'],
    ['property', 'og:site_name', 'Wayvolt'],
    ['property', 'og:type', 'article'],
    ['property', 'og:title', title],
    ['property', 'og:description', description],
    ...(imageUri ? [['property', 'og:image', imageUri]] : []),
  ];
  return tags
    .map(
      ([attribute, name, value]) => `<meta ${attribute}="${name}" content="${escapeHtml(value)}">`,
    )
    .join('\n');
}

/** Without a literal `<`, no text in `page` can close the script element. */
function serializePage(page: ViewerPage): string {
  return JSON.stringify(page).replace(/</g, '\\u003c');
}

/** The root element's heading shows until the script runs. */
export function renderPage(page: ViewerPage, scriptNonce: string): string {
  const preview = describeContent(page.content);
  const bundleUrl = escapeHtml(`${page.baseUrl}/viewer`);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(preview.title)} · Wayvolt</title>
${renderPreviewTags(preview)}
<link rel="icon" href="${bundleUrl}/icon.svg">
<link rel="stylesheet" href="${bundleUrl}/viewer.css">
<script type="module" nonce="${scriptNonce}" src="${bundleUrl}/viewer.js"></script>
</head>
<body>
<div id="${ROOT_ELEMENT_ID}"><main class="initial-content">
<h1>${escapeHtml(preview.title)}</h1>
<p>${escapeHtml(preview.description)}</p>
<noscript>Turn on JavaScript to see the map, stats and photos.</noscript>
</main></div>
<script type="application/json" id="${PAGE_DATA_ELEMENT_ID}">${serializePage(page)}</script>
</body>
</html>
`;
}
