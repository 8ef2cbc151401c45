import { buildCityCamera } from '../../dev/fixtures/city';
import { listOtherCameras } from '../../src/domain/cityCameras';

test('lists the other cameras of the same district first', () => {
  const square = buildCityCamera('Square', 'Central');
  const bridge = buildCityCamera('Bridge', 'Riverside');
  const ferry = buildCityCamera('Ferry', 'Riverside');

  expect(listOtherCameras([square, bridge, ferry], bridge)).toEqual([ferry, square]);
});
