# Minutes are gate to gate. Fares are estimates with one checked bag.

- id: london-edinburgh-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, edinburgh: 85}
  fareEur: 120
  isApproximate: true

- id: london-geneva-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, geneva: 100}
  fareEur: 130
  isApproximate: true

- id: london-zurich-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, zurich: 105}
  fareEur: 130
  isApproximate: true

- id: london-nice-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, nice: 125}
  fareEur: 140
  isApproximate: true

- id: london-barcelona-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, barcelona: 130}
  fareEur: 140
  isApproximate: true

- id: london-madrid-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, madrid: 145}
  fareEur: 150
  isApproximate: true

- id: london-rome-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, rome: 155}
  fareEur: 160
  isApproximate: true

- id: london-milan-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, milan: 120}
  fareEur: 140
  isApproximate: true

- id: london-venice-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, venice: 130}
  fareEur: 140
  isApproximate: true

- id: london-munich-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, munich: 110}
  fareEur: 140
  isApproximate: true

- id: london-frankfurt-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, frankfurt: 95}
  fareEur: 130
  isApproximate: true

- id: london-berlin-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, berlin: 115}
  fareEur: 140
  isApproximate: true

- id: london-hamburg-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, hamburg: 100}
  fareEur: 130
  isApproximate: true

- id: london-vienna-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, vienna: 140}
  fareEur: 150
  isApproximate: true

- id: london-prague-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, prague: 120}
  fareEur: 140
  isApproximate: true

- id: london-budapest-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, budapest: 155}
  fareEur: 160
  isApproximate: true

- id: london-athens-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, athens: 225}
  fareEur: 190
  isApproximate: true

- id: london-copenhagen-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, copenhagen: 115}
  fareEur: 140
  isApproximate: true

- id: london-stockholm-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, stockholm: 155}
  fareEur: 160
  isApproximate: true

- id: london-oslo-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, oslo: 130}
  fareEur: 140
  isApproximate: true

- id: london-marseille-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, marseille: 120}
  fareEur: 140
  isApproximate: true

- id: london-lyon-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, lyon: 100}
  fareEur: 130
  isApproximate: true

- id: london-bologna-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, bologna: 135}
  fareEur: 150
  isApproximate: true

- id: london-florence-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, florence: 130}
  fareEur: 140
  isApproximate: true

- id: london-stuttgart-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, stuttgart: 105}
  fareEur: 130
  isApproximate: true

- id: london-zagreb-flight
  mode: flight
  operatorId: british-airways
  calls: {london: 0, zagreb: 140}
  fareEur: 150
  isApproximate: true

- id: london-lisbon-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, lisbon: 170}
  fareEur: 110
  isApproximate: true

- id: london-porto-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, porto: 145}
  fareEur: 110
  isApproximate: true

- id: london-seville-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, seville: 165}
  fareEur: 110
  isApproximate: true

- id: london-malaga-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, malaga: 175}
  fareEur: 120
  isApproximate: true

- id: london-valencia-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, valencia: 145}
  fareEur: 110
  isApproximate: true

- id: london-palma-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, palma: 145}
  fareEur: 110
  isApproximate: true

- id: london-bilbao-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, bilbao: 120}
  fareEur: 100
  isApproximate: true

- id: london-bordeaux-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, bordeaux: 100}
  fareEur: 90
  isApproximate: true

- id: london-naples-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, naples: 170}
  fareEur: 110
  isApproximate: true

- id: london-pisa-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, pisa: 135}
  fareEur: 100
  isApproximate: true

- id: london-palermo-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, palermo: 180}
  fareEur: 120
  isApproximate: true

- id: london-basel-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, basel: 100}
  fareEur: 90
  isApproximate: true

- id: london-innsbruck-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, innsbruck: 120}
  fareEur: 100
  isApproximate: true

- id: london-ljubljana-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, ljubljana: 130}
  fareEur: 100
  isApproximate: true

- id: london-split-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, split: 155}
  fareEur: 110
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: london-dubrovnik-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, dubrovnik: 170}
  fareEur: 110
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: london-santorini-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, santorini: 240}
  fareEur: 140
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: london-mykonos-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, mykonos: 235}
  fareEur: 140
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: london-faro-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, faro: 175}
  fareEur: 120
  isApproximate: true

- id: london-catania-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, catania: 190}
  fareEur: 120
  isApproximate: true

- id: london-amsterdam-flight
  mode: flight
  operatorId: easyjet
  calls: {london: 0, amsterdam: 75}
  fareEur: 80
  isApproximate: true

- id: london-krakow-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, krakow: 145}
  fareEur: 110
  isApproximate: true

- id: london-wroclaw-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, wroclaw: 125}
  fareEur: 100
  isApproximate: true

- id: london-salzburg-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, salzburg: 115}
  fareEur: 100
  isApproximate: true

- id: london-riga-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, riga: 165}
  fareEur: 110
  isApproximate: true

- id: london-tallinn-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, tallinn: 170}
  fareEur: 110
  isApproximate: true

- id: london-bratislava-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, bratislava: 135}
  fareEur: 100
  isApproximate: true

- id: london-cologne-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, cologne: 80}
  fareEur: 80
  isApproximate: true

- id: london-turin-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, turin: 120}
  fareEur: 100
  isApproximate: true

- id: london-vilnius-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, vilnius: 165}
  fareEur: 110
  isApproximate: true

- id: london-bucharest-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, bucharest: 190}
  fareEur: 120
  isApproximate: true

- id: london-sofia-flight
  mode: flight
  operatorId: ryanair
  calls: {london: 0, sofia: 190}
  fareEur: 120
  isApproximate: true

- id: dublin-london-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, london: 85}
  fareEur: 120
  isApproximate: true

- id: dublin-manchester-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, manchester: 65}
  fareEur: 110
  isApproximate: true

- id: dublin-edinburgh-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, edinburgh: 75}
  fareEur: 120
  isApproximate: true

- id: dublin-paris-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, paris: 110}
  fareEur: 140
  isApproximate: true

- id: dublin-amsterdam-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, amsterdam: 100}
  fareEur: 130
  isApproximate: true

- id: dublin-brussels-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, brussels: 100}
  fareEur: 130
  isApproximate: true

- id: dublin-frankfurt-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, frankfurt: 125}
  fareEur: 140
  isApproximate: true

- id: dublin-munich-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, munich: 145}
  fareEur: 150
  isApproximate: true

- id: dublin-berlin-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, berlin: 140}
  fareEur: 150
  isApproximate: true

- id: dublin-zurich-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, zurich: 135}
  fareEur: 150
  isApproximate: true

- id: dublin-barcelona-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, barcelona: 150}
  fareEur: 160
  isApproximate: true

- id: dublin-madrid-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, madrid: 160}
  fareEur: 160
  isApproximate: true

- id: dublin-lisbon-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, lisbon: 175}
  fareEur: 170
  isApproximate: true

- id: dublin-rome-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, rome: 190}
  fareEur: 180
  isApproximate: true

