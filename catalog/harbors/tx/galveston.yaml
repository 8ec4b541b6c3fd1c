name: Galveston Bay

waterways:
  nearshore:
    name: Gulf, off the Galveston jetties
    type: nearshore
    point: [29.29, -94.67]
    zones: [GMZ355]
    windStations: [GNJT2, '42035']
    waveStations: ['42035']
    shelterFactor: 1
    camera:
      name: Galveston buoy camera
      position: [29.24, -94.41]
      url: https://www.ndbc.noaa.gov/buoycam.php?station=42035
  lower-bay:
    name: Lower Galveston Bay
    type: bay
    point: [29.41, -94.83]
    zones: [GMZ335]
    windStations: [GNJT2, EPTT2]
    waveStations: []
    shelterFactor: 1
  upper-bay:
    name: Upper Galveston Bay
    type: bay
    point: [29.57, -94.93]
    zones: [GMZ335]
    windStations: [EPTT2, MGPT2]
    waveStations: []
    shelterFactor: 1
  west-bay:
    name: West Bay
    type: bay
    point: [29.25, -94.96]
    zones: [GMZ335]
    windStations: [GRRT2, LUIT2]
    waveStations: []
    shelterFactor: 1
  clear-lake:
    name: Clear Lake
    type: bay
    point: [29.555, -95.05]
    zones: [GMZ335]
    windStations: [EPTT2, MGPT2]
    wavesFrom: upper-bay
    shelterFactor: 0.7

launches:
  tx-texas-city-dike:
    name: Texas City Dike
    kind: ramp
    address: Texas City, TX 77590
    position: [29.367, -94.815]
    waterways: [lower-bay, nearshore]
  tx-galveston-61st-street-ramp:
    name: Galveston 61st Street Ramp
    kind: ramp
    address: Galveston, TX 77551
    position: [29.285, -94.837]
    waterways: [west-bay, lower-bay]
    tideStation: '8771486'
  tx-sylvan-beach-park:
    name: Sylvan Beach Park
    kind: ramp
    address: La Porte, TX 77571
    position: [29.65, -95.011]
    waterways: [upper-bay]
  tx-clear-lake-park:
    name: Clear Lake Park
    kind: ramp
    address: Seabrook, TX 77586
    position: [29.564, -95.07]
    waterways: [clear-lake, upper-bay]
  tx-galveston-yacht-basin:
    name: Galveston Yacht Basin
    kind: marina
    address: Galveston, TX 77550
    position: [29.318, -94.777]
    waterways: [lower-bay, nearshore]
  tx-kemah-boardwalk-marina:
    name: Kemah Boardwalk Marina
    kind: marina
    address: Kemah, TX 77565
    position: [29.545, -95.02]
    waterways: [upper-bay, clear-lake]
