cityId: stockholm
ticket: {price: 43, currency: SEK, year: 2025}
mainStation: {name: Stockholm Central, lat: 59.3319, lng: 18.0608}
airports:
  Arlanda: Arlanda
islands:
  Djurgården: [
    [59.3312, 18.0880], [59.3308, 18.1000], [59.3300, 18.1500], [59.3190, 18.1500],
    [59.3215, 18.0930], [59.3280, 18.0875],
  ]
lines:
  - name: "13"
    mode: metro
    colour: "#e6194b"
    headwayMinutes: 5
    termini: [Norsborg, Ropsten]
    stops: [
      Hornstull, Zinkensdamm, Mariatorget, Slussen, Gamla stan, T-Centralen, Östermalmstorg,
      Karlaplan, Gärdet, Ropsten,
    ]
  - name: "14"
    mode: metro
    colour: "#e6194b"
    headwayMinutes: 5
    termini: [Västertorp, Mörby centrum]
    stops: [
      Slussen, Gamla stan, T-Centralen, Östermalmstorg, Stadion, Tekniska högskolan, Universitetet,
    ]
  - name: "18"
    mode: metro
    colour: "#3cb44b"
    headwayMinutes: 4
    termini: [Hässelby strand, Farsta strand]
    stops: [
      Brommaplan, Abrahamsberg, Stora mossen, Alvik, Kristineberg, Thorildsplan, Fridhemsplan,
      Sankt Eriksplan, Odenplan, Rådmansgatan, Hötorget, T-Centralen, Gamla stan, Slussen,
      Medborgarplatsen, Skanstull, Gullmarsplan, Skärmarbrink, Blåsut, Sandsborg, Skogskyrkogården,
    ]
  - name: "11"
    mode: metro
    colour: "#0000ff"
    headwayMinutes: 6
    termini: [Akalla, Kungsträdgården]
    stops: [
      Solna centrum, Västra skogen, Stadshagen, Fridhemsplan, Rådhuset, T-Centralen,
      Kungsträdgården,
    ]
  - name: "7"
    mode: tram
    colour: "#878a83"
    headwayMinutes: 8
    rideMinutes: 16
    isApproximate: true
    stops: [
      T-Centralen, Kungsträdgården, Nybroplan, Styrmansgatan, Djurgårdsbron,
      Nordiska museet / Vasamuseet, Liljevalchs / Gröna Lund, Skansen, Waldemarsudde,
    ]
  - name: "82"
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 15
    termini: [Slussen, Djurgården]
    rideMinutes: 10
    isApproximate: true
    stops: [Slussen, Allmänna gränd]
  - name: "176 / 177"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 10
    termini: [Brommaplan, Ekerö]
    rideMinutes: 9
    isApproximate: true
    stops: [Brommaplan, Drottningholm]
  - name: "21"
    mode: tram
    colour: "#b76020"
    headwayMinutes: 10
    termini: [Ropsten, Gåshaga brygga]
    rideMinutes: 4
    isApproximate: true
    stops: [Ropsten, Torsvik, Baggeby]
  - name: Arlanda Express
    mode: train
    colour: "#ffd100"
    headwayMinutes: 15
    rideMinutes: 18
    hasSeparateFare: true
    isApproximate: true
    stops: [T-Centralen, Arlanda]
stations:
  Abrahamsberg: [59.3365, 17.9538]
  Allmänna gränd: [59.3232, 18.0945]
  Alvik: [59.3334, 17.9806]
  Arlanda: [59.6496, 17.9281]
  Baggeby: [59.3567, 18.1336]
  Blåsut: [59.2905, 18.0912]
  Brommaplan: [59.3382, 17.9402]
  Djurgårdsbron: [59.3317, 18.0933]
  Drottningholm: [59.3240, 17.8900]
  Fridhemsplan: [59.3335, 18.0302]
  Gamla stan: [59.3234, 18.0670]
  Gärdet: [59.3458, 18.0988]
  Gullmarsplan: [59.2996, 18.0803]
  Hornstull: [59.3164, 18.0367]
  Hötorget: [59.3358, 18.0633]
  Karlaplan: [59.3398, 18.0923]
  Kristineberg: [59.3326, 18.0041]
  Kungsträdgården: [59.3308, 18.0711]
  Liljevalchs / Gröna Lund: [59.3252, 18.0968]
  Mariatorget: [59.3171, 18.0605]
  Medborgarplatsen: [59.3152, 18.0732]
  Nordiska museet / Vasamuseet: [59.3285, 18.0955]
  Nybroplan: [59.3328, 18.0770]
  Odenplan: [59.3430, 18.0479]
  Östermalmstorg: [59.3355, 18.0778]
  Rådhuset: [59.3302, 18.0443]
  Rådmansgatan: [59.3403, 18.0591]
  Ropsten: [59.3576, 18.1027]
  Sandsborg: [59.2857, 18.0920]
  Sankt Eriksplan: [59.3405, 18.0372]
  Skansen: [59.3239, 18.1014]
  Skanstull: [59.3087, 18.0760]
  Skärmarbrink: [59.2956, 18.0899]
  Skogskyrkogården: [59.2787, 18.0954]
  Slussen: [59.3193, 18.0722]
  Solna centrum: [59.3604, 17.9970]
  Stadion: [59.3423, 18.0804]
  Stadshagen: [59.3377, 18.0157]
  Stora mossen: [59.3346, 17.9661]
  Styrmansgatan: [59.3315, 18.0850]
  T-Centralen: [59.3319, 18.0608]
  Tekniska högskolan: [59.3458, 18.0709]
  Thorildsplan: [59.3314, 18.0142]
  Torsvik: [59.3617, 18.1178]
  Universitetet: [59.3660, 18.0540]
  Västra skogen: [59.3474, 18.0040]
  Waldemarsudde: [59.3225, 18.1111]
  Zinkensdamm: [59.3179, 18.0492]
