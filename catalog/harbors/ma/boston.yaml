name: Boston Harbor and Salem Sound

waterways:
  massachusetts-bay:
    name: Massachusetts Bay
    type: nearshore
    point: [42.4, -70.83]
    zones: [ANZ251]
    windStations: ['44013', '44029']
    waveStations: ['44013', '44029']
    shelterFactor: 1
    camera:
      name: Boston buoy camera
      position: [42.35, -70.65]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=44013
  harbor:
    name: Boston Harbor
    type: bay
    point: [42.31, -70.94]
    zones: [ANZ230]
    windStations: [CSIM3, '44013']
    wavesFrom: massachusetts-bay
    shelterFactor: 0.7
  salem-sound:
    name: Salem Sound
    type: bay
    point: [42.535, -70.83]
    zones: [ANZ251]
    windStations: ['44029', '44013']
    wavesFrom: massachusetts-bay
    shelterFactor: 0.7

launches:
  ma-weymouth-back-river-ramp:
    name: Weymouth Back River Ramp
    kind: ramp
    address: North Weymouth, MA 02191
    position: [42.252, -70.936]
    waterways: [harbor, massachusetts-bay]
  ma-winthrop-town-landing:
    name: Winthrop Town Landing
    kind: ramp
    address: Winthrop, MA 02152
    position: [42.367, -70.971]
    waterways: [harbor, massachusetts-bay]
  ma-winter-island-ramp:
    name: Winter Island Ramp
    kind: ramp
    address: Salem, MA 01970
    position: [42.526, -70.869]
    waterways: [salem-sound, massachusetts-bay]
  ma-constitution-marina:
    name: Constitution Marina
    kind: marina
    address: Charlestown, MA 02129
    position: [42.37, -71.058]
    waterways: [harbor, massachusetts-bay]
  ma-marina-bay:
    name: Marina Bay
    kind: marina
    address: Quincy, MA 02171
    position: [42.301, -71.028]
    waterways: [harbor, massachusetts-bay]
