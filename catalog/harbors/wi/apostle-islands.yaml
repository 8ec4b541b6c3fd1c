name: Bayfield and the Apostle Islands

waterways:
  islands:
    name: Lake Superior, Apostle Islands
    type: nearshore
    point: [46.85, -90.7]
    zones: [LSZ147, LSZ121, LSZ148]
    windStations: [DISW3, SXHW3]
    waveStations: []
    shelterFactor: 1
  chequamegon-bay:
    name: Chequamegon Bay
    type: bay
    point: [46.65, -90.85]
    zones: [LSZ121]
    windStations: [DISW3, SXHW3]
    waveStations: []
    shelterFactor: 1
    camera:
      name: Ashland breakwater camera
      position: [46.63, -90.87]
      url: https://usgs-nims-images.s3.amazonaws.com/720/WI_Ashland_Breakwater_Lighthouse_Chequamegon_Bay/WI_Ashland_Breakwater_Lighthouse_Chequamegon_Bay_newest.jpg

launches:
  wi-bayfield-ramp:
    name: Bayfield Ramp
    kind: ramp
    address: Bayfield, WI 54814
    position: [46.808, -90.819]
    waterways: [islands, chequamegon-bay]
  wi-kreher-park:
    name: Kreher Park
    kind: ramp
    address: Ashland, WI 54806
    position: [46.597, -90.883]
    waterways: [chequamegon-bay]
  wi-apostle-islands-marina:
    name: Apostle Islands Marina
    kind: marina
    address: Bayfield, WI 54814
    position: [46.809, -90.813]
    waterways: [islands, chequamegon-bay]
  wi-washburn-marina:
    name: Washburn Marina
    kind: marina
    address: Washburn, WI 54891
    position: [46.668, -90.889]
    waterways: [chequamegon-bay, islands]
