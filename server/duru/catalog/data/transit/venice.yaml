cityId: venice
ticket: {price: 9.50, currency: EUR, year: 2025}
mainStation: {name: Venezia Santa Lucia, lat: 45.4414, lng: 12.3205}
airports:
  Marco Polo: Aeroporto Marco Polo
detourFactor: 1.45
islands:
  Murano: [
    [45.4502, 12.3440], [45.4502, 12.3620], [45.4650, 12.3620], [45.4650, 12.3400],
  ]
  San Michele: [
    [45.4440, 12.3470], [45.4460, 12.3520], [45.4497, 12.3490], [45.4497, 12.3440],
    [45.4470, 12.3425],
  ]
  Burano and Mazzorbo: [
    [45.4810, 12.4030], [45.4810, 12.4240], [45.4905, 12.4240], [45.4905, 12.4030],
  ]
  Torcello: [
    [45.4920, 12.4080], [45.4920, 12.4260], [45.5030, 12.4260], [45.5030, 12.4080],
  ]
  San Giorgio Maggiore: [
    [45.4310, 12.3410], [45.4310, 12.3480], [45.4250, 12.3480], [45.4265, 12.3410],
  ]
  Giudecca: [
    [45.4298, 12.3090], [45.4298, 12.3170], [45.4279, 12.3250], [45.4268, 12.3330],
    [45.4278, 12.3405], [45.4210, 12.3405], [45.4210, 12.3090],
  ]
  Lido: [
    [45.4350, 12.3800], [45.4350, 12.4100], [45.3400, 12.3400], [45.3400, 12.3100],
    [45.4170, 12.3630],
  ]
lines:
  - name: "1"
    mode: ferry
    colour: "#ffffff"
    headwayMinutes: 12
    rideMinutes: 58
    stops: [
      Lido, Sant'Elena, Giardini, Arsenale, San Zaccaria, San Marco Vallaresso, Salute, Giglio,
      Accademia, Ca' Rezzonico, San Tomà, Sant'Angelo, San Silvestro, Rialto, Rialto Mercato,
      Ca' d'Oro, San Stae, San Marcuola, Riva de Biasio, Ferrovia, Piazzale Roma,
    ]
  - name: "2"
    mode: ferry
    colour: "#ff0000"
    headwayMinutes: 12
    rideMinutes: 66
    stops: [
      San Zaccaria, San Giorgio, Zitelle, Redentore, Giudecca Palanca, Zattere, San Basilio,
      Sacca Fisola, Tronchetto, Tronchetto Mercato, Piazzale Roma, Ferrovia, San Marcuola, Rialto,
      San Tomà, San Samuele, Accademia, San Marco Giardinetti,
    ]
  - name: "3"
    mode: ferry
    colour: "#f58220"
    headwayMinutes: 20
    termini: [Piazzale Roma, Murano]
    rideMinutes: 30
    stops: [Piazzale Roma, Ferrovia, Murano Colonna, Murano Faro, Murano Navagero, Murano Museo]
  - name: "4.1 / 4.2"
    mode: ferry
    colour: "#a3238e"
    headwayMinutes: 10
    termini: [Fondamente Nove, Murano]
    rideMinutes: 18
    stops: [
      Fondamente Nove, Cimitero San Michele, Murano Colonna, Murano Faro, Murano Navagero,
      Murano Museo,
    ]
  - name: "4.1 / 4.2"
    mode: ferry
    colour: "#a3238e"
    headwayMinutes: 20
    termini: [Murano, Piazzale Roma]
    rideMinutes: 49
    stops: [
      Murano Museo, Murano Navagero, Murano Faro, Murano Colonna, Cimitero San Michele,
      Fondamente Nove, Orto, Sant'Alvise, Crea, Guglie, Ferrovia, Piazzale Roma,
    ]
  - name: "4.1 / 4.2"
    mode: ferry
    colour: "#a3238e"
    headwayMinutes: 20
    termini: [Murano, San Zaccaria]
    rideMinutes: 52
    isApproximate: true
    stops: [
      Murano Museo, Murano Navagero, Murano Faro, Murano Colonna, Cimitero San Michele,
      Fondamente Nove, Ospedale, Celestia, Bacini, San Pietro di Castello, Sant'Elena,
      Giardini Biennale, Arsenale, San Zaccaria,
    ]
  - name: "5.1"
    mode: ferry
    colour: "#8fd2bf"
    headwayMinutes: 20
    isOneWay: true
    stops: [
      Lido, San Pietro di Castello, Bacini, Celestia, Ospedale, Fondamente Nove, Orto, Sant'Alvise,
      Tre Archi, Guglie, Riva de Biasio, Ferrovia, Piazzale Roma, Santa Marta, Zattere,
      San Zaccaria, Giardini Biennale, Sant'Elena, Lido,
    ]
  - name: "5.2"
    mode: ferry
    colour: "#8fd2bf"
    headwayMinutes: 20
    isOneWay: true
    stops: [
      Lido, Sant'Elena, Giardini Biennale, San Zaccaria, Zattere, Santa Marta, Piazzale Roma,
      Ferrovia, Riva de Biasio, Guglie, Tre Archi, Sant'Alvise, Orto, Fondamente Nove, Ospedale,
      Celestia, Bacini, San Pietro di Castello, Lido,
    ]
  - name: "12"
    mode: ferry
    colour: "#dad635"
    headwayMinutes: 20
    termini: [Treporti, Fondamente Nove]
    rideMinutes: 42
    stops: [Burano, Mazzorbo, Murano Faro, Fondamente Nove]
  - name: "9"
    mode: ferry
    colour: "#948f03"
    headwayMinutes: 15
    rideMinutes: 5
    stops: [Burano, Torcello]
  - name: "5"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 15
    rideMinutes: 22
    hasSeparateFare: true
    isApproximate: true
    stops: [Piazzale Roma, Aeroporto Marco Polo]