- id: dublin-milan-flight
  mode: flight
  operatorId: aer-lingus
  calls: {dublin: 0, milan: 155}
  fareEur: 160
  isApproximate: true

- id: dublin-liverpool-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, liverpool: 55}
  fareEur: 70
  isApproximate: true

- id: dublin-prague-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, prague: 145}
  fareEur: 110
  isApproximate: true

- id: dublin-budapest-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, budapest: 180}
  fareEur: 120
  isApproximate: true

- id: dublin-vienna-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, vienna: 170}
  fareEur: 110
  isApproximate: true

- id: dublin-porto-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, porto: 145}
  fareEur: 110
  isApproximate: true

- id: dublin-krakow-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, krakow: 170}
  fareEur: 110
  isApproximate: true

- id: dublin-copenhagen-flight
  mode: flight
  operatorId: ryanair
  calls: {dublin: 0, copenhagen: 135}
  fareEur: 100
  isApproximate: true

- id: edinburgh-paris-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, paris: 115}
  fareEur: 100
  isApproximate: true

- id: edinburgh-amsterdam-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, amsterdam: 95}
  fareEur: 90
  isApproximate: true

- id: edinburgh-geneva-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, geneva: 135}
  fareEur: 100
  isApproximate: true

- id: edinburgh-basel-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, basel: 130}
  fareEur: 100
  isApproximate: true

- id: edinburgh-munich-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, munich: 140}
  fareEur: 100
  isApproximate: true

- id: edinburgh-berlin-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, berlin: 130}
  fareEur: 100
  isApproximate: true

- id: edinburgh-milan-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, milan: 155}
  fareEur: 110
  isApproximate: true

- id: edinburgh-lisbon-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, lisbon: 195}
  fareEur: 120
  isApproximate: true

- id: edinburgh-madrid-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, madrid: 180}
  fareEur: 120
  isApproximate: true

- id: edinburgh-copenhagen-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, copenhagen: 110}
  fareEur: 90
  isApproximate: true

- id: edinburgh-reykjavik-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, reykjavik: 150}
  fareEur: 110
  isApproximate: true

- id: edinburgh-bristol-flight
  mode: flight
  operatorId: easyjet
  calls: {edinburgh: 0, bristol: 75}
  fareEur: 80
  isApproximate: true

- id: edinburgh-barcelona-flight
  mode: flight
  operatorId: ryanair
  calls: {edinburgh: 0, barcelona: 170}
  fareEur: 110
  isApproximate: true

- id: edinburgh-rome-flight
  mode: flight
  operatorId: ryanair
  calls: {edinburgh: 0, rome: 190}
  fareEur: 120
  isApproximate: true

- id: edinburgh-prague-flight
  mode: flight
  operatorId: ryanair
  calls: {edinburgh: 0, prague: 140}
  fareEur: 100
  isApproximate: true

- id: edinburgh-budapest-flight
  mode: flight
  operatorId: ryanair
  calls: {edinburgh: 0, budapest: 175}
  fareEur: 120
  isApproximate: true

- id: edinburgh-vienna-flight
  mode: flight
  operatorId: ryanair
  calls: {edinburgh: 0, vienna: 165}
  fareEur: 110
  isApproximate: true

- id: manchester-paris-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, paris: 95}
  fareEur: 90
  isApproximate: true

- id: manchester-amsterdam-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, amsterdam: 80}
  fareEur: 80
  isApproximate: true

- id: manchester-geneva-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, geneva: 120}
  fareEur: 100
  isApproximate: true

- id: manchester-munich-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, munich: 130}
  fareEur: 100
  isApproximate: true

- id: manchester-berlin-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, berlin: 120}
  fareEur: 100
  isApproximate: true

- id: manchester-prague-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, prague: 135}
  fareEur: 100
  isApproximate: true

- id: manchester-barcelona-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, barcelona: 150}
  fareEur: 110
  isApproximate: true

- id: manchester-lisbon-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, lisbon: 180}
  fareEur: 120
  isApproximate: true

- id: manchester-milan-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, milan: 135}
  fareEur: 100
  isApproximate: true

- id: manchester-copenhagen-flight
  mode: flight
  operatorId: easyjet
  calls: {manchester: 0, copenhagen: 115}
  fareEur: 100
  isApproximate: true

- id: paris-nice-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, nice: 90}
  fareEur: 120
  isApproximate: true

- id: paris-barcelona-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, barcelona: 105}
  fareEur: 130
  isApproximate: true

- id: paris-madrid-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, madrid: 130}
  fareEur: 140
  isApproximate: true

- id: paris-lisbon-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, lisbon: 160}
  fareEur: 160
  isApproximate: true

- id: paris-porto-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, porto: 140}
  fareEur: 150
  isApproximate: true

- id: paris-rome-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, rome: 125}
  fareEur: 140
  isApproximate: true

- id: paris-milan-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, milan: 90}
  fareEur: 120
  isApproximate: true

- id: paris-venice-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, venice: 100}
  fareEur: 130
  isApproximate: true

- id: paris-florence-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, florence: 110}
  fareEur: 140
  isApproximate: true

- id: paris-naples-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, naples: 140}
  fareEur: 150
  isApproximate: true

- id: paris-bologna-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, bologna: 105}
  fareEur: 130
  isApproximate: true

- id: paris-munich-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, munich: 95}
  fareEur: 130
  isApproximate: true

- id: paris-berlin-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, berlin: 105}
  fareEur: 130
  isApproximate: true

- id: paris-hamburg-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, hamburg: 95}
  fareEur: 130
  isApproximate: true

- id: paris-vienna-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, vienna: 120}
  fareEur: 140
  isApproximate: true

- id: paris-prague-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, prague: 105}
  fareEur: 130
  isApproximate: true

- id: paris-budapest-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, budapest: 135}
  fareEur: 150
  isApproximate: true

- id: paris-warsaw-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, warsaw: 140}
  fareEur: 150
  isApproximate: true

- id: paris-krakow-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, krakow: 135}
  fareEur: 150
  isApproximate: true

- id: paris-copenhagen-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, copenhagen: 115}
  fareEur: 140
  isApproximate: true

- id: paris-stockholm-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, stockholm: 160}
  fareEur: 160
  isApproximate: true

- id: paris-oslo-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, oslo: 145}
  fareEur: 150
  isApproximate: true

- id: paris-athens-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, athens: 200}
  fareEur: 180
  isApproximate: true

- id: paris-zagreb-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, zagreb: 115}
  fareEur: 140
  isApproximate: true

- id: paris-ljubljana-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, ljubljana: 115}
  fareEur: 140
  isApproximate: true

- id: paris-bilbao-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, bilbao: 100}
  fareEur: 130
  isApproximate: true

- id: paris-bucharest-flight
  mode: flight
  operatorId: air-france
  calls: {paris: 0, bucharest: 175}
  fareEur: 170
  isApproximate: true

- id: paris-seville-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, seville: 150}
  fareEur: 110
  isApproximate: true

- id: paris-malaga-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, malaga: 155}
  fareEur: 110
  isApproximate: true

