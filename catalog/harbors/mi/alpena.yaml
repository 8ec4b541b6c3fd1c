name: Alpena

waterways:
  thunder-bay:
    name: Thunder Bay
    type: bay
    point: [45.02, -83.37]
    zones: [LHZ348]
    windStations: [APNM4, TBIM4]
    waveStations: []
    shelterFactor: 1
    camera:
      name: Alpena Harbor Light camera
      position: [45.06, -83.42]
      url: https://www.glerl.noaa.gov/metdata/cams/apn01.jpg

launches:
  mi-alpena-harbor-ramp:
    name: Alpena Harbor Ramp
    kind: ramp
    address: Alpena, MI 49707
    position: [45.058, -83.429]
    waterways: [thunder-bay]
  mi-alpena-marina:
    name: Alpena Marina
    kind: marina
    address: Alpena, MI 49707
    position: [45.059, -83.428]
    waterways: [thunder-bay]
