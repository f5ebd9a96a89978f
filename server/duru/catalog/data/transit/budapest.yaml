cityId: budapest
ticket: {price: 500, currency: HUF, year: 2025}
mainStation: {name: Budapest-Keleti, lat: 47.4999, lng: 19.0818}
otherStations:
  - name: Budapest-Nyugati
    lat: 47.5112
    lng: 19.0565
    dayTrainCityIds: [esztergom, bratislava, brno, prague, warsaw]
    nightTrainCityIds: [bratislava, berlin, krakow, warsaw]
  - name: Budapest-Déli
    lat: 47.5009
    lng: 19.0246
    dayTrainCityIds: [tihany, zagreb, ljubljana]
airports:
  Ferenc Liszt: Liszt Ferenc Airport 2
lines:
  - name: M1
    mode: metro
    colour: "#ffd800"
    headwayMinutes: 3
    stops: [
      Vörösmarty tér, Deák Ferenc tér, Bajcsy-Zsilinszky út, Opera, Oktogon, Vörösmarty utca,
      Kodály körönd, Bajza utca, Hősök tere, Széchenyi fürdő, Mexikói út,
    ]
  - name: M2
    mode: metro
    colour: "#e41f18"
    headwayMinutes: 4
    stops: [
      Déli pályaudvar, Széll Kálmán tér, Batthyány tér, Kossuth Lajos tér, Deák Ferenc tér,
      Astoria, Blaha Lujza tér, Keleti pályaudvar, Puskás Ferenc Stadion, Pillangó utca,
      Örs vezér tere,
    ]
  - name: M3
    mode: metro
    colour: "#005ca5"
    headwayMinutes: 4
    termini: [Kőbánya-Kispest, Újpest-központ]
    stops: [
      Népliget, Nagyvárad tér, Semmelweis Klinikák, Corvin-negyed, Kálvin tér, Ferenciek tere,
      Deák Ferenc tér, Arany János utca, Nyugati pályaudvar, Lehel tér,
    ]
  - name: M4
    mode: metro
    colour: "#4ca22f"
    headwayMinutes: 4
    termini: [Kelenföld vasútállomás, Keleti pályaudvar]
    stops: [
      Móricz Zsigmond körtér, Szent Gellért tér – Műegyetem, Fővám tér, Kálvin tér, Rákóczi tér,
      II. János Pál pápa tér, Keleti pályaudvar,
    ]
  - name: "2"
    mode: tram
    colour: "#ffd800"
    headwayMinutes: 6
    termini: [Jászai Mari tér, Közvágóhíd]
    stops: [
      Jászai Mari tér, "Országház, látogatóközpont", Kossuth Lajos tér, Széchenyi István tér,
      Eötvös tér, Vigadó tér, Március 15. tér, Fővám tér, Zsil utca, Boráros tér,
    ]
  - name: "4 / 6"
    mode: tram
    colour: "#ffd800"
    headwayMinutes: 3
    termini: [Széll Kálmán tér, Újbuda-központ / Móricz Zsigmond körtér]
    stops: [
      Széll Kálmán tér, Széna tér, Mechwart liget, "Margit híd, budai hídfő",
      Margitsziget / Margit híd, Jászai Mari tér, Nyugati pályaudvar, Oktogon,
      Király utca / Erzsébet körút, Wesselényi utca / Erzsébet körút, Blaha Lujza tér, Rákóczi tér,
      Harminckettesek tere, Corvin-negyed, Mester utca / Ferenc körút, Boráros tér,
    ]
  - name: "19 / 41"
    mode: tram
    colour: "#ffd800"
    headwayMinutes: 6
    termini: [Bécsi út / Vörösvári út, Kelenföld / Kamaraerdő]
    stops: [
      Szent Lukács Gyógyfürdő, "Margit híd, budai hídfő", Bem József tér, Batthyány tér,
      Halász utca, Clark Ádám tér, Várkert Bazár, Rudas Gyógyfürdő, Szent Gellért tér – Műegyetem,
    ]
  - name: "16"
    mode: bus
    colour: "#009ee3"
    headwayMinutes: 7
    rideMinutes: 17
    isApproximate: true
    stops: [
      Deák Ferenc tér, Széchenyi István tér, Clark Ádám tér, Dísz tér, Szentháromság tér,
      Bécsi kapu tér, Széll Kálmán tér,
    ]
  - name: "27"
    mode: bus
    colour: "#009ee3"
    headwayMinutes: 12
    termini: [Móricz Zsigmond körtér, Sánc utca]
    rideMinutes: 6
    isApproximate: true
    stops: [Móricz Zsigmond körtér, Búsuló Juhász (Citadella)]
  - name: H5
    mode: train
    colour: "#821066"
    headwayMinutes: 10
    termini: [Batthyány tér, Szentendre]
    rideMinutes: 15
    stops: [
      Batthyány tér, "Margit híd, budai hídfő", Szépvölgyi út, Tímár utca, Szentlélek tér,
      Filatorigát, Kaszásdűlő, Aquincum,
    ]
  - name: "100E"
    mode: bus
    colour: "#009ee3"
    headwayMinutes: 8
    rideMinutes: 40
    hasSeparateFare: true
    stops: [Deák Ferenc tér, Kálvin tér, Liszt Ferenc Airport 2]
  - name: H8
    mode: train
    colour: "#ee7f8b"
    headwayMinutes: 30
    termini: [Örs vezér tere, Gödöllő]
    rideMinutes: 45
    hasSeparateFare: true
    isApproximate: true
    stops: [Örs vezér tere, Cinkota, Kerepes, "Gödöllő, Szabadság tér"]