- id: paris-valencia-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, valencia: 125}
  fareEur: 100
  isApproximate: true

- id: paris-palma-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, palma: 120}
  fareEur: 100
  isApproximate: true

- id: paris-palermo-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, palermo: 155}
  fareEur: 110
  isApproximate: true

- id: paris-split-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, split: 135}
  fareEur: 100
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: paris-dubrovnik-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, dubrovnik: 145}
  fareEur: 110
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: paris-santorini-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, santorini: 210}
  fareEur: 130
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: paris-mykonos-flight
  mode: flight
  operatorId: transavia
  calls: {paris: 0, mykonos: 205}
  fareEur: 130
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: amsterdam-nice-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, nice: 120}
  fareEur: 140
  isApproximate: true

- id: amsterdam-barcelona-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, barcelona: 130}
  fareEur: 140
  isApproximate: true

- id: amsterdam-madrid-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, madrid: 155}
  fareEur: 160
  isApproximate: true

- id: amsterdam-lisbon-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, lisbon: 180}
  fareEur: 170
  isApproximate: true

- id: amsterdam-porto-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, porto: 160}
  fareEur: 160
  isApproximate: true

- id: amsterdam-bilbao-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, bilbao: 125}
  fareEur: 140
  isApproximate: true

- id: amsterdam-rome-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, rome: 135}
  fareEur: 150
  isApproximate: true

- id: amsterdam-milan-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, milan: 100}
  fareEur: 130
  isApproximate: true

- id: amsterdam-venice-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, venice: 110}
  fareEur: 140
  isApproximate: true

- id: amsterdam-florence-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, florence: 120}
  fareEur: 140
  isApproximate: true

- id: amsterdam-zurich-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, zurich: 90}
  fareEur: 120
  isApproximate: true

- id: amsterdam-geneva-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, geneva: 90}
  fareEur: 120
  isApproximate: true

- id: amsterdam-munich-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, munich: 85}
  fareEur: 120
  isApproximate: true

- id: amsterdam-vienna-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, vienna: 110}
  fareEur: 140
  isApproximate: true

- id: amsterdam-prague-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, prague: 90}
  fareEur: 120
  isApproximate: true

- id: amsterdam-budapest-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, budapest: 120}
  fareEur: 140
  isApproximate: true

- id: amsterdam-krakow-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, krakow: 115}
  fareEur: 140
  isApproximate: true

- id: amsterdam-warsaw-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, warsaw: 120}
  fareEur: 140
  isApproximate: true

- id: amsterdam-copenhagen-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, copenhagen: 85}
  fareEur: 120
  isApproximate: true

- id: amsterdam-stockholm-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, stockholm: 120}
  fareEur: 140
  isApproximate: true

- id: amsterdam-oslo-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, oslo: 110}
  fareEur: 140
  isApproximate: true

- id: amsterdam-bergen-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, bergen: 105}
  fareEur: 130
  isApproximate: true

- id: amsterdam-athens-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, athens: 195}
  fareEur: 180
  isApproximate: true

- id: amsterdam-zagreb-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, zagreb: 115}
  fareEur: 140
  isApproximate: true

- id: amsterdam-bordeaux-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, bordeaux: 105}
  fareEur: 130
  isApproximate: true

- id: amsterdam-split-flight
  mode: flight
  operatorId: klm
  calls: {amsterdam: 0, split: 140}
  fareEur: 150
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: brussels-barcelona-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, barcelona: 125}
  fareEur: 140
  isApproximate: true

- id: brussels-madrid-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, madrid: 145}
  fareEur: 150
  isApproximate: true

- id: brussels-lisbon-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, lisbon: 170}
  fareEur: 160
  isApproximate: true

- id: brussels-rome-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, rome: 125}
  fareEur: 140
  isApproximate: true

- id: brussels-milan-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, milan: 90}
  fareEur: 120
  isApproximate: true

- id: brussels-venice-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, venice: 100}
  fareEur: 130
  isApproximate: true

- id: brussels-prague-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, prague: 90}
  fareEur: 120
  isApproximate: true

- id: brussels-vienna-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, vienna: 105}
  fareEur: 130
  isApproximate: true

- id: brussels-budapest-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, budapest: 120}
  fareEur: 140
  isApproximate: true

- id: brussels-berlin-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, berlin: 85}
  fareEur: 120
  isApproximate: true

- id: brussels-copenhagen-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, copenhagen: 95}
  fareEur: 130
  isApproximate: true

- id: brussels-geneva-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, geneva: 75}
  fareEur: 120
  isApproximate: true

- id: brussels-zurich-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, zurich: 75}
  fareEur: 120
  isApproximate: true

- id: brussels-nice-flight
  mode: flight
  operatorId: brussels-airlines
  calls: {brussels: 0, nice: 110}
  fareEur: 140
  isApproximate: true

- id: frankfurt-barcelona-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, barcelona: 120}
  fareEur: 140
  isApproximate: true

- id: frankfurt-madrid-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, madrid: 155}
  fareEur: 160
  isApproximate: true

- id: frankfurt-lisbon-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, lisbon: 190}
  fareEur: 180
  isApproximate: true

- id: frankfurt-porto-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, porto: 170}
  fareEur: 160
  isApproximate: true

- id: frankfurt-rome-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, rome: 110}
  fareEur: 140
  isApproximate: true

- id: frankfurt-milan-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, milan: 75}
  fareEur: 120
  isApproximate: true

- id: frankfurt-venice-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, venice: 80}
  fareEur: 120
  isApproximate: true

- id: frankfurt-florence-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, florence: 90}
  fareEur: 120
  isApproximate: true

- id: frankfurt-nice-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, nice: 95}
  fareEur: 130
  isApproximate: true

- id: frankfurt-prague-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, prague: 65}
  fareEur: 110
  isApproximate: true

- id: frankfurt-budapest-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, budapest: 95}
  fareEur: 130
  isApproximate: true

- id: frankfurt-krakow-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, krakow: 95}
  fareEur: 130
  isApproximate: true

- id: frankfurt-warsaw-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, warsaw: 105}
  fareEur: 130
  isApproximate: true

- id: frankfurt-copenhagen-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, copenhagen: 85}
  fareEur: 120
  isApproximate: true

- id: frankfurt-stockholm-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, stockholm: 125}
  fareEur: 140
  isApproximate: true

- id: frankfurt-oslo-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, oslo: 120}
  fareEur: 140
  isApproximate: true

- id: frankfurt-athens-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, athens: 170}
  fareEur: 160
  isApproximate: true

- id: frankfurt-ljubljana-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, ljubljana: 75}
  fareEur: 120
  isApproximate: true

- id: frankfurt-palma-flight
  mode: flight
  operatorId: lufthansa
  calls: {frankfurt: 0, palma: 130}
  fareEur: 140
  isApproximate: true

- id: munich-barcelona-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, barcelona: 120}
  fareEur: 140
  isApproximate: true

- id: munich-madrid-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, madrid: 160}
  fareEur: 160
  isApproximate: true

