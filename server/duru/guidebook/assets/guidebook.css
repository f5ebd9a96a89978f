@font-face { font-family: Pretendard; src: url(fonts/Pretendard-Regular.otf); }
@font-face { font-family: Pretendard; font-weight: 700; src: url(fonts/Pretendard-SemiBold.otf); }
@font-face { font-family: Montserrat; font-weight: 700; src: url(fonts/Montserrat-Bold.ttf); }
@font-face { font-family: Noto Emoji; src: url(fonts/NotoEmoji-Regular.ttf); }

@page {
  size: A5;
  margin: 12mm 12mm 15mm;
  @bottom-left { content: string(chapter); font: 7pt Pretendard; color: #666; }
  @bottom-right { content: counter(page); font: 700 8pt Montserrat; color: #1f1f1f; }
}
@page cover {
  margin: 0;
  background: #fffbf2;
  @bottom-left { content: none; }
  @bottom-right { content: none; }
}

body {
  margin: 0;
  font: 9pt/1.4 Pretendard, Noto Emoji;
  /* Pretendard's ligatures would turn a user's "->" into an arrow. */
  font-variant-ligatures: none;
  color: #1f1f1f;
  overflow-wrap: break-word;
}
p, ul { margin: 0; }
a { color: inherit; text-decoration: none; }
section { break-before: page; }
h1 { margin: 0 0 5mm; font: 700 21pt/1.15 Montserrat, Pretendard; letter-spacing: -0.4pt; string-set: chapter content(); }
h2 { margin: 6mm 0 1.5mm; font-size: 11pt; bookmark-level: none; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { break-inside: avoid; }
td, th { padding: 0; text-align: left; vertical-align: top; }

/* Shared parts */
.right { text-align: right; }
.title { font-size: 9.5pt; font-weight: 700; }
.detail { font-size: 7.8pt; font-weight: 400; color: #666; }
.detail b { color: #1f1f1f; }
.warning { font-weight: 700; color: #8f5400; }
.lead { margin: -3mm 0 4mm; color: #666; }
.footnote { margin-top: 5mm; font-size: 7pt; color: #666; }
.kicker { font-size: 7.8pt; font-weight: 700; color: #0066dd; }
.reference { font-size: 9pt; letter-spacing: 0.3pt; }
.text, .note { white-space: pre-line; }
.note { margin-top: 1mm; padding: 1mm 2mm; border-radius: 1mm; font-size: 8.2pt; background: #fbf6e9; }
.notice { break-after: avoid; margin-top: 1.2mm; padding: 0.3mm 0 0.3mm 2.5mm; border-left: 0.8mm solid #ffc163; font-size: 7.8pt; color: #8f5400; }
.icon { display: block; width: 4mm; height: 4mm; margin: 0.3mm 0.4mm 0; }
.pin { width: 4.8mm; border-radius: 2.4mm; font: 700 7pt/4.8mm Montserrat; text-align: center; color: #fff; background: #0066dd; }
.tag, .line { padding: 0.3mm 1.3mm; border-radius: 1mm; font-size: 6.8pt; white-space: nowrap; }
.tag.green { color: #0f7040; background: #e3f5ea; }
.tag.amber { color: #8f5400; background: #fff0d6; }
.tag.white { color: #555; background: #fff; }
.numeral-column { width: 19.5mm; }
.marker-column { width: 7.5mm; }
.dates-column { width: 46mm; }
.price-column { width: 30mm; }
.status-column { width: 27mm; }
.list td { padding: 2.2mm 0; border-top: 0.2mm solid #e6e6e6; }

/* Cover */
.cover { page: cover; position: relative; height: 210mm; }
.cover-poster { position: absolute; width: 148mm; height: 150mm; object-fit: cover; object-position: 50% 35%; }
.wordmark { position: absolute; top: 0; left: 13mm; padding: 9mm 4mm 3mm; border-radius: 0 0 2mm 2mm; font: 700 17pt/1 Montserrat; letter-spacing: -0.7pt; background: #fffbf2; }
.wordmark span { color: #0066dd; }
.postcards { position: absolute; top: 126mm; right: 11mm; white-space: nowrap; }
.postcards img { width: 21mm; height: 28mm; margin-left: -1mm; border: 1.2mm solid #fff; outline: 0.15mm solid #e5dcc8; transform: rotate(-5deg); }
.postcards img:nth-child(2) { transform: translateY(-2mm) rotate(2deg); }
.postcards img:nth-child(3) { transform: rotate(7deg); }
.cover-text { position: absolute; top: 159mm; left: 13mm; width: 122mm; }
.cover .kicker { font-size: 9pt; }
.trip-title { margin: 1.5mm 0 2mm; font-size: 25pt; font-weight: 700; line-height: 1.15; letter-spacing: -0.5pt; max-lines: 3; }
.trip-title.medium { font-size: 17pt; letter-spacing: -0.2pt; }
.trip-title.long { font-size: 11.5pt; letter-spacing: 0; max-lines: 4; }
.cover-cities { font: 700 9.5pt/1.4 Montserrat, Pretendard; color: #1d3557; }
.cover-facts { position: absolute; bottom: 9mm; left: 13mm; width: 122mm; padding-top: 2.5mm; border-top: 0.3mm solid #e5dcc8; color: #666; }

/* Contents */
.contents a { display: block; position: relative; padding: 0.35mm 9mm 0.35mm 4mm; font-size: 8.6pt; }
.contents a::after { content: attr(data-page); position: absolute; right: 0; width: 8mm; text-align: right; color: #666; }
.contents .chapter { break-after: avoid; margin-top: 1.8mm; padding: 1.8mm 0 0.4mm; border-top: 0.2mm solid #e6e6e6; font-size: 10.5pt; font-weight: 700; }
.contents .chapter::after { font-family: Montserrat; color: #0066dd; }
.day-number { display: inline-block; width: 14mm; font-weight: 700; }
.day-date { display: inline-block; width: 25mm; color: #666; }

/* Route and checklist */
.route-map { display: block; width: 124mm; margin-bottom: 5mm; border-radius: 3mm; }
.route td { padding: 1.2mm 0; vertical-align: middle; }
.route td > b { font-size: 10.5pt; }
.route td.detail > b { font-size: inherit; }
.route-leg { font-size: 7.8pt; color: #666; }
.checkbox { width: 4.6mm; height: 4.6mm; border: 0.3mm solid #8f8f8f; border-radius: 1.2mm; }
.ruled-line { height: 8mm; border-bottom: 0.2mm solid #e5dcc8; }

/* Days */
.day { margin-bottom: 6mm; }
.day.short { break-inside: avoid; }
.day tr { break-inside: auto; }
.day th { padding-bottom: 1.5mm; border-bottom: 0.4mm solid #1f1f1f; vertical-align: bottom; }
.day td { padding-top: 1.2mm; }
.numeral { font: 700 27pt/1 Montserrat; letter-spacing: -1pt; color: #0066dd; }
.day-title { font-size: 14pt; line-height: 1.25; }
.entry { margin-top: 1.2mm; padding-left: 19.5mm; break-inside: avoid; }
/* Negative margins hang these beside the entry's text, which lays out faster than table cells. */
.time { margin: 0 0 -4.8mm -18mm; font-size: 8pt; font-weight: 700; line-height: 4.8mm; }
.entry .pin { margin: 0 0 -4.8mm -7.5mm; }
.entry .icon { margin: 0 0 -4.4mm -7.1mm; padding-top: 0.4mm; }
.dot { width: 2.4mm; height: 2.4mm; margin: 2.2mm 0 -3.4mm -6.3mm; border-radius: 1.2mm; background: #8f8f8f; }
.panel { padding: 1.6mm 2mm 1.6mm 19.5mm; border-radius: 2mm; background: #e3f5ea; }
.panel.flight { background: #e8f1fd; }
.panel.stay { background: #fff0d6; }
.panel.tour, .panel.ticket { background: #fde8ef; }
p.ticket { font-size: 7.8pt; font-weight: 700; color: #b4235a; }
.transit { margin: 1.2mm 0 0 14.2mm; padding: 0.3mm 0 0.3mm 4.9mm; border-left: 0.4mm solid #b8d3f7; font-size: 7.4pt; color: #666; break-inside: avoid; break-after: avoid; }
.transit p { margin-top: 0.4mm; }
.tonight { margin-top: 2.5mm; break-before: avoid; }
.tonight .detail { line-height: 4.8mm; }

/* City pages */
.city header { min-height: 64mm; padding-left: 54mm; position: relative; }
.city-poster { position: absolute; left: 0; width: 48mm; height: 64mm; border-radius: 2mm; }
.city h1 { margin: 0.5mm 0 2.5mm; }
.city h1.long { font-size: 15pt; }
.city h2 { margin: 4.5mm 0 1.2mm; padding-bottom: 0.8mm; border-bottom: 0.2mm solid #e6e6e6; font-size: 9pt; color: #0066dd; }
.city ul { padding-left: 3.5mm; font-size: 8.4pt; }
.sidebar { float: left; width: 48mm; }
.locator-map { display: block; width: 48mm; margin-top: 4.5mm; border-radius: 2mm; }
.city-places { margin-left: 54mm; }
.place { margin-bottom: 1.1mm; font-size: 8.4pt; line-height: 1.3; }
.place-description { margin: -1.1mm 0 1.1mm; line-height: 1.3; }

/* Costs */
.total-card { padding: 4mm 5mm 5mm; border-radius: 3.5mm; font-size: 8.4pt; color: #c9c9c9; background: #1f1f1f; }
.total-card .tag { color: #fff; background: #3d3d3d; }
.total { font: 700 23pt/1.35 Montserrat, Pretendard; color: #fff; }
.split { display: flex; margin-top: 3mm; }
.split p { height: 1.6mm; }
.split .flights { background: #5aa5ff; }
.split .stays { background: #ffc163; }
.split .transport { background: #5fd39a; }
.prices { margin-top: 4mm; }
.prices.paid { break-inside: avoid; }
.prices th { padding-bottom: 1mm; border-bottom: 0.5mm solid #1f1f1f; font-size: 10pt; }
.prices.flights th { border-color: #5aa5ff; }
.prices.stays th { border-color: #ffc163; }
.prices.transport th { border-color: #5fd39a; }
.prices td { padding-top: 1.2mm; line-height: 1.3; }
