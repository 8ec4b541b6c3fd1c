name: Monterey Bay

waterways:
  south:
    name: Monterey Bay, off Monterey
    type: nearshore
    point: [36.66, -121.88]
    zones: [PZZ535]
    windStations: ['46092', '46042']
    waveStations: ['46236', '46042']
    shelterFactor: 1
  north:
    name: Monterey Bay, off Santa Cruz
    type: nearshore
    point: [36.92, -121.97]
    zones: [PZZ535, PZZ560]
    windStations: ['46092', '46042']
    waveStations: ['46236', '46042']
    shelterFactor: 1
    camera:
      name: Cowell Beach camera
      position: [36.96, -122.02]
      url: https://usgs-nims-images.s3.amazonaws.com/720/CA_Santa_Cruz_Dream_Inn_C1/CA_Santa_Cruz_Dream_Inn_C1_newest.jpg
  moss-landing:
    name: Monterey Bay, off Moss Landing
    type: nearshore
    point: [36.8, -121.84]
    zones: [PZZ535]
    windStations: ['46092', '46042']
    waveStations: ['46236', '46042']
    shelterFactor: 1

launches:
  ca-monterey-breakwater-ramp:
    name: Monterey Breakwater Ramp
    kind: ramp
    address: Monterey, CA 93940
    position: [36.609, -121.894]
    waterways: [south]
  ca-moss-landing-north-harbor-ramp:
    name: Moss Landing North Harbor Ramp
    kind: ramp
    address: Moss Landing, CA 95039
    position: [36.812, -121.786]
    waterways: [moss-landing]
  ca-santa-cruz-harbor-ramp:
    name: Santa Cruz Harbor Ramp
    kind: ramp
    address: Santa Cruz, CA 95062
    position: [36.964, -122.001]
    waterways: [north]
  ca-monterey-municipal-marina:
    name: Monterey Municipal Marina
    kind: marina
    address: Monterey, CA 93940
    position: [36.603, -121.891]
    waterways: [south]