- id: munich-lisbon-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, lisbon: 195}
  fareEur: 180
  isApproximate: true

- id: munich-rome-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, rome: 90}
  fareEur: 120
  isApproximate: true

- id: munich-naples-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, naples: 100}
  fareEur: 130
  isApproximate: true

- id: munich-florence-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, florence: 75}
  fareEur: 120
  isApproximate: true

- id: munich-nice-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, nice: 85}
  fareEur: 120
  isApproximate: true

- id: munich-copenhagen-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, copenhagen: 100}
  fareEur: 130
  isApproximate: true

- id: munich-stockholm-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, stockholm: 130}
  fareEur: 140
  isApproximate: true

- id: munich-oslo-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, oslo: 135}
  fareEur: 150
  isApproximate: true

- id: munich-athens-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, athens: 150}
  fareEur: 160
  isApproximate: true

- id: munich-krakow-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, krakow: 80}
  fareEur: 120
  isApproximate: true

- id: munich-warsaw-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, warsaw: 95}
  fareEur: 130
  isApproximate: true

- id: munich-split-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, split: 85}
  fareEur: 120
  isApproximate: true

- id: munich-dubrovnik-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, dubrovnik: 100}
  fareEur: 130
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: munich-bucharest-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, bucharest: 120}
  fareEur: 140
  isApproximate: true

- id: munich-sofia-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, sofia: 115}
  fareEur: 140
  isApproximate: true

- id: munich-belgrade-flight
  mode: flight
  operatorId: lufthansa
  calls: {munich: 0, belgrade: 90}
  fareEur: 120
  isApproximate: true

- id: zurich-barcelona-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, barcelona: 110}
  fareEur: 140
  isApproximate: true

- id: zurich-madrid-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, madrid: 145}
  fareEur: 150
  isApproximate: true

- id: zurich-lisbon-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, lisbon: 175}
  fareEur: 170
  isApproximate: true

- id: zurich-porto-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, porto: 160}
  fareEur: 160
  isApproximate: true

- id: zurich-malaga-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, malaga: 165}
  fareEur: 160
  isApproximate: true

- id: zurich-valencia-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, valencia: 125}
  fareEur: 140
  isApproximate: true

- id: zurich-palma-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, palma: 110}
  fareEur: 140
  isApproximate: true

- id: zurich-rome-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, rome: 95}
  fareEur: 130
  isApproximate: true

- id: zurich-naples-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, naples: 110}
  fareEur: 140
  isApproximate: true

- id: zurich-florence-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, florence: 75}
  fareEur: 120
  isApproximate: true

- id: zurich-venice-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, venice: 65}
  fareEur: 110
  isApproximate: true

- id: zurich-nice-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, nice: 75}
  fareEur: 120
  isApproximate: true

- id: zurich-prague-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, prague: 80}
  fareEur: 120
  isApproximate: true

- id: zurich-vienna-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, vienna: 80}
  fareEur: 120
  isApproximate: true

- id: zurich-budapest-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, budapest: 100}
  fareEur: 130
  isApproximate: true

- id: zurich-berlin-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, berlin: 90}
  fareEur: 120
  isApproximate: true

- id: zurich-hamburg-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, hamburg: 85}
  fareEur: 120
  isApproximate: true

- id: zurich-copenhagen-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, copenhagen: 105}
  fareEur: 130
  isApproximate: true

- id: zurich-stockholm-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, stockholm: 145}
  fareEur: 150
  isApproximate: true

- id: zurich-oslo-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, oslo: 155}
  fareEur: 160
  isApproximate: true

- id: zurich-athens-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, athens: 165}
  fareEur: 160
  isApproximate: true

- id: zurich-warsaw-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, warsaw: 120}
  fareEur: 140
  isApproximate: true

- id: zurich-ljubljana-flight
  mode: flight
  operatorId: swiss
  calls: {zurich: 0, ljubljana: 70}
  fareEur: 120
  isApproximate: true

- id: geneva-barcelona-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, barcelona: 95}
  fareEur: 90
  isApproximate: true

- id: geneva-madrid-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, madrid: 125}
  fareEur: 100
  isApproximate: true

- id: geneva-lisbon-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, lisbon: 155}
  fareEur: 110
  isApproximate: true

- id: geneva-porto-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, porto: 140}
  fareEur: 100
  isApproximate: true

- id: geneva-seville-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, seville: 150}
  fareEur: 110
  isApproximate: true

- id: geneva-rome-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, rome: 95}
  fareEur: 90
  isApproximate: true

- id: geneva-nice-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, nice: 60}
  fareEur: 80
  isApproximate: true

- id: geneva-bordeaux-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, bordeaux: 80}
  fareEur: 80
  isApproximate: true

- id: geneva-prague-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, prague: 100}
  fareEur: 90
  isApproximate: true

- id: geneva-budapest-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, budapest: 115}
  fareEur: 100
  isApproximate: true

- id: geneva-naples-flight
  mode: flight
  operatorId: easyjet
  calls: {geneva: 0, naples: 110}
  fareEur: 90
  isApproximate: true

- id: basel-barcelona-flight
  mode: flight
  operatorId: easyjet
  calls: {basel: 0, barcelona: 110}
  fareEur: 90
  isApproximate: true

- id: basel-prague-flight
  mode: flight
  operatorId: easyjet
  calls: {basel: 0, prague: 85}
  fareEur: 80
  isApproximate: true

- id: basel-budapest-flight
  mode: flight
  operatorId: easyjet
  calls: {basel: 0, budapest: 105}
  fareEur: 90
  isApproximate: true

- id: basel-nice-flight
  mode: flight
  operatorId: easyjet
  calls: {basel: 0, nice: 75}
  fareEur: 80
  isApproximate: true

- id: basel-rome-flight
  mode: flight
  operatorId: easyjet
  calls: {basel: 0, rome: 100}
  fareEur: 90
  isApproximate: true

- id: basel-berlin-flight
  mode: flight
  operatorId: easyjet
  calls: {basel: 0, berlin: 90}
  fareEur: 90
  isApproximate: true

- id: vienna-barcelona-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, barcelona: 145}
  fareEur: 150
  isApproximate: true

- id: vienna-rome-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, rome: 95}
  fareEur: 130
  isApproximate: true

- id: vienna-milan-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, milan: 85}
  fareEur: 120
  isApproximate: true

- id: vienna-venice-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, venice: 70}
  fareEur: 120
  isApproximate: true

- id: vienna-florence-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, florence: 90}
  fareEur: 120
  isApproximate: true

- id: vienna-naples-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, naples: 100}
  fareEur: 130
  isApproximate: true

- id: vienna-nice-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, nice: 105}
  fareEur: 130
  isApproximate: true

- id: vienna-berlin-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, berlin: 75}
  fareEur: 120
  isApproximate: true

- id: vienna-hamburg-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, hamburg: 90}
  fareEur: 120
  isApproximate: true

- id: vienna-copenhagen-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, copenhagen: 100}
  fareEur: 130
  isApproximate: true

