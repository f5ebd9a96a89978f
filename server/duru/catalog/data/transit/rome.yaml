cityId: rome
ticket: {price: 1.50, currency: EUR, year: 2025}
mainStation: {name: Roma Termini, lat: 41.9017, lng: 12.5008}
airports:
  Fiumicino: Fiumicino Aeroporto
lines:
  - name: A
    mode: metro
    colour: "#f68b1f"
    headwayMinutes: 4
    termini: [Battistini, Anagnina]
    stops: [
      Cipro, Ottaviano, Lepanto, Flaminio, Spagna, Barberini, Repubblica, Termini,
      Vittorio Emanuele, Manzoni, San Giovanni, Re di Roma, Ponte Lungo, Furio Camillo,
      Colli Albani, Arco di Travertino, Porta Furba/Quadraro, Numidio Quadrato, Lucio Sestio,
      Giulio Agricola, Subaugusta, Cinecittà,
    ]
  - name: B
    mode: metro
    colour: "#3783c6"
    headwayMinutes: 5
    termini: [Rebibbia / Jonio, Laurentina]
    stops: [
      Tiburtina FS, Bologna, Policlinico, Castro Pretorio, Termini, Cavour, Colosseo,
      Circo Massimo, Piramide, Garbatella, Basilica San Paolo, Marconi, EUR Magliana,
      EUR Palasport, EUR Fermi,
    ]
  - name: C
    mode: metro
    colour: "#008751"
    headwayMinutes: 9
    termini: [Monte Compatri - Pantano, Colosseo]
    stops: [Pigneto, Lodi, San Giovanni, Porta Metronia, Colosseo]
  - name: Metromare
    mode: train
    colour: "#7eb9e6"
    headwayMinutes: 20
    termini: [Porta San Paolo, Cristoforo Colombo]
    rideMinutes: 28
    isApproximate: true
    stops: [
      Piramide, Basilica San Paolo, EUR Magliana, Tor di Valle, Vitinia,
      Casal Bernocchi - Centro Giano, Acilia, Ostia Antica,
    ]
  - name: Leonardo Express
    mode: train
    colour: "#c8102e"
    headwayMinutes: 15
    rideMinutes: 32
    hasSeparateFare: true
    stops: [Termini, Fiumicino Aeroporto]
  - name: "8"
    mode: tram
    colour: "#7fb539"
    headwayMinutes: 8
    termini: [Venezia, Casaletto]
    rideMinutes: 16
    isApproximate: true
    stops: [Venezia, Arenula - Cairoli, Belli, Trastevere - Mastai, Stazione Trastevere]
  - name: "64"
    mode: bus
    colour: "#8e001c"
    headwayMinutes: 7
    termini: [Termini, Stazione San Pietro]
    rideMinutes: 27
    isApproximate: true
    stops: [
      Termini, Repubblica, Nazionale - Palazzo Esposizioni, Venezia, Argentina,
      Corso Vittorio Emanuele - Navona, Chiesa Nuova, Lungotevere Sassia - Santo Spirito,
      Cavalleggeri - San Pietro,
    ]
  - name: "118"
    mode: bus
    colour: "#8e001c"
    headwayMinutes: 20
    termini: [Centro, Appia - Villa dei Quintili]
    rideMinutes: 20
    isApproximate: true
    stops: [
      Colosseo, Circo Massimo, Terme di Caracalla, Porta San Sebastiano, Catacombe San Callisto,
      Basilica San Sebastiano,
    ]
  - name: "910"
    mode: bus
    colour: "#8e001c"
    headwayMinutes: 15
    termini: [Termini, Mancini]
    rideMinutes: 13
    isApproximate: true
    stops: [Termini, Repubblica, Pinciana - Museo Borghese]
stations:
  Acilia: [41.7834, 12.3605]
  Arco di Travertino: [41.8661, 12.5358]
  Arenula - Cairoli: [41.8938, 12.4760]
  Argentina: [41.8960, 12.4767]
  Barberini: [41.9037, 12.4885]
  Basilica San Paolo: [41.8559, 12.4782]
  Basilica San Sebastiano: [41.8560, 12.5163]
  Belli: [41.8902, 12.4742]
  Bologna: [41.9137, 12.5208]
  Casal Bernocchi - Centro Giano: [41.7894, 12.3774]
  Castro Pretorio: [41.9066, 12.5061]
  Catacombe San Callisto: [41.8605, 12.5110]
  Cavalleggeri - San Pietro: [41.8995, 12.4560]
  Cavour: [41.8948, 12.4934]
  Chiesa Nuova: [41.8980, 12.4692]
  Cinecittà: [41.8493, 12.5744]
  Cipro: [41.9074, 12.4477]
  Circo Massimo: [41.8835, 12.4881]
  Colli Albani: [41.8695, 12.5299]
  Colosseo: [41.8915, 12.4910]
  Corso Vittorio Emanuele - Navona: [41.8968, 12.4725]
  EUR Fermi: [41.8288, 12.4709]
  EUR Magliana: [41.8395, 12.4635]
  EUR Palasport: [41.8300, 12.4664]
  Fiumicino Aeroporto: [41.7935, 12.2519]
  Flaminio: [41.9128, 12.4772]
  Furio Camillo: [41.8747, 12.5230]
  Garbatella: [41.8660, 12.4829]
  Giulio Agricola: [41.8566, 12.5626]
  Lepanto: [41.9114, 12.4662]
  Lodi: [41.8868, 12.5183]
  Lucio Sestio: [41.8598, 12.5571]
  Lungotevere Sassia - Santo Spirito: [41.9005, 12.4625]
  Manzoni: [41.8902, 12.5068]
  Marconi: [41.8494, 12.4756]
  Nazionale - Palazzo Esposizioni: [41.8990, 12.4905]
  Numidio Quadrato: [41.8621, 12.5526]
  Ostia Antica: [41.7563, 12.3022]
  Ottaviano: [41.9097, 12.4583]
  Pigneto: [41.8885, 12.5282]
  Pinciana - Museo Borghese: [41.9135, 12.4935]
  Piramide: [41.8750, 12.4822]
  Policlinico: [41.9087, 12.5120]
  Ponte Lungo: [41.8778, 12.5189]
  Porta Furba/Quadraro: [41.8638, 12.5482]
  Porta Metronia: [41.8828, 12.5028]
  Porta San Sebastiano: [41.8733, 12.5015]
  Re di Roma: [41.8819, 12.5141]
  Repubblica: [41.9028, 12.4961]
  San Giovanni: [41.8854, 12.5101]
  Spagna: [41.9068, 12.4846]
  Stazione Trastevere: [41.8730, 12.4660]
  Subaugusta: [41.8539, 12.5677]
  Terme di Caracalla: [41.8805, 12.4945]
  Termini: [41.9017, 12.5008]
  Tiburtina FS: [41.9108, 12.5302]
  Tor di Valle: [41.8195, 12.4367]
  Trastevere - Mastai: [41.8878, 12.4728]
  Venezia: [41.8955, 12.4810]
  Vitinia: [41.7953, 12.4039]
  Vittorio Emanuele: [41.8946, 12.5045]
