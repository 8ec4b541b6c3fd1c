# The NDBC stations that the areas refer to, named as the app shows them.
'41008': { name: Grays Reef buoy, kind: buoy, position: [31.4, -80.87] }
'41009': { name: Canaveral 20-mile buoy, kind: buoy, position: [28.51, -80.19] }
'41024': { name: Sunset Beach buoy, kind: buoy, position: [33.84, -78.48] }
'41029': { name: Capers Island buoy, kind: buoy, position: [32.8, -79.62] }
'41033': { name: Fripp Island buoy, kind: buoy, position: [32.28, -80.41] }
'41038': { name: Wrightsville Beach buoy, kind: buoy, position: [34.14, -77.72] }
'41064': { name: Onslow Bay buoy, kind: buoy, position: [34.21, -76.95] }
'41067': { name: Fripp Island wave buoy, kind: buoy, position: [32.28, -80.41] }
'41068': { name: Fort Pierce buoy, kind: buoy, position: [27.59, -80.19] }
'41070': { name: Ponce Inlet buoy, kind: buoy, position: [29.29, -80.8] }
'41076': { name: Charleston wave buoy, kind: buoy, position: [32.54, -79.66] }
'41082': { name: Nags Head offshore buoy, kind: buoy, position: [35.95, -75.12] }
'41110': { name: Masonboro Inlet buoy, kind: buoy, position: [34.14, -77.72] }
'41112': { name: Fernandina buoy, kind: buoy, position: [30.71, -81.29] }
'41113': { name: Cape Canaveral buoy, kind: buoy, position: [28.4, -80.53] }
'41114': { name: Fort Pierce wave buoy, kind: buoy, position: [27.56, -80.22] }
'41117': { name: St. Augustine buoy, kind: buoy, position: [30.0, -81.08] }
'41122': { name: Hollywood Beach buoy, kind: buoy, position: [26.0, -80.1] }
'41159': { name: Onslow Bay wave buoy, kind: buoy, position: [34.21, -76.94] }
'42012': { name: Orange Beach buoy, kind: buoy, position: [30.06, -87.55] }
'42013': { name: Sarasota offshore buoy, kind: buoy, position: [27.17, -82.92] }
'42035': { name: Galveston buoy, kind: buoy, position: [29.23, -94.41] }
'42084': { name: Southwest Pass buoy, kind: buoy, position: [28.99, -89.65] }
'42092': { name: Aransas Pass buoy, kind: buoy, position: [27.64, -97.01] }
'42095': { name: Satan Shoal buoy, kind: buoy, position: [24.41, -81.97] }
'42098': { name: Egmont Channel buoy, kind: buoy, position: [27.59, -82.93] }
'42354': { name: Chandeleur buoy, kind: buoy, position: [29.58, -88.64] }
'42357': { name: Dauphin Island buoy, kind: buoy, position: [30.09, -88.21] }
'44007': { name: Portland buoy, kind: buoy, position: [43.52, -70.14] }
'44009': { name: Delaware Bay entrance buoy, kind: buoy, position: [38.46, -74.69] }
'44013': { name: Boston buoy, kind: buoy, position: [42.35, -70.65] }
'44020': { name: Nantucket Sound buoy, kind: buoy, position: [41.5, -70.28] }
'44025': { name: Long Island buoy, kind: buoy, position: [40.26, -73.17] }
'44029': { name: Massachusetts Bay buoy, kind: buoy, position: [42.52, -70.57] }
'44030': { name: Western Maine buoy, kind: buoy, position: [43.18, -70.43] }
'44033': { name: Penobscot Bay buoy, kind: buoy, position: [44.05, -69.0] }
'4403586': { name: Buffalo buoy, kind: buoy, position: [42.85, -78.9] }
'44042': { name: Point Lookout buoy, kind: buoy, position: [38.03, -76.33] }
'44062': { name: Gooses Reef buoy, kind: buoy, position: [38.56, -76.42] }
'44063': { name: Annapolis buoy, kind: buoy, position: [38.96, -76.45] }
'44065': { name: New York Harbor entrance buoy, kind: buoy, position: [40.37, -73.7] }
'44069': { name: Great South Bay buoy, kind: buoy, position: [40.7, -73.09] }
'44072': { name: York Spit buoy, kind: buoy, position: [37.2, -76.27] }
'44080': { name: Baltimore buoy, kind: buoy, position: [39.22, -76.53] }
'44084': { name: Bethany Beach buoy, kind: buoy, position: [38.54, -75.04] }
'44085': { name: Buzzards Bay buoy, kind: buoy, position: [41.39, -71.03] }
'44086': { name: Nags Head buoy, kind: buoy, position: [36.0, -75.42] }
'44087': { name: Thimble Shoal buoy, kind: buoy, position: [37.04, -76.13] }
'44090': { name: Cape Cod Bay buoy, kind: buoy, position: [41.84, -70.33] }
'44091': { name: Barnegat buoy, kind: buoy, position: [39.77, -73.77] }
'44095': { name: Oregon Inlet buoy, kind: buoy, position: [35.75, -75.33] }
'44097': { name: Block Island buoy, kind: buoy, position: [40.97, -71.12] }
'44098': { name: Jeffreys Ledge buoy, kind: buoy, position: [42.8, -70.17] }
'44099': { name: Cape Henry buoy, kind: buoy, position: [36.91, -75.72] }
'45005': { name: West Erie buoy, kind: buoy, position: [41.68, -82.4] }
'45012': { name: East Lake Ontario buoy, kind: buoy, position: [43.62, -77.4] }
'45013': { name: Milwaukee buoy, kind: buoy, position: [43.1, -87.85] }
'45014': { name: Green Bay buoy, kind: buoy, position: [44.79, -87.76] }
'45026': { name: Bridgman buoy, kind: buoy, position: [41.98, -86.62] }
'45027': { name: McQuade Harbor buoy, kind: buoy, position: [46.86, -91.93] }
'45028': { name: Western Superior buoy, kind: buoy, position: [46.81, -91.83] }
'45029': { name: Holland buoy, kind: buoy, position: [42.9, -86.27] }
'45142': { name: Port Colborne buoy, kind: buoy, position: [42.74, -79.29] }
'45147': { name: Lake St. Clair buoy, kind: buoy, position: [42.43, -82.68] }
'45161': { name: Muskegon buoy, kind: buoy, position: [43.19, -86.35] }
'45164': { name: Cleveland offshore buoy, kind: buoy, position: [41.75, -81.7] }
'45165': { name: Toledo buoy, kind: buoy, position: [41.7, -83.26] }
'45168': { name: South Haven buoy, kind: buoy, position: [42.4, -86.33] }
'45170': { name: Michigan City buoy, kind: buoy, position: [41.76, -86.97] }
'45174': { name: Wilmette buoy, kind: buoy, position: [42.13, -87.66] }
'45176': { name: Cleveland crib buoy, kind: buoy, position: [41.55, -81.77] }
'45186': { name: Waukegan buoy, kind: buoy, position: [42.37, -87.8] }
'45187': { name: Winthrop Harbor buoy, kind: buoy, position: [42.49, -87.78] }
'45190': { name: Sodus Point buoy, kind: buoy, position: [43.28, -76.96] }
'45196': { name: Rocky River buoy, kind: buoy, position: [41.52, -81.88] }
'45198': { name: Chicago buoy, kind: buoy, position: [41.89, -87.56] }
'45201': { name: Erie Islands buoy, kind: buoy, position: [41.6, -82.78] }
'45202': { name: Port Clinton buoy, kind: buoy, position: [41.53, -82.94] }
'45204': { name: Sheffield Lake buoy, kind: buoy, position: [41.51, -82.11] }
'45205': { name: Edgewater buoy, kind: buoy, position: [41.5, -81.75] }
'45211': { name: Grand Island buoy, kind: buoy, position: [46.97, -86.57] }
'45215': { name: Oswego buoy, kind: buoy, position: [43.5, -76.54] }
'45219': { name: Two Harbors buoy, kind: buoy, position: [47.02, -91.62] }
'46013': { name: Bodega Bay buoy, kind: buoy, position: [38.23, -123.32] }
'46022': { name: Eel River buoy, kind: buoy, position: [40.72, -124.54] }
'46025': { name: Santa Monica Basin buoy, kind: buoy, position: [33.77, -119.08] }
'46026': { name: San Francisco buoy, kind: buoy, position: [37.75, -122.84] }
'46029': { name: Columbia River buoy, kind: buoy, position: [46.15, -124.51] }
'46042': { name: Monterey offshore buoy, kind: buoy, position: [36.79, -122.41] }
'46050': { name: Stonewall Bank buoy, kind: buoy, position: [44.68, -124.53] }
'46053': { name: Santa Barbara Channel buoy, kind: buoy, position: [34.25, -119.84] }
'46081': { name: Western Prince William Sound buoy, kind: buoy, position: [60.8, -148.28] }
'46088': { name: Hein Bank buoy, kind: buoy, position: [48.33, -123.18] }
'46092': { name: Monterey Bay buoy, kind: buoy, position: [36.75, -122.03] }
'46108': { name: Lower Cook Inlet buoy, kind: buoy, position: [59.6, -151.83] }
'46214': { name: Point Reyes buoy, kind: buoy, position: [37.94, -123.47] }
'46221': { name: Santa Monica Bay buoy, kind: buoy, position: [33.86, -118.64] }
'46222': { name: San Pedro buoy, kind: buoy, position: [33.61, -118.31] }
'46224': { name: Oceanside buoy, kind: buoy, position: [33.18, -117.47] }
'46229': { name: Umpqua buoy, kind: buoy, position: [43.77, -124.55] }
'46232': { name: Point Loma buoy, kind: buoy, position: [32.52, -117.42] }
'46236': { name: Monterey Canyon buoy, kind: buoy, position: [36.76, -121.95] }
'46237': { name: San Francisco Bar buoy, kind: buoy, position: [37.79, -122.63] }
'46243': { name: Clatsop Spit buoy, kind: buoy, position: [46.22, -124.13] }
'46244': { name: Humboldt buoy, kind: buoy, position: [40.9, -124.36] }
'46253': { name: San Pedro South buoy, kind: buoy, position: [33.58, -118.18] }
'46258': { name: Mission Bay offshore buoy, kind: buoy, position: [32.75, -117.5] }
'46277': { name: San Onofre buoy, kind: buoy, position: [33.34, -117.66] }
'51202': { name: Mokapu Point buoy, kind: buoy, position: [21.41, -157.68] }
'51211': { name: Pearl Harbor entrance buoy, kind: buoy, position: [21.3, -157.96] }
'51212': { name: Barbers Point buoy, kind: buoy, position: [21.32, -158.15] }
AGXC1: { name: Angels Gate, kind: shore, position: [33.72, -118.25] }
AJXA2: { name: Juneau gauge, kind: shore, position: [58.29, -134.4] }
ANPT2: { name: Port Aransas jetty, kind: shore, position: [27.84, -97.04] }
APAM2: { name: Annapolis gauge, kind: shore, position: [38.98, -76.48] }
APCF1: { name: Apalachicola gauge, kind: shore, position: [29.72, -84.98] }
APNM4: { name: Alpena Harbor Light, kind: shore, position: [45.06, -83.42] }
APXA2: { name: Anchor Point, kind: shore, position: [59.77, -151.87] }
APXF1: { name: East Bay marsh, kind: shore, position: [29.77, -84.88] }
ASTO3: { name: Astoria gauge, kind: shore, position: [46.21, -123.77] }
BFTN7: { name: Beaufort gauge, kind: shore, position: [34.72, -76.67] }
BIGM4: { name: Big Bay Point, kind: shore, position: [46.83, -87.73] }
BLIF1: { name: Blount Island, kind: shore, position: [30.39, -81.52] }
BLTM2: { name: Baltimore gauge, kind: shore, position: [39.27, -76.58] }
BRHC3: { name: Bridgeport gauge, kind: shore, position: [41.17, -73.18] }
BRND1: { name: Brandywine Shoal Light, kind: shore, position: [38.99, -75.11] }
BUFN6: { name: Buffalo gauge, kind: shore, position: [42.88, -78.89] }
BUZM3: { name: Buzzards Bay tower, kind: shore, position: [41.4, -71.03] }
BZST2: { name: Brazos Santiago jetty, kind: shore, position: [26.07, -97.16] }
CAPL1: { name: Calcasieu Pass, kind: shore, position: [29.77, -93.34] }
CASM1: { name: Portland gauge, kind: shore, position: [43.66, -70.25] }
CBLO1: { name: Conneaut breakwater, kind: shore, position: [41.98, -80.56] }
CBRW3: { name: Chambers Island, kind: shore, position: [45.2, -87.36] }
CDRF1: { name: Cedar Key, kind: shore, position: [29.14, -83.03] }
CHBV2: { name: Bay Bridge-Tunnel, kind: shore, position: [37.03, -76.08] }
CHII2: { name: Chicago crib, kind: shore, position: [41.92, -87.57] }
CHTS1: { name: Charleston gauge, kind: shore, position: [32.78, -79.92] }
CHYV2: { name: Cape Henry, kind: shore, position: [36.93, -76.01] }
CKYF1: { name: Cedar Key gauge, kind: shore, position: [29.13, -83.03] }
CLKN7: { name: Cape Lookout, kind: shore, position: [34.61, -76.53] }
CLSM4: { name: St. Clair Shores, kind: shore, position: [42.47, -82.88] }
CMAN4: { name: Cape May gauge, kind: shore, position: [38.97, -74.96] }
CMLN3: { name: New Castle pier, kind: shore, position: [43.07, -70.7] }
CMTI2: { name: Calumet Harbor gauge, kind: shore, position: [41.73, -87.54] }
CNDO1: { name: Cleveland gauge, kind: shore, position: [41.54, -81.64] }
CNII2: { name: Northerly Island, kind: shore, position: [41.86, -87.61] }
COVM2: { name: Cove Point pier, kind: shore, position: [38.4, -76.39] }
CPMW1: { name: Cherry Point pier, kind: shore, position: [48.86, -122.76] }
CPTR1: { name: Conimicut Light, kind: shore, position: [41.72, -71.34] }
CSIM3: { name: Castle Island, kind: shore, position: [42.34, -71.01] }
CWBF1: { name: Clearwater Beach pier, kind: shore, position: [27.98, -82.83] }
DILA1: { name: Dauphin Island gauge, kind: shore, position: [30.25, -88.08] }
DISW3: { name: Devils Island, kind: shore, position: [47.08, -90.73] }
DOMV2: { name: Newport News pier, kind: shore, position: [36.96, -76.42] }
DPHA1: { name: Dauphin Island, kind: shore, position: [30.25, -88.08] }
DUKN7: { name: Duck pier, kind: shore, position: [36.18, -75.75] }
DULM5: { name: Duluth gauge, kind: shore, position: [46.78, -92.09] }
EPTT2: { name: Eagle Point, kind: shore, position: [29.48, -94.92] }
FBIS1: { name: Folly Island, kind: shore, position: [32.68, -79.89] }
FILA2: { name: Flat Island Light, kind: shore, position: [59.33, -152.0] }
FPKG1: { name: Fort Pulaski, kind: shore, position: [32.03, -80.9] }
FRDF1: { name: Fernandina gauge, kind: shore, position: [30.68, -81.47] }
FRMA1: { name: Fort Morgan, kind: shore, position: [30.23, -87.99] }
FSKM2: { name: Key Bridge, kind: shore, position: [39.22, -76.53] }
FWYF1: { name: Fowey Rocks Light, kind: shore, position: [25.59, -80.1] }
GBWW3: { name: Green Bay gauge, kind: shore, position: [44.54, -88.0] }
GNJT2: { name: Galveston north jetty, kind: shore, position: [29.36, -94.72] }
GRRT2: { name: Galveston causeway, kind: shore, position: [29.3, -94.9] }
HCGN7: { name: Hatteras, kind: shore, position: [35.21, -75.7] }
HHLO1: { name: Huron Light, kind: shore, position: [41.4, -82.55] }
HLNM4: { name: Holland gauge, kind: shore, position: [42.77, -86.21] }
HMRA2: { name: Homer, kind: shore, position: [59.6, -151.41] }
HMSA2: { name: Homer Spit, kind: shore, position: [59.6, -151.42] }
HRRH1: { name: Heeia, kind: shore, position: [21.43, -157.81] }
ICAC1: { name: Santa Monica Pier, kind: shore, position: [34.01, -118.5] }
IRDT2: { name: South Bird Island, kind: shore, position: [27.48, -97.32] }
JMPN7: { name: Wrightsville Beach pier, kind: shore, position: [34.21, -77.79] }
KTNF1: { name: Keaton Beach, kind: shore, position: [29.82, -83.59] }
KWNW3: { name: Kewaunee, kind: shore, position: [44.47, -87.5] }
KYWF1: { name: Key West gauge, kind: shore, position: [24.56, -81.81] }
LJAC1: { name: La Jolla gauge, kind: shore, position: [32.87, -117.26] }
LJPC1: { name: Scripps Pier, kind: shore, position: [32.87, -117.26] }
LKWF1: { name: Lake Worth Pier, kind: shore, position: [26.61, -80.03] }
LONF1: { name: Long Key, kind: shore, position: [24.84, -80.86] }
LQAT2: { name: La Quinta Channel, kind: shore, position: [27.88, -97.28] }
LUIT2: { name: San Luis Pass, kind: shore, position: [29.08, -95.12] }
LWSD1: { name: Lewes gauge, kind: shore, position: [38.78, -75.12] }
MBET2: { name: Matagorda jetty, kind: shore, position: [28.42, -96.33] }
MBIN7: { name: Masonboro Island south, kind: shore, position: [34.09, -77.87] }
MBNN7: { name: Masonboro Island north, kind: shore, position: [34.17, -77.82] }
MCGA1: { name: Mobile gauge, kind: shore, position: [30.65, -88.06] }
MCGM4: { name: Marquette Light, kind: shore, position: [46.55, -87.38] }
MCYI3: { name: Michigan City Light, kind: shore, position: [41.73, -86.91] }
MGPT2: { name: Morgans Point, kind: shore, position: [29.68, -94.98] }
MISM1: { name: Matinicus Rock, kind: shore, position: [43.78, -68.86] }
MIST2: { name: Aransas ship channel, kind: shore, position: [27.84, -97.05] }
MKGM4: { name: Muskegon pier, kind: shore, position: [43.23, -86.34] }
MLWW3: { name: Port of Milwaukee, kind: shore, position: [43.01, -87.88] }
MNMM4: { name: Menominee gauge, kind: shore, position: [45.1, -87.59] }
MOKH1: { name: Coconut Island, kind: shore, position: [21.43, -157.79] }
MRHO1: { name: Marblehead gauge, kind: shore, position: [41.54, -82.73] }
MRNA2: { name: Marmion Island, kind: shore, position: [58.2, -134.26] }
MROS1: { name: Springmaid Pier, kind: shore, position: [33.66, -78.92] }
MTBF1: { name: Middle Tampa Bay, kind: shore, position: [27.66, -82.59] }
MYPF1: { name: Mayport gauge, kind: shore, position: [30.4, -81.43] }
NBGM3: { name: New Bedford gauge, kind: shore, position: [41.62, -70.91] }
NREP1: { name: North East marina, kind: shore, position: [42.26, -79.79] }
NWCL1: { name: New Canal Light, kind: shore, position: [30.03, -90.11] }
NWHC3: { name: New Haven gauge, kind: shore, position: [41.28, -72.91] }
NWPO3: { name: Yaquina south jetty, kind: shore, position: [44.61, -124.07] }
NWPR1: { name: Newport gauge, kind: shore, position: [41.5, -71.33] }
OCIM2: { name: Ocean City Inlet, kind: shore, position: [38.33, -75.09] }
OPTF1: { name: Old Port Tampa, kind: shore, position: [27.86, -82.55] }
ORIN7: { name: Oregon Inlet gauge, kind: shore, position: [35.8, -75.55] }
OSGN6: { name: Oswego gauge, kind: shore, position: [43.46, -76.51] }
PACF1: { name: Panama City gauge, kind: shore, position: [30.15, -85.66] }
PACT2: { name: Packery Channel, kind: shore, position: [27.63, -97.24] }
PAXA2: { name: Point Arden, kind: shore, position: [58.16, -134.18] }
PCBF1: { name: Panama City Beach pier, kind: shore, position: [30.21, -85.88] }
PCGT2: { name: South Padre gauge, kind: shore, position: [26.07, -97.17] }
PCLF1: { name: Pensacola gauge, kind: shore, position: [30.4, -87.21] }
PCNT2: { name: Port O'Connor gauge, kind: shore, position: [28.45, -96.4] }
PDVR1: { name: Davisville, kind: shore, position: [41.61, -71.41] }
PEGF1: { name: Port Everglades gauge, kind: shore, position: [26.09, -80.12] }
PILA2: { name: Pilot Rock, kind: shore, position: [59.74, -149.47] }
PPTA1: { name: Perdido Pass, kind: shore, position: [30.28, -87.56] }
PPXA2: { name: Point Pigot, kind: shore, position: [60.8, -148.36] }
PRJC1: { name: Long Beach Pier J, kind: shore, position: [33.73, -118.19] }
PRTA2: { name: Point Retreat, kind: shore, position: [58.41, -134.96] }
PTBM6: { name: Petit Bois Island, kind: shore, position: [30.21, -88.5] }
PTCR1: { name: Prudence Island, kind: shore, position: [41.64, -71.34] }
PTLA2: { name: Portland Island, kind: shore, position: [58.35, -134.75] }
RCPT2: { name: Rockport gauge, kind: shore, position: [28.02, -97.05] }
RLIT2: { name: Realitos Peninsula, kind: shore, position: [26.26, -97.28] }
ROBN4: { name: Robbins Reef, kind: shore, position: [40.66, -74.06] }
RPRN6: { name: Rochester gauge, kind: shore, position: [43.26, -77.6] }
SANF1: { name: Sand Key Light, kind: shore, position: [24.46, -81.88] }
SAPF1: { name: St. Petersburg gauge, kind: shore, position: [27.76, -82.63] }
SAUF1: { name: St. Augustine pier, kind: shore, position: [29.86, -81.26] }
SBIO1: { name: South Bass Island, kind: shore, position: [41.63, -82.84] }
SDHN4: { name: Sandy Hook gauge, kind: shore, position: [40.47, -74.01] }
SDRT2: { name: Seadrift gauge, kind: shore, position: [28.41, -96.71] }
SIPF1: { name: Sebastian Inlet jetty, kind: shore, position: [27.86, -80.44] }
SISW1: { name: Smith Island, kind: shore, position: [48.32, -122.83] }
SKCF1: { name: Sparkman Channel, kind: shore, position: [27.92, -82.44] }
SLIM2: { name: Solomons pier, kind: shore, position: [38.32, -76.45] }
SMKF1: { name: Sombrero Key Light, kind: shore, position: [24.63, -81.11] }
SSBN7: { name: Sunset Beach wave buoy, kind: buoy, position: [33.84, -78.48] }
SXHW3: { name: Saxon Harbor, kind: shore, position: [46.56, -90.44] }
TBIM4: { name: Thunder Bay Island, kind: shore, position: [45.03, -83.19] }
TCBM2: { name: Tolchester Beach, kind: shore, position: [39.21, -76.24] }
TCMW1: { name: Tacoma gauge, kind: shore, position: [47.28, -122.42] }
TPLM2: { name: Thomas Point Light, kind: shore, position: [38.9, -76.44] }
TRDF1: { name: Port Canaveral gauge, kind: shore, position: [28.42, -80.59] }
TWCO1: { name: Toledo crib, kind: shore, position: [41.7, -83.26] }
TXPT2: { name: Sabine Pass jetty, kind: shore, position: [29.69, -93.84] }
VAKF1: { name: Virginia Key, kind: shore, position: [25.73, -80.16] }
VCAF1: { name: Vaca Key gauge, kind: shore, position: [24.71, -81.11] }
VENF1: { name: Venice pier, kind: shore, position: [27.07, -82.45] }
WCRP1: { name: Walnut Creek, kind: shore, position: [42.08, -80.24] }
WDSV2: { name: Willoughby Spit, kind: shore, position: [36.98, -76.31] }
WHRI2: { name: Waukegan Harbor, kind: shore, position: [42.36, -87.81] }
WIXA2: { name: Whittier gauge, kind: shore, position: [60.78, -148.68] }
WPOW1: { name: West Point, kind: shore, position: [47.66, -122.44] }
WRBF1: { name: Whipray Basin, kind: shore, position: [25.07, -80.73] }
WYCM6: { name: Bay St. Louis gauge, kind: shore, position: [30.33, -89.33] }