- id: vienna-stockholm-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, stockholm: 135}
  fareEur: 150
  isApproximate: true

- id: vienna-athens-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, athens: 135}
  fareEur: 150
  isApproximate: true

- id: vienna-warsaw-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, warsaw: 75}
  fareEur: 120
  isApproximate: true

- id: vienna-split-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, split: 75}
  fareEur: 120
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: vienna-dubrovnik-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, dubrovnik: 85}
  fareEur: 120
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: vienna-santorini-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, santorini: 145}
  fareEur: 150
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: vienna-skopje-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, skopje: 100}
  fareEur: 130
  isApproximate: true

- id: vienna-podgorica-flight
  mode: flight
  operatorId: austrian
  calls: {vienna: 0, podgorica: 85}
  fareEur: 120
  isApproximate: true

- id: prague-rome-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, rome: 110}
  fareEur: 90
  isApproximate: true

- id: prague-milan-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, milan: 90}
  fareEur: 90
  isApproximate: true

- id: prague-venice-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, venice: 85}
  fareEur: 80
  isApproximate: true

- id: prague-barcelona-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, barcelona: 145}
  fareEur: 110
  isApproximate: true

- id: prague-madrid-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, madrid: 180}
  fareEur: 120
  isApproximate: true

- id: prague-pisa-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, pisa: 100}
  fareEur: 90
  isApproximate: true

- id: prague-naples-flight
  mode: flight
  operatorId: ryanair
  calls: {prague: 0, naples: 120}
  fareEur: 100
  isApproximate: true

- id: budapest-rome-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, rome: 110}
  fareEur: 90
  isApproximate: true

- id: budapest-milan-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, milan: 100}
  fareEur: 90
  isApproximate: true

- id: budapest-venice-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, venice: 80}
  fareEur: 80
  isApproximate: true

- id: budapest-naples-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, naples: 105}
  fareEur: 90
  isApproximate: true

- id: budapest-barcelona-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, barcelona: 160}
  fareEur: 110
  isApproximate: true

- id: budapest-madrid-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, madrid: 195}
  fareEur: 120
  isApproximate: true

- id: budapest-lisbon-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, lisbon: 225}
  fareEur: 130
  isApproximate: true

- id: budapest-nice-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, nice: 120}
  fareEur: 100
  isApproximate: true

- id: budapest-berlin-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, berlin: 90}
  fareEur: 90
  isApproximate: true

- id: budapest-athens-flight
  mode: flight
  operatorId: wizz-air
  calls: {budapest: 0, athens: 125}
  fareEur: 100
  isApproximate: true

- id: berlin-barcelona-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, barcelona: 160}
  fareEur: 110
  isApproximate: true

- id: berlin-rome-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, rome: 130}
  fareEur: 100
  isApproximate: true

- id: berlin-milan-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, milan: 105}
  fareEur: 90
  isApproximate: true

- id: berlin-venice-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, venice: 100}
  fareEur: 90
  isApproximate: true

- id: berlin-nice-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, nice: 125}
  fareEur: 100
  isApproximate: true

- id: berlin-copenhagen-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, copenhagen: 65}
  fareEur: 80
  isApproximate: true

- id: berlin-lisbon-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, lisbon: 220}
  fareEur: 130
  isApproximate: true

- id: berlin-athens-flight
  mode: flight
  operatorId: easyjet
  calls: {berlin: 0, athens: 175}
  fareEur: 120
  isApproximate: true

- id: barcelona-lisbon-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, lisbon: 125}
  fareEur: 100
  isApproximate: true

- id: barcelona-porto-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, porto: 120}
  fareEur: 100
  isApproximate: true

- id: barcelona-seville-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, seville: 105}
  fareEur: 90
  isApproximate: true

- id: barcelona-granada-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, granada: 95}
  fareEur: 90
  isApproximate: true

- id: barcelona-malaga-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, malaga: 100}
  fareEur: 90
  isApproximate: true

- id: barcelona-bilbao-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, bilbao: 75}
  fareEur: 80
  isApproximate: true

- id: barcelona-palma-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, palma: 50}
  fareEur: 70
  isApproximate: true

- id: barcelona-nice-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, nice: 80}
  fareEur: 80
  isApproximate: true

- id: barcelona-rome-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, rome: 110}
  fareEur: 90
  isApproximate: true

- id: barcelona-milan-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, milan: 100}
  fareEur: 90
  isApproximate: true

- id: barcelona-venice-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, venice: 115}
  fareEur: 100
  isApproximate: true

- id: barcelona-florence-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, florence: 105}
  fareEur: 90
  isApproximate: true

- id: barcelona-naples-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, naples: 120}
  fareEur: 100
  isApproximate: true

- id: barcelona-palermo-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, palermo: 125}
  fareEur: 100
  isApproximate: true

- id: barcelona-athens-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, athens: 180}
  fareEur: 120
  isApproximate: true

- id: barcelona-dubrovnik-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, dubrovnik: 140}
  fareEur: 100
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: barcelona-split-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, split: 135}
  fareEur: 100
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: barcelona-santorini-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, santorini: 195}
  fareEur: 120
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: barcelona-copenhagen-flight
  mode: flight
  operatorId: vueling
  calls: {barcelona: 0, copenhagen: 180}
  fareEur: 120
  isApproximate: true

- id: madrid-lisbon-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, lisbon: 80}
  fareEur: 120
  isApproximate: true

- id: madrid-porto-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, porto: 75}
  fareEur: 120
  isApproximate: true

- id: madrid-palma-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, palma: 80}
  fareEur: 120
  isApproximate: true

- id: madrid-bilbao-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, bilbao: 65}
  fareEur: 110
  isApproximate: true

- id: madrid-rome-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, rome: 150}
  fareEur: 160
  isApproximate: true

- id: madrid-milan-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, milan: 135}
  fareEur: 150
  isApproximate: true

- id: madrid-venice-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, venice: 155}
  fareEur: 160
  isApproximate: true

- id: madrid-florence-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, florence: 145}
  fareEur: 150
  isApproximate: true

- id: madrid-nice-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, nice: 115}
  fareEur: 140
  isApproximate: true

- id: madrid-marseille-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, marseille: 105}
  fareEur: 130
  isApproximate: true

- id: madrid-lyon-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, lyon: 115}
  fareEur: 140
  isApproximate: true

- id: madrid-bordeaux-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, bordeaux: 80}
  fareEur: 120
  isApproximate: true

- id: madrid-vienna-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, vienna: 180}
  fareEur: 170
  isApproximate: true

- id: madrid-berlin-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, berlin: 185}
  fareEur: 170
  isApproximate: true

- id: madrid-athens-flight
  mode: flight
  operatorId: iberia
  calls: {madrid: 0, athens: 215}
  fareEur: 190
  isApproximate: true

- id: palma-valencia-flight
  mode: flight
  operatorId: air-europa
  calls: {palma: 0, valencia: 55}
  fareEur: 110
  isApproximate: true

