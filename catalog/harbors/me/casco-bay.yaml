name: Portland and Casco Bay

waterways:
  nearshore:
    name: Gulf of Maine, off Cape Elizabeth
    type: nearshore
    point: [43.57, -70.12]
    zones: [ANZ152, ANZ154]
    windStations: ['44007']
    waveStations: ['44007']
    shelterFactor: 1
    camera:
      name: Portland buoy camera
      position: [43.53, -70.14]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=44007
  bay:
    name: Casco Bay
    type: bay
    point: [43.71, -70.17]
    zones: [ANZ153]
    windStations: ['44007', CASM1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  me-east-end-beach-ramp:
    name: East End Beach Ramp
    kind: ramp
    address: Portland, ME 04101
    position: [43.671, -70.241]
    waterways: [bay, nearshore]
  me-bug-light-park:
    name: Bug Light Park
    kind: ramp
    address: South Portland, ME 04106
    position: [43.654, -70.236]
    waterways: [bay, nearshore]
  me-falmouth-town-landing:
    name: Falmouth Town Landing
    kind: ramp
    address: Falmouth, ME 04105
    position: [43.732, -70.205]
    waterways: [bay, nearshore]
  me-mere-point-ramp:
    name: Mere Point Ramp
    kind: ramp
    address: Brunswick, ME 04011
    position: [43.828, -70.017]
    waterways: [bay]
