- id: geneva-st-gallen-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {geneva: 0, lausanne: 39, fribourg: 85, bern: 109, zurich: 169, st-gallen: 235}
  fareEur: 125
  isPassCovered: true
  isApproximate: true

- id: basel-interlaken-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {basel: 0, bern: 58, thun: 84, spiez: 95, interlaken: 118}
  fareEur: 69
  isPassCovered: true

- id: zurich-interlaken-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {zurich: 0, bern: 56, thun: 82, spiez: 93, interlaken: 116}
  fareEur: 79
  isPassCovered: true

- id: zurich-lucerne-train
  mode: train
  operatorId: sbb
  service: InterRegio
  calls: {zurich: 0, lucerne: 43}
  fareEur: 29
  isPassCovered: true

- id: lucerne-geneva-train
  mode: train
  operatorId: sbb
  service: InterRegio
  calls: {lucerne: 0, bern: 61, fribourg: 86, lausanne: 135, geneva: 182}
  fareEur: 95
  isPassCovered: true
  isApproximate: true

- id: zurich-lausanne-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {zurich: 0, lausanne: 132}
  fareEur: 85
  isPassCovered: true

- id: basel-geneva-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {basel: 0, geneva: 170}
  fareEur: 82
  isPassCovered: true
  changeAt: [Biel/Bienne]
  isApproximate: true

- id: basel-lausanne-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {basel: 0, lausanne: 128}
  fareEur: 70
  isPassCovered: true
  changeAt: [Biel/Bienne]

- id: bern-montreux-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {bern: 0, montreux: 95}
  fareEur: 48
  isPassCovered: true
  changeAt: [Lausanne]

- id: interlaken-lausanne-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {interlaken: 0, lausanne: 135}
  fareEur: 64
  isPassCovered: true
  changeAt: [Bern]

- id: interlaken-geneva-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {interlaken: 0, geneva: 175}
  passesThrough: [spiez, thun, bern, fribourg, lausanne]
  fareEur: 80
  isPassCovered: true
  changeAt: [Bern]
  isApproximate: true

- id: zurich-montreux-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {zurich: 0, montreux: 160}
  fareEur: 91
  isPassCovered: true
  changeAt: [Lausanne]

- id: lucerne-interlaken-train
  mode: train
  operatorId: zentralbahn
  service: Luzern-Interlaken Express
  calls: {lucerne: 0, brienz: 88, interlaken: 110}
  fareEur: 37
  isPassCovered: true

- id: interlaken-grindelwald-train
  mode: train
  operatorId: jungfrau-railways
  service: Berner Oberland-Bahn
  calls: {interlaken: 0, grindelwald: 35}
  fareEur: 13
  isPassCovered: true

- id: interlaken-lauterbrunnen-train
  mode: train
  operatorId: jungfrau-railways
  service: Berner Oberland-Bahn
  calls: {interlaken: 0, lauterbrunnen: 21}
  fareEur: 8
  isPassCovered: true

- id: grindelwald-lauterbrunnen-train
  mode: train
  operatorId: jungfrau-railways
  service: Berner Oberland-Bahn
  calls: {grindelwald: 0, lauterbrunnen: 38}
  fareEur: 10
  isPassCovered: true
  changeAt: [Zweilütschinen]

- id: bern-grindelwald-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {bern: 0, grindelwald: 96}
  fareEur: 46
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: bern-lauterbrunnen-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {bern: 0, lauterbrunnen: 82}
  fareEur: 41
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: zurich-grindelwald-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {zurich: 0, grindelwald: 158}
  passesThrough: [bern, thun, spiez, interlaken]
  fareEur: 92
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: zurich-lauterbrunnen-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {zurich: 0, lauterbrunnen: 144}
  fareEur: 88
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: basel-lauterbrunnen-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {basel: 0, lauterbrunnen: 148}
  fareEur: 78
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: lucerne-grindelwald-train
  mode: train
  operatorId: zentralbahn
  service: Luzern-Interlaken Express
  calls: {lucerne: 0, grindelwald: 154}
  passesThrough: [lungern, brienz, interlaken]
  fareEur: 50
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: lucerne-lauterbrunnen-train
  mode: train
  operatorId: zentralbahn
  service: Luzern-Interlaken Express
  calls: {lucerne: 0, lauterbrunnen: 140}
  fareEur: 45
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: interlaken-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {interlaken: 0, zermatt: 135}
  passesThrough: [spiez]
  fareEur: 93
  isPassCovered: true
  changeAt: [Spiez, Visp]

