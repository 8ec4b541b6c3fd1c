name: Seattle and central Puget Sound

waterways:
  sound:
    name: Puget Sound, off Shilshole
    type: bay
    point: [47.69, -122.45]
    zones: [PZZ135]
    windStations: [WPOW1]
    waveStations: []
    shelterFactor: 1
  elliott-bay:
    name: Elliott Bay
    type: bay
    point: [47.605, -122.375]
    zones: [PZZ135]
    windStations: [WPOW1]
    waveStations: []
    shelterFactor: 1
  possession-sound:
    name: Possession Sound
    type: bay
    point: [47.98, -122.28]
    zones: [PZZ135]
    windStations: [WPOW1]
    waveStations: []
    shelterFactor: 1

launches:
  wa-eddie-vine-ramp:
    name: Eddie Vine Ramp
    kind: ramp
    address: Seattle, WA 98117
    position: [47.687, -122.404]
    waterways: [sound, elliott-bay]
  wa-don-armeni-ramp:
    name: Don Armeni Ramp
    kind: ramp
    address: Seattle, WA 98116
    position: [47.593, -122.383]
    waterways: [elliott-bay, sound]
  wa-everett-10th-street-ramp:
    name: Everett 10th Street Ramp
    kind: ramp
    address: Everett, WA 98201
    position: [48.004, -122.222]
    waterways: [possession-sound]
  wa-mukilteo-lighthouse-park:
    name: Mukilteo Lighthouse Park
    kind: ramp
    address: Mukilteo, WA 98275
    position: [47.948, -122.307]
    waterways: [possession-sound]
    tideStation: '9447659'
  wa-shilshole-bay-marina:
    name: Shilshole Bay Marina
    kind: marina
    address: Seattle, WA 98117
    position: [47.682, -122.408]
    waterways: [sound, elliott-bay]
  wa-elliott-bay-marina:
    name: Elliott Bay Marina
    kind: marina
    address: Seattle, WA 98199
    position: [47.629, -122.392]
    waterways: [elliott-bay, sound]
  wa-port-of-edmonds-marina:
    name: Port of Edmonds Marina
    kind: marina
    address: Edmonds, WA 98020
    position: [47.808, -122.39]
    waterways: [sound, possession-sound]
