name: Michigan City and the Indiana Dunes

waterways:
  nearshore:
    name: Lake Michigan, off Michigan City
    type: nearshore
    point: [41.75, -86.94]
    zones: [LMZ745, LMZ046]
    windStations: ['45170', MCYI3]
    waveStations: ['45170', '45026']
    shelterFactor: 1
    camera:
      name: Michigan City Light camera
      position: [41.73, -86.91]
      url: https://www.glerl.noaa.gov/metdata/cams/mcy01.jpg
  hammond:
    name: Lake Michigan, off Hammond
    type: nearshore
    point: [41.72, -87.46]
    zones: [LMZ743]
    windStations: [CHII2, '45198', CMTI2]
    waveStations: ['45198', '45170']
    shelterFactor: 1

launches:
  in-washington-park-ramp:
    name: Washington Park Ramp
    kind: ramp
    address: Michigan City, IN 46360
    position: [41.725, -86.907]
    waterways: [nearshore]
  in-hammond-marina-ramp:
    name: Hammond Marina Ramp
    kind: ramp
    address: Hammond, IN 46320
    position: [41.695, -87.506]
    waterways: [hammond]
  in-washington-park-marina:
    name: Washington Park Marina
    kind: marina
    address: Michigan City, IN 46360
    position: [41.726, -86.907]
    waterways: [nearshore]
  in-east-chicago-marina:
    name: East Chicago Marina
    kind: marina
    address: East Chicago, IN 46312
    position: [41.654, -87.436]
    waterways: [hammond]
