cityId: basel
ticket: {price: 4.20, currency: CHF, year: 2025}
mainStation: {name: Basel SBB, lat: 47.5483, lng: 7.5903}
airports:
  EuroAirport: EuroAirport
lines:
  - name: "2"
    mode: tram
    colour: "#a68351"
    headwayMinutes: 8
    termini: [Kronenplatz, Fondation Beyeler]
    stops: [
      Bahnhof SBB, Kirschgarten, Bankverein, Kunstmuseum, Wettsteinplatz, Messeplatz,
      Gewerbeschule, Badischer Bahnhof, Hirzbrunnen/Claraspital, Eglisee, Habermatten,
      Niederholzboden, Burgstrasse, Pfaffenloh, Bettingerstrasse, Riehen Dorf, Fondation Beyeler,
    ]
  - name: "3"
    mode: tram
    colour: "#324ea1"
    headwayMinutes: 8
    termini: [Birsfelden Hard, Gare de Saint-Louis]
    stops: [
      Bären, Breite, Waldenburgerstrasse, St. Alban-Tor, Hardstrasse, Aeschenplatz, Bankverein,
      Barfüsserplatz, Musik-Akademie, Universität, Spalentor, Pilgerstrasse,
    ]
  - name: "6"
    mode: tram
    colour: "#0069b4"
    headwayMinutes: 8
    termini: [Allschwil Dorf, Riehen Grenze]
    stops: [
      Schützenhaus, Zoo Bachletten, Markthalle, Heuwaage, Theater, Barfüsserplatz, Marktplatz,
      Schifflände, Rheingasse, Claraplatz, Clarastrasse, Messeplatz, Gewerbeschule,
      Badischer Bahnhof, Hirzbrunnen/Claraspital, Eglisee, Habermatten, Niederholzboden,
      Burgstrasse, Pfaffenloh, Bettingerstrasse, Riehen Dorf, Fondation Beyeler, Weilstrasse,
    ]
  - name: "8"
    mode: tram
    colour: "#ed6ea7"
    headwayMinutes: 8
    termini: [Weil am Rhein Bahnhof/Zentrum, Neuweilerstrasse]
    stops: [
      Weil am Rhein Bahnhof/Zentrum, Riedlistraße/Kesselhaus, Dreiländerbrücke,
      Weil am Rhein Grenze, Kleinhüningeranlage, Kleinhüningen, Inselstrasse, Ciba,
      Dreirosenbrücke, Bläsiring, Feldbergstrasse, Kaserne, Claraplatz, Rheingasse, Schifflände,
      Marktplatz, Barfüsserplatz, Bankverein, Aeschenplatz, Bahnhof SBB, Markthalle,
      Zoo Bachletten,
    ]
  - name: "11"
    mode: tram
    colour: "#e30613"
    headwayMinutes: 8
    termini: [St-Louis Grenze, Aesch Dorf]
    stops: [
      Universitätsspital, Schifflände, Marktplatz, Barfüsserplatz, Bankverein, Aeschenplatz,
      Bahnhof SBB, Peter Merian,
    ]
  - name: "14"
    mode: tram
    colour: "#f58220"
    headwayMinutes: 8
    termini: [Dreirosenbrücke, Pratteln Schlossstrasse]
    stops: [
      Rheingasse, Schifflände, Marktplatz, Barfüsserplatz, Bankverein, Aeschenplatz, Hardstrasse,
      Sevogelplatz,
    ]
  - name: "50"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 8
    rideMinutes: 17
    isApproximate: true
    stops: [Bahnhof SBB, Kannenfeldplatz, EuroAirport]
  - name: "55"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 30
    termini: [Claraplatz, Kandern]
    rideMinutes: 22
    hasSeparateFare: true
    isApproximate: true
    stops: [Claraplatz, Badischer Bahnhof, Vitra]
  - name: S1
    mode: train
    colour: "#007a33"
    headwayMinutes: 30
    termini: [Basel SBB, Frick / Laufenburg]
    rideMinutes: 11
    isApproximate: true
    stops: [Bahnhof SBB, Muttenz, Pratteln, Kaiseraugst]
stations:
  Aeschenplatz: [47.5514, 7.5952]
  Badischer Bahnhof: [47.5663, 7.6073]
  Bahnhof SBB: [47.5483, 7.5903]
  Bankverein: [47.5535, 7.5924]
  Bären: [47.5544, 7.6195]
  Barfüsserplatz: [47.5545, 7.5888]
  Bettingerstrasse: [47.5825, 7.6471]
  Bläsiring: [47.5689, 7.5904]
  Breite: [47.5556, 7.6145]
  Burgstrasse: [47.5775, 7.6386]
  Ciba: [47.5734, 7.5903]
  Claraplatz: [47.5619, 7.5935]
  Clarastrasse: [47.5627, 7.5968]
  Dreiländerbrücke: [47.5908, 7.5943]
  Dreirosenbrücke: [47.5707, 7.5898]
  Eglisee: [47.5700, 7.6162]
  EuroAirport: [47.5995, 7.5324]
  Feldbergstrasse: [47.5662, 7.5910]
  Fondation Beyeler: [47.5869, 7.6509]
  Gewerbeschule: [47.5645, 7.6029]
  Habermatten: [47.5730, 7.6295]
  Hardstrasse: [47.5523, 7.6004]
  Heuwaage: [47.5513, 7.5881]
  Hirzbrunnen/Claraspital: [47.5675, 7.6116]
  Inselstrasse: [47.5768, 7.5893]
  Kaiseraugst: [47.5385, 7.7241]
  Kannenfeldplatz: [47.5656, 7.5733]
  Kaserne: [47.5637, 7.5916]
  Kirschgarten: [47.5514, 7.5910]
  Kleinhüningen: [47.5809, 7.5924]
  Kleinhüningeranlage: [47.5837, 7.5938]
  Kunstmuseum: [47.5544, 7.5940]
  Markthalle: [47.5487, 7.5862]
  Marktplatz: [47.5582, 7.5876]
  Messeplatz: [47.5637, 7.5997]
  Musik-Akademie: [47.5556, 7.5869]
  Muttenz: [47.5333, 7.6481]
  Niederholzboden: [47.5759, 7.6350]
  Peter Merian: [47.5453, 7.5962]
  Pfaffenloh: [47.5796, 7.6411]
  Pilgerstrasse: [47.5601, 7.5772]
  Pratteln: [47.5227, 7.6908]
  Rheingasse: [47.5610, 7.5916]
  Riedlistraße/Kesselhaus: [47.5902, 7.6004]
  Riehen Dorf: [47.5844, 7.6496]
  Schifflände: [47.5595, 7.5876]
  Schützenhaus: [47.5532, 7.5769]
  Sevogelplatz: [47.5505, 7.6045]
  Spalentor: [47.5581, 7.5814]
  St. Alban-Tor: [47.5527, 7.6045]
  Theater: [47.5531, 7.5898]
  Universität: [47.5571, 7.5836]
  Universitätsspital: [47.5618, 7.5859]
  Vitra: [47.6024, 7.6191]
  Waldenburgerstrasse: [47.5541, 7.6099]
  Weil am Rhein Bahnhof/Zentrum: [47.5931, 7.6081]
  Weil am Rhein Grenze: [47.5890, 7.5930]
  Weilstrasse: [47.5892, 7.6519]
  Wettsteinplatz: [47.5591, 7.5982]
  Zoo Bachletten: [47.5509, 7.5804]