- id: grindelwald-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {grindelwald: 0, zermatt: 180}
  passesThrough: [interlaken, spiez]
  fareEur: 106
  isPassCovered: true
  changeAt: [Interlaken Ost, Spiez, Visp]

- id: lauterbrunnen-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {lauterbrunnen: 0, zermatt: 166}
  fareEur: 101
  isPassCovered: true
  changeAt: [Interlaken Ost, Spiez, Visp]

- id: bern-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {bern: 0, zermatt: 128}
  passesThrough: [thun, spiez]
  fareEur: 100
  isPassCovered: true
  changeAt: [Visp]

- id: zurich-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {zurich: 0, zermatt: 193}
  passesThrough: [bern, thun, spiez]
  fareEur: 141
  isPassCovered: true
  changeAt: [Visp]

- id: lucerne-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {lucerne: 0, zermatt: 196}
  passesThrough: [bern, thun, spiez]
  fareEur: 132
  isPassCovered: true
  changeAt: [Bern, Visp]

- id: basel-zermatt-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {basel: 0, zermatt: 196}
  fareEur: 135
  isPassCovered: true
  changeAt: [Visp]

- id: montreux-zermatt-train
  mode: train
  operatorId: sbb
  service: InterRegio
  calls: {montreux: 0, zermatt: 155}
  fareEur: 82
  isPassCovered: true
  changeAt: [Visp]

- id: lausanne-zermatt-train
  mode: train
  operatorId: sbb
  service: InterRegio
  calls: {lausanne: 0, zermatt: 177}
  fareEur: 88
  isPassCovered: true
  changeAt: [Visp]

- id: geneva-zermatt-train
  mode: train
  operatorId: sbb
  service: InterRegio
  calls: {geneva: 0, zermatt: 222}
  passesThrough: [lausanne, vevey, montreux]
  fareEur: 108
  isPassCovered: true
  changeAt: [Visp]
  isApproximate: true

- id: zurich-st-moritz-train
  mode: train
  operatorId: sbb
  service: InterCity + Rhaetian Railway
  calls: {zurich: 0, st-moritz: 190}
  fareEur: 87
  isPassCovered: true
  changeAt: [Chur]

- id: lucerne-st-moritz-train
  mode: train
  operatorId: sbb
  service: InterRegio + Rhaetian Railway
  calls: {lucerne: 0, st-moritz: 245}
  fareEur: 100
  isPassCovered: true
  changeAt: [Thalwil, Chur]

- id: bern-st-moritz-train
  mode: train
  operatorId: sbb
  service: InterCity + Rhaetian Railway
  calls: {bern: 0, st-moritz: 255}
  fareEur: 123
  isPassCovered: true
  changeAt: [Zurich, Chur]

- id: zermatt-st-moritz-train
  mode: train
  operatorId: rhb
  service: Glacier Express
  calls: {zermatt: 0, chur: 325, st-moritz: 465}
  fareEur: 230
  isPassCovered: true
  reservationEur: 58

- id: st-moritz-milan-train
  mode: train
  operatorId: rhb
  service: Bernina Line + Trenord
  calls: {st-moritz: 0, milan: 305}
  fareEur: 48
  isPassCovered: true
  changeAt: [Tirano]
  isApproximate: true

- id: montreux-chamonix-train
  mode: train
  operatorId: sbb
  service: Mont-Blanc Express
  calls: {montreux: 0, chamonix: 140}
  fareEur: 55
  isPassCovered: true
  changeAt: [Martigny, Vallorcine]
  isApproximate: true

- id: zermatt-chamonix-train
  mode: train
  operatorId: sbb
  service: Mont-Blanc Express
  calls: {zermatt: 0, chamonix: 225}
  fareEur: 110
  isPassCovered: true
  changeAt: [Visp, Martigny, Vallorcine]
  isApproximate: true

- id: zurich-milan-train
  mode: train
  operatorId: sbb
  service: EuroCity
  calls: {zurich: 0, bellinzona: 97, lugano: 115, como: 155, milan: 197}
  fareEur: 75
  isPassCovered: true
  reservationEur: 13