stations:
  Accademia: [45.4316, 12.3287]
  Aeroporto Marco Polo: [45.5054, 12.3391]
  Arsenale: [45.4328, 12.3486]
  Bacini: [45.4392, 12.3573]
  Burano: [45.4876, 12.4168]
  Ca' d'Oro: [45.4406, 12.3339]
  Ca' Rezzonico: [45.4333, 12.3271]
  Celestia: [45.4391, 12.3497]
  Cimitero San Michele: [45.4487, 12.3460]
  Crea: [45.4453, 12.3211]
  Ferrovia: [45.4399, 12.3209]
  Fondamente Nove: [45.4440, 12.3391]
  Giardini: [45.4298, 12.3550]
  Giardini Biennale: [45.4290, 12.3559]
  Giglio: [45.4314, 12.3326]
  Giudecca Palanca: [45.4268, 12.3256]
  Guglie: [45.4444, 12.3242]
  Lido: [45.4175, 12.3677]
  Mazzorbo: [45.4881, 12.4095]
  Murano Colonna: [45.4511, 12.3492]
  Murano Faro: [45.4527, 12.3546]
  Murano Museo: [45.4561, 12.3554]
  Murano Navagero: [45.4547, 12.3566]
  Orto: [45.4477, 12.3329]
  Ospedale: [45.4409, 12.3448]
  Piazzale Roma: [45.4388, 12.3190]
  Redentore: [45.4256, 12.3320]
  Rialto: [45.4370, 12.3345]
  Rialto Mercato: [45.4395, 12.3353]
  Riva de Biasio: [45.4420, 12.3257]
  Sacca Fisola: [45.4290, 12.3163]
  Salute: [45.4312, 12.3344]
  San Basilio: [45.4305, 12.3208]
  San Giorgio: [45.4295, 12.3422]
  San Marco Giardinetti: [45.4324, 12.3384]
  San Marco Vallaresso: [45.4322, 12.3375]
  San Marcuola: [45.4424, 12.3288]
  San Pietro di Castello: [45.4338, 12.3618]
  San Samuele: [45.4335, 12.3276]
  San Silvestro: [45.4368, 12.3332]
  San Stae: [45.4417, 12.3308]
  Sant'Alvise: [45.4487, 12.3295]
  Santa Marta: [45.4336, 12.3113]
  Sant'Angelo: [45.4356, 12.3303]
  Sant'Elena: [45.4253, 12.3608]
  San Tomà: [45.4352, 12.3279]
  San Zaccaria: [45.4335, 12.3430]
  Torcello: [45.4951, 12.4122]
  Tre Archi: [45.4463, 12.3198]
  Tronchetto: [45.4401, 12.3063]
  Tronchetto Mercato: [45.4414, 12.3091]
  Zattere: [45.4292, 12.3268]
  Zitelle: [45.4267, 12.3379]