- id: palma-seville-flight
  mode: flight
  operatorId: air-europa
  calls: {palma: 0, seville: 100}
  fareEur: 130
  isApproximate: true

- id: palma-granada-flight
  mode: flight
  operatorId: air-europa
  calls: {palma: 0, granada: 85}
  fareEur: 120
  isApproximate: true

- id: palma-malaga-flight
  mode: flight
  operatorId: air-europa
  calls: {palma: 0, malaga: 90}
  fareEur: 120
  isApproximate: true

- id: lisbon-seville-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, seville: 65}
  fareEur: 110
  isApproximate: true

- id: lisbon-malaga-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, malaga: 80}
  fareEur: 120
  isApproximate: true

- id: lisbon-valencia-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, valencia: 105}
  fareEur: 130
  isApproximate: true

- id: lisbon-bilbao-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, bilbao: 100}
  fareEur: 130
  isApproximate: true

- id: lisbon-rome-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, rome: 180}
  fareEur: 170
  isApproximate: true

- id: lisbon-milan-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, milan: 165}
  fareEur: 160
  isApproximate: true

- id: lisbon-venice-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, venice: 185}
  fareEur: 170
  isApproximate: true

- id: lisbon-nice-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, nice: 155}
  fareEur: 160
  isApproximate: true

- id: lisbon-vienna-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, vienna: 210}
  fareEur: 180
  isApproximate: true

- id: lisbon-prague-flight
  mode: flight
  operatorId: tap
  calls: {lisbon: 0, prague: 210}
  fareEur: 180
  isApproximate: true

- id: porto-seville-flight
  mode: flight
  operatorId: ryanair
  calls: {porto: 0, seville: 75}
  fareEur: 80
  isApproximate: true

- id: porto-malaga-flight
  mode: flight
  operatorId: ryanair
  calls: {porto: 0, malaga: 85}
  fareEur: 80
  isApproximate: true

- id: porto-valencia-flight
  mode: flight
  operatorId: ryanair
  calls: {porto: 0, valencia: 100}
  fareEur: 90
  isApproximate: true

- id: porto-milan-flight
  mode: flight
  operatorId: ryanair
  calls: {porto: 0, milan: 160}
  fareEur: 110
  isApproximate: true

- id: porto-rome-flight
  mode: flight
  operatorId: ryanair
  calls: {porto: 0, rome: 175}
  fareEur: 120
  isApproximate: true

- id: seville-rome-flight
  mode: flight
  operatorId: ryanair
  calls: {seville: 0, rome: 165}
  fareEur: 110
  isApproximate: true

- id: seville-milan-flight
  mode: flight
  operatorId: ryanair
  calls: {seville: 0, milan: 155}
  fareEur: 110
  isApproximate: true

- id: rome-palermo-flight
  mode: flight
  operatorId: ita-airways
  calls: {rome: 0, palermo: 65}
  fareEur: 110
  isApproximate: true

- id: rome-nice-flight
  mode: flight
  operatorId: ita-airways
  calls: {rome: 0, nice: 70}
  fareEur: 120
  isApproximate: true

- id: rome-athens-flight
  mode: flight
  operatorId: ita-airways
  calls: {rome: 0, athens: 120}
  fareEur: 140
  isApproximate: true

- id: rome-santorini-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, santorini: 140}
  fareEur: 100
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: rome-mykonos-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, mykonos: 135}
  fareEur: 100
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: rome-dubrovnik-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, dubrovnik: 75}
  fareEur: 80
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: rome-split-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, split: 65}
  fareEur: 80
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: rome-zagreb-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, zagreb: 85}
  fareEur: 80
  isApproximate: true

- id: rome-krakow-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, krakow: 125}
  fareEur: 100
  isApproximate: true

- id: rome-marseille-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, marseille: 85}
  fareEur: 80
  isApproximate: true

- id: rome-valencia-flight
  mode: flight
  operatorId: ryanair
  calls: {rome: 0, valencia: 125}
  fareEur: 100
  isApproximate: true

- id: milan-palermo-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, palermo: 105}
  fareEur: 90
  isApproximate: true

- id: milan-athens-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, athens: 155}
  fareEur: 110
  isApproximate: true

- id: milan-santorini-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, santorini: 170}
  fareEur: 110
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: milan-mykonos-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, mykonos: 165}
  fareEur: 110
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: milan-split-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, split: 85}
  fareEur: 80
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: milan-dubrovnik-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, dubrovnik: 100}
  fareEur: 90
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: milan-palma-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, palma: 105}
  fareEur: 90
  isApproximate: true

- id: milan-copenhagen-flight
  mode: flight
  operatorId: easyjet
  calls: {milan: 0, copenhagen: 125}
  fareEur: 100
  isApproximate: true

- id: venice-athens-flight
  mode: flight
  operatorId: volotea
  calls: {venice: 0, athens: 140}
  fareEur: 100
  isApproximate: true

- id: venice-palermo-flight
  mode: flight
  operatorId: volotea
  calls: {venice: 0, palermo: 100}
  fareEur: 90
  isApproximate: true

- id: venice-santorini-flight
  mode: flight
  operatorId: volotea
  calls: {venice: 0, santorini: 155}
  fareEur: 110
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: palermo-naples-flight
  mode: flight
  operatorId: ryanair
  calls: {palermo: 0, naples: 55}
  fareEur: 70
  isApproximate: true

- id: palermo-pisa-flight
  mode: flight
  operatorId: ryanair
  calls: {palermo: 0, pisa: 85}
  fareEur: 80
  isApproximate: true

- id: palermo-bologna-flight
  mode: flight
  operatorId: ryanair
  calls: {palermo: 0, bologna: 90}
  fareEur: 90
  isApproximate: true

- id: valletta-rome-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, rome: 90}
  fareEur: 120
  isApproximate: true

- id: valletta-milan-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, milan: 120}
  fareEur: 140
  isApproximate: true

- id: valletta-paris-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, paris: 170}
  fareEur: 160
  isApproximate: true

- id: valletta-london-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, london: 200}
  fareEur: 180
  isApproximate: true

- id: valletta-munich-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, munich: 140}
  fareEur: 150
  isApproximate: true

- id: valletta-vienna-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, vienna: 140}
  fareEur: 150
  isApproximate: true

- id: valletta-zurich-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, zurich: 140}
  fareEur: 150
  isApproximate: true

- id: valletta-madrid-flight
  mode: flight
  operatorId: km-malta-airlines
  calls: {valletta: 0, madrid: 165}
  fareEur: 160
  isApproximate: true

- id: valletta-barcelona-flight
  mode: flight
  operatorId: ryanair
  calls: {valletta: 0, barcelona: 130}
  fareEur: 100
  isApproximate: true

- id: valletta-naples-flight
  mode: flight
  operatorId: ryanair
  calls: {valletta: 0, naples: 75}
  fareEur: 80
  isApproximate: true

- id: valletta-athens-flight
  mode: flight
  operatorId: ryanair
  calls: {valletta: 0, athens: 105}
  fareEur: 90
  isApproximate: true