- id: lucerne-milan-train
  mode: train
  operatorId: sbb
  service: EuroCity
  calls: {lucerne: 0, bellinzona: 86, lugano: 102, como: 150, milan: 195}
  fareEur: 70
  isPassCovered: true
  reservationEur: 13

- id: basel-milan-train
  mode: train
  operatorId: sbb
  service: EuroCity
  calls: {basel: 0, bern: 62, thun: 85, spiez: 96, stresa: 195, milan: 255}
  fareEur: 104
  isPassCovered: true
  reservationEur: 13

- id: geneva-milan-train
  mode: train
  operatorId: sbb
  service: EuroCity
  calls: {geneva: 0, lausanne: 42, montreux: 62, stresa: 188, milan: 250}
  fareEur: 87
  isPassCovered: true
  reservationEur: 13

- id: interlaken-milan-train
  mode: train
  operatorId: sbb
  service: InterCity + EuroCity
  calls: {interlaken: 0, milan: 200}
  passesThrough: [spiez, stresa]
  fareEur: 64
  isPassCovered: true
  reservationEur: 13
  changeAt: [Spiez]
  isApproximate: true

- id: zermatt-milan-train
  mode: train
  operatorId: sbb
  service: EuroCity
  calls: {zermatt: 0, milan: 220}
  passesThrough: [stresa]
  fareEur: 85
  isPassCovered: true
  reservationEur: 13
  changeAt: [Brig]

- id: zurich-vienna-train
  mode: train
  operatorId: oebb
  service: Railjet
  calls: {zurich: 0, innsbruck: 211, salzburg: 323, linz: 394, vienna: 470}
  fareEur: 100
  isPassCovered: true
  isApproximate: true

- id: st-gallen-konstanz-train
  mode: train
  operatorId: sbb
  service: RegioExpress
  calls: {st-gallen: 0, konstanz: 35}
  fareEur: 15
  isPassCovered: true
  isApproximate: true

- id: st-gallen-vaduz-train
  mode: train
  operatorId: sbb
  service: InterRegio + bus
  calls: {st-gallen: 0, vaduz: 80}
  fareEur: 26
  changeAt: [Buchs SG]
  isApproximate: true

- id: bern-vevey-train
  mode: train
  operatorId: sbb
  service: InterCity
  calls: {bern: 0, vevey: 86}
  fareEur: 44
  isPassCovered: true
  changeAt: [Lausanne]

- id: spiez-grindelwald-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {spiez: 0, grindelwald: 66}
  fareEur: 26
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: spiez-lauterbrunnen-train
  mode: train
  operatorId: sbb
  service: InterCity + Berner Oberland-Bahn
  calls: {spiez: 0, lauterbrunnen: 51}
  fareEur: 20
  isPassCovered: true
  changeAt: [Interlaken Ost]

- id: grindelwald-wengen-train
  mode: train
  operatorId: jungfrau-railways
  service: Berner Oberland-Bahn
  calls: {grindelwald: 0, wengen: 55}
  fareEur: 18
  isPassCovered: true
  changeAt: [Zweilütschinen, Lauterbrunnen]

- id: locarno-zermatt-train
  mode: train
  operatorId: sbb
  service: Centovalli Railway
  calls: {locarno: 0, zermatt: 250}
  fareEur: 95
  isPassCovered: true
  changeAt: [Domodossola, Brig]
  isApproximate: true

- id: locarno-bern-train
  mode: train
  operatorId: sbb
  service: Centovalli Railway
  calls: {locarno: 0, bern: 230}
  fareEur: 90
  isPassCovered: true
  changeAt: [Domodossola]
  isApproximate: true

- id: st-moritz-lugano-bus
  mode: bus
  operatorId: postauto
  service: Palm Express
  calls: {st-moritz: 0, lugano: 235}
  fareEur: 85
  months: [6, 7, 8, 9, 10]
  isApproximate: true

- id: st-moritz-merano-train
  mode: train
  operatorId: rhb
  service: Train + PostAuto
  calls: {st-moritz: 0, merano: 220}
  fareEur: 55
  changeAt: [Zernez, Mals]
  isApproximate: true

- id: st-moritz-innsbruck-train
  mode: train
  operatorId: rhb
  service: Train + bus
  calls: {st-moritz: 0, innsbruck: 255}
  fareEur: 55
  changeAt: [Scuol-Tarasp, Landeck-Zams]
  isApproximate: true