stations:
  Aquincum: [47.5676, 19.0489]
  Arany János utca: [47.5041, 19.0546]
  Astoria: [47.4948, 19.0618]
  Bajcsy-Zsilinszky út: [47.4999, 19.0554]
  Bajza utca: [47.5114, 19.0725]
  Batthyány tér: [47.5070, 19.0387]
  Bécsi kapu tér: [47.5048, 19.0303]
  Bem József tér: [47.5118, 19.0393]
  Blaha Lujza tér: [47.4968, 19.0698]
  Boráros tér: [47.4801, 19.0661]
  Búsuló Juhász (Citadella): [47.4856, 19.0396]
  Cinkota: [47.5189, 19.2169]
  Clark Ádám tér: [47.4989, 19.0402]
  Corvin-negyed: [47.4852, 19.0716]
  Deák Ferenc tér: [47.4980, 19.0539]
  Déli pályaudvar: [47.5009, 19.0246]
  Dísz tér: [47.4990, 19.0361]
  Eötvös tér: [47.4980, 19.0470]
  Ferenciek tere: [47.4926, 19.0565]
  Filatorigát: [47.5519, 19.0462]
  Fővám tér: [47.4862, 19.0577]
  "Gödöllő, Szabadság tér": [47.5980, 19.3491]
  Halász utca: [47.5023, 19.0398]
  Harminckettesek tere: [47.4896, 19.0706]
  Hősök tere: [47.5142, 19.0768]
  II. János Pál pápa tér: [47.4958, 19.0775]
  Jászai Mari tér: [47.5128, 19.0479]
  Kálvin tér: [47.4895, 19.0614]
  Kaszásdűlő: [47.5565, 19.0451]
  Keleti pályaudvar: [47.4999, 19.0818]
  Kerepes: [47.5608, 19.2827]
  Király utca / Erzsébet körút: [47.5036, 19.0660]
  Kodály körönd: [47.5093, 19.0694]
  Kossuth Lajos tér: [47.5057, 19.0450]
  Lehel tér: [47.5182, 19.0606]
  Liszt Ferenc Airport 2: [47.4325, 19.2612]
  Március 15. tér: [47.4919, 19.0517]
  "Margit híd, budai hídfő": [47.5147, 19.0382]
  Margitsziget / Margit híd: [47.5146, 19.0433]
  Mechwart liget: [47.5108, 19.0314]
  Mester utca / Ferenc körút: [47.4828, 19.0688]
  Mexikói út: [47.5196, 19.0907]
  Móricz Zsigmond körtér: [47.4769, 19.0474]
  Nagyvárad tér: [47.4787, 19.0904]
  Népliget: [47.4753, 19.1000]
  Nyugati pályaudvar: [47.5112, 19.0565]
  Oktogon: [47.5050, 19.0629]
  Opera: [47.5023, 19.0589]
  Örs vezér tere: [47.5032, 19.1364]
  "Országház, látogatóközpont": [47.5089, 19.0466]
  Pillangó utca: [47.5012, 19.1199]
  Puskás Ferenc Stadion: [47.5002, 19.1058]
  Rákóczi tér: [47.4927, 19.0720]
  Rudas Gyógyfürdő: [47.4891, 19.0469]
  Semmelweis Klinikák: [47.4831, 19.0778]
  Széchenyi fürdő: [47.5175, 19.0812]
  Széchenyi István tér: [47.5007, 19.0461]
  Széll Kálmán tér: [47.5077, 19.0263]
  Széna tér: [47.5084, 19.0274]
  Szent Gellért tér – Műegyetem: [47.4829, 19.0545]
  Szentháromság tér: [47.5013, 19.0337]
  Szentlélek tér: [47.5399, 19.0468]
  Szent Lukács Gyógyfürdő: [47.5171, 19.0365]
  Szépvölgyi út: [47.5276, 19.0400]
  Tímár utca: [47.5340, 19.0446]
  Várkert Bazár: [47.4935, 19.0442]
  Vigadó tér: [47.4955, 19.0484]
  Vörösmarty tér: [47.4967, 19.0503]
  Vörösmarty utca: [47.5072, 19.0663]
  Wesselényi utca / Erzsébet körút: [47.5003, 19.0689]
  Zsil utca: [47.4830, 19.0624]
