import { numberAxis, timeAxis } from '../../src/analysis/geometry/axes';
import { plotBars } from '../../src/analysis/geometry/bars';
import {
  hasPoints,
  plotChart,
  pointsAt,
} from '../../src/analysis/geometry/chart';
import { scaleBar } from '../../src/analysis/geometry/mapSymbols';
import { layoutPinLabels } from '../../src/analysis/geometry/pinLabels';
import {
  fitProjection,
  fitRegion,
  project,
} from '../../src/analysis/geometry/route';
import { routeLines } from '../../src/analysis/geometry/routeLines';
import { i18n } from '../../src/locales';
import { createFormat } from '../../src/utils/format';
import { METRIC } from '../../src/utils/units';

const region = { decimalSeparator: '.', uses24HourClock: true };
const format = createFormat(i18n.t, region, METRIC);
const inMiles = createFormat(i18n.t, region, { ...METRIC, distanceUnit: 'mi' });
const labelsOf = (axis, values, steps = 4) =>
  axis.scale(values, steps).ticks.map(tick => tick.label);

describe('axes', () => {
  it('tick at round numbers, through zero', () => {
    expect(labelsOf(numberAxis(format), [-37, 27])).toEqual([
      '-40',
      '-20',
      '0',
      '20',
      '40',
    ]);
  });

  it('tick no finer than the value is known', () => {
    expect(labelsOf(numberAxis(format), [70, 70])).toEqual(['70', '71']);
  });

  it('tick at round times of the recording’s zone', () => {
    const times = ['2026-06-01T08:07Z', '2026-06-01T11:00Z'].map(Date.parse);
    expect(labelsOf(timeAxis(format, 'Asia/Kathmandu'), times)).toEqual([
      '14:00',
      '15:00',
      '16:00',
    ]);
  });
});

describe('a plot', () => {
  const chartOf = (points, look) => ({
    x: numberAxis(format),
    y: numberAxis(format),
    series: [{ hue: 'green', look, points }],
  });
  const plotOf = (points, look) =>
    plotChart(chartOf(points, look), { width: 100, height: 100 });

  it('leaves a gap empty, and has nothing to read in it', () => {
    const plot = plotOf(
      [
        { x: 0, y: 0 },
        { x: 2, y: 10 },
        { x: 8, y: 10, afterGap: true },
        { x: 10, y: 0 },
      ],
      'area',
    );
    expect(plot.series[0].line).toBe('M0 100L20 0M80 0L100 100');
    expect(plot.series[0].fills[0].path).toBe(
      'M0 100L20 0L20 100L0 100ZM80 0L100 100L100 100L80 100Z',
    );
    expect(plot.gaps).toEqual([{ from: 20, to: 80 }]);
    expect(pointsAt(plot, 50)).toEqual([]);
    expect(pointsAt(plot, 15)[0].source).toEqual({ x: 2, y: 10 });
  });

  it('splits a line at zero, for regeneration in its own colour', () => {
    const chart = chartOf(
      [
        { x: 0, y: 10 },
        { x: 10, y: -10 },
      ],
      'area',
    );
    chart.series[0].belowZero = { hue: 'green' };
    const { series } = plotChart(chart, { width: 100, height: 100 });
    expect(series[0].belowZeroLine).toBe('M50 50L100 100');
  });

  it('draws a lone point as a dot', () => {
    expect(plotOf([{ x: 3, y: 7 }]).series[0].dots).toMatchObject([
      { x: 0, y: 100 },
    ]);
  });

  it('makes room for a band', () => {
    const plot = plotOf([
      { x: 0, y: 5, band: [0, 10] },
      { x: 10, y: 5, band: [4, 6] },
    ]);
    expect(plot.series[0].fills[0].path).toBe('M0 0L100 40L100 60L0 100Z');
  });

  it('takes at most 200 points, all finite', () => {
    const many = Array.from({ length: 14_400 }, (_, x) => ({
      x,
      y: x % 7 ? x % 50 : NaN,
    }));
    const { points, line } = plotOf(many).series[0];
    expect(points.length).toBeLessThanOrEqual(200);
    expect(line).not.toContain('NaN');
    expect(hasPoints(chartOf([{ x: 0, y: NaN }]))).toBe(false);
  });
});

it('scales bars from zero, and labels as many as fit', () => {
  const bars = [20, null, 40, 10].map((value, n) => ({
    value,
    tick: `Week ${n}`,
  }));
  const plot = plotBars(
    { y: numberAxis(format), bars },
    { width: 120, height: 120 },
  );
  expect(plot.heights).toEqual([60, 0, 120, 30]);
  expect(plot.xTicks).toEqual([
    { at: 15, label: 'Week 0' },
    { at: 75, label: 'Week 2' },
  ]);
});

describe('a route', () => {
  const box = { width: 220, height: 220 };

  it('crosses the antimeridian in one piece', () => {
    const ends = [
      { lat: -16.8, lon: 179.9 },
      { lat: -16.8, lon: -179.9 },
    ];
    const projection = fitProjection(ends, box, 10);
    expect(ends.map(end => Math.round(project(projection, end).x))).toEqual([
      10, 210,
    ]);
  });

  it('gets a narrow region of the system map across the antimeridian', () => {
    const mapRegion = fitRegion([
      { lat: -16.8, lon: 179.9 },
      { lat: -16.8, lon: -179.7 },
    ]);
    expect(mapRegion.longitude).toBeCloseTo(-179.9);
    expect(mapRegion.longitudeDelta).toBeCloseTo(0.56);
  });

  it('has a pin label on the side where the route is not', () => {
    const northToSouth = [80, 90, 100, 110, 120, 130, 140].map(y => ({
      x: 110,
      y,
    }));
    const [pin] = layoutPinLabels([{ x: 110, y: 110 }], northToSouth, box);
    expect(pin.labelCentre).toEqual({ x: 144, y: 110 });
  });

  it('has a true scale bar, in the owner’s units', () => {
    const tenKm = [
      { lat: 60, lon: 10 },
      { lat: 60, lon: 10.17986 },
    ];
    const projection = fitProjection(tenKm, box, 10);
    expect(scaleBar(projection, format, 50)).toEqual({
      label: '5 km',
      pixels: expect.closeTo(100, 1),
    });
    expect(scaleBar(projection, inMiles, 50)).toEqual({
      label: '2 mi',
      pixels: expect.closeTo(64.4, 1),
    });
  });

  it('is coloured by speed, and dashed over a gap', () => {
    const route = [10, 20, 20, 130, 130, 130].map((speedKmh, n) => ({
      lat: n,
      lon: 1,
      speedKmh,
      afterGap: n === 5,
    }));
    expect(
      routeLines(route, METRIC).map(line => [
        line.hue,
        line.dashed,
        line.points.map(({ lat }) => lat),
      ]),
    ).toEqual([
      ['sky', false, [0, 1, 2]],
      ['yellow', false, [2, 3]],
      ['red', false, [3, 4]],
      ['grey', true, [4, 5]],
    ]);
  });
});
