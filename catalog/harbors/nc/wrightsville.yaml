name: Wrightsville and Carolina Beach

waterways:
  nearshore:
    name: Atlantic, off Masonboro Inlet
    type: nearshore
    point: [34.16, -77.77]
    zones: [AMZ250]
    windStations: ['41038', JMPN7]
    waveStations: ['41110']
    shelterFactor: 1
  icw:
    name: ICW at Masonboro Sound
    type: icw
    point: [34.17, -77.84]
    zones: [AMZ250]
    windStations: [MBNN7, JMPN7, MBIN7]
    wavesFrom: nearshore
    shelterFactor: 0.3
  cape-fear:
    name: Lower Cape Fear River
    type: bay
    point: [34.03, -77.935]
    zones: [AMZ250]
    windStations: [MBIN7, JMPN7]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  nc-wrightsville-beach-ramp:
    name: Wrightsville Beach Ramp
    kind: ramp
    address: Wrightsville Beach, NC 28480
    position: [34.219, -77.811]
    waterways: [icw, nearshore]
  nc-snows-cut-ramp:
    name: Snow's Cut Ramp
    kind: ramp
    address: Carolina Beach, NC 28428
    position: [34.057, -77.892]
    waterways: [icw, cape-fear, nearshore]
    tideStation: '8658145'
  nc-trails-end-park:
    name: Trails End Park
    kind: ramp
    address: Wilmington, NC 28409
    position: [34.156, -77.857]
    waterways: [icw, nearshore]
  nc-carolina-beach-state-park-marina:
    name: Carolina Beach State Park Marina
    kind: marina
    address: Carolina Beach, NC 28428
    position: [34.05, -77.919]
    waterways: [cape-fear, icw, nearshore]
