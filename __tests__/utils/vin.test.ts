import { vehicleFromVin } from '../../src/utils/vin';

test.each([
  ['5YJSA1CN0CF000001', 'S', 2012, false],
  ['5YJXCBE20LF000001', 'X', 2020, false],
  ['5YJSA1E20MF000001', 'S', 2021, false],
  ['5YJSA1E50MF000001', 'S', 2021, true],
  ['5YJ3E1EA0JF000001', '3', 2018, true],
  ['7SAYGDEE0PF000001', 'Y', 2023, true],
  ['7G2CEHED0RA000001', 'Cybertruck', 2024, true],
  ['5YJRE', 'other', null, true],
])(
  '%s is a model %s of %s, and needs signing: %s',
  (vin, model, modelYear, needsSigning) => {
    expect(vehicleFromVin(vin)).toMatchObject({
      model,
      modelYear,
      needsSigning,
    });
  },
);
