cityId: zurich
ticket: {price: 4.60, currency: CHF, year: 2025}
mainStation: {name: Zürich HB, lat: 47.3782, lng: 8.5402}
airports:
  Zurich: Zürich Flughafen
separateFareStations: [Zürich Flughafen]
lines:
  - name: "2"
    mode: tram
    colour: "#cb0a25"
    headwayMinutes: 8
    termini: [Geissweid, Klusplatz]
    stops: [
      Stauffacher, Sihlstrasse, Paradeplatz, Kantonalbank, Bürkliplatz, Bellevue,
      Bahnhof Stadelhofen, Kreuzplatz,
    ]
  - name: "3"
    mode: tram
    colour: "#00923c"
    headwayMinutes: 8
    termini: [Albisrieden, Klusplatz]
    stops: [Sihlpost/HB, Löwenplatz, Bahnhofplatz/HB, Central, Neumarkt, Kunsthaus, Hottingerplatz]
  - name: "4"
    mode: tram
    colour: "#322e71"
    headwayMinutes: 8
    termini: [Bahnhofstrasse/HB, Rehalp]
    stops: [
      Bahnhofstrasse/HB, Central, Rudolf-Brun-Brücke, Rathaus, Helmhaus, Bellevue,
      Bahnhof Stadelhofen, Kreuzplatz,
    ]
  - name: "6"
    mode: tram
    colour: "#be8543"
    headwayMinutes: 8
    stops: [
      Zoo, Susenbergstrasse, Zürichbergstrasse, Toblerplatz, Kirche Fluntern, Voltastrasse, Platte,
      ETH/Universitätsspital, Haldenegg, Central, Bahnhofplatz/HB,
    ]
  - name: "7"
    mode: tram
    colour: "#000000"
    headwayMinutes: 8
    termini: [Wollishoferplatz, Bahnhof Stettbach]
    stops: [
      Brunaustrasse, Museum Rietberg, Bahnhof Enge, Tunnelstrasse, Stockerstrasse, Paradeplatz,
      Rennweg, Bahnhofstrasse/HB, Central, Haldenegg, Sonneggstrasse, Ottikerstrasse,
    ]
  - name: "8"
    mode: tram
    colour: "#8bc036"
    headwayMinutes: 8
    termini: [Zoo, Hardturm]
    stops: [
      Zoo, Susenbergstrasse, Zürichbergstrasse, Toblerplatz, Kirche Fluntern, Voltastrasse, Platte,
      Kantonsschule, Kunsthaus, Bellevue, Bürkliplatz, Rentenanstalt, Bahnhof Enge, Tunnelstrasse,
      Bahnhof Selnau, Stauffacher, Helvetiaplatz, Bäckeranlage, Güterbahnhof, Hardplatz,
      Bahnhof Hardbrücke, Schiffbau, Escher-Wyss-Platz, Förrlibuckstrasse,
    ]
  - name: "9"
    mode: tram
    colour: "#322e71"
    headwayMinutes: 8
    termini: [Hirzenbach, Triemli]
    stops: [
      Winkelriedstrasse, Haldenbach, ETH/Universitätsspital, Kantonsschule, Kunsthaus, Bellevue,
      Bürkliplatz, Kantonalbank, Paradeplatz, Sihlstrasse, Stauffacher,
    ]
  - name: "11"
    mode: tram
    colour: "#00923c"
    headwayMinutes: 8
    termini: [Central, Bahnhof Tiefenbrunnen]
    stops: [
      Central, Bahnhofstrasse/HB, Rennweg, Paradeplatz, Kantonalbank, Bürkliplatz, Bellevue,
      Opernhaus, Kreuzstrasse, Feldeggstrasse, Höschgasse, Fröhlichstrasse, Wildbachstrasse,
    ]
  - name: "13"
    mode: tram
    colour: "#f6c828"
    headwayMinutes: 8
    termini: [Bahnhofstrasse/HB, Albisgütli]
    stops: [
      Bahnhofstrasse/HB, Rennweg, Paradeplatz, Stockerstrasse, Tunnelstrasse,
      Bahnhof Enge/Bederstrasse, Waffenplatzstrasse, Sihlcity Nord,
    ]
  - name: "17"
    mode: tram
    colour: "#8d1d2c"
    headwayMinutes: 8
    termini: [Bucheggplatz, Werdhölzli]
    stops: [
      Beckenhof, Stampfenbachplatz, Sihlquai/HB, Museum für Gestaltung, Limmatplatz,
      Quellenstrasse, Löwenbräu, Escher-Wyss-Platz, Förrlibuckstrasse,
    ]
  - name: S-Bahn
    mode: train
    colour: "#0b5a9c"
    headwayMinutes: 10
    rideMinutes: 12
    stops: [Zürich Flughafen, Zürich Oerlikon, Zürich Hardbrücke, Zürich HB]
  - name: S10
    mode: train
    colour: "#f58220"
    headwayMinutes: 20
    rideMinutes: 20
    isApproximate: true
    stops: [Zürich HB, Selnau, Binz, Triemli, Uitikon Waldegg, Uetliberg]
  - name: "165"
    mode: bus
    colour: "#0b5a9c"
    headwayMinutes: 30
    termini: [Bürkliplatz, Rüschlikon]
    rideMinutes: 17
    isApproximate: true
    stops: [Bürkliplatz, Landiwiese, Lindt & Sprüngli]
