- id: berlin-hamburg-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, hamburg: 108}
  fareEur: 45
  isPassCovered: true
  isApproximate: true

- id: berlin-munich-train
  mode: train
  operatorId: db
  service: ICE Sprinter
  calls: {berlin: 0, erfurt: 98, nuremberg: 168, munich: 238}
  fareEur: 85
  isPassCovered: true
  isApproximate: true

- id: berlin-frankfurt-train
  mode: train
  operatorId: db
  service: ICE Sprinter
  calls: {berlin: 0, erfurt: 102, frankfurt: 236}
  fareEur: 80
  isPassCovered: true
  isApproximate: true

- id: dresden-mainz-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dresden: 0, leipzig: 66, erfurt: 115, eisenach: 142, frankfurt: 258, mainz: 298}
  fareEur: 70
  isPassCovered: true

- id: berlin-bonn-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, hanover: 97, cologne: 258, bonn: 285}
  fareEur: 75
  isPassCovered: true

- id: berlin-stuttgart-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, erfurt: 102, frankfurt: 240, stuttgart: 325}
  fareEur: 90
  isPassCovered: true

- id: hamburg-zurich-train
  mode: train
  operatorId: db
  service: ICE
  calls:
    hamburg: 0
    hanover: 76
    frankfurt: 216
    baden-baden: 305
    freiburg: 352
    basel: 392
    zurich: 456
  fareEur: 110
  isPassCovered: true
  isApproximate: true

- id: hamburg-stuttgart-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, hanover: 76, frankfurt: 216, stuttgart: 306}
  fareEur: 85
  isPassCovered: true

- id: hamburg-cologne-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, bremen: 56, munster: 134, essen: 190, dusseldorf: 218, cologne: 243}
  fareEur: 65
  isPassCovered: true

- id: hamburg-cologne-train-via-essen
  mode: train
  operatorId: db
  service: ICE Sprinter
  calls: {hamburg: 0, essen: 166, dusseldorf: 193, cologne: 218}
  fareEur: 65
  isPassCovered: true

- id: hamburg-leipzig-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, berlin: 108, leipzig: 190}
  fareEur: 55
  isPassCovered: true
  isApproximate: true

- id: essen-munich-train-via-dusseldorf
  mode: train
  operatorId: db
  service: ICE
  calls:
    essen: 0
    dusseldorf: 28
    cologne: 52
    frankfurt: 116
    wurzburg: 188
    nuremberg: 244
    munich: 312
  fareEur: 79
  isPassCovered: true

- id: dusseldorf-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dusseldorf: 0, cologne: 24, stuttgart: 154, ulm: 200, augsburg: 243, munich: 274}
  fareEur: 85
  isPassCovered: true

- id: cologne-basel-train
  mode: train
  operatorId: db
  service: ICE
  calls: {cologne: 0, freiburg: 185, basel: 230}
  fareEur: 85
  isPassCovered: true
  isApproximate: true

- id: cologne-stuttgart-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {cologne: 0, bonn: 20, koblenz: 53, mainz: 105, heidelberg: 162, stuttgart: 203}
  fareEur: 55
  isPassCovered: true
  isApproximate: true

- id: frankfurt-munich-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {frankfurt: 0, heidelberg: 52, stuttgart: 93, ulm: 152, augsburg: 197, munich: 232}
  fareEur: 70
  isPassCovered: true
  isApproximate: true

- id: cologne-heidelberg-train
  mode: train
  operatorId: db
  service: ICE + S-Bahn
  calls: {cologne: 0, heidelberg: 118}
  fareEur: 55
  isPassCovered: true
  changeAt: [Mannheim]
  isApproximate: true

- id: dresden-bremen-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {dresden: 0, leipzig: 66, hanover: 225, bremen: 297}
  fareEur: 55
  isPassCovered: true

- id: stuttgart-nuremberg-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {stuttgart: 0, nuremberg: 130}
  fareEur: 35
  isPassCovered: true
  isApproximate: true

- id: dresden-nuremberg-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dresden: 0, nuremberg: 195}
  fareEur: 55
  isPassCovered: true
  changeAt: [Leipzig]

- id: dresden-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dresden: 0, munich: 270}
  passesThrough: [leipzig, erfurt, nuremberg]
  fareEur: 70
  isPassCovered: true
  changeAt: [Leipzig]

- id: munich-fussen-train
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {munich: 0, fussen: 122}
  fareEur: 30
  isPassCovered: true
  isApproximate: true

- id: augsburg-fussen-db
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {augsburg: 0, fussen: 115}
  fareEur: 26
  isPassCovered: true
  isApproximate: true

- id: stuttgart-fussen-train
  mode: train
  operatorId: db
  service: ICE + Regionalbahn
  calls: {stuttgart: 0, fussen: 215}
  fareEur: 45
  isPassCovered: true
  changeAt: [Augsburg]
  isApproximate: true

- id: nuremberg-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {nuremberg: 0, rothenburg-ob-der-tauber: 75}
  fareEur: 22
  isPassCovered: true
  changeAt: [Ansbach, Steinach]
  isApproximate: true

