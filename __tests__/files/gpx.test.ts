import { VIN } from '../support/builders';
import { setUpExport } from '../support/exports';
import { findElements, getTexts, parseXml } from '../support/parsers';
import { samplesAt, steadyDrive } from '../support/samples';

const POSITION = { lat: 52.5, lon: -13.25 };

async function exportGpx(samples, options) {
  const { readText } = await setUpExport(samples, options);
  return parseXml(await readText('route'));
}

const countPointsPerSegment = async samples =>
  findElements(await exportGpx(samples), 'trkseg').map(
    segment => findElements(segment, 'trkpt').length,
  );

test('a point is in metres, m/s and UTC, whatever the units and region', async () => {
  const samples = samplesAt([
    [0.25, { ...POSITION, elevationM: 34.5, speedKmh: 45, headingDeg: 90 }],
  ]);
  const { world, readText } = await setUpExport(samples, { locale: 'de-DE' });
  await world.services.settings
    .getState()
    .changeCar(VIN, { distanceUnit: 'mi' });
  const [point] = findElements(parseXml(await readText('route')), 'trkpt');

  expect(['lat', 'lon'].map(name => point.getAttribute(name))).toEqual([
    '52.5',
    '-13.25',
  ]);
  expect(
    ['ele', 'time', 'gpxtpx:speed', 'gpxtpx:course'].flatMap(tag =>
      getTexts(point, tag),
    ),
  ).toEqual(['34.5', '2026-06-01T08:00:00.250Z', '12.5', '90']);
});

test('missing values have no element', async () => {
  const [point] = findElements(
    await exportGpx(samplesAt([[0, POSITION]])),
    'trkpt',
  );
  expect(findElements(point, '*').map(element => element.tagName)).toEqual([
    'time',
  ]);
});

test('a segment continues across storage blocks', async () => {
  expect(await countPointsPerSegment(steadyDrive(600))).toEqual([601]);
});

test('a step over two minutes starts a segment', async () => {
  expect(
    await countPointsPerSegment(samplesAt([[0], [120], [241]], POSITION)),
  ).toEqual([2, 1]);
});

test('a pause starts a segment, also if the sample after it has no position', async () => {
  const samples = samplesAt([
    [0, POSITION],
    [10, { afterGap: true }],
    [20, POSITION],
  ]);
  expect(await countPointsPerSegment(samples)).toEqual([1, 1]);
});

test('a brief loss of position does not start a segment', async () => {
  expect(
    await countPointsPerSegment(
      samplesAt([[0, POSITION], [10], [20, POSITION]]),
    ),
  ).toEqual([2]);
});

test('over two minutes without a position start a segment', async () => {
  const samples = samplesAt([[0, POSITION], [70], [140, POSITION]]);
  expect(await countPointsPerSegment(samples)).toEqual([1, 1]);
});

test.each([
  ['samples', []],
  ['positions', samplesAt([[0], [10]])],
])('a recording without %s is a track without segments', async (_, samples) => {
  expect(await countPointsPerSegment(samples)).toEqual([]);
});

test('a note loses only the characters that XML forbids', async () => {
  const gpx = await exportGpx([], {
    recording: { note: 'a\u0008 ]]> </desc>\nb' },
  });
  expect(getTexts(gpx, 'desc')).toEqual(['a ]]> </desc>\nb']);
});
