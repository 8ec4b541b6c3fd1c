name: Beaufort and Morehead City

waterways:
  nearshore:
    name: Atlantic, off Beaufort Inlet
    type: nearshore
    point: [34.64, -76.68]
    zones: [AMZ158]
    windStations: [CLKN7, '41064']
    waveStations: ['41159']
    shelterFactor: 1
  bogue-sound:
    name: Bogue Sound
    type: bay
    point: [34.712, -76.77]
    zones: [AMZ158]
    windStations: [CLKN7, BFTN7]
    wavesFrom: nearshore
    shelterFactor: 0.7
  back-sound:
    name: Back Sound
    type: bay
    point: [34.68, -76.58]
    zones: [AMZ158, AMZ156]
    windStations: [CLKN7, BFTN7]
    wavesFrom: nearshore
    shelterFactor: 0.7
  taylors-creek:
    name: Taylors Creek
    type: river
    point: [34.711, -76.645]
    zones: [AMZ158]
    windStations: [BFTN7, CLKN7]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  nc-taylors-creek-ramp:
    name: Taylors Creek Ramp
    kind: ramp
    address: Beaufort, NC 28516
    position: [34.71, -76.632]
    waterways: [taylors-creek, back-sound, nearshore]
  nc-morehead-city-ramp:
    name: Morehead City Ramp
    kind: ramp
    address: Morehead City, NC 28557
    position: [34.722, -76.751]
    waterways: [bogue-sound, nearshore]
  nc-straits-landing:
    name: Straits Landing
    kind: ramp
    address: Harkers Island, NC 28531
    position: [34.722, -76.575]
    waterways: [back-sound, nearshore]
  nc-morehead-city-yacht-basin:
    name: Morehead City Yacht Basin
    kind: marina
    address: Morehead City, NC 28557
    position: [34.722, -76.704]
    waterways: [bogue-sound, nearshore]
