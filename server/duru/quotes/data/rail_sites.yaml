# Booking sites that accept a prefilled search, and each site's own name and id for a city's station.
sites:
  - id: sbb
    operatorIds: [sbb, zentralbahn, jungfrau-railways, bls, mob, rhb, sob]
    stations:
      zurich: {name: Zürich HB, id: 8503000}
      bern: {name: Bern, id: 8507000}
      basel: {name: Basel SBB, id: 8500010}
      lucerne: {name: Luzern, id: 8505000}
      geneva: {name: Genève, id: 8501008}
      lausanne: {name: Lausanne, id: 8501120}
      interlaken: {name: Interlaken Ost, id: 8507492}
      zermatt: {name: Zermatt, id: 8501689}
      grindelwald: {name: Grindelwald, id: 8507380}
      lauterbrunnen: {name: Lauterbrunnen, id: 8507384}
      montreux: {name: Montreux, id: 8501300}
      spiez: {name: Spiez, id: 8507483}
      thun: {name: Thun, id: 8507100}
      chur: {name: Chur, id: 8509000}
      st-moritz: {name: St. Moritz, id: 8509253}
      lugano: {name: Lugano, id: 8505300}
      st-gallen: {name: St. Gallen, id: 8506302}
  - id: db
    operatorIds: [db]
    stations:
      berlin: {name: Berlin Hbf, id: 8011160}
      munich: {name: München Hbf, id: 8000261}
      frankfurt: {name: Frankfurt(Main)Hbf, id: 8000105}
      cologne: {name: Köln Hbf, id: 8000207}
      hamburg: {name: Hamburg Hbf, id: 8002549}
      stuttgart: {name: Stuttgart Hbf, id: 8000096}
      nuremberg: {name: Nürnberg Hbf, id: 8000284}
      dresden: {name: Dresden Hbf, id: 8010085}
      heidelberg: {name: Heidelberg Hbf, id: 8000156}
      leipzig: {name: Leipzig Hbf, id: 8010205}
      dusseldorf: {name: Düsseldorf Hbf, id: 8000085}
      fussen: {name: Füssen, id: 8000111}
      wurzburg: {name: Würzburg Hbf, id: 8000260}
      freiburg: {name: Freiburg(Breisgau) Hbf, id: 8000107}
      hanover: {name: Hannover Hbf, id: 8000152}
      salzburg: {name: Salzburg Hbf, id: 8100002}
      vienna: {name: Wien Hbf, id: 8103000}
      innsbruck: {name: Innsbruck Hbf, id: 8100108}
      prague: {name: Praha hl.n., id: 5400014}
      amsterdam: {name: Amsterdam Centraal, id: 8400058}
      paris: {name: Paris Est, id: 8700011}
      brussels: {name: Bruxelles Midi, id: 8800004}
      zurich: {name: Zürich HB, id: 8503000}
      basel: {name: Basel SBB, id: 8500010}
  - id: oebb
    operatorIds: [oebb]
    stations:
      vienna: {name: Wien Hbf, id: 1290401}
      salzburg: {name: Salzburg Hbf, id: 8100002}
      innsbruck: {name: Innsbruck Hbf, id: 8100108}
      linz: {name: Linz Hbf, id: 8100013}
      graz: {name: Graz Hbf, id: 8100173}
      munich: {name: München Hbf, id: 8000261}
      zurich: {name: Zürich HB, id: 8503000}
  - id: eurostar
    operatorIds: [eurostar]
    stations:
      london: {name: London St Pancras, id: 7015400}
      paris: {name: Paris Gare du Nord, id: 8727100}
      brussels: {name: Bruxelles-Midi, id: 8814001}
      amsterdam: {name: Amsterdam Centraal, id: 8400058}
      rotterdam: {name: Rotterdam Centraal, id: 8400530}
      lille: {name: Lille Europe, id: 8722326}
  - id: trenitalia
    operatorIds: [trenitalia]
    stations:
      rome: {name: Roma Termini}
      florence: {name: Firenze S. M. Novella}
      venice: {name: Venezia S. Lucia}
      milan: {name: Milano Centrale}
      naples: {name: Napoli Centrale}
      bologna: {name: Bologna Centrale}
      turin: {name: Torino Porta Nuova}
      verona: {name: Verona Porta Nuova}
      pisa: {name: Pisa Centrale}
      siena: {name: Siena}
      assisi: {name: Assisi}
      bolzano: {name: Bolzano}
      salerno: {name: Salerno}
      genoa: {name: Genova Piazza Principe}
      padua: {name: Padova}
      palermo: {name: Palermo Centrale}