- id: valletta-budapest-flight
  mode: flight
  operatorId: ryanair
  calls: {valletta: 0, budapest: 135}
  fareEur: 100
  isApproximate: true

- id: athens-santorini-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, santorini: 50}
  fareEur: 100
  isApproximate: true

- id: athens-mykonos-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, mykonos: 40}
  fareEur: 100
  isApproximate: true

- id: athens-dubrovnik-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, dubrovnik: 100}
  fareEur: 130
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: athens-split-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, split: 115}
  fareEur: 140
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: athens-prague-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, prague: 160}
  fareEur: 160
  isApproximate: true

- id: athens-bucharest-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, bucharest: 95}
  fareEur: 130
  isApproximate: true

- id: athens-tirana-flight
  mode: flight
  operatorId: aegean
  calls: {athens: 0, tirana: 80}
  fareEur: 120
  isApproximate: true

- id: zagreb-dubrovnik-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {zagreb: 0, dubrovnik: 55}
  fareEur: 110
  isApproximate: true

- id: zagreb-split-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {zagreb: 0, split: 50}
  fareEur: 100
  isApproximate: true

- id: zagreb-frankfurt-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {zagreb: 0, frankfurt: 95}
  fareEur: 130
  isApproximate: true

- id: zagreb-munich-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {zagreb: 0, munich: 65}
  fareEur: 110
  isApproximate: true

- id: zagreb-zurich-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {zagreb: 0, zurich: 85}
  fareEur: 120
  isApproximate: true

- id: zagreb-copenhagen-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {zagreb: 0, copenhagen: 120}
  fareEur: 140
  isApproximate: true

- id: dubrovnik-frankfurt-flight
  mode: flight
  operatorId: croatia-airlines
  calls: {dubrovnik: 0, frankfurt: 120}
  fareEur: 140
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: istanbul-cappadocia-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, cappadocia: 80}
  fareEur: 120
  isApproximate: true

- id: istanbul-athens-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, athens: 90}
  fareEur: 120
  isApproximate: true

- id: istanbul-rome-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, rome: 160}
  fareEur: 160
  isApproximate: true

- id: istanbul-milan-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, milan: 175}
  fareEur: 170
  isApproximate: true

- id: istanbul-venice-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, venice: 150}
  fareEur: 160
  isApproximate: true

- id: istanbul-naples-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, naples: 135}
  fareEur: 150
  isApproximate: true

- id: istanbul-paris-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, paris: 220}
  fareEur: 190
  isApproximate: true

- id: istanbul-london-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, london: 240}
  fareEur: 200
  isApproximate: true

- id: istanbul-amsterdam-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, amsterdam: 215}
  fareEur: 190
  isApproximate: true

- id: istanbul-frankfurt-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, frankfurt: 195}
  fareEur: 180
  isApproximate: true

- id: istanbul-munich-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, munich: 165}
  fareEur: 160
  isApproximate: true

- id: istanbul-berlin-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, berlin: 175}
  fareEur: 170
  isApproximate: true

- id: istanbul-zurich-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, zurich: 180}
  fareEur: 170
  isApproximate: true

- id: istanbul-vienna-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, vienna: 145}
  fareEur: 150
  isApproximate: true

- id: istanbul-prague-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, prague: 165}
  fareEur: 160
  isApproximate: true

- id: istanbul-budapest-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, budapest: 125}
  fareEur: 140
  isApproximate: true

- id: istanbul-barcelona-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, barcelona: 220}
  fareEur: 190
  isApproximate: true

- id: istanbul-madrid-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, madrid: 270}
  fareEur: 220
  isApproximate: true

- id: istanbul-lisbon-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, lisbon: 300}
  fareEur: 230
  isApproximate: true

- id: istanbul-zagreb-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, zagreb: 130}
  fareEur: 140
  isApproximate: true

- id: istanbul-dubrovnik-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, dubrovnik: 110}
  fareEur: 140
  isApproximate: true

- id: istanbul-ljubljana-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, ljubljana: 140}
  fareEur: 150
  isApproximate: true

- id: istanbul-valletta-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, valletta: 150}
  fareEur: 160
  isApproximate: true

- id: istanbul-warsaw-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, warsaw: 150}
  fareEur: 160
  isApproximate: true

- id: istanbul-copenhagen-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, copenhagen: 200}
  fareEur: 180
  isApproximate: true

- id: istanbul-stockholm-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, stockholm: 215}
  fareEur: 190
  isApproximate: true

- id: istanbul-helsinki-flight
  mode: flight
  operatorId: turkish-airlines
  calls: {istanbul: 0, helsinki: 215}
  fareEur: 190
  isApproximate: true

- id: copenhagen-oslo-flight
  mode: flight
  operatorId: sas
  calls: {copenhagen: 0, oslo: 70}
  fareEur: 120
  isApproximate: true

- id: copenhagen-stockholm-flight
  mode: flight
  operatorId: sas
  calls: {copenhagen: 0, stockholm: 70}
  fareEur: 120
  isApproximate: true

- id: copenhagen-bergen-flight
  mode: flight
  operatorId: sas
  calls: {copenhagen: 0, bergen: 85}
  fareEur: 120
  isApproximate: true

- id: copenhagen-prague-flight
  mode: flight
  operatorId: sas
  calls: {copenhagen: 0, prague: 80}
  fareEur: 120
  isApproximate: true

- id: copenhagen-warsaw-flight
  mode: flight
  operatorId: sas
  calls: {copenhagen: 0, warsaw: 80}
  fareEur: 120
  isApproximate: true

- id: copenhagen-rome-flight
  mode: flight
  operatorId: sas
  calls: {copenhagen: 0, rome: 155}
  fareEur: 160
  isApproximate: true

- id: oslo-stockholm-flight
  mode: flight
  operatorId: sas
  calls: {oslo: 0, stockholm: 60}
  fareEur: 110
  isApproximate: true

- id: oslo-bergen-flight
  mode: flight
  operatorId: sas
  calls: {oslo: 0, bergen: 55}
  fareEur: 110
  isApproximate: true

- id: oslo-tromso-flight
  mode: flight
  operatorId: sas
  calls: {oslo: 0, tromso: 115}
  fareEur: 140
  isApproximate: true

- id: oslo-berlin-flight
  mode: flight
  operatorId: sas
  calls: {oslo: 0, berlin: 100}
  fareEur: 130
  isApproximate: true

- id: stockholm-berlin-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, berlin: 100}
  fareEur: 90
  isApproximate: true

- id: stockholm-prague-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, prague: 120}
  fareEur: 100
  isApproximate: true

- id: stockholm-budapest-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, budapest: 135}
  fareEur: 100
  isApproximate: true

- id: stockholm-barcelona-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, barcelona: 215}
  fareEur: 130
  isApproximate: true

- id: stockholm-rome-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, rome: 190}
  fareEur: 120
  isApproximate: true

- id: stockholm-bergen-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, bergen: 85}
  fareEur: 80
  isApproximate: true

