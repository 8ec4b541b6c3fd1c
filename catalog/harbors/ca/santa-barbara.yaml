name: Santa Barbara and Ventura

waterways:
  channel:
    name: Santa Barbara Channel
    type: nearshore
    point: [34.35, -119.68]
    zones: [PZZ650]
    windStations: ['46053']
    waveStations: ['46053']
    shelterFactor: 1
    camera:
      name: Santa Barbara Channel buoy camera
      position: [34.25, -119.84]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=46053
  ventura:
    name: Pacific, off Ventura
    type: nearshore
    point: [34.19, -119.32]
    zones: [PZZ650]
    windStations: ['46053']
    waveStations: ['46053', '46025']
    shelterFactor: 1

launches:
  ca-santa-barbara-harbor-ramp:
    name: Santa Barbara Harbor Ramp
    kind: ramp
    address: Santa Barbara, CA 93109
    position: [34.408, -119.692]
    waterways: [channel]
  ca-ventura-harbor-ramp:
    name: Ventura Harbor Ramp
    kind: ramp
    address: Ventura, CA 93001
    position: [34.249, -119.263]
    waterways: [ventura]
  ca-channel-islands-harbor-ramp:
    name: Channel Islands Harbor Ramp
    kind: ramp
    address: Oxnard, CA 93035
    position: [34.172, -119.223]
    waterways: [ventura]
  ca-santa-barbara-harbor:
    name: Santa Barbara Harbor
    kind: marina
    address: Santa Barbara, CA 93109
    position: [34.405, -119.691]
    waterways: [channel]
