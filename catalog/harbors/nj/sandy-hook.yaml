name: Sandy Hook and Raritan Bay

waterways:
  nearshore:
    name: Atlantic, off Sandy Hook
    type: nearshore
    point: [40.42, -73.93]
    zones: [ANZ355, ANZ450]
    windStations: ['44065', SDHN4]
    waveStations: ['44065', '44091']
    shelterFactor: 1
    camera:
      name: New York Harbor entrance buoy camera
      position: [40.37, -73.7]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=44065
  bay:
    name: Sandy Hook and Raritan Bays
    type: bay
    point: [40.47, -74.08]
    zones: [ANZ338]
    windStations: [ROBN4, SDHN4]
    waveStations: []
    shelterFactor: 1

launches:
  nj-atlantic-highlands-ramp:
    name: Atlantic Highlands Ramp
    kind: ramp
    address: Atlantic Highlands, NJ 07716
    position: [40.416, -74.032]
    waterways: [bay, nearshore]
  nj-keyport-ramp:
    name: Keyport Ramp
    kind: ramp
    address: Keyport, NJ 07735
    position: [40.439, -74.202]
    waterways: [bay]
  nj-atlantic-highlands-municipal-harbor:
    name: Atlantic Highlands Municipal Harbor
    kind: marina
    address: Atlantic Highlands, NJ 07716
    position: [40.418, -74.03]
    waterways: [bay, nearshore]
  nj-leonardo-state-marina:
    name: Leonardo State Marina
    kind: marina
    address: Leonardo, NJ 07737
    position: [40.422, -74.061]
    waterways: [bay, nearshore]