- id: stockholm-krakow-flight
  mode: flight
  operatorId: norwegian
  calls: {stockholm: 0, krakow: 110}
  fareEur: 90
  isApproximate: true

- id: bergen-tromso-flight
  mode: flight
  operatorId: wideroe
  calls: {bergen: 0, tromso: 130}
  fareEur: 140
  isApproximate: true

- id: helsinki-rovaniemi-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, rovaniemi: 85}
  fareEur: 120
  isApproximate: true

- id: helsinki-stockholm-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, stockholm: 60}
  fareEur: 110
  isApproximate: true

- id: helsinki-oslo-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, oslo: 90}
  fareEur: 120
  isApproximate: true

- id: helsinki-copenhagen-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, copenhagen: 100}
  fareEur: 130
  isApproximate: true

- id: helsinki-tromso-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, tromso: 125}
  fareEur: 140
  months: [12, 1, 2, 3]
  isApproximate: true

- id: helsinki-london-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, london: 190}
  fareEur: 180
  isApproximate: true

- id: helsinki-paris-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, paris: 185}
  fareEur: 170
  isApproximate: true

- id: helsinki-amsterdam-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, amsterdam: 155}
  fareEur: 160
  isApproximate: true

- id: helsinki-frankfurt-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, frankfurt: 160}
  fareEur: 160
  isApproximate: true

- id: helsinki-munich-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, munich: 155}
  fareEur: 160
  isApproximate: true

- id: helsinki-berlin-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, berlin: 120}
  fareEur: 140
  isApproximate: true

- id: helsinki-zurich-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, zurich: 170}
  fareEur: 160
  isApproximate: true

- id: helsinki-vienna-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, vienna: 150}
  fareEur: 160
  isApproximate: true

- id: helsinki-prague-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, prague: 135}
  fareEur: 150
  isApproximate: true

- id: helsinki-budapest-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, budapest: 145}
  fareEur: 150
  isApproximate: true

- id: helsinki-warsaw-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, warsaw: 105}
  fareEur: 130
  isApproximate: true

- id: helsinki-rome-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, rome: 210}
  fareEur: 180
  isApproximate: true

- id: helsinki-milan-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, milan: 185}
  fareEur: 170
  isApproximate: true

- id: helsinki-barcelona-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, barcelona: 240}
  fareEur: 200
  isApproximate: true

- id: helsinki-riga-flight
  mode: flight
  operatorId: finnair
  calls: {helsinki: 0, riga: 60}
  fareEur: 110
  isApproximate: true

- id: rovaniemi-tromso-flight
  mode: flight
  operatorId: finnair
  calls: {rovaniemi: 0, tromso: 70}
  fareEur: 120
  months: [12, 1, 2, 3]
  isApproximate: true

- id: reykjavik-london-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, london: 190}
  fareEur: 180
  isApproximate: true

- id: reykjavik-paris-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, paris: 205}
  fareEur: 180
  isApproximate: true

- id: reykjavik-amsterdam-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, amsterdam: 185}
  fareEur: 170
  isApproximate: true

- id: reykjavik-frankfurt-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, frankfurt: 215}
  fareEur: 190
  isApproximate: true

- id: reykjavik-munich-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, munich: 230}
  fareEur: 200
  isApproximate: true

- id: reykjavik-zurich-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, zurich: 230}
  fareEur: 200
  isApproximate: true

- id: reykjavik-berlin-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, berlin: 210}
  fareEur: 180
  isApproximate: true

- id: reykjavik-copenhagen-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, copenhagen: 190}
  fareEur: 180
  isApproximate: true

- id: reykjavik-oslo-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, oslo: 165}
  fareEur: 160
  isApproximate: true

- id: reykjavik-stockholm-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, stockholm: 185}
  fareEur: 170
  isApproximate: true

- id: reykjavik-helsinki-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, helsinki: 205}
  fareEur: 180
  isApproximate: true

- id: reykjavik-dublin-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, dublin: 155}
  fareEur: 160
  isApproximate: true

- id: reykjavik-manchester-flight
  mode: flight
  operatorId: icelandair
  calls: {reykjavik: 0, manchester: 165}
  fareEur: 160
  isApproximate: true

- id: riga-tallinn-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, tallinn: 50}
  fareEur: 100
  isApproximate: true

- id: riga-stockholm-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, stockholm: 75}
  fareEur: 120
  isApproximate: true

- id: riga-copenhagen-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, copenhagen: 100}
  fareEur: 130
  isApproximate: true

- id: riga-oslo-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, oslo: 115}
  fareEur: 140
  isApproximate: true

- id: riga-berlin-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, berlin: 110}
  fareEur: 140
  isApproximate: true

- id: riga-prague-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, prague: 125}
  fareEur: 140
  isApproximate: true

- id: riga-vienna-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, vienna: 135}
  fareEur: 150
  isApproximate: true

- id: riga-paris-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, paris: 175}
  fareEur: 170
  isApproximate: true

- id: riga-amsterdam-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, amsterdam: 145}
  fareEur: 150
  isApproximate: true

- id: riga-munich-flight
  mode: flight
  operatorId: airbaltic
  calls: {riga: 0, munich: 145}
  fareEur: 150
  isApproximate: true

- id: warsaw-tallinn-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, tallinn: 100}
  fareEur: 130
  isApproximate: true

- id: warsaw-riga-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, riga: 85}
  fareEur: 120
  isApproximate: true

- id: warsaw-stockholm-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, stockholm: 100}
  fareEur: 130
  isApproximate: true

- id: warsaw-prague-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, prague: 80}
  fareEur: 120
  isApproximate: true

- id: warsaw-budapest-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, budapest: 80}
  fareEur: 120
  isApproximate: true

- id: warsaw-rome-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, rome: 150}
  fareEur: 160
  isApproximate: true

- id: warsaw-milan-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, milan: 130}
  fareEur: 140
  isApproximate: true

- id: warsaw-barcelona-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, barcelona: 190}
  fareEur: 180
  isApproximate: true

- id: warsaw-zagreb-flight
  mode: flight
  operatorId: lot
  calls: {warsaw: 0, zagreb: 100}
  fareEur: 130
  isApproximate: true

- id: luxembourg-london-flight
  mode: flight
  operatorId: luxair
  calls: {luxembourg: 0, london: 80}
  fareEur: 120
  isApproximate: true

- id: luxembourg-munich-flight
  mode: flight
  operatorId: luxair
  calls: {luxembourg: 0, munich: 65}
  fareEur: 110
  isApproximate: true

- id: luxembourg-vienna-flight
  mode: flight
  operatorId: luxair
  calls: {luxembourg: 0, vienna: 100}
  fareEur: 130
  isApproximate: true

- id: luxembourg-milan-flight
  mode: flight
  operatorId: luxair
  calls: {luxembourg: 0, milan: 80}
  fareEur: 120
  isApproximate: true

- id: luxembourg-barcelona-flight
  mode: flight
  operatorId: luxair
  calls: {luxembourg: 0, barcelona: 115}
  fareEur: 140
  isApproximate: true