stations:
  Bäckeranlage: [47.3782, 8.5228]
  Bahnhof Enge: [47.3642, 8.5316]
  Bahnhof Enge/Bederstrasse: [47.3646, 8.5305]
  Bahnhof Hardbrücke: [47.3851, 8.5170]
  Bahnhofplatz/HB: [47.3772, 8.5394]
  Bahnhof Selnau: [47.3708, 8.5317]
  Bahnhof Stadelhofen: [47.3661, 8.5478]
  Bahnhofstrasse/HB: [47.3761, 8.5394]
  Beckenhof: [47.3841, 8.5403]
  Bellevue: [47.3670, 8.5451]
  Binz: [47.3626, 8.5184]
  Brunaustrasse: [47.3561, 8.5322]
  Bürkliplatz: [47.3665, 8.5414]
  Central: [47.3767, 8.5438]
  Escher-Wyss-Platz: [47.3902, 8.5228]
  ETH/Universitätsspital: [47.3772, 8.5481]
  Feldeggstrasse: [47.3604, 8.5522]
  Förrlibuckstrasse: [47.3923, 8.5173]
  Fröhlichstrasse: [47.3553, 8.5569]
  Güterbahnhof: [47.3805, 8.5196]
  Haldenbach: [47.3802, 8.5481]
  Haldenegg: [47.3796, 8.5446]
  Hardplatz: [47.3824, 8.5152]
  Helmhaus: [47.3698, 8.5435]
  Helvetiaplatz: [47.3762, 8.5261]
  Höschgasse: [47.3580, 8.5542]
  Hottingerplatz: [47.3693, 8.5550]
  Kantonalbank: [47.3682, 8.5399]
  Kantonsschule: [47.3726, 8.5504]
  Kirche Fluntern: [47.3764, 8.5595]
  Kreuzplatz: [47.3649, 8.5539]
  Kreuzstrasse: [47.3631, 8.5498]
  Kunsthaus: [47.3705, 8.5489]
  Landiwiese: [47.3510, 8.5342]
  Limmatplatz: [47.3846, 8.5316]
  Lindt & Sprüngli: [47.3191, 8.5511]
  Löwenbräu: [47.3884, 8.5261]
  Löwenplatz: [47.3760, 8.5373]
  Museum für Gestaltung: [47.3822, 8.5349]
  Museum Rietberg: [47.3607, 8.5316]
  Neumarkt: [47.3728, 8.5474]
  Opernhaus: [47.3654, 8.5476]
  Ottikerstrasse: [47.3855, 8.5423]
  Paradeplatz: [47.3697, 8.5391]
  Platte: [47.3750, 8.5526]
  Quellenstrasse: [47.3867, 8.5288]
  Rathaus: [47.3721, 8.5428]
  Rennweg: [47.3731, 8.5383]
  Rentenanstalt: [47.3635, 8.5347]
  Rudolf-Brun-Brücke: [47.3739, 8.5429]
  Schiffbau: [47.3878, 8.5196]
  Selnau: [47.3729, 8.5320]
  Sihlcity Nord: [47.3598, 8.5227]
  Sihlpost/HB: [47.3762, 8.5343]
  Sihlquai/HB: [47.3799, 8.5375]
  Sihlstrasse: [47.3723, 8.5347]
  Sonneggstrasse: [47.3829, 8.5435]
  Stampfenbachplatz: [47.3801, 8.5427]
  Stauffacher: [47.3733, 8.5295]
  Stockerstrasse: [47.3678, 8.5353]
  Susenbergstrasse: [47.3785, 8.5678]
  Toblerplatz: [47.3792, 8.5596]
  Triemli: [47.3678, 8.4954]
  Tunnelstrasse: [47.3663, 8.5328]
  Uetliberg: [47.3520, 8.4875]
  Uitikon Waldegg: [47.3658, 8.4660]
  Voltastrasse: [47.3770, 8.5540]
  Waffenplatzstrasse: [47.3617, 8.5260]
  Wildbachstrasse: [47.3532, 8.5588]
  Winkelriedstrasse: [47.3831, 8.5482]
  Zoo: [47.3817, 8.5716]
  Zürichbergstrasse: [47.3787, 8.5643]
  Zürich Flughafen: [47.4504, 8.5624]
  Zürich Hardbrücke: [47.3852, 8.5171]
  Zürich HB: [47.3782, 8.5402]
  Zürich Oerlikon: [47.4115, 8.5441]