- id: frankfurt-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: ICE + Regionalbahn
  calls: {frankfurt: 0, rothenburg-ob-der-tauber: 150}
  fareEur: 45
  isPassCovered: true
  changeAt: [Würzburg, Steinach]
  isApproximate: true

- id: munich-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: ICE + Regionalbahn
  calls: {munich: 0, rothenburg-ob-der-tauber: 160}
  fareEur: 45
  isPassCovered: true
  changeAt: [Treuchtlingen, Steinach]
  isApproximate: true

- id: stuttgart-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: InterCity + Regionalbahn
  calls: {stuttgart: 0, rothenburg-ob-der-tauber: 155}
  fareEur: 38
  isPassCovered: true
  changeAt: [Ansbach, Steinach]
  isApproximate: true

- id: fussen-innsbruck-train
  mode: train
  operatorId: db
  service: Regionalbahn + bus
  calls: {fussen: 0, innsbruck: 185}
  fareEur: 32
  changeAt: [Reutte, Garmisch-Partenkirchen]
  isApproximate: true

- id: heidelberg-strasbourg-train
  mode: train
  operatorId: db
  service: ICE + S-Bahn
  calls: {heidelberg: 0, strasbourg: 95}
  fareEur: 35
  isPassCovered: true
  changeAt: [Karlsruhe]
  isApproximate: true

- id: berlin-vienna-train
  mode: train
  operatorId: db
  service: ICE
  calls:
    berlin: 0
    erfurt: 102
    nuremberg: 185
    regensburg: 242
    passau: 302
    linz: 368
    vienna: 460
  fareEur: 100
  isPassCovered: true

- id: frankfurt-interlaken-train
  mode: train
  operatorId: db
  service: ICE
  calls:
    frankfurt: 0
    freiburg: 130
    basel: 172
    bern: 240
    thun: 262
    spiez: 273
    interlaken: 298
  fareEur: 110
  isPassCovered: true

- id: munich-zurich-train
  mode: train
  operatorId: db
  service: EuroCity Express
  calls: {munich: 0, lindau: 115, bregenz: 128, st-gallen: 153, zurich: 212}
  fareEur: 55
  isPassCovered: true
  isApproximate: true

- id: hamburg-copenhagen-train
  mode: train
  operatorId: dsb
  service: EuroCity
  calls: {hamburg: 0, odense: 202, copenhagen: 280}
  fareEur: 60
  isPassCovered: true
  reservationEur: 5.5

- id: berlin-copenhagen-train
  mode: train
  operatorId: db
  service: ICE + EuroCity
  calls: {berlin: 0, copenhagen: 430}
  passesThrough: [hamburg, odense]
  fareEur: 80
  isPassCovered: true
  reservationEur: 5.5
  changeAt: [Hamburg]
  isApproximate: true

- id: berlin-dresden-bus
  mode: bus
  operatorId: flixbus
  calls: {berlin: 0, dresden: 135}
  fareEur: 20
  isApproximate: true

- id: nuremberg-prague-bus
  mode: bus
  operatorId: flixbus
  calls: {nuremberg: 0, prague: 215}
  fareEur: 22
  isApproximate: true

- id: munich-prague-bus
  mode: bus
  operatorId: flixbus
  calls: {munich: 0, prague: 280}
  fareEur: 25
  isApproximate: true

- id: munich-zagreb-bus
  mode: bus
  operatorId: flixbus
  calls: {munich: 0, ljubljana: 315, zagreb: 450}
  fareEur: 28
  isApproximate: true

- id: stuttgart-basel-train
  mode: train
  operatorId: db
  service: InterCity + ICE
  calls: {stuttgart: 0, basel: 160}
  fareEur: 50
  isPassCovered: true
  changeAt: [Karlsruhe]
  isApproximate: true

- id: frankfurt-bonn-train
  mode: train
  operatorId: db
  service: ICE + tram
  calls: {frankfurt: 0, bonn: 75}
  fareEur: 45
  changeAt: [Siegburg/Bonn]
  isApproximate: true

- id: amsterdam-essen-train
  mode: train
  operatorId: db
  service: ICE
  calls: {amsterdam: 0, essen: 144}
  fareEur: 45
  isPassCovered: true
  changeAt: [Oberhausen]

- id: fussen-zurich-train
  mode: train
  operatorId: db
  service: Regionalbahn + EuroCity
  calls: {fussen: 0, zurich: 265}
  passesThrough: [lindau, bregenz, st-gallen]
  fareEur: 60
  isPassCovered: true
  changeAt: [Buchloe]
  isApproximate: true

- id: fussen-lindau-train
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {fussen: 0, lindau: 175}
  fareEur: 32
  isPassCovered: true
  changeAt: [Kaufbeuren]
  isApproximate: true

- id: freiburg-colmar-train
  mode: train
  operatorId: db
  service: S-Bahn + bus
  calls: {freiburg: 0, colmar: 75}
  fareEur: 12
  changeAt: [Breisach]
  isApproximate: true

- id: nuremberg-karlovy-vary-train
  mode: train
  operatorId: db
  service: Regional-Express
  calls: {nuremberg: 0, karlovy-vary: 175}
  fareEur: 30
  isPassCovered: true
  changeAt: [Cheb]
  isApproximate: true
