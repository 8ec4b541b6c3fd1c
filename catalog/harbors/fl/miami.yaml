name: Miami and Biscayne Bay

waterways:
  nearshore:
    name: Atlantic, off Government Cut
    type: nearshore
    point: [25.75, -80.08]
    zones: [AMZ651]
    windStations: [FWYF1]
    waveStations: ['41122']
    shelterFactor: 1
  biscayne-bay:
    name: Biscayne Bay
    type: bay
    point: [25.69, -80.21]
    zones: [AMZ630]
    windStations: [FWYF1, VAKF1]
    waveStations: []
    shelterFactor: 1
  north-bay:
    name: North Biscayne Bay
    type: bay
    point: [25.83, -80.16]
    zones: [AMZ630]
    windStations: [FWYF1, VAKF1, PEGF1]
    waveStations: []
    shelterFactor: 1
  south-bay:
    name: South Biscayne Bay
    type: bay
    point: [25.5, -80.26]
    zones: [AMZ630]
    windStations: [FWYF1, VAKF1]
    waveStations: []
    shelterFactor: 1
  haulover-nearshore:
    name: Atlantic, off Haulover Inlet
    type: nearshore
    point: [25.9, -80.09]
    zones: [AMZ651]
    windStations: [FWYF1]
    waveStations: ['41122']
    shelterFactor: 1
  reef:
    name: Atlantic, off Elliott Key
    type: nearshore
    point: [25.45, -80.13]
    zones: [AMZ651]
    windStations: [FWYF1]
    waveStations: ['41122']
    shelterFactor: 1

launches:
  fl-crandon-park-ramp:
    name: Crandon Park Ramp
    kind: ramp
    address: Key Biscayne, FL 33149
    position: [25.724, -80.155]
    waterways: [biscayne-bay, nearshore]
  fl-matheson-hammock-ramp:
    name: Matheson Hammock Ramp
    kind: ramp
    address: Coral Gables, FL 33156
    position: [25.679, -80.26]
    waterways: [biscayne-bay, nearshore]
  fl-black-point-ramp:
    name: Black Point Ramp
    kind: ramp
    address: Homestead, FL 33032
    position: [25.538, -80.328]
    waterways: [south-bay, reef]
  fl-homestead-bayfront-park:
    name: Homestead Bayfront Park
    kind: ramp
    address: Homestead, FL 33033
    position: [25.463, -80.338]
    waterways: [south-bay, reef]
  fl-haulover-park-ramp:
    name: Haulover Park Ramp
    kind: ramp
    address: Miami Beach, FL 33154
    position: [25.917, -80.124]
    waterways: [north-bay, haulover-nearshore]
  fl-pelican-harbor-ramp:
    name: Pelican Harbor Ramp
    kind: ramp
    address: Miami, FL 33138
    position: [25.847, -80.168]
    waterways: [north-bay, haulover-nearshore]
  fl-dinner-key-marina:
    name: Dinner Key Marina
    kind: marina
    address: Miami, FL 33133
    position: [25.727, -80.233]
    waterways: [biscayne-bay, nearshore]
  fl-miami-beach-marina:
    name: Miami Beach Marina
    kind: marina
    address: Miami Beach, FL 33139
    position: [25.771, -80.14]
    waterways: [biscayne-bay, nearshore]
