name: Dana Point and Oceanside

waterways:
  nearshore:
    name: Pacific, off Dana Point
    type: nearshore
    point: [33.43, -117.72]
    zones: [PZZ655, PZZ740]
    windStations: []
    waveStations: ['46277', '46224']
    shelterFactor: 1
  oceanside:
    name: Pacific, off Oceanside
    type: nearshore
    point: [33.19, -117.44]
    zones: [PZZ740]
    windStations: [LJPC1]
    waveStations: ['46224', '46277']
    shelterFactor: 1

launches:
  ca-dana-point-harbor-ramp:
    name: Dana Point Harbor Ramp
    kind: ramp
    address: Dana Point, CA 92629
    position: [33.461, -117.691]
    waterways: [nearshore]
  ca-oceanside-harbor-ramp:
    name: Oceanside Harbor Ramp
    kind: ramp
    address: Oceanside, CA 92054
    position: [33.205, -117.393]
    waterways: [oceanside]
  ca-dana-point-marina:
    name: Dana Point Marina
    kind: marina
    address: Dana Point, CA 92629
    position: [33.459, -117.696]
    waterways: [nearshore]
