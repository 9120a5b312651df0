// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.
export const REFERENCE_ROWS: string = `sr_11349|11349|r|Poi|112 0.4 0.1 27.2|cup=240|
sr_16112|16112|r|Miso|198 12.8 6 25.4|tablespoon=17;cup=275|
sr_20038|20038|r|Oats|389 16.9 6.9 66.3|cup=156|
sr_16113|16113|r|Natto|211 19.4 11 12.7|cup=175|
sr_16130|16130|r|Okara|76 3.5 1.7 12.2|cup=122|
sr_42200|42200|r|Papad|371 25.6 3.3 59.9||
sr_16114|16114|r|Tempeh|192 20.3 10.8 7.6|cup=166|
sr_27064|27064|r|Wasabi|292 2.2 10.9 46.1|tablespoon=20;teaspoon=7|
sr_19300|19300|r|Jellies|266 0.2 0 70|serving=21;packet=14|
sr_04588|04588|r|Oil, oat|884 0 100 0|tablespoon=14;cup=218|
sr_11601|11601|r|Yam, raw|118 1.5 0.2 27.9|cup, cubes=150|
sr_19304|19304|r|Molasses|290 0 0.1 74.7|cup=337;serving=20|
sr_04055|04055|r|Oil, palm|884 0 100 0|tablespoon=14;cup=216|
sr_04574|04574|r|Fat, duck|882 0 99.8 0|tablespoon=13;cup=205|
sr_11233|11233|r|Kale, raw|49 4.3 0.9 8.8|cup=16|
sr_11278|11278|r|Okra, raw|33 1.9 0.2 7.5|cup=100;serving (8 pods)=95|
sr_11518|11518|r|Taro, raw|112 1.5 0.2 26.5|cup, sliced=104|
sr_11616|11616|r|Dock, raw|22 2 0.7 3.2|cup, chopped=133|
sr_17168|17168|r|Goat, raw|109 20.6 2.3 0|serving (1 oz)=28|
sr_20008|20008|r|Buckwheat|343 13.3 3.4 71.5|cup=170|
sr_20062|20062|r|Rye grain|338 10.3 1.6 75.9|cup=169|
sr_20069|20069|r|Triticale|336 13.1 2.1 72.1|cup=192|
sr_04576|04576|r|Fat, goose|900 0 99.8 0|tablespoon=13;cup=205|
sr_06963|06963|r|Fish broth|16 2 0.6 0.4|cup=244|
sr_09428|09428|r|Rowal, raw|111 2.3 2 23.9|serving (0.5 cup)=114|
sr_11080|11080|r|Beets, raw|43 1.6 0.2 9.6|cup=136;beet=82|
sr_11618|11618|r|Eppaw, raw|150 4.6 1.8 31.7|cup=100|
sr_18027|18027|r|Bread, egg|287 9.5 6 47.8|serving (1 oz)=28;slice=40|
sr_18323|18323|r|Pie, peach|224 1.9 10 32.9|serving (1 oz)=28;piece=117|
sr_20027|20027|r|Cornstarch|381 0.3 0.1 91.3|cup=128|
sr_04528|04528|r|Oil, walnut|884 0 100 0|tablespoon=14;cup=218|
sr_04529|04529|r|Oil, almond|884 0 100 0|tablespoon=14;cup=218|
sr_04575|04575|r|Fat, turkey|900 0 99.8 0|tablespoon=13;teaspoon=4|
sr_07030|07030|r|Ham, minced|263 16.3 20.7 1.8|serving (1 oz)=28;slice=21|
sr_09146|09146|r|Jujube, raw|79 1.2 0.2 20.2||
sr_09334|09334|r|Feijoa, raw|61 0.7 0.4 15.2|cup, pureed=243;fruit, without peel=42|
sr_09423|09423|r|Prune puree|257 2.1 0.2 65.1|serving (2 tablespoon)=36|
sr_11156|11156|r|Chives, raw|30 3.3 0.7 4.4|tablespoon, chopped=3;teaspoon, chopped=1|
sr_11213|11213|r|Endive, raw|17 1.3 0.2 3.4|serving (0.5 cup, chopped)=25;head=513|
sr_11613|11613|r|Borage, raw|21 1.8 0.7 3.1|cup=89|
sr_16055|16055|r|Carob flour|222 4.6 0.7 88.9|cup=103;tablespoon=6|
sr_18003|18003|r|Bagels, egg|278 10.6 2.1 53|serving (1 oz)=28;mini bagel=26|
sr_19018|19018|r|Fruit syrup|341 0 0 85.1|cup=334;serving (0.25 cup)=84|
sr_19163|19163|r|Chewing gum|360 0 0.3 96.7|stick=3;serving (10 Chiclets)=16|
sr_20012|20012|r|Bulgur, dry|342 12.3 1.3 75.9|cup=140|
sr_20031|20031|r|Millet, raw|378 11 4.2 72.9|cup=200|
sr_43476|43476|r|Tofu yogurt|94 3.5 1.8 16|cup=262|
sr_90480|90480|r|Syrup, Cane|269 0 0 73.1|serving=21|
sr_02044|02044|r|Basil, fresh|23 3.2 0.6 2.7|serving (5 leaves)=3;serving (2 tablespoon, chopped)=5|
sr_02049|02049|r|Thyme, fresh|101 5.6 1.7 24.5|teaspoon=1|
sr_04516|04516|r|Oil, teaseed|884 0 100 0|tablespoon=14;cup=218|
sr_04534|04534|r|Oil, babassu|884 0 100 0|tablespoon=14;cup=218|
sr_04536|04536|r|Oil, sheanut|884 0 100 0|tablespoon=14;cup=218|
sr_04542|04542|r|Fat, chicken|900 0 99.8 0|tablespoon=13;cup=205|
sr_04581|04581|r|Oil, avocado|884 0 100 0|tablespoon=14;cup=218|
sr_04583|04583|r|Oil, mustard|884 0 100 0|tablespoon=14;cup=218|
sr_09172|09172|r|Longans, raw|60 1.3 0.1 15.1|fruit, without refuse=3|
sr_09174|09174|r|Loquats, raw|47 0.4 0.2 12.1|cup, cubed=149;large=20|
sr_09295|09295|r|Pummelo, raw|38 0.8 0 9.6|cup, sections=190;fruit, without refuse=609|
sr_09296|09296|r|Quinces, raw|57 0.4 0.1 15.3|fruit, without refuse=92|
sr_09307|09307|r|Rhubarb, raw|21 0.9 0.2 4.5|cup, diced=122;stalk=51|
sr_09311|09311|r|Roselle, raw|49 1 0.6 11.3|cup, without refuse=57|
sr_09315|09315|r|Soursop, raw|66 1 0.3 16.8|cup, pulp=225;fruit=625|
sr_09427|09427|r|Abiyuch, raw|69 1.5 0.1 17.6|serving (0.5 cup)=114|
sr_11122|11122|r|Cardoon, raw|17 0.7 0.1 4.1|cup, shredded=178|
sr_11145|11145|r|Celtuce, raw|18 0.9 0.3 3.7|leaf=8|
sr_11413|11413|r|Potato flour|357 6.9 0.3 83.1|cup=160|
sr_11422|11422|r|Pumpkin, raw|26 1 0.1 6.5|cup=116|
sr_11564|11564|r|Turnips, raw|28 0.9 0.1 6.4|cup, cubes=130;large=183|
sr_11963|11963|r|Nopales, raw|16 1.3 0.1 3.3|cup, sliced=86|
sr_11984|11984|r|Epazote, raw|32 0.3 0.5 7.4|tablespoon=1;sprig=2|
sr_15109|15109|r|Fish, surimi|99 15.2 0.9 6.9|serving (1 oz)=28;serving (3 oz)=85|
sr_18064|18064|r|Bread, wheat|267 10.7 3.2 48.7|serving (1 oz)=28;slice=29|
sr_18236|18236|r|Cracker meal|383 9.3 1.7 80.9|serving (1 oz)=28;cup=115|
sr_18338|18338|r|Phyllo dough|299 7.1 6 52.6|serving (1 oz)=28;sheet, dough=19|
sr_19352|19352|r|Syrups, malt|318 6.2 0 71.3|cup=332;tablespoon=21|
sr_20076|20076|r|Wheat, durum|339 13.7 2.5 71.1|cup=192|
sr_20143|20143|r|Teff, cooked|101 3.9 0.7 19.9|cup=252|
sr_20647|20647|r|Millet flour|382 10.8 4.3 75.1|cup=119|
sr_21419|21419|r|KFC, biscuit|358 7.5 17.1 43.6|biscuit=49|
sr_01005|01005|r|Cheese, brick|371 23.2 29.7 2.8|cup, diced=132;cup, shredded=113|
sr_01011|01011|r|Cheese, colby|394 23.8 32.1 2.6|cup, diced=132;cup, shredded=113|
sr_04532|04532|r|Oil, hazelnut|884 0 100 0|tablespoon=14;cup=218|
sr_07007|07007|r|Bologna, beef|299 10.9 26.1 4.3|slice=30;serving=28|
sr_07010|07010|r|Bologna, pork|247 15.3 19.9 0.7|slice, medium=28;slice=23|
sr_09149|09149|r|Kumquats, raw|71 1.9 0.9 15.9|fruit, without refuse=19|
sr_09426|09426|r|Candied fruit|322 0.3 0.1 82.7||
sr_11090|11090|r|Broccoli, raw|34 2.8 0.4 6.6|cup, chopped=91;bunch=608|
sr_11141|11141|r|Celeriac, raw|42 1.5 0.3 9.2|cup=156|
sr_11161|11161|r|Collards, raw|32 3 0.6 5.4|cup, chopped=36|
sr_11209|11209|r|Eggplant, raw|25 1 0.2 5.9|cup, cubes=82|
sr_11230|11230|r|Pepeao, dried|298 4.8 0.4 81|cup=24|
sr_11298|11298|r|Parsnips, raw|75 1.2 0.3 18|cup, slices=133|
sr_11427|11427|r|Purslane, raw|20 2 0.4 3.4|cup=43;plant=3|
sr_11548|11548|r|Tomato powder|302 12.9 0.4 74.7||
sr_11677|11677|r|Shallots, raw|72 2.5 0.1 16.8|tablespoon, chopped=10|
sr_16106|16106|r|Meat extender|311 41.7 3 34.7|cup=88;serving (1 oz)=28|
sr_18349|18349|r|Rolls, french|277 8.6 4.3 50.2|serving (1 oz)=28;roll=38|
sr_18968|18968|r|Bagels, wheat|250 10.2 1.5 48.9|bagel=98|
sr_18971|18971|r|Bread, potato|266 12.5 3.1 47.1|slice=32|
sr_18972|18972|r|Bread, cheese|408 10.4 20.8 44.8|slice=48|
sr_19340|19340|r|Sugars, maple|354 0.1 0.2 90.9|teaspoon=3;serving (1 oz)=28|
sr_20028|20028|r|Couscous, dry|376 12.8 0.6 77.4|cup=173|
sr_20067|20067|r|Sorghum grain|329 10.6 3.5 72.1|cup=192|
sr_20141|20141|r|Spelt, cooked|127 5.5 0.9 26.4|cup=194|
sr_21420|21420|r|KFC, Coleslaw|144 0.9 8.6 15.7|package=112;cup=191|
sr_01038|01038|r|Cheese, romano|387 31.8 26.9 3.6|serving (1 oz)=28;serving (5 package)=142|
sr_01041|01041|r|Cheese, tilsit|340 24.4 26 1.9|serving (1 oz)=28;package=170|
sr_01225|01225|r|Dulce de Leche|315 6.8 7.4 55.4|tablespoon=19|
sr_04037|04037|r|Oil, rice bran|884 0 100 0|tablespoon=14;cup=218|
sr_04514|04514|r|Oil, poppyseed|884 0 100 0|tablespoon=14;cup=218|
sr_04517|04517|r|Oil, grapeseed|884 0 100 0|tablespoon=14;cup=218|
sr_04541|04541|r|Oil, cupu assu|884 0 100 0|tablespoon=14;cup=218|
sr_07018|07018|r|Chicken spread|158 18 17.6 4.1|serving=56|
sr_07951|07951|r|Scrapple, pork|213 8.1 13.9 14.1|serving (1 oz)=25|
sr_09062|09062|r|Cherimoya, raw|75 1.6 0.7 17.7|cup, pieces=160;fruit, without skin and seeds=235|
sr_09165|09165|r|Litchis, dried|277 3.8 1.2 70.7|fruit=3|
sr_09173|09173|r|Longans, dried|286 4.9 0.4 74|fruit=2|
sr_09277|09277|r|Plantains, raw|122 1.3 0.4 31.9|cup, sliced=148;medium=179|
sr_09313|09313|r|Sapodilla, raw|83 0.4 1.1 20|cup, pulp=241;sapodilla=170|
sr_09322|09322|r|Tamarinds, raw|239 2.8 0.6 62.5|cup, pulp=120;fruit=2|
sr_11005|11005|r|Arrowhead, raw|99 5.3 0.3 20.2|large=25;medium=12|
sr_11011|11011|r|Asparagus, raw|20 2.2 0.1 3.9|cup=134;spear, small=12|
sr_11190|11190|r|Cornsalad, raw|21 2 0.4 3.6|cup=56|
sr_11297|11297|r|Parsley, fresh|36 3 0.8 6.3|cup, chopped=60;tablespoon=4|
sr_11435|11435|r|Rutabagas, raw|37 1.1 0.2 8.6|cup, cubes=140;large=772|
sr_11697|11697|r|Arrowroot, raw|65 4.2 0.2 13.4|cup, sliced=120;root=33|
sr_11952|11952|r|Radicchio, raw|23 1.4 0.3 4.5|cup, shredded=40;leaf=8|
sr_18039|18039|r|Bread, oatmeal|269 8.4 4.4 48.5|serving (1 oz)=28;slice=27|
sr_18223|18223|r|Crackers, milk|446 7.6 13.8 71.7|serving (.5 oz)=14;cracker=11|
sr_20004|20004|r|Barley, hulled|354 12.5 2.3 73.5|cup=184|
sr_20088|20088|r|Wild rice, raw|357 14.7 1.1 74.9|cup=160|
sr_20142|20142|r|Teff, uncooked|367 13.3 2.4 73.1|cup=193|
sr_42063|42063|r|Pectin, liquid|11 0 0 2.1||
sr_43483|43483|r|Millet, puffed|354 13 3.4 80|cup=21|
sr_80200|80200|r|Frog legs, raw|73 16.4 0.3 0|leg=45|
sr_01008|01008|r|Cheese, caraway|376 25.2 29.2 3.1|serving (1 oz)=28|
sr_01020|01020|r|Cheese, fontina|389 25.6 31.1 1.6|cup, diced=132;cup, shredded=108|
sr_01021|01021|r|Cheese, gjetost|466 9.7 29.5 42.7|serving (1 oz)=28;package=227|
sr_02028|02028|r|Spices, paprika|282 14.1 12.9 54|teaspoon=2;tablespoon=7|
sr_02037|02037|r|Spices, saffron|310 11.4 5.9 65.4|teaspoon=1;tablespoon=2|
sr_02050|02050|r|Vanilla extract|288 0.1 0.1 12.7|teaspoon=4;tablespoon=13|
sr_02063|02063|r|Rosemary, fresh|131 3.3 5.9 20.7|teaspoon=1;tablespoon=2|
sr_04038|04038|r|Oil, wheat germ|884 0 100 0|teaspoon=5;tablespoon=14|
sr_04515|04515|r|Oil, tomatoseed|884 0 100 0|tablespoon=14;cup=218|
sr_07011|07011|r|Bologna, turkey|209 11.4 16.1 4.7|serving (.99 oz)=28;serving=28|
sr_09059|09059|r|Breadfruit, raw|103 1.1 0.2 27.1|cup=220;serving (0.25 fruit, small)=96|
sr_09077|09077|r|Crabapples, raw|76 0.4 0.3 20|cup, slices=110|
sr_09156|09156|r|Lemon peel, raw|47 1.5 0.3 16|tablespoon=6;teaspoon=2|
sr_09160|09160|r|Lime juice, raw|25 0.4 0.1 8.4|cup=242|
sr_09190|09190|r|Mulberries, raw|43 1.4 0.4 9.8|cup=140;serving (10 fruit)=15|
sr_09299|09299|r|Raisins, seeded|296 2.5 0.5 78.5|cup, packed=165;cup=145|
sr_11254|11254|r|Lotus root, raw|74 2.6 0.1 17.2|serving (10 slices)=81;root=115|
sr_11658|11658|r|Spinach souffle|172 7.9 13 5.9|cup=136|
sr_11943|11943|r|Pimento, canned|23 1.1 0.3 5.1|tablespoon=12;cup=192|
sr_11954|11954|r|Tomatillos, raw|32 1 1 5.8|medium=34;serving (0.5 cup, chopped or diced)=66|
sr_15008|15008|r|Fish, carp, raw|127 17.8 5.6 0|serving (3 oz)=85;fillet=218|
sr_15022|15022|r|Fish, cusk, raw|87 19 0.7 0|fillet=122;serving (3 oz)=85|
sr_15044|15044|r|Fish, ling, raw|87 19 0.6 0|serving (3 oz)=85;fillet=193|
sr_15090|15090|r|Fish, scup, raw|105 18.9 2.7 0|serving (3 oz)=85;serving (1 oz)=28|
sr_15103|15103|r|Fish, spot, raw|123 18.5 4.9 0|fillet=64;serving (3 oz)=85|
sr_16104|16104|r|Bacon, meatless|309 11.7 29.5 5.3|cup=144|
sr_18037|18037|r|Bread, oat bran|236 10.4 4.4 39.8|serving (1 oz)=28;slice=30|
sr_18242|18242|r|Croutons, plain|407 11.9 6.6 73.5|serving (.5 oz)=14;cup=30|
sr_19097|19097|r|Sherbet, orange|144 1.1 2 30.4|serving (0.5 cup)=74;bar=66|
sr_19355|19355|r|Syrups, sorghum|290 0 0 74.9|cup=330;tablespoon=21|
sr_20003|20003|r|Arrowroot flour|357 0.3 0.1 88.2|cup=128|
sr_20063|20063|r|Rye flour, dark|325 15.9 2.2 68.6|cup=128|
sr_20087|20087|r|Wheat, sprouted|198 7.5 1.3 42.5|cup=108|
sr_20140|20140|r|Spelt, uncooked|338 14.6 2.4 70.2|cup=174|
sr_28315|28315|r|Bread, cinnamon|253 7.1 5.3 44.4|slice=28|
sr_01030|01030|r|Cheese, muenster|368 23.4 30 1.1|cup, diced=132;cup, shredded=113|
sr_01137|01137|r|Egg, yolk, dried|669 33.6 59.1 0.7|cup, sifted=67;tablespoon=4|
sr_02004|02004|r|Spices, bay leaf|313 7.6 8.4 75|teaspoon, crumbled=1;tablespoon, crumbled=2|
sr_02006|02006|r|Spices, cardamom|311 10.8 6.7 68.5|teaspoon, ground=2;tablespoon, ground=6|
sr_02045|02045|r|Dill weed, fresh|43 3.5 1.1 7|serving (5 sprigs)=1;cup, sprigs=9|
sr_02065|02065|r|Spearmint, fresh|44 3.3 0.7 8.4|serving (2 tablespoon)=11|
sr_02066|02066|r|Spearmint, dried|285 19.9 6 52|teaspoon=1;tablespoon=2|
sr_04001|04001|r|Fat, beef tallow|900 0 100 0|tablespoon=13;cup=205|
sr_04593|04593|r|Fish oil, salmon|900 0 100 0|tablespoon=14;teaspoon=5|
sr_05621|05621|r|Emu, ground, raw|134 22.8 4 0|patty=117|
sr_05631|05631|r|Emu, oyster, raw|141 22.8 4.9 0|serving (3 oz)=85;steak=300|
sr_07031|07031|r|Ham salad spread|216 8.7 15.5 10.6|tablespoon=15;serving (1 oz)=28|
sr_07034|07034|r|Headcheese, pork|157 13.8 10.9 0|slice=28;serving (45 g)=45|
sr_07051|07051|r|Olive loaf, pork|235 11.8 16.5 9.2|slice=28;serving (2 slices)=57|
sr_07052|07052|r|Pastrami, turkey|139 16.3 6.2 3.3|serving (2 slices)=57;package=227|
sr_09216|09216|r|Orange peel, raw|97 1.5 0.2 25|tablespoon=6;teaspoon=2|
sr_09312|09312|r|Rose-apples, raw|25 0.6 0.3 5.7||
sr_09414|09414|r|Pears, raw, bosc|67 0.4 0.1 16.1|cup, sliced=140;small=159|
sr_11086|11086|r|Beet greens, raw|22 2.2 0.1 4.3|cup=38;leaf=32|
sr_11135|11135|r|Cauliflower, raw|25 1.9 0.3 5|cup, chopped=107;floweret=13|
sr_11304|11304|r|Peas, green, raw|81 5.4 0.4 14.5|cup=145|
sr_11520|11520|r|Taro leaves, raw|42 5 0.7 6.7|cup=28;leaf=10|
sr_11522|11522|r|Taro shoots, raw|11 0.9 0.1 2.3|serving (0.5 cup, slices)=43;shoot=83|
sr_15013|15013|r|Fish, cisco, raw|98 19 1.9 0|fillet=79;serving (3 oz)=85|
sr_15128|15128|r|Fish, tuna salad|187 16 9.3 9.4|serving (3 oz)=85;cup=205|
sr_18007|18007|r|Bagels, oat bran|255 10.7 1.2 53.3|mini bagel=26;small bagel=69|
sr_18059|18059|r|Bread, rice bran|243 8.9 4.6 43.5|serving (1 oz)=28;slice=27|
sr_18171|18171|r|Cookies, fortune|378 4.2 2.7 84|serving (1 oz)=28;cookie=8|
sr_19336|19336|r|Sugars, powdered|389 0 0 99.8|cup, unsifted=120;cup, sifted=100|
sr_19908|19908|r|Sugar, turbinado|399 0 0 99.8|teaspoon=5;cup=202|
sr_20015|20015|r|Corn bran, crude|224 8.4 0.9 85.6|cup=76|
sr_20034|20034|r|Oat bran, cooked|40 3.2 0.9 11.4|cup=219|
sr_20035|20035|r|Quinoa, uncooked|368 14.1 6.1 64.2|cup=170|
sr_20060|20060|r|Rice bran, crude|316 13.4 20.9 49.7|cup=118|
sr_20065|20065|r|Rye flour, light|357 9.8 1.3 76.7|cup=102|
sr_21415|21415|r|POPEYES, biscuit|401 6 23.7 41|biscuit=60|
sr_35147|35147|r|Tamales (Navajo)|153 6.3 6.1 18.1|piece=186|
sr_01024|01024|r|Cheese, limburger|327 20.1 27.3 0.5|cup=134;serving (1 oz)=28|
sr_01039|01039|r|Cheese, roquefort|369 21.5 30.6 2|serving (1 oz)=28;package=85|
sr_01112|01112|r|Whey, acid, fluid|24 0.8 0.1 5.1|cup=246|
sr_01113|01113|r|Whey, acid, dried|339 11.7 0.5 73.5|cup=57;tablespoon=3|
sr_01133|01133|r|Egg, whole, dried|592 48.1 43.9 1.1|cup, sifted=85;tablespoon=5|
sr_01173|01173|r|Egg, white, dried|382 81.1 0 7.8|serving (1 oz)=28|
sr_01179|01179|r|Sour cream, light|136 3.5 10.6 7.1|tablespoon=12;cup=230|
sr_02016|02016|r|Spices, dill seed|305 16 14.5 55.2|teaspoon=2;tablespoon=7|
sr_02064|02064|r|Peppermint, fresh|70 3.8 0.9 14.9|serving (2 tablespoon)=3|
sr_02068|02068|r|Vinegar, red wine|19 0 0 0.3|tablespoon=15;cup=239|
sr_04501|04501|r|Oil, cocoa butter|884 0 100 0|tablespoon=14;cup=218|
sr_04590|04590|r|Fish oil, herring|900 0 100 0|tablespoon=14;teaspoon=5|
sr_04594|04594|r|Fish oil, sardine|900 0 100 0|tablespoon=14;teaspoon=5|
sr_05150|05150|r|Goose, liver, raw|133 16.4 4.3 6.3|liver=94|
sr_05643|05643|r|Ostrich, fan, raw|117 21.8 2.7 0|serving=85;serving (1 oz)=28|
sr_06118|06118|r|Gravy, brown, dry|367 10.7 9.6 59.4|tablespoon=6|
sr_07060|07060|r|Luxury loaf, pork|141 18.4 4.8 4.9|slice=28;serving (2 slices)=57|
sr_07911|07911|r|Liverwurst spread|305 12.4 25.5 5.9|serving (0.25 cup)=55|
sr_07912|07912|r|Roast beef spread|223 15.3 16.3 3.7|serving, .25 cup=57|
sr_07939|07939|r|Frankfurter, pork|269 12.8 23.7 0.3|link=76|
sr_07950|07950|r|Frankfurter, meat|290 10.3 25.8 4.2|serving=52|
sr_09088|09088|r|Elderberries, raw|73 0.7 0.5 18.4|cup=145|
sr_09192|09192|r|Oheloberries, raw|28 0.4 0.2 6.8|cup=140;serving (10 fruit)=11|
sr_09206|09206|r|Orange juice, raw|45 0.7 0.2 10.4|cup=248|
sr_09278|09278|r|Plantains, cooked|116 0.8 0.2 31.2|cup, mashed=200;cup, slices=154|
sr_09340|09340|r|Pears, asian, raw|42 0.5 0.2 10.7|fruit=122|
sr_11104|11104|r|Burdock root, raw|72 1.5 0.2 17.3|cup=118;root=156|
sr_11108|11108|r|Butterbur, canned|3 0.1 0.1 0.4|cup, chopped=124;serving (3 stalks)=45|
sr_11112|11112|r|Cabbage, red, raw|31 1.4 0.2 7.4|cup, chopped=89;cup, shredded=70|
sr_11147|11147|r|Chard, swiss, raw|19 1.8 0.2 3.7|cup=36;leaf=48|
sr_11622|11622|r|Kale, scotch, raw|42 2.8 0.6 8.3|cup, chopped=67|
sr_11974|11974|r|Grape leaves, raw|93 5.6 2.1 17.3|cup=14;leaf=3|
sr_11990|11990|r|Wasabi, root, raw|109 4.8 0.6 23.5|cup, sliced=130;root=169|
sr_12058|12058|r|Nuts, acorns, raw|387 6.2 23.9 40.8|serving (1 oz)=28|
sr_15006|15006|r|Fish, burbot, raw|90 19.3 0.8 0|fillet=116;serving (3 oz)=85|
sr_16246|16246|r|SILK Nog, soymilk|74 2.5 1.6 12.3|serving (0.5 cup)=122|
sr_17142|17142|r|Veal, ground, raw|197 18.6 13.1 0|serving (3 oz)=85;serving (1 oz)=28|
sr_17224|17224|r|Lamb, ground, raw|282 16.6 23.4 0|serving (1 oz)=28;serving (4 oz)=113|
sr_18066|18066|r|Bread, wheat bran|248 8.8 3.4 47.8|serving (1 oz)=28;slice=36|
sr_18106|18106|r|Coffeecake, fruit|311 5.2 10.2 51.5|serving (1 oz)=28;piece=50|
sr_18177|18177|r|Cookies, molasses|430 5.6 12.8 73.8|serving (1 oz)=28;large=32|
sr_18240|18240|r|Croissants, apple|254 7.4 8.7 37.1|serving (1 oz)=28;croissant, medium=57|
sr_19921|19921|r|Candies, Tamarind|368 0 0 92||
sr_20064|20064|r|Rye flour, medium|349 10.9 1.5 75.4|cup=102|
sr_20074|20074|r|Wheat, hard white|342 11.3 1.7 75.9|cup=192|
sr_20075|20075|r|Wheat, soft white|340 10.7 2 75.4|cup=168|
sr_20077|20077|r|Wheat bran, crude|216 15.6 4.3 64.5|cup=58|
sr_20078|20078|r|Wheat germ, crude|360 23.2 9.7 51.8|cup=115|
sr_20090|20090|r|Rice flour, brown|363 7.2 2.8 76.5|cup=158|
sr_20131|20131|r|Barley malt flour|361 10.3 1.8 78.3|cup=162|
sr_20133|20133|r|Rice noodles, dry|364 6 0.6 80.2|serving (2 oz)=57|
sr_20314|20314|r|Corn grain, white|365 9.4 4.7 74.3|cup=166|
sr_21268|21268|r|TACO BELL, Nachos|350 4.3 21.5 34.9|serving=80|
sr_21416|21416|r|POPEYES, Coleslaw|161 1 11.2 14.1|package=120;cup=190|
sr_27028|27028|r|PACE, Salsa Verde|47 0 1.6 6.3|serving=32;serving (2 tablespoon)=32|
sr_36019|36019|r|APPLEBEE'S, chili|157 12.6 9.8 4.6|cup=136;serving=182|
sr_36028|36028|r|DENNY'S, coleslaw|183 1 15 10.9|serving=91|
sr_42040|42040|r|Syrups, grenadine|268 0 0 66.9|tablespoon=20;teaspoon=7|
sr_43128|43128|r|Chicken, meatless|224 23.6 12.7 3.6|cup=168|
sr_43146|43146|r|Eggplant, pickled|49 0.9 0.7 9.8|cup=136|
sr_01031|01031|r|Cheese, neufchatel|253 9.2 22.8 3.6|serving (1 oz)=28;package=85|
sr_01109|01109|r|Milk, sheep, fluid|108 6 7 5.4|cup=245|
sr_01114|01114|r|Whey, sweet, fluid|27 0.9 0.4 5.1|cup=246|
sr_01115|01115|r|Whey, sweet, dried|353 12.9 1.1 74.5|cup=145;tablespoon=8|
sr_02002|02002|r|Spices, anise seed|337 17.6 15.9 50|teaspoon, whole=2;tablespoon, whole=7|
sr_02014|02014|r|Spices, cumin seed|375 17.8 22.3 44.2|teaspoon, whole=2;tablespoon, whole=6|
sr_02033|02033|r|Spices, poppy seed|525 18 41.6 28.1|teaspoon=3;tablespoon=9|
sr_02053|02053|r|Vinegar, distilled|18 0 0 0|tablespoon=15;cup=238|
sr_04520|04520|r|Fat, mutton tallow|900 0 100 0|tablespoon=13;cup=205|
sr_04572|04572|r|Oil, nutmeg butter|884 0 100 0|tablespoon=14;cup=218|
sr_04591|04591|r|Fish oil, menhaden|900 0 100 0|tablespoon=14;teaspoon=5|
sr_06115|06115|r|Gravy, au jus, dry|313 9.2 9.6 47.5|teaspoon=3|
sr_06126|06126|r|Gravy, turkey, dry|367 10.4 7.2 65.1|serving=7|
sr_07040|07040|r|Liver cheese, pork|304 15.2 25.6 2.1|serving (1 oz)=28;slice=38|
sr_09002|09002|r|Acerola juice, raw|23 0.4 0.3 4.8|cup=242|
sr_09287|09287|r|Prickly pears, raw|41 0.7 0.5 9.6|cup=149;fruit, without refuse=103|
sr_09314|09314|r|Sapote, mamey, raw|124 1.5 0.5 32.1|cup=175;fruit, without refuse=558|
sr_11026|11026|r|Bamboo shoots, raw|27 2.6 0.3 5.2|cup=151;serving (0.5 cup)=76|
sr_11096|11096|r|Broccoli raab, raw|22 3.2 0.5 2.9|cup, chopped=40;stalk=19|
sr_11154|11154|r|Chicory roots, raw|72 1.4 0.2 17.5|root=60;serving (0.5 cup)=45|
sr_11199|11199|r|Yardlong bean, raw|47 2.8 0.4 8.4|cup, slices=91;pod=12|
sr_11203|11203|r|Cress, garden, raw|32 2.6 0.7 5.5|cup=50;sprig=1|
sr_11231|11231|r|Jute, potherb, raw|34 4.7 0.3 5.8|cup=28|
sr_11244|11244|r|Lambsquarters, raw|43 4.2 0.8 7.3||
sr_11293|11293|r|Onions, welsh, raw|34 1.9 0.4 6.5||
sr_11294|11294|r|Onions, sweet, raw|32 0.8 0.1 7.6|NLEA serving=148;onion=331|
sr_11442|11442|r|Seaweed, agar, raw|26 0.5 0 6.8|serving (2 tablespoon)=10|
sr_11445|11445|r|Seaweed, kelp, raw|43 1.7 0.6 9.6|serving (2 tablespoon)=10|
sr_11568|11568|r|Turnip greens, raw|32 1.5 0.3 7.1|cup, chopped=55|
sr_11683|11683|r|Carrot, dehydrated|341 8.1 1.5 79.6|cup=74|
sr_11949|11949|r|Catsup, low sodium|101 1 0.1 27.4|tablespoon=17;packet=9|
sr_11960|11960|r|Carrots, baby, raw|35 0.6 0.1 8.2|large=15;medium=10|
sr_12071|12071|r|Nuts, almond paste|458 9 27.7 47.8|serving (1 oz)=28;cup, firmly packed=227|
sr_13350|13350|r|Beef, cured, dried|153 31.1 1.9 2.8|serving (10 slices)=28|
sr_15033|15033|r|Fish, haddock, raw|74 16.3 0.5 0|serving (3 oz)=85;fillet=193|
sr_15045|15045|r|Fish, lingcod, raw|85 17.7 1.1 0|serving (3 oz)=85;serving (0.5 fillet)=193|
sr_15261|15261|r|Fish, tilapia, raw|96 20.1 1.7 0|fillet=116|
sr_16118|16118|r|Soy flour, low-fat|372 49.8 8.9 30.6|cup, stirred=88;tablespoon=6|
sr_16247|16247|r|SILK Chai, soymilk|53 2.5 1.4 7.8|cup=243|
sr_18103|18103|r|Coffeecake, cheese|339 7 15.2 44.3|serving (1 oz)=28;piece=76|
sr_18241|18241|r|Croissants, cheese|414 9.2 20.9 47|serving (1 oz)=28;croissant, small=42|
sr_18344|18344|r|Rolls, dinner, egg|307 9.5 6.4 52|serving (1 oz)=28;roll=35|
sr_18346|18346|r|Rolls, dinner, rye|286 10.3 3.4 53.1|large=43;medium=36|
sr_18967|18967|r|Bread, white wheat|238 10.7 2.2 43.9|slice=28|
sr_19349|19349|r|Syrups, corn, dark|286 0 0 77.6|cup=328;tablespoon=20|
sr_19419|19419|r|Snacks, corn cakes|387 8.1 2.4 83.4|cake=9;serving (2 cakes)=18|
sr_19524|19524|r|Snacks, taro chips|498 2.3 24.9 68.1|serving (1 oz)=28;serving (10 chips)=23|
sr_20014|20014|r|Corn grain, yellow|365 9.4 4.7 74.3|cup=166|
sr_20066|20066|r|Semolina, enriched|360 12.7 1.1 72.8|cup=167|
sr_27066|27066|r|Sauce, horseradish|503 1.1 50.9 10.1|teaspoon=6|
sr_28322|28322|r|Bagels, multigrain|241 9.9 1.2 47.5|piece, bagel=81|
sr_43026|43026|r|Syrups, sugar free|52 0.8 0 12.1|cup=240;tablespoon=15|
sr_43134|43134|r|Vegetarian fillets|290 23 18 9|fillet=85|
sr_48052|48052|r|Vital wheat gluten|370 75.2 1.9 13.8||
sr_93600|93600|r|Turtle, green, raw|89 19.8 0.5 0|serving (3 oz)=85|
sr_02007|02007|r|Spices, celery seed|392 18.1 25.3 41.4|teaspoon=2;tablespoon=7|
sr_02018|02018|r|Spices, fennel seed|345 15.8 14.9 52.3|teaspoon, whole=2;tablespoon, whole=6|
sr_04530|04530|r|Oil, apricot kernel|884 0 100 0|tablespoon=14;cup=218|
sr_04573|04573|r|Oil, ucuhuba butter|884 0 100 0|tablespoon=14;cup=218|
sr_05626|05626|r|Emu, full rump, raw|112 22.8 1.6 0|serving (3 oz)=85;full rump=695|
sr_05653|05653|r|Ostrich, round, raw|116 22 2.4 0|serving=85;serving (1 oz)=28|
sr_06120|06120|r|Gravy, chicken, dry|381 11.3 9.7 62.1|tablespoon=8;serving=8|
sr_06603|06603|r|PACE, Picante Sauce|25 0 0 6.3|serving=32;serving (2 tablespoon)=32|
sr_07025|07025|r|Frankfurter, turkey|223 12.2 17.3 3.8|serving (1 oz)=28;frankfurter=45|
sr_07061|07061|r|Mother's loaf, pork|282 12.1 22.3 7.5|serving (1 oz)=28;slice=21|
sr_08510|08510|r|Milk and cereal bar|413 6.5 11 72.1|bar=25|
sr_09095|09095|r|Figs, dried, stewed|107 1.4 0.4 27.6|cup=259|
sr_09143|09143|r|Guava sauce, cooked|36 0.3 0.1 9.5|cup=238|
sr_09183|09183|r|Melons, casaba, raw|28 1.1 0.1 6.6|cup, cubes=170;melon=1640|
sr_09185|09185|r|Melon balls, frozen|33 0.8 0.3 7.9|cup, unthawed=173|
sr_09294|09294|r|Prune juice, canned|71 0.6 0 17.5|cup=256|
sr_10851|10851|r|HORMEL, Cure 81 Ham|106 18.4 3.6 0.2|serving=84|
sr_11114|11114|r|Cabbage, savoy, raw|27 2 0.1 6.1|cup, shredded=70|
sr_11149|11149|r|Chayote, fruit, raw|19 0.8 0.1 4.5|cup=132;chayote=203|
sr_11152|11152|r|Chicory greens, raw|23 1.7 0.3 4.7|cup, chopped=29|
sr_11270|11270|r|Mustard greens, raw|27 2.9 0.4 4.7|cup, chopped=56|
sr_11362|11362|r|Potatoes, raw, skin|58 2.6 0.1 12.4|skin=38|
sr_11418|11418|r|Pumpkin leaves, raw|19 3.2 0.4 2.3|cup=39|
sr_11446|11446|r|Seaweed, laver, raw|35 5.8 0.3 5.1|serving (10 sheets)=26;serving (2 tablespoon)=10|
sr_11525|11525|r|Taro, tahitian, raw|44 2.8 1 6.9|cup, slices=125|
sr_11620|11620|r|Drumstick pods, raw|37 2.1 0.2 8.5|cup, slices=100;pod=11|
sr_11955|11955|r|Tomatoes, sun-dried|258 14.1 3 55.8|cup=54;piece=2|
sr_11976|11976|r|Pepper, banana, raw|27 1.7 0.5 5.4|cup=124;small=33|
sr_12059|12059|r|Nuts, acorns, dried|509 8.1 31.4 53.7|serving (1 oz)=28|
sr_15005|15005|r|Fish, bluefish, raw|124 20 4.2 0|fillet=150;serving (3 oz)=85|
sr_15014|15014|r|Fish, cisco, smoked|177 16.4 11.9 0|serving (1 oz)=28;serving (3 oz)=85|
sr_15023|15023|r|Fish, mahimahi, raw|85 18.5 0.7 0|serving (3 oz)=85;fillet=204|
sr_15053|15053|r|Fish, milkfish, raw|148 20.5 6.7 0|serving (3 oz)=85|
sr_15054|15054|r|Fish, monkfish, raw|76 14.5 1.5 0|serving (3 oz)=85|
sr_15112|15112|r|Fish, tilefish, raw|96 17.5 2.3 0|serving (3 oz)=85;serving (0.5 fillet)=193|
sr_16117|16117|r|Soy flour, defatted|327 51.5 1.2 33.9|cup=105;tablespoon=7|
sr_16122|16122|r|Soy protein isolate|335 88.3 3.4 0|serving (1 oz)=28|
sr_16235|16235|r|SILK Plain, soymilk|41 2.9 1.7 3.3|cup=243|
sr_16248|16248|r|SILK Mocha, soymilk|58 2.1 1.4 9.1|cup=243|
sr_17166|17166|r|Game meat, elk, raw|111 23 1.5 0|serving (1 oz)=28|
sr_18028|18028|r|Bread, egg, toasted|315 10.5 6.6 52.6|serving (1 oz)=28;slice=37|
sr_18061|18061|r|Bread, rye, toasted|284 9.4 3.6 53.1|serving (1 oz)=28;slice, large=29|
sr_18355|18355|r|Sweet rolls, cheese|360 7.1 18.3 43.7|serving (1 oz)=28;roll=66|
sr_19181|19181|r|Candies, YORK BITES|394 1.8 7.3 81.6|serving (15 pieces)=39|
sr_19350|19350|r|Syrups, corn, light|283 0 0.2 76.8|cup=341;tablespoon=22|
sr_19366|19366|r|Toppings, pineapple|253 0.1 0.1 66.4|cup=340;serving (2 tablespoon)=42|
sr_20068|20068|r|Tapioca, pearl, dry|358 0.2 0 88.7|cup=152|
sr_27027|27027|r|PACE, Pico De Gallo|31 0 0 9.4|serving=32;serving (2 tablespoon)=32|
sr_35182|35182|r|Acorn stew (Apache)|95 6.8 3.5 9.2||
sr_43132|43132|r|Meatballs, meatless|197 21 9 8|cup=144|
sr_43392|43392|r|Hearts of palm, raw|115 2.7 0.2 25.6||
sr_43441|43441|r|Rolls, pumpernickel|276 10.8 2.8 51.9|medium=36;roll=28|
sr_01145|01145|r|Butter, without salt|717 0.9 81.1 0.1|pat=5;tablespoon=14|
sr_01180|01180|r|Sour cream, fat free|74 3.1 0 15.6|tablespoon=12;cup=230|
sr_02003|02003|r|Spices, basil, dried|233 23 4.1 47.8|teaspoon, leaves=1;tablespoon, leaves=2|
sr_02005|02005|r|Spices, caraway seed|333 19.8 14.6 49.9|teaspoon=2;tablespoon=7|
sr_02009|02009|r|Spices, chili powder|282 13.5 14.3 49.7|teaspoon=3;tablespoon=8|
sr_02015|02015|r|Spices, curry powder|325 14.3 14 55.8|teaspoon=2;tablespoon=6|
sr_02022|02022|r|Spices, mace, ground|475 6.7 32.4 50.5|teaspoon=2;tablespoon=5|
sr_02026|02026|r|Spices, onion powder|341 10.4 1 79.1|teaspoon=2;tablespoon=7|
sr_02038|02038|r|Spices, sage, ground|315 10.6 12.8 60.7|teaspoon=1;tablespoon=2|
sr_02042|02042|r|Spices, thyme, dried|276 9.1 7.4 63.9|teaspoon, leaves=1;tablespoon, leaves=3|
sr_05332|05332|r|Chicken, ground, raw|143 17.4 8.1 0|serving (4 oz)=112|
sr_05623|05623|r|Emu, fan fillet, raw|103 22.5 0.8 0|serving=85;fan fillet=513|
sr_05641|05641|r|Ostrich, ground, raw|165 20.2 8.7 0|patty=109;serving (4 patty)=435|
sr_05651|05651|r|Ostrich, oyster, raw|125 21.6 3.7 0|serving=85;serving (1 oz)=28|
sr_06604|06604|r|PACE, Red Taco Sauce|50 0 0 12.5|tablespoon=16;serving=16|
sr_07024|07024|r|Frankfurter, chicken|223 15.5 16.2 2.7|serving (3 oz)=85;link=45|
sr_07026|07026|r|Ham, chopped, canned|239 16.1 18.8 0.3|serving (1 oz)=28;slice=21|
sr_07059|07059|r|Polish sausage, pork|326 14.1 28.7 1.6|serving (3 oz)=85;sausage=227|
sr_07068|07068|r|Salami, cooked, beef|261 12.6 22.2 1.9|slice=26;serving (1 oz)=28|
sr_07942|07942|r|Pate, truffle flavor|327 11.2 28.5 6.3|serving=56|
sr_09167|09167|r|Loganberries, frozen|55 1.5 0.3 13|cup, unthawed=147|
sr_09202|09202|r|Oranges, raw, navels|49 0.9 0.2 12.5|cup, sections without membranes=165;fruit=140|
sr_09221|09221|r|Tangerine juice, raw|43 0.5 0.2 10.1|cup=247|
sr_09412|09412|r|Pears, raw, bartlett|63 0.4 0.2 15|cup, sliced=140;small=152|
sr_11003|11003|r|Amaranth leaves, raw|23 2.5 0.3 4|cup=28;leaf=14|
sr_11416|11416|r|Pumpkin flowers, raw|15 1 0.1 3.3|cup=33;flower=2|
sr_11447|11447|r|Sesbania flower, raw|27 1.3 0 6.7|flower=3;cup, flowers=20|
sr_11450|11450|r|Soybeans, green, raw|147 13 6.8 11.1|cup=256|
sr_11527|11527|r|Tomatoes, green, raw|23 1.2 0.2 5.1|cup=180;large=182|
sr_11615|11615|r|Chives, freeze-dried|311 21.2 3.5 64.3|serving (0.25 cup)=1|
sr_11663|11663|r|Seaweed, agar, dried|306 6.2 0.3 80.9||
sr_11945|11945|r|Pickle relish, sweet|130 0.4 0.5 35.1|tablespoon=15;packet=10|
sr_11975|11975|r|Grape leaves, canned|69 4.3 2 11.7|leaf=4|
sr_15074|15074|r|Fish, sablefish, raw|195 13.4 15.3 0|serving (3 oz)=85;serving (0.5 fillet)=193|
sr_15110|15110|r|Fish, swordfish, raw|144 19.7 6.7 0|serving (3 oz)=85;piece=136|
sr_16249|16249|r|SILK Coffee, soymilk|62 2.1 1.4 10.3|cup=243|
sr_17146|17146|r|Game meat, bear, raw|161 20.1 8.3 0|serving (1 oz)=28|
sr_17164|17164|r|Game meat, deer, raw|120 23 2.4 0|serving (1 oz)=28|
sr_18025|18025|r|Bread, cracked-wheat|260 8.7 3.9 49.5|serving (1 oz)=28|
sr_18218|18218|r|Crackers, matzo, egg|391 12.3 2.1 78.6|serving (.5 oz)=14;matzo=28|
sr_18347|18347|r|Rolls, dinner, wheat|273 8.6 6.3 46|roll=28|
sr_18952|18952|r|Tostada shells, corn|474 6.2 23.4 64.4|piece=12;serving (3 pieces)=37|
sr_19137|19137|r|Toppings, strawberry|254 0.2 0.1 66.3|serving (2 tablespoon)=42;serving=40|
sr_19243|19243|r|Candies, HEATH BITES|530 3.9 30.4 63.4|serving (15 pieces)=39|
sr_19294|19294|r|Fruit butters, apple|173 0.4 0.3 42.5|tablespoon=17;serving=17|
sr_20005|20005|r|Barley, pearled, raw|352 9.9 1.2 77.7|cup=200|
sr_20130|20130|r|Barley flour or meal|345 10.5 1.6 74.5|cup=148|
sr_20466|20466|r|Semolina, unenriched|360 12.7 1.1 72.8|cup=167|
sr_21422|21422|r|KFC, Popcorn Chicken|351 17.7 21.7 21.2|piece=6;serving (10 pieces)=56|
sr_28268|28268|r|KEEBLER, Sugar Cones|375 7.3 3.7 78|cone=13|
sr_28274|28274|r|MURRAY, Honey Graham|445 5.9 13.2 75.7|serving (8 crackers)=31|
sr_28292|28292|r|Crackers, multigrain|482 7.1 20.4 67.6|serving (4 crackers)=14|
sr_28348|28348|r|Rolls, dinner, sweet|321 10 7.4 53.6|roll=30;slice=39|
sr_35134|35134|r|Corn, dried (Navajo)|386 9.9 5.2 74.9||
sr_36021|36021|r|APPLEBEE'S, coleslaw|120 0.8 7.1 13.2|serving=76|
sr_36030|36030|r|DENNY'S, hash browns|197 2.5 9 26.6|serving=124;cup=94|
sr_36031|36031|r|DENNY'S, onion rings|385 5.3 22.2 41.1|serving=166|
sr_42289|42289|r|Oil, corn and canola|884 0 100 0|tablespoon=14;cup=224|
sr_43212|43212|r|Bacon bits, meatless|476 32 25.9 28.6|tablespoon=7|
sr_43299|43299|r|Soybean, curd cheese|151 12.5 8.1 6.9|cup=225|
sr_44055|44055|r|Celery flakes, dried|319 11.3 2.1 63.7||
sr_90560|90560|r|Mollusks, snail, raw|90 16.1 1.4 2|serving (3 oz)=85|
sr_01034|01034|r|Cheese, port de salut|352 23.8 28.2 0.6|cup, diced=132;cup, shredded=113|
sr_01251|01251|r|Cheese, Mexican blend|358 23.5 28.5 1.8|serving (0.25 cup, shredded)=28|
sr_02020|02020|r|Spices, garlic powder|331 16.6 0.7 72.7|teaspoon=3;tablespoon=10|
sr_02032|02032|r|Spices, pepper, white|296 10.4 2.1 68.6|teaspoon, ground=2;tablespoon, ground=7|
sr_04531|04531|r|Oil, soybean lecithin|763 0 100 0|tablespoon=14;cup=218|
sr_05158|05158|r|Quail, meat only, raw|134 21.8 4.5 0|quail=92|
sr_05335|05335|r|Chicken, feet, boiled|215 19.4 14.6 0.2|serving (1 oz)=28|
sr_05625|05625|r|Emu, flat fillet, raw|102 22.3 0.7 0|serving (3 oz)=85;flat fillet=354|
sr_05628|05628|r|Emu, inside drum, raw|108 22.2 1.5 0|serving (3 oz)=85;inside drum=572|
sr_06094|06094|r|Soup, onion, dry, mix|293 7.5 0.3 65.1|serving=8;packet=39|
sr_06114|06114|r|Gravy, au jus, canned|16 1.2 0.2 2.5|serving (0.25 cup)=59;can=298|
sr_06178|06178|r|USDA Commodity, salsa|36 1.5 0.2 7||
sr_06599|06599|r|PACE, Enchilada Sauce|40 1.7 0 8.3|serving (0.25 cup)=60;serving=60|
sr_07033|07033|r|Ham and cheese spread|245 16.2 18.5 2.3|tablespoon=15;serving (1 oz)=28|
sr_07039|07039|r|Lebanon bologna, beef|172 19 10.4 0.4|serving=57;serving (1 oz)=28|
sr_07921|07921|r|Bacon and beef sticks|517 29.1 44.2 0.8|serving (1 oz)=28|
sr_09203|09203|r|Oranges, raw, Florida|46 0.7 0.2 11.5|cup, sections without membranes=185;fruit=141|
sr_09229|09229|r|Papaya nectar, canned|57 0.2 0.2 14.5|cup=250|
sr_09413|09413|r|Pears, raw, red anjou|62 0.3 0.1 14.9|small=126;medium=157|
sr_09422|09422|r|Durian, raw or frozen|147 1.5 5.3 27.1|cup, chopped or diced=243;fruit=602|
sr_09451|09451|r|Horned melon (Kiwano)|44 1.8 1.3 7.6|cup=233;fruit=209|
sr_11097|11097|r|Broccoli raab, cooked|33 3.8 0.5 3.1|NLEA serving=85;bunch, cooked=437|
sr_11098|11098|r|Brussels sprouts, raw|43 3.4 0.3 9|cup=88;sprout=19|
sr_11206|11206|r|Cucumber, peeled, raw|12 0.6 0.2 2.2|cup, pared chopped=133;cup, sliced=119|
sr_11207|11207|r|Dandelion greens, raw|45 2.7 0.7 9.2|cup, chopped=55|
sr_11222|11222|r|Drumstick leaves, raw|64 9.4 1.4 8.3|cup, chopped=21|
sr_11240|11240|r|Mushrooms, morel, raw|31 3.1 0.6 5.1|cup=66;piece=13|
sr_11625|11625|r|Parsley, freeze-dried|271 31.3 5.2 42.4|serving (0.25 cup)=1|
sr_11695|11695|r|Tomatoes, orange, raw|16 1.2 0.2 3.2|cup, chopped=158;tomato=111|
sr_11696|11696|r|Tomatoes, yellow, raw|15 1 0.3 3|cup, chopped=139;tomato=212|
sr_11739|11739|r|Broccoli, leaves, raw|28 3 0.4 5.1||
sr_11741|11741|r|Broccoli, stalks, raw|28 3 0.4 5.2|stalk=114|
sr_11950|11950|r|Mushrooms, enoki, raw|37 2.7 0.3 7.8|large=5;medium=3|
sr_11970|11970|r|Cabbage, napa, cooked|12 1.1 0.2 2.2|cup=109|
sr_11977|11977|r|Peppers, serrano, raw|32 1.7 0.4 6.7|cup, chopped=105;pepper=6|
sr_11978|11978|r|Peppers, ancho, dried|281 11.9 8.2 51.4|pepper=17|
sr_11985|11985|r|Fireweed, leaves, raw|103 4.7 2.8 19.2|cup, chopped=23;plant=22|
sr_11991|11991|r|Yautia (tannier), raw|98 1.5 0.4 23.6|cup, sliced=135;root=305|
sr_11995|11995|r|Fiddlehead ferns, raw|34 4.6 0.4 5.5||
sr_12145|12145|r|Nuts, pilinuts, dried|719 10.8 79.6 4|cup=120;serving (1 oz)=28|
sr_12156|12156|r|Nuts, walnuts, glazed|500 8.3 35.7 47.6|serving (1 oz)=28|
sr_15007|15007|r|Fish, butterfish, raw|146 17.3 8 0|fillet=32;serving (3 oz)=85|
sr_15097|15097|r|Fish, sheepshead, raw|108 20.2 2.4 0|serving (3 oz)=85;fillet=238|
sr_16091|16091|r|Peanuts, spanish, raw|570 26.2 49.6 15.8|cup=146;serving (1 oz)=28|
sr_16100|16100|r|Peanut flour, low fat|428 33.8 21.9 31.3|cup=60;serving (1 oz)=28|
sr_16137|16137|r|Hummus, home prepared|177 4.9 8.6 20.1|tablespoon=15;cup=246|
sr_16236|16236|r|SILK Vanilla, soymilk|41 2.5 1.4 4.1|cup=243|
sr_16252|16252|r|SILK Plain soy yogurt|66 2.6 1.8 9.7|container=227|
sr_16255|16255|r|SILK Peach soy yogurt|94 2.4 1.2 18.8|container=170|
sr_16260|16260|r|SILK Original Creamer|100 0 6.7 6.7|tablespoon=15|
sr_16262|16262|r|SILK Hazelnut Creamer|133 0 6.7 20|tablespoon=15|
sr_17170|17170|r|Game meat, horse, raw|133 21.4 4.6 0|serving (1 oz)=28|
sr_17172|17172|r|Game meat, moose, raw|102 22.2 0.7 0|serving (1 oz)=28|
sr_18065|18065|r|Bread, wheat, toasted|313 13 4.3 55.8|serving (1 oz)=28;slice=24|
sr_18245|18245|r|Danish pastry, cheese|374 8 21.9 37.2|serving (1 oz)=28;pastry=71|
sr_19030|19030|r|Syrup, fruit flavored|261 0 0 65.1|serving=20|
sr_19070|19070|r|Candies, butterscotch|391 0 3.3 90.4|serving (1 oz)=28;serving (3 pieces)=16|
sr_19169|19169|r|Egg custards, dry mix|410 6.9 6.4 82.8|package=85;portion, amount to make=21|
sr_19415|19415|r|Snacks, potato sticks|522 6.7 34.4 53.3|serving (1 oz)=28;serving (0.5 cup)=18|
sr_20030|20030|r|Hominy, canned, white|72 1.5 0.9 14.3|cup=165|
sr_21228|21228|r|McDONALD'S, Hamburger|264 12.9 10.1 30.3|sandwich=95|
sr_21247|21247|r|WENDY'S, french fries|301 3.7 14.1 39.7|kid's meal, Serving=71;small, Serving=113|
sr_21270|21270|r|TACO BELL, Taco Salad|170 6.7 9.2 15.1|item=533|
sr_22971|22971|r|Potato salad with egg|157 2 9.4 16.2|serving (0.5 cup)=125|
sr_28155|28155|r|KEEBLER, Waffle Bowls|424 6.5 5.3 87.7|waffle=12|
sr_28156|28156|r|KEEBLER, Waffle Cones|424 6.5 5.3 87.7|cone=12|
sr_28233|28233|r|MURRAY, Vanilla Wafer|461 4 17.4 72.9|serving (8 cookies)=30|
sr_36610|36610|r|DENNY'S, french fries|282 3.4 14.1 35.2|serving=165|
sr_43130|43130|r|Frankfurter, meatless|233 19.6 13.7 7.7|cup, sliced=140;frankfurter=70|
sr_01144|01144|r|Egg substitute, powder|444 55.5 13 21.8|serving (.35 oz)=10;serving (.7 oz)=20|
sr_02008|02008|r|Spices, chervil, dried|237 23.2 3.9 49.1|teaspoon=1;tablespoon=2|
sr_02011|02011|r|Spices, cloves, ground|274 6 13 65.5|teaspoon=2;tablespoon=7|
sr_02013|02013|r|Spices, coriander seed|298 12.4 17.8 55|teaspoon=2;tablespoon=5|
sr_02019|02019|r|Spices, fenugreek seed|323 23 6.4 58.4|teaspoon=4;tablespoon=11|
sr_02021|02021|r|Spices, ginger, ground|335 9 4.2 71.6|teaspoon=2;tablespoon=5|
sr_02025|02025|r|Spices, nutmeg, ground|525 5.8 36.3 49.3|teaspoon=2;tablespoon=7|
sr_02027|02027|r|Spices, oregano, dried|265 9 4.3 68.9|teaspoon, leaves=1;teaspoon, ground=2|
sr_02029|02029|r|Spices, parsley, dried|292 26.6 5.5 50.6|teaspoon=1;tablespoon=2|
sr_02039|02039|r|Spices, savory, ground|272 6.7 5.9 68.7|teaspoon=1;tablespoon=4|
sr_05630|05630|r|Emu, outside drum, raw|103 23.1 0.5 0|serving (3 oz)=85;outside drum=422|
sr_05657|05657|r|Ostrich, top loin, raw|119 21.7 3 0|serving=85;serving (1 oz)=28|
sr_06123|06123|r|Gravy, onion, dry, mix|322 9 3 67.6|cup=24|
sr_06600|06600|r|PACE, Green Taco Sauce|25 0 0 6.3|serving=16;serving (2 tablespoon)=16|
sr_07070|07070|r|Salami, cooked, turkey|172 19.2 9.2 1.6|serving=28|
sr_07960|07960|r|Bologna, chicken, pork|336 10.3 30.6 4.2|serving=28;slice=28|
sr_08142|08142|r|Cereals, WHEATENA, dry|357 13.1 2.9 75.6|serving (0.33 cup)=40;cup=141|
sr_09039|09039|r|Avocados, raw, Florida|120 2.2 10.1 7.8|cup, pureed=230;fruit, without skin and seeds=304|
sr_09085|09085|r|Currants, zante, dried|283 4.1 0.3 74.1|cup=144|
sr_09129|09129|r|Grapes, muscadine, raw|57 0.8 0.5 13.9|grape=6|
sr_11106|11106|r|Butterbur, (fuki), raw|14 0.4 0 3.6|cup=94;petiole=5|
sr_11248|11248|r|Lentils, sprouted, raw|106 9 0.6 22.1|cup=77|
sr_11257|11257|r|Lettuce, red leaf, raw|16 1.3 0.2 2.3|cup, shredded=28;leaf, inner=3|
sr_11599|11599|r|Winged bean tuber, raw|148 11.6 0.9 28.1||
sr_11640|11640|r|Shallots, freeze-dried|348 12.3 0.5 80.7|tablespoon=1;serving (0.25 cup)=4|
sr_11944|11944|r|Pickle relish, hot dog|91 1.5 0.5 23.4|tablespoon=15;serving (0.5 cup)=122|
sr_11961|11961|r|Hearts of palm, canned|28 2.5 0.6 4.6|cup=146;piece=33|
sr_11987|11987|r|Mushrooms, oyster, raw|33 3.3 0.4 6.1|large=148;small=15|
sr_11994|11994|r|Broccoli, chinese, raw|30 1.2 0.8 4.7||
sr_12077|12077|r|Nuts, beechnuts, dried|576 6.2 50 33.5|serving (1 oz)=28|
sr_12087|12087|r|Nuts, cashew nuts, raw|553 18.2 43.9 30.2|serving (1 oz)=28|
sr_12127|12127|r|Nuts, ginkgo nuts, raw|182 4.3 1.7 37.6|serving (1 oz)=28|
sr_14073|14073|r|Beverages, ZEVIA, cola|0 0 0 1.1|can=355|
sr_15059|15059|r|Fish, pout, ocean, raw|79 16.6 0.9 0|serving (3 oz)=85;serving (0.5 fillet)=176|
sr_16093|16093|r|Peanuts, valencia, raw|570 25.1 47.6 20.9|cup=146;serving (1 oz)=28|
sr_16095|16095|r|Peanuts, virginia, raw|563 25.2 48.8 16.5|cup=146;serving (1 oz)=28|
sr_16099|16099|r|Peanut flour, defatted|327 52.2 0.6 34.7|cup=60;serving (1 oz)=28|
sr_16157|16157|r|Chickpea flour (besan)|387 22.4 6.7 57.8|cup=92|
sr_17150|17150|r|Game meat, beaver, raw|146 24.1 4.8 0|serving (1 oz)=28|
sr_18217|18217|r|Crackers, matzo, plain|395 10 1.4 83.7|serving (.5 oz)=14;matzo=28|
sr_18264|18264|r|English muffins, wheat|223 8.7 2 44.8|serving (1 oz)=28;muffin=57|
sr_18445|18445|r|Pie, fried pies, lemon|316 3 16.1 42.6|serving (1 oz)=28;pie=128|
sr_18980|18980|r|KASHI, Original Waffle|197 6 7.4 35.4|serving (2 pieces)=72|
sr_19036|19036|r|Snacks, popcorn, cakes|384 9.7 3.1 80.1|cake=10;serving (2 cakes)=20|
sr_19154|19154|r|Candies, sesame crunch|516 11.6 33.3 50.3|serving (1 oz)=28;piece=2|
sr_19238|19238|r|Candies, REESE'S BITES|521 11.3 29.9 55.2|serving (16 pieces)=39|
sr_19911|19911|r|Syrup, maple, Canadian|270 0 0 67.4|serving (60 milliliter)=80|
sr_20002|20002|r|Amaranth grain, cooked|102 3.8 1.6 18.7|cup=246|
sr_20071|20071|r|Wheat, hard red spring|329 15.4 1.9 68|cup=192|
sr_20072|20072|r|Wheat, hard red winter|327 12.6 1.5 71.2|cup=192|
sr_20073|20073|r|Wheat, soft red winter|331 10.4 1.6 74.2|cup=168|
sr_20330|20330|r|Hominy, canned, yellow|72 1.5 0.9 14.3|cup=160|
sr_20420|20420|r|Pasta, dry, unenriched|371 13 1.5 74.7|cup, spaghetti=91;serving (2 oz)=57|
sr_21083|21083|r|Fast foods, taco salad|141 6.7 7.5 11.9|serving (1.5 cup)=198|
sr_21250|21250|r|BURGER KING, Hamburger|261 14.9 10.6 26.8|sandwich=99|
sr_21319|21319|r|McDONALD'S, Hash Brown|271 2.5 16.3 28.6|serving=53|
sr_21379|21379|r|McDONALD'S, Side Salad|20 1 0.2 4.3|item=87|
sr_25062|25062|r|Snack, Mixed Berry Bar|383 13.2 10.5 58.8|bar=38|
sr_28316|28316|r|Bread, wheat, sprouted|188 13.2 0 33.9|slice=38|
sr_35132|35132|r|Melon, banana (Navajo)|21 0.8 0.2 4.1||
sr_35192|35192|r|Agave, raw (Southwest)|68 0.5 0.2 16.2||
sr_42161|42161|r|Bologna, beef, low fat|204 11.8 14.8 5.2|slice=28|
sr_43589|43589|r|Cheese, swiss, low fat|179 28.4 5.1 3.4|slice=28|
sr_83110|83110|r|Fish, mackerel, salted|305 18.5 25.1 0|piece=80|
sr_01089|01089|r|Milk, low sodium, fluid|61 3.1 3.5 4.5|cup=244|
sr_01094|01094|r|Milk, buttermilk, dried|387 34.3 5.8 49|serving (0.25 cup)=30;cup=120|
sr_01156|01156|r|Cheese, goat, hard type|452 30.5 35.6 2.2|serving (1 oz)=28|
sr_01178|01178|r|Sour cream, reduced fat|181 7 14.1 7|tablespoon=12;cup=230|
sr_01186|01186|r|Cheese, cream, fat free|105 15.7 1 7.7|tablespoon=18|
sr_01210|01210|r|Egg Mix, USDA Commodity|555 35.6 34.5 24|tablespoon=9;cup=105|
sr_02023|02023|r|Spices, marjoram, dried|271 12.7 7 60.6|teaspoon=1;tablespoon=2|
sr_02036|02036|r|Spices, rosemary, dried|331 4.9 15.2 64.1|teaspoon=1;tablespoon=3|
sr_02041|02041|r|Spices, tarragon, dried|295 22.8 7.2 50.2|teaspoon, leaves=1;tablespoon, leaves=2|
sr_05652|05652|r|Ostrich, oyster, cooked|159 28.8 4 0|serving=85|
sr_06121|06121|r|Gravy, mushroom, canned|50 1.3 2.7 5.5|cup=238;can=298|
sr_06960|06960|r|Sauce, alfredo mix, dry|535 15.3 36.4 36.5||
sr_06997|06997|r|Gravy, CAMPBELL'S, beef|42 1.7 1.7 5.1|serving (0.25 cup)=59|
sr_07062|07062|r|Picnic loaf, pork, beef|232 14.9 16.6 4.8|slice=28;serving (2 slices)=57|
sr_07910|07910|r|Bratwurst, veal, cooked|341 14 31.7 0|serving=84|
sr_09140|09140|r|Guavas, strawberry, raw|69 0.6 0.6 17.4|cup=244;fruit, without refuse=6|
sr_09205|09205|r|Oranges, raw, with peel|63 1.3 0.3 15.5|cup=170;fruit, without seeds=159|
sr_09265|09265|r|Persimmons, native, raw|127 0.8 0.4 33.5|fruit, without refuse=25|
sr_09415|09415|r|Pears, raw, green anjou|66 0.4 0.1 15.8|cup, sliced=140;small=172|
sr_09437|09437|r|Tamarind nectar, canned|57 0.1 0.1 14.7|cup=251|
sr_09446|09446|r|Plantains, green, fried|309 1.5 11.8 49.2|cup=118;serving (10 slices)=53|
sr_10005|10005|r|Pork, fresh, belly, raw|518 9.3 53 0|serving (1 oz)=28|
sr_11052|11052|r|Beans, snap, green, raw|31 1.8 0.2 7|cup=100;serving (10 beans)=55|
sr_11426|11426|r|Pumpkin pie mix, canned|104 1.1 0.1 26.4|cup=270|
sr_11430|11430|r|Radishes, oriental, raw|18 0.6 0.1 4.1|cup, slices=116;radish=338|
sr_11444|11444|r|Seaweed, irishmoss, raw|49 1.5 0.2 12.3|serving (2 tablespoon)=10|
sr_11597|11597|r|Winged bean leaves, raw|74 5.9 1.1 14.1||
sr_11666|11666|r|Seaweed, spirulina, raw|26 5.9 0.4 2.4||
sr_11878|11878|r|Taro, cooked, with salt|142 0.5 0.1 34.6|cup, slices=132|
sr_11900|11900|r|Corn, sweet, white, raw|86 3.2 1.2 19|ear, small=73;ear, medium=90|
sr_11941|11941|r|Pickles, cucumber, sour|11 0.3 0.2 2.3|cup=155;large=135|
sr_11965|11965|r|Cauliflower, green, raw|31 3 0.3 6.1|cup=64;floweret=25|
sr_11981|11981|r|Peppers, hungarian, raw|29 0.8 0.4 6.7|pepper=27|
sr_11982|11982|r|Peppers, pasilla, dried|345 12.4 15.9 51.1|pepper=7|
sr_11986|11986|r|Malabar spinach, cooked|23 3 0.8 2.7|cup=44;bunch=17|
sr_11993|11993|r|Mushrooms, maitake, raw|31 1.9 0.2 7|cup, diced=70;piece, whole=1|
sr_12062|12062|r|Nuts, almonds, blanched|590 21.4 52.5 18.7|cup, whole kernels=145;tablespoon=9|
sr_12084|12084|r|Nuts, butternuts, dried|612 24.9 57 12.1|cup=120;serving (1 oz)=28|
sr_12205|12205|r|Seeds, lotus seeds, raw|89 4.1 0.5 17.3|serving (1 oz)=28|
sr_14555|14555|r|Water, bottled, generic|0 0 0 0|cup=237|
sr_15075|15075|r|Fish, sablefish, smoked|257 17.7 20.1 0|serving (1 oz)=28;serving (3 oz)=85|
sr_15079|15079|r|Fish, salmon, chum, raw|120 20.1 3.8 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15083|15083|r|Fish, salmon, pink, raw|127 20.5 4.4 0|serving (3 oz)=85;serving (0.5 fillet)=159|
sr_16087|16087|r|Peanuts, all types, raw|567 25.8 49.2 16.1|serving (1 oz)=28;cup=146|
sr_16119|16119|r|Soy meal, defatted, raw|337 49.2 2.4 35.9|cup=122|
sr_16237|16237|r|SILK Chocolate, soymilk|58 2.1 1.4 9.5|cup=243|
sr_17162|17162|r|Game meat, caribou, raw|127 22.6 3.4 0|serving (1 oz)=28|
sr_17174|17174|r|Game meat, muskrat, raw|162 20.8 8.1 0|serving (1 oz)=28|
sr_18040|18040|r|Bread, oatmeal, toasted|292 9.2 4.8 52.7|serving (1 oz)=28;slice=25|
sr_18345|18345|r|Rolls, dinner, oat bran|236 9.5 4.6 40.2|serving (1 oz)=28;roll=33|
sr_18444|18444|r|Pie, fried pies, cherry|316 3 16.1 42.6|serving (1 oz)=28;pie=128|
sr_18459|18459|r|Breakfast tart, low fat|372 4 6 76.8|tart=52|
sr_18609|18609|r|KEEBLER, Vanilla Wafers|462 4 17.4 73.1|serving (8 cookies)=30|
sr_18978|18978|r|KASHI, Blueberry Waffle|192 5.7 7.1 34.6|serving (2 pieces)=72|
sr_19000|19000|r|SCHIFF,TIGER'S MILK BAR|422 16.8 14.3 56.5||
sr_19194|19194|r|Puddings, rice, dry mix|376 2.7 0.1 91.2|package=106;portion, amount to make=27|
sr_19367|19367|r|Toppings, nuts in syrup|448 4.5 22 58.1|cup=328;serving (2 tablespoon)=41|
sr_20124|20124|r|Pasta, whole-wheat, dry|352 13.9 2.9 73.4|cup, spaghetti=91;cup, elbows=122|
sr_20126|20126|r|Spaghetti, spinach, dry|372 13.4 1.6 74.8|serving (2 oz)=57|
sr_21264|21264|r|TACO BELL, Bean Burrito|209 7.4 6.1 31.2|each, burrito=185|
sr_35054|35054|r|Octopus (Alaska Native)|56 12.3 0.8 0||
sr_35131|35131|r|Cornmeal, blue (Navajo)|398 10.4 5.4 76.9||
sr_36027|36027|r|DENNY'S, chicken strips|295 19.2 14.5 22|serving=194|
sr_43507|43507|r|Frankfurter, low sodium|312 12 28.5 1.8|frankfurter=57;cup, sliced=151|
sr_01032|01032|r|Cheese, parmesan, grated|420 28.4 27.8 13.9|cup=100;tablespoon=5|
sr_01295|01295|r|Yogurt, vanilla, non-fat|78 2.9 0 17|cup=245;container=227|
sr_02001|02001|r|Spices, allspice, ground|263 6.1 8.7 72.1|teaspoon=2;tablespoon=6|
sr_02017|02017|r|Spices, dill weed, dried|253 20 4.4 55.8|teaspoon=1;tablespoon=3|
sr_04609|04609|r|Animal fat, bacon grease|897 0 99.5 0|teaspoon=4|
sr_05154|05154|r|Pheasant, raw, meat only|133 23.6 3.6 0|serving (3 oz)=85|
sr_05286|05286|r|Turkey and gravy, frozen|67 5.9 2.6 4.6|serving (3 oz)=85;package=142|
sr_05644|05644|r|Ostrich, inside leg, raw|111 22.4 1.7 0|serving=85;serving (1 oz)=28|
sr_05654|05654|r|Ostrich, tenderloin, raw|123 22.1 3.2 0|serving=85|
sr_06124|06124|r|Gravy, pork, dry, powder|367 8.8 8.6 63.6|serving=7|
sr_06958|06958|r|Gravy, instant beef, dry|369 9.8 9.5 61.1|serving=7;package=454|
sr_07027|07027|r|Ham, chopped, not canned|180 16.5 10.3 4.2|slice=28|
sr_07088|07088|r|Honey roll sausage, beef|182 18.6 10.5 2.2|slice=23;serving (1 oz)=28|
sr_07254|07254|r|Turkey bacon, unprepared|226 15.9 16.9 1.9|serving=14;slice=16|
sr_07931|07931|r|Beerwurst, pork and beef|276 14 22.5 4.3|serving=56|
sr_07954|07954|r|Beef sausage, pre-cooked|405 15.5 37.6 0|serving=48|
sr_09043|09043|r|Blackberry juice, canned|38 0.3 0.6 7.8|cup=250|
sr_09063|09063|r|Cherries, sour, red, raw|50 1 0.3 12.2|cup, without pits=155|
sr_09297|09297|r|Raisins, golden seedless|302 3.4 0.5 79.5|cup, packed=165;cup=145|
sr_09434|09434|r|Guanabana nectar, canned|59 0.1 0.2 14.9|cup=251|
sr_10219|10219|r|Pork, fresh, ground, raw|263 16.9 21.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10898|10898|r|Pork, pickled pork hocks|171 19.1 10.5 0|serving (3 oz)=117|
sr_11167|11167|r|Corn, sweet, yellow, raw|86 3.3 1.4 18.7|cup=145|
sr_11201|11201|r|Cowpeas, leafy tips, raw|29 4.1 0.3 4.8|cup, chopped=36;leaf=3|
sr_11228|11228|r|Jew's ear, (pepeao), raw|25 0.5 0 6.8|cup, slices=99;piece=6|
sr_11235|11235|r|Kale, frozen, unprepared|28 2.7 0.5 4.9|serving (0.333 package)=94;package=284|
sr_11238|11238|r|Mushrooms, shiitake, raw|34 2.2 0.5 6.8|piece, whole=19|
sr_11253|11253|r|Lettuce, green leaf, raw|15 1.4 0.2 2.9|cup, shredded=36;head=360|
sr_11276|11276|r|New Zealand spinach, raw|14 1.5 0.2 2.5|cup, chopped=56|
sr_11280|11280|r|Okra, frozen, unprepared|30 1.7 0.3 6.6|serving (0.33 package)=95;package=284|
sr_11300|11300|r|Peas, edible-podded, raw|42 2.8 0.2 7.6|cup, chopped=98;cup, whole=63|
sr_11505|11505|r|Sweet potato leaves, raw|42 2.5 0.5 8.8|cup, chopped=35;leaf=16|
sr_11722|11722|r|Beans, snap, yellow, raw|31 1.8 0.1 7.1|cup=100;serving (10 beans)=55|
sr_11958|11958|r|Pickle relish, hamburger|129 0.6 0.5 34.5|tablespoon=15;serving (0.5 cup)=122|
sr_11973|11973|r|Beans, fava, in pod, raw|88 7.9 0.7 17.6|cup=126;pod=6|
sr_11988|11988|r|Fungi, Cloud ears, dried|284 9.3 0.7 73|cup=28;piece=5|
sr_12128|12128|r|Nuts, ginkgo nuts, dried|348 10.4 2 72.5|serving (1 oz)=28|
sr_12130|12130|r|Nuts, hickorynuts, dried|657 12.7 64.4 18.3|cup=120;serving (1 oz)=28|
sr_15004|15004|r|Fish, bass, striped, raw|97 17.7 2.3 0|serving (3 oz)=85;fillet=159|
sr_15064|15064|r|Fish, pike, walleye, raw|93 19.1 1.2 0|serving (3 oz)=85;fillet=159|
sr_15107|15107|r|Fish, sucker, white, raw|92 16.8 2.3 0|serving (3 oz)=85;fillet=159|
sr_16059|16059|r|Chili with beans, canned|103 6.1 3.8 13.2|cup=256;tablespoon=16|
sr_16115|16115|r|Soy flour, full-fat, raw|434 37.8 20.7 31.9|cup, stirred=84;tablespoon=5|
sr_16243|16243|r|SILK Plus Fiber, soymilk|41 2.5 1.4 5.8|cup=243|
sr_16258|16258|r|SILK Key Lime soy yogurt|88 2.4 1.2 17.7|container=170|
sr_17144|17144|r|Game meat, antelope, raw|114 22.4 2 0|serving (1 oz)=28|
sr_17183|17183|r|Game meat, squirrel, raw|120 21.2 3.2 0|serving (1 oz)=28|
sr_17433|17433|r|Veal, seam fat only, raw|444 12.5 43.8 0||
sr_18038|18038|r|Bread, oat bran, toasted|259 11.4 4.8 43.7|serving (1 oz)=28;slice=27|
sr_18042|18042|r|Bread, pita, whole-wheat|262 9.8 1.7 55.9|pita, large=64;pita, small=28|
sr_18087|18087|r|Cake, angelfood, dry mix|366 6.4 0.3 86.1|serving=38;package=411|
sr_18232|18232|r|Crackers, wheat, regular|455 7.3 16.4 70.7|serving (16 crackers)=34;serving (2 crackers)=15|
sr_19081|19081|r|Candies, sweet chocolate|507 3.9 34.2 60.4|serving (1 oz)=28;bar=41|
sr_19924|19924|r|Syrup, NESTLE, chocolate|269 0 0 67.2|tablespoon=20|
sr_20001|20001|r|Amaranth grain, uncooked|371 13.6 7 65.3|cup=193|
sr_20080|20080|r|Wheat flour, whole-grain|340 13.2 2.5 72|cup=120|
sr_21129|21129|r|Fast foods, hush puppies|296 6.2 13.3 40.2|piece=22|
sr_21144|21144|r|CHICK-FIL-A, hash browns|301 3 18.5 30.5|piece=6;serving=77|
sr_21232|21232|r|McDONALD'S, FILET-O-FISH|282 11.3 14.6 26.4|sandwich=134|
sr_21233|21233|r|McDONALD'S, Cheeseburger|263 13 11.8 27.8|item=119|
sr_21238|21238|r|McDONALD'S, french fries|323 3.4 15.5 42.6|small, serving=71;medium, serving=117|
sr_21246|21246|r|WENDY'S, Chicken Nuggets|326 16.5 22.6 14.3|serving (5 pieces)=68;serving (10 pieces)=142|
sr_21509|21509|r|BURGER KING, Onion Rings|417 3.9 25.2 43.6|small=91;medium=117|
sr_25024|25024|r|Pretzels, soft, unsalted|345 8.2 3.1 71|large=143;medium=115|
sr_25059|25059|r|Snacks, brown rice chips|384 8.2 2.8 81.5|cake=9;serving (2 cakes)=18|
sr_27029|27029|r|PACE, Tequila Lime Salsa|47 0 0 9.4|serving=32;serving (2 tablespoon)=32|
sr_28264|28264|r|KEEBLER, Oatmeal Cookies|478 7.1 20.1 67.7|serving (2 cookies)=29|
sr_31001|31001|r|CAMPBELL'S, Tomato juice|21 0.8 0 4.1|cup=243;serving=243|
sr_35136|35136|r|Cornmeal, white (Navajo)|398 11 5 77.1||
sr_35194|35194|r|Agave, dried (Southwest)|341 1.7 0.7 82||
sr_36002|36002|r|APPLEBEE'S, french fries|290 3.3 13.2 39.5|serving=164|
sr_36025|36025|r|CRACKER BARREL, coleslaw|175 0.9 13.2 13|serving=167|
sr_43016|43016|r|Salad dressing, coleslaw|390 0.9 33.4 23.8|tablespoon=16;cup=250|
sr_43144|43144|r|Cabbage, mustard, salted|28 1.1 0.1 5.6|cup=128|
sr_43497|43497|r|Jellyfish, dried, salted|36 5.5 1.4 0|cup=58|
sr_43543|43543|r|Milk, imitation, non-soy|46 1.6 2 5.3|cup=244|
sr_01070|01070|r|Dessert topping, powdered|577 4.9 39.9 52.5|serving (1.5 oz)=43;portion, amount to make=1|
sr_01239|01239|r|Ice cream cookie sandwich|240 3.7 7.4 39.6|serving=82|
sr_02034|02034|r|Spices, poultry seasoning|307 9.6 7.5 65.6|teaspoon=2;tablespoon=4|
sr_02035|02035|r|Spices, pumpkin pie spice|342 5.8 12.6 69.3|teaspoon=2;tablespoon=6|
sr_05157|05157|r|Quail, meat and skin, raw|192 19.6 12.1 0|quail=109|
sr_05311|05311|r|Chicken, canned, no broth|185 25.3 8.1 0.9|serving (1 oz)=28;cup=205|
sr_05648|05648|r|Ostrich, outside leg, raw|115 22.9 2 0|serving=85;serving (1 oz)=28|
sr_05655|05655|r|Ostrich, tip trimmed, raw|114 21.9 2.3 0|serving=85;serving (1 oz)=28|
sr_05658|05658|r|Ostrich, top loin, cooked|155 28.1 3.9 0|serving=85|
sr_06326|06326|r|Gravy, CAMPBELL'S, turkey|42 1.7 1.7 5.1|serving (0.25 cup)=59|
sr_06620|06620|r|SMART SOUP, French Lentil|53 2.9 1.1 9.5|serving (10 oz)=283|
sr_06957|06957|r|Gravy, brown instant, dry|380 8.5 11.9 59.8|serving=7;package=454|
sr_06996|06996|r|Gravy, CAMPBELL'S, au jus|8 1.7 0 0|serving (0.25 cup)=59|
sr_07001|07001|r|Barbecue loaf, pork, beef|173 15.8 8.9 6.4|serving (1 oz)=28;slice=23|
sr_07020|07020|r|Corned beef loaf, jellied|153 22.9 6.1 0|slice=28;serving (2 slices)=57|
sr_07056|07056|r|Peppered loaf, pork, beef|149 17.3 6.4 4.5|serving (3.52 slices)=100|
sr_07071|07071|r|Salami, dry or hard, pork|407 22.6 33.7 1.6|package=113;slice=10|
sr_07074|07074|r|Smoked link sausage, pork|309 12 28.2 0.9|link=68;link, little=16|
sr_07945|07945|r|Frankfurter, beef, heated|322 11.7 29.4 2.7|frankfurter=48;package=451|
sr_07971|07971|r|Bologna, meat and poultry|281 10.3 23.8 6.3|slice=33|
sr_07974|07974|r|Bacon, turkey, low sodium|253 13.3 20 4.8|serving=15|
sr_08546|08546|r|Rice and Wheat cereal bar|409 9.1 9.1 72.7|bar=22|
sr_09004|09004|r|Apples, raw, without skin|48 0.3 0.1 12.8|cup, slices=110;large=216|
sr_09038|09038|r|Avocados, raw, California|167 2 15.4 8.6|cup, pureed=230;fruit, without skin and seed=136|
sr_09053|09053|r|Blueberries, wild, frozen|57 0 0.2 13.9|cup, frozen=140|
sr_09175|09175|r|Mammy-apple, (mamey), raw|51 0.5 0.5 12.5|fruit, without refuse=846|
sr_09309|09309|r|Rhubarb, frozen, uncooked|21 0.6 0.1 5.1|cup, diced=137|
sr_10004|10004|r|Pork, fresh, backfat, raw|812 2.9 88.7 0|serving (1 oz)=28|
sr_11226|11226|r|Jerusalem-artichokes, raw|73 2 0 17.4|cup, slices=150|
sr_11258|11258|r|Mountain yam, hawaii, raw|67 1.3 0.1 16.3|serving (0.5 cup, cubes)=68;yam=420|
sr_11284|11284|r|Onions, dehydrated flakes|349 9 0.5 83.3|tablespoon=5;serving (0.25 cup)=14|
sr_11432|11432|r|Radishes, oriental, dried|271 7.9 0.7 63.4|cup=116|
sr_11667|11667|r|Seaweed, spirulina, dried|290 57.5 7.7 23.9|cup=112;tablespoon=7|
sr_11693|11693|r|Tomatoes, crushed, canned|32 1.6 0.3 7.3|serving (0.5 cup)=121|
sr_11698|11698|r|Chrysanthemum leaves, raw|24 3.4 0.6 3|cup, chopped=51;leaf=18|
sr_11969|11969|r|Broccoli, chinese, cooked|22 1.1 0.7 3.8|cup=88|
sr_12013|12013|r|Seeds, lotus seeds, dried|332 15.4 2 64.5|cup=32;serving (1 oz)=28|
sr_12129|12129|r|Nuts, ginkgo nuts, canned|111 2.3 1.6 22.1|cup=155;serving (1 oz)=28|
sr_12131|12131|r|Nuts, macadamia nuts, raw|718 7.9 75.8 13.8|cup, whole or halves=134;serving (1 oz)=28|
sr_12151|12151|r|Nuts, pistachio nuts, raw|560 20.2 45.3 27.2|cup=123;serving (1 oz)=28|
sr_14347|14347|r|Shake, fast food, vanilla|148 3.4 6.5 19.6|cup=166|
sr_15049|15049|r|Fish, mackerel, king, raw|105 20.3 2 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15062|15062|r|Fish, pike, northern, raw|88 19.3 0.7 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15073|15073|r|Fish, roughy, orange, raw|76 16.4 0.7 0|serving (3 oz)=85|
sr_15094|15094|r|Fish, shad, american, raw|197 16.9 13.8 0|serving (3 oz)=85;fillet=184|
sr_15099|15099|r|Fish, smelt, rainbow, raw|97 17.6 2.4 0|serving (3 oz)=85|
sr_16076|16076|r|Lupins, mature seeds, raw|371 36.2 9.7 40.4|cup=180|
sr_16144|16144|r|Lentils, pink or red, raw|358 23.9 2.2 63.1|cup=192|
sr_16201|16201|r|Campbell's Pork and Beans|108 4.6 1.2 19.2|serving (0.5 cup)=130;serving=130|
sr_16203|16203|r|PACE, Salsa Refried Beans|60 3.3 0 11.7|serving (0.5 cup)=120;serving=120|
sr_16238|16238|r|SILK Light Plain, soymilk|29 2.5 0.8 3.3|cup=243|
sr_16244|16244|r|SILK Unsweetened, soymilk|33 2.9 1.7 1.7|cup=243|
sr_16254|16254|r|SILK Raspberry soy yogurt|88 2.4 1.2 17.7|container=170|
sr_16257|16257|r|SILK Blueberry soy yogurt|88 2.4 1.2 17.1|container=170|
sr_18157|18157|r|Cookies, chocolate wafers|433 6.6 14.2 72.7|serving (1 oz)=28;cup, crumbs=112|
sr_18180|18180|r|Cookies, oatmeal, dry mix|462 6.5 19.2 67.3|serving (1 oz)=28;package=496|
sr_18384|18384|r|Bread, rice bran, toasted|264 9.7 5 47.3|serving (1 oz)=28;slice=25|
sr_18414|18414|r|Bread, raisin, unenriched|274 7.9 4.4 52.3|serving (1 oz)=28;slice, large=32|
sr_18428|18428|r|Crackers, wheat, low salt|473 8.6 20.6 64.9|serving (.5 oz)=14;cup, crushed=83|
sr_19172|19172|r|Gelatin desserts, dry mix|381 7.8 0 90.5|package=85;portion, amount to make=21|
sr_21140|21140|r|Side dishes, potato salad|114 1.5 6 13.5|serving (0.333 cup)=95|
sr_21249|21249|r|BURGER KING, french fries|280 3.2 12.5 38.7|small, serving=74;medium, serving=117|
sr_21251|21251|r|BURGER KING, Cheeseburger|286 14.6 14.8 23.7|item=133|
sr_21269|21269|r|TACO BELL, Nachos Supreme|223 6.2 12.5 21.4|serving=222|
sr_21341|21341|r|McDONALD'S, BIG BREAKFAST|285 10.2 19.4 17.5|item=269|
sr_27030|27030|r|PACE, Triple Pepper Salsa|47 3.1 0 9.4|serving=32;serving (2 tablespoon)=32|
sr_28043|28043|r|KEEBLER, ANIMALS, Cookies|450 5.6 14.2 75.3|package=40|
sr_28319|28319|r|Bagels, whole grain white|255 9.3 0 54.5|serving (0.5 piece, bagel)=43|
sr_31015|31015|r|PACE, Diced Green Chilies|27 0 0 6.7|serving (2 tablespoon)=30;serving=30|
sr_35137|35137|r|Cornmeal, yellow (Navajo)|384 9.9 5.9 72.9||
sr_35193|35193|r|Agave, cooked (Southwest)|135 1 0.3 32||
sr_42155|42155|r|Cheese, monterey, low fat|313 28.2 21.6 0.7|cup, diced=132;cup, shredded=113|
sr_42186|42186|r|Frozen yogurts, chocolate|127 3 3.6 21.6|cup=174|
sr_42303|42303|r|Cheese, muenster, low fat|271 24.7 17.6 3.5|cup, shredded=113|
sr_43114|43114|r|Vermicelli, made from soy|331 0.1 0.1 82.3|cup=140|
sr_43131|43131|r|Luncheon slices, meatless|189 17.8 11.1 4.4|slice, thin=14|
sr_43135|43135|r|Sandwich spread, meatless|149 8 9 9|tablespoon=15|
sr_43405|43405|r|Cheese, swiss, low sodium|374 28.4 27.4 3.4|slice=28|
sr_01002|01002|r|Butter, whipped, with salt|718 0.5 78.3 2.9|pat=4;tablespoon=9|
sr_01069|01069|r|Cream substitute, powdered|529 2.5 32.9 59.3|cup=94;teaspoon=2|
sr_01107|01107|r|Milk, human, mature, fluid|70 1 4.4 6.9|cup=246|
sr_01146|01146|r|Cheese, parmesan, shredded|415 37.9 27.3 3.4|tablespoon=5|
sr_04513|04513|r|Vegetable oil, palm kernel|862 0 100 0|tablespoon=14;cup=218|
sr_05152|05152|r|Guinea hen, meat only, raw|110 20.6 2.5 0|serving (3 oz)=85|
sr_05646|05646|r|Ostrich, inside strip, raw|127 23.7 2.9 0|serving=85;serving (1 oz)=28|
sr_06605|06605|r|PACE, Thick & Chunky Salsa|25 0 0 6.3|serving=32;serving (2 tablespoon)=32|
sr_06959|06959|r|Gravy, instant turkey, dry|409 11.7 14.7 57.6|serving=7;package=454|
sr_06999|06999|r|Gravy, CAMPBELL'S, chicken|51 0.8 2.7 5.9|serving (0.25 cup)=56;cup=226|
sr_07006|07006|r|Bockwurst, pork, veal, raw|301 14 25.9 3|sausage=91|
sr_07230|07230|r|OSCAR MAYER, Salami (hard)|368 25.9 28.7 1.6|serving=27;slice=9|
sr_07923|07923|r|Bratwurst, chicken, cooked|176 19.4 10.4 0|serving=84|
sr_07938|07938|r|Ham, honey, smoked, cooked|122 17.9 2.4 7.3|serving (1.94 oz)=55|
sr_07955|07955|r|Turkey sausage, fresh, raw|155 18.8 8.1 0.5|serving=57|
sr_09061|09061|r|Carissa, (natal-plum), raw|62 0.5 1.3 13.6|cup, slices=150;fruit, without skin and seeds=20|
sr_09145|09145|r|Java-plum, (jambolan), raw|60 0.7 0.2 15.6|cup=135;serving (3 fruit)=9|
sr_09449|09449|r|Nance, frozen, unsweetened|73 0.7 1.2 17|cup, without pits thawed=112;serving (3 fruit, without pits thawed)=10|
sr_10130|10130|r|Canadian bacon, unprepared|110 20.3 2.6 1.3|serving (3 oz)=85;serving (2 slices)=57|
sr_10132|10132|r|Pork, cured, feet, pickled|140 11.6 10 0|serving (1 oz)=28|
sr_11265|11265|r|Mushrooms, portabella, raw|22 2.1 0.4 3.9|cup, diced=86;piece, whole=84|
sr_11268|11268|r|Mushrooms, shiitake, dried|296 9.6 1 75.4|mushroom=4;serving (4 mushrooms)=15|
sr_11333|11333|r|Peppers, sweet, green, raw|20 0.9 0.2 4.6|cup, chopped=149;cup, sliced=92|
sr_11482|11482|r|Squash, winter, acorn, raw|40 0.8 0.1 10.4|cup, cubes=140;squash=431|
sr_11519|11519|r|Taro, cooked, without salt|142 0.5 0.1 34.6|cup, sliced=132|
sr_11846|11846|r|Pumpkin, canned, with salt|34 1.1 0.3 8.1|cup=245|
sr_15055|15055|r|Fish, mullet, striped, raw|117 19.4 3.8 0|serving (1 oz)=28;fillet=119|
sr_15078|15078|r|Fish, salmon, chinook, raw|179 19.9 10.4 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15085|15085|r|Fish, salmon, sockeye, raw|131 22.3 4.7 0|serving (1 oz)=28;serving (0.5 fillet)=198|
sr_16245|16245|r|SILK Very Vanilla, soymilk|53 2.5 1.7 7.8|cup=243|
sr_16253|16253|r|SILK Strawberry soy yogurt|94 2.4 1.2 18.2|container=170|
sr_17158|17158|r|Game meat, boar, wild, raw|122 21.5 3.3 0|serving (1 oz)=28|
sr_18114|18114|r|Cake, gingerbread, dry mix|437 4.4 13.8 74.6|serving (1 oz)=28;package=411|
sr_18191|18191|r|Cookies, raisin, soft-type|401 4.1 13.6 68|serving (1 oz)=28;cookie=15|
sr_18385|18385|r|Bread, wheat germ, toasted|293 10.7 3.3 54.3|serving (1 oz)=28;slice=25|
sr_19088|19088|r|Ice creams, vanilla, light|180 4.8 4.8 29.5|serving=76|
sr_19198|19198|r|Puddings, tapioca, dry mix|369 0.1 0.1 94.3|package=92;portion, amount to make=23|
sr_20127|20127|r|Spaghetti, spinach, cooked|130 4.6 0.6 26.2|cup=140|
sr_20648|20648|r|Sorghum flour, whole-grain|359 8.4 3.3 76.6|cup=121|
sr_21018|21018|r|Fast foods, egg, scrambled|212 13.8 16.2 2.1|serving (2 eggs)=96|
sr_21139|21139|r|Fast foods, potato, mashed|89 1.7 2.8 14.7|cup=242|
sr_21141|21141|r|BURGER KING, Vanilla Shake|168 3.2 8.7 19|cup=198;small=298|
sr_21310|21310|r|McDONALD'S, Barbeque Sauce|165 1.6 1.2 36.9|package=28|
sr_21421|21421|r|KFC, Crispy Chicken Strips|274 20.3 15.4 13.7|strip=47|
sr_22951|22951|r|SWANSON, Chicken A La King|71 4.7 4 4|can=298|
sr_25046|25046|r|Snacks, bagel chips, plain|451 12.3 15.1 66.4|serving (1 oz)=28;bag=175|
sr_27048|27048|r|Sauce, steak, tomato based|95 1.3 0.2 22|serving (2 tablespoon)=34|
sr_27065|27065|r|Dip, bean, original flavor|119 5.4 3.7 15.9|serving (2 tablespoon)=36;container=259|
sr_28046|28046|r|KEEBLER, ANIMALS, Crackers|450 5.6 14.2 75.3|serving (8 crackers)=29|
sr_28205|28205|r|MOTHER'S, Macaroon Cookies|552 6.1 34.1 55.7|serving (2 cookies)=31|
sr_35140|35140|r|Bread, kneel down (Navajo)|195 4.3 2.2 39.5|serving (1 oz)=28|
sr_36615|36615|r|DENNY'S, top sirloin steak|182 28.9 7.3 0.1|steak=107|
sr_42178|42178|r|Mayonnaise, made with tofu|322 6 31.8 3.1|tablespoon=15;cup=240|
sr_42179|42179|r|Frankfurter, beef, low fat|233 12 9.5 1.6|frankfurter=57;cup, sliced=151|
sr_42304|42304|r|Cheese, mozzarella, nonfat|141 31.7 0 3.5|cup, shredded=113|
sr_01108|01108|r|Milk, indian buffalo, fluid|97 3.8 6.9 5.2|cup=244|
sr_01157|01157|r|Cheese, goat, semisoft type|364 21.6 29.8 0.1|serving (1 oz)=28|
sr_01228|01228|r|Cheese, fresh, queso fresco|299 18.1 23.8 3|cup, crumbled=122|
sr_01229|01229|r|Cheese, white, queso blanco|310 20.4 24.3 2.5|cup, crumbled=118|
sr_01302|01302|r|Light ice cream, Creamsicle|165 1.5 3.1 32.8||
sr_05171|05171|r|Turkey, whole, giblets, raw|124 18.2 5.1 0.1|serving (3 oz)=85;giblets=157|
sr_05645|05645|r|Ostrich, inside leg, cooked|141 29 1.9 0|serving=85|
sr_05649|05649|r|Ostrich, outside strip, raw|120 23.4 2.2 0|serving=85;serving (1 oz)=28|
sr_06151|06151|r|Sauce, plum, ready-to-serve|184 0.9 1 42.8|tablespoon=19;cup=305|
sr_06179|06179|r|Sauce, fish, ready-to-serve|35 5.1 0 3.6|tablespoon=18|
sr_06322|06322|r|Gravy, CAMPBELL'S, mushroom|34 0 1.7 5.1|serving (0.25 cup)=59|
sr_06597|06597|r|PACE, Chipotle Chunky Salsa|25 0 0 6.3|serving=32;serving (2 tablespoon)=32|
sr_06598|06598|r|PACE, Cilantro Chunky Salsa|25 0 0 6.3|serving=32;serving (2 tablespoon)=32|
sr_06602|06602|r|PACE, Organic Picante Sauce|25 0 0 6.3|serving=32;serving (2 tablespoon)=32|
sr_07015|07015|r|Brotwurst, pork, beef, link|323 14.3 27.8 3|link=70|
sr_07022|07022|r|Frankfurter, beef, unheated|316 11.2 28.3 3.4|frankfurter=50;package=446|
sr_07032|07032|r|Ham and cheese loaf or roll|241 13.6 18.7 4|slice=28;serving (2 slices)=57|
sr_07036|07036|r|Sausage, Italian, pork, raw|346 14.3 31.3 0.7|link=113|
sr_07053|07053|r|Pate, chicken liver, canned|201 13.5 13.1 6.6|tablespoon=13;serving (1 oz)=28|
sr_07073|07073|r|Sandwich spread, pork, beef|235 7.7 17.3 11.9|tablespoon=15;serving (1 oz)=28|
sr_07201|07201|r|OSCAR MAYER, Bologna (beef)|316 11.1 29.1 2.5|serving=28|
sr_08100|08100|r|Cereals, CREAM OF RICE, dry|370 6.3 0.5 82.4|serving (0.25 cup)=45|
sr_09035|09035|r|Apricots, frozen, sweetened|98 0.7 0.1 25.1|cup=242|
sr_09060|09060|r|Carambola, (starfruit), raw|31 1 0.3 6.7|cup, cubes=132;cup, sliced=108|
sr_09264|09264|r|Persimmons, japanese, dried|274 1.4 0.6 73.4|fruit, without refuse=34|
sr_09404|09404|r|Grapefruit juice, pink, raw|39 0.5 0.1 9.2|cup=247|
sr_10165|10165|r|Pork, cured, salt pork, raw|748 5.1 80.5 0|serving (1 oz)=28;serving (8 oz)=227|
sr_10857|10857|r|HORMEL Canadian Style Bacon|122 16.9 4.9 1.9|serving=56|
sr_11130|11130|r|Carrots, frozen, unprepared|36 0.8 0.5 7.9|serving (0.5 cup, slices)=64;package=284|
sr_11157|11157|r|Chrysanthemum, garland, raw|24 3.4 0.6 3|cup=25;stem=14|
sr_11211|11211|r|Edamame, frozen, unprepared|109 11.2 4.7 7.6|cup=118;package=432|
sr_11239|11239|r|Mushrooms, Chanterelle, raw|38 1.5 0.5 6.9|cup=54;piece=5|
sr_11566|11566|r|Turnips, frozen, unprepared|16 1 0.2 2.9|serving (0.333 package, mashed)=94;package, mashed=284|
sr_11587|11587|r|Vinespinach, (basella), raw|19 1.8 0.3 3.4||
sr_11637|11637|r|Radishes, white icicle, raw|14 1.1 0.1 2.6|serving (0.5 cup, slices)=50;radish=17|
sr_11656|11656|r|Corn pudding, home prepared|131 4.4 5 17|cup=250;serving (0.667 cup)=167|
sr_11676|11676|r|Radish seeds, sprouted, raw|43 3.8 2.5 3.6|cup=38|
sr_11951|11951|r|Peppers, sweet, yellow, raw|27 1 0.2 6.3|pepper, large=186;serving (10 strips)=52|
sr_11953|11953|r|Squash, zucchini, baby, raw|21 2.7 0.4 3.1|large=16;medium=11|
sr_12060|12060|r|Nuts, acorn flour, full fat|501 7.5 30.2 54.7|serving (1 oz)=28|
sr_12154|12154|r|Nuts, walnuts, black, dried|619 24.1 59.3 9.6|cup, chopped=125;tablespoon=8|
sr_12169|12169|r|Seeds, sesame butter, paste|586 18.1 50.9 24.1|tablespoon=16|
sr_14287|14287|r|Beverages, Lemonade, powder|376 0 1.1 97.6|serving=18;cup=218|
sr_14412|14412|r|Beverages, water, tap, well|0 0 0 0|cup=237;serving=237|
sr_15024|15024|r|Fish, drum, freshwater, raw|119 17.5 4.9 0|serving (3 oz)=85;fillet=198|
sr_15043|15043|r|Fish, herring, Pacific, raw|195 16.4 13.9 0|serving (3 oz)=85;fillet=184|
sr_15068|15068|r|Fish, pompano, florida, raw|164 18.5 9.5 0|serving (1 oz)=28;fillet=112|
sr_15129|15129|r|Fish, turbot, european, raw|95 16.1 3 0|serving (3 oz)=85;serving (0.5 fillet)=204|
sr_15164|15164|r|Mollusks, mussel, blue, raw|86 11.9 2.2 3.7|cup=150;serving (1 oz)=28|
sr_16005|16005|r|Beans, baked, home prepared|155 5.5 5.2 21.6|cup=253|
sr_16108|16108|r|Soybeans, mature seeds, raw|446 36.5 19.9 30.2|cup=186|
sr_16161|16161|r|MORI-NU, Tofu, silken, soft|55 4.8 2.7 2.9|slice=84|
sr_16162|16162|r|MORI-NU, Tofu, silken, firm|62 6.9 2.7 2.4|slice=84|
sr_16239|16239|r|SILK Light Vanilla, soymilk|33 2.5 0.8 4.1|cup=243|
sr_16261|16261|r|SILK French Vanilla Creamer|133 0 6.7 20|tablespoon=15|
sr_17338|17338|r|Game meat, elk, ground, raw|172 21.8 8.8 0||
sr_17434|17434|r|Veal, seam fat only, cooked|505 11.2 50.2 2.1||
sr_18021|18021|r|Bread, boston brown, canned|195 5.2 1.5 43.3|serving (1 oz)=28;slice=45|
sr_18053|18053|r|Bread, reduced-calorie, rye|203 9.1 2.9 40.5|serving (1 oz)=28;slice=23|
sr_18275|18275|r|Muffins, blueberry, dry mix|293 3.5 3.3 61|serving=43;package, mix + drained berries=356|
sr_18281|18281|r|Muffins, corn, toaster-type|346 5.3 11.3 57.9|serving (1 oz)=28;muffin, toaster=33|
sr_18339|18339|r|Popovers, dry mix, enriched|371 10.4 4.3 71|serving (1 oz)=28;package=170|
sr_19061|19061|r|Snacks, trail mix, tropical|442 6.3 17.1 65.6|cup=140;serving (1 oz)=28|
sr_19071|19071|r|Candies, carob, unsweetened|540 8.2 31.4 56.3|serving (1 oz)=28;bar=87|
sr_19119|19119|r|Candies, NESTLE, CHUNKY Bar|475 7.5 27.5 60|serving=40|
sr_19312|19312|r|Pie fillings, apple, canned|100 0.1 0.1 26.1|serving (0.125 can)=74;serving=85|
sr_19351|19351|r|Syrups, corn, high-fructose|281 0 0 76|cup=310;tablespoon=19|
sr_19365|19365|r|Toppings, marshmallow cream|322 0.8 0.3 79|serving (1 oz)=28;jar=198|
sr_19719|19719|r|Jams and preserves, apricot|242 0.7 0.2 64.4|tablespoon=20;packet=14|
sr_20109|20109|r|Noodles, egg, dry, enriched|384 14.2 4.4 71.3|cup=38;serving (2 oz)=57|
sr_20113|20113|r|Noodles, chinese, chow mein|475 8.1 15.4 72.8|serving (0.5 cup, dry)=28;serving (1.5 oz)=43|
sr_21032|21032|r|Fast foods, sundae, caramel|196 4.7 6 31.8|sundae=155|
sr_21143|21143|r|CHICK-FIL-A, Chick-n-Strips|228 21.4 11.2 10.4|strip=50;serving=201|
sr_21234|21234|r|McDONALD'S, QUARTER POUNDER|244 14.1 11.6 22.2|item=171|
sr_21256|21256|r|BURGER KING, Chicken Strips|292 18.2 15.3 20.5|strip=36;serving=173|
sr_21324|21324|r|McDONALD'S, Baked Apple Pie|323 3.1 15.7 43.6|serving (2.7 oz)=77|
sr_21340|21340|r|McDONALD'S, Sausage Burrito|277 11.1 15.6 23|burrito=109|
sr_21361|21361|r|McDONALD'S, Sausage Biscuit|376 9.6 25.4 27.2|item=117|
sr_22962|22962|r|LEAN POCKETS, Ham N Cheddar|230 10.3 6.5 32.5|hot pocket=127;each=129|
sr_27046|27046|r|Sauce, duck, ready-to-serve|245 0.4 0.1 60.6|serving (2 tablespoon)=33|
sr_28030|28030|r|GIRL SCOUTS, Chalet Cookies|478 4.2 19.1 72.3|serving (3 cookies)=36|
sr_28032|28032|r|GIRL SCOUTS, Samoas Cookies|489 3.5 25.8 64.1|serving (2 cookies)=29|
sr_28232|28232|r|MURRAY, Vanilla Sugar Wafer|527 3.9 25.7 70|serving (5 cookies)=28|
sr_35048|35048|r|Stew, moose (Alaska Native)|55 6.6 0.5 6||
sr_35084|35084|r|Oil, walrus (Alaska Native)|900 0 100 0||
sr_35148|35148|r|Stew, steamed corn (Navajo)|112 8.8 3.8 10.8||
sr_36044|36044|r|ON THE BORDER, Mexican rice|195 3.6 4.9 34.2|cup=114|
sr_36607|36607|r|CRACKER BARREL, steak fries|255 3.3 13.2 30.9|serving=198|
sr_42231|42231|r|Oil, flaxseed, cold pressed|884 0.1 100 0|tablespoon=14;cup=218|
sr_43282|43282|r|Quail, cooked, total edible|227 25.1 14.1 0|serving (1 oz)=28|
sr_43541|43541|r|Ice creams, chocolate, rich|251 4.7 17 19.8|cup=148|
sr_01052|01052|r|Cream, fluid, light whipping|292 2.2 30.9 3|cup, whipped=120|
sr_01072|01072|r|Dessert topping, pressurized|264 1 22.3 16.1|cup=70;tablespoon=4|
sr_01138|01138|r|Egg, duck, whole, fresh, raw|185 12.8 13.8 1.5|egg=70|
sr_01165|01165|r|Cheese, mexican, queso anejo|373 21.4 30 4.6|cup, crumbled=132;serving (1 oz)=28|
sr_01287|01287|r|Yogurt, Greek, plain, lowfat|73 10 1.9 3.9|container=200|
sr_01303|01303|r|Cream, half and half, lowfat|72 3.3 5 3.3||
sr_02024|02024|r|Spices, mustard seed, ground|508 26.1 36.2 28.1|teaspoon=2;tablespoon=6|
sr_02073|02073|r|PACE, Dry Taco Seasoning Mix|188 0 0 56.3|serving (2 tablespoon)=5|
sr_05153|05153|r|Pheasant, raw, meat and skin|181 22.7 9.3 0|serving (3 oz)=85|
sr_05656|05656|r|Ostrich, tip trimmed, cooked|145 28.5 2.6 0|serving=85|
sr_05662|05662|r|Ground turkey, fat free, raw|112 23.6 2 0|patty=85;serving (1 oz)=28|
sr_06076|06076|r|Soup, beef broth, cubed, dry|170 17.3 4 16.1|cube=4|
sr_06122|06122|r|Gravy, mushroom, dry, powder|328 10 4 64.7|cup=21|
sr_06127|06127|r|Gravy, unspecified type, dry|344 13 8 58|cup=25|
sr_06165|06165|r|Sauce, homemade, white, thin|105 3.8 6.7 7.4|cup=250;serving (0.5 cup)=125|
sr_06621|06621|r|SMART SOUP, Greek Minestrone|40 1.7 0.5 8.4|serving (10 oz)=283|
sr_06720|06720|r|Sauce, cheese sauce mix, dry|438 7.7 18.3 60.5||
sr_07003|07003|r|Beerwurst, beer salami, pork|238 14.2 18.8 2.1|slice=23|
sr_07925|07925|r|Pastrami, beef, 98% fat-free|95 19.6 1.2 1.5|serving=57|
sr_07929|07929|r|Sausage, turkey, hot, smoked|158 15.1 8.8 4.7|serving (2 oz)=56|
sr_07959|07959|r|Bologna, chicken, pork, beef|272 11.3 22.7 5.6|serving=28;slice=28|
sr_09128|09128|r|Grapefruit juice, white, raw|39 0.5 0.1 9.2|cup=247|
sr_09301|09301|r|Rambutan, canned, syrup pack|82 0.7 0.2 20.9|cup, drained=150;cup=214|
sr_09452|09452|r|Orange Pineapple Juice Blend|51 0.4 0.1 12.2|cup=246|
sr_09503|09503|r|Apples, raw, gala, with skin|57 0.3 0.1 13.7|cup, sliced=109;large=200|
sr_09504|09504|r|Apples, raw, fuji, with skin|63 0.2 0.2 15.2|cup, sliced=109;large=236|
sr_10158|10158|r|USDA Commodity, pork, canned|196 19.4 13 0.6|serving (3 oz)=85;can=815|
sr_11001|11001|r|Alfalfa seeds, sprouted, raw|23 4 0.7 2.1|cup=33;tablespoon=3|
sr_11237|11237|r|Kanpyo, (dried gourd strips)|258 8.6 0.6 65|strip=6;serving (0.5 cup)=27|
sr_11251|11251|r|Lettuce, cos or romaine, raw|17 1.2 0.3 3.3|cup, shredded=47;leaf, inner=6|
sr_11263|11263|r|Mushrooms, white, stir-fried|26 3.6 0.3 4|cup, sliced=108|
sr_11475|11475|r|Squash, summer, scallop, raw|18 1.2 0.2 3.8|cup, slices=130|
sr_11489|11489|r|Squash, winter, hubbard, raw|40 2 0.5 8.7|cup, cubes=116|
sr_11514|11514|r|Sweet potato, canned, mashed|101 2 0.2 23.2|cup=255;can=496|
sr_11819|11819|r|Peppers, hot chili, red, raw|40 1.9 0.4 8.8|pepper=45;serving (0.5 cup, chopped or diced)=75|
sr_11928|11928|r|Tree fern, cooked, with salt|40 0.3 0.1 10.8|frond=31;serving (0.5 cup, chopped or diced)=71|
sr_11992|11992|r|Mushrooms, white, microwaved|35 3.9 0.5 6||
sr_12001|12001|r|Seeds, breadfruit seeds, raw|191 7.4 5.6 29.2|serving (1 oz)=28|
sr_12033|12033|r|Seeds, sesame flour, low-fat|333 50.1 1.8 35.5|serving (1 oz)=28|
sr_13047|13047|r|Beef, grass-fed, ground, raw|198 19.4 12.7 0|serving=85|
sr_13166|13166|r|USDA Commodity, beef, canned|246 20.5 17.6 0|serving=45;can=801|
sr_14192|14192|r|Beverages, Cocoa mix, powder|398 6.7 4 83.7|serving=28|
sr_14250|14250|r|Beverages, AMBER, hard cider|56 0 0 5.9|cup=237|
sr_14625|14625|r|Beverages, Energy drink, AMP|46 0.3 0.1 12.1|serving=240|
sr_15001|15001|r|Fish, anchovy, european, raw|131 20.4 4.8 0|serving (3 oz)=85|
sr_15020|15020|r|Fish, croaker, Atlantic, raw|104 17.8 3.2 0|fillet=79;serving (3 oz)=85|
sr_15039|15039|r|Fish, herring, Atlantic, raw|158 18 9 0|serving (1 oz)=28;fillet=184|
sr_15051|15051|r|Fish, mackerel, spanish, raw|139 19.3 6.3 0|serving (3 oz)=85;fillet=187|
sr_15065|15065|r|Fish, pollock, Atlantic, raw|92 19.4 1 0|serving (3 oz)=85;serving (0.5 fillet)=193|
sr_15139|15139|r|Crustaceans, crab, blue, raw|87 18.1 1.1 0|serving (3 oz)=85;crab=21|
sr_15193|15193|r|Fish, cusk, cooked, dry heat|112 24.4 0.9 0|fillet=95;serving (3 oz)=85|
sr_15198|15198|r|Fish, ling, cooked, dry heat|111 24.4 0.8 0|serving (3 oz)=85;fillet=151|
sr_15213|15213|r|Fish, scup, cooked, dry heat|135 24.2 3.5 0|fillet=50;serving (3 oz)=85|
sr_15216|15216|r|Fish, spot, cooked, dry heat|158 23.7 6.3 0|fillet=50;serving (3 oz)=85|
sr_16078|16078|r|Mothbeans, mature seeds, raw|343 22.9 1.6 61.5|cup=196|
sr_16116|16116|r|Soy flour, full-fat, roasted|439 38.1 21.9 30.4|cup, stirred=85|
sr_16149|16149|r|Peanut spread, reduced sugar|650 24.8 54.9 14.2|serving (2 tablespoon)=31|
sr_16256|16256|r|SILK Black Cherry soy yogurt|88 2.4 1.2 17.1|container=170|
sr_17180|17180|r|Game meat, rabbit, wild, raw|114 21.8 2.3 0|serving (1 oz)=28|
sr_17343|17343|r|Game meat, deer, ground, raw|157 21.8 7.1 0|patty=85;serving (1 oz)=28|
sr_17431|17431|r|Veal, external fat only, raw|503 8.9 51.6 0.9||
sr_18045|18045|r|Bread, pumpernickel, toasted|275 9.5 3.4 52.2|serving (1 oz)=28;slice=29|
sr_18219|18219|r|Crackers, matzo, whole-wheat|351 13.1 1.5 78.9|serving (.5 oz)=14;matzo=28|
sr_18220|18220|r|Crackers, melba toast, plain|390 12.1 3.2 76.6|serving (.5 oz)=14;cup, pieces=30|
sr_18222|18222|r|Crackers, melba toast, wheat|374 12.9 2.3 76.4|serving (.5 oz)=14;toast=5|
sr_18226|18226|r|Crackers, rye, wafers, plain|334 9.6 0.9 80.4|serving (.5 oz)=14;cup, crushed=61|
sr_18266|18266|r|English muffins, whole-wheat|203 8.8 2.1 40.4|serving (1 oz)=28;muffin=66|
sr_18284|18284|r|Muffins, wheat bran, dry mix|396 7.1 12 73|serving (1 oz)=28;package=198|
sr_18434|18434|r|Crackers, cheese, low sodium|503 10.1 25.3 58.2|serving (.5 oz)=14;cup, Cheez-its=62|
sr_18453|18453|r|Cake, yellow, light, dry mix|404 4.7 5.5 84.1|serving (1 oz)=28;package=524|
sr_18950|18950|r|Crackers, wheat, reduced fat|444 9.3 13.4 71.5|serving=29;cracker=2|
sr_19075|19075|r|Candies, CARAMELLO Candy Bar|462 6.2 21.2 63.8|bar=35|
sr_19114|19114|r|Ice creams, chocolate, light|187 5 7.2 25.7|serving=68;unit=100|
sr_19310|19310|r|Pectin, unsweetened, dry mix|325 0.3 0.3 90.4|package=50|
sr_19314|19314|r|Pie fillings, canned, cherry|115 0.4 0.1 28|serving (0.125 can)=74;can=595|
sr_20011|20011|r|Buckwheat flour, whole-groat|335 12.6 3.1 70.6|cup=120|
sr_20036|20036|r|Rice, brown, long-grain, raw|367 7.5 3.2 76.3|cup=185|
sr_20070|20070|r|Triticale flour, whole-grain|338 13.2 1.8 73.1|cup=130|
sr_20114|20114|r|Noodles, japanese, soba, dry|336 14.4 0.7 74.6|serving (2 oz)=57|
sr_20320|20320|r|Cornmeal, whole-grain, white|362 8.1 3.6 76.9|cup=122|
sr_21321|21321|r|McDONALD'S, Hotcakes (plain)|228 6 5.8 38.3|serving (3 hotcakes)=149|
sr_21336|21336|r|McDONALD'S, Hot Fudge Sundae|186 4.1 5.9 30.1|item=179|
sr_21358|21358|r|McDONALD'S, Sausage McMUFFIN|333 12.7 21.1 24.5|item=115|
sr_25068|25068|r|Snack, BALANCE, original bar|415 28 12 48.7||
sr_28215|28215|r|MURRAY, JACKS Vanilla Wafers|438 4.8 11.9 78.1|serving (9 cookies)=32|
sr_28305|28305|r|Pancakes, plain, reduced fat|269 5.7 1.9 57.3|serving=105|
sr_28389|28389|r|PEPPERIDGE FARM, White Bread|280 0 5.1 50.2|serving=45|
sr_31007|31007|r|HEALTHY REQUEST Tomato juice|21 0.8 0 4.5|cup=243;serving=243|
sr_31034|31034|r|Peppers, hot pickled, canned|22 0.8 0.4 4.6|serving (0.25 cup, drained)=34|
sr_35028|35028|r|Cockles, raw (Alaska Native)|79 13.5 0.7 4.7||
sr_35138|35138|r|Squash, Indian, raw (Navajo)|26 0.5 0.2 5.6||
sr_35184|35184|r|Smelt, dried (Alaska Native)|386 56.2 17.9 0||
sr_35187|35187|r|Tennis Bread, plain (Apache)|258 9 1.1 53.3||
sr_35207|35207|r|Pinon Nuts, roasted (Navajo)|541 7.4 34.1 51.1||
sr_36045|36045|r|ON THE BORDER, refried beans|144 7.3 5 17.5|cup=135|
sr_36612|36612|r|DENNY'S, golden fried shrimp|319 13.9 20 20.9|piece=16;serving=100|
sr_43340|43340|r|Cheese, parmesan, low sodium|451 41.6 30 3.7|cup, grated=100;tablespoon=5|
sr_43382|43382|r|Cranberry juice, unsweetened|46 0.4 0.1 12.2|cup=253|
sr_44005|44005|r|Oil, corn, peanut, and olive|884 0 100 0|tablespoon=14;teaspoon=5|
sr_01139|01139|r|Egg, goose, whole, fresh, raw|185 13.9 13.3 1.4|egg=144|
sr_01140|01140|r|Egg, quail, whole, fresh, raw|158 13.1 11.1 0.4|egg=9|
sr_01161|01161|r|Cheese substitute, mozzarella|248 11.5 12.2 23.7|cup, shredded=113;serving (1 oz)=28|
sr_01227|01227|r|Cheese, dry white, queso seco|325 24.5 24.4 2|cup, grated=97|
sr_01267|01267|r|Cheese, mexican, queso cotija|366 20 30 4|serving (2 teaspoon)=5|
sr_01289|01289|r|Kefir, lowfat, plain, LIFEWAY|41 3.8 0.9 4.5||
sr_02012|02012|r|Spices, coriander leaf, dried|279 21.9 4.8 52.1|teaspoon=1;tablespoon=2|
sr_04042|04042|r|Oil, peanut, salad or cooking|884 0 100 0|tablespoon=14;cup=216|
sr_05137|05137|r|Chicken, capons, giblets, raw|130 18.3 5.2 1.4|giblets=115|
sr_05156|05156|r|Pheasant, leg, meat only, raw|134 22.2 4.3 0|leg, bone and skin removed=107|
sr_05159|05159|r|Quail, breast, meat only, raw|123 22.6 3 0|serving (3 oz)=85|
sr_05167|05167|r|Turkey, whole, meat only, raw|112 22.6 1.9 0.1|serving (3 oz)=85|
sr_05324|05324|r|Chicken patty, frozen, cooked|287 14.9 19.6 12.8|patty=60|
sr_05647|05647|r|Ostrich, inside strip, cooked|164 29.4 4.3 0|serving=85|
sr_06167|06167|r|Sauce, homemade, white, thick|186 4 13.8 11.6|cup=250;serving (0.5 cup)=125|
sr_06176|06176|r|Sauce, oyster, ready-to-serve|51 1.4 0.3 10.9|tablespoon=18|
sr_06930|06930|r|Sauce, cheese, ready-to-serve|174 6.7 13.3 6.8|serving (0.25 cup)=63|
sr_06969|06969|r|Potato soup, instant, dry mix|343 9.2 3.1 76.1|serving=39|
sr_07004|07004|r|Sausage, Berliner, pork, beef|230 15.3 17.2 2.6|slice=23;serving (1 oz)=28|
sr_07067|07067|r|Poultry salad sandwich spread|200 11.6 13.5 7.4|tablespoon=13;serving (1 oz)=28|
sr_07069|07069|r|Salami, cooked, beef and pork|336 21.9 25.9 2.4|slice, round=12|
sr_09147|09147|r|Jujube, Chinese, fresh, dried|281 4.7 0.5 72.5||
sr_09163|09163|r|Blueberries, dried, sweetened|317 2.5 2.5 80|serving (0.25 cup)=40|
sr_09321|09321|r|Sugar-apples, (sweetsop), raw|94 2.1 0.3 23.6|cup, pulp=250;fruit=155|
sr_09420|09420|r|Jackfruit, canned, syrup pack|92 0.4 0.1 23.9|cup, drained=178|
sr_09448|09448|r|Nance, canned, syrup, drained|95 0.6 1.3 22.8|serving (3 fruit, without pits)=11|
sr_11018|11018|r|Asparagus, frozen, unprepared|24 3.2 0.2 4.1|serving (4 spears)=58;package=284|
sr_11084|11084|r|Beets, canned, drained solids|31 0.9 0.1 7.2|cup, diced=157;cup, shredded=195|
sr_11350|11350|r|Pokeberry shoots, (poke), raw|23 2.6 0.4 3.7|cup=160|
sr_11424|11424|r|Pumpkin, canned, without salt|34 1.1 0.3 8.1|cup=245|
sr_11962|11962|r|Peppers, hot chile, sun-dried|324 10.6 5.8 69.9|cup=37;pepper=1|
sr_11964|11964|r|Nopales, cooked, without salt|15 1.4 0.1 3.3|cup=149;pad=29|
sr_11972|11972|r|Lemon grass (citronella), raw|99 1.8 0.5 25.3|cup=67;tablespoon=5|
sr_11980|11980|r|Peppers, chili, green, canned|21 0.7 0.3 4.6|cup=139|
sr_12093|12093|r|Nuts, chestnuts, chinese, raw|224 4.2 1.1 49.1|serving (1 oz)=28|
sr_12170|12170|r|Seeds, sesame flour, high-fat|526 30.8 37.1 26.6|serving (1 oz)=28|
sr_15025|15025|r|Fish, eel, mixed species, raw|184 18.4 11.7 0|serving (3 oz)=85;fillet=204|
sr_15038|15038|r|Fish, halibut, Greenland, raw|186 14.4 13.8 0|serving (3 oz)=85;serving (0.5 fillet)=204|
sr_15046|15046|r|Fish, mackerel, Atlantic, raw|205 18.6 13.9 0|fillet=112;serving (3 oz)=85|
sr_15072|15072|r|Fish, roe, mixed species, raw|143 22.3 6.4 1.5|tablespoon=14;serving (1 oz)=28|
sr_15081|15081|r|Fish, salmon, coho, wild, raw|146 21.6 5.9 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15134|15134|r|Fish, wolffish, Atlantic, raw|96 17.5 2.4 0|serving (3 oz)=85;serving (0.5 fillet)=153|
sr_15144|15144|r|Crustaceans, crab, queen, raw|90 18.5 1.2 0|serving (3 oz)=85|
sr_16080|16080|r|Mung beans, mature seeds, raw|347 23.9 1.2 62.6|cup=207;tablespoon=13|
sr_16128|16128|r|Tofu, dried-frozen (koyadofu)|477 52.5 30.3 10|piece=17|
sr_16240|16240|r|SILK Light Chocolate, soymilk|49 2.1 0.6 9.1|cup=243|
sr_16279|16279|r|HOUSE FOODS Premium Soft Tofu|59 6.4 2.7 2.2|serving (2 oz)=56;serving (3 oz)=84|
sr_16281|16281|r|HOUSE FOODS Premium Firm Tofu|85 10.9 4.2 1|serving (2 oz)=56;serving (3 oz)=84|
sr_17143|17143|r|Veal, ground, cooked, broiled|172 24.4 7.6 0|serving (3 oz)=85|
sr_17149|17149|r|Bison, ground, grass-fed, raw|146 20.2 7.2 0.1|patty=85;serving (1 oz)=28|
sr_18055|18055|r|Bread, reduced-calorie, wheat|217 13.3 2.9 42.5|serving (1 oz)=28;slice=21|
sr_18057|18057|r|Bread, reduced-calorie, white|207 8.7 2.5 44.3|serving (1 oz)=28;slice=23|
sr_18372|18372|r|Leavening agents, baking soda|0 0 0 0|teaspoon=5;serving (0.5 teaspoon)=2|
sr_18447|18447|r|Popovers, dry mix, unenriched|371 10.4 4.3 71|serving (1 oz)=28;package=170|
sr_18965|18965|r|Crackers, cheese, reduced fat|418 10 11.7 68.2|serving=30|
sr_19013|19013|r|Snacks, fruit leather, pieces|359 1 2.7 82.8|serving (1 oz)=28;package=27|
sr_19065|19065|r|Candies, ALMOND JOY Candy Bar|479 4.1 26.9 59.5|package=49;bar, snack size=19|
sr_19098|19098|r|Candies, 5TH AVENUE Candy Bar|482 8.8 24 62.7|bar=56;bar, snack size=16|
sr_19129|19129|r|Syrups, table blends, pancake|234 0 0 61.5|cup=314;tablespoon=20|
sr_19151|19151|r|Candies, REESE'S PIECES Candy|497 12.5 24.8 59.9|serving (0.25 cup)=47;serving (10 pieces)=8|
sr_19348|19348|r|Syrups, chocolate, fudge-type|350 4.6 8.9 62.9|cup=304;serving (2 tablespoon)=38|
sr_19858|19858|r|Candies, sugar-coated almonds|474 10 17.9 68.3|piece=4|
sr_19867|19867|r|Ice creams, vanilla, fat free|138 4.5 0 30.1|serving (0.5 cup)=67|
sr_19923|19923|r|Candies, HERSHEYS, PAYDAY Bar|490 13.4 25 52.9||
sr_20020|20020|r|Cornmeal, whole-grain, yellow|362 8.1 3.6 76.9|cup=122|
sr_20061|20061|r|Rice flour, white, unenriched|366 6 1.4 80.1|cup=158|
sr_20091|20091|r|Pasta, gluten-free, corn, dry|357 7.5 2.1 79.3|cup=105;serving (2 oz)=57|
sr_20116|20116|r|Noodles, japanese, somen, dry|356 11.4 0.8 74.1|serving (2 oz)=57|
sr_20139|20139|r|Wheat, KAMUT khorasan, cooked|132 5.7 0.8 27.6|cup=172|
sr_20409|20409|r|Noodles, egg, dry, unenriched|384 14.2 4.4 71.3|cup=38|
sr_21002|21002|r|Fast foods, biscuit, with egg|274 8.5 16.2 23.5|biscuit=136|
sr_21008|21008|r|Fast foods, biscuit, with ham|342 11.9 16.3 38.8|biscuit=162|
sr_21248|21248|r|WENDY'S, Frosty Dairy Dessert|132 3.5 2.6 23.6|junior=113;small=227|
sr_21309|21309|r|McDONALD'S, Chicken McNUGGETS|302 15.8 19.8 15.1|serving (4 pieces)=64;serving (6 pieces)=95|
sr_21313|21313|r|McDONALD'S, Hot Mustard Sauce|190 2.6 7.3 29.1|package=28|
sr_21334|21334|r|McDONALD'S, Strawberry Sundae|158 3.2 4 28.1|item=178|
sr_21526|21526|r|CHICK-FIL-A, chicken sandwich|249 16.3 11.2 20.9|sandwich=187|
sr_22528|22528|r|Turkey Pot Pie, frozen entree|176 6.5 8.8 17.7|serving=397|
sr_28036|28036|r|GIRL SCOUTS, Trefoils Cookies|498 5.7 22.9 68|serving (5 cookies)=33|
sr_28109|28109|r|KEEBLER, Iced Oatmeal Cookies|467 6.5 18.3 69.5|serving (2 cookies)=29|
sr_28131|28131|r|KEEBLER, Sweet Cremes Cookies|469 4.5 19.3 71|serving (2 cookies)=38|
sr_28162|28162|r|KELLOGG'S, Corn Flakes Crumbs|367 7.5 0.4 84.4|serving (6 tablespoon)=33|
sr_28253|28253|r|SUNSHINE, CHEEZ-IT, Snack Mix|438 9 15.2 66.7|serving (0.5 cup)=30|
sr_28288|28288|r|Bread, roll, Mexican, bollilo|318 10.7 5.8 55.8|piece=98|
sr_28303|28303|r|Crackers, cheese, whole grain|412 9.6 16 57.3|serving=31|
sr_28349|28349|r|Cookies, oatmeal, reduced fat|365 4 10 64.6|cookie=25|
sr_35135|35135|r|Corn, white, steamed (Navajo)|386 9.7 5.2 75.2||
sr_36004|36004|r|APPLEBEE'S, mozzarella sticks|316 14.9 18.4 22.9|piece=32;serving=289|
sr_36007|36007|r|T.G.I. FRIDAY'S, french fries|296 3.7 14.8 36.9|serving=184|
sr_42270|42270|r|Beverages, Orange juice drink|54 0.2 0 13.4|cup=249|
sr_42291|42291|r|Peanut butter, reduced sodium|590 24 49.9 21.8|tablespoon=16|
sr_43241|43241|r|Cereals ready-to-eat, FAMILIA|388 9.5 6.3 73.8|cup=122|
sr_43261|43261|r|Yogurt, fruit variety, nonfat|95 4.4 0.2 19|container=170|
sr_43287|43287|r|Dove, cooked (includes squab)|213 23.9 13 0|cup, chopped or diced=140|
sr_43384|43384|r|Beef, bologna, reduced sodium|310 11.7 28.4 2|cup, pieces=138;slice, medium=28|
sr_01141|01141|r|Egg, turkey, whole, fresh, raw|171 13.7 11.9 1.2|egg=79|
sr_01166|01166|r|Cheese, mexican, queso asadero|356 22.6 28.3 2.9|cup, diced=132;cup, shredded=113|
sr_01187|01187|r|Yogurt, chocolate, nonfat milk|112 3.5 0 23.5|container=170|
sr_01199|01199|r|Cream, half and half, fat free|59 2.6 1.4 9|serving (2 tablespoon)=29;pint=484|
sr_01208|01208|r|Cheese, provolone, reduced fat|274 24.7 17.6 3.5|cup, diced=132;serving (1 oz)=28|
sr_01230|01230|r|Milk, buttermilk, fluid, whole|62 3.2 3.3 4.9|cup=245|
sr_01270|01270|r|Cheese, cheddar, sharp, sliced|410 24.3 33.8 2.1|slice=19|
sr_01286|01286|r|Yogurt, Greek, vanilla, nonfat|78 8.6 0.2 10.4|container=150|
sr_01297|01297|r|Yogurt, Greek, vanilla, lowfat|95 8.6 2.5 9.5||
sr_02031|02031|r|Spices, pepper, red or cayenne|318 12 17.3 56.6|teaspoon=2;tablespoon=5|
sr_04044|04044|r|Oil, soybean, salad or cooking|884 0 100 0|tablespoon=14;cup=218|
sr_05127|05127|r|Chicken, stewing, giblets, raw|168 17.9 9.2 2.1|giblets=81|
sr_05143|05143|r|Duck, domesticated, liver, raw|136 18.7 4.6 3.5|liver=44|
sr_05144|05144|r|Duck, wild, meat and skin, raw|211 17.4 15.2 0|serving (3 oz)=85|
sr_05151|05151|r|Guinea hen, meat and skin, raw|158 23.4 6.5 0|serving (3 oz)=85|
sr_05632|05632|r|Emu, top loin, cooked, broiled|152 29.1 3.1 0|serving=85;steak=244|
sr_05650|05650|r|Ostrich, outside strip, cooked|156 28.6 3.8 0|serving=85|
sr_06045|06045|r|Soup, onion, canned, condensed|46 3.1 1.4 6.7|serving (0.5 cup)=123;can=298|
sr_06081|06081|r|Soup, chicken broth cubes, dry|198 14.6 4.7 23.5|cube=5|
sr_06128|06128|r|Soup, chicken noodle, dry, mix|377 15.4 6.5 62.3|packet=74|
sr_06321|06321|r|Gravy, CAMPBELL'S, golden pork|76 1.7 5.1 5.1|serving (0.25 cup)=59|
sr_06615|06615|r|Soup, SWANSON, vegetable broth|6 0.2 0.1 1|cup=220;carton=928|
sr_06622|06622|r|SMART SOUP, Indian Bean Masala|57 3.3 0.9 10.5|serving (10 oz)=283|
sr_06623|06623|r|SMART SOUP, Moroccan Chick Pea|51 2 1.1 9.7|serving (10 oz)=283|
sr_06624|06624|r|SMART SOUP, Thai Coconut Curry|36 0.8 1.1 6.5|serving (10 oz)=283|
sr_07058|07058|r|Pickle and pimiento loaf, pork|225 11.2 16 8.5|slice=38;serving (2 slices)=57|
sr_07914|07914|r|Sausage, Italian, sweet, links|149 16.1 8.4 2.1|link=84|
sr_07936|07936|r|Bologna, pork and turkey, lite|211 13.1 16.1 3.5|serving=56|
sr_07937|07937|r|Bologna, pork, turkey and beef|336 11.6 29.3 6.7|serving (1 oz)=28|
sr_07952|07952|r|Bologna, chicken, turkey, pork|298 9.9 26.2 5.7|serving=28;slice=28|
sr_09055|09055|r|Blueberries, frozen, sweetened|85 0.4 0.1 22|cup, thawed=230;package=284|
sr_09177|09177|r|Mangosteen, canned, syrup pack|73 0.4 0.6 17.9|cup, drained=196;cup=216|
sr_09276|09276|r|Pitanga, (surinam-cherry), raw|33 0.8 0.4 7.5|cup=173;fruit, without refuse=7|
sr_09520|09520|r|Kiwifruit, ZESPRI SunGold, raw|63 1 0.3 15.8|fruit=81|
sr_10123|10123|r|Pork, cured, bacon, unprepared|417 12.6 39.7 1.3|slice, raw=28;package=442|
sr_11063|11063|r|Beans, snap, green, microwaved|39 2.3 0.5 6.4|cup=116|
sr_11243|11243|r|Mushrooms, portabella, grilled|29 3.3 0.6 4.4|cup, sliced=121|
sr_11292|11292|r|Onions, young green, tops only|27 1 0.5 5.7|tablespoon=6;stalk=12|
sr_11339|11339|r|Peppers, sweet, green, sauteed|127 0.8 11.9 4.2|cup, chopped=115|
sr_11485|11485|r|Squash, winter, butternut, raw|45 1 0.1 11.7|cup, cubes=140|
sr_11492|11492|r|Squash, winter, spaghetti, raw|31 0.6 0.6 6.9|cup, cubes=101|
sr_11549|11549|r|Tomato products, canned, sauce|24 1.2 0.3 5.3|cup=245|
sr_11670|11670|r|Peppers, hot chili, green, raw|40 2 0.2 9.5|pepper=45;serving (0.5 cup, chopped or diced)=75|
sr_11740|11740|r|Broccoli, flower clusters, raw|28 3 0.4 5.1|cup, flowerets=71;floweret=11|
sr_12149|12149|r|Nuts, pine nuts, pinyon, dried|629 11.6 61 19.3|serving (1 oz)=28;serving (10 nuts)=1|
sr_12202|12202|r|Nuts, chestnuts, japanese, raw|154 2.3 0.5 34.9|serving (1 oz)=28|
sr_14185|14185|r|Beverages, tea, Oolong, brewed|1 0 0 0.2||
sr_14277|14277|r|Beverages, grape drink, canned|61 0 0 15.7|cup=250|
sr_14553|14553|r|Beverages, Wine, non-alcoholic|6 0.5 0 1.1|cup=232|
sr_15166|15166|r|Mollusks, octopus, common, raw|82 14.9 1 2.2|serving (3 oz)=85|
sr_15171|15171|r|Mollusks, oyster, Pacific, raw|81 9.5 2.3 5|medium=50;serving (3 oz)=85|
sr_15190|15190|r|Fish, burbot, cooked, dry heat|115 24.8 1 0|fillet=90;serving (3 oz)=85|
sr_16037|16037|r|Beans, navy, mature seeds, raw|337 22.3 1.5 60.8|cup=208|
sr_16040|16040|r|Beans, pink, mature seeds, raw|343 21 1.1 64.2|cup=210|
sr_16083|16083|r|Mungo beans, mature seeds, raw|341 25.2 1.6 59|cup=207|
sr_16241|16241|r|SILK Plus Omega-3 DHA, soymilk|45 2.9 2.1 3.3|cup=243|
sr_16277|16277|r|Vitasoy USA Azumaya, Firm Tofu|80 9.1 4.2 1.5|serving (0.2 package)=79|
sr_17160|17160|r|Game meat, buffalo, water, raw|99 20.4 1.4 0|serving (1 oz)=28|
sr_17330|17330|r|Game meat , bison, ground, raw|223 18.7 15.9 0|serving=85;patty=113|
sr_18081|18081|r|Bread stuffing, bread, dry mix|386 11 3.4 76.2|serving (1 oz)=28;package=170|
sr_18400|18400|r|Crackers, matzo, egg and onion|391 10 3.9 77.1|serving (.5 oz)=14;matzo=28|
sr_18413|18413|r|Bread, pita, white, unenriched|275 9.1 1.2 55.7|serving (1 oz)=28;pita, large=60|
sr_18621|18621|r|NABISCO, NABISCO RITZ Crackers|492 7.2 23.2 63.5|cracker=3;serving (5 cracker)=16|
sr_18960|18960|r|Crackers, snack, GOYA CRACKERS|433 14.3 13.4 64.4|serving=30;cracker=13|
sr_19009|19009|r|Snacks, KRAFT, CORNNUTS, plain|446 8.5 15.6 71.9|serving (1 oz)=28;serving (2 oz)=57|
sr_19029|19029|r|Topping, SMUCKER'S MAGIC SHELL|609 2.9 44.1 50.1||
sr_19040|19040|r|Snacks, popcorn, cheese-flavor|526 9.3 33.2 51.6|cup=11;serving (1 oz)=28|
sr_19110|19110|r|Candies, KRACKEL Chocolate Bar|512 6.6 26.6 64|bar=41|
sr_19111|19111|r|Candies, NESTLE, BABY RUTH Bar|459 5.4 21.6 64.8|serving=60;serving, fun size bar=18|
sr_19118|19118|r|Candies, NESTLE, OH HENRY! Bar|462 7.7 23 65.5|bar=57;serving, fun size bar=26|
sr_19144|19144|r|Candies, NESTLE, 100 GRAND Bar|468 2.5 19.3 71|bar=43;bar, miniature=21|
sr_19187|19187|r|Flan, caramel custard, dry mix|348 0 0 91.6|package=85;portion, amount to make=21|
sr_20009|20009|r|Buckwheat groats, roasted, dry|346 11.7 2.7 75|cup=164|
sr_20040|20040|r|Rice, brown, medium-grain, raw|362 7.5 2.7 76.2|cup=190|
sr_20132|20132|r|Oat flour, partially debranned|404 14.7 9.1 65.7|cup=104|
sr_20316|20316|r|Corn flour, whole-grain, white|361 6.9 3.9 76.9|cup=117|
sr_21034|21034|r|Fast foods, sundae, strawberry|175 4.1 5.1 29.2|sundae=153|
sr_21311|21311|r|McDONALD'S, Creamy Ranch Sauce|468 1.1 52 3.5|serving (1.5 oz)=43|
sr_21328|21328|r|McDONALD'S, Sausage McGRIDDLES|312 8.4 17.8 31.3|item=135|
sr_21335|21335|r|McDONALD'S, Hot Caramel Sundae|188 3.6 4.9 33.4|item=182|
sr_21355|21355|r|McDONALD'S, McCHICKEN Sandwich|273 10.4 13.2 28|sandwich=131|
sr_21387|21387|r|BURGER KING, Hash Brown Rounds|302 2.8 19.3 29.4|piece=6;serving=160|
sr_22899|22899|r|Ravioli, cheese-filled, canned|77 2.5 1.5 13.6|cup=242|
sr_22911|22911|r|Chili, no beans, canned entree|118 7.5 7.1 6.1|cup=240|
sr_22917|22917|r|Burrito, beef and bean, frozen|239 7.3 9.6 30.8|burrito, frozen=139;serving (1 oz)=28|
sr_22952|22952|r|SWANSON, Chicken and Dumplings|93 4.5 4.1 9.7|cup=247|
sr_25027|25027|r|Snacks, plantain chips, salted|531 2.3 29.6 63.8|serving (1 oz)=28|
sr_28031|28031|r|GIRL SCOUTS, Do-si-dos Cookies|478 8.1 21.4 66|serving (2 cookies)=24|
sr_28033|28033|r|GIRL SCOUTS, Tagalongs Cookies|558 8.1 35.3 52.2|serving (2 cookies)=25|
sr_28045|28045|r|KEEBLER, ANIMALS, Iced Cookies|459 5.6 15.6 74.2|serving (6 cookies)=30;package=40|
sr_28203|28203|r|MOTHER'S, Iced Oatmeal Cookies|463 5.4 18 71|serving (4 cookies)=32|
sr_28394|28394|r|PEPPERIDGE FARM, Hamburger Bun|278 0 3.7 50|serving=51|
sr_31036|31036|r|Potatoes, mashed, ready-to-eat|106 2 5 13.3|cup=229;container=700|
sr_36042|36042|r|OLIVE GARDEN, lasagna classico|184 11.3 10.8 10.3|serving=422|
sr_36414|36414|r|Restaurant, Latino, tripe soup|74 8.6 2.6 4.1|cup=200|
sr_43019|43019|r|Salad dressing, sweet and sour|15 0.1 0 3.7|tablespoon=16;cup=250|
sr_43137|43137|r|Vegetarian meatloaf or patties|197 21 9 8|slice=56|
sr_43283|43283|r|Pheasant, cooked, total edible|239 32.4 12.1 0|cup, chopped or diced=140|
sr_43597|43597|r|Cheese, mozzarella, low sodium|280 27.5 17.1 3.1|cup, diced=132;cup, shredded=113|
sr_01037|01037|r|Cheese, ricotta, part skim milk|138 11.4 7.9 5.1|serving (0.5 cup)=124;serving (1 oz)=28|
sr_01074|01074|r|Sour cream, imitation, cultured|208 2.4 19.5 6.6|serving (1 oz)=28;cup=230|
sr_04601|04601|r|Butter, light, stick, with salt|499 3.3 55.1 0|tablespoon=14|
sr_05115|05115|r|Chicken, roasting, giblets, raw|127 18.1 5 1.1|giblets=113|
sr_05161|05161|r|Squab, (pigeon), meat only, raw|142 17.5 7.5 0|squab=168|
sr_05175|05175|r|Turkey, heart, all classes, raw|140 16.7 7.4 0.4|piece=24|
sr_05177|05177|r|Turkey, liver, all classes, raw|128 18.3 5.5 0|raw liver=78|
sr_05323|05323|r|Chicken patty, frozen, uncooked|292 14.3 20 13.6|patty=60|
sr_05627|05627|r|Emu, full rump, cooked, broiled|168 33.7 2.7 0|serving=85|
sr_06011|06011|r|Soup, cheese, canned, condensed|82 0.8 3.9 11.3|serving (0.5 cup)=124|
sr_06159|06159|r|Soup, tomato, canned, condensed|66 1.5 0.4 15.2|cup=148;can=294|
sr_07072|07072|r|Salami, dry or hard, pork, beef|378 21.1 31.7 0.7|slice=10;serving (1 oz)=28|
sr_07090|07090|r|Luncheon sausage, pork and beef|260 15.4 20.9 1.6|slice=23;serving (1 oz)=28|
sr_07913|07913|r|Salami, pork, beef, less sodium|396 15 30.5 15.4|serving (3.527 oz)=100|
sr_07968|07968|r|Kielbasa, fully cooked, grilled|337 12.5 29.7 5|serving (3 oz)=85;link=367|
sr_09082|09082|r|Cranberry-orange relish, canned|178 0.3 0.1 46.2|cup=275|
sr_09118|09118|r|Grapefruit, raw, white, Florida|32 0.6 0.1 8.2|cup, sections with juice=230;serving (0.5 fruit)=118|
sr_10006|10006|r|Pork, fresh, separable fat, raw|632 9.3 65.7 0|serving (1 oz)=28;serving (4 oz)=113|
sr_11031|11031|r|Lima beans, immature seeds, raw|113 6.8 0.9 20.2|cup=156|
sr_11088|11088|r|Broadbeans, immature seeds, raw|72 5.6 0.6 11.7|cup=109;broadbean=8|
sr_11119|11119|r|Cabbage, chinese (pe-tsai), raw|16 1.2 0.2 3.2|cup, shredded=76|
sr_11137|11137|r|Cauliflower, frozen, unprepared|24 2 0.3 4.7|serving (0.5 cup)=66;package=284|
sr_11267|11267|r|Mushrooms, shiitake, stir-fried|39 3.5 0.4 7.7|cup, whole=89;cup, sliced=97|
sr_11312|11312|r|Peas, green, frozen, unprepared|77 5.2 0.4 13.6|cup=134;package=284|
sr_11344|11344|r|Pigeonpeas, immature seeds, raw|136 7.2 1.6 23.9|cup=154;serving (10 seeds)=4|
sr_11563|11563|r|Tree fern, cooked, without salt|40 0.3 0.1 11|serving (0.5 cup, chopped)=71;frond=31|
sr_11880|11880|r|Taro, shoots, cooked, with salt|14 0.7 0.1 3.2|cup, slices=140|
sr_12003|12003|r|Seeds, breadfruit seeds, boiled|168 5.3 2.3 32|serving (1 oz)=28|
sr_12004|12004|r|Seeds, breadnut tree seeds, raw|217 6 1 46.3|serving (1 oz)=28|
sr_12094|12094|r|Nuts, chestnuts, chinese, dried|363 6.8 1.8 79.8|serving (1 oz)=28|
sr_14130|14130|r|Carbonated beverage, cream soda|51 0 0 13.3|cup=247;can, or bottle=494|
sr_14252|14252|r|Beverages, Malt liquor beverage|40 0.4 0 0|bottle=1184|
sr_15060|15060|r|Fish, perch, mixed species, raw|91 19.4 0.9 0|fillet=60;serving (3 oz)=85|
sr_15095|15095|r|Fish, shark, mixed species, raw|130 21 4.5 0|serving (3 oz)=85|
sr_15114|15114|r|Fish, trout, mixed species, raw|148 20.8 6.6 0|fillet=79;serving (3 oz)=85|
sr_15115|15115|r|Fish, trout, rainbow, wild, raw|119 20.5 3.5 0|serving (3 oz)=85;fillet=159|
sr_15117|15117|r|Fish, tuna, fresh, bluefin, raw|144 23.3 4.9 0|serving (3 oz)=85|
sr_15141|15141|r|Crustaceans, crab, blue, canned|83 17.9 0.7 0|cup=135;serving (1 oz)=28|
sr_15199|15199|r|Fish, lingcod, cooked, dry heat|109 22.6 1.4 0|serving (3 oz)=85;serving (0.5 fillet)=151|
sr_15238|15238|r|Fish, salmon, coho, farmed, raw|160 21.3 7.7 0|serving (3 oz)=85;fillet=159|
sr_16007|16007|r|Beans, baked, canned, with beef|121 6.4 3.5 16.9|cup=266|
sr_16009|16009|r|Beans, baked, canned, with pork|106 5.2 1.6 20|cup=253|
sr_16014|16014|r|Beans, black, mature seeds, raw|341 21.6 1.4 62.4|cup=194;tablespoon=12|
sr_16042|16042|r|Beans, pinto, mature seeds, raw|347 21.4 1.2 62.6|cup=193;tablespoon=12|
sr_16049|16049|r|Beans, white, mature seeds, raw|333 23.4 0.9 60.3|cup=202;tablespoon=13|
sr_16135|16135|r|Winged beans, mature seeds, raw|409 29.7 16.3 41.7|cup=182|
sr_16166|16166|r|Soymilk, chocolate, unfortified|63 2.3 1.5 10|cup=243|
sr_16172|16172|r|Refried beans, canned, fat-free|79 5.3 0.5 13.5|cup=231;can=445|
sr_16202|16202|r|PACE, Traditional Refried Beans|67 4.2 0 10.8|serving (0.5 cup)=120;serving=120|
sr_16223|16223|r|Soymilk (All flavors), enhanced|45 2.9 2 3.5|cup=243|
sr_17167|17167|r|Game meat, elk, cooked, roasted|146 30.2 1.9 0|serving (3 oz)=85|
sr_17424|17424|r|Veal, ground, cooked, pan-fried|215 25.8 11.8 1.5|serving (3 oz)=85|
sr_17432|17432|r|Veal, external fat only, cooked|540 15.3 53.2 0||
sr_18051|18051|r|Bread, reduced-calorie, oatmeal|210 7.6 3.5 43.3|serving (1 oz)=28;slice=23|
sr_18144|18144|r|Cake, yellow, enriched, dry mix|374 3.7 3.5 81.9|serving=43;package=524|
sr_18227|18227|r|Crackers, rye, wafers, seasoned|381 9 9.2 73.8|serving (.5 oz)=14;cracker, triple=22|
sr_18265|18265|r|English muffins, wheat, toasted|243 9.4 2.1 48.7|serving (1 oz)=28;muffin=52|
sr_18429|18429|r|Crackers, whole-wheat, low salt|443 8.8 17.2 68.6|serving (.5 oz)=14;cup, crushed=94|
sr_18994|18994|r|BEAR NAKED, Fruit & Nut Cookies|443 7.5 21.4 61.6|cookie=30|
sr_19067|19067|r|Candies, TWIZZLERS CHERRY BITES|338 3 1.7 79.4|serving (18 pieces)=40|
sr_19091|19091|r|Candies, YORK Peppermint Pattie|384 2.2 7.2 81|patty=43|
sr_19201|19201|r|Puddings, vanilla, ready-to-eat|130 1.5 3.8 22.6|serving (1 oz)=28;container, refrigerated=110|
sr_19218|19218|r|Puddings, tapioca, ready-to-eat|130 2 3.9 21.7|serving (1 oz)=28;container, refrigerated=110|
sr_20016|20016|r|Corn flour, whole-grain, yellow|361 6.9 3.9 76.9|cup=117|
sr_20129|20129|r|Wheat flours, bread, unenriched|361 12 1.7 72.5|cup, unsifted, dipped=137|
sr_20138|20138|r|Wheat, KAMUT khorasan, uncooked|337 14.5 2.1 70.6|cup=186|
sr_21024|21024|r|Fast foods, french toast sticks|340 6 17.7 41.2|serving (3 pieces)=65;serving (5 pieces)=109|
sr_21060|21060|r|Fast foods, burrito, with beans|206 6.5 6.2 32.9|serving (2 pieces)=217|
sr_21263|21263|r|TACO BELL, Soft Taco with steak|225 11.8 12.1 17.2|item=127|
sr_21314|21314|r|McDONALD'S, Spicy Buffalo Sauce|142 0.5 15.5 1.8|serving (1.5 oz)=43|
sr_21315|21315|r|McDONALD'S, Sweet 'N Sour Sauce|170 0.7 1.1 39.4|package=28|
sr_21344|21344|r|McDONALD'S, Double Cheeseburger|282 15.5 16.1 18.8|sandwich=155|
sr_25051|25051|r|Snacks, CLIF BAR, mixed flavors|346 14.7 5.9 65.4|bar=68|
sr_27051|27051|r|Sauce, cocktail, ready-to-serve|124 1.4 1.1 28.2|serving (0.25 cup)=60|
sr_28035|28035|r|GIRL SCOUTS, Thin Mints Cookies|502 4.5 24.2 67.3|serving (4 cookies)=32|
sr_28073|28073|r|KEEBLER, Danish Wedding Cookies|504 3.9 24.1 68.3|serving (4 cookies)=26|
sr_28101|28101|r|KEEBLER, Cinnamon Toast Grahams|429 7.3 13.2 73.9|package=37|
sr_28196|28196|r|MOTHER'S, Circus Animal Cookies|515 3.8 25.3 68.3|serving (6 cookies)=29|
sr_28202|28202|r|MOTHER'S, Iced Lemonade Cookies|502 4.5 24.4 66.3|serving (4 cookies)=29|
sr_28204|28204|r|MOTHER'S, Jungle Animal Cookies|514 3.8 25.3 68.3|serving (6 cookies)=29|
sr_28317|28317|r|Bread, wheat, sprouted, toasted|205 14.3 0 36.8|slice=38|
sr_28331|28331|r|Crackers, flavored, fish-shaped|463 10.2 17.7 65.7|serving (10 goldfish)=5|
sr_32012|32012|r|Pizza rolls, frozen, unprepared|328 8.7 10 50.7|serving=80|
sr_36018|36018|r|APPLEBEE'S, fish, hand battered|202 13.2 9.1 16.7|serving=250|
sr_36022|36022|r|APPLEBEE'S, crunchy onion rings|356 4.6 19.6 40.2|serving=350|
sr_36049|36049|r|ON THE BORDER, cheese enchilada|271 11.7 17.7 16.2|serving, serving size varied from=250;serving (2 enchilada)=241|
sr_42129|42129|r|Bologna, beef and pork, low fat|230 11.5 19.3 2.6|cup, pieces=138|
sr_42141|42141|r|Cream substitute, liquid, light|71 0.8 3.5 9.1|cup=240|
sr_43155|43155|r|Alcoholic beverage, wine, light|49 0.1 0 1.2|cup=236;serving=148|
sr_43285|43285|r|Eggs, scrambled, frozen mixture|131 13.1 5.6 7.5|serving (1 oz)=28|
sr_44158|44158|r|Pie fillings, blueberry, canned|181 0.4 0.2 44.4|serving=151;cup=262|
sr_01045|01045|r|Cheese food, cold pack, American|331 19.7 24.5 8.3|serving (1 oz)=28;package=227|
sr_01167|01167|r|Cheese, mexican, queso chihuahua|374 21.6 29.7 5.6|cup, diced=132;cup, shredded=113|
sr_01236|01236|r|Ice cream, soft serve, chocolate|222 4.1 13 22.2|serving (0.5 cup)=86|
sr_01294|01294|r|Yogurt, Greek, fruit, whole milk|106 7.3 3 12.3||
sr_04015|04015|r|Salad dressing, russian dressing|355 0.7 26.2 31.9|tablespoon=15;cup=245|
sr_04679|04679|r|Oil, PAM cooking spray, original|792 0.3 78.7 20.7||
sr_04705|04705|r|Salad dressing, caesar, fat-free|131 1.5 0.2 30.7|serving (2 tablespoon)=34|
sr_05025|05025|r|Chicken, heart, all classes, raw|153 15.6 9.3 0.7|heart=6|
sr_05027|05027|r|Chicken, liver, all classes, raw|119 16.9 4.8 0.7|liver=44|
sr_05125|05125|r|Chicken, stewing, meat only, raw|148 21.3 6.3 0|serving (3 oz)=85|
sr_05155|05155|r|Pheasant, breast, meat only, raw|133 24.4 3.3 0|serving (3 oz)=85|
sr_05622|05622|r|Emu, ground, cooked, pan-broiled|163 28.4 4.7 0|serving=85|
sr_05624|05624|r|Emu, fan fillet, cooked, broiled|154 31.3 2.3 0|serving=85;steak=394|
sr_06170|06170|r|Soup, stock, beef, home-prepared|13 2 0.1 1.2|cup=240|
sr_06174|06174|r|Soup, stock, fish, home-prepared|16 2.3 0.8 0|cup=233|
sr_06307|06307|r|Sauce, barbecue, KRAFT, original|172 0.7 0.6 40.8|tablespoon=16;serving (0.5 cup)=146|
sr_06601|06601|r|PACE, Lime & Garlic Chunky Salsa|38 0 0 9.4|serving=32;serving (2 tablespoon)=32|
sr_07922|07922|r|Bratwurst, beef and pork, smoked|297 12.2 26.3 2|serving=66|
sr_07927|07927|r|Sausage, Italian, turkey, smoked|158 15.1 8.8 4.7|serving=56|
sr_07935|07935|r|Oven-roasted chicken breast roll|134 14.6 7.7 1.8|serving=56|
sr_07970|07970|r|Kielbasa, fully cooked, unheated|325 10.8 29.6 3.7|serving (3 oz)=85;link=397|
sr_08172|08172|r|Cereals, farina, unenriched, dry|369 10.6 0.5 78|tablespoon=11;cup=176|
sr_08402|08402|r|Cereals, QUAKER, Quick Oats, Dry|371 13.7 6.9 68.2|serving (0.5 cup)=40|
sr_09044|09044|r|Cherries, tart, dried, sweetened|333 1.3 0.7 80.5|serving (0.25 cup)=40|
sr_09054|09054|r|Blueberries, frozen, unsweetened|51 0.4 0.6 12.2|cup, unthawed=155;package=567|
sr_09232|09232|r|Passion-fruit juice, purple, raw|51 0.4 0.1 13.6|cup=247|
sr_09233|09233|r|Passion-fruit juice, yellow, raw|60 0.7 0.2 14.5|cup=247|
sr_09259|09259|r|Pears, dried, sulfured, uncooked|262 1.9 0.6 69.7|cup, halves=180;half=18|
sr_09518|09518|r|Raspberries, frozen, unsweetened|52 1.2 0.7 11.9|cup, unthawed=140|
sr_11116|11116|r|Cabbage, chinese (pak-choi), raw|13 1.5 0.2 2.2|cup, shredded=70;head=840|
sr_11165|11165|r|Coriander (cilantro) leaves, raw|23 2.1 0.5 3.7|serving (0.25 cup)=4;serving (9 sprigs)=20|
sr_11376|11376|r|Potatoes, canned, drained solids|60 1.4 0.2 13.6|cup=180;potato=35|
sr_11398|11398|r|Potato puffs, frozen, unprepared|178 1.9 8.7 24.8|cup=120;serving (10 pieces)=91|
sr_11437|11437|r|Salsify, (vegetable oyster), raw|82 3.3 0.2 18.6|cup, slices=133|
sr_11495|11495|r|Succotash, (corn and limas), raw|99 5 1 19.6||
sr_11516|11516|r|Sweet potato, frozen, unprepared|96 1.7 0.2 22.2|cup, cubes=176|
sr_11671|11671|r|Potatoes, o'brien, home-prepared|81 2.4 1.3 15.5|cup=194|
sr_12158|12158|r|Seeds, breadfruit seeds, roasted|207 6.2 2.7 40.1|serving (1 oz)=28|
sr_12175|12175|r|Nuts, chestnuts, japanese, dried|360 5.3 1.2 81.4|cup=155;serving (1 oz)=28|
sr_14021|14021|r|Beverages, Energy drink, Citrus|45 0 0 11.3|cup=240|
sr_14429|14429|r|Beverages, water, tap, municipal|0 0 0 0|cup=237;bottle=237|
sr_14531|14531|r|Alcoholic beverage, whiskey sour|149 0 0 13.2|cup=243;portion=106|
sr_14649|14649|r|Beverages, tea, hibiscus, brewed|0 0 0 0|cup=237|
sr_15057|15057|r|Fish, ocean perch, Atlantic, raw|79 15.3 1.5 0|serving (1 oz)=28;fillet=64|
sr_15108|15108|r|Fish, sunfish, pumpkin seed, raw|89 19.4 0.7 0|fillet=48;serving (3 oz)=85|
sr_15113|15113|r|Fish, tilefish, cooked, dry heat|147 24.5 4.7 0|serving (0.5 fillet)=150;serving (3 oz)=85|
sr_15123|15123|r|Fish, tuna, fresh, skipjack, raw|103 22 1 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15189|15189|r|Fish, bluefish, cooked, dry heat|159 25.7 5.4 0|fillet=117;serving (3 oz)=85|
sr_15194|15194|r|Fish, mahimahi, cooked, dry heat|109 23.7 0.9 0|serving (3 oz)=85;fillet=159|
sr_15202|15202|r|Fish, milkfish, cooked, dry heat|190 26.3 8.6 0|serving (3 oz)=85|
sr_15203|15203|r|Fish, monkfish, cooked, dry heat|97 18.6 2 0|serving (3 oz)=85|
sr_16001|16001|r|Beans, adzuki, mature seeds, raw|329 19.9 0.5 62.9|cup=197|
sr_16022|16022|r|Beans, french, mature seeds, raw|343 18.8 2 64.1|cup=184|
sr_16047|16047|r|Beans, yellow, mature seeds, raw|345 22 2.6 60.7|cup=196|
sr_16124|16124|r|Soy sauce made from soy (tamari)|60 10.5 0.1 5.6|tablespoon=18;teaspoon=6|
sr_16160|16160|r|Tofu, hard, prepared with nigari|145 12.7 10 4.4|serving (0.25 block)=122|
sr_16164|16164|r|MORI-NU, Tofu, silken, lite firm|37 6.3 0.8 1.1|slice=84|
sr_16278|16278|r|Vitasoy USA Azumaya, Silken Tofu|43 4.8 2.4 0.6|serving (0.2 package)=91|
sr_17148|17148|r|Bison, ground, grass-fed, cooked|179 25.5 8.6 0|serving (3 oz)=85|
sr_17169|17169|r|Game meat, goat, cooked, roasted|143 27.1 3 0|serving (3 oz)=85|
sr_18006|18006|r|Bagels, cinnamon-raisin, toasted|294 10.6 1.8 59.3|mini bagel=24;small bagel=65|
sr_18043|18043|r|Bread, protein (includes gluten)|245 12.1 2.2 43.8|serving (1 oz)=28;slice=19|
sr_18048|18048|r|Bread, raisin, enriched, toasted|297 8.6 4.8 56.9|serving (1 oz)=28;slice, large=29|
sr_18049|18049|r|Bread, reduced-calorie, oat bran|201 8 3.2 41.3|serving (1 oz)=28;slice=23|
sr_18161|18161|r|Cookies, chocolate chip, dry mix|497 4.6 25.2 66.1|serving (1 oz)=28;package=496|
sr_18277|18277|r|Muffins, blueberry, toaster-type|313 4.6 9.5 53.3|serving (1 oz)=28;muffin, toaster=33|
sr_18280|18280|r|Muffins, corn, dry mix, prepared|321 7.4 10.2 49.1|serving (1 oz)=28|
sr_18302|18302|r|Pie, apple, prepared from recipe|265 2.4 12.5 37.1|serving (1 oz)=28;piece=155|
sr_18322|18322|r|Pie, mince, prepared from recipe|289 2.6 10.8 48|serving (1 oz)=28;piece=165|
sr_18325|18325|r|Pie, pecan, prepared from recipe|412 4.9 22.2 52.2|serving (1 oz)=28;piece=122|
sr_18433|18433|r|Danish pastry, lemon, unenriched|371 5.4 18.5 47.8|serving (1 oz)=28;pastry=71|
sr_18961|18961|r|Crackers, cream, GAMESA SABROSAS|484 7 20.4 64.6|serving (11 crackers)=31;cracker=3|
sr_19031|19031|r|Snacks, oriental mix, rice-based|506 17.3 25.6 51.6|serving (1 oz)=28;serving (2 oz)=57|
sr_19280|19280|r|Frozen novelties, ice type, lime|128 0.4 0 32.6|serving (0.5 cup)=99|
sr_19403|19403|r|Snacks, crisped rice bar, almond|458 7 20.4 64.6|bar=28|
sr_20092|20092|r|Pasta, gluten-free, corn, cooked|126 2.6 0.7 27.9|cup=140|
sr_20117|20117|r|Noodles, japanese, somen, cooked|131 4 0.2 27.5|cup=176|
sr_21364|21364|r|McDONALD'S, Hotcakes and Sausage|294 7.8 12.5 37.6|item=192|
sr_21386|21386|r|BURGER KING, french toast sticks|349 6 17.7 41.2|stick=21;serving=107|
sr_21506|21506|r|BURGER KING, Double Cheeseburger|282 16.8 16.1 17.4|sandwich=162|
sr_21508|21508|r|WEND'YS, Crispy Chicken Sandwich|278 11.7 13.9 26.4|sandwich=126|
sr_22918|22918|r|Burrito, bean and cheese, frozen|221 7.1 6.3 34|burrito=129|
sr_28023|28023|r|KELLOGG'S, SIMPLY EGGO, Original|294 6.2 10.9 43.3|serving (2 waffles)=70|
sr_28068|28068|r|KEEBLER, CLUB, Original Crackers|486 5.5 22.1 66.2|serving (4 crackers)=14|
sr_28108|28108|r|KEEBLER, Holiday Jingles Cookies|470 5 17.4 73.9|serving (6 cookies)=29|
sr_28132|28132|r|KEEBLER, Toasted Coconut Cookies|475 3.8 20.2 69.9|serving (2 cookies)=38|
sr_28195|28195|r|MOTHER'S, Chocolate Chip Cookies|490 5.7 22 67.6|serving (4 cookies)=30|
sr_28209|28209|r|MOTHER'S, Taffy Sandwich Cookies|475 3.8 20.2 69.9|serving (2 cookies)=38|
sr_28236|28236|r|SUNSHINE, CHEEZ-IT, BIG Crackers|507 11.4 26.3 57.4|serving (13 crackers)=30|
sr_28263|28263|r|KEEBLER, Grahams, Cinnamon Crisp|430 5.9 12.2 76.3|serving (8 crackers)=30|
sr_28310|28310|r|Cookies, shortbread, reduced fat|451 5.4 14 76|cookie=12|
sr_31006|31006|r|CAMPBELL'S, Organic Tomato juice|21 0.8 0 4.1|cup=243;serving=243|
sr_35049|35049|r|Moose, meat, raw (Alaska Native)|103 22.3 1.5 0||
sr_35050|35050|r|Mashu roots, raw (Alaska Native)|135 5.8 2.4 22.6||
sr_35141|35141|r|Mutton, cooked, roasted (Navajo)|234 33.4 11.1 0.1|serving (1 oz)=28|
sr_36001|36001|r|APPLEBEE'S, Double Crunch Shrimp|323 12.3 18.9 26|serving=206|
sr_36020|36020|r|T.G.I. FRIDAY'S, chicken fingers|325 18.7 20.3 16.8|serving=225|
sr_36032|36032|r|DENNY'S, spaghetti and meatballs|170 7.8 8.5 15.5|serving=565;cup=134|
sr_36051|36051|r|ON THE BORDER, cheese quesadilla|394 16.9 25.5 24.3|serving=203|
sr_36411|36411|r|Restaurant, Latino, tamale, corn|186 3.5 7.2 26.7|piece=166|
sr_42135|42135|r|Whipped topping, frozen, low fat|224 3 13.1 23.6|cup=75|
sr_43215|43215|r|Salad dressing, buttermilk, lite|202 1.3 12.4 21.3|tablespoon=15;serving=30|
sr_43273|43273|r|Cheese, cottage, with vegetables|95 10.9 4.2 3|serving (4 oz)=113;cup=226|
sr_43276|43276|r|Cheese spread, cream cheese base|295 7.1 28.6 3.5|serving (1 oz)=28;cup=240|
sr_43297|43297|r|Pork, oriental style, dehydrated|615 11.8 62.4 1.4|cup=22|
sr_43331|43331|r|Salad dressing, bacon and tomato|326 1.8 35 2|tablespoon=15;cup=240|
sr_01168|01168|r|Cheese, low fat, cheddar or colby|173 24.4 7 1.9|cup, diced=132;cup, shredded=113|
sr_01185|01185|r|Parmesan cheese topping, fat free|370 40 5 40|tablespoon=5|
sr_01266|01266|r|Cheese, Swiss, nonfat or fat free|127 28.4 0 3.4|serving=28|
sr_01284|01284|r|Yogurt, Greek, strawberry, lowfat|103 8.2 2.6 11.9|container=150|
sr_01285|01285|r|Yogurt, Greek, strawberry, nonfat|82 8.1 0.2 12.1|container=150|
sr_04502|04502|r|Oil, cottonseed, salad or cooking|884 0 100 0|tablespoon=14;cup=218|
sr_04704|04704|r|Salad dressing, poppyseed, creamy|399 0.9 33.3 23.7|serving (2 tablespoon)=33|
sr_04706|04706|r|Dressing, honey mustard, fat-free|169 1.1 1.5 38.4|serving (2 tablespoon)=30|
sr_05113|05113|r|Chicken, roasting, meat only, raw|111 20.3 2.7 0|serving (3 oz)=85|
sr_05165|05165|r|Turkey, whole, meat and skin, raw|143 21.6 5.6 0.1|serving (3 oz)=85|
sr_05173|05173|r|Turkey, gizzard, all classes, raw|111 18.8 3.4 0|raw gizzard=63|
sr_06317|06317|r|Gravy, CAMPBELL'S, beef, fat free|25 1.7 0 5.1|serving (0.25 cup)=59|
sr_06619|06619|r|SMART SOUP, Santa Fe Corn Chowder|55 2 0.7 11.2|serving (10 oz)=283|
sr_07054|07054|r|Pate, goose liver, smoked, canned|462 11.4 43.8 4.7|tablespoon=13;serving (1 oz)=28|
sr_07969|07969|r|Kielbasa, fully cooked, pan-fried|333 12.4 29.4 4.8|link=370|
sr_09048|09048|r|Blackberries, frozen, unsweetened|64 1.2 0.4 15.7|cup, unthawed=151;package=510|
sr_09116|09116|r|Grapefruit, raw, white, all areas|33 0.7 0.1 8.4|cup, sections with juice=230;serving (0.5 fruit)=118|
sr_09207|09207|r|Orange juice, canned, unsweetened|47 0.7 0.2 11|cup=249|
sr_09318|09318|r|Strawberries, frozen, unsweetened|35 0.4 0.1 9.1|cup, thawed=221;cup, unthawed=149|
sr_10860|10860|r|Pork, cured, bacon, cooked, baked|548 35.7 43.3 1.4|slice, cooked=8|
sr_10864|10864|r|Pork, bacon, rendered fat, cooked|898 0.1 99.5 0|serving (3 oz)=85|
sr_10998|10998|r|Canadian bacon, cooked, pan-fried|146 28.3 2.8 1.8|slice=14|
sr_11015|11015|r|Asparagus, canned, drained solids|19 2.1 0.7 2.5|cup=242;spear=18|
sr_11264|11264|r|Mushrooms, canned, drained solids|25 1.9 0.3 5.1|cup=156;can=132|
sr_11289|11289|r|Onions, frozen, whole, unprepared|35 0.9 0.1 8.5|serving (0.33 package)=95;package=284|
sr_11316|11316|r|Peas, mature seeds, sprouted, raw|124 8.8 0.7 27.1|cup=120|
sr_11399|11399|r|Potato puffs, frozen, oven-heated|192 2.1 9.1 27.3|serving (10 puffs)=79;serving (10 Crispy Crowns)=60|
sr_11512|11512|r|Sweet potato, canned, vacuum pack|91 1.7 0.2 21.1|cup, mashed=255;cup, pieces=200|
sr_11523|11523|r|Taro shoots, cooked, without salt|14 0.7 0.1 3.2|cup, slices=140|
sr_11574|11574|r|Turnip greens, frozen, unprepared|22 2.5 0.3 3.7|serving (0.5 cup, chopped or diced)=82;package=284|
sr_11595|11595|r|Winged beans, immature seeds, raw|49 7 0.9 4.3|cup, slices=44;pod=16|
sr_11829|11829|r|Potatoes, baked, flesh, with salt|93 2 0.1 21.6|serving (0.5 cup)=61;potato=156|
sr_11881|11881|r|Taro, tahitian, cooked, with salt|44 4.2 0.7 6.9|cup, slices=137|
sr_11931|11931|r|Peppers, sweet, red, freeze-dried|314 17.9 3 68.7|serving (0.25 cup)=2|
sr_12005|12005|r|Seeds, breadnut tree seeds, dried|367 8.6 1.7 79.4|cup=160;serving (1 oz)=28|
sr_12096|12096|r|Nuts, chestnuts, chinese, roasted|239 4.5 1.2 52.4|serving (1 oz)=28|
sr_13358|13358|r|Beef, cured, smoked, chopped beef|133 20.2 4.4 1.9|slice=28|
sr_14080|14080|r|Beverages, rich chocolate, powder|372 0 0 93|serving (2 tablespoon)=11|
sr_14142|14142|r|Beverages, carbonated, grape soda|43 0 0 11.2|cup=248;can, or bottle=372|
sr_14629|14629|r|Beverages, Energy drink, ROCKSTAR|58 0.3 0.2 12.7|cup=248|
sr_15010|15010|r|Fish, catfish, channel, wild, raw|95 16.4 2.8 0|serving (3 oz)=85;fillet=159|
sr_15031|15031|r|Fish, grouper, mixed species, raw|92 19.4 1 0|serving (3 oz)=85;fillet=259|
sr_15076|15076|r|Fish, salmon, Atlantic, wild, raw|142 19.8 6.3 0|serving (3 oz)=85;serving (0.5 fillet)=198|
sr_15101|15101|r|Fish, snapper, mixed species, raw|100 20.5 1.3 0|serving (3 oz)=85;fillet=218|
sr_15127|15127|r|Fish, tuna, fresh, yellowfin, raw|109 24.4 0.5 0|serving (1 oz)=28|
sr_15132|15132|r|Fish, whiting, mixed species, raw|90 18.3 1.3 0|fillet=92;serving (3 oz)=85|
sr_15143|15143|r|Crustaceans, crab, dungeness, raw|86 17.4 1 0.7|serving (3 oz)=85;crab=163|
sr_15170|15170|r|Mollusks, oyster, eastern, canned|68 7.1 2.5 3.9|serving (3 oz)=85;cup, undrained=248|
sr_15177|15177|r|Mollusks, whelk, unspecified, raw|137 23.8 0.4 7.8|serving (3 oz)=85|
sr_15208|15208|r|Fish, sablefish, cooked, dry heat|250 17.2 19.6 0|serving (3 oz)=85;serving (0.5 fillet)=151|
sr_15240|15240|r|Fish, trout, rainbow, farmed, raw|141 19.9 6.2 0|fillet=79;serving (3 oz)=85|
sr_15250|15250|r|Mollusks, conch, baked or broiled|130 26.3 1.2 1.7|cup, sliced=127|
sr_16008|16008|r|Beans, baked, canned, with franks|142 6.8 6.6 15.4|cup=259|
sr_16039|16039|r|Beans, navy, mature seeds, canned|113 7.5 0.4 20.5|cup=262|
sr_16067|16067|r|Hyacinth beans, mature seeds, raw|344 23.9 1.7 60.7|cup=210|
sr_16132|16132|r|Tofu, salted and fermented (fuyu)|116 8.9 8 4.4|block=11|
sr_16133|16133|r|Yardlong beans, mature seeds, raw|347 24.3 1.3 61.9|cup=167|
sr_16163|16163|r|MORI-NU, Tofu, silken, extra firm|55 7.4 1.9 2|slice=84|
sr_16171|16171|r|Refried beans, canned, vegetarian|83 5.3 0.9 13.5|cup=242;can=444|
sr_16259|16259|r|SILK Banana-Strawberry soy yogurt|88 2.4 1.2 17.1|container=170|
sr_17147|17147|r|Game meat, bear, cooked, simmered|259 32.4 13.4 0|serving (3 oz)=85|
sr_17171|17171|r|Game meat, horse, cooked, roasted|175 28.1 6.1 0|serving (3 oz)=85|
sr_17173|17173|r|Game meat, moose, cooked, roasted|134 29.3 1 0|serving (3 oz)=85|
sr_18244|18244|r|Danish pastry, cinnamon, enriched|403 7 22.4 44.6|serving (1 oz)=28;large=142|
sr_18309|18309|r|Pie, cherry, prepared from recipe|270 2.8 12.2 38.5|serving (1 oz)=28;piece=180|
sr_18332|18332|r|Pie crust, standard-type, dry mix|518 6.9 31.4 52.1|serving (1 oz)=28;package=284|
sr_18373|18373|r|Leavening agents, cream of tartar|258 0 0 61.5|teaspoon=3;serving (0.5 teaspoon)=2|
sr_18420|18420|r|Cake, yellow, unenriched, dry mix|432 4.4 11.6 78.1|serving (1 oz)=28;package=524|
sr_18617|18617|r|NABISCO, NABISCO GRAHAMS Crackers|424 7 10 76.2|serving=28|
sr_18930|18930|r|USDA Commodity, Bakery, Flour Mix|400 8.5 12.9 62.5||
sr_18974|18974|r|KASHI, TLC, Honey Sesame Crackers|398 8.7 10.4 72.2|serving (15 cracker)=30|
sr_18991|18991|r|BARBARA DEE, Winter Mints Cookies|515 3.9 26 67.1|serving (4 cookies)=31|
sr_19069|19069|r|Candies, NESTLE, BUTTERFINGER Bar|459 5.4 18.9 72.9|serving=60|
sr_19104|19104|r|Candies, fudge, vanilla with nuts|435 3 13.7 74.6|serving (1 oz)=28|
sr_19177|19177|r|Gelatins, dry powder, unsweetened|335 85.6 0.1 0|envelope=7;package=28|
sr_19246|19246|r|Frostings, white, fluffy, dry mix|371 2.3 0 94.9|package=207;serving (0.083 package)=17|
sr_19330|19330|r|Puddings, lemon, dry mix, instant|378 0 0.7 95.4|package=99;portion, amount to make=25|
sr_19332|19332|r|Puddings, lemon, dry mix, regular|363 0.1 0.5 91.8|package=85;portion, amount to make=21|
sr_19401|19401|r|Snacks, cornnuts, barbecue-flavor|436 9 14.3 71.7|serving (1 oz)=28;serving (2 oz)=57|
sr_19422|19422|r|Snacks, potato chips, reduced fat|471 7.1 20.8 66.9|serving (1 oz)=28;bag=170|
sr_20017|20017|r|Corn flour, masa, enriched, white|363 8.5 3.7 76.6|cup=114|
sr_20041|20041|r|Rice, brown, medium-grain, cooked|112 2.3 0.8 23.5|cup=195|
sr_21009|21009|r|Fast foods, biscuit, with sausage|371 9.7 24.4 30|item=111|
sr_21253|21253|r|BURGER KING, WHOPPER, with cheese|250 11.2 15.3 16.7|item=316|
sr_21337|21337|r|McDONALD'S, Peanuts (for Sundaes)|640 28 52.9 16.2|serving (.3 oz)=7|
sr_21343|21343|r|McDONALD'S, Low Fat Caramel Sauce|313 1.9 3.3 71.5|serving (.8 oz)=21|
sr_22910|22910|r|Lasagna, cheese, frozen, prepared|130 6.5 5.3 13.8|cup=225|
sr_22931|22931|r|SPAGHETTIOS, SpaghettiOs Original|67 2.4 0.4 13.9|cup=252|
sr_27062|27062|r|Soup, beef barley, ready to serve|52 2.8 1 7.9|cup=208;can=527|
sr_28017|28017|r|KASHI, TLC, Pita Crisps, Sea Salt|381 10.5 9.2 72.4|serving (11 crisps)=31|
sr_28044|28044|r|KEEBLER, ANIMALS, Frosted Cookies|506 3 24.1 70|serving (8 cookies)=31;package=40|
sr_28135|28135|r|KEEBLER, TOASTEDS, Onion Crackers|479 5.7 20.6 67.7|serving (5 crackers)=16|
sr_28137|28137|r|KEEBLER, TOASTEDS, Wheat Crackers|466 8.3 20 66.1|serving (5 crackers)=16|
sr_28197|28197|r|MOTHER'S, Coconut Cocadas Cookies|500 5.7 25.1 65.1|serving (5 cookies)=32|
sr_28231|28231|r|MURRAY, SUGAR FREE, Vanilla Wafer|412 5.9 16.8 74|serving (9 cookies)=32|
sr_28325|28325|r|Crackers, toast thins, low sodium|442 6.5 16.1 67.7|serving=31|
sr_28334|28334|r|Cookies, gluten-free, lemon wafer|515 0 24.2 74.4|serving (3 cookies)=30|
sr_28388|28388|r|PEPPERIDGE FARM, Deli Swirl Bread|247 0 3.1 44.7|serving=32|
sr_35007|35007|r|Bear, black, meat (Alaska Native)|155 20.1 8.3 0||
sr_35022|35022|r|Caribou, eye, raw (Alaska Native)|326 10.8 31.4 0||
sr_35027|35027|r|Cloudberries, raw (Alaska Native)|51 2.4 0.8 8.6||
sr_35052|35052|r|Mouse nuts, roots (Alaska Native)|81 3.9 0.1 16.1||
sr_35081|35081|r|Walrus, meat, raw (Alaska Native)|199 19.2 13.6 0||
sr_35130|35130|r|Mush, blue corn with ash (Navajo)|54 0.7 0.5 11.7||
sr_35142|35142|r|Frybread, made with lard (Navajo)|330 6.7 12.2 48.3|piece=152|
sr_35145|35145|r|Stew, hominy with mutton (Navajo)|83 6.7 2.1 9.4|serving=411|
sr_35156|35156|r|Oil, spotted seal (Alaska Native)|894 0 99.3 0||
sr_35185|35185|r|Frybread, made with lard (Apache)|309 8.4 10.1 46||
sr_35240|35240|r|Bread, blue corn, somiviki (Hopi)|186 3.1 1.5 39.8||
sr_36008|36008|r|T.G.I. FRIDAY'S, fried mozzarella|333 15.8 18.8 25.3|piece=35;serving=212|
sr_36043|36043|r|CARRABBA'S ITALIAN GRILL, lasagne|191 10.5 11.1 12.4|serving=437|
sr_36611|36611|r|DENNY'S, mozzarella cheese sticks|324 13.6 17.9 27.2|serving=228;piece=27|
sr_42136|42136|r|Cream substitute, powdered, light|431 1.9 15.7 73.4|cup=94;packet=3|
sr_43098|43098|r|Pie fillings, cherry, low calorie|53 0.8 0.2 12|serving=85;cup=264|
sr_43142|43142|r|Radishes, hawaiian style, pickled|28 1.1 0.3 5.2|cup=150|
sr_43154|43154|r|Alcoholic beverage, wine, cooking|50 0.5 0 6.3|teaspoon=5;cup=232|
sr_01028|01028|r|Cheese, mozzarella, part skim milk|254 24.3 15.9 2.8|serving (1 oz)=28|
sr_01044|01044|r|Cheese, pasteurized process, swiss|334 24.7 25 2.1|cup, diced=140;cup, shredded=113|
sr_01055|01055|r|Cream, sour, reduced fat, cultured|135 2.9 12 4.3|tablespoon=15;cup=242|
sr_01093|01093|r|Milk, dry, nonfat, calcium reduced|354 35.5 0.2 51.8|serving (1 oz)=28|
sr_01200|01200|r|Reddi Wip Fat Free Whipped Topping|149 3 5 25|tablespoon=4;cup=75|
sr_01205|01205|r|Cream substitute, flavored, liquid|251 0.7 13.5 35.1|tablespoon=15|
sr_01290|01290|r|Kefir, lowfat, strawberry, LIFEWAY|62 3.4 0.9 10.2||
sr_02075|02075|r|Seasoning mix, dry, taco, original|322 4.5 0 58|serving (2 teaspoon)=6|
sr_04602|04602|r|Butter, light, stick, without salt|499 3.3 55.1 0|tablespoon=14|
sr_05023|05023|r|Chicken, gizzard, all classes, raw|94 17.7 2.1 0|serving (1 oz)=28|
sr_05141|05141|r|Duck, domesticated, meat only, raw|135 18.3 6 0.9|serving (0.5 duck)=303|
sr_05145|05145|r|Duck, wild, breast, meat only, raw|123 19.9 4.3 0|serving (0.5 breast, bone and skin removed)=83|
sr_05185|05185|r|Turkey from whole, light meat, raw|114 23.7 1.5 0.1|serving=85|
sr_05629|05629|r|Emu, inside drums, cooked, broiled|156 32.4 2 0|serving=85|
sr_06377|06377|r|CAMPBELL'S, Tomato Soup, condensed|71 1.5 0.4 15.2|serving (0.5 cup, condensed)=124|
sr_07241|07241|r|OSCAR MAYER, Wieners (beef franks)|329 11.4 30.3 2.8|serving=45|
sr_08393|08393|r|Cereals ready-to-eat, KASHI GOLEAN|311 24.9 2.2 67.2|cup=52|
sr_09001|09001|r|Acerola, (west indian cherry), raw|32 0.4 0.3 7.7|cup=98;fruit, without refuse=5|
sr_09056|09056|r|Boysenberries, canned, heavy syrup|88 1 0.1 22.3|cup=256|
sr_09057|09057|r|Boysenberries, frozen, unsweetened|50 1.1 0.3 12.2|cup, unthawed=132;package=284|
sr_09076|09076|r|Cherries, sweet, frozen, sweetened|89 1.2 0.1 22.4|cup, thawed=259;package=284|
sr_09117|09117|r|Grapefruit, raw, white, California|37 0.9 0.1 9.1|cup, sections with juice=230;serving (0.5 fruit)=118|
sr_09223|09223|r|Tangerine juice, canned, sweetened|50 0.5 0.2 12|cup=249|
sr_09246|09246|r|Peaches, dried, sulfured, uncooked|239 3.6 0.8 61.3|cup, halves=160;half=13|
sr_09250|09250|r|Peaches, frozen, sliced, sweetened|94 0.6 0.1 24|cup, thawed=250;serving (10 slices)=155|
sr_10007|10007|r|Pork, fresh, separable fat, cooked|626 7.1 66.1 0|serving (1 oz)=28;serving (4 oz)=113|
sr_11007|11007|r|Artichokes, (globe or french), raw|47 3.3 0.2 10.5|artichoke, medium=128;artichoke, large=162|
sr_11220|11220|r|Gourd, dishcloth (towelgourd), raw|20 1.2 0.2 4.4|cup=95;gourd=178|
sr_11272|11272|r|Mustard greens, frozen, unprepared|20 2.5 0.3 3.4|cup, chopped=146;package=284|
sr_11285|11285|r|Onions, canned, solids and liquids|19 0.9 0.1 4|onion=63;serving (0.5 cup, chopped or diced)=112|
sr_11355|11355|r|Potatoes, red, flesh and skin, raw|70 1.9 0.1 15.9|serving (0.5 cup, diced)=75;potato, large=369|
sr_11641|11641|r|Squash, summer, all varieties, raw|16 1.2 0.2 3.4|cup, sliced=113;large=323|
sr_11643|11643|r|Squash, winter, all varieties, raw|34 1 0.1 8.6|cup, cubes=116|
sr_12204|12204|r|Nuts, chestnuts, japanese, roasted|201 3 0.8 45.1|serving (1 oz)=28|
sr_14217|14217|r|Beverages, OCEAN SPRAY, Cran Grape|54 0.2 0 13.2|cup=240|
sr_14384|14384|r|Beverages, water, bottled, PERRIER|0 0 0 0|cup=237;bottle=192|
sr_14542|14542|r|Lemonade, frozen concentrate, pink|192 0.2 0.7 48.9|cup=291;can=437|
sr_15091|15091|r|Fish, sea bass, mixed species, raw|97 18.4 2 0|fillet=129;serving (3 oz)=85|
sr_15093|15093|r|Fish, seatrout, mixed species, raw|104 16.7 3.6 0|serving (3 oz)=85;fillet=238|
sr_15098|15098|r|Fish, sheepshead, cooked, dry heat|126 26 1.6 0|serving (3 oz)=85;fillet=186|
sr_15104|15104|r|Fish, sturgeon, mixed species, raw|105 16.1 4 0|serving (3 oz)=85|
sr_15157|15157|r|Mollusks, clam, mixed species, raw|86 14.7 1 3.6|serving (3 oz)=85;large=20|
sr_15191|15191|r|Fish, butterfish, cooked, dry heat|187 22.2 10.3 0|fillet=25;serving (3 oz)=85|
sr_16150|16150|r|Peanut butter, smooth, reduced fat|520 25.9 34 35.7|serving (2 tablespoon)=36|
sr_16204|16204|r|PACE, Spicy Jalapeno Refried Beans|63 4.2 0 11.7|serving (0.5 cup)=120;serving=120|
sr_16210|16210|r|Vitasoy USA, Nasoya Lite Firm Tofu|54 8.3 1.7 1.3|serving (0.2 package)=79|
sr_16242|16242|r|SILK Plus for Bone Health, soymilk|41 2.5 1.4 4.5|cup=243|
sr_16399|16399|r|Peanut butter with omega-3, creamy|608 24.5 54.2 17|tablespoon=16|
sr_17151|17151|r|Game meat, beaver, cooked, roasted|212 34.9 7 0|serving (3 oz)=85|
sr_18084|18084|r|Bread stuffing, cornbread, dry mix|389 10 4.2 76.7|serving (1 oz)=28;package=170|
sr_18088|18088|r|Cake, angelfood, dry mix, prepared|257 6.1 0.3 58.7|piece=50;tube, cake=596|
sr_18134|18134|r|Cake, sponge, prepared from recipe|297 7.3 4.3 57.7|serving (1 oz)=28;piece=63|
sr_18205|18205|r|Cookies, sugar, refrigerated dough|436 4 19.5 61.2|serving=33;cookie, dough for=17|
sr_18212|18212|r|Cookies, vanilla wafers, lower fat|441 5 15.2 73.6|serving (1 oz)=28;cup, crumbs=80|
sr_18253|18253|r|Doughnuts, french crullers, glazed|412 3.1 18.3 59.5|serving (1 oz)=28;cruller=41|
sr_18270|18270|r|Hush puppies, prepared from recipe|337 7.7 13.5 46|serving (1 oz)=28;cup=152|
sr_18297|18297|r|Pancakes, special dietary, dry mix|349 8.9 1.4 73.9|serving (1 oz)=28;package=227|
sr_18327|18327|r|Pie, pumpkin, prepared from recipe|204 4.5 9.3 26.4|serving (1 oz)=28;piece=155|
sr_18337|18337|r|Puff pastry, frozen, ready-to-bake|551 7.3 38.1 45.1|serving (1 oz)=28;shell=47|
sr_18949|18949|r|Crackers, whole-wheat, reduced fat|416 11.3 7.6 75.5|serving=29;cracker=4|
sr_19016|19016|r|Snacks, granola bars, hard, almond|495 7.7 25.5 62|serving (1 oz)=28;bar=24|
sr_19124|19124|r|Baking chocolate, mexican, squares|426 3.6 15.6 77.4|tablet=20|
sr_19136|19136|r|Candies, HERSHEY'S SKOR Toffee Bar|541 3.1 30.4 63.7|bar=39|
sr_19143|19143|r|Candies, MR. GOODBAR Chocolate Bar|538 10.2 33.2 54.3|bar=49|
sr_19153|19153|r|Candies, NESTLE, AFTER EIGHT Mints|432 1.7 11.9 79.5|serving=42;piece=8|
sr_19162|19162|r|Candies, WHATCHAMACALLIT Candy Bar|494 8 23.7 63.2|bar=48|
sr_19222|19222|r|Desserts, rennin, vanilla, dry mix|383 0 0 99|tablespoon=11;package=43|
sr_19318|19318|r|Puddings, banana, dry mix, instant|367 0 0.6 92.7|package=99;portion, amount to make=25|
sr_19320|19320|r|Puddings, banana, dry mix, regular|366 0 0.4 93|package=88;portion, amount to make=22|
sr_20084|20084|r|Wheat flour, white, cake, enriched|362 8.2 0.9 78|cup, unsifted, dipped=137|
sr_20105|20105|r|Macaroni, vegetable, enriched, dry|367 13.1 1 74.9|cup, spiral shaped=84;serving (2 oz)=57|
sr_20317|20317|r|Corn flour, yellow, masa, enriched|363 8.5 3.7 76.6|cup=114|
sr_20650|20650|r|Sorghum flour, refined, unenriched|357 9.5 1.2 76.9|cup=161|
sr_21258|21258|r|BURGER KING, Premium Fish Sandwich|260 10.3 12.5 26.7|sandwich=220|
sr_21507|21507|r|WENDY'S, Double Stack, with cheese|285 18.5 16.6 15.4|sandwich=146|
sr_22247|22247|r|Macaroni and Cheese, canned entree|82 3.4 2.5 11.5|serving=244|
sr_22928|22928|r|Burrito, beef and bean, microwaved|298 8.7 11.9 39|burrito, cooked=116;serving (1 oz)=28|
sr_22932|22932|r|SPAGHETTIOS, SpaghettiOs A to Z's|67 2.4 0.4 13.9|cup=252|
sr_22970|22970|r|Macaroni and cheese, frozen entree|149 5.6 6.4 17.3|cup=137;container=283|
sr_27000|27000|r|Soup, egg drop, Chinese restaurant|27 1.2 0.6 4.3|cup=241|
sr_28067|28067|r|KEEBLER, CLUB, Multigrain Crackers|466 7.1 20.4 65.9|serving (4 crackers)=14|
sr_28136|28136|r|KEEBLER, TOASTEDS, Sesame Crackers|496 6.6 24.3 62.6|serving (5 crackers)=16|
sr_28238|28238|r|SUNSHINE, CHEEZ-IT, Colby Crackers|512 9.6 26.9 59.3|serving (25 crackers)=30;pouch=21|
sr_28241|28241|r|SUNSHINE, GRIPZ, Cheez-It Crackers|491 11 23.2 61|package=25|
sr_28270|28270|r|MOTHER'S, Vanilla Sandwich Cookies|469 4.8 20.1 68.9|serving (2 cookies)=38|
sr_28283|28283|r|KEEBLER, ZESTA, Saltines, Original|418 8.2 9 76.1|serving (5 crackers)=15|
sr_28320|28320|r|English muffins, whole grain white|245 7 1.8 50.2|muffin=57|
sr_28393|28393|r|PEPPERIDGE FARM, White Hoagie Roll|296 0 8.7 50.7|serving=69|
sr_32031|32031|r|Salisbury steak with gravy, frozen|149 7 10.5 6.8|patty=63|
sr_35014|35014|r|Oil, beluga, whale (Alaska Native)|900 0 100 0||
sr_35024|35024|r|Stew/soup, caribou (Alaska Native)|41 3.8 0.7 4.8||
sr_35043|35043|r|Huckleberries, raw (Alaska Native)|37 0.4 0.1 8.7||
sr_35070|35070|r|Sea cucumber, yane (Alaska Native)|56 13 0.4 0||
sr_35071|35071|r|Seal, ringed, meat (Alaska Native)|142 28.4 3.2 0||
sr_35083|35083|r|Walrus, liver, raw (Alaska Native)|125 21 3 3.5||
sr_35154|35154|r|Salmonberries, raw (Alaska Native)|47 0.9 0.3 10.1||
sr_36035|36035|r|Restaurant, family style, coleslaw|159 0.9 11.8 12.4|serving=108|
sr_36040|36040|r|CRACKER BARREL, macaroni n' cheese|194 6.5 11.8 15.6|serving=175;cup=149|
sr_36418|36418|r|Restaurant, Mexican, refried beans|156 6.9 6.8 16.8|cup=148|
sr_36617|36617|r|Restaurant, Chinese, lemon chicken|252 11.9 13.6 20.6|order=623;serving (3 pieces)=73|
sr_01015|01015|r|Cheese, cottage, lowfat, 2% milkfat|81 10.5 2.3 4.8|serving (4 oz)=113;cup=226|
sr_01016|01016|r|Cheese, cottage, lowfat, 1% milkfat|72 12.4 1 2.7|serving (4 oz)=113;cup=226|
sr_01073|01073|r|Dessert topping, semi solid, frozen|318 1.3 25.3 23.1|cup=75;tablespoon=4|
sr_01078|01078|r|Milk, producer, fluid, 3.7% milkfat|64 3.3 3.7 4.7|cup=244|
sr_01126|01126|r|Egg, yolk, raw, frozen, pasteurized|296 15.5 25.6 0.8|serving (1 oz)=28|
sr_01209|01209|r|Cheese, Mexican, blend, reduced fat|282 24.7 19.4 3.4|serving (1 oz)=28;serving (0.25 cup)=28|
sr_01265|01265|r|Cheese, cheddar, nonfat or fat free|157 32.1 0 7.1|serving=28|
sr_02051|02051|r|Vanilla extract, imitation, alcohol|237 0.1 0 2.4|teaspoon=4;tablespoon=13|
sr_02076|02076|r|Seasoning mix, dry, chili, original|335 10.8 7.3 56.6|serving (1.33 tablespoon)=9|
sr_04133|04133|r|Salad dressing, french, home recipe|631 0.1 70.2 3.4|tablespoon=14;cup=220|
sr_04698|04698|r|Oil, industrial, canola, high oleic|900 0 100 0|tablespoon=14;cup=218|
sr_04699|04699|r|Oil, industrial, soy, low linolenic|900 0 100 0|tablespoon=14;cup=218|
sr_05135|05135|r|Chicken, capons, meat and skin, raw|234 18.8 17.1 0|serving (3 oz)=85|
sr_05148|05148|r|Goose, domesticated, meat only, raw|161 22.8 7.1 0|serving (3 oz)=85|
sr_05160|05160|r|Squab, (pigeon), meat and skin, raw|294 18.5 23.8 0|serving (3 oz)=85|
sr_06002|06002|r|Soup, black bean, canned, condensed|91 4.8 1.3 15.4|cup=257;can, , undiluted=312|
sr_06026|06026|r|Soup, chili beef, canned, condensed|117 5.1 2.5 18.9|cup=263;can=319|
sr_06040|06040|r|Soup, minestrone, canned, condensed|68 3.5 2.1 9.2|serving (0.5 cup)=123;can=298|
sr_06049|06049|r|Soup, pea, green, canned, condensed|125 6.5 2.2 20.2|serving (0.5 cup)=128;can=319|
sr_06172|06172|r|Soup, stock, chicken, home-prepared|36 2.5 1.2 3.5|cup=240|
sr_06323|06323|r|Gravy, CAMPBELL'S, turkey, fat free|33 1.7 0 6.7|serving (0.25 cup)=60|
sr_06583|06583|r|Soup, ramen noodle, any flavor, dry|440 10.2 17.6 60.3|package, without flavor packet=81;packet=6|
sr_07944|07944|r|Turkey, white, rotisserie, deli cut|112 13.5 3 7.7|serving (1.69 oz)=48|
sr_07957|07957|r|Pork and turkey sausage, pre-cooked|342 12.1 30.6 3.6|serving=57|
sr_07977|07977|r|Ham, smoked, extra lean, low sodium|141 18.5 2.7 10.7||
sr_09015|09015|r|Apples, frozen, unsweetened, heated|47 0.3 0.3 12|cup, slices=206|
sr_09201|09201|r|Oranges, raw, California, valencias|49 1 0.3 11.9|cup, sections without membranes=180;fruit=121|
sr_09306|09306|r|Raspberries, frozen, red, sweetened|103 0.7 0.2 26.2|cup, thawed=250;package=284|
sr_09374|09374|r|Pears, canned, heavy syrup, drained|74 0.2 0.2 19.1|cup=201;half=48|
sr_09379|09379|r|Plums, canned, heavy syrup, drained|89 0.4 0.1 23.1||
sr_09430|09430|r|Pineapple, raw, extra sweet variety|51 0.5 0.1 13.5|cup, chunks=165;slice=166|
sr_10146|10146|r|Pork, cured, ham, patties, unheated|315 12.8 28.2 1.7|serving (1 oz)=28;patty=65|
sr_11197|11197|r|Cowpeas, young pods with seeds, raw|44 3.3 0.3 9.5|cup=94;pod=12|
sr_11224|11224|r|Hyacinth-beans, immature seeds, raw|46 2.1 0.2 9.2|cup=80|
sr_11274|11274|r|Mustard spinach, (tendergreen), raw|22 2.2 0.3 3.9|cup, chopped=150|
sr_11287|11287|r|Onions, frozen, chopped, unprepared|29 0.8 0.1 6.8|serving (0.33 package)=95;package=284|
sr_11326|11326|r|Peas and onions, frozen, unprepared|70 4 0.3 13.5|serving (0.5 cup)=69;package=284|
sr_11364|11364|r|Potatoes, baked, skin, without salt|198 4.3 0.1 46.1|skin=58|
sr_11370|11370|r|Potatoes, hash brown, home-prepared|265 3 12.5 35.1|cup=156|
sr_11397|11397|r|Potatoes, o'brien, frozen, prepared|204 2.2 13.2 21.9||
sr_11400|11400|r|Potatoes, frozen, whole, unprepared|78 2.4 0.2 17.5|cup=182|
sr_11503|11503|r|Swamp cabbage, (skunk cabbage), raw|19 2.6 0.2 3.1|cup, chopped=56;shoot=13|
sr_11533|11533|r|Tomatoes, red, ripe, canned, stewed|26 0.9 0.2 6.2|cup=255|
sr_11634|11634|r|Peppers, sweet, green, freeze-dried|314 17.9 3 68.7|serving (0.25 cup)=2|
sr_11660|11660|r|Tomatoes, red, ripe, cooked, stewed|79 2 2.7 13.1|cup=101|
sr_11946|11946|r|Pickles, cucumber, sour, low sodium|11 0.3 0.2 2.3|cup, chopped or diced=143;cup=155|
sr_13353|13353|r|Beef, cured, luncheon meat, jellied|111 19 3.3 0|slice=28|
sr_14024|14024|r|Beverages, Whiskey sour mix, powder|383 0.6 0.1 97.3|packet=17|
sr_14061|14061|r|Beverages, Energy Drink, sugar free|4 0.4 0 0.4|cup=240|
sr_14067|14067|r|Beverages, Protein powder soy based|388 55.6 5.6 28.9|scoop=45|
sr_14223|14223|r|Beverages, coffee, instant, chicory|3 0.1 0 0.8|cup=239;serving=179|
sr_14256|14256|r|Beverages, OCEAN SPRAY, Cran Cherry|46 0.2 0 12.8|cup=248|
sr_14284|14284|r|Beverages, Cranberry juice cocktail|52 0 0.3 12.3|cup=271|
sr_14292|14292|r|Lemonade, frozen concentrate, white|196 0.2 0.7 49.9|cup=292;can=438|
sr_15130|15130|r|Fish, whitefish, mixed species, raw|134 19.1 5.9 0|serving (3 oz)=85;fillet=198|
sr_15136|15136|r|Crustaceans, crab, alaska king, raw|84 18.3 0.6 0|serving (3 oz)=85;leg=172|
sr_15147|15147|r|Crustaceans, lobster, northern, raw|77 16.5 0.8 0|lobster=150;serving (3 oz)=85|
sr_15175|15175|r|Mollusks, squid, mixed species, raw|92 15.6 1.4 3.1|serving (1 oz)=28;serving (3 oz)=85|
sr_15206|15206|r|Fish, pout, ocean, cooked, dry heat|102 21.3 1.2 0|serving (0.5 fillet)=137;serving (3 oz)=85|
sr_15234|15234|r|Fish, catfish, channel, farmed, raw|119 15.2 5.9 0|serving (3 oz)=85;fillet=159|
sr_16060|16060|r|Cowpeas, catjang, mature seeds, raw|343 23.9 2.1 59.6|cup=167|
sr_16111|16111|r|Soybeans, mature seeds, dry roasted|449 43.3 21.6 29|cup=93|
sr_16422|16422|r|Soy protein isolate, potassium type|321 88.3 0.5 2.6|serving (1 oz)=28|
sr_17113|17113|r|Veal, rib, separable lean only, raw|120 20 3.9 0|serving (1 oz)=28|
sr_17163|17163|r|Game meat, caribou, cooked, roasted|167 29.8 4.4 0|serving (3 oz)=85|
sr_17175|17175|r|Game meat, muskrat, cooked, roasted|234 30.1 11.7 0|serving (3 oz)=85|
sr_17176|17176|r|Game meat, opossum, cooked, roasted|221 30.2 10.2 0|serving (3 oz)=85|
sr_17182|17182|r|Game meat, raccoon, cooked, roasted|255 29.2 14.5 0|serving (3 oz)=85|
sr_17270|17270|r|Veal, breast, separable fat, cooked|521 9.4 53.4 0|serving (1 oz)=28|
sr_18092|18092|r|Cake, pudding-type, carrot, dry mix|415 5.1 9.8 79.2|serving (1 oz)=28;package=510|
sr_18117|18117|r|Cake, pudding-type, marble, dry mix|416 3.4 11.7 79.5|serving (1 oz)=28;package=517|
sr_18133|18133|r|Cake, sponge, commercially prepared|290 5.4 2.7 61|serving (1 oz)=28;piece=38|
sr_18142|18142|r|Cake, pudding-type, yellow, dry mix|423 4 9.8 80|serving (1 oz)=28;package=524|
sr_18152|18152|r|Cookies, brownies, dry mix, regular|434 4 14.9 76.6|serving (1 oz)=28;package=610|
sr_18213|18213|r|Cookies, vanilla wafers, higher fat|455 4.9 16.4 72.6|serving (8 wafers)=30;serving (8 wafers, mini wafers)=12|
sr_18268|18268|r|French toast, frozen, ready-to-heat|213 7.4 6.1 32.1|serving (1 oz)=28;piece=59|
sr_18271|18271|r|Ice cream cones, cake or wafer-type|417 8.1 6.9 79|serving (1 oz)=28;cone=4|
sr_18272|18272|r|Ice cream cones, sugar, rolled-type|402 7.9 3.8 84.1|serving (1 oz)=28;cone=10|
sr_18376|18376|r|Bread crumbs, dry, grated, seasoned|383 14.1 5.5 68.5|serving (1 oz)=28;cup=120|
sr_18430|18430|r|Danish pastry, cinnamon, unenriched|403 7 22.4 44.6|serving (1 oz)=28;large=142|
sr_18537|18537|r|ARCHWAY Home Style Cookies, Oatmeal|421 5.5 14.1 68.2|serving=25|
sr_18955|18955|r|Bread, pan dulce, sweet yeast bread|367 9.4 11.6 56.4|slice=63|
sr_18977|18977|r|KASHI, TLC, Toasted Asiago Crackers|420 12.7 13.8 66.4|serving (15 crackers)=31|
sr_19063|19063|r|Snacks, tortilla chips, taco-flavor|480 7.9 24.2 63.1|serving (1 oz)=28;bag=227|
sr_19092|19092|r|Candies, TWIZZLERS NIBS CHERRY BITS|347 2.3 2.6 79.4|serving (27 pieces)=40|
sr_19164|19164|r|Candies, SPECIAL DARK Chocolate Bar|556 5.5 32.4 60.5|bar=41|
sr_19202|19202|r|Puddings, vanilla, dry mix, instant|377 0 0.6 92.9|package=99;portion, amount to make=25|
sr_19206|19206|r|Puddings, vanilla, dry mix, regular|379 0.3 0.4 93.5|package=88;portion, amount to make=22|
sr_19244|19244|r|Frostings, vanilla, creamy, dry mix|410 0.3 4.9 93.8|package=411;serving (0.083 package)=34|
sr_19293|19293|r|Frozen yogurts, vanilla, soft-serve|159 4 5.6 24.2|serving (0.5 cup)=72|
sr_19408|19408|r|Snacks, pork skins, barbecue-flavor|538 57.9 31.8 1.6|serving (1 oz)=28;serving (.5 oz)=14|
sr_19416|19416|r|Snacks, rice cakes, brown rice, rye|386 8.1 3.8 79.9|cake=9;serving (2 cakes)=18|
sr_19421|19421|r|Snacks, potato chips, cheese-flavor|496 8.5 27.2 57.7|serving (1 oz)=28;bag=170|
sr_19800|19800|r|Snacks, corn cakes, very low sodium|387 8.1 2.4 83.4|cake=9;serving (2 cakes)=18|
sr_19866|19866|r|Candies, soft fruit and nut squares|390 2.3 9.5 73.8|serving (3 pieces)=42|
sr_19913|19913|r|Candies, NESTLE, BUTTERFINGER Crisp|465 6.7 18.3 68.5|piece=60|
sr_20019|20019|r|Corn flour, masa, unenriched, white|363 8.5 3.7 76.6|cup=114|
sr_20083|20083|r|Wheat flour, white, bread, enriched|361 12 1.7 72.5|cup=137|
sr_20322|20322|r|Cornmeal, degermed, enriched, white|370 7.1 1.8 79.5|cup=157|
sr_21242|21242|r|WENDY'S, Jr. Hamburger, with cheese|256 13.1 11.5 25|item=129|
sr_21380|21380|r|McDONALD'S, Fruit 'n Yogurt Parfait|105 2.7 1.3 20.7|item=149|
sr_25001|25001|r|Snacks, popcorn, microwave, low fat|424 12.6 9.5 72|serving (1 oz)=28|
sr_25025|25025|r|Snacks, soy chips or crisps, salted|385 26.5 7.4 53.2|serving (1 oz)=28|
sr_27047|27047|r|Sauce, salsa, verde, ready-to-serve|38 1.1 0.9 6.4|serving (2 tablespoon)=30|
sr_27058|27058|r|Sauce, barbecue, OPEN PIT, original|132 0.4 1.4 29.5|tablespoon=17;serving (0.5 cup)=137|
sr_27068|27068|r|Dip, FRITO'S, bean, original flavor|119 5.4 3.7 15.9|serving (2 tablespoon)=36;container=259|
sr_28009|28009|r|KELLOGG'S, EGGO, Waffles, Blueberry|265 5.5 8.7 41.7|serving (2 waffles)=70|
sr_28015|28015|r|KELLOGG'S, EGGO, Waffles, Homestyle|278 6.6 10.6 39.8|serving (2 waffles)=70;serving (3 sets, waffle minis)=93|
sr_28027|28027|r|FAMOUS AMOS, Chocolate Chip Cookies|503 4.5 24.1 67.7|serving (4 cookies)=29|
sr_28039|28039|r|KASHI, TLC, Happy Trail Mix Cookies|451 8.1 18.1 63.9|cookie=30|
sr_28069|28069|r|KEEBLER, CLUB, Reduced Fat Crackers|441 6.1 13.9 73.1|serving (5 crackers)=16|
sr_28086|28086|r|KEEBLER, FUDGE SHOPPE, Fudge Sticks|529 2.6 27.1 68.8|serving (3 cookies)=29|
sr_28148|28148|r|KEEBLER, TOWN HOUSE, Wheat Crackers|489 6.3 24.4 63.2|serving (5 crackers)=16|
sr_28234|28234|r|SUNSHINE, CHEEZ-IT, Asiago Crackers|502 8.7 24.7 62.6|serving (25 crackers)=30|
sr_28278|28278|r|MURRAY, SUGAR FREE, Oatmeal Cookies|451 6.7 22.7 66.6|serving (3 cookies)=32|
sr_28386|28386|r|PEPPERIDGE FARM, Pumpernickel Bread|259 0 3.4 46.9|serving=32|
sr_31008|31008|r|CAMPBELL'S, V8 100% Vegetable Juice|21 0.8 0 4.1|cup=243;serving=243|
sr_32009|32009|r|Pasta mix, classic beef, unprepared|354 12.3 1.8 72.2|package=122;packet=44|
sr_32019|32019|r|Lasagna, cheese, frozen, unprepared|145 5.1 4.2 21.6|cup=237|
sr_35010|35010|r|Whale, beluga, eyes (Alaska Native)|291 19.6 23.3 0||
sr_35023|35023|r|Caribou, liver, raw (Alaska Native)|122 15 3.9 6.8||
sr_35072|35072|r|Seal, ringed, liver (Alaska Native)|116 18.6 3.3 2.9||
sr_35079|35079|r|Walrus, meat, dried (Alaska Native)|251 57 2.6 0||
sr_35087|35087|r|Oil, whale, bowhead (Alaska Native)|900 0 100 0||
sr_35144|35144|r|Stew, dumpling with mutton (Navajo)|101 8.7 3.8 8|serving=308|
sr_35146|35146|r|Stew, mutton, corn, squash (Navajo)|103 8.6 4.3 7.3|serving=303|
sr_35169|35169|r|Fish, sheefish, raw (Alaska Native)|115 22.3 2.8 0||
sr_35238|35238|r|Tea, herbal, brewed, Hohoysi (Hopi)|2 0.1 0.2 0||
sr_36023|36023|r|APPLEBEE'S, chicken tenders platter|297 19.6 16.2 18|serving=209|
sr_36056|36056|r|Restaurant, Mexican, cheese tamales|216 9 12 18|serving, serving size varied from=302;tamale=179|
sr_36413|36413|r|Restaurant, Latino, black bean soup|103 5.1 2.6 14.8|cup=246|
sr_43021|43021|r|Salad dressing, caesar, low calorie|110 0.3 4.4 18.6|tablespoon=15;cup=240|
sr_43217|43217|r|Tomato sauce, canned, no salt added|24 1.2 0.3 5.3|cup=245|
sr_43278|43278|r|Cheese, american cheddar, imitation|239 16.7 14 11.6|slice=21|
sr_43449|43449|r|Beans, baked, canned, no salt added|105 4.8 0.4 20.5|cup=253|
sr_43598|43598|r|Mayonnaise dressing, no cholesterol|688 0 77.8 0.3|tablespoon=15;cup=239|
sr_01013|01013|r|Cheese, cottage, creamed, with fruit|97 10.7 3.9 4.6|serving (4 oz)=113;cup=226|
sr_01043|01043|r|Cheese, pasteurized process, pimento|375 22.1 31.2 1.7|cup, diced=140;cup, melted=244|
sr_01061|01061|r|Cheese, American, nonfat or fat free|126 21.1 0 10.5|serving=19|
sr_01169|01169|r|Cheese, low-sodium, cheddar or colby|398 24.4 32.6 1.9|cup, diced=132;cup, shredded=113|
sr_01171|01171|r|Egg, whole, raw, frozen, pasteurized|147 12.3 10 1|serving (1 oz)=28|
sr_01172|01172|r|Egg, white, raw, frozen, pasteurized|48 10.2 0 1|serving (1 oz)=28|
sr_01206|01206|r|Cream substitute, flavored, powdered|482 0.7 21.5 75.4|serving (4 teaspoon)=12|
sr_05123|05123|r|Chicken, stewing, meat and skin, raw|258 17.6 20.3 0|serving (3 oz)=85|
sr_05642|05642|r|Ostrich, ground, cooked, pan-broiled|175 26.2 7.1 0|patty=93;serving=85|
sr_05665|05665|r|Ground turkey, 93% lean, 7% fat, raw|150 18.7 8.3 0|serving (1 oz)=28|
sr_06009|06009|r|Soup, beef noodle, canned, condensed|67 3.9 2.5 7.2|serving (0.5 cup)=125;can=305|
sr_06048|06048|r|Soup, oyster stew, canned, condensed|48 1.7 3.1 3.3|serving (0.5 cup)=123;can=298|
sr_06063|06063|r|Soup, tomato rice, canned, condensed|93 1.6 2.1 17.1|serving (0.5 cup)=129;can, , undiluted=312|
sr_06080|06080|r|Soup, chicken broth or bouillon, dry|267 16.7 13.9 18|cube=4;teaspoon=2|
sr_06142|06142|r|Sauce, sofrito, prepared from recipe|237 12.8 18.2 5.5|serving (0.5 cup)=103|
sr_06152|06152|r|Sauce, pizza, canned, ready-to-serve|54 2.2 1.2 8.7|serving (0.25 cup)=63|
sr_06180|06180|r|Soup, shark fin, restaurant-prepared|46 3.2 2 3.8|cup=216|
sr_06320|06320|r|Gravy, CAMPBELL'S, chicken, fat free|25 1.7 0 5.1|serving (0.25 cup)=59|
sr_06544|06544|r|CAMPBELL'S Homestyle Minestrone Soup|41 1.6 0.4 7.4|cup=245|
sr_06964|06964|r|Soup, tomato, low sodium, with water|30 0.8 0.3 6.6|serving=248;cup=248|
sr_06982|06982|r|Soup, ramen noodle, beef flavor, dry|441 10.1 17.7 60.3|package, without flavor packet=82;packet=6|
sr_06985|06985|r|Gravy, HEINZ Home Style, savory beef|39 1.1 1.1 6.2|serving=57|
sr_06998|06998|r|Gravy, CAMPBELL'S, brown with onions|42 0 1.7 6.8|serving (0.25 cup)=59|
sr_07063|07063|r|Pork sausage, link/patty, unprepared|288 15.4 24.8 0.9|link=25|
sr_07065|07065|r|Pork and beef sausage, fresh, cooked|396 13.8 36.3 2.7|link, , cooked=13;patty, cooked=27|
sr_07978|07978|r|Pork sausage, reduced sodium, cooked|271 9.4 22.4 8.1|serving (3 oz)=85|
sr_08143|08143|r|Cereals, WHEATENA, cooked with water|56 2 0.5 11.8|cup=243;serving (0.75 cup)=182|
sr_08177|08177|r|Cereals, MALT-O-MEAL, chocolate, dry|363 10.6 0.8 79.6|serving (3 tablespoon)=35|
sr_09228|09228|r|Papaya, canned, heavy syrup, drained|206 0.1 0.6 55.8|piece=39|
sr_09272|09272|r|Pineapple, frozen, chunks, sweetened|86 0.4 0.1 22.2|cup, chunks=245|
sr_09328|09328|r|Maraschino cherries, canned, drained|165 0.2 0.2 42|cherry=5|
sr_09502|09502|r|Apples, raw, granny smith, with skin|58 0.4 0.2 13.6|cup, sliced=109;large=206|
sr_09519|09519|r|Guava nectar, with sucralose, canned|48 0.3 0.1 13.3|cup=237|
sr_10973|10973|r|Pork, ground, 96% lean / 4% fat, raw|121 21.1 4 0.2|serving (4 oz)=113|
sr_11094|11094|r|Broccoli, frozen, spears, unprepared|29 3.1 0.3 5.4|serving (0.33 package)=95;package=284|
sr_11100|11100|r|Brussels sprouts, frozen, unprepared|41 3.8 0.4 7.9|serving (0.33 package)=95;package=284|
sr_11322|11322|r|Peas and carrots, frozen, unprepared|53 3.4 0.5 11.2|serving (0.5 cup)=70;package=284|
sr_11354|11354|r|Potatoes, white, flesh and skin, raw|69 1.7 0.1 15.7|serving (0.5 cup, diced)=75;large=369|
sr_11358|11358|r|Potatoes, red, flesh and skin, baked|89 2.3 0.2 19.6|potato, large=299;potato, medium=173|
sr_11363|11363|r|Potatoes, baked, flesh, without salt|93 2 0.1 21.6|serving (0.5 cup)=61;potato=156|
sr_11374|11374|r|Potatoes, canned, solids and liquids|44 1.2 0.1 9.9|cup, whole=300;can=454|
sr_11526|11526|r|Taro, tahitian, cooked, without salt|44 4.2 0.7 6.9|cup, slices=137|
sr_11996|11996|r|Fiddlehead ferns, frozen, unprepared|34 4.3 0.4 5.7||
sr_12021|12021|r|Seeds, safflower seed kernels, dried|517 16.2 38.5 34.3|serving (1 oz)=28|
sr_13357|13357|r|Beef, cured, sausage, cooked, smoked|312 14.1 26.9 2.4|sausage=43;serving (1 oz)=28|
sr_14009|14009|r|Alcoholic beverage, daiquiri, canned|125 0 0 15.7|cup=244;can=207|
sr_14028|14028|r|Beverages, Whiskey sour mix, bottled|87 0.1 0.1 21.4|cup=258|
sr_14084|14084|r|Alcoholic beverage, wine, table, all|83 0.1 0 2.7|serving=148;cup=236|
sr_14282|14282|r|Beverages, grape juice drink, canned|57 0 0 14.6|cup=250|
sr_14376|14376|r|Beverages, tea, instant, lemon, diet|2 0 0 0.4|cup=238;serving=179|
sr_14439|14439|r|Water, bottled, non-carbonated, NAYA|0 0 0 0|cup=237|
sr_15135|15135|r|Fish, yellowtail, mixed species, raw|146 23.1 5.2 0|serving (3 oz)=85;serving (0.5 fillet)=187|
sr_15211|15211|r|Fish, salmon, chum, cooked, dry heat|154 25.8 4.8 0|serving (3 oz)=85;serving (0.5 fillet)=154|
sr_15212|15212|r|Fish, salmon, pink, cooked, dry heat|153 24.6 5.3 0|serving (3 oz)=85;serving (0.5 fillet)=124|
sr_16071|16071|r|Lima beans, large, mature seeds, raw|338 21.5 0.7 63.4|cup=178;tablespoon=11|
sr_16146|16146|r|Beans, pinto, canned, drained solids|114 7 0.9 20.2|can, drained solids=277|
sr_16272|16272|r|Vitasoy USA Nasoya, Lite Silken Tofu|43 8.2 1.1 0|serving (0.2 package)=91|
sr_16276|16276|r|Vitasoy USA Azumaya, Extra Firm Tofu|88 10.1 4.6 1.5|serving (0.2 package)=79|
sr_17107|17107|r|Veal, loin, separable lean only, raw|114 21.9 2.9 0|serving (3 oz)=85|
sr_17145|17145|r|Game meat, antelope, cooked, roasted|150 29.5 2.7 0|serving (3 oz)=85|
sr_17154|17154|r|Veal, Australian, separable fat, raw|509 9.9 52.2 0|serving (1 oz)=28|
sr_17184|17184|r|Game meat, squirrel, cooked, roasted|173 30.8 4.7 0|serving (3 oz)=85|
sr_18182|18182|r|Cookies, oatmeal, refrigerated dough|424 5.4 18.9 59.1|serving (1 oz)=28;portion, dough for=16|
sr_18279|18279|r|Muffins, corn, commercially prepared|305 5.9 8.4 51|serving (1 oz)=28;mini=17|
sr_18306|18306|r|Pie, blueberry, prepared from recipe|245 2.7 11.9 33.5|serving (1 oz)=28;piece=147|
sr_18435|18435|r|Danish pastry, raspberry, unenriched|371 5.4 18.5 47.8|serving (1 oz)=28;pastry=71|
sr_18535|18535|r|ARCHWAY Home Style Cookies, Molasses|403 4.3 12.1 69.4|serving=26|
sr_18566|18566|r|Artificial Blueberry Muffin Mix, dry|407 4.7 8.7 77.5|muffin=31|
sr_18976|18976|r|KASHI, TLC, Country Cheddar Crackers|445 9.8 15.5 68|serving (18 cracker)=30|
sr_18993|18993|r|BEAR NAKED, Double Chocolate Cookies|423 6.6 16.9 66.9|cookie=30|
sr_19057|19057|r|Snacks, tortilla chips, nacho cheese|519 7.4 27.4 60.8|serving (1 oz)=28|
sr_19058|19058|r|Snacks, tortilla chips, ranch-flavor|501 7.2 24.6 62.7|serving (1 oz)=28;bag=198|
sr_19093|19093|r|Candies, SYMPHONY Milk Chocolate Bar|531 8.5 30.6 58|bar=42|
sr_19220|19220|r|Desserts, rennin, chocolate, dry mix|363 2.4 3.3 91.5|tablespoon=9;package=57|
sr_19227|19227|r|Frostings, coconut-nut, ready-to-eat|433 1.5 24 52.7|serving (0.083 package)=38;serving (2 tablespoon)=35|
sr_19248|19248|r|Candies, HERSHEY'S, ALMOND JOY BITES|563 5.6 34.5 57.5|serving (18 pieces)=40|
sr_19382|19382|r|Candies, taffy, prepared-from-recipe|397 0 3.3 91.6|piece=15|
sr_19413|19413|r|Snacks, rice cakes, brown rice, corn|385 8.4 3.2 81.2|cake=9;serving (2 cakes)=18|
sr_19821|19821|r|Snacks, trail mix, regular, unsalted|462 13.8 29.4 44.9|cup=150;serving (1 oz)=28|
sr_19903|19903|r|Chocolate, dark, 60-69% cacao solids|579 6.1 38.3 52.4|serving (1 oz)=28;bar=112|
sr_20022|20022|r|Cornmeal, degermed, enriched, yellow|370 7.1 1.8 79.5|cup=157|
sr_20111|20111|r|Noodles, egg, spinach, enriched, dry|382 14.6 4.6 70.3|cup=38;serving (2 oz)=57|
sr_20649|20649|r|Wheat flour, whole-grain, soft wheat|332 9.6 2 74.5||
sr_21023|21023|r|Fast foods, french toast with butter|264 7.7 13.9 26.7|serving (2 slices)=135|
sr_21243|21243|r|WENDY'S, CLASSIC DOUBLE, with cheese|241 16.5 14.2 11.7|item=310|
sr_21265|21265|r|TACO BELL, BURRITO SUPREME with beef|183 7 6.8 23.4|burrito=241|
sr_21362|21362|r|McDONALD'S, Sausage Biscuit with Egg|311 11.3 22.3 19.3|item=163|
sr_21388|21388|r|Fast foods, miniature cinnamon rolls|403 7 18 53.4|each=25|
sr_21523|21523|r|McDONALD'S, RANCH SNACK WRAP, Crispy|275 11.5 15.1 23.2|wrap=133|
sr_21527|21527|r|ARBY'S, roast beef sandwich, classic|242 15.2 10.3 22.2|sandwich=149|
sr_22963|22963|r|Lean Pockets, Meatballs & Mozzarella|240 10.5 7.7 32.3|each=128|
sr_22969|22969|r|Chili with beans, microwavable bowls|100 5.9 3.7 10.9|cup=244;container=422|
sr_25012|25012|r|Snacks, sweet potato chips, unsalted|532 2.9 32.4 56.8|serving (1 oz)=28;Bag=28|
sr_25017|25017|r|Formulated bar, POWER BAR, chocolate|363 14.2 3.1 69.6|bar=68|
sr_25036|25036|r|Snacks, granola bites, mixed flavors|451 7.2 17.5 66.3|package=20|
sr_25064|25064|r|Snacks, potato chips, lightly salted|560 6.7 35.4 53.5|serving (23 pieces)=28;bag=227|
sr_28003|28003|r|KELLOGG'S, EGGO, Pancakes, Blueberry|245 5.3 7.4 39.9|serving (3 pancakes)=105|
sr_28010|28010|r|KELLOGG'S, EGGO, Waffles, Buttermilk|278 6.6 10.9 39|serving (2 waffles)=70|
sr_28020|28020|r|KASHI, TLC, Pita Crisps, Zesty Salsa|381 11 9.3 71.6|serving (11 crisps)=31|
sr_28024|28024|r|KELLOGG'S, EGGO, Waffles, Strawberry|265 5.5 8.7 41.6|serving (2 waffles)=70|
sr_28064|28064|r|KEEBLER, CLUB, Dash of Salt Crackers|490 6.8 22.4 66.3|serving (4 crackers)=14|
sr_28214|28214|r|MURRAY, Lemon Creme Sandwich Cookies|479 4.7 18.8 73.7|serving (3 cookies)=29|
sr_28230|28230|r|MURRAY, SUGAR FREE, Shortbread Bites|371 6.5 15.5 75.3|pouch=21|
sr_28318|28318|r|Bread, french or vienna, whole wheat|239 8.3 1 49.1|slice=48|
sr_31002|31002|r|CAMPBELL'S, Tomato juice, low sodium|21 0.8 0 4.1|cup=243;serving=243|
sr_31014|31014|r|PACE, Jalapenos Nacho Sliced Peppers|13 0 0 3.3|serving (1 oz)=30;serving=30|
sr_35025|35025|r|Caribou, tongue, raw (Alaska Native)|260 13.7 22.8 0||
sr_35047|35047|r|Fish, lingcod, liver (Alaska Native)|424 5.6 42 6||
sr_35073|35073|r|Soup, fish, homemade (Alaska Native)|72 7.4 2.2 5.6||
sr_36000|36000|r|APPLEBEE'S, 9 oz house sirloin steak|189 26.9 9.1 0|serving=157|
sr_43346|43346|r|Frozen novelties, juice type, orange|95 0.5 0 23.2|cup=238|
sr_43387|43387|r|Turnip greens, canned, no salt added|19 1.4 0.3 2.8|cup=144|
sr_04642|04642|r|Oil, industrial, mid-oleic, sunflower|884 0 100 0|tablespoon=14;teaspoon=5|
sr_05183|05183|r|Turkey, dark meat, meat and skin, raw|161 19.8 9 0.2|serving (1 oz)=28|
sr_05284|05284|r|Turkey, canned, meat only, with broth|169 23.7 6.9 1.5|cup, drained=135;can=142|
sr_05668|05668|r|Ground turkey, 85% lean, 15% fat, raw|180 16.9 12.5 0|patty=85;serving (1 oz)=28|
sr_06101|06101|r|Soup, cream of vegetable, dry, powder|446 8 24.1 52.1|packet=18|
sr_06125|06125|r|Gravy, turkey, canned, ready-to-serve|51 2.6 2.1 5.1|cup=238;tablespoon=15|
sr_06324|06324|r|Gravy, CAMPBELL'S, beef, microwavable|42 1.7 1.7 5.1|serving (0.25 cup)=59|
sr_06700|06700|r|Soup, vegetable broth, ready to serve|5 0.2 0.1 0.9|cup=221;can=390|
sr_07002|07002|r|Beerwurst, beer salami, pork and beef|277 14 22.5 3.8|serving (2 oz)=56|
sr_07044|07044|r|USDA Commodity, luncheon meat, canned|189 17.5 12.8 1|serving=45;can=830|
sr_07091|07091|r|New england brand sausage, pork, beef|161 17.3 7.6 4.8|slice=23;serving (1 oz)=28|
sr_08106|08106|r|Cereals, CREAM OF WHEAT, instant, dry|366 10.6 1.4 75.5|tablespoon=12;cup=178|
sr_09014|09014|r|Apples, frozen, unsweetened, unheated|48 0.3 0.3 12.3|cup, slices=173|
sr_09041|09041|r|Bananas, dehydrated, or banana powder|346 3.9 1.8 88.3|cup=100;tablespoon=6|
sr_09086|09086|r|Custard-apple, (bullock's-heart), raw|101 1.7 0.6 25.2||
sr_09370|09370|r|Peaches, canned, heavy syrup, drained|72 0.5 0.2 18.4|cup=222;half=73|
sr_09429|09429|r|Pineapple, raw, traditional varieties|45 0.6 0.1 11.8|cup, chunks=165;slice=175|
sr_09500|09500|r|Apples, raw, red delicious, with skin|59 0.3 0.2 14.1|cup, sliced=109;large=260|
sr_10972|10972|r|Pork, ground, 84% lean / 16% fat, raw|218 18 16 0.4|serving (4 oz)=113|
sr_11024|11024|r|Balsam-pear (bitter gourd), pods, raw|17 1 0.2 3.7|cup=93;balsam-pear=124|
sr_11092|11092|r|Broccoli, frozen, chopped, unprepared|26 2.8 0.3 4.8|cup=156;package=284|
sr_11163|11163|r|Collards, frozen, chopped, unprepared|33 2.7 0.4 6.5|serving (0.33 package)=95;package=284|
sr_11218|11218|r|Gourd, white-flowered (calabash), raw|14 0.6 0 3.4|serving (0.5 cup)=58;gourd=771|
sr_11353|11353|r|Potatoes, russet, flesh and skin, raw|79 2.1 0.1 18.1|serving (0.5 cup, diced)=75;potato, large=369|
sr_11396|11396|r|Potatoes, o'brien, frozen, unprepared|76 1.8 0.1 17.5||
sr_11410|11410|r|USDA Commodity, Potato wedges, frozen|123 2.7 2.2 25.5||
sr_11452|11452|r|Soybeans, mature seeds, sprouted, raw|122 13.1 6.7 9.6|serving (0.5 cup)=35;serving (10 sprouts)=10|
sr_11583|11583|r|Vegetables, mixed, frozen, unprepared|72 3.3 0.5 13.5|serving (0.33 package)=95;package=284|
sr_11588|11588|r|Waterchestnuts, chinese, (matai), raw|97 1.4 0.1 23.9|serving (0.5 cup, slices)=62;serving (4 waterchestnuts)=36|
sr_11830|11830|r|Potatoes, baked, skin only, with salt|198 4.3 0.1 46.1|skin=58|
sr_11968|11968|r|Cauliflower, green, cooked, with salt|32 3 0.3 6.3|serving (0.5 cup)=62|
sr_12121|12121|r|Nuts, hazelnuts or filberts, blanched|629 13.7 61.2 17|serving (1 oz)=28|
sr_12174|12174|r|Seeds, watermelon seed kernels, dried|557 28.3 47.4 15.3|cup=108;serving (1 oz)=28|
sr_13019|13019|r|Beef, retail cuts, separable fat, raw|674 8.2 70.9 0|serving (1 oz)=28;serving (4 oz)=113|
sr_13345|13345|r|Beef, cured, breakfast strips, cooked|449 31.3 34.4 1.4|serving (3 slices)=34|
sr_14074|14074|r|Beverages, ZEVIA, cola, caffeine free|0 0 0 1.1|can=355|
sr_14234|14234|r|Beverages, OCEAN SPRAY, Cran Lemonade|45 0.1 0 11.1|cup=247|
sr_14247|14247|r|Beverages, tea, black, ready to drink|0 0 0 0|cup=237|
sr_14288|14288|r|Lemonade, powder, prepared with water|14 0 0 3.6|cup=264|
sr_15012|15012|r|Fish, caviar, black and red, granular|264 24.6 17.9 4|tablespoon=16;serving (1 oz)=28|
sr_15018|15018|r|Fish, cod, Atlantic, dried and salted|290 62.8 2.4 0|serving (1 oz)=28;piece=80|
sr_15106|15106|r|Fish, sturgeon, mixed species, smoked|173 31.2 4.4 0|serving (1 oz)=28;serving (3 oz)=85|
sr_15155|15155|r|Mollusks, abalone, mixed species, raw|105 17.1 0.8 6|serving (3 oz)=85|
sr_15172|15172|r|Mollusks, scallop, mixed species, raw|69 12.1 0.5 3.2|unit=30;serving (3 oz)=85|
sr_15188|15188|r|Fish, bass, striped, cooked, dry heat|124 22.7 3 0|fillet=124;serving (3 oz)=85|
sr_15204|15204|r|Fish, pike, walleye, cooked, dry heat|119 24.5 1.6 0|fillet=124;serving (3 oz)=85|
sr_15217|15217|r|Fish, sucker, white, cooked, dry heat|119 21.5 3 0|fillet=124;serving (3 oz)=85|
sr_16032|16032|r|Beans, kidney, red, mature seeds, raw|337 22.5 1.1 61.3|cup=184;tablespoon=12|
sr_16045|16045|r|Beans, small white, mature seeds, raw|336 21.1 1.2 62.3|cup=215|
sr_16085|16085|r|Peas, green, split, mature seeds, raw|352 23.8 1.2 63.7|cup=197|
sr_16097|16097|r|Peanut butter, chunk style, with salt|589 24.1 49.9 21.6|serving (2 tablespoon)=32;cup=258|
sr_16167|16167|r|USDA Commodity, Peanut Butter, smooth|588 21.9 49.5 24|serving (2 tablespoon)=32;cup=258|
sr_16213|16213|r|Vitasoy USA, Organic Nasoya Firm Tofu|84 8.9 4.4 2.3|serving (0.2 package)=79|
sr_16250|16250|r|SILK Vanilla soy yogurt (family size)|79 2.6 1.8 13.7|container=227|
sr_16271|16271|r|Vitasoy USA Organic Nasoya, Soft Tofu|70 8.8 3.5 0.7|serving (0.2 package)=79|
sr_16510|16510|r|WORTHINGTON Chili, canned, unprepared|126 10.4 4.5 10.9|cup=230|
sr_17428|17428|r|Veal, shank, separable lean only, raw|94 19.8 1.6 0|serving (3 oz)=85;serving=113|
sr_18267|18267|r|English muffins, whole-wheat, toasted|221 9.6 2.3 44.1|serving (1 oz)=28;muffin=61|
sr_18305|18305|r|Pie, blueberry, commercially prepared|232 1.8 10 34.9|serving (1 oz)=28;piece=125|
sr_18365|18365|r|Waffles, plain, frozen, ready-to-heat|285 6.5 9.7 43|serving (1 oz)=28;waffle, square=35|
sr_18975|18975|r|KASHI, TLC, Original 7-Grain Crackers|385 13.9 11.9 63.2|serving (15 crackers)=30|
sr_19042|19042|r|Snacks, potato chips, barbecue-flavor|487 6.5 31.1 55.9|serving (1 oz)=28;bag=198|
sr_19077|19077|r|Baking chocolate, unsweetened, liquid|472 12.1 47.7 36.2|serving (1 oz)=28|
sr_19184|19184|r|Puddings, chocolate, dry mix, instant|378 2.3 1.9 87.9|package=99;portion, amount to make=25|
sr_19188|19188|r|Puddings, chocolate, dry mix, regular|362 2.6 2.1 89.3|package=99;portion, amount to make=25|
sr_19239|19239|r|Candies, REESE'S NUTRAGEOUS Candy Bar|517 11.3 32.1 52.8|bar=54;serving (2 bars)=34|
sr_19240|19240|r|Frostings, chocolate, creamy, dry mix|389 1.3 5.2 92|package=388|
sr_19250|19250|r|Candies, HERSHEY, KIT KAT BIG KAT Bar|520 6.2 27.8 63.6|bar=55;bar, king size=79|
sr_19383|19383|r|Candies, toffee, prepared-from-recipe|560 1.1 32.8 64.7|piece=12|
sr_19393|19393|r|Frozen yogurts, chocolate, soft-serve|160 4 6 24.9|serving (0.5 cup)=72|
sr_19811|19811|r|Snacks, potato chips, plain, unsalted|536 7 34.6 52.9|serving (1 oz)=28;bag=227|
sr_19902|19902|r|Chocolate, dark, 45- 59% cacao solids|546 4.9 31.3 61.2|serving (1 oz)=28;bar=162|
sr_20106|20106|r|Macaroni, vegetable, enriched, cooked|128 4.5 0.1 26.6|cup, spiral shaped=134|
sr_20522|20522|r|Cornmeal, degermed, unenriched, white|370 7.1 1.8 79.5|cup=157|
sr_21004|21004|r|Fast foods, biscuit, with egg and ham|233 10.6 14.1 16.4|biscuit=182|
sr_21059|21059|r|Fast foods, shrimp, breaded and fried|308 7.8 18.9 28|serving (3 pieces, shrimp)=39|
sr_21267|21267|r|TACO BELL, BURRITO SUPREME with steak|183 9.1 7.3 20.3|item=248|
sr_21272|21272|r|PIZZA HUT 12" Cheese Pizza, Pan Crust|280 11.7 12.6 29.9|slice=100;pizza=728|
sr_21294|21294|r|PIZZA HUT 14" Cheese Pizza, Pan Crust|276 10.9 11.3 32.9|slice=112;pizza=897|
sr_21316|21316|r|McDONALD'S, Tangy Honey Mustard Sauce|167 1.3 5.8 28.8|serving (1.5 oz)=43|
sr_21524|21524|r|McDONALD'S, RANCH SNACK WRAP, Grilled|222 13.8 10.3 18.4|wrap=123|
sr_22938|22938|r|SPAGHETTIOS, SpaghettiOs plus Calcium|67 2.4 0.4 13.9|cup=252|
sr_22953|22953|r|Egg rolls, pork, refrigerated, heated|222 9.9 7.2 29.5|roll=85;serving (1 oz)=28|
sr_25028|25028|r|Tortilla chips, yellow, plain, salted|497 6.6 22.3 67.4|serving (1 oz)=28|
sr_25048|25048|r|Snacks, NUTRI-GRAIN FRUIT AND NUT BAR|403 9.4 10.9 66.7|bar=32|
sr_25050|25050|r|Snacks, yucca (cassava) chips, salted|515 1.3 25.9 69.2|serving (1 oz)=28;serving (10 chips)=17|
sr_25060|25060|r|Snack, Pretzel, hard chocolate coated|467 7.1 17.6 70.1|serving=28|
sr_27056|27056|r|Sauce, barbecue, BULL'S-EYE, original|170 0.9 0.7 40|tablespoon=16;serving (0.5 cup)=148|
sr_28211|28211|r|MURRAY, Chocolatey Chip Thins Cookies|466 7.1 16.4 73.6|serving (8 cookies)=30|
sr_28213|28213|r|MURRAY, Duplex Creme Sandwich Cookies|475 4.9 18.8 72.6|serving (3 cookies)=29|
sr_28255|28255|r|KEEBLER, ZESTA, Export Sodas Crackers|414 5.6 11.5 74|serving (3 crackers)=14|
sr_28280|28280|r|SUNSHINE, CHEEZ-IT, Original Crackers|507 11.4 26.3 57.4|serving (27 crackers)=30;package=35|
sr_28333|28333|r|Cookies, gluten-free, chocolate wafer|541 4.1 30.4 62.8|serving (3 cookies)=23|
sr_28378|28378|r|PEPPERIDGE FARM, Cinnamon Swirl Bread|300 0 5 52.9|serving=28|
sr_32018|32018|r|Spanish rice mix, dry mix, unprepared|363 10.6 1.6 76.5|serving (0.5 cup)=70;serving (0.33 cup)=56|
sr_35004|35004|r|Ascidians (tunughnak) (Alaska Native)|20 3.8 0.5 0||
sr_35034|35034|r|Fish, devilfish, meat (Alaska Native)|97 11.7 5.3 0||
sr_35051|35051|r|Moose, liver, braised (Alaska Native)|155 24.4 4.9 3.4||
sr_35053|35053|r|Mouse nuts, seedlings (Alaska Native)|104 7.3 1.1 16.3||
sr_35063|35063|r|Rhubarb, wild, leaves (Alaska Native)|61 4.2 0.5 9.9||
sr_35092|35092|r|Willow, leaves in oil (Alaska Native)|592 2.6 61 8.1||
sr_35158|35158|r|Fish, whitefish, eggs (Alaska Native)|104 14.7 2.9 4.9||
sr_35206|35206|r|Plums, wild (Northern Plains Indians)|91 0.4 0.2 22|cup=161|
sr_35237|35237|r|Tamales, masa and pork filling (Hopi)|168 13.2 4.7 18.3|serving (4 oz)=113|
sr_36039|36039|r|Restaurant, family style, hash browns|197 2.5 9 26.6|cup=94;serving=124|
sr_36050|36050|r|Restaurant, Mexican, cheese enchilada|273 11.2 18.5 15.5|serving, serving size varied from=244;enchilada=137|
sr_36608|36608|r|CRACKER BARREL, grilled sirloin steak|203 31.5 8.5 0|steak=151|
sr_01090|01090|r|Milk, dry, whole, with added vitamin D|496 26.3 26.7 38.4|serving (0.25 cup)=32;cup=128|
sr_01305|01305|r|Milk, chocolate, lowfat, reduced sugar|54 3.4 1 7.7||
sr_02052|02052|r|Vanilla extract, imitation, no alcohol|56 0 0 14.4|teaspoon=4;tablespoon=13|
sr_04592|04592|r|Fish oil, menhaden, fully hydrogenated|900 0 100 0|tablespoon=13;teaspoon=5|
sr_04709|04709|r|Salad dressing, mayonnaise-type, light|158 0.7 10 16.4||
sr_05139|05139|r|Duck, domesticated, meat and skin, raw|404 11.5 39.3 0|serving (3 oz)=85|
sr_05277|05277|r|Chicken, canned, meat only, with broth|165 21.8 8 0|can=142|
sr_06013|06013|r|Soup, chicken broth, canned, condensed|31 4.4 1 0.8|serving (0.5 cup)=126;can=305|
sr_06017|06017|r|Soup, chicken gumbo, canned, condensed|45 2.1 1.1 6.7|serving (0.5 cup)=126;can=305|
sr_06147|06147|r|Soup, beef mushroom, canned, condensed|61 4.6 2.4 5.2|serving (0.5 cup)=126;can=305|
sr_06158|06158|r|Soup, tomato bisque, canned, condensed|96 1.8 2 18.5|serving (0.5 cup)=129;can, , undiluted=312|
sr_06169|06169|r|Sauce, ready-to-serve, pepper, TABASCO|12 1.3 0.8 0.8|teaspoon=5;serving (0.25 teaspoon)=1|
sr_06318|06318|r|Gravy, CAMPBELL'S, country style cream|76 1.7 5.1 5.1|serving (0.25 cup)=59|
sr_07014|07014|r|Braunschweiger (a liver sausage), pork|327 14.5 28.5 3.1|serving (1 oz)=28;slice=18|
sr_07919|07919|r|Sausage, turkey, breakfast links, mild|235 15.4 18.1 1.6|serving (2 oz)=56|
sr_08002|08002|r|Cereals ready-to-eat, POST, ALPHA-BITS|389 10 4.6 80.3|cup=30;serving (0.67 cup)=20|
sr_08074|08074|r|Cereals ready-to-eat, RALSTON TASTEEOS|357 10.7 5.4 75.5|cup=28|
sr_08435|08435|r|Cereals ready-to-eat, UNCLE SAM CEREAL|346 16 11.6 65.8|serving (0.75 cup)=55|
sr_09114|09114|r|Grapefruit, raw, pink and red, Florida|30 0.6 0.1 7.5|cup, sections with juice=230;serving (0.5 fruit)=123|
sr_09131|09131|r|Grapes, american type (slip skin), raw|67 0.6 0.4 17.2|cup=92;grape=2|
sr_09319|09319|r|Strawberries, frozen, sweetened, whole|78 0.5 0.1 21|cup, thawed=255;package=284|
sr_09354|09354|r|Pineapple, canned, juice pack, drained|60 0.5 0.1 15.6|cup, chunks=181;cup, crushed=195|
sr_09357|09357|r|Apricots, canned, heavy syrup, drained|83 0.6 0.1 21.3|cup, halves=219;cup, whole=182|
sr_10861|10861|r|Pork, cured, bacon, cooked, microwaved|476 39 34.1 0.5|slice, cooked=9;slice, raw=28|
sr_11357|11357|r|Potatoes, white, flesh and skin, baked|94 2.1 0.2 21.1|potato, large=299;potato, medium=173|
sr_11798|11798|r|Mushrooms, shiitake, cooked, with salt|56 1.6 0.2 14.4|cup, pieces=145;serving (4 mushrooms)=72|
sr_11884|11884|r|Tomatoes, red, ripe, cooked, with salt|18 1 0.1 4|cup=240;serving (0.5 cup)=120|
sr_12034|12034|r|Seeds, sesame meal, partially defatted|567 17 48 26|serving (1 oz)=28|
sr_12098|12098|r|Nuts, chestnuts, european, raw, peeled|196 1.6 1.3 44.2|serving (1 oz)=28|
sr_12116|12116|r|Nuts, coconut cream, canned, sweetened|357 1.2 16.3 53.2|tablespoon=19;cup=296|
sr_13346|13346|r|Beef, cured, corned beef, brisket, raw|198 14.7 14.9 0.1|serving (1 oz)=28|
sr_14056|14056|r|Beverages, Acai berry drink, fortified|62 0.8 0.8 12.8|cup=266|
sr_14058|14058|r|Beverages, Whey protein powder isolate|359 58.1 1.2 29.1|serving (3 scoop)=86|
sr_14161|14161|r|Beverages, Kiwi Strawberry Juice Drink|47 0 0 12.3|cup=237|
sr_14167|14167|r|Beverages, POWERADE, Zero, Mixed Berry|0 0 0 0.1|cup=240|
sr_14350|14350|r|Strawberry-flavor beverage mix, powder|389 0.1 0.2 99.1|serving=22|
sr_14536|14536|r|Alcoholic beverage, wine, dessert, dry|152 0.2 0 11.7|cup=236;glass=103|
sr_14626|14626|r|Beverages, Energy drink, FULL THROTTLE|46 0.3 0.1 12.1|serving=240;can=480|
sr_15063|15063|r|Fish, pike, northern, cooked, dry heat|113 24.7 0.9 0|serving (3 oz)=85;serving (0.5 fillet)=155|
sr_15100|15100|r|Fish, smelt, rainbow, cooked, dry heat|124 22.6 3.1 0|serving (3 oz)=85|
sr_15131|15131|r|Fish, whitefish, mixed species, smoked|108 23.4 0.9 0|cup, cooked=136;serving (1 oz)=28|
sr_15200|15200|r|Fish, mackerel, king, cooked, dry heat|134 26 2.6 0|serving (3 oz)=85;serving (0.5 fillet)=154|
sr_15215|15215|r|Fish, shad, american, cooked, dry heat|252 21.7 17.7 0|fillet=144;serving (3 oz)=85|
sr_15232|15232|r|Fish, roughy, orange, cooked, dry heat|105 22.6 0.9 0|serving (3 oz)=85|
sr_15245|15245|r|Mollusks, oyster, eastern, farmed, raw|59 5.2 1.6 5.5|serving (3 oz)=85;serving (6 medium)=84|
sr_16016|16016|r|Beans, black turtle, mature seeds, raw|339 21.3 0.9 63.3|cup=184|
sr_16159|16159|r|Tofu, extra firm, prepared with nigari|83 10 5.3 1.2|serving (0.2 block)=91|
sr_16165|16165|r|MORI-NU, Tofu, silken, lite extra firm|38 7 0.7 1|slice=84|
sr_17110|17110|r|Veal, rib, separable lean and fat, raw|162 18.9 9 0|serving (1 oz)=28|
sr_17159|17159|r|Game meat, boar, wild, cooked, roasted|160 28.3 4.4 0|serving (3 oz)=85|
sr_18010|18010|r|Biscuits, plain or buttermilk, dry mix|428 8 15.4 63.4|cup, purchased=120;cup, homemade=114|
sr_18086|18086|r|Cake, angelfood, commercially prepared|258 5.9 0.8 57.8|piece=28;cake=340|
sr_18097|18097|r|Cake, pudding-type, chocolate, dry mix|391 4.6 8.1 80.2|serving (1 oz)=28;package=517|
sr_18196|18196|r|Cookies, brownies, dry mix, sugar free|426 2.9 12.5 80.4|serving (1 oz)=28;package=241|
sr_18237|18237|r|Cream puff shell, prepared from recipe|360 9 25.9 22.8|serving (1 oz)=28;eclair=48|
sr_18361|18361|r|Toaster pastries, brown-sugar-cinnamon|370 4.1 8 72.6|serving (1 oz)=28;pastry=51|
sr_18448|18448|r|Taco shells, baked, without added salt|468 7.2 22.6 62.4|serving (1 oz)=28;medium=13|
sr_18956|18956|r|Keikitos (muffins), Latino bakery item|467 6.8 25.2 53.2|piece=42|
sr_18990|18990|r|AUSTIN, PB & J Crackers, sandwich-type|484 7.6 21.7 65.7|package=39|
sr_19051|19051|r|Snacks, rice cracker brown rice, plain|387 8.2 2.8 81.5|cake=9;serving (2 cakes)=18|
sr_19078|19078|r|Baking chocolate, unsweetened, squares|642 14.3 52.3 28.4|serving (1 oz)=29;cup, grated=132|
sr_19090|19090|r|Ice creams, french vanilla, soft-serve|222 4.1 13 22.2|serving (0.5 cup)=86|
sr_19096|19096|r|Ice creams, vanilla, light, soft-serve|126 4.9 2.6 21.8|serving=88|
sr_19099|19099|r|Candies, fondant, prepared-from-recipe|373 0 0 93.2|serving (1 oz)=28|
sr_19126|19126|r|Candies, milk chocolate coated peanuts|519 13.1 33.5 49.7|cup=149;serving (10 pieces)=40|
sr_19216|19216|r|Candies, praline, prepared-from-recipe|485 3.3 25.9 59.6|piece=39|
sr_19225|19225|r|Desserts, rennin, tablets, unsweetened|84 1 0.1 19.8|package=10|
sr_19263|19263|r|Frozen novelties, fruit and juice bars|87 1.2 0.1 20.2|bar=77|
sr_19375|19375|r|Frostings, glaze, prepared-from-recipe|341 0.4 0.5 83.7||
sr_19436|19436|r|Popcorn, sugar syrup/caramel, fat-free|381 2 1.4 90.1|serving (1 oz)=28|
sr_19437|19437|r|Snacks, potato chips, fat free, salted|379 9.6 0.6 83.8|serving (1 oz)=28;bag=227|
sr_19806|19806|r|Snacks, popcorn, air-popped (Unsalted)|382 12 4.2 77.9|cup=8;serving (1 oz)=28|
sr_20097|20097|r|Pasta, homemade, made with egg, cooked|130 5.3 1.7 23.5|serving (2 oz)=57|
sr_20422|20422|r|Cornmeal, degermed, unenriched, yellow|370 7.1 1.8 79.5|cup=157|
sr_21006|21006|r|Fast foods, biscuit with egg and steak|277 12.1 19.2 14.4|biscuit=148|
sr_21241|21241|r|WENDY'S, Jr. Hamburger, without cheese|243 12.6 8.8 28.5|item=117|
sr_21254|21254|r|BURGER KING, DOUBLE WHOPPER, no cheese|252 13.9 15.7 13.7|item=374|
sr_21259|21259|r|BURGER KING, Original Chicken Sandwich|286 12.1 14.7 26.2|sandwich=199|
sr_21339|21339|r|McDONALD'S, McFLURRY with OREO cookies|165 4 5.7 25.6|regular=337;large=487|
sr_21346|21346|r|McDONALD'S, NEWMAN'S OWN Cobb Dressing|196 1.7 14.5 15.5|cup=248|
sr_21360|21360|r|McDONALD'S, Bacon Egg & Cheese Biscuit|304 13.5 18.8 22.3|item=142|
sr_21498|21498|r|PIZZA HUT 14" Sausage Pizza, Pan Crust|287 11.1 13.9 29.6|slice=125;pizza=1003|
sr_21525|21525|r|PIZZA HUT, breadstick, parmesan garlic|343 12.2 12.9 44.5|breadstick=43|
sr_22937|22937|r|SPAGHETTIOS, SpaghettiOs in Meat Sauce|69 3.2 0.8 12.3|cup=252|
sr_22955|22955|r|Egg rolls, vegetable, frozen, prepared|214 6 7 31.8|egg roll=68;serving (1 oz)=28|
sr_25066|25066|r|Snacks, peas, roasted, wasabi-flavored|432 14.1 14.1 62.2||
sr_27054|27054|r|Dip, TOSTITOS, salsa con queso, medium|133 2.9 8.3 11.7|serving (2 tablespoon)=30;serving (0.5 cup)=125|
sr_28005|28005|r|KELLOGG'S, CINNABON, Pancakes, Caramel|255 5 7.1 43.4|serving (3 pancakes)=105|
sr_28014|28014|r|KELLOGG'S, EGGO, Waffles, French Toast|305 5.8 12.2 43.4|waffle=45|
sr_28054|28054|r|KEEBLER, CHIPS DELUXE, Coconut Cookies|530 5.7 29.3 61.5|serving (2 cookies)=30|
sr_28065|28065|r|KEEBLER, CLUB, Minis Original Crackers|479 6 21.2 66.4|serving (17 crackers)=15|
sr_28142|28142|r|KEEBLER, TOWN HOUSE, Original Crackers|526 5.1 29.6 59.8|serving (5 crackers)=16|
sr_28152|28152|r|KEEBLER, Vanilla Wafers Minis, Rainbow|466 4 18.3 72.3|serving (18 cookies)=30|
sr_28199|28199|r|MOTHER'S, English Tea Sandwich Cookies|469 4.5 19.3 71|serving (2 cookies)=38|
sr_28229|28229|r|MURRAY, SUGAR FREE, Shortbread Cookies|431 7 17.8 71.6|serving (8 cookies)=30|
sr_28273|28273|r|MURRAY, Vanilla Creme Sandwich Cookies|477 4.9 18.3 73.9|serving (3 cookies)=29|
sr_28354|28354|r|ANDREA'S, Gluten Free Soft Dinner Roll|257 5.7 8.2 40.2|roll=69|
sr_31025|31025|r|Sweet Potato puffs, frozen, unprepared|161 1.4 3.6 30.7|serving (3 oz)=85|
sr_32010|32010|r|Pasta mix, Italian lasagna, unprepared|356 10.9 2 73.8|package=141;packet=79|
sr_35008|35008|r|Bear, polar, meat, raw (Alaska Native)|130 25.6 3.1 0||
sr_35016|35016|r|Fish, blackfish, whole (Alaska Native)|82 15.5 1.8 0||
sr_35074|35074|r|Sourdock, young leaves (Alaska Native)|42 2.3 0.7 6.5||
sr_35075|35075|r|Squirrel, ground, meat (Alaska Native)|111 19.3 3.8 0||
sr_35133|35133|r|Chilchen (Red Berry Beverage) (Navajo)|44 0.8 0.6 8.7||
sr_35155|35155|r|Blueberries, wild, raw (Alaska Native)|61 1.2 0.8 12.3||
sr_35165|35165|r|Fish, whitefish, dried (Alaska Native)|371 62.4 13.4 0||
sr_35231|35231|r|Sea lion, Steller, fat (Alaska Native)|850 0.9 94 0||
sr_36014|36014|r|Restaurant, family style, french fries|289 3.5 14 37.2|serving=170|
sr_36026|36026|r|CRACKER BARREL, onion rings, thick-cut|327 4.8 16 41|serving=261|
sr_36623|36623|r|Restaurant, Chinese, chicken chow mein|85 6.8 2.8 8.3|order=604|
sr_42280|42280|r|Frankfurter, meat and poultry, low fat|121 15.5 2.8 8.4|cup, sliced=143|
sr_43017|43017|r|Salad dressing, green goddess, regular|427 1.9 43.3 7.4|tablespoon=15;cup=245|
sr_43125|43125|r|Beans, liquid from stewed kidney beans|47 1.8 3.2 2.8|cup=240|
sr_43365|43365|r|Tomato and vegetable juice, low sodium|22 0.6 0.1 4.6|cup=242|
sr_43572|43572|r|Popcorn, microwave, low fat and sodium|429 12.6 9.5 73.4|serving (1 oz)=28|
sr_44018|44018|r|Sweeteners, tabletop, fructose, liquid|279 0 0 76.1||
sr_44110|44110|r|Jellies, reduced sugar, home preserved|179 0.3 0 46.1|tablespoon=19;cup=300|
sr_01047|01047|r|Cheese food, pasteurized process, swiss|323 21.9 24.1 4.5|serving (1 oz)=28;package=227|
sr_01263|01263|r|Ice cream, light, soft serve, chocolate|141 3.4 3.7 23.2|medium=298|
sr_01275|01275|r|Yogurt, Greek, nonfat, vanilla, CHOBANI|71 9.1 0.2 8.1|serving (5.3 oz)=150|
sr_01276|01276|r|Yogurt, Greek, strawberry, DANNON OIKOS|106 8.3 2.9 11.7|serving (5.3 oz)=150|
sr_04708|04708|r|Mayonnaise, reduced fat, with olive oil|361 0.4 40 0|tablespoon=15;cup=232|
sr_05146|05146|r|Goose, domesticated, meat and skin, raw|371 15.9 33.6 0|serving (3 oz)=85|
sr_05179|05179|r|Turkey from whole, neck, meat only, raw|125 16.5 6 0|serving (1 oz)=28|
sr_05300|05300|r|Turkey sticks, breaded, battered, fried|279 14.2 16.9 17|stick=64|
sr_05356|05356|r|Chicken, broiler, rotisserie, BBQ, skin|378 15.2 35.2 0.7|serving=85|
sr_06004|06004|r|Soup, bean with pork, canned, condensed|129 5.9 4.4 17|serving (0.5 cup)=130;can=326|
sr_06019|06019|r|Soup, chicken noodle, canned, condensed|48 2.4 1.6 6.1|serving (0.5 cup)=124|
sr_06046|06046|r|Soup, cream of onion, canned, condensed|88 2.2 4.2 10.4|serving (0.5 cup)=126;can=305|
sr_06071|06071|r|Soup, vegetable beef, canned, condensed|63 4.5 1.5 8.1|serving (0.5 cup)=126;can=305|
sr_06332|06332|r|Gravy, CAMPBELL'S, turkey, microwavable|42 1.7 1.7 5|serving (0.25 cup)=60|
sr_06611|06611|r|Soup, SWANSON, beef broth, lower sodium|6 1.2 0.1 0.2|cup=213;can=413|
sr_06970|06970|r|Soup, chicken broth, low sodium, canned|16 2 0.6 1.2|cup=240|
sr_06983|06983|r|Soup, ramen noodle, chicken flavor, dry|439 10.2 17.5 60.2|package, without flavor packet=81;packet=6|
sr_06991|06991|r|HEALTHY REQUEST, Tomato Soup, condensed|73 1.6 1.2 13.7|serving=124|
sr_07016|07016|r|Cheesefurter, cheese smokie, pork, beef|328 14.1 29 1.5|serving (2.33 links)=100|
sr_07915|07915|r|Sausage, Polish, beef with chicken, hot|259 17.6 19.4 3.6|serving=55;serving (5 pieces)=55|
sr_07930|07930|r|Yachtwurst, with pistachio nuts, cooked|268 14.8 22.6 1.4|serving=56|
sr_07962|07962|r|Frankfurter, meat and poultry, unheated|277 9.7 24.2 5|frankfurter=51|
sr_09320|09320|r|Strawberries, frozen, sweetened, sliced|96 0.5 0.1 25.9|cup, thawed=255;package=284|
sr_11302|11302|r|Peas, edible-podded, frozen, unprepared|42 2.8 0.3 7.2|cup=144;package=284|
sr_11356|11356|r|Potatoes, Russet, flesh and skin, baked|97 2.6 0.1 21.4|potato, large=299;potato, medium=173|
sr_11947|11947|r|Pickles, cucumber, dill, reduced sodium|12 0.5 0.3 2.4|spear, small=35;slice=7|
sr_12032|12032|r|Seeds, sesame flour, partially defatted|382 40.3 11.9 35.1|serving (1 oz)=28|
sr_14015|14015|r|Alcoholic beverage, pina colada, canned|237 0.6 7.6 27.6|cup=261;can=222|
sr_14064|14064|r|Beverages, Orange juice, light, No pulp|21 0.2 0 5.4|cup=240|
sr_14257|14257|r|Beverages, OCEAN SPRAY, Light Cranberry|19 0.2 0 4.7|cup=248|
sr_14428|14428|r|Beverages, shake, fast food, strawberry|113 3.4 2.8 18.9|cup=188;serving, small=282|
sr_14622|14622|r|Beverages, V8 V-FUSION Juices, Tropical|49 0.4 0 11.4|serving=246|
sr_15056|15056|r|Fish, mullet, striped, cooked, dry heat|150 24.8 4.9 0|fillet=93;serving (3 oz)=85|
sr_15086|15086|r|Fish, salmon, sockeye, cooked, dry heat|156 26.5 5.6 0|serving (3 oz)=85;serving (0.5 fillet)=155|
sr_15210|15210|r|Fish, salmon, chinook, cooked, dry heat|231 25.7 13.4 0|serving (3 oz)=85;serving (0.5 fillet)=154|
sr_15274|15274|r|Fish, trout, brook, raw, New York State|110 21.2 2.7 0|filet=149;fish=332|
sr_16073|16073|r|Lima beans, large, mature seeds, canned|79 4.9 0.2 14.9|cup=241|
sr_16110|16110|r|Soybeans, mature seeds, roasted, salted|469 38.6 25.4 30.2|cup=172|
sr_16214|16214|r|Vitasoy USA, Organic Nasoya Silken Tofu|47 4.8 2.5 1.4|serving (0.2 package)=91|
sr_16509|16509|r|LOMA LINDA Linketts, canned, unprepared|209 21.3 11.8 4.4|link=35|
sr_16529|16529|r|WORTHINGTON FriPats, frozen, unprepared|209 23.7 9.1 8|patty=64|
sr_16591|16591|r|WORTHINGTON Leanies, frozen, unprepared|251 19.5 16.5 6.1|link=40|
sr_17104|17104|r|Veal, loin, separable lean and fat, raw|177 20.1 10.1 0.1|serving (3 oz)=85|
sr_17137|17137|r|Veal, sirloin, separable lean only, raw|110 20.2 2.6 0|serving (1 oz)=28|
sr_17181|17181|r|Game meat, rabbit, wild, cooked, stewed|173 33 3.5 0|serving (3 oz)=85|
sr_17369|17369|r|Lamb, New Zealand, imported, liver, raw|136 20.7 4.9 2.2|serving (4 oz)=113|
sr_17373|17373|r|Lamb, New Zealand, imported, heart, raw|105 18.1 3.7 0|serving (4 oz)=113|
sr_18128|18128|r|Cake, snack cakes, creme-filled, sponge|374 3.5 11.5 64|serving (1 oz)=28;cake=42|
sr_18154|18154|r|Cookies, brownies, prepared from recipe|466 6.2 29.1 50.2|serving (1 oz)=28;brownie=24|
sr_18304|18304|r|Pie, banana cream, prepared from recipe|269 4.4 13.6 32.9|serving (1 oz)=28;pie=1186|
sr_18317|18317|r|Pie, egg custard, commercially prepared|210 5.5 11.6 20.8|serving (1 oz)=28;piece=105|
sr_18351|18351|r|Rolls, hamburger or hotdog, mixed-grain|263 9.6 6 44.6|serving (1 oz)=28;roll=43|
sr_18528|18528|r|ARCHWAY Home Style Cookies, Dutch Cocoa|431 4.5 15 69.4|serving=24|
sr_18944|18944|r|Pie, Dutch Apple, Commercially Prepared|290 2.2 11.5 44.5|serving (0.125 pie)=131;slice=137|
sr_18946|18946|r|Pie crust, refrigerated, regular, baked|506 3.4 28.7 58.5|pie crust=198|
sr_19079|19079|r|Candies, confectioner's coating, yogurt|522 5.9 27 63.9|cup, chips=170|
sr_19384|19384|r|Candies, divinity, prepared-from-recipe|364 1.3 0.1 89.1|piece=11|
sr_19823|19823|r|Potato chips, without salt, reduced fat|487 7.1 20.8 67.8|serving (1 oz)=28|
sr_20112|20112|r|Noodles, egg, spinach, enriched, cooked|132 5 1.6 24.3|cup=160|
sr_21003|21003|r|Fast foods, biscuit, with egg and bacon|305 11.3 20.7 19.1|biscuit=150|
sr_21266|21266|r|TACO BELL, BURRITO SUPREME with chicken|179 9.8 6.4 20.5|item=248|
sr_21338|21338|r|McDONALD'S, McFLURRY with M&M'S CANDIES|177 4 6.5 26.8|regular=348;large=504|
sr_21349|21349|r|McDONALD'S, NEWMAN'S OWN Ranch Dressing|313 2.6 26.6 16.8|cup=224|
sr_22940|22940|r|SPAGHETTIOS, SpaghettiOs with Meatballs|95 4.4 2.8 12.7|cup=252|
sr_22988|22988|r|KASHI, Pilaf, 7 Whole Grain, unprepared|375 13.8 5.4 71|serving (0.5 cup)=140|
sr_22989|22989|r|KASHI, Red Curry Chicken, Frozen Entree|110 5.9 3 15.6|package=269|
sr_25067|25067|r|Formulated Bar, SOUTH BEACH protein bar|412 30.3 15.2 38.4||
sr_28006|28006|r|KELLOGG'S, CINNABON, Pancakes, Original|258 5 7.7 43.1|serving (3 pancakes)=105|
sr_28038|28038|r|JACKSON'S, Old Fashioned Vanilla Wafers|453 5 15.4 74|serving (8 cookies)=30|
sr_28041|28041|r|KASHI, TLC, Oatmeal Raisin Flax Cookies|414 7.7 15.2 67|cookie=30|
sr_28201|28201|r|MOTHER'S, Holiday Circus Animal Cookies|515 3.8 25.3 68.3|serving (6 cookies)=29|
sr_28208|28208|r|MOTHER'S, Peanut Butter Gauchos Cookies|482 7.4 22 65.7|serving (2 cookies)=38|
sr_28210|28210|r|MURRAY, SUGAR FREE, Vanilla Sugar Wafer|458 3.2 27.6 68.5|serving (4 cookies)=28|
sr_28224|28224|r|MURRAY, SUGAR FREE, Fudge Dipped Wafers|486 3.4 33.5 61.2|serving (4 cookies)=31|
sr_28235|28235|r|SUNSHINE, CHEEZ-IT, Baby Swiss Crackers|503 8.6 24.7 63.1|serving (25 crackers)=30;pouch=21|
sr_28246|28246|r|SUNSHINE, CHEEZ-IT, Mozzarella Crackers|500 8.6 23.8 64.1|serving (25 crackers)=30|
sr_28269|28269|r|MOTHER'S, Old Fashioned Oatmeal Cookies|470 6.5 18.4 71.2|serving (2 cookies)=27|
sr_28291|28291|r|Cookies, animal, with frosting or icing|509 3 24.1 70.1|serving (8 cookies)=31;package=40|
sr_28368|28368|r|SCHAR, Gluten-Free, Classic White Rolls|239 3.3 2.7 50.5|roll=78|
sr_35015|35015|r|Blackberries, wild, raw (Alaska Native)|52 0.8 1.1 9.8|cup=157|
sr_35059|35059|r|Owl, horned, flesh, raw (Alaska Native)|136 22.7 5 0||
sr_35139|35139|r|Squash, Indian, cooked, boiled (Navajo)|16 0.3 0.2 3.2|serving (1 oz)=28|
sr_35152|35152|r|Fish, Salmon, Chum, raw (Alaska Native)|116 20.7 3.7 0||
sr_35229|35229|r|Sea lion, Steller, meat (Alaska Native)|120 25.9 1.9 0||
sr_36631|36631|r|OLIVE GARDEN, spaghetti with meat sauce|121 5.8 3.3 17.2|serving=525|
sr_43143|43143|r|Cabbage, japanese style, fresh, pickled|30 1.6 0.1 5.7|cup=150|
sr_43214|43214|r|Butter replacement, without fat, powder|373 2 1 89|cup=80|
sr_04060|04060|r|Oil, sunflower, linoleic (less than 60%)|884 0 100 0|tablespoon=14;cup=218|
sr_04638|04638|r|Salad dressing, ranch dressing, fat-free|119 0.3 1.9 26.5|tablespoon=14|
sr_04701|04701|r|Oil, industrial, soy, fully hydrogenated|884 0 100 0|tablespoon=14;cup=218|
sr_05111|05111|r|Canada Goose, breast meat, skinless, raw|133 24.3 4 0|serving (3 oz)=85;breast=635|
sr_05172|05172|r|Turkey, whole, giblets, cooked, simmered|173 26.4 6.6 0|giblets=95|
sr_06010|06010|r|Soup, cream of celery, canned, condensed|72 1.3 4.5 7|serving (0.5 cup)=126;can=305|
sr_06042|06042|r|Soup, mushroom barley, canned, condensed|61 1.5 1.8 9.6|serving (0.5 cup)=126;can=305|
sr_06053|06053|r|Soup, cream of potato, canned, condensed|74 1.5 1.9 12.8|serving (0.5 cup)=124|
sr_06056|06056|r|Soup, cream of shrimp, canned, condensed|72 2.2 4.1 6.5|serving (0.5 cup)=126;can=305|
sr_06319|06319|r|Gravy, CAMPBELL'S, country style sausage|119 3.4 10.2 5.1|serving (0.25 cup)=59|
sr_06325|06325|r|Gravy, CAMPBELL'S, chicken, microwavable|67 0 5 5|serving (0.25 cup)=60|
sr_06329|06329|r|Gravy, FRANCO-AMERICAN, beef, slow roast|42 1.7 0.9 5.1|serving (0.25 cup)=59|
sr_06625|06625|r|SMART SOUP, Vietnamese Carrot Lemongrass|44 1.3 1.1 8.2|serving (10 oz)=283|
sr_06984|06984|r|Soup, SWANSON Chicken Broth 99% Fat Free|4 0.5 0.2 0.1|serving=227|
sr_07021|07021|r|Dutch brand loaf, chicken, pork and beef|273 12 22.9 3.9|slice=38|
sr_08025|08025|r|Cereals ready-to-eat, RALSTON CRISP RICE|394 6.7 1.3 86.2|serving (1.25 cup)=33;cup=28|
sr_08048|08048|r|Cereals ready-to-eat, GENERAL MILLS, KIX|357 7.7 3.5 82.8|serving (1.25 cup)=30|
sr_08073|08073|r|Cereals ready-to-eat, POST, GOLDEN CRISP|380 5.5 1.7 90.1|serving (0.75 cup)=27|
sr_08305|08305|r|Cereals ready-to-eat, Post, Waffle Crisp|390 6.6 5 83|cup=30|
sr_08390|08390|r|Cereals ready-to-eat, KASHI GOOD FRIENDS|299 9.4 3.2 79.3|cup=53|
sr_08648|08648|r|Cereals ready-to-eat, KASHI Simply Maize|371 7.8 3.4 83.3|serving (0.75 cup)=27|
sr_09068|09068|r|Cherries, sour, red, frozen, unsweetened|46 0.9 0.4 11|cup, unthawed=155;package=510|
sr_09402|09402|r|Applesauce, canned, sweetened, with salt|76 0.2 0.2 19.9|cup=255|
sr_09501|09501|r|Apples, raw, golden delicious, with skin|57 0.3 0.2 13.6|cup, sliced=109;large=215|
sr_11046|11046|r|Beans, navy, mature seeds, sprouted, raw|67 6.2 0.7 13.1|cup=104|
sr_11191|11191|r|Cowpeas (blackeyes), immature seeds, raw|90 3 0.4 18.8|cup=145|
sr_11384|11384|r|Potatoes, au gratin, dry mix, unprepared|314 8.9 3.7 74.3|serving (0.167 package)=26;package=156|
sr_11386|11386|r|Potatoes, scalloped, dry mix, unprepared|358 7.8 4.6 73.9|serving (0.167 package)=26;package=156|
sr_11790|11790|r|Kale, cooked, boiled, drained, with salt|28 1.9 0.4 5.6|cup, chopped=130|
sr_11803|11803|r|Okra, cooked, boiled, drained, with salt|22 1.9 0.2 4.5|serving (0.5 cup, slices)=80;serving (8 pods)=85|
sr_11879|11879|r|Taro, leaves, cooked, steamed, with salt|24 2.7 0.4 3.9|cup=145|
sr_11886|11886|r|Tomato juice, canned, without salt added|17 0.9 0.3 3.5|cup=243|
sr_11925|11925|r|Dock, cooked, boiled, drained, with salt|20 1.8 0.6 2.9||
sr_11989|11989|r|Mushrooms, straw, canned, drained solids|32 3.8 0.7 4.6|cup=182;piece=6|
sr_12097|12097|r|Nuts, chestnuts, european, raw, unpeeled|213 2.4 2.3 45.5|cup=145;serving (1 oz)=28|
sr_12100|12100|r|Nuts, chestnuts, european, dried, peeled|369 5 3.9 78.4|serving (1 oz)=28|
sr_12206|12206|r|Nuts, almonds, honey roasted, unblanched|594 18.2 49.9 27.9|cup, whole kernels=144;serving (1 oz)=28|
sr_13020|13020|r|Beef, retail cuts, separable fat, cooked|680 10.7 70.3 0|serving (1 oz)=28;serving (3 oz)=85|
sr_14027|14027|r|Alcoholic beverage, whiskey sour, canned|119 0 0 13.4|cup=246;can=209|
sr_14187|14187|r|Beverages, Clam and tomato juice, canned|48 0.6 0.2 11|cup=242;can=166|
sr_14222|14222|r|Beverages, coffee, instant, with chicory|355 9.3 0.2 78.9|teaspoon, rounded=2|
sr_14235|14235|r|Beverages, OCEAN SPRAY, Diet Cran Cherry|4 0.2 0 0.7|cup=237|
sr_14255|14255|r|Beverages, OCEAN SPRAY, Cran Pomegranate|47 0.1 0 12.6|cup=248|
sr_14296|14296|r|Beverages, lemonade-flavor drink, powder|380 0 1 97.9|serving=18;serving (0.5 scoop)=29|
sr_14309|14309|r|Beverages, OVALTINE, Classic Malt powder|372 0 0 93.3|serving=21;individual, serving=21|
sr_14385|14385|r|Beverages, water, bottled, POLAND SPRING|0 0 0 0|cup=237;bottle=500|
sr_14628|14628|r|Beverages, Energy drink, AMP, sugar free|2 0 0 1|cup=240|
sr_15036|15036|r|Fish, halibut, Atlantic and Pacific, raw|91 18.6 1.3 0|serving (3 oz)=85;serving (0.5 fillet)=204|
sr_15069|15069|r|Fish, pompano, florida, cooked, dry heat|211 23.7 12.1 0|fillet=88;serving (3 oz)=85|
sr_15163|15163|r|Mollusks, cuttlefish, mixed species, raw|79 16.2 0.7 0.8|serving (3 oz)=85|
sr_15195|15195|r|Fish, drum, freshwater, cooked, dry heat|153 22.5 6.3 0|serving (3 oz)=85;fillet=154|
sr_15197|15197|r|Fish, herring, Pacific, cooked, dry heat|250 21 17.8 0|fillet=144;serving (3 oz)=85|
sr_15222|15222|r|Fish, turbot, european, cooked, dry heat|122 20.6 3.8 0|serving (3 oz)=85;serving (0.5 fillet)=159|
sr_16024|16024|r|Beans, great northern, mature seeds, raw|339 21.9 1.1 62.4|cup=183|
sr_16092|16092|r|Peanuts, spanish, oil-roasted, with salt|579 28 49 17.5|cup=147;serving (1 oz)=28|
sr_16147|16147|r|Veggie burgers or soyburgers, unprepared|177 15.7 6.3 14.3|pattie=70|
sr_16397|16397|r|Peanut butter, chunk style, without salt|589 24.1 49.9 21.6|serving (2 tablespoon)=32;cup=258|
sr_16511|16511|r|WORTHINGTON Choplets, canned, unprepared|103 19.4 1 4.1|serving (2 slices)=92|
sr_17358|17358|r|Lamb, New Zealand, imported, brains, raw|118 11.3 8 0|serving (4 oz)=113|
sr_17367|17367|r|Lamb, New Zealand, imported, kidney, raw|84 15.2 2.5 0|serving (4 oz)=113|
sr_17377|17377|r|Lamb, New Zealand, imported, testes, raw|68 11.4 2.4 0.1|serving (4 oz)=113|
sr_17435|17435|r|Veal, shank, separable lean and fat, raw|107 19.3 3.3 0|serving (3 oz)=85;serving=113|
sr_18077|18077|r|Bread, whole-wheat, prepared from recipe|278 8.4 5.4 51.4|serving (1 oz)=28;slice, regular=46|
sr_18190|18190|r|Cookies, peanut butter sandwich, regular|478 8.8 21.1 65.6|serving (1 oz)=28;cookie=14|
sr_18295|18295|r|Pancakes, buckwheat, dry mix, incomplete|340 10.9 2.7 71.3|serving (1 oz)=28;cup, poured from box=122|
sr_18328|18328|r|Pie, vanilla cream, prepared from recipe|278 4.8 14.4 32.6|serving (1 oz)=28;piece=126|
sr_18457|18457|r|Crackers, saltines, fat-free, low-sodium|393 10.5 1.6 82.3|serving (3 saltines)=15;serving (6 saltines)=30|
sr_18529|18529|r|ARCHWAY Home Style Cookies, Frosty Lemon|430 4.4 17.1 64.8|serving=26|
sr_18533|18533|r|ARCHWAY Home Style Cookies, Iced Oatmeal|435 4.9 16.5 66.8|serving=28|
sr_18979|18979|r|KASHI, H2H Woven Wheat Cracker, Original|396 10.6 11.6 73.4|serving (7 cracker)=30|
sr_19010|19010|r|Snacks, crisped rice bar, chocolate chip|404 5.1 13.5 73|bar=28|
sr_19076|19076|r|Candies, caramels, chocolate-flavor roll|387 1.6 3.3 87.7|piece=7;bar=64|
sr_19152|19152|r|Candies, ROLO Caramels in Milk Chocolate|474 5.1 20.9 68|package=48;serving (7 pieces)=42|
sr_19361|19361|r|Syrups, table blends, cane and 15% maple|278 0 0.1 69.5|cup=315;tablespoon=20|
sr_20018|20018|r|Corn flour, yellow, degermed, unenriched|375 5.6 1.4 82.8|cup=126|
sr_20042|20042|r|Rice, brown, parboiled, dry, UNCLE BEN'S|370 7.6 2.8 78.7|serving (0.25 cup)=48|
sr_20050|20050|r|Rice, white, medium-grain, raw, enriched|360 6.6 0.6 79.3|cup=195|
sr_20058|20058|r|Rice, white, steamed, Chinese restaurant|151 3.2 0.3 33.9|cup, loosely packed=132|
sr_20094|20094|r|Pasta, fresh-refrigerated, plain, cooked|131 5.2 1.1 24.9|serving (2 oz)=128|
sr_20321|20321|r|Pasta, cooked, enriched, with added salt|157 5.8 0.9 30.6|cup, spaghetti not packed=124;cup, packed=151|
sr_21063|21063|r|Fast foods, burrito, with beans and beef|191 11.5 7.5 19.5|item=241|
sr_21245|21245|r|WENDY'S, Ultimate Chicken Grill Sandwich|179 14.7 5 18.9|item=225|
sr_21255|21255|r|BURGER KING, DOUBLE WHOPPER, with cheese|266 14.5 17.1 13.5|item=399|
sr_21275|21275|r|PIZZA HUT 12" Pepperoni Pizza, Pan Crust|298 12 14.2 30.5|slice=96;pizza=778|
sr_21286|21286|r|PAPA JOHN'S 14" Cheese Pizza, Thin Crust|295 12.3 15.7 26.3|slice=87;pie=678|
sr_21297|21297|r|PIZZA HUT 14" Pepperoni Pizza, Pan Crust|291 11.5 13.1 31.8|slice=113;pizza=909|
sr_22401|22401|r|Spaghetti with meat sauce, frozen entree|90 5.1 1 15.2|serving=283;serving (1 oz)=28|
sr_22916|22916|r|Lasagna with meat & sauce, frozen entree|124 6.6 4.4 14.4|piece, side=134;piece, corner=115|
sr_22954|22954|r|Egg rolls, chicken, refrigerated, heated|197 10.4 4.5 28.5|roll=80;serving (1 oz)=28|
sr_22983|22983|r|KASHI, Chicken Florentine, Frozen Entree|106 7.9 3.4 11|package=283|
sr_22997|22997|r|KASHI, Tuscan Veggie Bake, Frozen Entree|90 2 3.2 15|package=283|
sr_23418|23418|r|Beef, New Zealand, imported, inside, raw|128 22.2 4.4 0.1|serving (4 oz)=113|
sr_25000|25000|r|Snacks, popcorn, microwave, 94% fat free|402 10.7 6.1 76|serving (1 oz)=28|
sr_27061|27061|r|Gravy, HEINZ Home Style, classic chicken|46 0.7 2.6 5|serving (0.25 cup)=58;cup=230|
sr_28011|28011|r|KELLOGG'S, EGGO, Waffles, Cinnamon Toast|325 5.5 11.9 49.5|serving (3 sets)=92|
sr_28034|28034|r|GIRL SCOUTS, Thank U Berry Munch Cookies|491 4.6 21.6 70|serving (2 cookies)=25|
sr_28066|28066|r|KEEBLER, CLUB, Minis Multigrain Crackers|470 7.3 19.8 67.4|serving (17 crackers)=15|
sr_28133|28133|r|KEEBLER, TOASTEDS, Buttercrisps Crackers|495 5.5 23.7 65|serving (5 crackers)=16|
sr_28161|28161|r|KELLOGG'S, ALL-BRAN, Multigrain Crackers|415 8.6 20 65.7|serving (18 crackers)=30|
sr_28222|28222|r|MURRAY, SUGAR FREE, Fudge Dipped Grahams|483 5.7 27.5 63.3|serving (4 cookies)=30|
sr_28243|28243|r|SUNSHINE, CHEEZ-IT, Hot & Spicy Crackers|513 8.3 26.1 61.2|serving (25 crackers)=30|
sr_28248|28248|r|SUNSHINE, CHEEZ-IT, Pepper Jack Crackers|503 8.8 25 61.9|serving (25 crackers)=30|
sr_28260|28260|r|KELLOGG'S, EGGO, Waffles, Chocolate Chip|291 5.8 10.1 44.8|serving (2 waffles)=70|
sr_28272|28272|r|MURRAY, Chocolate Creme Sandwich Cookies|473 4.9 19.4 71.3|serving (3 cookies)=29|
sr_28281|28281|r|SUNSHINE, CHEEZ-IT, Reduced Fat Crackers|449 13.3 14.5 67|serving (29 crackers)=30;package=35|
sr_28294|28294|r|Cookie, chocolate, with icing or coating|507 4.5 24.2 67.9|serving (4 cookies)=32|
sr_28313|28313|r|Rolls, hamburger or hot dog, whole wheat|269 12.4 4.4 44.9|roll=56|
sr_28382|28382|r|PEPPERIDGE FARM, Farmhouse Oatmeal Bread|275 0 4.1 50.7|serving=43|
sr_28387|28387|r|PEPPERIDGE FARM, Hamburger Buns w/Sesame|280 0 4.1 49.9|serving=53|
sr_28390|28390|r|PEPPERIDGE FARM, Light Style Wheat Bread|256 0 1.9 45.6|serving=57|
sr_28391|28391|r|PEPPERIDGE FARM, Seeded Jewish Rye Bread|256 0 2.8 48.4|serving=32|
sr_35011|35011|r|Whale, beluga, meat, raw (Alaska Native)|111 26.5 0.5 0||
sr_35046|35046|r|Fish, lingcod, meat, raw (Alaska Native)|79 17.9 0.8 0||
sr_35226|35226|r|Sea lion, Steller, liver (Alaska Native)|137 22.9 5 0||
sr_35228|35228|r|Sea lion, Steller, heart (Alaska Native)|102 17 3.3 1||
sr_01060|01060|r|Milk, filled, fluid, with lauric acid oil|63 3.3 3.4 4.7|cup=244|
sr_01193|01193|r|KRAFT BREAKSTONE'S Reduced Fat Sour Cream|152 4.5 12 6.5|serving (2 tablespoon)=31|
sr_01204|01204|r|Cheese, parmesan, dry grated, reduced fat|265 20 20 1.4|cup=100;tablespoon=5|
sr_01212|01212|r|Milk, dry, whole, without added vitamin D|496 26.3 26.7 38.4|cup=128;serving (0.25 cup)=32|
sr_04367|04367|r|Salad dressing, french dressing, fat-free|132 0.2 0.3 32.1|tablespoon=16;cup=256|
sr_04584|04584|r|Oil, sunflower, high oleic (70% and over)|884 0 100 0|tablespoon=14;cup=218|
sr_04700|04700|r|Oil, industrial, soy, ultra low linolenic|884 0 100 0|tablespoon=14;cup=218|
sr_05020|05020|r|Chicken, broilers or fryers, giblets, raw|124 17.9 4.5 1.8|giblets=75|
sr_05327|05327|r|Chicken breast tenders, breaded, uncooked|263 14.7 15.8 15|piece=15;serving (4 pieces)=62|
sr_05363|05363|r|Ruffed Grouse, breast meat, skinless, raw|112 25.9 0.9 0|serving (4 oz)=113;breast=219|
sr_05664|05664|r|Ground turkey, fat free, patties, broiled|138 29 2.5 0|patty=85;serving (1 oz)=28|
sr_06016|06016|r|Soup, cream of chicken, canned, condensed|90 2.4 5.8 7.2|serving (0.5 cup)=126;can=305|
sr_06070|06070|r|Soup, chunky beef, canned, ready-to-serve|66 4 1.1 10.1|cup=245;can=539|
sr_06075|06075|r|Soup, beef broth or bouillon, powder, dry|213 16 8.9 17.4|cube=4;packet=6|
sr_06149|06149|r|Soup, chicken mushroom, canned, condensed|100 1.6 4.8 12|serving (0.5 cup)=124|
sr_07278|07278|r|HORMEL Pillow Pak Sliced Turkey Pepperoni|243 31 11.5 3.8|serving=30|
sr_07934|07934|r|Kielbasa, Polish, turkey and beef, smoked|226 13.1 17.6 3.9|serving=56|
sr_08015|08015|r|Cereals ready-to-eat, POST, COCOA PEBBLES|397 4.8 4.1 85.7|serving (0.75 cup)=29|
sr_08078|08078|r|Cereals ready-to-eat, GENERAL MILLS, TRIX|384 4.9 3.8 86.2|cup=32|
sr_08506|08506|r|Cereals ready-to-eat, RALSTON Corn Flakes|357 5.9 0.9 88|cup=28|
sr_08608|08608|r|Cereals ready-to-eat, KASHI Berry Blossom|322 7.5 3 83.1|serving (0.75 cup)=30|
sr_09005|09005|r|Apples, raw, without skin, cooked, boiled|53 0.3 0.4 13.6|cup, slices=171|
sr_09290|09290|r|Prunes, dehydrated (low-moisture), stewed|113 1.2 0.2 29.7|cup=280|
sr_09352|09352|r|Blueberries, canned, light syrup, drained|88 1 0.4 22.7|cup=244|
sr_11246|11246|r|Leeks, (bulb and lower leaf-portion), raw|61 1.5 0.3 14.2|cup=89;leek=89|
sr_11269|11269|r|Mushrooms, shiitake, cooked, without salt|56 1.6 0.2 14.4|cup, pieces=145;serving (4 mushrooms)=72|
sr_11570|11570|r|Turnip greens, canned, solids and liquids|14 1.4 0.3 2.4|serving (0.5 cup)=117;can=425|
sr_11581|11581|r|Vegetables, mixed, canned, drained solids|49 2.6 0.3 9.3|cup=163|
sr_11593|11593|r|Waxgourd, (chinese preserving melon), raw|13 0.4 0.2 3|cup, cubes=132|
sr_11653|11653|r|Beans, pinto, mature seeds, sprouted, raw|62 5.3 0.9 11.6||
sr_11734|11734|r|Beets, cooked, boiled. drained, with salt|44 1.7 0.2 10|serving (0.5 cup, slices)=85;serving (2 beets)=100|
sr_11868|11868|r|Squash, winter, hubbard, baked, with salt|50 2.5 0.6 10.8|cup, cubes=205|
sr_11967|11967|r|Cauliflower, green, cooked, no salt added|32 3 0.3 6.3|serving (0.2 head)=90|
sr_12193|12193|r|Seeds, sisymbrium sp. seeds, whole, dried|318 12.1 4.6 58.3|cup=74;serving (1 oz)=28|
sr_13347|13347|r|Beef, cured, corned beef, brisket, cooked|251 18.2 19 0.5|serving (3 oz)=85|
sr_14013|14013|r|Alcoholic beverage, beer, light, low carb|27 0.2 0 0.7|cup=236|
sr_14022|14022|r|Beverages, MONSTER energy drink, low carb|5 0 0 1.4|cup=240|
sr_14035|14035|r|Beverages, ABBOTT, EAS soy protein powder|405 47.6 3.6 43.9|scoop=44|
sr_14095|14095|r|Beverages, MINUTE MAID, Lemonada, Limeade|50 0 0 13.8|cup=240|
sr_14276|14276|r|Beverages, Tropical Punch, ready-to-drink|10 0 0 2.5|NLEA Serving=210;serving (200 ml)=200|
sr_15040|15040|r|Fish, herring, Atlantic, cooked, dry heat|203 23 11.6 0|fillet=143;serving (3 oz)=85|
sr_15052|15052|r|Fish, mackerel, spanish, cooked, dry heat|158 23.6 6.3 0|fillet=146;serving (3 oz)=85|
sr_16018|16018|r|Beans, black turtle, mature seeds, canned|91 6 0.3 16.6|cup=240|
sr_16094|16094|r|Peanuts, valencia, oil-roasted, with salt|589 27 51.2 16.3|cup=144;serving (1 oz)=28|
sr_16096|16096|r|Peanuts, virginia, oil-roasted, with salt|578 25.9 48.6 19.9|cup=143;serving (1 oz)=28|
sr_16101|16101|r|Pigeon peas (red gram), mature seeds, raw|343 21.7 1.5 62.8|cup=205|
sr_16398|16398|r|Peanut butter, smooth style, without salt|598 22.2 51.4 22.3|serving (2 tablespoon)=32;cup=258|
sr_16518|16518|r|WORTHINGTON Saucettes, canned, unprepared|219 15 15.2 5.6|link=38|
sr_16534|16534|r|WORTHINGTON Stakelets, frozen, unprepared|211 19.7 10.4 9.6|piece=71|
sr_16535|16535|r|WORTHINGTON Stripples, frozen, unprepared|346 12.4 26.6 14.3|serving (2 strip)=16|
sr_16579|16579|r|GARDENBURGER Original, frozen, unprepared|155 7.2 4.6 22.1|patty=71|
sr_18017|18017|r|Biscuits, mixed grain, refrigerated dough|263 6.1 5.6 47.4|serving (1 oz)=28;biscuit=44|
sr_18050|18050|r|Bread, reduced-calorie, oat bran, toasted|239 9.5 3.8 49.2|serving (1 oz)=28;slice=19|
sr_18206|18206|r|Cookies, sugar, refrigerated dough, baked|489 4.7 23.1 65.6|serving (1 oz)=28;cookie=15|
sr_18313|18313|r|Pie, coconut creme, commercially prepared|298 2.1 16.6 37.3|serving (1 oz)=28;piece=64|
sr_18321|18321|r|Pie, lemon meringue, prepared from recipe|285 3.8 12.9 39.1|serving (1 oz)=28;piece=127|
sr_18386|18386|r|Muffins, blueberry, toaster-type, toasted|333 4.9 10.1 56.7|serving (1 oz)=28;muffin, toaster=31|
sr_18532|18532|r|ARCHWAY Home Style Cookies, Iced Molasses|420 3.5 14.4 69.1|serving=28|
sr_18541|18541|r|ARCHWAY Home Style Cookies, Peanut Butter|480 9 24.3 58.5|serving=21|
sr_18608|18608|r|KEEBLER, KEEBLER Chocolate Graham SELECTS|465 7.1 16.6 71.8|serving=31|
sr_18931|18931|r|USDA Commodity, Bakery, Flour Mix Low-fat|361 9.1 4.7 70.6||
sr_18948|18948|r|Pie crust, refrigerated, regular, unbaked|445 3 25.5 51.1|pie crust=229|
sr_19025|19025|r|Candies, honey-combed, with peanut butter|486 8.7 20.2 67.4||
sr_19052|19052|r|Snacks, rice cakes, brown rice, buckwheat|380 9 3.5 80.1|cake=9;serving (2 cakes)=18|
sr_19068|19068|r|Candies, NESTLE, BIT-O'-HONEY Candy Chews|375 2 7.5 80.9|serving=40|
sr_19130|19130|r|Candies, HERSHEY'S POT OF GOLD Almond Bar|577 12.8 38.5 44.9|bar=78|
sr_19134|19134|r|Candies, milk chocolate, with rice cereal|511 7.6 29.4 59.7|bar=40|
sr_19233|19233|r|Puddings, vanilla, ready-to-eat, fat free|89 2 0 20.2|serving=99|
sr_19234|19234|r|Puddings, tapioca, ready-to-eat, fat free|94 1.4 0.4 21.3|container, refrigerated=112|
sr_19322|19322|r|Puddings, coconut cream, dry mix, instant|415 0.9 10 83.5|package=99;portion, amount to make=25|
sr_19324|19324|r|Puddings, coconut cream, dry mix, regular|434 1 11.4 81.8|package=88;portion, amount to make=25|
sr_19420|19420|r|Snacks, granola bars, hard, peanut butter|483 9.8 23.8 62.3|serving (1 oz)=28;bar=24|
sr_19435|19435|r|Snacks, granola bar, fruit-filled, nonfat|342 5.9 0.9 77.6||
sr_19833|19833|r|Snacks, tortilla chips, low fat, unsalted|416 11 5.7 80.1|serving (1 oz)=28|
sr_19877|19877|r|Ice creams, BREYERS, 98% Fat Free Vanilla|137 3.3 2.2 30.5|serving=68|
sr_20098|20098|r|Pasta, homemade, made without egg, cooked|124 4.4 1 25.1|serving (2 oz)=57|
sr_20452|20452|r|Rice, white, short-grain, raw, unenriched|358 6.5 0.5 79.2|cup=200|
sr_21512|21512|r|PIZZA HUT 14" Cheese Pizza, Stuffed Crust|274 12.2 11.6 30|slice=117;pizza=937|
sr_22126|22126|r|LOMA LINDA Big Franks, canned, unprepared|218 21.5 12.1 5.8|link=51|
sr_22919|22919|r|Macaroni and Cheese, canned, microwavable|134 6 6 14|serving (7.5 oz)=213|
sr_22977|22977|r|Lasagna with meat sauce, frozen, prepared|135 7.3 4.9 15.4|piece, side=123;piece, corner=114|
sr_23472|23472|r|Beef, ground, 93% lean meat / 7% fat, raw|152 20.9 7 0|serving (4 oz)=113|
sr_23477|23477|r|Beef, ground, 97% lean meat / 3% fat, raw|121 22 3 0|serving (4 oz)=113|
sr_27053|27053|r|Dip, OLD EL PASO, Cheese 'n Salsa, medium|129 2.7 8.4 10.7|serving (2 tablespoon)=32;serving (0.5 cup)=124|
sr_27057|27057|r|Sauce, barbecue, KC MASTERPIECE, original|160 1 0.5 37.9|tablespoon=18;serving (0.5 cup)=138|
sr_28004|28004|r|KELLOGG'S, EGGO, Pancakes, Chocolate Chip|253 5.5 8.2 39.9|serving (3 pancakes)=105|
sr_28028|28028|r|FAMOUS AMOS, Chocolate Chip Pecan Cookies|519 5.8 27 63.8|serving (4 cookies)=29|
sr_28050|28050|r|KEEBLER, Club & Cheddar Sandwich Crackers|494 8.4 24 61.3|package=39|
sr_28107|28107|r|KEEBLER, Gingerbread Men Cookies, Holiday|444 4.9 12.8 77.9|serving (5 cookies)=33|
sr_28111|28111|r|KEEBLER, READY CRUST, Chocolate Pie Crust|490 5.1 22.1 67.7|serving (0.125 crust)=21;shell=23|
sr_28143|28143|r|KEEBLER, TOWN HOUSE, Reduced Fat Crackers|431 6.6 11.3 77.1|serving (6 crackers)=15|
sr_28151|28151|r|KEEBLER, TRADITIONS, Iced Oatmeal Cookies|463 5.4 18 71|serving (4 cookies)=32|
sr_28157|28157|r|KEEBLER, WHEATABLES, Honey Wheat Crackers|482 7.6 20.4 67|serving (17 crackers)=30|
sr_28190|28190|r|KELLOGG'S, SPECIAL K, Multigrain Crackers|401 9 9.4 75.4|serving (24 crackers)=30|
sr_28218|28218|r|MURRAY, SOUTHERN KITCHEN, Coconut Cookies|511 5.7 25.5 65.5|serving (2 cookies)=29|
sr_28225|28225|r|MURRAY, SUGAR FREE, Peanut Butter Cookies|505 9.5 30.8 55.8|serving (3 cookies)=29|
sr_28237|28237|r|SUNSHINE, CHEEZ-IT, Cheddar Jack Crackers|460 9.5 22 57.6|serving (25 crackers)=30;pouch=21|
sr_28252|28252|r|SUNSHINE, CHEEZ-IT, Scrabble Jr. Crackers|466 10.9 17.3 67.9|serving (26 crackers)=30|
sr_28275|28275|r|MURRAY, Old Fashioned Gingersnaps Cookies|463 5.1 16.4 73.9|serving (5 cookies)=30|
sr_28276|28276|r|MURRAY, SOUTHERN KITCHEN, Oatmeal Cookies|478 7.1 20.1 67.7|serving (2 cookies)=29|
sr_28284|28284|r|KEEBLER, ZESTA, Saltines with Whole Wheat|416 8.4 9.6 75.1|serving (5 crackers)=15|
sr_28329|28329|r|Cookies, chocolate, made with rice cereal|440 3.2 19.4 63.3|cookie=62|
sr_32032|32032|r|Sausage, egg and cheese breakfast biscuit|324 9.5 22.1 21.6|biscuit=126;box=526|
sr_35013|35013|r|Whale, beluga, liver, raw (Alaska Native)|117 18.4 3.9 2||
sr_35017|35017|r|Blueberries, wild, frozen (Alaska Native)|44 0.7 0 10.4||
sr_35021|35021|r|Caribou, bone marrow, raw (Alaska Native)|786 6.7 84.4 0||
sr_35171|35171|r|Fish, salmon, chum, dried (Alaska Native)|378 62.1 14.4 0||
sr_35203|35203|r|Rose Hips, wild (Northern Plains Indians)|162 1.6 0.3 38.2|cup=127|
sr_35227|35227|r|Sea lion, Steller, kidney (Alaska Native)|93 18.1 1.7 1.4||
sr_35239|35239|r|Tortilla, blue corn, Sakwavikaviki (Hopi)|276 7.8 1.4 58.1|piece=57|
sr_36006|36006|r|T.G.I. FRIDAY'S, FRIDAY'S Shrimp, breaded|302 11.9 19 20.9|serving=175|
sr_36034|36034|r|Restaurant, family style, chicken tenders|302 18.9 16.6 19.3|serving=201|
sr_42193|42193|r|Salad Dressing, mayonnaise-like, fat-free|84 0.2 2.7 15.5|tablespoon=16;cup=256|
sr_43344|43344|r|Jams, preserves, marmalade, reduced sugar|151 0 0.1 37.6||
sr_01226|01226|r|Egg substitute, liquid or frozen, fat free|48 10 0 2|serving (0.25 cup)=60;cup=240|
sr_01281|01281|r|Yogurt, Greek, nonfat, strawberry, CHOBANI|80 8 0.1 11.6|serving (5.3 oz)=150|
sr_04636|04636|r|Salad dressing, italian dressing, fat-free|47 1 0.9 8.8|tablespoon=14;cup=231|
sr_05138|05138|r|Chicken, capons, giblets, cooked, simmered|164 26.4 5.4 0.8|cup, chopped or diced=145|
sr_05309|05309|r|Chicken, cornish game hens, meat only, raw|116 20 3.3 0|serving (3 oz)=85|
sr_05674|05674|r|Chicken, skin (drumsticks and thighs), raw|440 9.6 44.2 0.8|serving (1 oz)=28|
sr_05712|05712|r|Turkey, retail parts, wing, meat only, raw|112 22.5 2.5 0|serving (3 oz)=28;wing=518|
sr_06023|06023|r|Soup, chicken with rice, canned, condensed|68 1.8 1.6 11.6|serving (0.5 cup)=126|
sr_06025|06025|r|Soup, chicken vegetable, canned, condensed|61 2.9 2.3 7|serving (0.5 cup)=121;can=303|
sr_06038|06038|r|CAMPBELL'S, Cheddar Cheese Soup, condensed|84 0.8 3.9 11.4|serving (0.5 cup, condensed)=124|
sr_06043|06043|r|Soup, cream of mushroom, canned, condensed|79 1.4 5.3 6.8|serving (0.5 cup)=126|
sr_06331|06331|r|Gravy, FRANCO-AMERICAN, turkey, slow roast|42 1.7 0.9 6.8|serving (0.25 cup)=59|
sr_06375|06375|r|CAMPBELL'S, Vegetable Beef Soup, condensed|65 3.8 0.3 11.8|serving (0.5 cup, condensed)=126|
sr_06470|06470|r|CAMPBELL'S Low Sodium Soups, Chicken Broth|10 1 0.3 0.3|serving=298|
sr_06494|06494|r|Soup, onion, dry, mix, prepared with water|12 0.3 0 2.8|serving=230;cup=230|
sr_06580|06580|r|CAMPBELL'S Homestyle Vegetable Medley Soup|37 1.2 0.2 7.4|cup=245|
sr_06627|06627|r|Sauce, pesto, ready-to-serve, shelf stable|426 5 42.4 6.1|serving (0.25 cup)=61|
sr_06992|06992|r|HEALTHY REQUEST, Vegetable Soup, condensed|79 3.2 0.8 15.9|serving=126|
sr_07209|07209|r|OSCAR MAYER, Chicken Breast (honey glazed)|109 19.9 1.5 4.3|serving=52|
sr_08010|08010|r|Cereals ready-to-eat, QUAKER, CAP'N CRUNCH|398 4.4 5.1 85.5|serving (0.75 cup)=27|
sr_08034|08034|r|Cereals ready-to-eat, POST, FRUITY PEBBLES|402 4.6 4 86.1|serving (0.75 cup)=27|
sr_08047|08047|r|Cereals ready-to-eat, QUAKER, KING VITAMAN|381 6.4 3.4 83.9|serving (1.5 cup)=31|
sr_08116|08116|r|Cereals, MALT-O-MEAL, original, plain, dry|365 11.8 0.7 77.3|serving (3 tablespoon)=35|
sr_08386|08386|r|Cereals ready-to-eat, KASHI GOLEAN CRUNCH!|367 16.7 5.9 71.4|serving (0.75 Cup)=53|
sr_08451|08451|r|Cereals, QUAKER, Quick Oats with Iron, Dry|371 13.7 6.9 68.2|serving (0.5 cup)=40|
sr_08610|08610|r|Cereals ready-to-eat, KASHI Honey Sunshine|332 7.8 4.1 82|serving (0.75 cup)=30|
sr_08647|08647|r|Cereals ready-to-eat, KASHI INDIGO MORNING|364 7.7 3.4 82.8|serving (0.75 cup)=27|
sr_09124|09124|r|Grapefruit juice, white, canned, sweetened|46 0.6 0.1 11.1|cup=250|
sr_09161|09161|r|Lime juice, canned or bottled, unsweetened|21 0.3 0.2 6.7|cup=246|
sr_11029|11029|r|Beans, kidney, mature seeds, sprouted, raw|29 4.2 0.5 4.1|cup=184|
sr_11050|11050|r|Beans, shellie, canned, solids and liquids|30 1.8 0.2 6.2|cup=245|
sr_11266|11266|r|Mushrooms, brown, italian, or crimini, raw|22 2.5 0.1 4.3|cup, whole=87;cup, sliced=72|
sr_11510|11510|r|Sweet potato, cooked, boiled, without skin|76 1.4 0.1 17.7|cup, mashed=328;medium=151|
sr_11521|11521|r|Taro leaves, cooked, steamed, without salt|24 2.7 0.4 4|cup=145|
sr_11605|11605|r|Beets, harvard, canned, solids and liquids|73 0.8 0.1 18.2|cup, slices=246|
sr_11609|11609|r|Beets, pickled, canned, solids and liquids|65 0.8 0.1 16.3|cup, slices=227|
sr_11737|11737|r|Borage, cooked, boiled, drained, with salt|25 2.1 0.8 3.6||
sr_11764|11764|r|Celery, cooked, boiled, drained, with salt|18 0.8 0.2 4|cup, diced=150;serving (2 stalks)=75|
sr_11805|11805|r|Onions, cooked, boiled, drained, with salt|42 1.4 0.2 9.6|cup=210;tablespoon, chopped=15|
sr_11828|11828|r|Potatoes, baked, flesh and skin, with salt|93 2.5 0.1 21.2|serving (0.5 cup)=61;potato, large=299|
sr_12040|12040|r|Seeds, sunflower seed butter, without salt|617 17.3 55.2 23.3|tablespoon=16;serving (1 oz)=28|
sr_12099|12099|r|Nuts, chestnuts, european, dried, unpeeled|374 6.4 4.5 77.3|serving (1 oz)=28|
sr_12119|12119|r|Nuts, coconut water (liquid from coconuts)|19 0.7 0.2 3.7|cup=240;tablespoon=15|
sr_12643|12643|r|Nuts, pecans, dry roasted, with salt added|710 9.5 74.3 13.6|serving (1 oz)=28|
sr_12644|12644|r|Nuts, pecans, oil roasted, with salt added|715 9.2 75.2 13|cup=110;serving (1 oz)=28|
sr_12665|12665|r|Nuts, almonds, oil roasted, lightly salted|607 21.2 55.2 17.7|cup, whole kernels=157;serving (1 oz)=28|
sr_13498|13498|r|Beef, ground, 70% lean meat / 30% fat, raw|332 14.4 30 0|serving (4 oz)=113;serving (1 oz)=28|
sr_14007|14007|r|Alcoholic beverage, beer, light, BUD LIGHT|29 0.3 0 1.3|cup=236|
sr_14033|14033|r|Beverages, ABBOTT, EAS whey protein powder|385 66.7 5.1 18|serving (2 scoop)=39|
sr_14180|14180|r|Beverages, coffee, brewed, breakfast blend|2 0.3 0 0.2|cup=248|
sr_14285|14285|r|Beverages, OCEAN SPRAY, Ruby Red cranberry|45 0.1 0 11.6|cup=227|
sr_14315|14315|r|Beverages, OVALTINE, chocolate malt powder|372 0 0 93|cup=78;serving=21|
sr_14620|14620|r|Beverages, V8 V-FUSION Juices, Peach Mango|49 0.4 0 11.4|serving=246|
sr_14623|14623|r|Beverages, V8 V- FUSION Juices, Acai Berry|45 0 0 11|serving=246|
sr_15026|15026|r|Fish, eel, mixed species, cooked, dry heat|236 23.7 15 0|serving (1 oz)=28|
sr_15152|15152|r|Crustaceans, shrimp, mixed species, canned|100 20.4 1.4 0|cup=128;serving (1 oz)=28|
sr_15196|15196|r|Fish, halibut, greenland, cooked, dry heat|239 18.4 17.7 0|serving (3 oz)=85;serving (0.5 fillet)=159|
sr_15207|15207|r|Fish, roe, mixed species, cooked, dry heat|204 28.6 8.2 1.9|serving (1 oz)=28;serving (3 oz)=85|
sr_15224|15224|r|Fish, wolffish, Atlantic, cooked, dry heat|123 22.4 3.1 0|serving (0.5 fillet)=119;serving (3 oz)=85|
sr_15247|15247|r|Fish, salmon, coho, wild, cooked, dry heat|139 23.5 4.3 0|serving (3 oz)=85;serving (0.5 fillet)=178|
sr_16052|16052|r|Broadbeans (fava beans), mature seeds, raw|341 26.1 1.5 58.3|cup=150;tablespoon=9|
sr_16089|16089|r|Peanuts, all types, oil-roasted, with salt|599 28 52.5 15.3|cup, chopped=144;serving (1 oz)=28|
sr_16120|16120|r|Soymilk, original and vanilla, unfortified|54 3.3 1.8 6.3|cup=243|
sr_16219|16219|r|Vitasoy USA, Vitasoy Light Vanilla Soymilk|30 1.6 0.8 4.1|cup=243;serving=243|
sr_16274|16274|r|Vitasoy USA Organic Nasoya, Tofu Plus Firm|74 9.2 3.4 1.7|serving (3 oz)=85|
sr_16429|16429|r|Tofu, fried, prepared with calcium sulfate|270 18.8 20.2 8.9|piece=13|
sr_16506|16506|r|LOMA LINDA Vege-Burger, canned, unprepared|114 22.2 1.2 3.7|serving (0.25 cup)=55|
sr_16507|16507|r|LOMA LINDA Redi-Burger, canned, unprepared|146 21.9 2.8 8.2|slice=85|
sr_16508|16508|r|LOMA LINDA Tender Bits, canned, unprepared|135 15.1 4.6 8.3|serving (6 pieces)=85|
sr_16512|16512|r|WORTHINGTON Diced Chik, canned, unprepared|80 14.7 0.7 3.7|serving (0.25 cup)=55|
sr_16524|16524|r|WORTHINGTON Veja-Links, canned, unprepared|155 14.6 8.9 4.1|link=31|
sr_16525|16525|r|WORTHINGTON Chic-Ketts, frozen, unprepared|200 23.6 9.7 5.1|serving (2 slices)=55|
sr_17134|17134|r|Veal, sirloin, separable lean and fat, raw|152 19.1 7.8 0|serving (1 oz)=28|
sr_17152|17152|r|Game meat, beefalo, composite of cuts, raw|143 23.3 4.8 0|serving (1 oz)=28|
sr_17156|17156|r|Game meat, bison, separable lean only, raw|109 21.6 1.8 0|serving (1 oz)=28|
sr_17161|17161|r|Game meat, buffalo, water, cooked, roasted|131 26.8 1.8 0|serving (3 oz)=85|
sr_18095|18095|r|Cake, cherry fudge with chocolate frosting|264 2.4 12.5 38|serving (1 oz)=28;piece=71|
sr_18148|18148|r|Cheesecake prepared from mix, no-bake type|274 5.5 12.7 35.5|serving (1 oz)=28;piece=99|
sr_18174|18174|r|Cookies, graham crackers, chocolate-coated|500 4 25.8 66.8|serving (3 pieces)=27;serving (1 oz)=28|
sr_18187|18187|r|Cookies, peanut butter, refrigerated dough|458 8.2 25 52.1|serving (1 oz)=28;portion, dough for=16|
sr_18299|18299|r|Pancakes, whole-wheat, dry mix, incomplete|344 12.8 1.5 71|serving (1 oz)=28;cup, poured from box=140|
sr_18383|18383|r|Bread, protein, (includes gluten), toasted|270 13.2 2.4 48.1|serving (1 oz)=28;slice=17|
sr_18390|18390|r|Pancakes, buttermilk, prepared from recipe|227 6.8 9.3 28.7|serving (1 oz)=28;pancake=38|
sr_18424|18424|r|Crackers, melba toast, plain, without salt|390 12.1 3.2 76.6|serving (.5 oz)=14;cup, crushed=70|
sr_18538|18538|r|ARCHWAY Home Style Cookies, Oatmeal Raisin|406 5.2 12.1 69.3|serving=26|
sr_18932|18932|r|Waffles, buttermilk, frozen, ready-to-heat|273 6.6 9.2 41.1|waffle, square=39;waffle, round=38|
sr_19003|19003|r|Snacks, corn-based, extruded, chips, plain|538 6.2 33.4 56.9|serving (1 oz)=28|
sr_19005|19005|r|Snacks, corn-based, extruded, cones, plain|510 5.8 26.9 62.9|serving (1 oz)=28|
sr_19007|19007|r|Snacks, corn-based, extruded, onion-flavor|499 7.7 22.6 65.1|serving (1 oz)=28;serving (2 oz)=57|
sr_19017|19017|r|Snacks, granola bars, hard, chocolate chip|438 7.3 16.3 72.1|serving (1 oz)=28;bar=24|
sr_19112|19112|r|Candies, TWIZZLERS Strawberry Twists Candy|348 2.6 2.3 79.2|serving (4 pieces)=45|
sr_19113|19113|r|Syrups, table blends, pancake, with butter|291 0 0.1 72.4|serving=73|
sr_19226|19226|r|Frostings, chocolate, creamy, ready-to-eat|397 1.1 17.6 63.2|serving (2 tablespoon, creamy)=41|
sr_19260|19260|r|Ice creams, vanilla, light, no sugar added|169 4 7.5 21.4|serving=68|
sr_19414|19414|r|Snacks, rice cakes, brown rice, multigrain|387 8.5 3.5 80.1|cake=9;serving (2 cakes)=18|
sr_19418|19418|r|Snacks, sesame sticks, wheat-based, salted|541 10.9 36.7 46.5|serving (1 oz)=28;serving (2 oz)=57|
sr_19433|19433|r|Tortilla chips, low fat, baked without fat|415 11 5.7 80|serving (1 oz)=28|
sr_19919|19919|r|Candies, fruit snacks, with high vitamin C|352 0.1 0 88|serving=44|
sr_20053|20053|r|Rice, white, short-grain, enriched, cooked|130 2.4 0.2 28.7|cup=186|
sr_20055|20055|r|Rice, white, glutinous, unenriched, cooked|97 2 0.2 21.1|cup=174|
sr_20086|20086|r|Wheat flour, white, tortilla mix, enriched|405 9.7 10.6 67.1|cup=111|
sr_20096|20096|r|Pasta, fresh-refrigerated, spinach, cooked|130 5.1 0.9 25|serving (2 oz)=57|
sr_20118|20118|r|Noodles, flat, crunchy, Chinese restaurant|521 10.3 31.7 51.9|cup=45|
sr_20450|20450|r|Rice, white, medium-grain, raw, unenriched|360 6.6 0.6 79.3|cup=195|
sr_20521|20521|r|Pasta, cooked, unenriched, with added salt|157 5.8 0.9 30.6|cup, spaghetti not packed=124;cup, spaghetti packed=151|
sr_20651|20651|r|Rice, brown, parboiled, cooked, UNCLE BENS|147 3.1 0.9 31.3|cup=155|
sr_21011|21011|r|Fast foods, croissant, with egg and cheese|304 10.1 19.5 22.5|croissant=127|
sr_21130|21130|r|Fast foods, onion rings, breaded and fried|411 3.9 25.2 43.6|package=117|
sr_21244|21244|r|WENDY'S, Homestyle Chicken Fillet Sandwich|214 13.8 8.1 21.6|item=230|
sr_21306|21306|r|Fast foods, griddle cake sandwich, sausage|318 8.4 17.8 31.3|item=135|
sr_21327|21327|r|McDONALD'S, Bacon, Egg & Cheese McGRIDDLES|272 12 13.2 26.2|item=165|
sr_21522|21522|r|McDONALD'S, Southern Style Chicken Biscuit|304 11.9 14.9 30.6|biscuit, regular size biscuit=132|
sr_22979|22979|r|KASHI Black Bean Mango, frozen, unprepared|115 3 3 18|entree=283|
sr_23562|23562|r|Beef, ground, 90% lean meat / 10% fat, raw|176 20 10 0|serving (4 oz)=113|
sr_23572|23572|r|Beef, ground, 80% lean meat / 20% fat, raw|254 17.2 20 0|serving (4 oz)=113|
sr_23577|23577|r|Beef, ground, 75% lean meat / 25% fat, raw|293 15.8 25 0|serving (4 oz)=113;serving=85|
sr_28040|28040|r|KASHI, TLC, Oatmeal Dark Chocolate Cookies|426 7.2 16.3 67|cookie=30|
sr_28051|28051|r|KEEBLER, Cheese on Wheat Sandwich Crackers|499 8.4 25.4 59.8|package=39|
sr_28089|28089|r|KEEBLER, FUDGE SHOPPE, Fudge Stripes, Mini|497 4.2 23.1 68.7|package=40;serving (14 cookie)=30|
sr_28106|28106|r|KEEBLER, Almond Crescents Cookies, Holiday|482 5.1 20.5 70.1|serving (4 cookies)=28|
sr_28112|28112|r|KEEBLER, READY CRUST, Shortbread Pie Crust|502 4.4 23.1 69.1|serving (0.125 crust)=21|
sr_28127|28127|r|KEEBLER, SANDIES, Pecan Shortbread Cookies|541 5 31.7 59|serving (2 cookies)=31|
sr_28150|28150|r|KEEBLER, TRADITIONS, Iced Lemonade Cookies|502 4.5 24.4 66.3|serving (4 cookies)=29|
sr_28153|28153|r|KEEBLER, Vienna Fingers with Creme Filling|492 4.5 20.1 73.2|serving (2 cookies)=31|
sr_28191|28191|r|KELLOGG'S, SPECIAL K, Savory Herb Crackers|406 10.9 10 73.8|serving (24 crackers)=30|
sr_28200|28200|r|MOTHER'S, Halloween Circus Animals Cookies|514 3.8 25.3 68.1|serving (6 cookies)=29|
sr_28216|28216|r|MURRAY, Old Fashioned Iced Oatmeal Cookies|459 5 17.5 71|serving (5 cookies)=33|
sr_28277|28277|r|MURRAY, SUGAR FREE, Chocolate Chip Cookies|469 5.6 27 63.6|serving (3 cookies)=32|
sr_28324|28324|r|Pancakes, whole wheat, dry mix, incomplete|350 10.5 1.3 74.1|serving (0.25 cup, mix)=38|
sr_28384|28384|r|PEPPERIDGE FARM, Farmhouse Sourdough Bread|269 0 3.5 50.3|serving=43|
sr_28396|28396|r|PEPPERIDGE FARM, Whole Grain Oatmeal Bread|258 0 3.7 46.5|serving=43|
sr_31005|31005|r|CAMPBELL'S, V8 Vegetable Juice, Organic V8|20 0.4 0 4.5|cup=243;serving=243|
sr_32020|32020|r|Chicken, thighs, frozen, breaded, reheated|334 18.7 22.5 14.2|thigh, with bone and breading=133|
sr_35009|35009|r|Whale, beluga, meat, dried (Alaska Native)|327 69.9 5.3 0|strip=45|
sr_35026|35026|r|Chiton, leathery, gumboots (Alaska Native)|83 17.1 1.6 0||
sr_35057|35057|r|Oil, bearded seal (Oogruk) (Alaska Native)|899 0.6 99.6 0||
sr_35080|35080|r|Deer (venison), sitka, raw (Alaska Native)|116 21.5 2.7 0||
sr_35234|35234|r|Piki bread, made from blue cornmeal (Hopi)|390 9.1 7.2 72.2|piece=28|
sr_36618|36618|r|Restaurant, Chinese, general tso's chicken|295 12.9 16.4 24|order=535;serving (3 pieces)=53|
sr_01160|01160|r|Egg, yolk, raw, frozen, salted, pasteurized|275 14.1 22.9 1.8|serving (1 oz)=28|
sr_01194|01194|r|KRAFT BREAKSTONE'S FREE Fat Free Sour Cream|91 4.7 1.3 15.1|serving (2 tablespoon)=32|
sr_04011|04011|r|Salad dressing, KRAFT Mayo Light Mayonnaise|334 0.6 32.9 8.5|tablespoon=15|
sr_04615|04615|r|Shortening, vegetable, household, composite|884 0 100 0|tablespoon=13;cup=205|
sr_04640|04640|r|Salad dressing, ranch dressing, reduced fat|196 1.3 12.4 21.3|tablespoon=15;serving=30|
sr_04687|04687|r|Margarine-like spread, BENECOL Light Spread|357 0 38.7 5.7|tablespoon=14|
sr_05011|05011|r|Chicken, broilers or fryers, meat only, raw|119 21.4 3.1 0|serving (3 oz)=85|
sr_05015|05015|r|Chicken, broilers or fryers, skin only, raw|349 13.3 32.4 0|serving (0.5 chicken, skin only)=79|
sr_05126|05126|r|Chicken, stewing, meat only, cooked, stewed|237 30.4 11.9 0|cup, chopped or diced=140|
sr_05128|05128|r|Chicken, stewing, giblets, cooked, simmered|194 25.7 9.3 0.1|cup, chopped or diced=145|
sr_05131|05131|r|Chicken, stewing, dark meat, meat only, raw|157 19.7 8.1 0|serving (0.5 chicken, bone and skin removed)=154|
sr_05717|05717|r|Turkey, retail parts, thigh, meat only, raw|116 20.6 3.7 0|serving (3 oz)=85;thigh=454|
sr_06001|06001|r|Soup, cream of asparagus, canned, condensed|69 1.8 3.3 8.5|serving (0.5 cup)=126;can=305|
sr_06285|06285|r|Sauce, sweet and sour, prepared-from-recipe|79 1.8 0.6 16.7||
sr_06330|06330|r|Gravy, FRANCO-AMERICAN, chicken, slow roast|34 1.7 0.9 5.1|serving (0.25 cup)=59|
sr_06341|06341|r|CAMPBELL'S, Cream of Potato Soup, condensed|71 1.5 1.4 13.3|serving (0.5 cup, condensed)=124|
sr_06431|06431|r|CAMPBELL'S CHUNKY, New England Clam Chowder|81 2.5 3.9 9|cup=251;can=519|
sr_06498|06498|r|Soup, tomato, dry, mix, prepared with water|38 0.9 0.6 7.2|cup=265|
sr_06990|06990|r|HEALTHY REQUEST, Minestrone Soup, condensed|63 2.4 0.4 11.9|serving=120|
sr_07075|07075|r|Sausage, smoked link sausage, pork and beef|320 12 28.7 2.4|serving (3 oz)=85|
sr_08505|08505|r|Cereals ready-to-eat, RALSTON Corn Biscuits|367 5.8 1.1 85.8|cup=30|
sr_09194|09194|r|Olives, ripe, canned (jumbo-super colossal)|81 1 6.9 5.6|super colossal=15;jumbo=8|
sr_09289|09289|r|Prunes, dehydrated (low-moisture), uncooked|339 3.7 0.7 89.1|cup=132|
sr_09362|09362|r|Cherries, sour, canned, water pack, drained|42 0.7 0.2 10.5|cup=168|
sr_09450|09450|r|Naranjilla (lulo) pulp, frozen, unsweetened|25 0.4 0.2 5.9|cup, thawed=120|
sr_09525|09525|r|Cranberry sauce, whole, canned, OCEAN SPRAY|158 0.8 0.1 40.4|serving (0.25 cup)=70|
sr_11022|11022|r|Balsam-pear (bitter gourd), leafy tips, raw|30 5.3 0.7 3.3|leaf=4;serving (0.5 cup)=24|
sr_11324|11324|r|Peas and onions, canned, solids and liquids|51 3.3 0.4 8.6|cup=120|
sr_11553|11553|r|Tomato products, canned, sauce, with onions|42 1.6 0.2 9.9|cup=245|
sr_11617|11617|r|Dock, cooked, boiled, drained, without salt|20 1.8 0.6 2.9||
sr_11756|11756|r|Cardoon, cooked, boiled, drained, with salt|20 0.8 0.1 4.7||
sr_11757|11757|r|Carrots, cooked, boiled, drained, with salt|35 0.8 0.2 8.2|tablespoon=10;serving (0.5 cup, slices)=78|
sr_11845|11845|r|Pumpkin, cooked, boiled, drained, with salt|18 0.7 0.1 4.3|cup, mashed=245|
sr_11852|11852|r|Salsify, cooked, boiled, drained, with salt|68 2.7 0.2 15.4|cup, slices=135|
sr_11854|11854|r|Spinach, cooked, boiled, drained, with salt|23 3 0.3 3.8|cup=180|
sr_11889|11889|r|Turnips, cooked, boiled, drained, with salt|22 0.7 0.1 5.1|cup, cubes=156;cup, mashed=230|
sr_11922|11922|r|Sesbania flower, cooked, steamed, with salt|21 1.1 0.1 5.1|cup=104|
sr_12157|12157|r|Nuts, walnuts, dry roasted, with salt added|643 14.3 60.7 17.9|serving (1 oz)=28|
sr_12563|12563|r|Nuts, almonds, dry roasted, with salt added|598 21 52.5 21|cup, whole kernels=138;serving (1 oz)=28|
sr_12565|12565|r|Nuts, almonds, oil roasted, with salt added|607 21.2 55.2 17.7|cup, whole kernels=157;serving (1 oz)=28|
sr_12588|12588|r|Nuts, cashew butter, plain, with salt added|609 12.1 53 30.3|tablespoon=16;serving (1 oz)=28|
sr_12695|12695|r|Nuts, almond butter, plain, with salt added|614 21 55.5 18.8|tablespoon=16;cup=250|
sr_14019|14019|r|Alcoholic beverage, tequila sunrise, canned|110 0.3 0.1 11.3|cup=249;can=211|
sr_14063|14063|r|Beverages, chocolate powder, no sugar added|373 9.1 9.1 63.6|serving (2 tablespoon)=11|
sr_14086|14086|r|Beverages, V8 SPLASH Smoothies, Peach Mango|37 1.2 0 7.8|serving=245|
sr_14100|14100|r|Alcoholic Beverage, wine, table, red, Syrah|83 0.1 0 2.6|cup=235;serving=147|
sr_14158|14158|r|Alcoholic Beverage, wine, table, red, Gamay|78 0.1 0 2.4|cup=235;serving=147|
sr_14190|14190|r|Beverages, tea, green, ready-to-drink, diet|0 0 0 0|cup=269|
sr_14207|14207|r|Beverages, tea, ready-to-drink, lemon, diet|2 0 0 0.4|cup=266|
sr_14214|14214|r|Beverages, coffee, instant, regular, powder|353 12.2 0.5 75.4|teaspoon=1;packet=2|
sr_14368|14368|r|Beverages, tea, instant, lemon, unsweetened|345 7.4 0.2 78.5|teaspoon, rounded=1;serving (2 tablespoon, rounded)=11|
sr_14400|14400|r|Beverages, carbonated, cola, fast-food cola|37 0.1 0 9.6|serving, child=258;serving, small=347|
sr_15003|15003|r|Fish, bass, fresh water, mixed species, raw|114 18.9 3.7 0|fillet=79;serving (3 oz)=85|
sr_15030|15030|r|Fish, gefiltefish, commercial, sweet recipe|84 9.1 1.7 7.4|piece=42|
sr_15070|15070|r|Fish, rockfish, Pacific, mixed species, raw|90 18.4 1.3 0|serving (3 oz)=85;fillet=191|
sr_15253|15253|r|Salmon, sockeye, canned, total can contents|153 20.6 7.2 0|serving (3 oz)=85;can, total can contents=417|
sr_16004|16004|r|Yokan, prepared from adzuki beans and sugar|260 3.3 0.1 60.7|slice=14|
sr_16019|16019|r|Beans, cranberry (roman), mature seeds, raw|335 23 1.2 60.1|cup=195|
sr_16026|16026|r|Beans, great northern, mature seeds, canned|114 7.4 0.4 21|cup=262|
sr_16027|16027|r|Beans, kidney, all types, mature seeds, raw|333 23.6 0.8 60|cup=184|
sr_16035|16035|r|Beans, kidney, royal red, mature seeds, raw|329 25.3 0.5 58.3|cup=184|
sr_16212|16212|r|Vitasoy USA, Organic Nasoya Extra Firm Tofu|98 10.1 5.2 2.6|serving (0.2 package)=79|
sr_16392|16392|r|Peanuts, spanish, oil-roasted, without salt|579 28 49 17.5|cup=147;serving (1 oz)=28|
sr_16500|16500|r|LOMA LINDA Little Links, canned, unprepared|221 19.4 13.5 5.5|serving (2 links)=46|
sr_16519|16519|r|WORTHINGTON Super Links, canned, unprepared|219 14.5 15.5 5.5|link=48|
sr_16536|16536|r|WORTHINGTON Wham (roll), frozen, unprepared|196 17.8 11.3 5.7|slice=55|
sr_17339|17339|r|Game meat, elk, ground, cooked, pan-broiled|193 26.6 8.7 0|serving=85|
sr_18163|18163|r|Cookies, chocolate chip, refrigerated dough|451 4 21.3 61|serving=33;portion, dough spoon from roll=29|
sr_18183|18183|r|Cookies, oatmeal, refrigerated dough, baked|471 6 21 65.7|serving (1 oz)=28;cookie=12|
sr_18310|18310|r|Pie, chocolate creme, commercially prepared|353 4.2 22.4 38.4|serving, .167 pie=120;serving (1 oz)=28|
sr_18316|18316|r|Pie, coconut custard, commercially prepared|260 5.9 13.2 30.2|serving (1 oz)=28;piece=104|
sr_18352|18352|r|Rolls, hamburger or hotdog, reduced-calorie|196 8.3 2 42.1|serving (1 oz)=28;roll=43|
sr_18371|18371|r|Leavening agents, baking powder, low-sodium|97 0.1 0.4 46.9|teaspoon=5;serving (0.5 teaspoon)=3|
sr_18499|18499|r|KELLOGG, KELLOGG'S EGGO, Buttermilk Pancake|245 5.3 8 38.6|serving (3 pancakes)=116|
sr_18981|18981|r|KASHI, TLC, Fire Roasted Vegetable Crackers|389 12 12.2 64.6|serving (15 crackers)=30|
sr_19020|19020|r|Snacks, granola bars, soft, uncoated, plain|443 7.4 17.2 67.3|bar=28|
sr_19053|19053|r|Snacks, rice cakes, brown rice, sesame seed|392 7.6 3.8 81.5|cake=9;serving (2 cakes)=18|
sr_19084|19084|r|Candies, HERSHEY'S GOLDEN ALMOND SOLITAIRES|569 12 37.1 46.9|serving (13 pieces)=41|
sr_19115|19115|r|Candies, MARS SNACKFOOD US, MARS Almond Bar|467 8.1 23 62.7|bar=50|
sr_19235|19235|r|Puddings, chocolate, ready-to-eat, fat free|93 1.9 0.3 20.9|serving=113|
sr_19268|19268|r|Candies, dark chocolate coated coffee beans|540 7.5 30 60|serving=40|
sr_19279|19279|r|Candies, milk chocolate coated coffee beans|549 7.4 33.2 55.3|serving (1 oz)=28|
sr_19894|19894|r|Ice creams, BREYERS, 98% Fat Free Chocolate|136 3.9 2.2 30.2|serving=68|
sr_19917|19917|r|Candies, M&M MARS Pretzel Chocolate Candies|447 5 15 72.9|serving (0.25 cup)=40|
sr_19922|19922|r|Candies, coconut bar, not chocolate covered|481 2.1 27.7 55.9||
sr_20051|20051|r|Rice, white, medium-grain, enriched, cooked|130 2.4 0.2 28.6|cup=186|
sr_20481|20481|r|Wheat flour, white, all-purpose, unenriched|364 10.3 1 76.3|cup=125|
sr_21292|21292|r|LITTLE CAESARS 14" Cheese Pizza, Thin Crust|309 16.2 17 22.9|slice=48;pie=562|
sr_21350|21350|r|McDONALD'S, BIG MAC (without Big Mac Sauce)|234 12.8 11.6 21|item=200|
sr_21417|21417|r|POPEYES, Mild Chicken Strips, analyzed 2006|271 19.2 13 19.3|strip=54|
sr_21501|21501|r|KASHI Pizza, Margherita, frozen, unprepared|230 12.8 8.4 25.7|serving (0.33 pizza)=113|
sr_21510|21510|r|WENDY'S, DAVE'S Hot 'N Juicy 1/4 LB, single|268 13.7 15.8 17.7|sandwich=215|
sr_22941|22941|r|SPAGHETTIOS, SpaghettiOs with Sliced Franks|87 3.6 2.4 12.7|cup=252|
sr_27055|27055|r|Sauce, barbecue, SWEET BABY RAY'S, original|192 1 0.4 46.1|tablespoon=18;serving (0.5 cup)=144|
sr_27063|27063|r|Sauce, enchilada, red, mild, ready to serve|30 0.6 0.9 4.9|serving (0.25 cup)=56;cup=224|
sr_28016|28016|r|KELLOGG'S, EGGO Protein, Waffles, Homestyle|281 10.8 10.2 37|serving (2 waffles)=70|
sr_28029|28029|r|GIRL SCOUTS, Caramel Dulce De Leche Cookies|520 5.1 27.1 64.8|serving (4 cookies)=30|
sr_28049|28049|r|KEEBLER, Cheese & Cheddar Sandwich Crackers|502 8.1 25.9 59.5|package=39|
sr_28075|28075|r|KEEBLER, E.L. FUDGE, Double Stuffed Cookies|512 4.6 24.8 67.6|serving (2 cookies)=35|
sr_28105|28105|r|KEEBLER, GRIPZ, Cinnamon Grahams, bite-size|415 7.4 12.9 75.6|pouch=25|
sr_28124|28124|r|KEEBLER, SANDIES, Cashew Shortbread Cookies|535 6.3 30.6 59.3|serving (2 cookies)=30|
sr_28130|28130|r|KEEBLER, SOFT BATCH, Chocolate Chip Cookies|477 3.6 22.1 66.2|serving (2 cookies)=32|
sr_28194|28194|r|MOTHER'S, 4th of July Circus Animal Cookies|487 3.8 25.4 68.3|serving (6 cookies)=29|
sr_28259|28259|r|KELLOGG'S, EGGO Minis, Pancakes, Buttermilk|251 5.5 8.2 39.6|serving (11 pancakes)=110|
sr_28262|28262|r|FAMOUS AMOS, Vanilla Sandwich Creme Cookies|485 4.9 19.3 73.8|serving (3 cookies)=34|
sr_28267|28267|r|KEEBLER, SANDIES, Simply Shortbread Cookies|528 6 28.8 62.2|serving (2 cookies)=31|
sr_28271|28271|r|MURRAY, COOKIE JAR CLASSICS, Butter Cookies|463 7.2 15.7 74.3|serving (8 cookies)=30|
sr_28346|28346|r|Waffles, gluten-free, frozen, ready-to-heat|263 2.7 8.8 43.1|waffle=45;box=242|
sr_28357|28357|r|GLUTINO, Gluten Free Cookies, Vanilla Creme|487 2.2 18.8 77.3|serving (3 cookies)=45|
sr_28358|28358|r|GLUTINO, Gluten Free Wafers, Lemon Flavored|515 0 24.2 74.4|serving (3 cookies)=30|
sr_28359|28359|r|GLUTINO, Gluten Free Wafers, Milk Chocolate|541 4.1 30.4 62.8|serving (3 cookies)=23|
sr_28380|28380|r|PEPPERIDGE FARM, Whole Grain 15 Grain Bread|270 0 4.9 45.8|serving=43|
sr_35012|35012|r|Whale, beluga, flipper, raw (Alaska Native)|271 19 21.7 0||
sr_35038|35038|r|Fireweed, young leaves, raw (Alaska Native)|44 3 0.8 6.3||
sr_35060|35060|r|Fish, pike, northern, liver (Alaska Native)|156 16.6 8 4.3||
sr_35202|35202|r|Raspberries, wild (Northern Plains Indians)|62 1.1 0.3 13.9|cup=130|
sr_35233|35233|r|Hazelnuts, beaked (Northern Plains Indians)|628 14.9 53 23|serving (1 oz)=28|
sr_36047|36047|r|OLIVE GARDEN, spaghetti with pomodoro sauce|102 4.3 1.9 17.1|serving=478|
sr_36606|36606|r|CRACKER BARREL, farm raised catfish platter|266 22.9 17.1 5.3|serving=178;piece=124|
sr_36613|36613|r|DENNY'S, macaroni & cheese, from kid's menu|150 5.2 4.9 21.2|serving=180;cup=134|
sr_43078|43078|r|Beverage, milkshake mix, dry, not chocolate|329 23.5 2.6 52.9|tablespoon=7;envelope=21|
sr_43112|43112|r|Beans, chili, barbecue, ranch style, cooked|97 5 1 16.9|cup=253|
sr_43216|43216|r|Sweeteners, tabletop, fructose, dry, powder|368 0 0 100|cup=196;teaspoon=4|
sr_43355|43355|r|Mayonnaise, low sodium, low calorie or diet|231 0.3 19.2 16|tablespoon=14;cup=224|
sr_43379|43379|r|Cheese, pasteurized process, swiss, low fat|165 25.5 5.1 4.3|cup, diced=140;cup, shredded=113|
sr_01027|01027|r|Cheese, mozzarella, whole milk, low moisture|318 21.6 24.6 2.5|serving (1 oz)=28|
sr_01127|01127|r|Egg, yolk, raw, frozen, sugared, pasteurized|307 13.9 22.8 11|serving (1 oz)=28|
sr_01182|01182|r|USDA Commodity, cheese, cheddar, reduced fat|282 27.2 18.3 2|cup, shredded=113|
sr_01255|01255|r|Egg, whole, raw, frozen, salted, pasteurized|138 11 10.1 0.8|serving (1 oz)=28|
sr_01278|01278|r|Yogurt, Greek, nonfat, vanilla, DANNON OIKOS|85 8.1 0.1 12.7|serving (5.3 oz)=150|
sr_04020|04020|r|Salad dressing, french dressing, reduced fat|222 0.6 11.5 31.2|tablespoon=16;cup=260|
sr_04570|04570|r|Shortening, confectionery, fractionated palm|884 0 100 0|tablespoon=14;cup=218|
sr_05116|05116|r|Chicken, roasting, giblets, cooked, simmered|165 26.8 5.2 0.9|cup, chopped or diced=145|
sr_05119|05119|r|Chicken, roasting, dark meat, meat only, raw|113 18.7 3.6 0|serving (0.5 chicken, bone and skin removed)=258|
sr_05129|05129|r|Chicken, stewing, light meat, meat only, raw|137 23.1 4.2 0|serving (0.5 chicken, bone and skin removed)=130|
sr_05176|05176|r|Turkey, heart, all classes, cooked, simmered|174 24.9 7.5 0|heart=20|
sr_05178|05178|r|Turkey, liver, all classes, cooked, simmered|189 27 8.2 0|liver cooked=53|
sr_05187|05187|r|Turkey from whole, dark meat, meat only, raw|108 21.3 2.5 0.2|serving=85|
sr_05193|05193|r|Turkey, all classes, leg, meat and skin, raw|144 19.5 6.7 0|leg, bone removed=816|
sr_05215|05215|r|Turkey, back from whole bird, meat only, raw|113 21.3 2.5 0.2|serving (4 oz)=114;back=1124|
sr_05285|05285|r|Turkey, diced, light and dark meat, seasoned|138 18.7 6 1|serving (1 oz)=28|
sr_05710|05710|r|Turkey, retail parts, breast, meat only, raw|114 23.3 2.3 0|serving (3 oz)=85;breast=1150|
sr_06051|06051|r|Soup, pea, split with ham, canned, condensed|141 7.7 3.3 20.8|serving (0.5 cup)=135;can=326|
sr_06064|06064|r|Soup, turkey, chunky, canned, ready-to-serve|57 4.3 1.9 6|cup=236;can=532|
sr_06336|06336|r|CAMPBELL'S, Cream of Chicken Soup, condensed|103 1.8 8 6|serving (0.5 cup, condensed)=124|
sr_06476|06476|r|Soup, beef broth, cubed, prepared with water|3 0.2 0.1 0.3|serving=240;cup=240|
sr_06509|06509|r|CAMPBELL'S Homestyle Butternut Squash Bisque|45 0.4 1.2 7.8|serving=245|
sr_06977|06977|r|Gravy, meat or poultry, low sodium, prepared|53 3.8 2.4 6.2|cup=236|
sr_07083|07083|r|Sausage, Vienna, canned, chicken, beef, pork|230 10.5 19.4 2.6|sausage=16;serving (7 sausages)=113|
sr_08046|08046|r|Cereals ready-to-eat, POST, Honeycomb Cereal|394 6 2.9 86.6|serving (1.5 cup)=32|
sr_08144|08144|r|Cereals, whole wheat hot natural cereal, dry|342 11.2 2 75.2|cup=94;serving (0.333 cup)=31|
sr_08206|08206|r|Cereals ready-to-eat, MALT-O-MEAL, COCO-ROOS|389 3.4 4.6 86.8|serving (0.75 cup)=30|
sr_08262|08262|r|Cereals ready-to-eat, GENERAL MILLS, BASIC 4|358 6.7 4 79.1|cup=55|
sr_08699|08699|r|Cereals ready-to-eat, KELLOGG'S KRAVE Smores|401 7.3 10.9 76.4|serving (0.75 Cup)=31|
sr_09006|09006|r|Apples, raw, without skin, cooked, microwave|56 0.3 0.4 14.4|cup, slices=170|
sr_09090|09090|r|Figs, canned, water pack, solids and liquids|53 0.4 0.1 14|cup=248;fig, with liquid=27|
sr_09351|09351|r|Fruit cocktail, canned, heavy syrup, drained|70 0.5 0.1 18.8|cup=214|
sr_11463|11463|r|Spinach, frozen, chopped or leaf, unprepared|29 3.6 0.6 4.2|cup=156;package=284|
sr_11477|11477|r|Squash, summer, zucchini, includes skin, raw|17 1.2 0.3 3.1|cup, chopped=124;cup, sliced=113|
sr_11490|11490|r|Squash, winter, hubbard, baked, without salt|50 2.5 0.6 10.8|cup, cubes=205|
sr_11585|11585|r|Vegetable juice cocktail, low sodium, canned|19 0.9 0.3 3.8|cup=254|
sr_11659|11659|r|Sweet potato, cooked, candied, home-prepared|164 0.9 3.5 32.1|piece=105|
sr_11742|11742|r|Broccoli, cooked, boiled, drained, with salt|35 2.4 0.4 7.2|serving (0.5 cup, chopped)=78;stalk, large=280|
sr_11763|11763|r|Celeriac, cooked, boiled, drained, with salt|27 1 0.2 5.9|cup, pieces=155|
sr_11768|11768|r|Collards, cooked, boiled, drained, with salt|33 2.7 0.7 5.7|cup, chopped=190|
sr_11783|11783|r|Eggplant, cooked, boiled, drained, with salt|33 0.8 0.2 8.1|cup=99|
sr_11793|11793|r|Kohlrabi, cooked, boiled, drained, with salt|29 1.8 0.1 6.7|cup, slices=165|
sr_11808|11808|r|Parsnips, cooked, boiled, drained, with salt|71 1.3 0.3 17|serving (0.5 cup, slices)=78;parsnip=160|
sr_11849|11849|r|Purslane, cooked, boiled, drained, with salt|18 1.5 0.2 3.6|cup=115|
sr_12008|12008|r|Seeds, cottonseed flour, low fat (glandless)|332 49.8 1.4 36.1|serving (1 oz)=28|
sr_12095|12095|r|Nuts, chestnuts, chinese, boiled and steamed|153 2.9 0.8 33.6|serving (1 oz)=28|
sr_14004|14004|r|Alcoholic beverage, beer, regular, BUDWEISER|41 0.4 0 3|cup=238|
sr_14105|14105|r|Alcoholic Beverage, wine, table, red, Claret|83 0.1 0 3|cup=236;serving=147|
sr_14168|14168|r|Beverages, Carob-flavor beverage mix, powder|372 1.8 0.2 93.3|tablespoon=12|
sr_14196|14196|r|Beverages, Cocoa mix, no sugar added, powder|377 15.5 3 71.9|envelope Alba=19;envelope Swiss Miss=15|
sr_14221|14221|r|Beverages, OCEAN SPRAY, Diet Cranberry Juice|4 0.1 0 0.8|cup=237|
sr_14224|14224|r|Beverages, coffee, instant, mocha, sweetened|460 5.3 15.9 74|serving=13|
sr_14260|14260|r|Beverages, tea, green, brewed, decaffeinated|0 0 0 0|serving (240 ml)=240|
sr_14366|14366|r|Beverages, tea, instant, unsweetened, powder|315 20.2 0 58.7|serving=1|
sr_14430|14430|r|Cranberry juice cocktail, frozen concentrate|201 0.1 0 51.5|cup=290;can=435|
sr_14552|14552|r|Carbonated beverage, chocolate-flavored soda|42 0 0 10.7|cup=248;can, or bottle=492|
sr_14602|14602|r|Alcoholic Beverage, wine, table, red, Merlot|83 0.1 0 2.5|cup=235;serving=147|
sr_14638|14638|r|Beverages, Horchata, as served in restaurant|54 0.5 0.7 11.5|cup=228|
sr_15048|15048|r|Fish, mackerel, jack, canned, drained solids|156 23.2 6.3 0|serving (1 oz)=28;cup=190|
sr_15061|15061|r|Fish, perch, mixed species, cooked, dry heat|117 24.9 1.2 0|fillet=46;serving (3 oz)=85|
sr_15082|15082|r|Fish, salmon, coho, wild, cooked, moist heat|184 27.4 7.5 0|serving (3 oz)=85;serving (0.5 fillet)=155|
sr_15116|15116|r|Fish, trout, rainbow, wild, cooked, dry heat|150 22.9 5.8 0|fillet=143;serving (3 oz)=85|
sr_15118|15118|r|Fish, tuna, fresh, bluefin, cooked, dry heat|184 29.9 6.3 0|serving (3 oz)=85|
sr_15219|15219|r|Fish, trout, mixed species, cooked, dry heat|190 26.6 8.5 0|fillet=62;serving (3 oz)=85|
sr_15227|15227|r|Crustaceans, crab, queen, cooked, moist heat|115 23.7 1.5 0|serving (3 oz)=85|
sr_15239|15239|r|Fish, salmon, coho, farmed, cooked, dry heat|178 24.3 8.2 0|fillet=143;serving (3 oz)=85|
sr_16394|16394|r|Peanuts, valencia, oil-roasted, without salt|589 27 51.2 16.3|cup=144;serving (1 oz)=28|
sr_16396|16396|r|Peanuts, virginia, oil-roasted, without salt|578 25.9 48.6 19.9|cup=143;serving (1 oz)=28|
sr_16517|16517|r|WORTHINGTON Prime Stakes, canned, unprepared|135 10.2 7.2 7.5|piece=92|
sr_16528|16528|r|WORTHINGTON Dinner Roast, frozen, unprepared|213 16 13.5 6.9|slice=85|
sr_16532|16532|r|WORTHINGTON Prosage Roll, frozen, unprepared|261 19.6 17.6 6|slice=55|
sr_17344|17344|r|Game meat, deer, ground, cooked, pan-broiled|187 26.5 8.2 0|patty=93;serving=85|
sr_17375|17375|r|Lamb, New Zealand, imported, sweetbread, raw|72 11 3.2 0|serving (4 oz)=113|
sr_18009|18009|r|Biscuits, plain or buttermilk, frozen, baked|338 6.2 11 53.9|serving (1 oz)=28;large=77|
sr_18085|18085|r|Bread stuffing, cornbread, dry mix, prepared|179 2.9 8.8 21.9|serving (1 oz)=28;serving (0.5 cup)=100|
sr_18135|18135|r|Cake, pudding-type, white, enriched, dry mix|423 3.9 9.5 80.9|serving (1 oz)=28;package=524|
sr_18189|18189|r|Cookies, peanut butter, prepared from recipe|475 9 23.8 58.9|serving (1 oz)=28;cookie=20|
sr_18290|18290|r|Pancakes, plain, dry mix, complete, prepared|194 5.2 2.5 36.7|serving (1 oz)=28;pancake=38|
sr_18368|18368|r|Wonton wrappers (includes egg roll wrappers)|291 9.8 1.5 57.9|serving (1 oz)=28;wrapper, eggroll=32|
sr_18374|18374|r|Leavening agents, yeast, baker's, compressed|105 8.4 1.9 18.1|cake=17|
sr_18375|18375|r|Leavening agents, yeast, baker's, active dry|325 40.4 7.6 41.2|teaspoon=4;tablespoon=12|
sr_18451|18451|r|Cake, pound, commercially prepared, fat-free|283 5.4 1.2 61|serving (1 oz)=28;cake=340|
sr_18505|18505|r|KELLOGG'S, EGGO, Waffles, Homestyle, Low Fat|229 6.3 3.5 44.9|serving (2 waffles)=70;round waffle=35|
sr_18524|18524|r|ARCHWAY Home Style Cookies, Coconut Macaroon|460 3 22.6 61.2|serving=22|
sr_18544|18544|r|ARCHWAY Home Style Cookies, Raspberry Filled|400 4.4 13.3 65.9|serving=25|
sr_18567|18567|r|KRAFT, STOVE TOP Stuffing Mix Chicken Flavor|381 12.6 4.1 73.1|NLEA serving=28|
sr_18959|18959|r|Pastry, Pastelitos de Guava (guava pastries)|379 5.5 18.5 47.8|piece=86|
sr_18964|18964|r|Cinnamon buns, frosted (includes honey buns)|452 4.5 26.6 48.6|bun=65|
sr_18992|18992|r|KELLOGG'S, BEANATURAL, Original 3-Bean Chips|487 22.9 25.3 46.5|serving (12 chips)=28|
sr_18999|18999|r|KELLOGG'S, EGGO, Mini Muffin Tops, Blueberry|293 5 10.2 45.8|set=46|
sr_19022|19022|r|Snacks, granola bars, soft, uncoated, raisin|448 7.6 17.8 66.4|bar=43|
sr_19064|19064|r|Candies, TOOTSIE ROLL, chocolate-flavor roll|387 1.6 3.3 87.7|serving=40;piece=7|
sr_19159|19159|r|Candies, MARS SNACKFOOD US, 3 MUSKETEERS Bar|436 2.6 12.8 77.8|serving=60|
sr_19205|19205|r|Egg custards, dry mix, prepared with 2% milk|112 4.1 2.8 17.6|serving (0.5 cup)=141|
sr_19228|19228|r|Frostings, cream cheese-flavor, ready-to-eat|415 0.1 17.3 67.3|serving (2 tablespoon, creamy)=33;serving (2 tablespoon, whipped)=24|
sr_19265|19265|r|Ice creams, chocolate, light, no sugar added|173 3.5 5.7 26.8|serving=72|
sr_19360|19360|r|Syrups, table blends, pancake, with 2% maple|265 0 0.1 69.6|tablespoon=20;serving=83|
sr_19820|19820|r|Snacks, sesame sticks, wheat-based, unsalted|541 10.9 36.7 46.5|serving (1 oz)=28;serving (2 oz)=57|
sr_19882|19882|r|Ice creams, BREYERS, No Sugar Added, Vanilla|143 3.7 6.2 21.9|serving=69|
sr_19914|19914|r|Candies, M&M MARS 3 MUSKETEERS Truffle Crisp|538 6.4 28.9 63.2|serving=31|
sr_20052|20052|r|Rice, white, short-grain, enriched, uncooked|358 6.5 0.5 79.2|cup=200|
sr_20054|20054|r|Rice, white, glutinous, unenriched, uncooked|370 6.8 0.6 81.7|cup=185|
sr_20453|20453|r|Rice, white, short-grain, cooked, unenriched|130 2.4 0.2 28.7|cup=205|
sr_21239|21239|r|WENDY'S, CLASSIC SINGLE Hamburger, no cheese|213 12.6 10.6 16.8|item=218|
sr_21283|21283|r|PAPA JOHN'S 14" Cheese Pizza, Original Crust|260 11.5 9.3 32.7|slice=117;pie=938|
sr_21329|21329|r|McDONALD'S, Sausage, Egg & Cheese McGRIDDLES|283 10.8 17.7 22|item=199|
sr_21418|21418|r|POPEYES, Spicy Chicken Strips, analyzed 2006|253 19.6 11.2 18.5|strip=53|
sr_22929|22929|r|SPAGHETTIOS, Mini Beef Ravioli in Meat Sauce|99 4.3 1.7 16.6|cup=259;serving=259|
sr_22965|22965|r|SPAGHETTIOS, SpaghettiOs Original, easy open|70 2.4 0.5 14.6|can=213|
sr_22984|22984|r|KASHI, Chicken Pasta Pomodoro, Frozen Entree|100 7 2.3 13|package=283|
sr_22986|22986|r|KASHI Mayan Harvest Bake, frozen, unprepared|121 3 3.2 21|entree=283|
sr_22995|22995|r|KASHI, Sweet and Sour Chicken, Frozen Entree|113 6 1.1 19|package=283|
sr_22996|22996|r|KASHI Three Cheese Penne, frozen, unprepared|126 5.7 4 16.8|Entrée=269|
sr_23438|23438|r|Beef, New Zealand, imported, sweetbread, raw|303 11.5 28.6 0|serving (4 oz)=113|
sr_28074|28074|r|KEEBLER, E.L. FUDGE, Butter Flavored Cookies|482 5.5 20.5 70|serving (2 cookies)=36|
sr_28186|28186|r|KELLOGG'S, SPECIAL K, Cracker Chips, Cheddar|382 6.4 9.4 73.7|serving (27 chips)=30|
sr_28207|28207|r|MOTHER'S, Old Fashioned Iced Oatmeal Cookies|461 6 16.9 72.8|serving (2 cookies)=31|
sr_28226|28226|r|MURRAY, SUGAR FREE, Pecan Shortbread Cookies|514 5.9 33.5 57.3|serving (3 cookies)=32|
sr_28247|28247|r|SUNSHINE, CHEEZ-IT, Parmesan Garlic Crackers|503 8.5 25.1 62|serving (25 crackers)=30|
sr_28254|28254|r|SUNSHINE, CHEEZ-IT, Snack Mix, White Cheddar|473 8.6 20.6 65.7|serving (0.5 cup)=30|
sr_28347|28347|r|Pancakes, gluten-free, frozen, ready-to-heat|215 3.3 4.6 40.3|pancake=48;box=352|
sr_28373|28373|r|UDI'S, Gluten Free, Whole Grain Dinner Rolls|329 11.8 11.6 44.3|roll=44|
sr_28375|28375|r|VAN'S, Gluten Free, Totally Original Waffles|248 3 8.2 40.5|waffle=47;box=255|
sr_28379|28379|r|PEPPERIDGE FARM, Raisin Cinnamon Swirl Bread|286 0 5 52.1|serving=28|
sr_28385|28385|r|PEPPERIDGE FARM, Jewish Rye Bread (Seedless)|253 0 3.4 45|serving=32|
sr_31013|31013|r|CAMPBELL'S, V8 Vegetable Juice, Spicy Hot V8|21 0.8 0 4.1|cup=243;serving=243|
sr_31032|31032|r|Vegetable smoothie, NAKED JUICE, KALE BLAZER|28 0.8 0.1 7|cup=268|
sr_32024|32024|r|Rice mix, cheese flavor, dry mix, unprepared|362 8.8 3.5 73.9|serving (0.25 cup, dry rice mix)=57|
sr_35029|35029|r|Cranberries, wild, bush, raw (Alaska Native)|55 1.1 0.2 12.3||
sr_35196|35196|r|Lambsquarters, raw (Northern Plains Indians)|47 4.2 0.3 7|leaf=1|
sr_35198|35198|r|Prickly pears, raw (Northern Plains Indians)|42 0.1 0.1 10.2|pad, peeled=19;pad=61|
sr_36005|36005|r|APPLEBEE'S, chicken tenders, from kids' menu|296 19.3 16.2 18.4|piece=35;serving=99|
sr_36605|36605|r|CRACKER BARREL, country fried shrimp platter|287 12.6 16.8 21.4|serving=149|
sr_42151|42151|r|Vegetable oil-butter spread, reduced calorie|465 0 53 0|tablespoon=13;cup=207|
sr_42281|42281|r|Gums, seed gums (includes locust bean, guar)|332 4.6 0.5 77.3|serving (1 oz)=28|
sr_43364|43364|r|Snacks, tortilla chips, unsalted, white corn|503 7.8 23.4 65.3|cup=26;bag, single serving=28|
sr_01076|01076|r|Milk substitutes, fluid, with lauric acid oil|61 1.8 3.4 6.2|cup=244|
sr_04016|04016|r|Salad dressing, sesame seed dressing, regular|443 3.1 45.2 8.6|tablespoon=15;cup=245|
sr_04022|04022|r|Salad dressing, russian dressing, low calorie|141 0.5 4 27.6|tablespoon=16;cup=260|
sr_04544|04544|r|Shortening, household, lard and vegetable oil|900 0 100 0|tablespoon=13;cup=205|
sr_04549|04549|r|Shortening industrial, lard and vegetable oil|900 0 100 0|tablespoon=13;cup=205|
sr_04707|04707|r|Oil, flaxseed, contains added sliced flaxseed|878 0.4 99 0.4|tablespoon=14;cup=219|
sr_05026|05026|r|Chicken, heart, all classes, cooked, simmered|185 26.4 7.9 0.1|cup, chopped or diced=145|
sr_05028|05028|r|Chicken, liver, all classes, cooked, simmered|167 24.5 6.5 0.9|liver=44|
sr_05114|05114|r|Chicken, roasting, meat only, cooked, roasted|167 25 6.6 0|cup, chopped or diced=140|
sr_05117|05117|r|Chicken, roasting, light meat, meat only, raw|109 22.2 1.6 0|serving (0.5 chicken, bone and skin removed)=220|
sr_05162|05162|r|Squab, (pigeon), light meat without skin, raw|134 21.8 4.5 0|breast, bone removed=101|
sr_05166|05166|r|Turkey, whole, meat and skin, cooked, roasted|189 28.6 7.4 0.1|serving (3 oz)=85|
sr_05195|05195|r|Turkey, all classes, wing, meat and skin, raw|197 20.2 12.3 0|wing, bone removed=256|
sr_05227|05227|r|Turkey, wing, from whole bird, meat only, raw|114 23.7 1.5 0.1|serving (3 oz)=85;wing=346|
sr_05236|05236|r|Turkey, young hen, skin only, cooked, roasted|482 19 44.5 0|serving (0.5 turkey, skin only)=196|
sr_05353|05353|r|USDA Commodity, chicken fajita strips, frozen|135 18.6 5.7 2.2|strip=9|
sr_05663|05663|r|Ground turkey, fat free, pan-broiled crumbles|151 31.7 2.7 0|serving (3 oz)=85|
sr_06015|06015|r|Soup, chicken, canned, chunky, ready-to-serve|71 5.1 2.6 6.9|cup=245|
sr_06068|06068|r|Soup, vegetarian vegetable, canned, condensed|59 1.7 1.6 9.8|serving (0.5 cup)=126;can=298|
sr_06309|06309|r|CAMPBELL'S, Chicken with Rice Soup, condensed|68 1.8 1.6 11.3|serving (0.5 cup, condensed)=126|
sr_06338|06338|r|CAMPBELL'S, Cream of Mushroom Soup, condensed|81 1.3 5.5 6.6|serving (0.5 cup, condensed)=129|
sr_06393|06393|r|CAMPBELL'S CHUNKY Soups, Chicken Corn Chowder|82 2.9 4.1 8.2|cup=245|
sr_06545|06545|r|CAMPBELL'S Homestyle New England Clam Chowder|70 2.3 4.2 5.7|cup=256;can=519|
sr_06592|06592|r|CAMPBELL'S Soup on the Go, Creamy Tomato Soup|59 1 1.6 9.8|container=305|
sr_06633|06633|r|Sauce, hot chile, sriracha, TUONG OT SRIRACHA|79 1.9 0.9 15.9|teaspoon=6|
sr_06972|06972|r|Sauce, tomato chili sauce, bottled, with salt|92 2.5 0.3 19.8|packet=6;cup=273|
sr_07212|07212|r|OSCAR MAYER, Ham (chopped with natural juice)|180 16.3 11.2 3.7|serving=28|
sr_07905|07905|r|Frankfurter, beef, pork, and turkey, fat free|109 12.5 1.6 11.2|frank=57|
sr_07963|07963|r|Frankfurter, meat and poultry, cooked, boiled|298 10.3 26.3 5|frankfurter=50|
sr_08013|08013|r|Cereals ready-to-eat, GENERAL MILLS, CHEERIOS|376 12.1 6.7 73.2|cup=28|
sr_08038|08038|r|Cereals ready-to-eat, POST, GRAPE-NUTS Cereal|361 11.2 1.8 80.5|serving (0.5 cup)=58|
sr_08039|08039|r|Cereals ready-to-eat, POST, GRAPE-NUTS Flakes|376 9.4 3.7 82|serving (0.75 cup)=29|
sr_08061|08061|r|Cereals ready-to-eat, POST Raisin Bran Cereal|324 7.6 1.6 78.9|cup=59|
sr_08089|08089|r|Cereals ready-to-eat, GENERAL MILLS, WHEATIES|353 8.3 2.3 83.3|serving (0.75 cup)=27|
sr_08122|08122|r|Cereals, oats, instant, fortified, plain, dry|362 11.9 6.9 69.5|packet=28|
sr_08156|08156|r|Cereals ready-to-eat, rice, puffed, fortified|402 6.3 0.5 89.8|cup=14;serving (.5 oz)=14|
sr_08214|08214|r|Cereals ready-to-eat, QUAKER, Oatmeal Squares|379 11.4 4.8 77.8|cup=56|
sr_08507|08507|r|Cereals ready-to-eat, RALSTON Crispy Hexagons|379 5.9 1 86.8|cup=29|
sr_09253|09253|r|Pears, canned, water pack, solids and liquids|29 0.2 0 7.8|cup, halves=244;half, with liquid=76|
sr_09254|09254|r|Pears, canned, juice pack, solids and liquids|50 0.3 0.1 12.9|cup, halves=248;half, with liquid=76|
sr_09408|09408|r|Pear nectar, canned, with added ascorbic acid|60 0.1 0 15.8|cup=250|
sr_09526|09526|r|Cranberry sauce, jellied, canned, OCEAN SPRAY|160 1.1 0 40.6|serving (0.25 cup)=70|
sr_11128|11128|r|Carrots, canned, regular pack, drained solids|25 0.6 0.2 5.5|cup, sliced=146;cup, mashed=228|
sr_11144|11144|r|Celery, cooked, boiled, drained, without salt|18 0.8 0.2 4|cup, diced=150;serving (2 stalks)=75|
sr_11283|11283|r|Onions, cooked, boiled, drained, without salt|44 1.4 0.2 10.2|cup=210;tablespoon, chopped=15|
sr_11461|11461|r|Spinach, canned, regular pack, drained solids|23 2.8 0.5 3.4|cup=214|
sr_11487|11487|r|Squash, winter, butternut, frozen, unprepared|57 1.8 0.1 14.4|serving (0.33 package)=113;package=340|
sr_11576|11576|r|Turnip greens and turnips, frozen, unprepared|21 2.5 0.2 3.4|serving (0.33 package)=95;package=284|
sr_11579|11579|r|Vegetables, mixed, canned, solids and liquids|36 1.4 0.3 7.1|cup=245|
sr_11614|11614|r|Borage, cooked, boiled, drained, without salt|25 2.1 0.8 3.6||
sr_11632|11632|r|Peppers, jalapeno, canned, solids and liquids|27 0.9 0.9 4.7|cup, chopped=136;cup, sliced=104|
sr_11649|11649|r|Tomato products, canned, sauce, spanish style|33 1.4 0.3 7.2|cup=244;can=425|
sr_11701|11701|r|Arrowhead, cooked, boiled, drained, with salt|78 4.5 0.1 16.1|corm, medium=12|
sr_11705|11705|r|Asparagus, cooked, boiled, drained, with salt|22 2.4 0.2 4.1|serving (0.5 cup)=90;serving (4 spears)=60|
sr_11748|11748|r|Butterbur, cooked, boiled, drained, with salt|8 0.2 0 2.2||
sr_11851|11851|r|Rutabagas, cooked, boiled, drained, with salt|30 0.9 0.2 6.8|serving (0.5 cup, mashed)=120|
sr_12101|12101|r|Nuts, chestnuts, european, boiled and steamed|131 2 1.4 27.8|serving (1 oz)=28|
sr_12143|12143|r|Nuts, pecans, dry roasted, without salt added|710 9.5 74.3 13.6|serving (1 oz)=28|
sr_12144|12144|r|Nuts, pecans, oil roasted, without salt added|715 9.2 75.2 13|cup=110;serving (1 oz)=28|
sr_12203|12203|r|Nuts, chestnuts, japanese, boiled and steamed|56 0.8 0.2 12.6|serving (1 oz)=28|
sr_12540|12540|r|Seeds, sunflower seed butter, with salt added|617 17.3 55.2 23.3|tablespoon=16;serving (1 oz)=28|
sr_13000|13000|r|Beef, grass-fed, strip steaks, lean only, raw|117 23.1 2.7 0|serving (3 oz)=85;steak=214|
sr_14034|14034|r|Alcoholic beverage, creme de menthe, 72 proof|371 0 0.3 41.6|cup=269;jigger=50|
sr_14059|14059|r|Beverages, KELLOGG'S, SPECIAL K Protein Shake|64 3.2 1.6 9.2|serving=296|
sr_14101|14101|r|Alcoholic Beverage, wine, table, red, Barbera|85 0.1 0 2.8|cup=235;serving=147|
sr_14147|14147|r|Beverages, carbonated, cola, without caffeine|41 0 0 10.6|cup=246;serving=368|
sr_14165|14165|r|Beverages, carbonated, limeade, high caffeine|18 0 0.1 4.2|cup=253|
sr_14258|14258|r|Beverages, OCEAN SPRAY, White Cranberry Peach|45 0.1 0 11.9|cup=247|
sr_14414|14414|r|Alcoholic beverage, liqueur, coffee, 53 proof|336 0.1 0.3 46.8|cup=278;serving=52|
sr_14534|14534|r|Alcoholic beverage, liqueur, coffee, 63 proof|308 0.1 0.3 32.2|cup=278|
sr_14630|14630|r|Beverages, Energy drink, ROCKSTAR, sugar free|4 0.3 0.1 0.7|cup=240|
sr_14640|14640|r|Beverages, Energy drink, VAULT, citrus flavor|49 0 0 13|serving (1 oz)=31;cup=246|
sr_15058|15058|r|Fish, ocean perch, Atlantic, cooked, dry heat|96 18.5 1.9 0|fillet=50;serving (3 oz)=85|
sr_15087|15087|r|Fish, salmon, sockeye, canned, drained solids|167 23.6 7.4 0|serving (3 oz)=85;can=337|
sr_15162|15162|r|Mollusks, clam, mixed species, canned, liquid|2 0.4 0 0.1|serving (3 oz)=85;cup=240|
sr_15179|15179|r|Fish, salmon, chinook, smoked, (lox), regular|117 18.3 4.3 0|serving (1 oz)=28;serving (3 oz)=85|
sr_15218|15218|r|Fish, sunfish, pumpkin seed, cooked, dry heat|114 24.9 0.9 0|fillet=37;serving (3 oz)=85|
sr_15220|15220|r|Fish, tuna, skipjack, fresh, cooked, dry heat|132 28.2 1.3 0|serving (3 oz)=85;serving (0.5 fillet)=154|
sr_15231|15231|r|Mollusks, oyster, Pacific, cooked, moist heat|163 18.9 4.6 9.9|medium=25;serving (3 oz)=85|
sr_16054|16054|r|Broadbeans (fava beans), mature seeds, canned|71 5.5 0.2 12.4|cup=256|
sr_16088|16088|r|Peanuts, all types, cooked, boiled, with salt|318 13.5 22 21.3|cup, shelled=180|
sr_16109|16109|r|Soybeans, mature cooked, boiled, without salt|172 18.2 9 8.4|cup=172;tablespoon=11|
sr_16251|16251|r|SILK Vanilla soy yogurt (single serving size)|88 2.9 1.8 14.7|container=170|
sr_16389|16389|r|Peanuts, all types, oil-roasted, without salt|599 28 52.5 15.3|cup=144;serving (1 oz)=28|
sr_16531|16531|r|WORTHINGTON Prosage Links, frozen, unprepared|143 20.2 4.7 5|serving (2 links)=45|
sr_17125|17125|r|Veal, shoulder, arm, separable lean only, raw|105 20 2.2 0|serving (1 oz)=28|
sr_17331|17331|r|Game meat, bison, ground, cooked, pan-broiled|238 23.8 15.1 0|serving=85|
sr_17371|17371|r|Lamb, New Zealand, imported, ground lamb, raw|193 20.3 12.4 0|serving (4 oz)=113|
sr_18090|18090|r|Cake, boston cream pie, commercially prepared|252 2.4 8.5 42.9|serving (1 oz)=28;piece=92|
sr_18112|18112|r|Cake, pudding-type, german chocolate, dry mix|350 4.2 3.2 81.3|serving=43;package=517|
sr_18547|18547|r|ARCHWAY Home Style Cookies, Strawberry Filled|400 4.4 13.3 65.9|serving=25|
sr_18632|18632|r|PILLSBURY, Traditional Fudge Brownie Mix, dry|441 4.8 12.1 78.3|serving=30|
sr_19038|19038|r|Snacks, popcorn, caramel-coated, with peanuts|400 6.4 7.8 80.7|serving (1 oz)=28;serving (2 oz)=57|
sr_19085|19085|r|Candies, confectioner's coating, butterscotch|539 2.2 29.1 67.1|cup, chips=170;serving (1 oz)=28|
sr_19148|19148|r|Candies, peanut brittle, prepared-from-recipe|486 7.6 19 71.2|serving (1 oz)=28|
sr_19274|19274|r|Snacks, fruit leather, pieces, with vitamin C|373 0.1 3.5 85.2|serving=21;packet=14|
sr_19359|19359|r|Candies, MARS SNACKFOOD US, SNICKERS CRUNCHER|488 6.9 24.4 62.9|serving=47;bar, fun size=15|
sr_19387|19387|r|Frozen novelties, ice type, pineapple-coconut|113 0 2.6 23.9|serving (0.5 cup)=99|
sr_19859|19859|r|Cocoa, dry powder, hi-fat or breakfast, plain|486 16.8 23.7 51.4|tablespoon=5|
sr_19892|19892|r|Frozen novelties, Sugar Free, CREAMSICLE Pops|49 1.4 2.3 12|serving=80|
sr_20421|20421|r|Pasta, cooked, unenriched, without added salt|158 5.8 0.9 30.9|cup, spaghetti not packed=124;cup, spaghetti packed=151|
sr_20451|20451|r|Rice, white, medium-grain, cooked, unenriched|130 2.4 0.2 28.6|cup=186|
sr_21271|21271|r|PIZZA HUT 12" Cheese Pizza, Hand-Tossed Crust|271 11.9 10.9 31.2|slice=96;pizza=738|
sr_21279|21279|r|DOMINO'S 14" Cheese Pizza, Crunchy Thin Crust|298 12.3 15.1 28.2|slice=70;pizza=540|
sr_21293|21293|r|PIZZA HUT 14" Cheese Pizza, Hand-Tossed Crust|275 12 10.4 33.4|slice=105;pizza=841|
sr_21378|21378|r|McDONALD'S, Bacon Ranch Salad without chicken|61 4.1 3.6 4.2|item=223|
sr_22992|22992|r|KASHI, Southwest Style Chicken, Frozen Entree|109 5.7 1.8 17.4|package=283|
sr_23220|23220|r|Beef, ground, unspecified fat content, cooked|240 25.1 14.5 0.6|serving (3 oz)=85|
sr_25021|25021|r|Formulated bar, LUNA BAR, NUTZ OVER CHOCOLATE|403 20.8 12.2 52.5|bar=48|
sr_28008|28008|r|KELLOGG'S, EGGO, Wafflers, Strawberry Strudel|318 5 11 50|serving (2 waffles)=76|
sr_28037|28037|r|JACKSON'S, Old Fashioned Lemon Jumble Cookies|469 5.7 18.1 71.7|serving (3 cookies)=32|
sr_28079|28079|r|KEEBLER, FUDGE SHOPPE, Coconut Dreams Cookies|499 3.5 28 61.4|serving (2 cookies)=28|
sr_28080|28080|r|KEEBLER, FUDGE SHOPPE, Deluxe Grahams Cookies|511 4 25.8 66.6|serving (3 pieces)=27|
sr_28081|28081|r|KEEBLER, FUDGE SHOPPE, Caramel Filled Cookies|506 2.9 25.4 66.7|serving (2 cookies)=30|
sr_28091|28091|r|KEEBLER, FUDGE SHOPPE, Fudge Stripes, Oatmeal|478 5.5 23.8 66.4|serving (3 cookies)=31|
sr_28160|28160|r|KELLOGG'S, ALL-BRAN, Garlic and Herb Crackers|467 8.6 19.9 63.5|serving (18 crackers)=30|
sr_28187|28187|r|KELLOGG'S, SPECIAL K, Cracker Chips, Sea Salt|361 6.8 7.6 75.4|serving (30 chips)=30|
sr_28198|28198|r|MOTHER'S, Double Fudge Creme Sandwich Cookies|457 5.3 20.4 70|serving (2 cookies)=38|
sr_28223|28223|r|MURRAY, SUGAR FREE, Fudge Dipped Mint Cookies|481 6 27 63.5|serving (4 cookies)=26|
sr_28261|28261|r|FAMOUS AMOS, Chocolate Sandwich Creme Cookies|474 4.3 19.1 72.3|serving (3 cookies)=34|
sr_28295|28295|r|Tortillas, ready-to-bake or -fry, whole wheat|310 9.8 9.8 45.9|tortilla=41|
sr_28300|28300|r|Cookies, oatmeal sandwich, with creme filling|398 2.6 18.3 55.6|cookie=38|
sr_28374|28374|r|VAN'S, Gluten Free, Totally Original Pancakes|215 3.3 4.6 40.3|pancake=48;box=352|
sr_28381|28381|r|PEPPERIDGE FARM, Farmhouse Hearty White Bread|267 0 3 60.2|serving=43|
sr_31012|31012|r|CAMPBELL'S, V8 Vegetable Juice, Low Sodium V8|21 0.8 0 4.1|cup=243;serving=243|
sr_31016|31016|r|CAMPBELL'S, V8 60% Vegetable Juice, V8 V-Lite|14 0.4 0 2.9|cup=243;serving=243|
sr_31018|31018|r|CAMPBELL'S, V8 Vegetable Juice, High Fiber V8|25 0.8 0 5.4|cup=243;serving=243|
sr_35088|35088|r|Fish, whitefish, broad, liver (Alaska Native)|104 11 4.4 5.1||
sr_35093|35093|r|Willow, young leaves, chopped (Alaska Native)|122 6.1 1.6 20.7||
sr_35149|35149|r|Fish, halibut, raw, with skin (Alaska Native)|116 20.5 2.9 1.8||
sr_35161|35161|r|Caribou, shoulder meat, dried (Alaska Native)|271 59.4 3.7 0||
sr_35179|35179|r|Chokecherries, raw, pitted (Shoshone Bannock)|156 2.9 1 33.9||
sr_35183|35183|r|Corn, dried, yellow (Northern Plains Indians)|419 14.5 10.6 66.3|serving (1 oz)=28|
sr_35186|35186|r|Corned beef and potatoes in tortilla (Apache)|224 7.9 8.3 29.4||
sr_35236|35236|r|Stew, pinto bean and hominy, badufsuki (Hopi)|32 1.4 0.5 5.4|serving (8 oz)=227|
sr_43031|43031|r|Candies, chocolate covered, caramel with nuts|470 9.5 21 60.7|piece=14|
sr_43447|43447|r|Snacks, corn-based, extruded, chips, unsalted|557 6.6 33.4 57.4|cup, crushed=88;bag, single serving=28|
sr_01134|01134|r|Egg, whole, dried, stabilized, glucose reduced|615 48.2 44 2.4|cup, sifted=85;tablespoon=5|
sr_01153|01153|r|Milk, canned, evaporated, with added vitamin A|134 6.8 7.6 10|cup=252;serving (0.5 cup)=126|
sr_01258|01258|r|Egg, white, dried, stabilized, glucose reduced|357 84.1 0.3 4.5|cup, sifted=107;tablespoon=7|
sr_01300|01300|r|Ice cream bar, covered with chocolate and nuts|303 5.6 25.8 11.9||
sr_02074|02074|r|Seasoning mix, dry, sazon, coriander & annatto|0 0 0 0|serving (0.25 teaspoon)=1|
sr_04027|04027|r|Salad dressing, mayonnaise, imitation, soybean|232 0.3 19.2 16|tablespoon=15;cup=240|
sr_05014|05014|r|Chicken, broilers or fryers, meat only, stewed|177 27.3 6.7 0|cup, chopped or diced=140;tablespoon=9|
sr_05142|05142|r|Duck, domesticated, meat only, cooked, roasted|201 23.5 11.2 0|cup, chopped or diced=140|
sr_05169|05169|r|Turkey, skin from whole, (light and dark), raw|407 13 38.9 0.2|serving (1 oz)=28|
sr_05174|05174|r|Turkey, gizzard, all classes, cooked, simmered|155 26.5 4.6 0|gizzard cooked=45|
sr_05188|05188|r|Turkey, from whole, dark meat, cooked, roasted|173 27.7 6 0|serving=85|
sr_05307|05307|r|Chicken, cornish game hens, meat and skin, raw|200 17.2 14 0|serving (3 oz)=85|
sr_05333|05333|r|Chicken, ground, crumbles, cooked, pan-browned|189 23.3 10.9 0|serving (3 oz)=85|
sr_05734|05734|r|Turkey, retail parts, wing, meat and skin, raw|202 19.5 13.8 0.1|serving (3 oz)=85;wing=518|
sr_05740|05740|r|Turkey, thigh, from whole bird, meat only, raw|108 21.3 2.5 0.2|serving (3 oz)=85;thigh=367|
sr_06217|06217|r|Soup, vegetable, canned, low sodium, condensed|65 2.2 0.9 12.1|serving (0.5 cup)=126|
sr_06395|06395|r|CAMPBELL'S CHUNKY, Classic Chicken Noodle Soup|47 3.4 1.3 5.4|cup=243;can=526|
sr_06441|06441|r|CAMPBELL'S CHUNKY Soups, Savory Pot Roast Soup|49 2.9 0.4 8.2|cup=245|
sr_06447|06447|r|CAMPBELL'S CHUNKY Soups, Savory Vegetable Soup|44 1.2 0.4 9|cup=245|
sr_06462|06462|r|CAMPBELL'S CHUNKY Soups, Steak 'N' Potato Soup|49 3.3 0.8 7.4|cup=245|
sr_06588|06588|r|CAMPBELL'S Soup on the Go, Classic Tomato Soup|46 1 0.2 10.2|container=305|
sr_06590|06590|r|CAMPBELL'S Soup on the Go, Creamy Chicken Soup|43 1 3 3.3|container=305|
sr_06595|06595|r|CAMPBELL'S Soup on the Go, Vegetable Beef Soup|20 1 0.3 3.3|container=305|
sr_06632|06632|r|Sauce, hot chile, sriracha, CHA! BY TEXAS PETE|108 2 1 22.7|teaspoon=7|
sr_06731|06731|r|Soup, bean with bacon, condensed, single brand|117 6.5 2.1 18|serving=128|
sr_06961|06961|r|Sauce, peppers, hot, chili, mature red, canned|21 0.9 0.6 3.9|tablespoon=15;cup=245|
sr_07924|07924|r|Bratwurst, pork, beef and turkey, lite, smoked|186 14.5 13.5 1.6|serving=66|
sr_07928|07928|r|Sausage, chicken, beef, pork, skinless, smoked|216 13.6 14.3 8.1|link=84|
sr_07933|07933|r|Chicken breast, oven-roasted, fat-free, sliced|79 16.8 0.4 2.2|serving=42|
sr_07964|07964|r|Frankfurter, meat and poultry, cooked, grilled|302 10.7 26.4 5.2|frankfurter=48|
sr_08019|08019|r|Cereals ready-to-eat, GENERAL MILLS, Corn CHEX|370 6.4 2.4 85|cup=31|
sr_08064|08064|r|Cereals ready-to-eat, GENERAL MILLS, Rice CHEX|375 6.4 1.9 85.1|cup=27|
sr_08083|08083|r|Cereals ready-to-eat, MALT-O-MEAL, CORN BURSTS|385 3.3 0.4 90.6|cup=31|
sr_08157|08157|r|Cereals ready-to-eat, wheat, puffed, fortified|364 14.7 1.2 79.6|cup=12;serving (.5 oz)=14|
sr_08273|08273|r|Cereals ready-to-eat, GENERAL MILLS, BOO BERRY|386 5.5 4.3 85.4|cup=33|
sr_08348|08348|r|Cereals ready-to-eat, MALT-O-MEAL, Crispy Rice|346 6.1 1.1 86.4|serving (1.25 cup)=33|
sr_08493|08493|r|Cereals ready-to-eat, MALT-O-MEAL, Apple ZINGS|390 4.5 2.7 87.3|cup=33|
sr_08550|08550|r|Cereals ready-to-eat, QUAKER, Christmas Crunch|397 4.4 4.8 85.9|serving (0.75 cup)=26|
sr_08643|08643|r|Cereals ready-to-eat, GENERAL MILLS, Honey KIX|364 6.4 3.9 83|serving (1.25 cup)=33|
sr_08661|08661|r|Cereals ready-to-eat, KELLOGG'S CINNAMON JACKS|397 5.9 7.8 83|cup=28|
sr_09407|09407|r|Peach nectar, canned, with added ascorbic acid|54 0.3 0 13.9|cup=249|
sr_09435|09435|r|Guava nectar, canned, with added ascorbic acid|63 0.1 0.1 16.3|cup=251|
sr_09523|09523|r|Lemon juice from concentrate, bottled, CONCORD|24 0.4 0.1 5.4|tablespoon=15;teaspoon=5|
sr_10128|10128|r|Pork, cured, breakfast strips, raw or unheated|388 11.7 37.2 0.7|serving (3 oz)=85;serving (3 slices)=68|
sr_11123|11123|r|Cardoon, cooked, boiled, drained, without salt|22 0.8 0.1 5.3||
sr_11182|11182|r|Corn, yellow, whole kernel, frozen, microwaved|131 3.6 1.4 25.9|cup=141|
sr_11372|11372|r|Potatoes, scalloped, home-prepared with butter|88 2.9 3.7 10.8|cup=245|
sr_11438|11438|r|Salsify, cooked, boiled, drained, without salt|68 2.7 0.2 15.4|cup, sliced=135|
sr_11448|11448|r|Sesbania flower, cooked, steamed, without salt|22 1.1 0.1 5.2|cup=104|
sr_11551|11551|r|Tomato products, canned, sauce, with mushrooms|35 1.5 0.1 8.4|cup=245|
sr_11759|11759|r|Carrots, canned, no salt added, drained solids|25 0.6 0.2 5.5|cup, sliced=146;cup, mashed=228|
sr_11796|11796|r|Lotus root, cooked, boiled, drained, with salt|66 1.6 0.1 16|serving (0.5 cup)=60;serving (10 slices)=89|
sr_11877|11877|r|Sweet potato, frozen, cooked, baked, with salt|100 1.7 0.1 23.4|cup, cubes=176|
sr_12022|12022|r|Seeds, safflower seed meal, partially defatted|342 35.6 2.4 48.7|serving (1 oz)=28|
sr_12063|12063|r|Nuts, almonds, dry roasted, without salt added|598 21 52.5 21|cup, whole kernels=138;serving (1 oz)=28|
sr_12065|12065|r|Nuts, almonds, oil roasted, without salt added|607 21.2 55.2 17.7|cup, whole kernels=157;serving (1 oz)=28|
sr_12088|12088|r|Nuts, cashew butter, plain, without salt added|587 17.6 49.4 27.6|tablespoon=16;serving (1 oz)=28|
sr_12160|12160|r|Seeds, cottonseed kernels, roasted (glandless)|506 32.6 36.3 21.9|cup=149;tablespoon=10|
sr_13317|13317|r|Beef, ground, patties, frozen, cooked, broiled|295 23.1 21.8 0|serving (3 oz)=85|
sr_13335|13335|r|Beef, variety meats and by-products, suet, raw|854 1.5 94 0|serving (1 oz)=28;serving (4 oz)=113|
sr_13344|13344|r|Beef, cured, breakfast strips, raw or unheated|406 12.5 38.8 0.7|serving (3 slices)=68;package=340|
sr_14140|14140|r|Alcoholic beverage, wine, table, white, Muscat|82 0.1 0 5.2|cup=240;serving=150|
sr_14152|14152|r|Alcoholic Beverage, wine, table, red, Burgundy|86 0.1 0 3.7|cup=236;serving=148|
sr_14159|14159|r|Alcoholic Beverage, wine, table, red, Mouvedre|88 0.1 0 2.6|cup=235;serving=147|
sr_14317|14317|r|Beverages, malted drink mix, chocolate, powder|411 5.1 4.8 86.9|serving=21|
sr_14475|14475|r|Beverages, ARIZONA, tea, ready-to-drink, lemon|39 0 0 9.8|cup=245;serving (8 bottle)=227|
sr_14611|14611|r|Beverages, V8 SPLASH Juice Drinks, Berry Blend|29 0 0 7.4|serving=243|
sr_14614|14614|r|Beverages, V8 SPLASH Juice Drinks, Mango Peach|33 0 0 8.2|serving=243|
sr_15017|15017|r|Fish, cod, Atlantic, canned, solids and liquid|105 22.8 0.9 0|serving (3 oz)=85;can=312|
sr_15032|15032|r|Fish, grouper, mixed species, cooked, dry heat|118 24.8 1.3 0|serving (3 oz)=85;fillet=202|
sr_15084|15084|r|Fish, salmon, pink, canned, total can contents|129 19.7 5 0|serving (3 oz)=85;can=411|
sr_15102|15102|r|Fish, snapper, mixed species, cooked, dry heat|128 26.3 1.7 0|serving (3 oz)=85;fillet=170|
sr_15154|15154|r|Crustaceans, spiny lobster, mixed species, raw|112 20.6 1.5 2.4|serving (3 oz)=85;lobster=209|
sr_15209|15209|r|Fish, salmon, Atlantic, wild, cooked, dry heat|182 25.4 8.1 0|serving (3 oz)=85;serving (0.5 fillet)=154|
sr_15233|15233|r|Fish, catfish, channel, wild, cooked, dry heat|105 18.5 2.9 0|fillet=143;serving (3 oz)=85|
sr_16003|16003|r|Beans, adzuki, mature seeds, canned, sweetened|237 3.8 0 55|cup=296|
sr_16021|16021|r|Beans, cranberry (roman), mature seeds, canned|83 5.5 0.3 15.1|cup=260|
sr_16029|16029|r|Beans, kidney, all types, mature seeds, canned|84 5.2 0.6 14.5|cup=256|
sr_16316|16316|r|Beans, black, mature seeds, canned, low sodium|91 6 0.3 16.6|cup=240|
sr_16410|16410|r|Soybeans, mature seeds, roasted, no salt added|469 38.6 25.4 30.2|cup=172|
sr_16420|16420|r|Soy protein concentrate, produced by acid wash|328 63.6 0.5 25.4|serving (1 oz)=28|
sr_16560|16560|r|MORNINGSTAR FARMS Corn Dog, frozen, unprepared|208 11.2 3.5 36|dog=71|
sr_18233|18233|r|Crackers, wheat, sandwich, with cheese filling|497 9.8 25 58.2|serving (.5 oz)=14;cracker, sandwich=7|
sr_18250|18250|r|Doughnuts, cake-type, plain, sugared or glazed|426 5.2 22.9 50.8|serving (1 oz)=28;doughnut, medium=45|
sr_18292|18292|r|Pancakes, plain, dry mix, incomplete, prepared|218 7.8 7.7 28.9|serving (1 oz)=28;pancake=38|
sr_18419|18419|r|Cake, pudding-type, white, unenriched, dry mix|423 3.9 9.5 81|serving (1 oz)=28;package=524|
sr_18506|18506|r|KELLOGG'S, EGGO, NUTRI-GRAIN, Waffles, Low Fat|201 6.5 3.5 39|serving (2 waffles)=70;waffle, round=35|
sr_18513|18513|r|ARCHWAY Home Style Cookies, Sugar Free Oatmeal|442 5.5 20.9 67.2|serving=24|
sr_18639|18639|r|GEORGE WESTON BAKERIES, Thomas English Muffins|232 8 1.8 46|serving=57|
sr_18641|18641|r|INTERSTATE BRANDS CORP, WONDER Hamburger Rolls|273 8.1 4.2 50.8|serving=43|
sr_18943|18943|r|Pie Crust, Cookie-type, Chocolate, Ready Crust|484 6.1 22.4 64.5|crust=182|
sr_18951|18951|r|Waffles, chocolate chip, frozen, ready-to-heat|297 5.8 10.1 45.7|serving (2 waffles)=70|
sr_18982|18982|r|KASHI, H2H Woven Wheat Cracker, Roasted Garlic|440 10.5 11.7 73.2|serving (7 cracker)=30|
sr_19086|19086|r|Candies, confectioner's coating, peanut butter|529 18.3 29.8 46.9|cup, chips=168;serving (1 oz)=28|
sr_19128|19128|r|Syrups, table blends, pancake, reduced-calorie|165 0 0 44.6|serving=73;tablespoon=15|
sr_19208|19208|r|Puddings, rice, dry mix, prepared with 2% milk|111 3.3 1.6 20.8|serving (0.5 cup)=128|
sr_19295|19295|r|Candies, MARS SNACKFOOD US, SNICKERS MUNCH bar|536 15.3 36.2 43.6|serving=40|
sr_19362|19362|r|Syrups, table blends, corn, refiner, and sugar|319 0 0 83.9|cup=316;tablespoon=20|
sr_19701|19701|r|Candies, semisweet chocolate, made with butter|477 4.2 29.7 63.4|cup, chips=170;cup, large chips=182|
sr_19709|19709|r|Puddings, tapioca, dry mix, with no added salt|369 0.1 0.1 94.3|package=92;portion, amount to make=23|
sr_19875|19875|r|Ice creams, BREYERS, All Natural Light Vanilla|162 4.8 4.6 25.3|serving=68|
sr_19898|19898|r|Ice creams, regular, low carbohydrate, vanilla|216 3.2 12.7 22.2|individual=58;serving (0.5 cup)=66|
sr_19910|19910|r|Candies, crispy bar with peanut butter filling|542 9.5 31.3 55.5|serving=42|
sr_20093|20093|r|Pasta, fresh-refrigerated, plain, as purchased|288 11.3 2.3 54.7|serving (4.5 oz)=128|
sr_21240|21240|r|WENDY'S, CLASSIC SINGLE Hamburger, with cheese|221 14.9 11.6 14.2|item=236|
sr_21333|21333|r|McDONALD'S, Vanilla Reduced Fat Ice Cream Cone|162 4.2 4.9 26.4|item=90|
sr_21345|21345|r|McDONALD'S, DOUBLE QUARTER POUNDER with Cheese|262 17 16.2 14.4|item=280|
sr_21385|21385|r|BURGER KING, CROISSAN'WICH with Egg and Cheese|283 10.4 15.8 24.8|item=110|
sr_21463|21463|r|Yogurt parfait, lowfat, with fruit and granola|84 3.4 1 15.9|item=149|
sr_21493|21493|r|DOMINO'S 14" Sausage Pizza, Crunchy Thin Crust|319 12.8 18.5 25.3|slice=78;pizza=597|
sr_21497|21497|r|PIZZA HUT 14" Sausage Pizza, Hand-Tossed Crust|287 11.9 13.5 29.4|slice=119;pizza=952|
sr_21503|21503|r|KASHI Pizza, Mediterranean, frozen, unprepared|231 12.7 7.5 31|serving (0.33 pizza)=120|
sr_27052|27052|r|Dip, salsa con queso, cheese and salsa- medium|143 3.1 9.5 11.1|serving (2 tablespoon)=30;serving (0.5 cup)=125|
sr_28012|28012|r|KELLOGG'S, EGGO, FIBERPLUS Waffles, Buttermilk|227 4.7 7.9 41.8|serving (2 waffles)=70|
sr_28071|28071|r|KEEBLER, CLUB Crackers, Snack Sticks, Original|475 6 22.2 65|serving (12 crackers)=29|
sr_28092|28092|r|KEEBLER, FUDGE SHOPPE, Fudge Stripes, Original|500 4.1 23.5 68.6|serving (3 cookies)=31|
sr_28206|28206|r|MOTHER'S, Old Fashioned Chocolate Chip Cookies|500 5.4 24.1 66|serving (2 cookies)=32|
sr_28219|28219|r|MURRAY, SOUTHERN KITCHEN, Iced Oatmeal Cookies|467 6.5 18.3 69.5|serving (2 cookies)=29|
sr_31021|31021|r|Potatoes, hash brown, refrigerated, unprepared|84 1.8 0.1 19.2|cup, unprepared=159|
sr_31035|31035|r|Vegetable juice, BOLTHOUSE FARMS, DAILY GREENS|31 0.5 0 8.1|cup=269|
sr_32007|32007|r|Taquitos, frozen, beef and cheese, oven-heated|287 9.4 12.8 33.5|piece=42|
sr_32029|32029|r|Rice mix, white and wild, flavored, unprepared|355 10.5 0.9 76.1|serving (2 oz)=57|
sr_35058|35058|r|Oopah (tunicate), whole animal (Alaska Native)|67 11.7 2.2 0||
sr_35160|35160|r|Caribou, rump meat, half dried (Alaska Native)|255 52.1 5.2 0||
sr_35200|35200|r|Prairie Turnips, raw (Northern Plains Indians)|156 2.6 0.4 35.7|bulb, peeled=13|
sr_36011|36011|r|T.G.I. FRIDAY'S, classic sirloin steak (10 oz)|196 31 7.8 0.5|serving=176|
sr_36058|36058|r|OLIVE GARDEN, chicken parmigiana without pasta|211 15.3 11.2 12.3|serving=304|
sr_42131|42131|r|Milk dessert, frozen, milk-fat free, chocolate|167 4.3 1 37.7|cup=137|
sr_42189|42189|r|Milk, buttermilk, fluid, cultured, reduced fat|56 4.1 2 5.3|cup=245|
sr_42230|42230|r|Salad Dressing, coleslaw dressing, reduced fat|329 0 20 40|tablespoon=17;cup=269|
sr_43275|43275|r|Cheese, pasteurized process, American, low fat|180 24.6 7 3.5|cup, diced=140;cup, shredded=113|
sr_43450|43450|r|Frozen novelties, juice type, juice with cream|115 1.4 1.4 24.1|serving (2.5 oz)=71|
sr_43528|43528|r|Beverages, ABBOTT, ENSURE PLUS, ready-to-drink|141 5.2 4.5 19.9|cup=252|
sr_01244|01244|r|Milk dessert bar, frozen, made from lowfat milk|147 4.4 1.5 33.1|bar=68|
sr_01280|01280|r|Yogurt, Greek, nonfat, strawberry, DANNON OIKOS|84 8 0.2 12.5|serving (5.3 oz)=150|
sr_04676|04676|r|Margarine-like spread, SMART BEAT Smart Squeeze|47 0 2.1 7.1|tablespoon=14|
sr_04685|04685|r|Oil, cooking and salad, ENOVA, 80% diglycerides|884 0 100 0|tablespoon=14;cup=214|
sr_04702|04702|r|Oil, industrial, cottonseed, fully hydrogenated|884 0 100 0|tablespoon=14;cup=218|
sr_05006|05006|r|Chicken, broilers or fryers, meat and skin, raw|215 18.6 15.1 0|serving (3 oz)=85|
sr_05013|05013|r|Chicken, broilers or fryers, meat only, roasted|190 28.9 7.4 0|cup, chopped or diced=140;tablespoon=9|
sr_05024|05024|r|Chicken, gizzard, all classes, cooked, simmered|154 30.4 2.7 0|cup, chopped or dice=145|
sr_05047|05047|r|Chicken, broilers or fryers, separable fat, raw|629 3.7 68 0|tablespoon=13|
sr_05124|05124|r|Chicken, stewing, meat and skin, cooked, stewed|285 26.9 18.9 0|serving (3 oz)=85|
sr_05136|05136|r|Chicken, capons, meat and skin, cooked, roasted|229 29 11.7 0|serving (3 oz)=85|
sr_05149|05149|r|Goose, domesticated, meat only, cooked, roasted|238 29 12.7 0|serving (0.5 goose)=591|
sr_05191|05191|r|Turkey, all classes, breast, meat and skin, raw|157 21.9 7 0|serving (0.5 breast, bone removed)=1132|
sr_05716|05716|r|Turkey, retail parts, drumstick, meat only, raw|118 20.5 4 0|serving (3 oz)=85;drumstick=356|
sr_05742|05742|r|Turkey, retail parts, thigh, meat and skin, raw|161 19.5 9.2 0|serving (3 oz)=85;thigh=454|
sr_06006|06006|r|Soup, bean with frankfurters, canned, condensed|142 7.6 5.3 16.8|cup=263;can=319|
sr_06091|06091|r|CAMPBELL'S Red and White, Beef Broth, condensed|12 2.4 0 0.8|serving=124|
sr_06189|06189|r|Sauce, teriyaki, ready-to-serve, reduced sodium|89 5.9 0 15.6|serving (2 tablespoon)=36|
sr_06429|06429|r|CAMPBELL'S CHUNKY Soups, Manhattan Clam Chowder|52 2 1.4 7.8|cup=245|
sr_06459|06459|r|CAMPBELL'S CHUNKY Soups, Split Pea 'N' Ham Soup|78 4.9 1 12.2|cup=245|
sr_06541|06541|r|CAMPBELL'S Homestyle Italian-Style Wedding Soup|49 2.9 1.4 6.1|cup=245|
sr_06586|06586|r|CAMPBELL'S Soup on the Go, Chicken & Stars Soup|23 1 0.5 3.3|container=305|
sr_06589|06589|r|CAMPBELL'S Soup on the Go, Creamy Broccoli Soup|52 0.7 3.6 4.3|container=305|
sr_06956|06956|r|Soup, tomato, canned, condensed, reduced sodium|65 1.6 0.6 13.4|serving=121;can=303|
sr_07078|07078|r|Thuringer, cervelat, summer sausage, beef, pork|362 17.5 30.4 3.3|serving (2 oz)=56|
sr_07900|07900|r|Turkey, pork, and beef sausage, low fat, smoked|101 8 2.5 11.5|serving (3 oz)=85|
sr_07979|07979|r|Sausage, pork, turkey, and beef, reduced sodium|284 10.7 26.8 0.1|serving (3 oz)=85;serving=56|
sr_08082|08082|r|Cereals ready-to-eat, GENERAL MILLS, Wheat CHEX|345 9.8 1.8 82.2|serving (0.75 cup)=47|
sr_08182|08182|r|Cereals, WHEATENA, cooked with water, with salt|59 2 0.5 11.7|cup=243;serving (0.75 cup)=182|
sr_08200|08200|r|Cereals, QUAKER, QUAKER MultiGrain Oatmeal, dry|334 12.6 2.7 72.6|serving (0.5 cup)=40|
sr_08211|08211|r|Cereals ready-to-eat, QUAKER, HONEY GRAHAM OH!S|412 3.9 7.6 83.7|serving (0.75 cup)=27|
sr_08388|08388|r|Cereals ready-to-eat, KASHI 7 Whole Grain Puffs|336 13 2.3 78.6|cup=19|
sr_08478|08478|r|Cereals ready-to-eat, MALT-O-MEAL, GOLDEN PUFFS|370 5.8 0.9 89.7|serving (0.75 cup)=27;cup=37|
sr_09153|09153|r|Lemon juice from concentrate, canned or bottled|17 0.5 0.1 5.6|tablespoon=15;teaspoon=5|
sr_09237|09237|r|Peaches, canned, water pack, solids and liquids|24 0.4 0.1 6.1|cup, halves or slices=244;half, with liquid=98|
sr_09293|09293|r|Plums, dried (prunes), stewed, with added sugar|124 1.1 0.2 32.9|cup, pitted=248|
sr_09353|09353|r|Blueberries, wild, canned, heavy syrup, drained|107 0.6 0.3 28.3|cup=319|
sr_09507|09507|r|Fruit juice smoothie, NAKED JUICE, MIGHTY MANGO|63 0.4 0 15|cup=240|
sr_09511|09511|r|Fruit juice smoothie, NAKED JUICE, BLUE MACHINE|71 0.4 0 16.7|cup=240|
sr_11082|11082|r|Beets, canned, regular pack, solids and liquids|30 0.7 0.1 7.1|cup=246|
sr_11242|11242|r|Kohlrabi, cooked, boiled, drained, without salt|29 1.8 0.1 6.7|cup, slices=165|
sr_11390|11390|r|Potatoes, hash brown, frozen, plain, unprepared|82 2.1 0.6 17.7|serving (0.5 cup)=105;package=340|
sr_11428|11428|r|Purslane, cooked, boiled, drained, without salt|18 1.5 0.2 3.6|cup=115;squash=431|
sr_11467|11467|r|Squash, summer, crookneck and straightneck, raw|19 1 0.3 3.9|cup, sliced=127|
sr_11481|11481|r|Squash, summer, zucchini, italian style, canned|29 1 0.1 6.9|cup=227|
sr_11501|11501|r|Succotash, (corn and limas), frozen, unprepared|93 4.3 0.9 19.9|cup=156;package=284|
sr_11537|11537|r|Tomatoes, red, ripe, canned, with green chilies|15 0.7 0.1 3.6|cup=241|
sr_11736|11736|r|Beet greens, cooked, boiled, drained, with salt|27 2.6 0.2 5.5|cup=144|
sr_11761|11761|r|Cauliflower, cooked, boiled, drained, with salt|23 1.8 0.5 4.1|serving (0.5 cup)=62;serving (3 flowerets)=54|
sr_11811|11811|r|Peas, green, cooked, boiled, drained, with salt|84 5.4 0.2 15.6|cup=160|
sr_11864|11864|r|Squash, winter, acorn, cooked, baked, with salt|56 1.1 0.1 14.6|cup, cubes=205|
sr_11874|11874|r|Sweet potato leaves, cooked, steamed, with salt|35 2.2 0.3 7.4|cup=64|
sr_11888|11888|r|Tomato products, canned, puree, with salt added|38 1.7 0.2 9|cup=250;can=822|
sr_11916|11916|r|Peppers, sweet, red, canned, solids and liquids|18 0.8 0.3 3.9|cup, halves=140;serving (0.5 cup, halves)=70|
sr_12024|12024|r|Seeds, sesame seeds, whole, roasted and toasted|565 17 48 25.7|serving (1 oz)=28|
sr_12041|12041|r|Seeds, sunflower seed flour, partially defatted|326 48.1 1.6 35.8|cup=64;tablespoon=4|
sr_12114|12114|r|Nuts, coconut meat, dried (desiccated), toasted|592 5.3 47 44.4|serving (1 oz)=28|
sr_12177|12177|r|Nuts, coconut meat, dried (desiccated), creamed|684 5.3 69.1 21.5|serving (1 oz)=28|
sr_12585|12585|r|Nuts, cashew nuts, dry roasted, with salt added|574 15.3 46.4 32.7|cup, halves and whole=137;serving (1 oz)=28|
sr_12586|12586|r|Nuts, cashew nuts, oil roasted, with salt added|581 16.8 47.8 30.2|cup, whole=129;cup, halves and pieces=129|
sr_13318|13318|r|Beef, variety meats and by-products, brain, raw|143 10.9 10.3 1.1|serving (1 oz)=28;serving (4 oz)=113|
sr_13321|13321|r|Beef, variety meats and by-products, heart, raw|112 17.7 3.9 0.1|serving (1 oz)=28;serving (4 oz)=113|
sr_13325|13325|r|Beef, variety meats and by-products, liver, raw|135 20.4 3.6 3.9|serving (3 oz)=85|
sr_13328|13328|r|Beef, variety meats and by-products, lungs, raw|92 16.2 2.5 0|serving (1 oz)=28;serving (4 oz)=113|
sr_13341|13341|r|Beef, variety meats and by-products, tripe, raw|85 12.1 3.7 0|serving (1 oz)=28;serving (4 oz)=113|
sr_14068|14068|r|Beverages, KELLOGG'S SPECIAL K20 protein powder|380 35.2 0.6 58.4|packet=15|
sr_14088|14088|r|Beverages, V8 SPLASH Smoothies, Tropical Colada|41 1.2 0 8.5|serving=246|
sr_14102|14102|r|Alcoholic Beverage, wine, table, red, Zinfandel|88 0.1 0 2.9|cup=235;serving=147|
sr_14107|14107|r|Alcoholic Beverage, wine, table, red, Lemberger|80 0.1 0 2.5|cup=235;serving=147|
sr_14109|14109|r|Alcoholic Beverage, wine, table, red, Carignane|74 0.1 0 2.4|cup=235;serving=147|
sr_14197|14197|r|Cocoa mix, NESTLE, Rich Chocolate Hot Cocoa Mix|400 3 15 75|serving=20|
sr_14238|14238|r|Beverages, cranberry-apple juice drink, bottled|63 0 0.1 15.9|cup=245|
sr_14241|14241|r|Beverages, cranberry-grape juice drink, bottled|56 0.2 0.1 14|cup=245|
sr_14248|14248|r|Alcoholic beverage, beer, light, higher alcohol|46 0.3 0 0.8|cup=237|
sr_14612|14612|r|Beverages, V8 SPLASH Juice Drinks, Fruit Medley|33 0 0 7.8|serving=243|
sr_15028|15028|r|Fish, flatfish (flounder and sole species), raw|70 12.4 1.9 0|serving (1 oz)=28;fillet=163|
sr_15105|15105|r|Fish, sturgeon, mixed species, cooked, dry heat|135 20.7 5.2 0|serving (3 oz)=85;cup, cooked=136|
sr_15145|15145|r|Crustaceans, crayfish, mixed species, wild, raw|77 16 1 0|serving (3 oz)=85;serving (8 crayfish)=27|
sr_15156|15156|r|Mollusks, abalone, mixed species, cooked, fried|189 19.6 6.8 11.1|serving (3 oz)=85|
sr_15214|15214|r|Fish, seatrout, mixed species, cooked, dry heat|133 21.5 4.6 0|serving (3 oz)=85;fillet=186|
sr_15268|15268|r|Fish, cod, Pacific, raw (not previously frozen)|72 17.5 0.2 0|serving (3 oz)=85|
sr_16010|16010|r|Beans, baked, canned, with pork and sweet sauce|105 4.5 0.9 21.6|cup=249|
sr_16377|16377|r|Lupins, mature seeds, cooked, boiled, with salt|116 15.6 2.9 9.3|cup=166|
sr_17099|17099|r|Veal, leg (top round), separable lean only, raw|107 21.3 1.8 0|serving (1 oz)=28|
sr_17114|17114|r|Veal, rib, separable lean only, cooked, braised|218 34.4 7.8 0|serving (3 oz)=85|
sr_17115|17115|r|Veal, rib, separable lean only, cooked, roasted|177 25.8 7.4 0|serving (3 oz)=85|
sr_17185|17185|r|Lamb, variety meats and by-products, brain, raw|122 10.4 8.6 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17188|17188|r|Veal, variety meats and by-products, brain, raw|118 10.3 8.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17191|17191|r|Lamb, variety meats and by-products, heart, raw|122 16.5 5.7 0.2|serving (1 oz)=28;serving (4 oz)=113|
sr_17193|17193|r|Veal, variety meats and by-products, heart, raw|110 17.2 4 0.1|serving (1 oz)=28;serving (4 oz)=113|
sr_17199|17199|r|Lamb, variety meats and by-products, liver, raw|139 20.4 5 1.8|serving (1 oz)=28;serving (4 oz)=113|
sr_17202|17202|r|Veal, variety meats and by-products, liver, raw|140 19.9 4.9 2.9|serving (1 oz)=28|
sr_17205|17205|r|Lamb, variety meats and by-products, lungs, raw|95 16.7 2.6 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17207|17207|r|Veal, variety meats and by-products, lungs, raw|90 16.3 2.3 0|serving (1 oz)=28;serving (4 oz)=113|
sr_18175|18175|r|Cookies, ladyfingers, with lemon juice and rind|365 10.6 9.1 59.7|serving (1 oz)=28;anisette sponge=13|
sr_18260|18260|r|English muffins, mixed-grain (includes granola)|235 9.1 1.8 46.3|serving (1 oz)=28;muffin=66|
sr_18403|18403|r|Waffles, plain, frozen, ready -to-heat, toasted|312 7.2 9.6 49.3|serving (1 oz)=28;waffle, round=33|
sr_18527|18527|r|ARCHWAY Home Style Cookies, Date Filled Oatmeal|400 4.7 12.1 68.2|serving=25|
sr_18640|18640|r|HEINZ, WEIGHT WATCHER, Chocolate Eclair, frozen|241 4.4 6.9 40.3|eclair, frozen=59|
sr_18935|18935|r|Waffle, plain, frozen, ready-to-heat, microwave|298 6.7 9.9 45.4|waffle, round=32|
sr_18954|18954|r|Bread, pound cake type, pan de torta salvadoran|390 7.1 17.5 51.3|serving=55;cake, square=622|
sr_19100|19100|r|Candies, fudge, chocolate, prepared-from-recipe|411 2.4 10.4 76.4|piece=17|
sr_19145|19145|r|Candies, NESTLE, CRUNCH Bar and Dessert Topping|500 5 26 67|bar=44|
sr_19170|19170|r|Egg custards, dry mix, prepared with whole milk|122 4 4 17.6|serving (0.5 cup)=141|
sr_19214|19214|r|Rennin, vanilla, dry mix, prepared with 2% milk|77 3.1 1.8 12.3||
sr_19254|19254|r|Candies, MARS SNACKFOOD US, DOVE Milk Chocolate|546 5.9 31.7 59.8|serving=37|
sr_19255|19255|r|Candies, MARS SNACKFOOD US, DOVE Dark Chocolate|520 5.2 32.5 59.4|serving=37|
sr_19302|19302|r|Candies, MARS SNACKFOOD US, SNICKERS Almond bar|472 5.4 22.4 64.7|serving=50|
sr_19337|19337|r|Sweeteners, tabletop, aspartame, EQUAL, packets|365 2.2 0 89.1|teaspoon=4;serving=1|
sr_19909|19909|r|Sweeteners, sugar substitute, granulated, brown|347 2.1 0 84.8|teaspoon=1;cup=23|
sr_20310|20310|r|Noodles, egg, cooked, enriched, with added salt|138 4.5 2.1 25.2|cup=160|
sr_20657|20657|r|Pasta, gluten-free, corn and rice flour, cooked|179 3.2 1 38.1|cup, spaghetti=141|
sr_21010|21010|r|Fast foods, biscuit, with crispy chicken fillet|300 11.9 14.9 30.6|item=132|
sr_21284|21284|r|PAPA JOHN'S 14" Pepperoni Pizza, Original Crust|275 12 11.9 30|slice=123;pie=1021|
sr_21285|21285|r|PAPA JOHN'S 14" The Works Pizza, Original Crust|240 10.3 10.2 26.7|slice=153;pie=1093|
sr_21347|21347|r|McDONALD'S, NEWMAN'S OWN Creamy Caesar Dressing|319 3.6 31.5 6.9|cup=236|
sr_21382|21382|r|McDONALD'S, FILET-O-FISH (without tartar sauce)|243 12.5 7.6 31.1|item=124|
sr_21444|21444|r|POPEYES, Fried Chicken, Mild, Skin and Breading|433 14 32.3 21.5||
sr_22930|22930|r|SPAGHETTIOS, Spaghetti in Tomato & Cheese Sauce|80 2.8 0.6 15.9|cup=252|
sr_22987|22987|r|KASHI Pesto Pasta Primavera, frozen, unprepared|101 3.8 3.8 13|entree=283|
sr_23431|23431|r|Beef, New Zealand, imported, ribs prepared, raw|146 21.3 6.8 0|serving (4 oz)=113|
sr_25056|25056|r|Snacks, granola bar, QUAKER, DIPPS, all flavors|480 7.5 20.4 65|bar=31|
sr_28021|28021|r|KELLOGG'S, EGGO, NUTRI-GRAIN, Waffles, Original|239 6.6 8.3 37.6|serving (2 waffles)=70|
sr_28022|28022|r|KELLOGG'S, EGGO Seasons, Waffles, Pumpkin Spice|296 5.5 12.2 41.4|serving (2 waffles)=70|
sr_28052|28052|r|KEEBLER, CHIPS DELUXE, Chocolate Lovers Cookies|508 5.5 27.2 63|serving (2 cookies)=32|
sr_28138|28138|r|KEEBLER, TOWN HOUSE, Bistro Multigrain Crackers|460 7.3 19.5 67|serving (2 crackers)=16|
sr_28147|28147|r|KEEBLER, TOWN HOUSE, TOPPERS, Original Crackers|483 7.6 20.5 66.8|serving (3 crackers)=14|
sr_28308|28308|r|Crackers, standard snack-type, with whole wheat|463 7.3 17.8 68.4|serving (5 crackers)=15|
sr_28350|28350|r|Cookies, chocolate cream covered biscuit sticks|447 10 22.5 51.1|serving=40|
sr_28370|28370|r|UDI'S, Gluten Free, Classic French Dinner Rolls|310 8 6.4 55.1|roll=36|
sr_31019|31019|r|Seaweed, Canadian Cultivated EMI-TSUNOMATA, dry|259 15.3 1.4 46.2|serving (0.25 cup)=5|
sr_35064|35064|r|Fish, salmon, tipnuk, fermented (Alaska Native)|159 15.9 10.6 0||
sr_35162|35162|r|Caribou, hind quarter meat, raw (Alaska Native)|122 22.6 3.4 0||
sr_35173|35173|r|Elk, free range, ground, raw (Shoshone Bannock)|97 20.1 1.8 0||
sr_35181|35181|r|Steelhead trout, boiled, canned (Alaska Native)|159 21.1 8.3 0||
sr_43311|43311|r|Potatoes, canned, drained solids, no salt added|62 1.4 0.2 13.6|cup=180|
sr_01191|01191|r|KRAFT VELVEETA Pasteurized Process Cheese Spread|303 16.3 22 9.8|serving (1 oz)=28|
sr_04073|04073|r|Margarine, regular, hard, soybean (hydrogenated)|719 0.9 80.5 0.9|teaspoon=5;stick=113|
sr_05080|05080|r|Chicken, broilers or fryers, leg, meat only, raw|120 19.2 4.2 0|serving (3 oz)=85;leg, bone and skin removed=265|
sr_05186|05186|r|Turkey, all classes, light meat, cooked, roasted|147 30.1 2.1 0|serving=85|
sr_05312|05312|r|Chicken, wing, frozen, glazed, barbecue flavored|211 19.7 12.7 3.3|piece=29;serving=86|
sr_05354|05354|r|USDA Commodity, turkey taco meat, frozen, cooked|148 16.8 7.6 3|serving (3 oz)=85;cup=183|
sr_05732|05732|r|Turkey, retail parts, breast, meat and skin, raw|155 21.9 7.5 0|serving (3 oz)=85;breast=1150|
sr_06028|06028|r|Soup, clam chowder, manhattan, canned, condensed|61 1.7 1.8 9.7|serving (0.5 cup)=126;can=305|
sr_06061|06061|r|Soup, tomato beef with noodle, canned, condensed|112 3.6 3.4 16.9|cup=251;can=305|
sr_06314|06314|r|Soup, HEALTHY CHOICE Chicken Noodle Soup, canned|41 3.7 0.6 5.2|serving=243|
sr_06415|06415|r|CAMPBELL'S CHUNKY Soups, Hearty Beef Barley Soup|56 2.9 0.9 9|cup=206;can=527|
sr_06546|06546|r|CAMPBELL'S Homestyle Potato Broccoli Cheese Soup|65 1.2 3.7 6.9|cup=245|
sr_06609|06609|r|SWANSON BROTH, Certified Organic Vegetable Broth|5 0 0 1.3|cup=235;serving=235|
sr_06978|06978|r|Soup, beef and mushroom, low sodium, chunk style|69 4.3 2.3 9.6|cup=251|
sr_06987|06987|r|HEALTHY REQUEST, Cream of Celery Soup, condensed|56 0.8 1.6 9.7|serving=124|
sr_07940|07940|r|Macaroni and cheese loaf, chicken, pork and beef|228 11.8 15 11.6|slice=38|
sr_07967|07967|r|Pork sausage, link/patty, fully cooked, unheated|392 13.5 37.3 0.7|link=23;patty=37|
sr_08059|08059|r|Cereals ready-to-eat, QUAKER, SWEET CRUNCH/QUISP|406 4.5 6.1 85|cup=27|
sr_08066|08066|r|Cereals ready-to-eat, QUAKER, QUAKER Puffed Rice|383 7 0.9 87.8|serving (0.75 cup)=14|
sr_08092|08092|r|Cereals, QUAKER, corn grits, instant, plain, dry|343 7.3 2.1 78.4|packet=29;tablespoon=7|
sr_08259|08259|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S CRISPIX|378 6.6 0.8 87.2|cup=29|
sr_08271|08271|r|Cereals ready-to-eat, GENERAL MILLS, COCOA PUFFS|383 5.6 5.2 83.7|serving (0.75 cup)=27|
sr_08286|08286|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S MUESLIX|355 8.6 5.4 74.9|serving (0.67 cup)=55|
sr_08314|08314|r|Cereals, QUAKER, hominy grits, white, quick, dry|348 8.8 1.2 79.6|serving (0.25 cup)=37|
sr_08452|08452|r|Cereals, QUAKER, Whole Wheat Natural Cereal, dry|333 11.8 2 74.8|serving (0.5 cup)=40|
sr_08476|08476|r|Cereals ready-to-eat, MALT-O-MEAL, Honey BUZZERS|379 3.5 1.7 89.7|serving (1.333 cup)=29|
sr_08537|08537|r|Cereals ready-to-eat, KASHI 7 Whole Grain Flakes|337 11 1.5 81.4|cup=50|
sr_08576|08576|r|Cereals, CREAM OF WHEAT, 1 minute cook time, dry|359 11.8 1.5 72.6|serving (3 tablespoon)=33;tablespoon=14|
sr_08706|08706|r|Cereals ready-to-eat, KELLOGG SCOOBY-DOO! cereal|376 8.6 4.1 84|Cup=32|
sr_09138|09138|r|Groundcherries, (cape-gooseberries or poha), raw|53 1.9 0.7 11.2|cup=140|
sr_09261|09261|r|Pears, dried, sulfured, stewed, with added sugar|140 0.9 0.3 37.1|cup, halves=280|
sr_09262|09262|r|Pear nectar, canned, without added ascorbic acid|60 0.1 0 15.8|cup=250|
sr_09403|09403|r|Apricot nectar, canned, with added ascorbic acid|56 0.4 0.1 14.4|cup=251|
sr_09508|09508|r|Fruit juice smoothie, NAKED JUICE, GREEN MACHINE|53 0.6 0.3 12.5|cup=275|
sr_09530|09530|r|Fruit juice smoothie, ODWALLA, strawberry banana|48 0.5 0.3 11.1|cup=233|
sr_11006|11006|r|Arrowhead, cooked, boiled, drained, without salt|78 4.5 0.1 16.1|medium=12|
sr_11048|11048|r|Beans, pinto, immature seeds, frozen, unprepared|170 9.8 0.5 32.5|serving (0.333 package)=94;package=284|
sr_11107|11107|r|Butterbur, cooked, boiled, drained, without salt|8 0.2 0 2.2||
sr_11214|11214|r|Escarole, cooked, boiled, drained, no salt added|19 1.2 0.2 3.1|cup=150|
sr_11647|11647|r|Sweet potato, canned, syrup pack, drained solids|108 1.3 0.3 25.4|cup=196|
sr_11735|11735|r|Beets, canned, no salt added, solids and liquids|28 0.8 0.1 6.6|cup=246|
sr_11747|11747|r|Burdock root, cooked, boiled, drained, with salt|88 2.1 0.1 21.2|cup=125;root=166|
sr_11752|11752|r|Cabbage, red, cooked, boiled, drained, with salt|29 1.5 0.1 6.9|leaf=22;serving (0.5 cup, shredded)=75|
sr_11765|11765|r|Chard, swiss, cooked, boiled, drained, with salt|20 1.9 0.1 4.1|cup, chopped=175|
sr_11791|11791|r|Kale, frozen, cooked, boiled, drained, with salt|30 2.8 0.5 5.2|cup, chopped=130|
sr_11792|11792|r|Kale, scotch, cooked, boiled, drained, with salt|28 1.9 0.4 5.6|cup, chopped=130|
sr_11804|11804|r|Okra, frozen, cooked, boiled, drained, with salt|34 1.6 0.2 6.4|serving (0.5 cup, slices)=92|
sr_11917|11917|r|Peppers, sweet, red, frozen, chopped, unprepared|20 1.1 0.2 4.5|serving (0.33 package)=95;package=284|
sr_11926|11926|r|Lentils, sprouted, cooked, stir-fried, with salt|101 8.8 0.5 21.3||
sr_11927|11927|r|Mountain yam, hawaii, cooked, steamed, with salt|82 1.7 0.1 20|cup, cubes=145|
sr_12201|12201|r|Seeds, sesame seed kernels, dried (decorticated)|631 20.5 61.2 11.7|cup=150;tablespoon=8|
sr_13333|13333|r|Beef, variety meats and by-products, spleen, raw|105 18.3 3 0|serving (1 oz)=28;serving (4 oz)=113|
sr_13337|13337|r|Beef, variety meats and by-products, thymus, raw|236 12.2 20.4 0|serving (1 oz)=28;serving (4 oz)=113|
sr_13339|13339|r|Beef, variety meats and by-products, tongue, raw|224 14.9 16.1 3.7|serving (1 oz)=28;serving (4 oz)=113|
sr_14099|14099|r|Alcoholic Beverage, wine, table, red, Pinot Noir|82 0.1 0 2.3|cup=235;serving=147|
sr_14108|14108|r|Alcoholic Beverage, wine, table, red, Sangiovese|86 0.1 0 2.6|cup=235;serving=147|
sr_14126|14126|r|Alcoholic beverage, wine, table, white, Semillon|82 0.1 0 3.1|cup=236;serving=148|
sr_14132|14132|r|Alcoholic beverage, wine, table, white, Riesling|80 0.1 0 3.7|cup=237;serving=148|
sr_14206|14206|r|Beverages, tea, green, ready-to-drink, sweetened|27 0 0.2 6.2|cup=270|
sr_14268|14268|r|Beverages, Fruit punch drink, frozen concentrate|162 0.2 0 41.4|cup=278;can=418|
sr_14303|14303|r|Limeade, frozen concentrate, prepared with water|52 0 0 13.8|cup=247|
sr_14559|14559|r|Beverages, water, bottled, non-carbonated, EVIAN|0 0 0 0|cup=237;bottle=331|
sr_14616|14616|r|Beverages, V8 SPLASH Juice Drinks, Orchard Blend|33 0 0 7.8|serving=243|
sr_14621|14621|r|Beverages, V8 V-FUSION Juices, Strawberry Banana|49 0.4 0 11.8|serving=246|
sr_15124|15124|r|Fish, tuna, white, canned in oil, drained solids|186 26.5 8.1 0|serving (3 oz)=85;can=178|
sr_15178|15178|r|Mollusks, whelk, unspecified, cooked, moist heat|275 47.7 0.8 15.5|serving (3 oz)=85|
sr_15223|15223|r|Fish, whitefish, mixed species, cooked, dry heat|172 24.5 7.5 0|serving (3 oz)=85;fillet=154|
sr_15226|15226|r|Crustaceans, crab, dungeness, cooked, moist heat|110 22.3 1.2 1|serving (3 oz)=85;crab=127|
sr_16011|16011|r|Beans, baked, canned, with pork and tomato sauce|94 5.2 0.9 18.7|cup=246|
sr_16030|16030|r|Beans, kidney, california red, mature seeds, raw|330 24.4 0.3 59.8|cup=184|
sr_16125|16125|r|Soy sauce made from hydrolyzed vegetable protein|60 7 0.5 7.8|tablespoon=18;teaspoon=6|
sr_16273|16273|r|Vitasoy USA Organic Nasoya, Tofu Plus Extra Firm|92 10.2 4.9 1.8|serving (3 oz)=85|
sr_16370|16370|r|Lentils, mature seeds, cooked, boiled, with salt|114 9 0.4 19.5|cup=198|
sr_16513|16513|r|WORTHINGTON FriChik Original, canned, unprepared|160 13.4 10.3 3.4|serving (2 pieces)=90|
sr_16514|16514|r|WORTHINGTON Low Fat Fri Chik, canned, unprepared|102 14.3 2.7 4.9|serving (2 pieces)=85|
sr_16522|16522|r|WORTHINGTON Vegetable Steaks, canned, unprepared|113 20.7 1.2 5.1|serving (2 slices)=72|
sr_17108|17108|r|Veal, loin, separable lean only, cooked, braised|226 33.6 9.2 0|serving (3 oz)=85|
sr_17109|17109|r|Veal, loin, separable lean only, cooked, roasted|175 26.3 6.9 0|serving (3 oz)=85|
sr_17122|17122|r|Veal, shoulder, arm, separable lean and fat, raw|132 19.3 5.4 0|serving (1 oz)=28|
sr_17214|17214|r|Lamb, variety meats and by-products, spleen, raw|101 17.2 3.1 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17216|17216|r|Veal, variety meats and by-products, spleen, raw|98 18.3 2.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17218|17218|r|Veal, variety meats and by-products, thymus, raw|101 17.2 3.1 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17220|17220|r|Lamb, variety meats and by-products, tongue, raw|222 15.7 17.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17222|17222|r|Veal, variety meats and by-products, tongue, raw|131 17.2 5.5 1.9|serving (1 oz)=28;serving (4 oz)=113|
sr_17452|17452|r|Lamb, Australian, imported, fresh, seam fat, raw|459 15.7 44 0||
sr_18011|18011|r|Biscuits, plain or buttermilk, dry mix, prepared|335 7.3 12.1 48.4|serving (1 oz)=28|
sr_18105|18105|r|Coffeecake, creme-filled with chocolate frosting|331 5 10.8 53.8|serving (1 oz)=28;piece=90|
sr_18107|18107|r|Coffeecake, cinnamon with crumb topping, dry mix|436 4.8 12 77.7|serving (1 oz)=28;package=298|
sr_18201|18201|r|Cookies, peanut butter sandwich, special dietary|535 10 34 50.8|serving (1 oz)=28;cookie=10|
sr_18225|18225|r|Crackers, rye, sandwich-type with cheese filling|481 9.2 22.3 60.8|serving (.5 oz)=14;cracker, sandwich=7|
sr_18427|18427|r|Crackers, standard snack-type, regular, low salt|502 7.4 25.3 61|serving (.5 oz)=14;cup, bite size=62|
sr_18962|18962|r|Crackers, cream, LA MODERNA RIKIS CREAM CRACKERS|464 7.2 19.5 64.9|serving (10 crackers)=32;cracker=3|
sr_18997|18997|r|KELLOGG'S, EGGO, French Toaster Sticks, Cinnamon|250 4.8 6.9 42.6|serving (2 pieces)=90|
sr_18998|18998|r|KELLOGG'S, EGGO, French Toaster Sticks, Original|239 5.3 7 39.4|serving (2 pieces)=90|
sr_19868|19868|r|Sweeteners, tabletop, sucralose, SPLENDA packets|336 0 0 91.2|serving=1|
sr_19871|19871|r|Frozen novelties, No Sugar Added, FUDGSICLE pops|124 3.7 1.9 23.1|serving=84|
sr_19891|19891|r|Frozen novelties, No Sugar Added CREAMSICLE Pops|72 3.7 0.6 12.9|serving=44|
sr_19899|19899|r|Ice creams, regular, low carbohydrate, chocolate|237 3.8 12.7 26.8|individual=58|
sr_20095|20095|r|Pasta, fresh-refrigerated, spinach, as purchased|289 11.3 2.1 55.7|serving (4.5 oz)=128|
sr_20325|20325|r|Cornmeal, white, self-rising, degermed, enriched|355 8.4 1.7 74.8|cup=138|
sr_21007|21007|r|Fast foods, biscuit, with egg, cheese, and bacon|301 12 17.5 24.4|item=145|
sr_21013|21013|r|Fast foods, croissant, with egg, cheese, and ham|261 12.5 15 19|item=155|
sr_21273|21273|r|PIZZA HUT 12" Cheese Pizza, THIN 'N CRISPY Crust|303 15.3 14.1 28.6|slice=69;pizza=573|
sr_21274|21274|r|PIZZA HUT 12" Pepperoni Pizza, Hand-Tossed Crust|280 12.9 11.4 31.6|slice=96;pizza=744|
sr_21295|21295|r|PIZZA HUT 14" Cheese Pizza, THIN 'N CRISPY Crust|306 13.4 12.8 34.2|slice=79;pizza=641|
sr_21296|21296|r|PIZZA HUT 14" Pepperoni Pizza, Hand-Tossed Crust|291 12.2 12.6 32.1|slice=110;pizza=883|
sr_21377|21377|r|McDONALD'S Bacon Ranch Salad with Crispy Chicken|122 8.8 6.3 6.1|item=319|
sr_21405|21405|r|McDONALD'S, Premium Crispy Chicken Club Sandwich|250 15.4 11.8 22.6|item=254|
sr_21492|21492|r|DOMINO'S 14" Pepperoni Pizza, Crunchy Thin Crust|328 13.9 19.1 25.4|slice=79;pizza=563|
sr_21610|21610|r|School Lunch, chicken patty, whole grain breaded|246 17.6 13.9 12.5|patty=86|
sr_22119|22119|r|MORNINGSTAR FARMS Veggie Dog, frozen, unprepared|126 17.4 1.3 11.2|link=40|
sr_22902|22902|r|Pizza, meat topping, thick crust, frozen, cooked|274 11.8 11.5 30.8|slice=103|
sr_22942|22942|r|SPAGHETTIOS, SpaghettiOs A to Z's with Meatballs|95 4.4 2.8 12.7|cup=252|
sr_22985|22985|r|KASHI, Lemongrass Coconut Chicken, Frozen Entree|104 6.3 2.8 13.4|package=283|
sr_22991|22991|r|KASHI, STEAM MEAL, Sesame Chicken, Frozen Entree|110 6.1 3.5 15.7|package=269|
sr_27032|27032|r|CAMPBELL'S Red and White, Lentil Soup, condensed|111 6.4 0.8 19.1|serving (0.5 cup)=126;serving=126|
sr_28018|28018|r|KELLOGG'S, EGGO, NUTRI-GRAIN, Waffles, Blueberry|257 6.2 7.8 43.6|serving (2 waffles)=70|
sr_28019|28019|r|KELLOGG'S, EGGO, NUTRI-GRAIN, Waffles, Honey Oat|268 6.6 8.6 44.1|serving (2 waffles)=70|
sr_28110|28110|r|KEEBLER, Toast & Peanut Butter Sandwich Crackers|489 10.6 23.8 60.2|package=39|
sr_28134|28134|r|KEEBLER, TOASTEDS, Party Pack Cracker Assortment|483 6.5 23 64.4|serving (5 crackers)=16|
sr_28217|28217|r|MURRAY, SOUTHERN KITCHEN, Chocolate Chip Cookies|493 5.5 23.7 66.5|serving (2 cookies)=28|
sr_28227|28227|r|MURRAY, SUGAR FREE, Lemon Creme Sandwich Cookies|469 4.9 23.9 68.3|serving (3 cookies)=28|
sr_28244|28244|r|SUNSHINE, CHEEZ-IT, Italian Four Cheese Crackers|500 8.4 24.6 62.4|serving (25 crackers)=30|
sr_28282|28282|r|SUNSHINE, KRISPY, Soup & Oyster Crackers (large)|416 8.6 9.3 76.1|serving (16 crackers)=15|
sr_28302|28302|r|Cookies, graham crackers, plain or honey, lowfat|386 5.7 5.7 78|serving=35|
sr_28312|28312|r|Rolls, hamburger or hot dog, wheat/cracked wheat|269 11.7 3.6 47.3|roll=51|
sr_28377|28377|r|PEPPERIDGE FARM, 100% Whole Wheat Hamburger Buns|257 0 3.1 43.2|serving=51|
sr_32000|32000|r|Rice and vermicelli mix, beef flavor, unprepared|359 10.8 1.3 76|serving (0.333 cup)=61;tablespoon=9|
sr_35040|35040|r|Fish, herring eggs, Pacific, dry (Alaska Native)|312 60.4 6.6 2.8||
sr_35069|35069|r|Duck, scoter, white-winged, meat (Alaska Native)|84 20.2 0.4 0||
sr_35150|35150|r|Fish, salmon, coho (silver), raw (Alaska Native)|140 22.6 5.6 0||
sr_35151|35151|r|Fish, salmon, sockeye (red), raw (Alaska Native)|153 21.9 7.3 0||
sr_35180|35180|r|Steelhead trout, dried, flesh (Shoshone Bannock)|382 77.3 8.1 0||
sr_35188|35188|r|Fish, halibut, cooked, with skin (Alaska Native)|113 22.1 2.7 0||
sr_35197|35197|r|Lambsquarters, steamed (Northern Plains Indians)|48 4.1 0.2 7.5|cup=65|
sr_35199|35199|r|Prickly pears, broiled (Northern Plains Indians)|91 0.4 0.3 21.6|pad=8|
sr_35230|35230|r|Sea lion, Steller, meat with fat (Alaska Native)|242 22.1 14.7 5.6||
sr_36029|36029|r|DENNY'S, fish fillet, battered or breaded, fried|234 13.8 12.2 17.4|serving=201|
sr_36054|36054|r|OLIVE GARDEN, cheese ravioli with marinara sauce|159 7.4 5.6 19.6|serving, varied from=454|
sr_36416|36416|r|Restaurant, Latino, bunuelos (fried yeast bread)|462 8 26.2 48.6|piece=70|
sr_42171|42171|r|Salad dressing, french dressing, reduced calorie|227 0.4 13 27|tablespoon=16;cup=260|
sr_42190|42190|r|Pork sausage rice links, brown and serve, cooked|407 13.7 37.6 2.4|serving (2 links)=45;serving (3 links)=60|
sr_01188|01188|r|KRAFT CHEEZ WHIZ Pasteurized Process Cheese Sauce|276 12 21 9.2|serving (2 tablespoon)=33|
sr_01203|01203|r|Yogurt, fruit, lowfat, with low calorie sweetener|105 4.9 1.4 18.6|container=170;cup=245|
sr_04028|04028|r|Salad dressing, mayonnaise, imitation, milk cream|97 2.1 5.1 11.1|tablespoon=15;cup=240|
sr_04606|04606|r|Meat drippings (lard, beef tallow, mutton tallow)|889 0 98.6 0|tablespoon=13;serving (1 oz)=28|
sr_05053|05053|r|Chicken, broilers or fryers, back, meat only, raw|137 19.6 5.9 0|serving (0.5 back, bone and skin removed)=51|
sr_05088|05088|r|Chicken, broilers or fryers, neck, meat only, raw|154 17.6 8.8 0|neck, bone and skin removed=20|
sr_05105|05105|r|Chicken, broilers or fryers, wing, meat only, raw|126 22 3.5 0|wing, bone and skin removed=29|
sr_05112|05112|r|Chicken, roasting, meat and skin, cooked, roasted|223 24 13.4 0|serving (3 oz)=85|
sr_05170|05170|r|Turkey, skin from whole (light and dark), roasted|459 23.9 39.3 0.6|serving=85|
sr_05181|05181|r|Turkey from whole, light meat, meat and skin, raw|161 22 7.4 0.2|serving (3 oz)=85|
sr_05216|05216|r|Turkey, back, from whole bird, meat only, roasted|173 27.7 6 0|serving (3 oz)=85;back=911|
sr_05228|05228|r|Turkey, wing, from whole bird, meat only, roasted|147 30.1 2.1 0|serving (3 oz)=85;wing=213|
sr_05667|05667|r|Ground turkey, 93% lean, 7% fat, patties, broiled|207 25.9 11.5 0|serving (3 oz)=85|
sr_05693|05693|r|Chicken, broiler, rotisserie, BBQ, back meat only|212 21.9 13.9 0.3|serving (3 oz)=85;back=182|
sr_06044|06044|r|Soup, mushroom with beef stock, canned, condensed|68 2.5 3.2 7.4|serving (0.5 cup)=126;can=305|
sr_06119|06119|r|Gravy, chicken, canned or bottled, ready-to-serve|48 0.7 2.6 5.3|serving (0.25 cup)=57;cup=228|
sr_06143|06143|r|USDA Commodity, spaghetti sauce, meatless, canned|48 1.2 0.9 8.7||
sr_06414|06414|r|CAMPBELL'S CHUNKY Soups, Hearty Bean 'N' Ham Soup|74 4.5 0.8 12.2|cup=245|
sr_07932|07932|r|Chicken breast, fat-free, mesquite flavor, sliced|80 16.8 0.4 2.3|serving=42|
sr_07965|07965|r|Pork sausage, link/patty, reduced fat, unprepared|217 16.8 16.6 0.2|serving (3 oz)=85;package=343|
sr_08017|08017|r|Cereals ready-to-eat, GENERAL MILLS, COOKIE CRISP|380 5.2 4.4 84.5|serving (0.75 cup)=26|
sr_08018|08018|r|Cereals ready-to-eat, QUAKER, QUAKER CRUNCHY BRAN|331 6.4 4.1 83.7|serving (0.75 cup)=27|
sr_08050|08050|r|Cereals ready-to-eat, GENERAL MILLS, LUCKY CHARMS|380 7.7 5 80.9|serving (0.75 cup)=27|
sr_08146|08146|r|Cereals ready-to-eat, QUAKER, QUAKER Puffed Wheat|366 16.3 2.2 76.4|cup=15|
sr_08268|08268|r|Cereals ready-to-eat, GENERAL MILLS, FRANKENBERRY|386 5.5 4.3 85.4|cup=33|
sr_08409|08409|r|Cereals ready-to-eat, MALT-O-MEAL, Frosted Flakes|389 4.3 0.9 90.2|serving (0.75 cup)=31|
sr_08567|08567|r|Cereals ready-to-eat, KASHI 7 Whole Grain Nuggets|356 11.8 2.8 81|serving (0.5 cup)=58|
sr_08640|08640|r|Cereals, QUAKER, Instant Oatmeal Organic, Regular|367 16 6.3 67|packet=41|
sr_08657|08657|r|Cereals ready-to-eat, BARBARA'S PUFFINS, original|333 7.4 3.7 84|serving (0.75 cup)=27|
sr_09013|09013|r|Apples, dried, sulfured, stewed, with added sugar|83 0.2 0.1 20.7|cup=280|
sr_09127|09127|r|Grapefruit juice, pink or red, with added calcium|38 0.5 0.1 8.7|cup=240|
sr_09154|09154|r|Lemon juice, frozen, unsweetened, single strength|22 0.5 0.3 6.5|cup=244|
sr_09251|09251|r|Peach nectar, canned, without added ascorbic acid|54 0.3 0 13.9|cup=249|
sr_09267|09267|r|Pineapple, canned, water pack, solids and liquids|32 0.4 0.1 8.3|cup, crushed, sliced, or chunks=246;slice, or ring with liquid=47|
sr_09268|09268|r|Pineapple, canned, juice pack, solids and liquids|60 0.4 0.1 15.7|cup, crushed, sliced, or chunks=249;slice, or ring with liquid=47|
sr_09439|09439|r|USDA Commodity pears, canned, juice pack, drained|51 0.3 0.2 12.9||
sr_09513|09513|r|Fruit juice smoothie, ODWALLA, ORIGINAL SUPERFOOD|50 0.6 0.4 11.5|cup=227|
sr_09524|09524|r|Lemon juice from concentrate, bottled, REAL LEMON|17 0.5 0.1 5.7|tablespoon=15;teaspoon=5|
sr_10001|10001|r|Pork, fresh, carcass, separable lean and fat, raw|376 13.9 35.1 0|serving (1 oz)=28|
sr_10894|10894|r|Pork, cured, ham, separable fat, boneless, heated|507 8.8 51.6 2|serving (3 oz)=85|
sr_10976|10976|r|Pork, ground, 96% lean / 4% fat, cooked, crumbles|187 30.6 7.2 0|serving (3 oz)=85|
sr_10994|10994|r|Bacon, pre-sliced, reduced/low sodium, unprepared|407 12.5 39.3 0.8|slice=26;package=446|
sr_11009|11009|r|Artichokes, (globe or french), frozen, unprepared|38 2.6 0.4 7.8|serving (0.33 package)=84;package=255|
sr_11126|11126|r|Carrots, canned, regular pack, solids and liquids|23 0.6 0.1 5.4|serving (0.5 cup, slices)=123;can=454|
sr_11255|11255|r|Lotus root, cooked, boiled, drained, without salt|66 1.6 0.1 16|serving (0.5 cup)=60;serving (10 slices)=89|
sr_11310|11310|r|Peas, green, canned, seasoned, solids and liquids|50 3.1 0.3 9.3|cup=227;serving (0.5 cup)=114|
sr_11335|11335|r|Peppers, sweet, green, canned, solids and liquids|18 0.8 0.3 3.9|cup, halves=140|
sr_11453|11453|r|Soybeans, mature seeds, sprouted, cooked, steamed|81 8.5 4.5 6.5|cup=94|
sr_11459|11459|r|Spinach, canned, regular pack, solids and liquids|19 2.1 0.4 2.9|cup=234|
sr_11517|11517|r|Sweet potato, frozen, cooked, baked, without salt|100 1.7 0.1 23.4|cup, cubes=176|
sr_11657|11657|r|Potatoes, mashed, home-prepared, whole milk added|83 1.9 0.6 17.6|cup=210|
sr_11712|11712|r|Bamboo shoots, cooked, boiled, drained, with salt|11 1.5 0.2 1.5|cup=120;shoot=144|
sr_11781|11781|r|Cress, garden, cooked, boiled, drained, with salt|23 1.9 0.6 3.8|cup=135|
sr_11789|11789|r|Jute, potherb, cooked, boiled, drained, with salt|37 3.7 0.2 7.3|cup=87|
sr_11794|11794|r|Lambsquarters, cooked, boiled, drained, with salt|32 3.2 0.7 5|cup, chopped=180|
sr_11832|11832|r|Potatoes, boiled, cooked in skin, skin, with salt|78 2.9 0.1 17.2|skin=34|
sr_11844|11844|r|Potatoes, scalloped, home-prepared with margarine|88 2.9 3.7 10.8|cup=245|
sr_11891|11891|r|Turnip greens, cooked, boiled, drained, with salt|20 1.1 0.2 4.4|cup, chopped=144|
sr_11897|11897|r|Yam, cooked, boiled, drained, or baked, with salt|114 1.5 0.1 27|cup, cubes=136;serving (0.5 cup, cubes)=68|
sr_11899|11899|r|Yardlong bean, cooked, boiled, drained, with salt|47 2.5 0.1 9.2|cup, slices=104;pod=14|
sr_13323|13323|r|Beef, variety meats and by-products, kidneys, raw|99 17.4 3.1 0.3|serving (1 oz)=28;serving (4 oz)=113|
sr_14005|14005|r|Alcoholic beverage, beer, light, BUDWEISER SELECT|28 0.2 0 0.9|cup=236|
sr_14036|14036|r|Beverages, CYTOSPORT, Muscle Milk, ready-to-drink|49 5.9 2 2.1|cup=237|
sr_14054|14054|r|Beverages, almond milk, chocolate, ready-to-drink|50 0.6 1.3 9.4|cup=240|
sr_14087|14087|r|Beverages, V8 SPLASH Smoothies, Strawberry Banana|37 1.2 0 8.2|serving=245|
sr_14218|14218|r|Beverages, coffee, instant, decaffeinated, powder|351 11.6 0.2 76|teaspoon, rounded=2|
sr_14240|14240|r|Beverages, cranberry-apricot juice drink, bottled|64 0.2 0 16.2|cup=245|
sr_14327|14327|r|Beverages, orange and apricot juice drink, canned|51 0.3 0.1 12.7|cup=250|
sr_14370|14370|r|Beverages, tea, instant, lemon, sweetened, powder|401 0.1 0.7 98.6|serving=23;cup=182|
sr_14432|14432|r|Beverages, water, bottled, non-carbonated, DANNON|0 0 0 0|cup=237;bottle=331|
sr_14619|14619|r|Beverages, V8 SPLASH Juice Drinks, Tropical Blend|29 0 0 7.4|serving=243|
sr_15011|15011|r|Fish, catfish, channel, cooked, breaded and fried|229 18.1 13.3 8|fillet=87;serving (3 oz)=85|
sr_15225|15225|r|Fish, yellowtail, mixed species, cooked, dry heat|187 29.7 6.7 0|serving (0.5 fillet)=146;serving (3 oz)=85|
sr_15242|15242|r|Crustaceans, crayfish, mixed species, farmed, raw|72 14.9 1 0|serving (3 oz)=85;serving (8 crayfish)=27|
sr_15244|15244|r|Mollusks, oyster, eastern, wild, cooked, dry heat|79 8.9 2.7 4.2|serving (3 oz)=85;serving (6 medium)=59|
sr_16074|16074|r|Lima beans, thin seeded (baby), mature seeds, raw|335 20.6 0.9 62.8|cup=202|
sr_16211|16211|r|Vitasoy USA, Organic Nasoya Super Firm Cubed Tofu|118 12.4 6.3 2.8|serving (0.2 package)=79|
sr_16409|16409|r|Soybeans, mature seeds, cooked, boiled, with salt|172 18.2 9 8.4|cup=172|
sr_16427|16427|r|Tofu, raw, regular, prepared with calcium sulfate|76 8.1 4.8 1.9|serving (0.5 cup)=124;serving (0.25 block)=116|
sr_16502|16502|r|LOMA LINDA Low Fat Big Franks, canned, unprepared|154 23.1 4.7 4.9|link=51|
sr_16523|16523|r|WORTHINGTON Vegetarian Burger, canned, unprepared|124 18.6 2.9 6.2|serving (0.25 cup)=55|
sr_16590|16590|r|MORNINGSTAR FARMS BBQ Riblets, frozen, unprepared|150 11.4 2.3 24.6|sauce=142|
sr_17195|17195|r|Lamb, variety meats and by-products, kidneys, raw|97 15.7 3 0.8|serving (1 oz)=28;serving (4 oz)=113|
sr_17197|17197|r|Veal, variety meats and by-products, kidneys, raw|99 15.8 3.1 0.9|serving (1 oz)=28;serving (4 oz)=113|
sr_18078|18078|r|Bread, whole-wheat, prepared from recipe, toasted|305 9.2 5.9 56.4|serving (1 oz)=28;slice=42|
sr_18119|18119|r|Cake, pineapple upside-down, prepared from recipe|319 3.5 12.1 50.5|serving (1 oz)=28;piece=115|
sr_18188|18188|r|Cookies, peanut butter, refrigerated dough, baked|503 9.1 27.5 57.3|serving (1 oz)=28;cookie=12|
sr_18193|18193|r|Cookies, shortbread, commercially prepared, pecan|542 4.9 32.5 58.3|serving (1 oz)=28;cookie=14|
sr_18631|18631|r|PILLSBURY, Crusty French Loaf, refrigerated dough|243 8.6 2.9 46.4|serving=52|
sr_18940|18940|r|Muffin, blueberry, commercially prepared, low-fat|255 4.2 4.2 50.1|muffin, small=71;serving (1 oz)=28|
sr_18996|18996|r|KELLOGG'S, EGGO, Biscuit Scramblers, Egg & Cheese|254 8.8 7.6 38.3|bscuit=105|
sr_19195|19195|r|Puddings, rice, dry mix, prepared with whole milk|121 3.3 2.8 20.7|serving (0.5 cup)=128|
sr_19209|19209|r|Puddings, tapioca, dry mix, prepared with 2% milk|105 2.9 1.7 19.6|serving (0.5 cup)=128|
sr_19213|19213|r|Rennin, chocolate, dry mix, prepared with 2% milk|85 3.2 2.1 13.5||
sr_19217|19217|r|Frozen novelties, ice type, fruit, no sugar added|24 0.5 0.1 6.2|bar=51|
sr_19423|19423|r|Snacks, potato chips, fat-free, made with olestra|274 7.7 0.7 65|serving (1 oz)=28|
sr_19424|19424|r|Snacks, tortilla chips, nacho-flavor, reduced fat|445 8.7 15.2 71.6|serving (1 oz)=28;bag=170|
sr_19441|19441|r|Snacks, KELLOGG'S, NUTRI-GRAIN Cereal Bars, fruit|365 4.2 8.7 67.6||
sr_19856|19856|r|Frozen novelties, juice type, POPSICLE SCRIBBLERS|81 0 0.2 19.7|serving=33|
sr_19880|19880|r|Ice creams, BREYERS, No Sugar Added, Butter Pecan|180 4 10.3 21.3|serving=68|
sr_20025|20025|r|Cornmeal, yellow, self-rising, degermed, enriched|355 8.4 1.7 74.8|cup=138|
sr_20046|20046|r|Rice, white, long-grain, parboiled, enriched, dry|374 7.5 1 80.9|cup=185|
sr_20444|20444|r|Rice, white, long-grain, regular, raw, unenriched|365 7.1 0.7 80|cup=185|
sr_20510|20510|r|Noodles, egg, cooked, unenriched, with added salt|138 4.5 2.1 25.2|cup=160|
sr_21112|21112|r|Fast foods, hamburger; single, large patty; plain|311 16.5 16.7 23.2|sandwich=137|
sr_21404|21404|r|McDONALD'S, Premium Grilled Chicken Club Sandwich|221 17.2 8.1 19.9|item=223|
sr_21496|21496|r|PIZZA HUT 14" Sausage Pizza, THIN 'N CRISPY Crust|323 14 16.9 28.7|slice=92;pizza=737|
sr_22912|22912|r|Spaghetti, with meatballs in tomato sauce, canned|100 4.4 4.1 11.5|cup=246;can=411|
sr_22915|22915|r|Lasagna with meat & sauce, low-fat, frozen entree|101 6.8 2.2 13.5|package=309;serving (1 oz)=28|
sr_22994|22994|r|KASHI Spinach Artichoke Pasta, frozen, unprepared|103 5 3.4 15.1|entree=269|
sr_23507|23507|r|USDA Commodity, beef, patties (100%), frozen, raw|204 14.6 15.7 0|serving (3 oz)=85|
sr_25043|25043|r|Snacks, candy bits, yogurt covered with vitamin C|415 0 7.5 86.9|package=20|
sr_28000|28000|r|KELLOGG'S, EGGO, Mini Muffin Tops, Chocolate Chip|300 5.2 11.2 45|set=46|
sr_28059|28059|r|KEEBLER, CHIPS DELUXE, Peanut Butter Cups Cookies|519 6 28.9 60.8|serving (2 cookies)=32|
sr_28070|28070|r|KEEBLER, CLUB Crackers, Snack Sticks, Honey Wheat|471 6.5 21.3 66|serving (12 crackers)=29|
sr_28104|28104|r|KEEBLER, GRIPZ, Chocolate Chip Grahams, bite-size|433 7.4 12.9 75.6|pouch=25|
sr_28146|28146|r|KEEBLER, TOWN HOUSE, TOPPERS, Multigrain Crackers|462 7.6 18.5 68.4|serving (3 crackers)=14|
sr_28212|28212|r|MURRAY, COOKIE JAR CLASSICS, Coconut Bars Cookies|461 7.1 15.7 73.9|serving (6 cookies)=32|
sr_28265|28265|r|KEEBLER, Cheese & Peanut Butter Sandwich Crackers|492 10.8 24.5 59|package=39|
sr_28367|28367|r|SAGE VALLEY, Gluten Free Vanilla Sandwich Cookies|499 3.1 22.2 71.9|serving (3 cookies)=44|
sr_28392|28392|r|PEPPERIDGE FARM, Farmhouse 100% Whole Wheat Bread|269 0 4.8 46.1|serving=43|
sr_32006|32006|r|Taquitos, frozen, chicken and cheese, oven-heated|284 9.2 12.5 33.6|piece=42|
sr_35056|35056|r|Seal, bearded (Oogruk), meat, raw (Alaska Native)|110 26.7 0.4 0||
sr_35153|35153|r|Fish, salmon, king (chinook), raw (Alaska Native)|187 20.3 11.7 0||
sr_35201|35201|r|Prairie Turnips, boiled (Northern Plains Indians)|129 1.6 0.3 30|bulb=14|
sr_36010|36010|r|T.G.I. FRIDAY'S, chicken fingers, from kids' menu|330 18.1 20.8 17.7|piece=41;serving=141|
sr_36024|36024|r|CRACKER BARREL, chicken tenderloin platter, fried|293 18.1 15.5 20.3|serving=175|
sr_42140|42140|r|Salad dressing, italian dressing, reduced calorie|200 0.3 20 6.7|tablespoon=14;cup=216|
sr_42204|42204|r|Rice cake, cracker (include hain mini rice cakes)|392 7.1 4.3 81.1||
sr_43058|43058|r|Candies, hard, dietetic or low calorie (sorbitol)|394 0 0 98.6|piece=3|
sr_01242|01242|r|Ice cream sandwich, vanilla, light, no sugar added|200 5.7 2.9 42.9|serving=70|
sr_04545|04545|r|Oil, sunflower, linoleic, (partially hydrogenated)|884 0 100 0|tablespoon=14;cup=218|
sr_04635|04635|r|Salad dressing, thousand island dressing, fat-free|132 0.6 1.5 29.3|tablespoon=16;cup=256|
sr_05336|05336|r|USDA Commodity Chicken, canned, meat only, drained|162 27.5 5.7 0|cup, drained=135;can=142|
sr_05339|05339|r|Chicken, broiler, rotisserie, BBQ, wing, meat only|184 28.3 7.8 0.5|wing=51|
sr_05670|05670|r|Ground turkey, 85% lean, 15% fat, patties, broiled|249 25.9 16.2 0|serving (3 oz)=85|
sr_05704|05704|r|Turkey, whole, meat only, with added solution, raw|105 20.9 2.4 0.1|serving (3 oz)=85|
sr_05738|05738|r|Turkey, drumstick, from whole bird, meat only, raw|109 23.7 1.5 0.1|serving (3 oz)=85;drumstick=337|
sr_05741|05741|r|Turkey, thigh, from whole bird, meat only, roasted|165 27.7 6 0|serving (3 oz)=85;thigh=319|
sr_06022|06022|r|Soup, chicken rice, canned, chunky, ready-to-serve|53 5.1 1.3 5.4|cup=240;can=539|
sr_06030|06030|r|Soup, clam chowder, new england, canned, condensed|72 3.2 2.1 10.3|serving (0.5 cup)=126;can=303|
sr_06057|06057|r|CAMPBELL'S Red and White, Chicken Broth, condensed|16 0.8 0.8 0.8|serving=124|
sr_06072|06072|r|Soup, vegetable with beef broth, canned, condensed|66 2.4 1.6 10.7|serving (0.5 cup)=123;can=298|
sr_06097|06097|r|CAMPBELL'S Red and White, Beef Consomme, condensed|16 3.2 0 0.8|serving=124|
sr_06315|06315|r|Soup, HEALTHY CHOICE Chicken and Rice Soup, canned|37 2.5 0.6 5.7|serving=240|
sr_06316|06316|r|Soup, HEALTHY CHOICE Garden Vegetable Soup, canned|51 2.1 0.2 10|serving=246|
sr_06327|06327|r|Gravy, FRANCO-AMERICAN, beef, slow roast, fat free|34 1.7 0 5.1|serving (0.25 cup)=59|
sr_06379|06379|r|CAMPBELL'S Red and White, Tomato Bisque, condensed|103 1.6 2.8 18.3|serving=126|
sr_06962|06962|r|Sauce, chili, peppers, hot, immature green, canned|20 0.7 0.1 5|tablespoon=15;cup=245|
sr_06981|06981|r|Soup, bouillon cubes and granules, low sodium, dry|438 16.7 13.9 64.9|teaspoon=3;cube=4|
sr_07207|07207|r|OSCAR MAYER, Braunschweiger Liver Sausage (sliced)|331 14.3 29.4 2.6|serving (3 oz)=85;serving=28|
sr_07953|07953|r|Pork sausage, link/patty, fully cooked, microwaved|438 15.1 41.7 0.6|patty=30;link=21|
sr_08068|08068|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S CORN POPS|387 4.8 1.3 89.7|cup=30|
sr_08194|08194|r|Cereals ready-to-eat, GENERAL MILLS, REESE'S PUFFS|413 6.8 11.1 75.6|serving (0.75 cup)=29|
sr_08221|08221|r|Cereals, QUAKER, Instant Grits, Butter flavor, dry|369 8.1 5.6 74.8|packet=28|
sr_08270|08270|r|Cereals ready-to-eat, GENERAL MILLS, COUNT CHOCULA|383 5.4 4.7 84.5|serving (0.75 cup)=27|
sr_08316|08316|r|Cereals, QUAKER, hominy grits, white, regular, dry|361 8.8 1.6 79.2|serving (0.25 cup)=41|
sr_08346|08346|r|Cereals ready-to-eat, MALT-O-MEAL, COLOSSAL CRUNCH|401 3.6 5.3 81.6|serving (0.75 cup)=30|
sr_08349|08349|r|Cereals ready-to-eat, MALT-O-MEAL, TOOTIE FRUITIES|391 4.7 3.2 85.9|cup=32|
sr_08488|08488|r|Cereals, MALT-O-MEAL, Farina Hot Wheat Cereal, dry|365 10.5 0.5 77.2|serving (3 tablespoon)=35|
sr_08595|08595|r|Cereals ready-to-eat, GENERAL MILLS, Cinnamon CHEX|403 5 6.6 82.4|serving (0.75 cup)=30|
sr_09008|09008|r|Apples, canned, sweetened, sliced, drained, heated|67 0.2 0.4 16.8|cup, slices=204|
sr_09091|09091|r|Figs, canned, light syrup pack, solids and liquids|69 0.4 0.1 18|cup=252;fig, with liquid=28|
sr_09092|09092|r|Figs, canned, heavy syrup pack, solids and liquids|88 0.4 0.1 22.9|cup=259;fig, with liquid=28|
sr_09111|09111|r|Grapefruit, raw, pink and red and white, all areas|32 0.6 0.1 8.1|cup, sections with juice=230;serving (0.5 large)=166|
sr_09219|09219|r|Tangerines, (mandarin oranges), canned, juice pack|37 0.6 0 9.6|cup=249|
sr_09248|09248|r|Peaches, dried, sulfured, stewed, with added sugar|103 1.1 0.2 26.6|cup=270|
sr_09292|09292|r|Plums, dried (prunes), stewed, without added sugar|107 1 0.2 28.1|cup, pitted=248|
sr_09440|09440|r|USDA Commodity pears, canned, light syrup, drained|62 0.3 0.2 16.2||
sr_09514|09514|r|Fruit juice smoothie, BOLTHOUSE FARMS, BERRY BOOST|46 0.6 0 10.9|cup=252|
sr_10024|10024|r|Pork, fresh, loin, whole, separable lean only, raw|143 21.4 5.7 0|serving (3 oz)=85|
sr_10192|10192|r|Pork, fresh, backribs, separable lean and fat, raw|224 19.1 16.3 0|serving (3 oz)=85|
sr_10855|10855|r|HORMEL ALWAYS TENDER, Center Cut Chops, Fresh Pork|167 18.7 9.6 0.8|serving (1 oz)=28;serving=112|
sr_10974|10974|r|Pork, ground, 72% lean / 28% fat, cooked, crumbles|393 22.8 32.9 1.4|serving (4 oz)=113|
sr_10975|10975|r|Pork, ground, 84% lean / 16% fat, cooked, crumbles|289 26.7 20 0.6|serving (3 oz)=85|
sr_11060|11060|r|Beans, snap, green, frozen, all styles, unprepared|39 1.8 0.2 7.5|cup=121;package=284|
sr_11062|11062|r|Beans, snap, green, frozen, all styles, microwaved|40 2 0.4 7|cup=111|
sr_11087|11087|r|Beet greens, cooked, boiled, drained, without salt|27 2.6 0.2 5.5|cup=144;serving (0.5 cup)=72|
sr_11305|11305|r|Peas, green, cooked, boiled, drained, without salt|84 5.4 0.2 15.6|cup=160|
sr_11337|11337|r|Peppers, sweet, green, frozen, chopped, unprepared|20 1.1 0.2 4.5|serving (0.33 package)=95;package=284|
sr_11483|11483|r|Squash, winter, acorn, cooked, baked, without salt|56 1.1 0.1 14.6|cup, cubes=205|
sr_11506|11506|r|Sweet potato leaves, cooked, steamed, without salt|41 2.2 0.3 7.4|cup=64|
sr_11547|11547|r|Tomato products, canned, puree, without salt added|38 1.7 0.2 9|cup=250;can=822|
sr_11624|11624|r|Leeks, (bulb and lower-leaf portion), freeze-dried|321 15.2 2.1 74.7|serving (0.25 cup)=1|
sr_11753|11753|r|Cabbage, savoy, cooked, boiled, drained, with salt|24 1.8 0.1 5.4|cup, shredded=145|
sr_11758|11758|r|Carrots, canned, no salt added, solids and liquids|23 0.6 0.1 5.4|serving (0.5 cup, slices)=123;can=454|
sr_11766|11766|r|Chayote, fruit, cooked, boiled, drained, with salt|22 0.6 0.5 4.5|cup=160|
sr_11787|11787|r|Drumstick pods, cooked, boiled, drained, with salt|36 2.1 0.2 8.2|cup, slices=118|
sr_11799|11799|r|Mustard greens, cooked, boiled, drained, with salt|26 2.6 0.5 4.5|cup, chopped=140|
sr_11813|11813|r|Peas, green, canned, no salt added, drained solids|69 4.4 0.4 12.6|serving (0.5 cup)=85;can=313|
sr_11831|11831|r|Potatoes, boiled, cooked in skin, flesh, with salt|87 1.9 0.1 20.1|serving (0.5 cup)=78;potato=136|
sr_11848|11848|r|Pumpkin leaves, cooked, boiled, drained, with salt|21 2.7 0.2 3.4|cup=71|
sr_11855|11855|r|Spinach, canned, no salt added, solids and liquids|19 2.1 0.4 2.9|cup=234|
sr_11938|11938|r|Mushroom, white, exposed to ultraviolet light, raw|22 3.1 0.3 3.3|cup, pieces or slices=70;cup, whole=96|
sr_12086|12086|r|Nuts, cashew nuts, oil roasted, without salt added|580 16.8 47.8 29.9|cup, whole=129;cup, halves and pieces=129|
sr_12632|12632|r|Nuts, macadamia nuts, dry roasted, with salt added|716 7.8 76.1 12.8|cup, whole or halves=132;serving (1 oz)=28|
sr_13001|13001|r|Beef, carcass, separable lean and fat, choice, raw|291 17.3 24.1 0|serving (1 oz)=28|
sr_13002|13002|r|Beef, carcass, separable lean and fat, select, raw|278 17.5 22.6 0|serving (1 oz)=28|
sr_13331|13331|r|Beef, variety meats and by-products, pancreas, raw|235 15.7 18.6 0|serving (1 oz)=28;serving (4 oz)=113|
sr_14010|14010|r|Alcoholic beverage, daiquiri, prepared-from-recipe|186 0.1 0.1 6.9|cup=242;cocktail=60|
sr_14076|14076|r|Beverages, ICELANDIC, Glacial Natural spring water|0 0 0 0|serving=100|
sr_14103|14103|r|Alcoholic Beverage, wine, table, red, Petite Sirah|85 0.1 0 2.7|cup=236;serving=147|
sr_14117|14117|r|Alcoholic beverage, wine, table, white, Fume Blanc|82 0.1 0 2.3|cup=234;serving=147|
sr_14160|14160|r|Alcoholic beverage, wine, table, white, Chardonnay|84 0.1 0 2.2|cup=234;serving=147|
sr_14211|14211|r|Beverages, tea, black, ready-to-drink, lemon, diet|1 0 0 0.2|cup=265|
sr_14233|14233|r|Beverages, OCEAN SPRAY, Cran Raspberry Juice Drink|49 0.3 0 12|cup=248|
sr_14261|14261|r|Beverages, tea, green, ready to drink, unsweetened|0 0 0 0|cup=237|
sr_14279|14279|r|Beverages, tea, black, ready-to-drink, peach, diet|1 0 0 0.3|cup=268|
sr_14618|14618|r|Beverages, V8 SPLASH Juice Drinks, Strawberry Kiwi|29 0 0 7.4|serving=243|
sr_15021|15021|r|Fish, croaker, Atlantic, cooked, breaded and fried|221 18.2 12.7 7.5|fillet=87;serving (3 oz)=85|
sr_15126|15126|r|Fish, tuna, white, canned in water, drained solids|128 23.6 3 0|serving (3 oz)=85;can=172|
sr_15137|15137|r|Crustaceans, crab, alaska king, cooked, moist heat|97 19.4 1.5 0|leg=134;serving (3 oz)=85|
sr_15266|15266|r|Fish, pollock, Alaska, raw (not previously frozen)|70 17.2 0.2 0|serving (3 oz)=85|
sr_15269|15269|r|Fish, cod, Pacific, cooked (not previously frozen)|84 20.4 0.3 0|serving (3 oz)=85|
sr_16077|16077|r|Lupins, mature seeds, cooked, boiled, without salt|119 15.6 2.9 9.9|cup=166|
sr_16379|16379|r|Mothbeans, mature seeds, cooked, boiled, with salt|117 7.8 0.6 21|cup=177|
sr_16403|16403|r|Refried beans, canned, traditional, reduced sodium|89 5 2 13.6|cup=238;tablespoon=16|
sr_16515|16515|r|WORTHINGTON Low Fat Veja-Links, canned, unprepared|123 15.8 4.8 4.3|link=31|
sr_16516|16516|r|WORTHINGTON Multigrain Cutlets, canned, unprepared|117 23.3 1.5 7.3|serving (2 slices)=92|
sr_16521|16521|r|WORTHINGTON Vegetable Skallops, canned, unprepared|109 19.9 1.2 4.6|serving (0.5 cup)=85|
sr_16533|16533|r|WORTHINGTON Smoked Turkey Roll, frozen, unprepared|251 18.5 16.1 7.9|slice=55|
sr_16557|16557|r|MORNINGSTAR FARMS Chik Patties, frozen, unprepared|197 11.8 7 22.9|patty=71|
sr_17094|17094|r|Veal, leg (top round), separable lean and fat, raw|117 21 3.1 0|serving (1 oz)=28|
sr_17111|17111|r|Veal, rib, separable lean and fat, cooked, braised|251 32.4 12.5 0|serving (3 oz)=85|
sr_17112|17112|r|Veal, rib, separable lean and fat, cooked, roasted|228 24 14 0|serving (3 oz)=85|
sr_17210|17210|r|Lamb, variety meats and by-products, pancreas, raw|152 14.8 9.8 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17212|17212|r|Veal, variety meats and by-products, pancreas, raw|182 15 13.1 0|serving (1 oz)=28;serving (4 oz)=113|
sr_17353|17353|r|Lamb, Australian, ground, 85% lean / 15% fat, raw|255 17.1 20.7 0|serving=113|
sr_17356|17356|r|Lamb, New Zealand, imported, subcutaneous fat, raw|703 3.9 76.2 0.6||
sr_18036|18036|r|Bread, multi-grain, toasted (includes whole-grain)|288 14.5 4.6 47.1|serving (1 oz)=28;slice, regular=24|
sr_18139|18139|r|Cake, white, prepared from recipe without frosting|357 5.4 12.4 57.2|piece=74;cake=887|
sr_18156|18156|r|Cookies, fudge, cake-type (includes trolley cakes)|349 5 3.7 78.3|serving (1 oz)=28;cookie=21|
sr_18164|18164|r|Cookies, chocolate chip, refrigerated dough, baked|492 4.9 22.6 68.2|serving (1 oz)=28;cookie, medium=12|
sr_18179|18179|r|Cookies, oatmeal, commercially prepared, soft-type|409 6.1 14.7 65.7|serving (1 oz)=28;cookie=15|
sr_18221|18221|r|Crackers, melba toast, rye (includes pumpernickel)|389 11.6 3.4 77.3|serving (.5 oz)=14;toast=5|
sr_18251|18251|r|Doughnuts, cake-type, chocolate, sugared or glazed|417 4.5 19.9 57.4|serving (1 oz)=28;doughnut=60|
sr_18303|18303|r|Pie, banana cream, prepared from mix, no-bake type|251 3.4 12.9 31.6|serving (1 oz)=28;piece=92|
sr_18333|18333|r|Pie crust, standard-type, dry mix, prepared, baked|501 6.7 30.4 50.4|piece=20;crust, single=160|
sr_18421|18421|r|Cookies, butter, commercially prepared, unenriched|467 6.1 18.8 68.9|serving (1 oz)=28;cookie=5|
sr_18423|18423|r|Cookies, ladyfingers, without lemon juice and rind|363 10.6 9.1 59.7|serving (1 oz)=28;anisette sponge=13|
sr_18522|18522|r|ARCHWAY Home Style Cookies, Chocolate Chip Ice Box|497 4.3 24.4 65|serving=24|
sr_18539|18539|r|ARCHWAY Home Style Cookies, Old Fashioned Molasses|406 4.3 11.8 70.6|serving=26|
sr_18933|18933|r|Waffle, buttermilk, frozen, ready-to-heat, toasted|309 7.4 9.5 48.4|serving (1 oz)=28;waffle, round=33|
sr_19105|19105|r|Candies, NESTLE, GOOBERS Chocolate Covered Peanuts|512 9.7 34 53|package=39;serving=41|
sr_19168|19168|r|Desserts, egg custard, baked, prepared-from-recipe|104 5 4.6 11|serving (0.5 cup)=141|
sr_19223|19223|r|Rennin, vanilla, dry mix, prepared with whole milk|89 3 3.1 12.2||
sr_19326|19326|r|Candies, MARS SNACKFOOD US, COCOAVIA Chocolate Bar|539 5.8 29.3 63|serving=22|
sr_19705|19705|r|Puddings, banana, dry mix, instant, with added oil|386 0 4.4 89|package=99;portion, amount to make=25|
sr_19706|19706|r|Puddings, banana, dry mix, regular, with added oil|387 0 5 88.4|package=88;portion, amount to make=22|
sr_21012|21012|r|Fast foods, croissant, with egg, cheese, and bacon|312 12.6 20 20.8|item=128|
sr_21261|21261|r|TACO BELL, Soft Taco with beef, cheese and lettuce|206 9.3 9.8 20.2|each, taco=102|
sr_21376|21376|r|McDONALD'S, Bacon Ranch Salad with Grilled Chicken|81 10.3 3.1 3.6|item=305|
sr_21384|21384|r|BURGER KING, CROISSAN'WICH with Sausage and Cheese|376 13.7 25.5 23|item=131|
sr_21499|21499|r|KASHI Pizza, Roasted Vegetable, frozen, unprepared|224 12.5 8.4 24.5|serving (0.33 pizza)=116|
sr_21611|21611|r|School Lunch, chicken nuggets, whole grain breaded|270 15.7 12.9 22.9|serving (5 pieces)=88|
sr_22537|22537|r|HOT POCKETS Ham 'N Cheese Stuffed Sandwich, frozen|241 9.2 9.1 30.6|serving=127|
sr_23436|23436|r|Beef, New Zealand, imported, subcutaneous fat, raw|685 8.5 72.4 0|serving (4 oz)=113|
sr_23506|23506|r|USDA Commodity, beef patties with VPP, frozen, raw|225 15.2 16.5 3.8|serving=85|
sr_25052|25052|r|Snacks, granola bar, QUAKER, chewy, 90 Calorie Bar|408 4.2 8.3 79.2|bar=24|
sr_28013|28013|r|KELLOGG'S, EGGO, FIBERPLUS Waffles, Chocolate Chip|259 4.3 10.5 44.4|serving (2 waffles)=70|
sr_28026|28026|r|KELLOGG'S, EGGO, Thick & Fluffy, Waffles, Original|295 6.5 13.6 37.4|waffle=55|
sr_28056|28056|r|KEEBLER, CHIPS DELUXE, Mini Chocolate Chip Cookies|498 5.2 23.1 68|pouch=34|
sr_28082|28082|r|KEEBLER, FUDGE SHOPPE, Peanut Creme Filled Cookies|537 7.2 31.1 57.6|serving (2 cookies)=30|
sr_28083|28083|r|KEEBLER, FUDGE SHOPPE, Triple Fudge Filled Cookies|533 3.6 29.4 64.2|serving (2 cookies)=31|
sr_28084|28084|r|KEEBLER, FUDGE SHOPPE, Fudge-Dipped Ice Cream Cups|485 6 18.8 73.1|cup=8|
sr_28094|28094|r|KEEBLER, FUDGE SHOPPE, Jumbo Fudge Sticks, Vanilla|530 2.4 27.3 68.6|cookie=31|
sr_28097|28097|r|KEEBLER, FUDGE SHOPPE, Merry Mint Patties, Holiday|528 2.9 27.7 66.7|serving (2 cookies)=26|
sr_28100|28100|r|KEEBLER, FUDGE SHOPPE, Fudge Sticks, Peanut Butter|544 6.8 31.4 60|serving (3 cookies)=29|
sr_28145|28145|r|KEEBLER, TOWN HOUSE, TOPPERS, Garlic Herb Crackers|483 6.4 19 71.6|serving (3 crackers)=14|
sr_28192|28192|r|KELLOGG'S, POP-TARTS, Gingerbread Toaster Pastries|393 4.1 10.5 70.8|pastry=50;package=100|
sr_28221|28221|r|MURRAY, SUGAR FREE, Chocolate Chip & Pecan Cookies|497 6 31.4 58.6|serving (3 cookies)=32|
sr_28228|28228|r|MURRAY, SUGAR FREE, Vanilla Creme Sandwich Cookies|467 4.9 23.1 70|serving (3 cookies)=28|
sr_28345|28345|r|Crackers, gluten-free, multi-seeded and multigrain|453 11.3 15.8 66.3|serving (3 crackers)=6|
sr_32017|32017|r|Pasta mix, Italian four cheese lasagna, unprepared|355 12.5 2.7 70.3|package=117;packet=42|
sr_32028|32028|r|Turnover, filled with egg, meat and cheese, frozen|228 7.9 12.6 20.7|piece, turnover=127|
sr_35041|35041|r|Fish, herring eggs, Pacific, plain (Alaska Native)|74 9.6 1.9 4.5||
sr_35068|35068|r|Fish, salmon, king, chinook, liver (Alaska Native)|156 16.6 8 4.3||
sr_36404|36404|r|Restaurant, Latino, arroz con leche (rice pudding)|146 3.2 3.7 24.9|serving=283;cup=253|
sr_42196|42196|r|Candies, MARS SNACKFOOD US, MILKY WAY Midnight Bar|443 3.2 17.5 71.2|serving=50;bar, fun size=19|
sr_43158|43158|r|Sweeteners, tabletop, saccharin (sodium saccharin)|360 0.9 0 89.1|serving=1|
sr_43326|43326|r|Pork, cured, ham, low sodium, lean and fat, cooked|172 22.3 8.3 0.3|serving (1 oz)=28|
sr_01120|01120|r|Yogurt, fruit, low fat, 9 grams protein per 8 ounce|99 4 1.2 18.6|container=170|
sr_01223|01223|r|Protein supplement, milk based, Muscle Milk, powder|411 45.7 17.1 18.5|tablespoon=11|
sr_01264|01264|r|Ice cream bar, stick or nugget, with crunch coating|358 2.1 25.3 37.1|serving (26 pieces)=95|
sr_04018|04018|r|Salad dressing, mayonnaise type, regular, with salt|250 0.7 21.6 14.8|tablespoon=15;cup=235|
sr_04556|04556|r|Shortening frying (heavy duty), palm (hydrogenated)|884 0 100 0|tablespoon=13;cup=205|
sr_04631|04631|r|Margarine-like, vegetable oil spread, fat-free, tub|44 0.1 3 4.3|tablespoon=15;cup=233|
sr_05000|05000|r|Chicken, broiler, rotisserie, BBQ, breast meat only|144 28 3.6 0|serving (3 oz)=85;breast=384|
sr_05021|05021|r|Chicken, broilers or fryers, giblets, cooked, fried|277 32.5 13.5 4.4|cup, chopped or diced=145|
sr_05220|05220|r|Turkey, breast, from whole bird, meat only, roasted|147 30.1 2.1 0|serving (3 oz)=85;breast=1413|
sr_05326|05326|r|Chicken breast tenders, breaded, cooked, microwaved|252 16.4 12.9 17.6|piece=15;serving (4 pieces)=62|
sr_05334|05334|r|Chicken, broiler, rotisserie, BBQ, thigh, meat only|193 24.1 10.7 0|thigh=95|
sr_05736|05736|r|Turkey, retail parts, drumstick, meat and skin, raw|141 20 6.8 0|serving (3 oz)=85;drumstick=356|
sr_06008|06008|r|Soup, beef broth or bouillon canned, ready-to-serve|7 1.1 0.2 0|cup=240;can=435|
sr_06361|06361|r|CAMPBELL'S Red and White, Green Pea Soup, condensed|141 7 2.3 21.9|serving=128|
sr_06374|06374|r|CAMPBELL'S Red and White, Vegetable Soup, condensed|79 3.2 0.4 16.7|serving=126|
sr_06481|06481|r|Soup, chicken broth cubes, dry, prepared with water|5 0.4 0.1 0.6|cup=243;cube=182|
sr_06487|06487|r|CAMPBELL'S Low Sodium Soups, Cream of Mushroom Soup|54 1 2.7 6.4|serving=298|
sr_06528|06528|r|Soup, chicken noodle, dry, mix, prepared with water|23 0.8 0.6 3.7|cup=245|
sr_06529|06529|r|CAMPBELL'S Homestyle Light New England Clam Chowder|49 2.5 1.6 6.1|cup=245|
sr_06594|06594|r|CAMPBELL'S Soup on the Go, New England Clam Chowder|52 0.7 3.6 4.3|container=305|
sr_06629|06629|r|Sauce, pesto, CLASSICO, basil pesto, ready-to-serve|372 4.2 36.4 6.9|serving (0.25 cup)=62|
sr_07917|07917|r|Sausage, pork and beef, with cheddar cheese, smoked|296 12.9 25.8 2.1|serving (12 oz)=77|
sr_08035|08035|r|Cereals ready-to-eat, GENERAL MILLS, GOLDEN GRAHAMS|374 5.3 3.2 85.1|serving (0.75 cup)=31|
sr_08057|08057|r|Cereals ready-to-eat, GENERAL MILLS, Honey Nut CHEX|375 6.3 2 86.7|serving (0.75 cup)=32|
sr_08058|08058|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S PRODUCT 19|374 8.5 1.3 84.3|cup=30|
sr_08290|08290|r|Cereals ready-to-eat, HEALTH VALLEY, FIBER 7 Flakes|353 14.4 1.4 78.2|serving (0.75 cup)=31|
sr_08370|08370|r|Cereals ready-to-eat, GENERAL MILLS, RICE CRUNCHINS|381 4.8 2.4 81|bowl=21|
sr_08417|08417|r|Cereals, QUAKER, Instant Oatmeal, Banana Bread, dry|368 9 4.9 75.7|packet=41|
sr_08495|08495|r|Cereals ready-to-eat, MALT-O-MEAL, Cocoa DYNO-BITES|397 4.2 3.4 87.9|serving (0.75 cup)=29|
sr_08594|08594|r|Cereals ready-to-eat, GENERAL MILLS, Chocolate CHEX|412 4.8 8.4 81.1|serving (0.75 cup)=32|
sr_08684|08684|r|Cereals ready-to-eat, CASCADIAN FARM, Honey Nut O's|371 8.3 3.3 83.1|cup=30|
sr_09010|09010|r|Apples, dehydrated (low moisture), sulfured, stewed|74 0.3 0.1 19.9|cup=193|
sr_09034|09034|r|Apricots, dried, sulfured, stewed, with added sugar|113 1.2 0.2 29.3|cup, halves=270|
sr_09036|09036|r|Apricot nectar, canned, without added ascorbic acid|56 0.4 0.1 14.4|cup=251|
sr_09256|09256|r|Pears, canned, light syrup pack, solids and liquids|57 0.2 0 15.2|cup, halves=251;half, with liquid=76|
sr_09257|09257|r|Pears, canned, heavy syrup pack, solids and liquids|74 0.2 0.1 19.2|cup=266;half, with liquid=76|
sr_09260|09260|r|Pears, dried, sulfured, stewed, without added sugar|127 0.9 0.3 33.8|cup, halves=255|
sr_10088|10088|r|Pork, fresh, spareribs, separable lean and fat, raw|277 15.5 23.4 0|serving (3 oz)=85|
sr_10895|10895|r|Pork, cured, ham, separable fat, boneless, unheated|515 7.5 53 1.9|serving (4 oz)=117|
sr_10980|10980|r|Pork loin, fresh, backribs, bone-in, raw, lean only|172 20.9 9.8 0|serving (4 oz)=114;ribs=1071|
sr_11013|11013|r|Asparagus, canned, regular pack, solids and liquids|15 1.8 0.2 2.5|serving (0.5 cup)=122;can=411|
sr_11105|11105|r|Burdock root, cooked, boiled, drained, without salt|88 2.1 0.1 21.2|cup=125;root=166|
sr_11113|11113|r|Cabbage, red, cooked, boiled, drained, without salt|29 1.5 0.1 6.9|leaf=22;serving (0.5 cup, shredded)=75|
sr_11236|11236|r|Kale, frozen, cooked, boiled, drained, without salt|30 2.8 0.5 5.2|cup, chopped=130;serving (0.5 cup, chopped or diced)=65|
sr_11249|11249|r|Lentils, sprouted, cooked, stir-fried, without salt|101 8.8 0.5 21.3||
sr_11259|11259|r|Mountain yam, hawaii, cooked, steamed, without salt|82 1.7 0.1 20|cup, cubes=145|
sr_11281|11281|r|Okra, frozen, cooked, boiled, drained, without salt|29 1.6 0.2 6.4|serving (0.5 cup, slices)=92|
sr_11295|11295|r|Onion rings, breaded, par fried, frozen, unprepared|258 3.2 14.1 30.5|serving (6 rings)=85;package=454|
sr_11559|11559|r|Tomato products, canned, sauce, with tomato tidbits|32 1.3 0.4 7.1|cup=244;can=425|
sr_11623|11623|r|Kale, scotch, cooked, boiled, drained, without salt|28 1.9 0.4 5.6|cup, chopped=130|
sr_11700|11700|r|Amaranth leaves, cooked, boiled, drained, with salt|21 2.1 0.2 4.1|cup=132|
sr_11730|11730|r|Beans, snap, yellow, frozen, all styles, unprepared|33 1.8 0.2 7.6|cup=121;package=284|
sr_11751|11751|r|Cabbage, common, cooked, boiled, drained, with salt|23 1.3 0.1 5.5|serving (0.5 cup, shredded)=75;head=1262|
sr_11760|11760|r|Carrots, frozen, cooked, boiled, drained, with salt|37 0.6 0.7 7.7|cup, slices=146|
sr_11853|11853|r|Soybeans, green, cooked, boiled, drained, with salt|141 12.4 6.4 11.1|cup=180|
sr_11866|11866|r|Squash, winter, butternut, cooked, baked, with salt|40 0.9 0.1 10.5|cup, cubes=205|
sr_11890|11890|r|Turnips, frozen, cooked, boiled, drained, with salt|21 1.5 0.2 3.7|cup=156|
sr_14138|14138|r|Alcoholic beverage, wine, table, white, Pinot Blanc|81 0.1 0 1.9|cup=234;serving=147|
sr_14341|14341|r|Beverages, pineapple and orange juice drink, canned|50 1.3 0 11.8|cup=250|
sr_14353|14353|r|Beverages, tea, instant, decaffeinated, unsweetened|315 20.2 0 58.7|serving=1|
sr_14356|14356|r|Beverages, tea, instant, decaffeinated, lemon, diet|338 3.3 0.6 85.4|serving (2 teaspoon)=2|
sr_14607|14607|r|Beverages, V8 SPLASH Juice Drinks, Diet Berry Blend|4 0 0 1.2|cup=243|
sr_14615|14615|r|Beverages, V8 SPLASH Juice Drinks, Orange Pineapple|29 0 0 7.4|serving=243|
sr_14644|14644|r|Beverages, PEPSICO QUAKER, Gatorade G2, low calorie|8 0.1 0 1.9|cup=237|
sr_15169|15169|r|Mollusks, oyster, eastern, wild, cooked, moist heat|102 11.4 3.4 5.5|serving (3 oz)=85;serving (6 medium)=42|
sr_15246|15246|r|Mollusks, oyster, eastern, farmed, cooked, dry heat|79 7 2.1 7.3|serving (3 oz)=85;serving (6 medium)=59|
sr_16381|16381|r|Mung beans, mature seeds, cooked, boiled, with salt|105 7 0.4 19.2|cup=202|
sr_16555|16555|r|MORNINGSTAR FARMS Buffalo Wings, frozen, unprepared|232 14.1 11 22.6|serving (5 Wings)=85|
sr_16561|16561|r|MORNINGSTAR FARMS Corn Dog Mini, frozen, unprepared|219 13.2 4.7 32.6|serving (4 pieces)=76|
sr_17105|17105|r|Veal, loin, separable lean and fat, cooked, braised|284 30.2 17.2 0|serving (3 oz)=85|
sr_17106|17106|r|Veal, loin, separable lean and fat, cooked, roasted|217 24.8 12.3 0|serving (3 oz)=85|
sr_17138|17138|r|Veal, sirloin, separable lean only, cooked, braised|204 34 6.5 0|serving (3 oz)=85|
sr_17139|17139|r|Veal, sirloin, separable lean only, cooked, roasted|168 26.3 6.2 0|serving (3 oz)=85|
sr_17355|17355|r|Lamb, New Zealand, imported, Intermuscular fat, raw|640 4.6 68.5 1.3||
sr_17451|17451|r|Lamb, Australian, imported, fresh, seam fat, cooked|554 13.8 54.7 1.6||
sr_18016|18016|r|Biscuits, plain or buttermilk, prepared from recipe|353 7 16.3 44.6|serving (1 oz)=28;biscuit=101|
sr_18126|18126|r|Cake, shortcake, biscuit-type, prepared from recipe|346 6.1 14.2 48.5|serving (1 oz)=28|
sr_18146|18146|r|Cake, yellow, prepared from recipe without frosting|361 5.3 14.6 53|piece=68;cake=817|
sr_18314|18314|r|Pie, coconut cream, prepared from mix, no-bake type|276 2.8 17.6 28.5|serving (1 oz)=28;piece=94|
sr_18443|18443|r|Pie, apple, commercially prepared, unenriched flour|237 1.9 11 34|serving (1 oz)=28;piece=125|
sr_18507|18507|r|KELLOGG'S EGGO Lowfat Blueberry Nutri-Grain Waffles|208 6 2.8 42.7|waffle, round=35;serving=70|
sr_18927|18927|r|Crackers, cheese, sandwich-type with cheese filling|490 8.9 24.4 58.8|serving (6 cracker)=39;sandwich=7|
sr_18942|18942|r|Pie Crust, Cookie-type, Graham Cracker, Ready Crust|501 5.1 24.8 64.3|serving (1 oz)=28;crust=183|
sr_19021|19021|r|Snacks, granola bars, soft, uncoated, peanut butter|426 10.5 15.8 64.4|bar=28|
sr_19033|19033|r|Snacks, GENERAL MILLS, CHEX MIX, traditional flavor|428 8.8 10 75.7|serving (1 oz)=28;cup=47|
sr_19102|19102|r|Candies, fudge, peanut butter, prepared-from-recipe|387 3.8 6.6 77.8|piece=16|
sr_19236|19236|r|Candies, HERSHEY'S MILK CHOCOLATE WITH ALMOND BITES|568 9.8 35.7 51.7|serving (17 pieces)=39|
sr_19369|19369|r|Candies, MARS SNACKFOOD US, SKITTLES Sours Original|401 0.2 4 91|serving=51|
sr_19434|19434|r|Cheese puffs and twists, corn based, baked, low fat|432 8.5 12.1 72.4|serving (1 oz)=28|
sr_19710|19710|r|Puddings, vanilla, dry mix, regular, with added oil|369 0.3 1.1 92.4|package=88;portion, amount to make=22|
sr_19817|19817|r|Snacks, rice cakes, brown rice, buckwheat, unsalted|380 9 3.5 80.1|cake=9;serving (2 cakes)=18|
sr_19881|19881|r|Ice creams, BREYERS, No Sugar Added, French Vanilla|154 4.5 7.1 20.8|serving=68|
sr_20446|20446|r|Rice, white, long-grain, parboiled, unenriched, dry|374 7.5 1 80.9|cup=185|
sr_21020|21020|r|Fast foods, english muffin, with cheese and sausage|338 13.3 20.7 25.3|item=108|
sr_21107|21107|r|Fast foods, hamburger; single, regular patty; plain|297 16.5 12 31.5|sandwich=78|
sr_21225|21225|r|Pizza, cheese topping, rising crust, frozen, cooked|260 12.4 8.8 32.9|serving=139|
sr_21278|21278|r|DOMINO'S 14" Cheese Pizza, Ultimate Deep Dish Crust|265 10.8 9.8 33.5|slice=118;pizza=947|
sr_21356|21356|r|McDONALD'S, McCHICKEN Sandwich (without mayonnaise)|240 11.1 8.5 31|item=138|
sr_21403|21403|r|McDONALD'S, Premium Crispy Chicken Classic Sandwich|228 12.1 8.7 25.5|item=230|
sr_21429|21429|r|KFC, Fried Chicken, EXTRA CRISPY, Skin and Breading|464 11 36.6 22.5||
sr_21491|21491|r|PIZZA HUT 14" Pepperoni Pizza, THIN 'N CRISPY Crust|333 14.1 16.2 32.7|slice=80;pizza=634|
sr_22998|22998|r|Rice and vermicelli mix, chicken flavor, unprepared|358 10.6 1.3 75.8|serving (0.333 cup)=56;tablespoon=10|
sr_23420|23420|r|Beef, New Zealand, imported, intermuscular fat, raw|602 7 63.8 0|serving (4 oz)=113|
sr_27019|27019|r|CAMPBELL'S Homestyle Harvest Tomato with Basil Soup|45 0.8 0.4 9.4|cup=245|
sr_28053|28053|r|KEEBLER, CHIPS DELUXE, Chocolate Malt Chunk Cookies|537 4.7 30.4 61.8|serving (2 cookies)=31|
sr_28055|28055|r|KEEBLER, CHIPS DELUXE, Dark Chocolate Chunk Cookies|518 4.3 27.5 64|serving (2 cookies)=32|
sr_28072|28072|r|KEEBLER, Country Style Oatmeal Cookies with Raisins|482 6.5 21.3 67|serving (2 cookies)=28|
sr_28304|28304|r|Waffles, whole wheat, lowfat, frozen, ready-to-heat|257 7.1 3.6 49.2|serving=70|
sr_28366|28366|r|RUDI'S, Gluten-Free Bakery, Original Sandwich Bread|320 3.1 10.7 52.8|slice=34|
sr_28369|28369|r|SCHAR, Gluten-Free, Wheat-Free, Classic White Bread|240 3.8 4.5 46.1||
sr_28372|28372|r|UDI'S, Gluten Free, Soft & Hearty Whole Grain Bread|309 7.3 9.3 49.1|slice=25|
sr_28383|28383|r|PEPPERIDGE FARM, Whole Grain 100% Whole Wheat Bread|263 0 3.5 47.2||
sr_31011|31011|r|CAMPBELL'S, V8 Vegetable Juice, Calcium Enriched V8|21 0.8 0 4.5|cup=243;serving=243|
sr_35055|35055|r|Seal, bearded (Oogruk), meat, dried (Alaska Native)|351 82.6 2.3 0||
sr_35089|35089|r|Fish, whitefish, mixed species, raw (Alaska Native)|131 18.9 6.1 0||
sr_35211|35211|r|Caribou, hind quarter, meat, cooked (Alaska Native)|159 28.8 4.8 0|serving (0.5 cup)=66;piece=102|
sr_36009|36009|r|T.G.I. FRIDAY'S, macaroni & cheese, from kid's menu|121 5 3.5 17.4|cup=144;serving=236|
sr_36016|36016|r|Restaurant, family style, shrimp, breaded and fried|308 12.7 18.7 22.3|serving=169|
sr_36037|36037|r|Restaurant, family style, chili with meat and beans|157 12.6 9.8 4.6|cup=136;serving=182|
sr_36632|36632|r|CARRABBA'S ITALIAN GRILL, spaghetti with meat sauce|122 5.9 3.9 15.7|serving=537|
sr_42272|42272|r|Snacks, granola bar, with coconut, chocolate coated|531 5.2 32.2 55.2|serving (1 oz)=28|
sr_43566|43566|r|Snacks, tortilla chips, light (baked with less oil)|465 8.7 15.2 73.4|cup, crushed=63;serving (10 chips)=16|
sr_01122|01122|r|Yogurt, fruit, low fat, 11 grams protein per 8 ounce|105 4.9 1.4 18.6|container=170;serving (0.5 container)=113|
sr_01298|01298|r|Yogurt, frozen, flavors other than chocolate, lowfat|139 8 2.5 21||
sr_04120|04120|r|Salad dressing, french dressing, commercial, regular|457 0.8 44.8 15.6|tablespoon=16;cup=250|
sr_04146|04146|r|Salad dressing, french, cottonseed, oil, home recipe|631 0.1 70.2 3.4|tablespoon=14;cup=220|
sr_04559|04559|r|Shortening household soybean (hydrogenated) and palm|884 0 100 0|tablespoon=13;cup=205|
sr_05075|05075|r|Chicken, broilers or fryers, leg, meat and skin, raw|214 16.4 16 0.2|serving (3 oz)=85;leg, with skin=344|
sr_05180|05180|r|Turkey from whole, neck, meat only, cooked, simmered|162 22.5 7.4 0|serving=85|
sr_05282|05282|r|Pate de foie gras, canned (goose liver pate), smoked|462 11.4 43.8 4.7|tablespoon=13;serving (1 oz)=28|
sr_05303|05303|r|Poultry, mechanically deboned, from mature hens, raw|243 14.7 20 0||
sr_05714|05714|r|Turkey, skin, from retail parts, from dark meat, raw|380 14.4 35.8 0|serving (1 oz)=28|
sr_06349|06349|r|CAMPBELL'S Red and White, SCOOBY-DOO Soup, condensed|56 2.4 1.6 8.7|serving=126|
sr_06363|06363|r|CAMPBELL'S, Homestyle Chicken Noodle Soup, condensed|51 2.4 1.3 7.5|serving (0.5 cup, condensed)=126|
sr_06366|06366|r|CAMPBELL'S Red and White, Minestrone Soup, condensed|71 3.2 0.8 13.5|serving=126|
sr_06391|06391|r|CAMPBELL'S CHUNKY, Creamy Chicken and Dumplings Soup|66 2.3 3.2 7.1|cup=245|
sr_06584|06584|r|Soup, broccoli cheese, canned, condensed, commercial|87 2.1 5.3 7.7|serving=121;can=303|
sr_07920|07920|r|Swisswurst, pork and beef, with swiss cheese, smoked|307 12.7 27.4 1.6|serving=77|
sr_08003|08003|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S APPLE JACKS|375 5.1 3.4 88.2|cup=28|
sr_08030|08030|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S FROOT LOOPS|375 5.3 3.4 88|cup=29|
sr_08049|08049|r|Cereals ready-to-eat, QUAKER, QUAKER OAT LIFE, plain|374 10 4.4 77.7|serving (0.75 cup)=32;serving (0.5 cup)=21|
sr_08060|08060|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S RAISIN BRAN|318 7.7 2.7 77.3|cup=59|
sr_08081|08081|r|Cereals ready-to-eat, POST, Honey Nut Shredded Wheat|373 8.5 2.9 83.6|cup=59|
sr_08168|08168|r|Cereals, CREAM OF RICE, cooked with water, with salt|52 0.9 0.1 11.5|cup=244;serving (0.75 cup)=183|
sr_08192|08192|r|Cereals ready-to-eat, POST SELECTS Blueberry Morning|395 6.5 5.3 81.6|serving (1.25 cup)=55|
sr_08261|08261|r|Cereals ready-to-eat, GENERAL MILLS, RAISIN NUT BRAN|368 8.2 5.3 80|serving (0.75 cup)=49|
sr_08274|08274|r|Cereals ready-to-eat, GENERAL MILLS, BERRY BERRY KIX|376 6.2 4.2 83.9|serving (1.25 cup)=33|
sr_08355|08355|r|Cereals ready-to-eat, QUAKER, MOTHER'S COCOA BUMPERS|382 4.2 1.6 89.9|cup=33|
sr_08494|08494|r|Cereals ready-to-eat, MALT-O-MEAL, CINNAMON TOASTERS|425 3.3 12.1 78.3|serving (0.75 cup)=30|
sr_08501|08501|r|Cereals ready-to-eat, MALT-O-MEAL, Fruity DYNO-BITES|404 3.9 3.2 90.1|serving (0.75 cup)=27|
sr_08573|08573|r|Cereals, CREAM OF WHEAT, 2 1/2 minute cook time, dry|355 11.6 1.4 71.8|serving (3 tablespoon)=33;tablespoon=14|
sr_08583|08583|r|Cereals ready-to-eat, GENERAL MILLS, Fruity CHEERIOS|381 5.8 4.6 84.2|serving (0.75 cup)=27|
sr_08685|08685|r|Cereals ready-to-eat, QUAKER WHOLE HEARTS oat cereal|376 7.6 5.6 80.1|serving (0.75 cup)=28|
sr_09007|09007|r|Apples, canned, sweetened, sliced, drained, unheated|67 0.2 0.5 16.7|cup, slices=204|
sr_09012|09012|r|Apples, dried, sulfured, stewed, without added sugar|57 0.2 0.1 15.3|cup=255|
sr_09052|09052|r|Blueberries, canned, heavy syrup, solids and liquids|88 0.7 0.3 22.1|cup=256|
sr_09245|09245|r|Peaches, dehydrated (low-moisture), sulfured, stewed|133 2 0.4 34.1|cup=242|
sr_09288|09288|r|Prunes, canned, heavy syrup pack, solids and liquids|105 0.9 0.2 27.8|cup=234;serving (5 prunes, with liquid)=86|
sr_09438|09438|r|USDA Commodity peaches, canned, light syrup, drained|61 0.6 0.2 15.7||
sr_09531|09531|r|Fruit juice smoothie, NAKED JUICE, strawberry banana|50 0.5 0.3 11.7|cup=228|
sr_10856|10856|r|HORMEL ALWAYS TENDER, Boneless Pork Loin, Fresh Pork|145 19 7.2 0.8|serving (1 oz)=28;serving=112|
sr_10979|10979|r|Pork, ground, 96% lean / 4% fat, cooked, pan-broiled|185 31.7 6.2 0.6|serving (3 oz)=85|
sr_11027|11027|r|Bamboo shoots, cooked, boiled, drained, without salt|12 1.5 0.2 1.9|cup=120;shoot=144|
sr_11039|11039|r|Lima beans, immature seeds, frozen, baby, unprepared|132 7.6 0.4 25.1|cup=164;package=284|
sr_11200|11200|r|Yardlong bean, cooked, boiled, drained, without salt|47 2.5 0.1 9.2|cup, slices=104;pod=14|
sr_11204|11204|r|Cress, garden, cooked, boiled, drained, without salt|23 1.9 0.6 3.8|cup=135;serving (0.5 cup)=68|
sr_11232|11232|r|Jute, potherb, cooked, boiled, drained, without salt|37 3.7 0.2 7.3|cup=87|
sr_11245|11245|r|Lambsquarters, cooked, boiled, drained, without salt|32 3.2 0.7 5|cup, chopped=180|
sr_11366|11366|r|Potatoes, boiled, cooked in skin, skin, without salt|78 2.9 0.1 17.2|skin=34|
sr_11454|11454|r|Soybeans, mature seeds, sprouted, cooked, stir-fried|125 13.1 7.1 9.4||
sr_11569|11569|r|Turnip greens, cooked, boiled, drained, without salt|20 1.1 0.2 4.4|cup, chopped=144|
sr_11602|11602|r|Yam, cooked, boiled, drained, or baked, without salt|116 1.5 0.1 27.5|cup, cubes=136;serving (0.5 cup, cubes)=68|
sr_11645|11645|r|Sweet potato, canned, syrup pack, solids and liquids|89 1 0.2 20.9|cup=228;can=638|
sr_11707|11707|r|Asparagus, canned, no salt added, solids and liquids|15 1.8 0.2 2.5|serving (0.5 cup)=122;can=411|
sr_11745|11745|r|Brussels sprouts, cooked, boiled, drained, with salt|36 2.6 0.5 7.1|sprout=21;serving (0.5 cup)=78|
sr_11782|11782|r|Dandelion greens, cooked, boiled, drained, with salt|33 2 0.6 6.4|cup, chopped=105|
sr_11786|11786|r|Drumstick leaves, cooked, boiled, drained, with salt|60 5.3 0.9 11.2|cup, chopped=42|
sr_11797|11797|r|Mushrooms, white, cooked, boiled, drained, with salt|28 2.2 0.5 5.3|cup, pieces=156;tablespoon=10|
sr_11847|11847|r|Pumpkin, flowers, cooked, boiled, drained, with salt|15 1.1 0.1 3.2|cup=134|
sr_11898|11898|r|Yambean (jicama), cooked, boiled, drained, with salt|36 0.7 0.1 8.2||
sr_12039|12039|r|Seeds, sunflower seed kernels, toasted, without salt|619 17.2 56.8 20.6|cup=134;serving (1 oz)=28|
sr_14098|14098|r|Alcoholic Beverage, wine, table, red, Cabernet Franc|83 0.1 0 2.5|cup=235;serving=147|
sr_14116|14116|r|Alcoholic beverage, wine, table, white, Chenin Blanc|80 0.1 0 3.3|cup=236;serving=148|
sr_14135|14135|r|Alcoholic beverage, wine, table, white, late harvest|112 0.1 0 13.4|cup=246;serving=154|
sr_14137|14137|r|Beverages, NESTEA, tea, black, ready-to-drink, lemon|36 0 0 9.1|cup=245;serving=245|
sr_14182|14182|r|Beverages, chocolate syrup, prepared with whole milk|90 3.1 3 12.8|cup=282|
sr_14281|14281|r|Beverages, tea, black, ready to drink, decaffeinated|38 0 0 8.8|cup=240|
sr_14437|14437|r|Beverages, water, bottled, non-carbonated, CALISTOGA|0 0 0 0|cup=237;bottle=500|
sr_14601|14601|r|Beverages, WENDY'S, tea, ready-to-drink, unsweetened|1 0.2 0 0|cup=237|
sr_14608|14608|r|Beverages, V8 SPLASH Juice Drinks, Diet Fruit Medley|4 0 0 1.3|serving=238|
sr_14617|14617|r|Beverages, V8 SPLASH Juice Drinks, Strawberry Banana|29 0 0 7.4|serving=243|
sr_15050|15050|r|Fish, mackerel, Pacific and jack, mixed species, raw|158 20.1 7.9 0|serving (3 oz)=85;fillet=225|
sr_15080|15080|r|Fish, salmon, chum, canned, drained solids with bone|141 21.4 5.5 0|serving (3 oz)=85;can=369|
sr_15168|15168|r|Mollusks, oyster, eastern, cooked, breaded and fried|199 8.8 12.6 11.6|serving (3 oz)=85;serving (6 medium)=88|
sr_16155|16155|r|Peanut butter, smooth, vitamin and mineral fortified|591 25.7 50.8 18.8|serving (2 tablespoon)=32;cup=258|
sr_16156|16156|r|Peanut butter, chunky, vitamin and mineral fortified|593 26.1 51.5 17.7|serving (2 tablespoon)=32;cup=258|
sr_16215|16215|r|Vitasoy USA, Vitasoy Organic Creamy Original Soymilk|44 2.9 1.6 4.5|cup=243;serving=243|
sr_16338|16338|r|Beans, navy, mature seeds, cooked, boiled, with salt|140 8.2 0.6 26.1|cup=182|
sr_16341|16341|r|Beans, pink, mature seeds, cooked, boiled, with salt|149 9.1 0.5 27.9|cup=169|
sr_16384|16384|r|Mungo beans, mature seeds, cooked, boiled, with salt|105 7.5 0.6 18.3|cup=180|
sr_16386|16386|r|Peas, split, mature seeds, cooked, boiled, with salt|116 8.3 0.4 20.5|cup=196|
sr_16549|16549|r|MORNINGSTAR FARMS Grillers Prime, frozen, unprepared|238 24 13.2 5.9|burger=71|
sr_16556|16556|r|MORNINGSTAR FARMS Chik'n Nuggets, frozen, unprepared|221 14.4 10 21.8|serving (4 nuggets)=86|
sr_17131|17131|r|Veal, shoulder, blade chop, separable lean only, raw|110 19.6 2.9 0|serving (3 oz)=85;chop=450|
sr_17379|17379|r|Lamb, New Zealand, imported, tongue - swiss cut, raw|225 14.3 18.6 0|serving (4 oz)=113|
sr_17426|17426|r|Veal, leg, top round, cap off, cutlet, boneless, raw|107 22.1 2.1 0|serving (3 oz)=85;cutlet=55|
sr_17450|17450|r|Lamb, Australian, imported, fresh, external fat, raw|487 12.6 48.5 0||
sr_18184|18184|r|Cookies, oatmeal, prepared from recipe, with raisins|435 6.5 16.2 68.4|serving (1 oz)=28;cookie=15|
sr_18202|18202|r|Cookies, sugar wafer, with creme filling, sugar free|531 3.6 28.6 66.3|serving (1 oz)=28;wafer=4|
sr_18300|18300|r|Pancakes, whole-wheat, dry mix, incomplete, prepared|208 8.5 6.5 29.4|serving (1 oz)=28;pancake=44|
sr_18562|18562|r|ARCHWAY Home Style Cookies, Reduced Fat Ginger Snaps|424 4.7 11.1 76.2|serving=32|
sr_19004|19004|r|Snacks, corn-based, extruded, chips, barbecue-flavor|523 7 32.7 56.2|serving (1 oz)=28;bag=198|
sr_19149|19149|r|Candies, NESTLE, RAISINETS Chocolate Covered Raisins|422 4.4 17 71|serving=45;serving, fun size=48|
sr_19199|19199|r|Puddings, tapioca, dry mix, prepared with whole milk|115 2.8 2.9 19.4|serving (0.5 cup)=128|
sr_19221|19221|r|Rennin, chocolate, dry mix, prepared with whole milk|96 3.2 3.3 13.3||
sr_19406|19406|r|Snacks, granola bars, soft, uncoated, nut and raisin|454 8 20.4 63.6|bar=28|
sr_19818|19818|r|Snacks, rice cakes, brown rice, multigrain, unsalted|387 8.5 3.5 80.1|cake=9;serving (2 cakes)=18|
sr_19907|19907|r|Sweeteners, for baking, contains sugar and sucralose|398 0 0 99.5|tablespoon=15;cup=202|
sr_20047|20047|r|Rice, white, long-grain, parboiled, enriched, cooked|123 2.9 0.4 26.1|cup=158|
sr_20410|20410|r|Noodles, egg, unenriched, cooked, without added salt|138 4.5 2.1 25.2|cup=160|
sr_21014|21014|r|Fast foods, croissant, with egg, cheese, and sausage|308 12.1 21.8 15.9|sandwich=171|
sr_21096|21096|r|Fast foods, cheeseburger; single, large patty; plain|310 17.3 16 24.1|sandwich=182|
sr_21110|21110|r|Fast foods, hamburger; double, regular, patty; plain|295 17.1 14.4 24.1|item=120|
sr_21224|21224|r|Pizza, cheese topping, regular crust, frozen, cooked|268 10.4 12.3 29|serving=81|
sr_21276|21276|r|PIZZA HUT 12" Super Supreme Pizza, Hand-Tossed Crust|243 10.9 10.7 25.6|slice=127;pizza=1107|
sr_21277|21277|r|DOMINO'S 14" Cheese Pizza, Classic Hand-Tossed Crust|257 10.8 9 33.2|slice=108;pizza=865|
sr_21298|21298|r|PIZZA HUT 14" Super Supreme Pizza, Hand-Tossed Crust|248 11.3 11 26|slice=123;pizza=1313|
sr_21365|21365|r|McDONALD'S, Hotcakes (with 2 pats margarine & syrup)|272 4.1 8.1 46.1|item=221|
sr_21402|21402|r|McDONALD'S, Premium Grilled Chicken Classic Sandwich|183 14.2 4.3 22.3|item=200|
sr_21486|21486|r|Fast foods, taco with beef, cheese and lettuce, soft|206 9.3 9.8 20.2|each, taco=102|
sr_21495|21495|r|DOMINO'S 14" Sausage Pizza, Ultimate Deep Dish Crust|277 11 12 31.2|slice=129;pizza=1032|
sr_22121|22121|r|MORNINGSTAR FARMS Grillers Vegan, frozen, unprepared|132 16.3 3.4 9.1|Burger=71|
sr_22966|22966|r|SPAGHETTIOS, SpaghettiOs with Meatballs - Easy Open|87 4.4 2.4 11.7|can=206|
sr_22982|22982|r|KASHI, STEAM MEAL, Chicken Fettuccine, Frozen Entree|99 6.2 2.7 14|package=269|
sr_22993|22993|r|KASHI Spicy Black Bean Enchilada, frozen, unprepared|103 3 2.8 17.7|entree=255|
sr_23297|23297|r|Beef, Australian, imported, grass-fed, seam fat, raw|562 9.6 57.7 1.1|serving (1 oz)=28|
sr_23427|23427|r|Beef, New Zealand, imported, manufacturing beef, raw|119 21.2 3.7 0.2|serving (4 oz)=113|
sr_23503|23503|r|USDA Commodity, beef, patties (100%), frozen, cooked|249 23 16.4 0.9|patty=64|
sr_28007|28007|r|KELLOGG'S, EGGO, Wafflers, Brown Sugar Cinnamon Roll|331 4.8 11.6 52.2|serving (2 waffles)=76|
sr_28087|28087|r|KEEBLER, FUDGE SHOPPE, Fudge Stripes, Dark Chocolate|487 4.3 21.5 70.1|serving (3 cookies)=31|
sr_28189|28189|r|KELLOGG'S, SPECIAL K, Cracker Chips, Southwest Ranch|380 6.2 8.7 74.8|serving (27 chips)=30|
sr_28245|28245|r|SUNSHINE, CHEEZ-IT, Crackers (made with Whole Grain)|511 10.7 26.5 58.2|serving (27 crackers)=30|
sr_28279|28279|r|MURRAY, SUGAR FREE, Chocolate Creme Sandwich Cookies|465 5.3 24.8 65.9|serving (3 cookies)=28|
sr_28290|28290|r|Cookie, with peanut butter filling, chocolate-coated|562 8.1 35.3 52.9|serving (2 cookies)=25|
sr_28328|28328|r|Cookies, chocolate chip sandwich, with creme filling|425 2.9 17.7 63.5|cookie=34|
sr_28395|28395|r|PEPPERIDGE FARM, Whole Grain Honey Whole Wheat Bread|263 0 3.5 47.7|serving=43|
sr_31017|31017|r|CAMPBELL'S, V8 Vegetable Juice, Low Sodium Spicy Hot|21 0.8 0 4.5|cup=243;serving=243|
sr_32008|32008|r|Pasta mix, classic cheeseburger macaroni, unprepared|349 11.6 1.9 71.5|package=123;packet=51|
sr_35204|35204|r|Chokecherries, raw, pitted (Northern Plains Indians)|162 3 1.7 33.6|cup=154|
sr_35205|35205|r|Stinging Nettles, blanched (Northern Plains Indians)|42 2.7 0.1 7.5|cup=89|
sr_42235|42235|r|Cheese, cottage, lowfat, 1% milkfat, lactose reduced|74 12.4 1 3.2|serving (4 oz)=113;cup=227|
sr_42259|42259|r|Snacks, popcorn, home-prepared, oil-popped, unsalted|500 9 28.1 58.1|cup=8;serving (1 oz)=28|
sr_43059|43059|r|Candies, chocolate covered, low sugar or low calorie|590 12.4 43.3 37.7||
sr_43352|43352|r|Cheese, cottage, lowfat, 1% milkfat, no sodium added|72 12.4 1 2.7|serving (4 oz)=113;cup=226|
sr_43396|43396|r|Cheese, cottage, lowfat, 1% milkfat, with vegetables|67 10.9 1 3|serving (4 oz)=113;cup=226|
sr_43495|43495|r|Cereals ready-to-eat, OAT BRAN FLAKES, HEALTH VALLEY|380 10 3 78|cup=50|
sr_01271|01271|r|Cheese, mozzarella, low moisture, part-skim, shredded|304 23.6 19.7 8.1|cup=86|
sr_04023|04023|r|Salad dressing, thousand island dressing, reduced fat|195 0.8 11.3 24.1|tablespoon=15;cup=245|
sr_04145|04145|r|Salad dressing, mayonnaise, soybean oil, without salt|717 1.1 79.4 2.7|tablespoon=14;cup=220|
sr_04669|04669|r|USDA Commodity Food, oil, vegetable, soybean, refined|884 0 100 0|tablespoon=14;cup=218|
sr_05012|05012|r|Chicken, broilers or fryers, meat only, cooked, fried|219 30.6 9.1 1.7|cup, chopped or diced=140|
sr_05048|05048|r|Chicken, broilers or fryers, back, meat and skin, raw|319 14.1 28.7 0|serving (0.5 back, bone removed)=99|
sr_05084|05084|r|Chicken, broilers or fryers, neck, meat and skin, raw|297 14.1 26.2 0|neck, bone removed=50|
sr_05100|05100|r|Chicken, broilers or fryers, wing, meat and skin, raw|191 17.5 12.9 0|piece=107;package=1150|
sr_05304|05304|r|Turkey, mechanically deboned, from turkey frames, raw|201 13.3 16 0||
sr_05357|05357|r|Chicken, broiler, rotisserie, BBQ, back meat and skin|251 20.3 18.9 0.4|serving (3 oz)=85;back=182|
sr_05362|05362|r|Chicken, broiler, rotisserie, BBQ, wing meat and skin|257 23.4 18 0.6|wing=51|
sr_05600|05600|r|USDA Commodity, turkey ham, dark meat, smoked, frozen|118 16.3 4 3.1|serving (1 oz)=28;serving=28|
sr_05666|05666|r|Ground turkey, 93% lean, 7% fat, pan-broiled crumbles|213 27.1 11.6 0|serving (3 oz)=85|
sr_06145|06145|r|CAMPBELL'S Red and White, Beef Noodle Soup, condensed|56 3.2 1.6 6.4|serving=126|
sr_06188|06188|r|Soup, beef broth, less/reduced sodium, ready to serve|6 1.1 0.1 0.2|cup=219;can=407|
sr_06211|06211|r|Soup, cheese, canned, prepared with equal volume milk|92 3.8 5.8 6.5|cup=251;can, , prepared=609|
sr_06264|06264|r|Sauce, white, thin, prepared-from-recipe, with butter|72 4 2.6 8.3||
sr_06328|06328|r|Gravy, FRANCO-AMERICAN, chicken, slow roast, fat free|34 1.7 0 6.8|serving (0.25 cup)=59|
sr_06617|06617|r|CAMPBELL'S Homestyle Light Italian-Style Wedding Soup|33 2.5 0.6 4.5|cup=245|
sr_06739|06739|r|Soup, vegetable beef, canned, condensed, single brand|53 3.8 0.8 7.7|serving=136|
sr_08071|08071|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S HONEY SMACKS|380 5.7 2.2 88.5|serving (0.75 cup)=27|
sr_08138|08138|r|Cereals ready-to-eat, MALT-O-MEAL, MARSHMALLOW MATEYS|387 6.9 3.5 82.8|cup=30|
sr_08267|08267|r|Cereals ready-to-eat, GENERAL MILLS, FROSTED CHEERIOS|376 9 4.7 79.8|serving (0.75 cup)=27|
sr_08354|08354|r|Cereals ready-to-eat, QUAKER, MOTHER'S GRAHAM BUMPERS|379 4.6 1.5 88.9|serving (0.75 cup)=28|
sr_08389|08389|r|Cereals ready-to-eat, KASHI 7 Whole Grain Honey Puffs|349 10 1.8 79|cup=30|
sr_08410|08410|r|Cereals, QUAKER, Instant Oatmeal, Cinnamon-Spice, dry|369 10.4 5.1 74.5|packet=43|
sr_08484|08484|r|Cereals ready-to-eat, MALT-O-MEAL, Raisin Bran Cereal|342 7.6 1.9 80.4|cup=59|
sr_08554|08554|r|Cereals ready-to-eat, POST SELECTS Maple Pecan Crunch|413 8.5 8.7 77.4|serving (0.75 cup)=52|
sr_08580|08580|r|Incaparina, dry mix (corn and soy flours), unprepared|379 21.8 5.6 60.5|tablespoon=9;cup=128|
sr_08676|08676|r|Cereals ready-to-eat, MALT-O-MEAL, Honey Nut SCOOTERS|387 8.6 4.5 79.6|cup=30|
sr_08681|08681|r|Cereals ready-to-eat, CASCADIAN FARM, Cinnamon Crunch|407 5.7 8.5 81.6|serving (0.75 cup)=27|
sr_09009|09009|r|Apples, dehydrated (low moisture), sulfured, uncooked|346 1.3 0.6 93.5|cup=60|
sr_09031|09031|r|Apricots, dehydrated (low-moisture), sulfured, stewed|126 1.9 0.2 32.6|cup=249|
sr_09046|09046|r|Blackberries, canned, heavy syrup, solids and liquids|92 1.3 0.1 23.1|cup=256|
sr_09113|09113|r|Grapefruit, raw, pink and red, California and Arizona|37 0.5 0.1 9.7|cup, sections with juice=230;serving (0.5 fruit)=123|
sr_09240|09240|r|Peaches, canned, light syrup pack, solids and liquids|54 0.5 0 14.6|cup, halves or slices=251;half, with liquid=98|
sr_09241|09241|r|Peaches, canned, heavy syrup pack, solids and liquids|74 0.5 0.1 19.9|cup=262;half, with liquid=98|
sr_09247|09247|r|Peaches, dried, sulfured, stewed, without added sugar|77 1.2 0.3 19.7|cup=258|
sr_09281|09281|r|Plums, canned, purple, water pack, solids and liquids|41 0.4 0 11|cup, pitted=249;plum, with liquid=46|
sr_09282|09282|r|Plums, canned, purple, juice pack, solids and liquids|58 0.5 0 15.2|cup, pitted=252;plum, with liquid=46|
sr_09367|09367|r|Cherries, sweet, canned, pitted, heavy syrup, drained|83 0.7 0.2 21.1|cup=179|
sr_09515|09515|r|Fruit juice smoothie, BOLTHOUSE FARMS, GREEN GOODNESS|56 0.6 0.3 13|cup=230|
sr_10102|10102|r|Pork, fresh, variety meats and by-products, feet, raw|212 23.2 12.6 0|serving (1 oz)=28|
sr_10105|10105|r|Pork, fresh, variety meats and by-products, jowl, raw|655 6.4 69.6 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10153|10153|r|Pork, cured, ham, whole, separable lean only, roasted|157 25.1 5.5 0|cup=140;serving (3 oz)=85|
sr_10174|10174|r|Pork, fresh, variety meats and by-products, tail, raw|378 17.8 33.5 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10977|10977|r|Pork, ground, 72% lean / 28% fat, cooked, pan-broiled|377 22.6 31.4 1.1|serving (3 oz)=85|
sr_10978|10978|r|Pork, ground, 84% lean / 16% fat, cooked, pan-broiled|301 27.1 21.4 0|serving (3 oz)=85|
sr_11115|11115|r|Cabbage, savoy, cooked, boiled, drained, without salt|24 1.8 0.1 5.4|cup, shredded=145|
sr_11150|11150|r|Chayote, fruit, cooked, boiled, drained, without salt|24 0.6 0.5 5.1|cup=160|
sr_11271|11271|r|Mustard greens, cooked, boiled, drained, without salt|26 2.6 0.5 4.5|cup, chopped=140|
sr_11306|11306|r|Peas, green, canned, regular pack, solids and liquids|58 3 0.5 10.6|serving (0.5 cup)=124;can=482|
sr_11419|11419|r|Pumpkin leaves, cooked, boiled, drained, without salt|21 2.7 0.2 3.4|cup=71|
sr_11555|11555|r|Tomato products, canned, sauce, with herbs and cheese|59 2.1 1.9 10.2|serving (0.5 cup)=122;can=425|
sr_11621|11621|r|Drumstick pods, cooked, boiled, drained, without salt|36 2.1 0.2 8.2|cup, slices=118|
sr_11709|11709|r|Asparagus, frozen, cooked, boiled, drained, with salt|18 3 0.4 1.9|cup=180|
sr_11836|11836|r|Potatoes, microwaved, cooked, in skin, skin with salt|132 4.4 0.1 29.6|skin=58|
sr_11875|11875|r|Sweet potato, cooked, baked in skin, flesh, with salt|92 2 0.2 20.7|medium=114;serving (0.5 cup, mashed)=100|
sr_11876|11876|r|Sweet potato, cooked, boiled, without skin, with salt|76 1.4 0.1 17.7|cup, mashed=328;medium=151|
sr_11906|11906|r|Corn, sweet, white, canned, cream style, regular pack|74 1.7 0.4 18.6|cup=256;can=482|
sr_11908|11908|r|Corn, sweet, white, canned, vacuum pack, regular pack|79 2.4 0.5 19.4|cup=210;can=340|
sr_12152|12152|r|Nuts, pistachio nuts, dry roasted, without salt added|572 21.1 45.8 28.3|cup=123;serving (1 oz)=28|
sr_14323|14323|r|Beverages, orange drink, canned, with added vitamin C|49 0 0.1 12.3|cup=248|
sr_15160|15160|r|Mollusks, clam, mixed species, canned, drained solids|142 24.3 1.6 5.9|serving (3 oz)=85;cup=160|
sr_15267|15267|r|Fish, pollock, Alaska, cooked (not previously frozen)|80 19.4 0.3 0|serving (3 oz)=85|
sr_16079|16079|r|Mothbeans, mature seeds, cooked, boiled, without salt|117 7.8 0.6 21|cup=177|
sr_16173|16173|r|Frijoles rojos volteados (Refried beans, red, canned)|144 5 6.9 15.5|cup=233;tablespoon=15|
sr_16200|16200|r|Campbell's Brown Sugar And Bacon Flavored Baked Beans|123 3.9 1.9 23.1|serving (0.5 cup)=130;serving=130|
sr_16216|16216|r|Vitasoy USA, Vitasoy Organic Classic Original Soymilk|47 3.2 1.8 4.5|cup=243;serving=243|
sr_16302|16302|r|Beans, adzuki, mature seed, cooked, boiled, with salt|128 7.5 0.1 24.8|cup=230|
sr_16315|16315|r|Beans, black, mature seeds, cooked, boiled, with salt|132 8.9 0.5 23.7|cup=172|
sr_16343|16343|r|Beans, pinto, mature seeds, cooked, boiled, with salt|143 9 0.7 26.2|cup=171|
sr_16350|16350|r|Beans, white, mature seeds, cooked, boiled, with salt|139 9.7 0.4 25.1|cup=179|
sr_16424|16424|r|Soy sauce made from soy and wheat (shoyu), low sodium|57 9.1 0.3 5.6|tablespoon=14;teaspoon=5|
sr_16436|16436|r|Winged beans, mature seeds, cooked, boiled, with salt|147 10.6 5.8 14.9|cup=172|
sr_16505|16505|r|LOMA LINDA Swiss Stake with Gravy, canned, unprepared|138 10.2 6.2 10.4|piece=92|
sr_16526|16526|r|WORTHINGTON Meatless Chicken Roll, frozen, unprepared|154 16.1 8 4.3|slices=55|
sr_16581|16581|r|GARDENBURGER Flame Grilled Burger, frozen, unprepared|122 15.2 4.4 6.8|patty=96|
sr_16586|16586|r|GARDENBURGER Veggie Medley Burger, frozen, unprepared|121 4.1 3.6 24|patty=71|
sr_17278|17278|r|Veal, shank (fore and hind), separable lean only, raw|108 19.3 2.8 0|serving (1 oz)=28|
sr_17284|17284|r|Lamb, Australian, imported, fresh, separable fat, raw|648 6.3 68.9 0|serving (1 oz)=28|
sr_17362|17362|r|Lamb, New Zealand, imported, subcutaneous fat, cooked|674 5.2 72.3 0.6||
sr_18030|18030|r|Bread, french or vienna, toasted (includes sourdough)|319 13 2.1 61.9|serving (1 oz)=28;slice, small=29|
sr_18168|18168|r|Cookies, chocolate sandwich, with extra creme filling|497 4.3 24.5 68.2|serving (1 oz)=28;cookie=13|
sr_18234|18234|r|Crackers, wheat, sandwich, with peanut butter filling|495 13.5 26.7 53.8|serving (.5 oz)=14;cracker, sandwich=7|
sr_18364|18364|r|Tortillas, ready-to-bake or -fry, flour, refrigerated|306 8.2 8 49.4|tortilla=48;serving (1 oz)=28|
sr_18619|18619|r|NABISCO, NABISCO OREO CRUNCHIES, Cookie Crumb Topping|476 4.8 21.5 70.2|serving=11|
sr_18630|18630|r|PILLSBURY, Chocolate Chip Cookies, refrigerated dough|450 3.8 21.3 60.8|serving=38|
sr_18934|18934|r|Waffle, buttermilk, frozen, ready-to-heat, microwaved|289 6.9 9.4 44.2|waffle=35|
sr_19166|19166|r|Cocoa, dry powder, unsweetened, processed with alkali|220 18.1 13.1 58.3|cup=86;tablespoon=5|
sr_19231|19231|r|Flan, caramel custard, dry mix, prepared with 2% milk|103 3 1.7 18.8||
sr_19819|19819|r|Snacks, rice cakes, brown rice, sesame seed, unsalted|392 7.6 3.8 81.5|cake=9;serving (2 cakes)=18|
sr_19876|19876|r|Ice creams, BREYERS, All Natural Light French Vanilla|173 4.8 5.6 26|serving=68|
sr_20315|20315|r|Corn flour, whole-grain, blue (harina de maiz morado)|364 8.8 5.1 73.9|tablespoon=7|
sr_20323|20323|r|Cornmeal, white, self-rising, bolted, plain, enriched|334 8.3 3.4 70.3|cup=122|
sr_20581|20581|r|Wheat flour, white, all-purpose, enriched, unbleached|364 10.3 1 76.3|cup=125|
sr_21120|21120|r|Fast foods, hotdog, with corn flour coating (corndog)|263 9.6 10.8 31.9|sandwich=175|
sr_21262|21262|r|TACO BELL, Soft Taco with chicken, cheese and lettuce|189 13.3 6.4 19.7|each, taco=98|
sr_21348|21348|r|McDONALD'S, NEWMAN'S OWN Low Fat Balsamic Vinaigrette|86 0.2 5.9 24.7|cup=188|
sr_21381|21381|r|McDONALD'S, Fruit 'n Yogurt Parfait (without granola)|90 2.5 1.1 17.7|item=142|
sr_21407|21407|r|McDONALD'S, Premium Crispy Chicken Ranch BLT Sandwich|244 14.7 9.6 24.9|item=240|
sr_21494|21494|r|DOMINO'S 14" Sausage Pizza, Classic Hand-Tossed Crust|273 11.1 11.2 31.8|slice=114;pizza=913|
sr_23435|23435|r|Beef, New Zealand, imported, subcutaneous fat, cooked|731 6.5 78.3 0|serving (3 oz)=85|
sr_23501|23501|r|USDA Commodity, beef patties with VPP, frozen, cooked|247 15.6 16.9 7.9|patty=68|
sr_25045|25045|r|Formulated bar, high fiber, chewy, oats and chocolate|350 5 10 69.8|bar=40|
sr_28025|28025|r|KELLOGG'S, EGGO, Thick & Fluffy, Waffles, Brown Sugar|307 5.8 11.9 44.5|waffle=55|
sr_28057|28057|r|KEEBLER, CHIPS DELUXE, Oatmeal Chocolate Chip Cookies|500 6.4 24.1 65.3|serving (2 cookies)=31|
sr_28060|28060|r|KEEBLER, CHIPS DELUXE, Rainbow Chocolate Chip Cookies|502 5.1 25.5 65|serving (2 cookies)=31|
sr_28128|28128|r|KEEBLER, SANDIES, Pecan Shortbread Cookies, bite size|547 5 32.6 58.7|serving (5 cookies)=28;package=34|
sr_28356|28356|r|GLUTINO, Gluten Free Cookies, Chocolate Vanilla Creme|474 2.2 17.9 76|serving (3 cookies)=44|
sr_31029|31029|r|Potatoes, french fried, wedge cut, frozen, unprepared|166 2.6 7.5 22.2|serving (3 oz)=85|
sr_31031|31031|r|Potatoes, french fried, cross cut, frozen, unprepared|193 2.7 10 23|serving (3 oz)=85|
sr_35082|35082|r|Walrus, meat and subcutaneous fat raw (Alaska Native)|282 16.3 24.1 0||
sr_35195|35195|r|Cattail, Narrow Leaf Shoots (Northern Plains Indians)|25 1.2 0 5.1|shoot=19|
sr_36003|36003|r|APPLEBEE'S, KRAFT, Macaroni & Cheese, from kid's menu|143 5 4.3 21.1|cup=124;serving=180|
sr_36410|36410|r|Restaurant, Latino, pupusas del cerdo (pupusas, pork)|232 11.5 10.4 23|piece=122|
sr_42138|42138|r|Mayonnaise, reduced-calorie or diet, cholesterol-free|333 0.9 33.3 6.7|tablespoon=15;cup=231|
sr_43020|43020|r|Salad dressing, blue or roquefort cheese, low calorie|99 5.1 7.2 2.9|tablespoon=15;cup=245|
sr_43269|43269|r|Frozen novelties, ice cream type, sundae, prepackaged|185 4.3 6 29.4||
sr_43366|43366|r|Turkey, wing, smoked, cooked, with skin, bone removed|221 27.4 12.4 0||
sr_01118|01118|r|Yogurt, plain, skim milk, 13 grams protein per 8 ounce|56 5.7 0.2 7.7|container=170|
sr_01135|01135|r|Egg, white, dried, flakes, stabilized, glucose reduced|351 76.9 0 4.2|serving (1 oz)=28|
sr_01136|01136|r|Egg, white, dried, powder, stabilized, glucose reduced|376 82.4 0 4.5|cup, sifted=107;tablespoon=7|
sr_01241|01241|r|Ice cream sandwich, made with light ice cream, vanilla|186 4.3 3 39.6|serving=70|
sr_04510|04510|r|Oil, safflower, salad or cooking, linoleic, (over 70%)|884 0 100 0|tablespoon=14;cup=218|
sr_04611|04611|r|Margarine, regular, 80% fat, composite, tub, with salt|713 0.2 80.2 0.8|tablespoon=14;cup=227|
sr_04670|04670|r|USDA Commodity Food, oil, vegetable, low saturated fat|884 0 100 0|tablespoon=14;cup=218|
sr_04688|04688|r|Salad dressing, spray-style dressing, assorted flavors|165 0.2 10.8 16.6|serving=8|
sr_05019|05019|r|Chicken, broilers or fryers, skin only, cooked, stewed|363 15.2 33 0|serving (0.5 chicken, skin only)=72|
sr_05022|05022|r|Chicken, broilers or fryers, giblets, cooked, simmered|157 27.2 4.5 0|cup, chopped or dice=145|
sr_05043|05043|r|Chicken, broilers or fryers, dark meat, meat only, raw|125 20.1 4.3 0|serving (0.5 chicken, bone and skin removed)=182|
sr_05091|05091|r|Chicken, broilers or fryers, thigh, meat and skin, raw|221 16.5 16.6 0.3|thigh, with skin=193;serving (1 oz)=28|
sr_05132|05132|r|Chicken, stewing, dark meat, meat only, cooked, stewed|258 28.1 15.3 0|cup, chopped or diced=140|
sr_05200|05200|r|Turkey, fryer-roasters, meat and skin, cooked, roasted|172 28.3 5.7 0|serving (3 oz)=85;serving (0.5 turkey, bone removed)=808|
sr_05310|05310|r|Chicken, cornish game hens, meat only, cooked, roasted|134 23.3 3.9 0|serving (3 oz)=85|
sr_05337|05337|r|USDA Commodity, Chicken, canned, meat only, with water|129 22 4.6 0|cup, drained=135;can=142|
sr_05338|05338|r|USDA Commodity, Chicken, canned, meat only, with broth|133 22.4 4.7 0.2|cup, drained=135;can=142|
sr_05361|05361|r|Chicken, broiler, rotisserie, BBQ, thigh meat and skin|226 22.5 15.1 0.1|thigh=95|
sr_05669|05669|r|Ground turkey, 85% lean, 15% fat, pan-broiled crumbles|258 25.1 17.5 0|serving (3 oz)=85|
sr_05673|05673|r|Chicken, skin (drumsticks and thighs), cooked, braised|443 14.6 42.8 0|serving (1 oz)=28|
sr_05675|05675|r|Chicken, skin (drumsticks and thighs), cooked, roasted|462 16.6 44 0|serving (1 oz)=28|
sr_05705|05705|r|Turkey, whole, meat only, with added solution, roasted|140 26.6 3.7 0|serving (3 oz)=28|
sr_05706|05706|r|Turkey, whole, meat and skin, with added solution, raw|158 19 9.1 0.2|serving (3 oz)=85|
sr_05713|05713|r|Turkey, retail parts, wing, meat only, cooked, roasted|170 30.2 5.5 0|serving (3 oz)=85;wing=375|
sr_05739|05739|r|Turkey, drumstick, from whole bird, meat only, roasted|139 30.1 2.1 0|serving (3 oz)=85;drumstick=206|
sr_06354|06354|r|CAMPBELL'S Red and White, French Onion Soup, condensed|36 1.6 1.2 4.8|serving=126|
sr_06405|06405|r|CAMPBELL'S CHUNKY, HEALTHY REQUEST Chicken Noodle Soup|41 3 1 5.9|cup=245|
sr_06411|06411|r|Soup, cheese, canned, prepared with equal volume water|63 2.2 4.2 4.3|cup=247;can, , prepared=600|
sr_06437|06437|r|CAMPBELL'S CHUNKY Soups, Roadhouse - Beef & Bean Chili|95 6.1 3.3 10.2|cup=245|
sr_06482|06482|r|CAMPBELL'S Low Sodium Soups, Chicken with Noodles Soup|52 3.9 1.5 5.6|serving=305|
sr_06932|06932|r|PREGO Pasta, Traditional Italian Sauce, ready-to-serve|54 1.5 1.2 10|serving=130|
sr_08077|08077|r|Cereals ready-to-eat, GENERAL MILLS, Whole Grain TOTAL|320 8.4 2.1 74.7|serving (0.75 cup)=30|
sr_08210|08210|r|Cereals ready-to-eat, QUAKER, QUAKER OAT CINNAMON LIFE|374 9.1 4.1 79|serving (0.75 cup)=32|
sr_08247|08247|r|Cereals ready-to-eat, GENERAL MILLS, TOTAL Raisin Bran|312 5.6 1.6 76.8|cup=53|
sr_08491|08491|r|Cereals ready-to-eat, MOM'S BEST, Honey Nut TOASTY O'S|388 8.6 4.5 79.8|cup=30|
sr_08582|08582|r|Cereals ready-to-eat, GENERAL MILLS, DORA THE EXPLORER|366 5.6 5.7 82.8|serving (0.75 cup)=27|
sr_08652|08652|r|Cereals ready-to-eat, KELLOGG'S KRAVE chocolate cereal|397 7 11.1 76.1|serving (0.75 cup)=31|
sr_08709|08709|r|Cereals ready-to-eat, MOM'S BEST, Sweetened WHEAT-FULS|373 8.2 1.8 80.9|cup=55|
sr_09033|09033|r|Apricots, dried, sulfured, stewed, without added sugar|85 1.2 0.2 22.2|cup, halves=250|
sr_09239|09239|r|Peaches, canned, extra light syrup, solids and liquids|42 0.4 0.1 11.1|cup, halves or slices=247|
sr_09244|09244|r|Peaches, dehydrated (low-moisture), sulfured, uncooked|325 4.9 1 83.2|cup=116|
sr_09443|09443|r|Juice, apple and grape blend, with added ascorbic acid|50 0.2 0.1 12.5|cup=250|
sr_10072|10072|r|Pork, fresh, shoulder, whole, separable lean only, raw|148 19.6 7.1 0|serving (1 oz)=28|
sr_10096|10096|r|Pork, fresh, variety meats and by-products, brain, raw|127 10.3 9.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10103|10103|r|Pork, fresh, variety meats and by-products, heart, raw|118 17.3 4.4 1.3|serving (1 oz)=28;heart=226|
sr_10110|10110|r|Pork, fresh, variety meats and by-products, liver, raw|134 21.4 3.7 2.5|serving (1 oz)=28;serving (4 oz)=113|
sr_10112|10112|r|Pork, fresh, variety meats and by-products, lungs, raw|85 14.1 2.7 0|serving (1 oz)=28|
sr_10152|10152|r|Pork, cured, ham, whole, separable lean only, unheated|147 22.3 5.7 0.1|cup=140;serving (1 oz)=28|
sr_10805|10805|r|USDA Commodity, pork, ground, fine/coarse, frozen, raw|221 15.4 17.2 0|serving (1 oz)=113|
sr_11004|11004|r|Amaranth leaves, cooked, boiled, drained, without salt|21 2.1 0.2 4.1|cup=132|
sr_11045|11045|r|Mung beans, mature seeds, sprouted, cooked, stir-fried|50 4.3 0.2 10.6|cup=124|
sr_11131|11131|r|Carrots, frozen, cooked, boiled, drained, without salt|37 0.6 0.7 7.7|cup, sliced=146|
sr_11174|11174|r|Corn, sweet, yellow, canned, cream style, regular pack|72 1.7 0.4 18.1|cup=256;can=482|
sr_11176|11176|r|Corn, sweet, yellow, canned, vacuum pack, regular pack|79 2.4 0.5 19.4|cup=210;can=425|
sr_11417|11417|r|Pumpkin flowers, cooked, boiled, drained, without salt|15 1.1 0.1 3.3|cup=134|
sr_11451|11451|r|Soybeans, green, cooked, boiled, drained, without salt|141 12.4 6.4 11.1|cup=180|
sr_11567|11567|r|Turnips, frozen, cooked, boiled, drained, without salt|23 1.5 0.2 4.4|cup=156|
sr_11723|11723|r|Beans, snap, green, cooked, boiled, drained, with salt|35 1.9 0.3 7.9|cup=125|
sr_11812|11812|r|Peas, green, canned, no salt added, solids and liquids|53 3.2 0.3 9.8|serving (0.5 cup)=124;can=482|
sr_11835|11835|r|Potatoes, microwaved, cooked in skin, flesh, with salt|100 2.1 0.1 23.3|serving (0.5 cup)=78;potato=156|
sr_11850|11850|r|Radishes, oriental, cooked, boiled, drained, with salt|17 0.7 0.2 3.4|cup, slices=147|
sr_11902|11902|r|Corn, sweet, white, cooked, boiled, drained, with salt|97 3.3 1.4 21.7|ear, small=89;ear, medium=103|
sr_11907|11907|r|Corn, sweet, white, canned, cream style, no salt added|72 1.7 0.4 18.1|cup=256;can=482|
sr_11909|11909|r|Corn, sweet, white, canned, vacuum pack, no salt added|79 2.4 0.5 19.4|cup=210;can=340|
sr_11913|11913|r|Corn, sweet, white, frozen, kernels on cob, unprepared|98 3.3 0.8 23.5|cup, kernels=165|
sr_12011|12011|r|Seeds, cottonseed meal, partially defatted (glandless)|367 49.1 4.8 38.4|serving (1 oz)=28|
sr_13149|13149|r|Beef, rib, shortribs, separable lean only, choice, raw|173 19.1 10.2 0|serving (1 oz)=28|
sr_14120|14120|r|Alcoholic beverage, wine, table, white, Muller Thurgau|76 0.1 0 3.5|cup=236;serving=148|
sr_14124|14124|r|Alcoholic beverage, wine, table, white, Gewurztraminer|81 0.1 0 2.6|cup=236;serving=147|
sr_14203|14203|r|Beverages, coffee, instant, regular, half the caffeine|352 14.4 0.5 73.2|teaspoon=1;packet=2|
sr_14231|14231|r|Beverages, KRAFT, coffee, instant, French Vanilla Cafe|481 2.5 19.2 74.6|NLEA Serving=14|
sr_14259|14259|r|Beverages, OCEAN SPRAY, Light Cranberry, Concord Grape|23 0.4 0 5.8|cup=248|
sr_14405|14405|r|Beverages, fruit punch juice drink, frozen concentrate|175 0.3 0.7 43.1|cup=282;can=423|
sr_14407|14407|r|Beverages, orange-flavor drink, breakfast type, powder|386 0 0 98.9|serving=26|
sr_14462|14462|r|Beverages, Propel Zero, fruit-flavored, non-carbonated|5 0 0 1.1|cup=237;bottle=501|
sr_14610|14610|r|Beverages, V8 SPLASH Juice Drinks, Diet Tropical Blend|4 0 0 1.3|serving=238|
sr_14613|14613|r|Beverages, V8 SPLASH Juice Drinks, Guava Passion Fruit|33 0 0 7.8|serving=243|
sr_14654|14654|r|Beverages, nutritional shake mix, high protein, powder|392 53.6 10.7 20.4|tablespoon=10;serving=20|
sr_16044|16044|r|Beans, pinto, mature seeds, canned, solids and liquids|82 4.6 0.6 15.2|cup=240;can=442|
sr_16081|16081|r|Mung beans, mature seeds, cooked, boiled, without salt|105 7 0.4 19.2|cup=202|
sr_16323|16323|r|Beans, french, mature seeds, cooked, boiled, with salt|129 7.1 0.8 24|cup=177|
sr_16348|16348|r|Beans, yellow, mature seeds, cooked, boiled, with salt|144 9.2 1.1 25.3|cup=177|
sr_16609|16609|r|MORNINGSTAR FARMS Breakfast Pattie, frozen, unprepared|195 23.7 8.3 12.6|pattie=38|
sr_17135|17135|r|Veal, sirloin, separable lean and fat, cooked, braised|252 31.3 13.1 0|serving (3 oz)=85|
sr_17136|17136|r|Veal, sirloin, separable lean and fat, cooked, roasted|202 25.1 10.5 0|serving (3 oz)=85|
sr_17153|17153|r|Game meat, beefalo, composite of cuts, cooked, roasted|188 30.7 6.3 0|serving (3 oz)=85|
sr_17157|17157|r|Game meat, bison, separable lean only, cooked, roasted|143 28.4 2.4 0|serving (3 oz)=85|
sr_17354|17354|r|Lamb, New Zealand, imported, Intermuscular fat, cooked|596 8.5 62.4 0||
sr_17427|17427|r|Veal, loin, chop, separable lean only, cooked, grilled|159 29.8 4.4 0.1|serving (3 oz)=85;chop=153|
sr_18101|18101|r|Cake, chocolate, prepared from recipe without frosting|371 5.3 15.1 53.4|piece=95;cake=1137|
sr_18312|18312|r|Pie, chocolate mousse, prepared from mix, no-bake type|260 3.5 15.4 29.6|serving (1 oz)=28;piece=95|
sr_18501|18501|r|KELLOGG, KELLOG'S NUTRI-GRAIN CEREAL BARS, Mixed Berry|370 4.3 7.6 72.8|bar=116|
sr_18966|18966|r|Crackers, saltines, whole wheat (includes multi-grain)|398 7.1 10.7 68.3|serving=14|
sr_19049|19049|r|Snacks, M&M MARS, COMBOS Snacks Cheddar Cheese Pretzel|463 9.9 16.9 66.5|serving (1 oz)=28;serving (10 pieces)=30|
sr_19247|19247|r|Frostings, white, fluffy, dry mix, prepared with water|244 1.5 0 62.6|serving (0.083 package)=26|
sr_19315|19315|r|Candies, MARS SNACKFOOD US, STARBURST Sour Fruit Chews|400 0.4 7.8 79.7|serving=59|
sr_19886|19886|r|Frozen novelties, KLONDIKE, SLIM-A-BEAR Chocolate Cone|224 4.1 4.1 45.3|serving=79|
sr_19895|19895|r|Ice creams, BREYERS, No Sugar Added, Chocolate Caramel|151 3.5 5.8 25.2|serving=71|
sr_20023|20023|r|Cornmeal, yellow, self-rising, bolted, plain, enriched|334 8.3 3.4 70.3|cup=122|
sr_20082|20082|r|Wheat flour, white, all-purpose, self-rising, enriched|354 9.9 1 74.2|cup=125|
sr_20447|20447|r|Rice, white, long-grain, parboiled, unenriched, cooked|123 2.9 0.4 26.1|cup=158|
sr_20622|20622|r|Spaghetti, protein-fortified, dry, enriched (n x 6.25)|374 21.8 2.2 65.7|serving (2 oz)=57|
sr_20654|20654|r|Pasta, gluten-free, brown rice flour, cooked, TINKYADA|138 3.5 1.7 32.2|cup, spaghetti not packed=169;cup, penne not packed=131|
sr_21089|21089|r|Fast foods, cheeseburger; single, regular patty; plain|308 16.5 14.7 28|sandwich=91|
sr_21092|21092|r|Fast foods, cheeseburger; double, regular patty; plain|308 17.2 17.4 20.8|item=149|
sr_21101|21101|r|Fast foods, cheeseburger; triple, regular patty; plain|310 18.2 19.2 16.2|item=249|
sr_21260|21260|r|TACO BELL, Original Taco with beef, cheese and lettuce|229 8.9 12.7 19.9|each, taco=69|
sr_21281|21281|r|DOMINO'S 14" Pepperoni Pizza, Ultimate Deep Dish Crust|283 11.5 12.1 31.9|slice=123;pizza=984|
sr_21290|21290|r|LITTLE CAESARS 14" Cheese Pizza, Large Deep Dish Crust|263 12.6 10.2 30.1|slice=102;pie=919|
sr_21363|21363|r|McDONALD'S, Deluxe Breakfast, with syrup and margarine|285 7.6 15.2 29.5|item=420|
sr_21406|21406|r|McDONALD'S, Premium Grilled Chicken Ranch BLT Sandwich|204 16.7 5.4 21.9|item=202|
sr_21424|21424|r|KFC, Fried Chicken, ORIGINAL RECIPE, Skin and Breading|384 14.2 28 18.8||
sr_23419|23419|r|Beef, New Zealand, imported, intermuscular fat, cooked|560 7.9 57.2 3.4|serving (3 oz)=85|
sr_25035|25035|r|Snacks, granola bar, chewy, reduced sugar, all flavors|412 5.6 12.5 69.4|bar=24|
sr_28058|28058|r|KEEBLER, CHIPS DELUXE, Original Chocolate Chip Cookies|517 5.5 28.3 62.7|serving (2 cookies)=30|
sr_28093|28093|r|KEEBLER, FUDGE SHOPPE, Grasshopper Cookies, Fudge Mint|499 4 23.7 68.3|serving (4 cookies)=29|
sr_28159|28159|r|KEEBLER, WHEATABLES, Nut Crisp Crackers, Toasted Pecan|483 7.6 22 65.7|serving (16 crackers)=30|
sr_28321|28321|r|Rolls, hamburger, whole grain white, calcium-fortified|255 9.3 3.5 46.5|piece, roll=43|
sr_28365|28365|r|PEPPERIDGE FARM, Goldfish, Baked Snack Crackers, Pizza|469 9.7 18.9 65.1|serving (10 goldfish)=5|
sr_31020|31020|r|Seaweed, Canadian Cultivated EMI-TSUNOMATA, rehydrated|31 1.9 0.2 5.6|serving (0.25 cup)=25|
sr_32002|32002|r|Rice and vermicelli mix, rice pilaf flavor, unprepared|359 10.4 1.4 76.3|serving (0.333 cup)=68;tablespoon=10|
sr_32011|32011|r|Yellow rice with seasoning, dry packet mix, unprepared|343 7 1.8 74.7|serving=57|
sr_32023|32023|r|KASHI Mushroom & Asparagus Risotto, frozen, unprepared|116 4.3 3.7 17|serving (0.5 package)=284|
sr_35167|35167|r|Fish, salmon, red, (sockeye), kippered (Alaska Native)|141 24.5 4.8 0||
sr_35232|35232|r|Wocas, dried seeds, Oregon, yellow pond lily (Klamath)|361 7.9 1.1 80|serving (1 oz)=28|
sr_36401|36401|r|Restaurant, Latino, chicken and rice, entree, prepared|174 12 5.1 20|cup=141|
sr_36614|36614|r|DENNY'S, chicken nuggets, star shaped, from kid's menu|377 16.3 28.6 13.6|serving=67;piece=16|
sr_42117|42117|r|Imitation cheese, american or cheddar, low cholesterol|390 25 32 1|cup, shredded=113|
sr_43027|43027|r|Jellies, no sugar (with sodium saccharin), any flavors|121 0.6 0 29.6|cup=300;tablespoon=19|
sr_43057|43057|r|Candies, gum drops, no sugar or low calorie (sorbitol)|354 0 0.2 88.1|cup=182;piece=5|
sr_01218|01218|r|Yogurt, fruit variety, nonfat, fortified with vitamin D|95 4.4 0.2 19|container=170|
sr_01250|01250|r|Nutritional supplement for people with diabetes, liquid|88 4.4 3.1 11.9|can=227|
sr_04013|04013|r|Salad dressing, KRAFT Mayo Fat Free Mayonnaise Dressing|64 0.2 0 15.8|tablespoon=16|
sr_04014|04014|r|Salad dressing, KRAFT MIRACLE WHIP FREE Nonfat Dressing|84 0.2 2.7 15.5|tablespoon=16|
sr_04546|04546|r|Shortening bread, soybean (hydrogenated) and cottonseed|884 0 100 0|tablespoon=13;cup=205|
sr_04686|04686|r|Salad dressing, honey mustard dressing, reduced calorie|207 1 10 28.3|serving (2 tablespoon)=30|
sr_05018|05018|r|Chicken, broilers or fryers, skin only, cooked, roasted|454 20.4 40.7 0|serving (0.5 chicken, skin only)=56|
sr_05039|05039|r|Chicken, broilers or fryers, light meat, meat only, raw|114 23.2 1.7 0|serving (0.5 chicken, bone and skin removed)=147|
sr_05057|05057|r|Chicken, broilers or fryers, breast, meat and skin, raw|172 20.9 9.3 0|serving (0.5 breast, bone removed)=145|
sr_05130|05130|r|Chicken, stewing, light meat, meat only, cooked, stewed|213 33 8 0|cup, chopped or diced=140|
sr_05319|05319|r|Chicken, broiler, rotisserie, BBQ, drumstick, meat only|172 27.7 6.8 0|drumstick=71|
sr_05358|05358|r|Chicken, broiler, rotisserie, BBQ, breast meat and skin|175 26.4 7.7 0.1|serving (3 oz)=85;breast=384|
sr_05722|05722|r|Turkey, retail parts, thigh, meat only, cooked, roasted|159 25.1 6.3 0.5|serving (3 oz)=85;thigh=348|
sr_06058|06058|r|CAMPBELL'S Red and White, Chicken Gumbo Soup, condensed|48 1.6 0.8 7.9|serving=126|
sr_06337|06337|r|CAMPBELL'S, Cream of Chicken with Herbs Soup, condensed|65 1.6 3.2 7.3|serving (0.5 cup, condensed)=124|
sr_06408|06408|r|CAMPBELL'S CHUNKY Soups, HEALTHY REQUEST Vegetable Soup|49 1.6 0.4 9.8|cup=245|
sr_06618|06618|r|Sauce, peanut, made from coconut, water, sugar, peanuts|179 2 6.3 28.5|tablespoon=17|
sr_06736|06736|r|Soup, cream of chicken, canned, condensed, single brand|99 2.4 6.5 7.7|serving=126|
sr_06965|06965|r|Soup, pea, low sodium, prepared with equal volume water|62 3.2 1.1 9.9|cup=259|
sr_08045|08045|r|Cereals ready-to-eat, GENERAL MILLS, HONEY NUT CHEERIOS|376 8.9 5 79.7|serving (0.75 cup)=28|
sr_08101|08101|r|Cereals, CREAM OF RICE, cooked with water, without salt|52 0.9 0.1 11.4|cup=244;tablespoon=15|
sr_08173|08173|r|Cereals, farina, enriched, cooked with water, with salt|53 1.8 0.3 10.9|cup=233|
sr_08215|08215|r|Cereals ready-to-eat, QUAKER, Oatmeal Squares, cinnamon|379 11.2 4.9 78.1|cup=56|
sr_08216|08216|r|Cereals ready-to-eat, QUAKER, Toasted Multigrain Crisps|372 12.4 5.1 74.9|serving (1.25 cup)=57|
sr_08243|08243|r|Cereals ready-to-eat, GENERAL MILLS, HONEY NUT CLUSTERS|374 7.7 2 85.2|cup=57|
sr_08436|08436|r|Cereals, QUAKER, Instant Oatmeal, Raisin and Spice, dry|360 9.1 4 75.7|packet=43|
sr_08471|08471|r|Cereals ready-to-eat, KELLOGG'S, SPECIAL K Protein Plus|359 31.2 2.6 60.6|serving (0.75 cup)=32|
sr_08481|08481|r|Cereals ready-to-eat, MALT-O-MEAL, HONEY GRAHAM SQUARES|398 4.5 10 74.7|serving (0.75 cup)=30|
sr_09030|09030|r|Apricots, dehydrated (low-moisture), sulfured, uncooked|320 4.9 0.6 82.9|cup=119|
sr_09071|09071|r|Cherries, sweet, canned, water pack, solids and liquids|46 0.8 0.1 11.8|cup, pitted=248|
sr_09072|09072|r|Cherries, sweet, canned, juice pack, solids and liquids|54 0.9 0 13.8|cup, pitted=250|
sr_09217|09217|r|Orange-grapefruit juice, canned or bottled, unsweetened|43 0.6 0.1 10.3|cup=247|
sr_09269|09269|r|Pineapple, canned, light syrup pack, solids and liquids|52 0.4 0.1 13.5|cup, crushed, sliced, or chunks=252;slice, or ring with liquid=48|
sr_09270|09270|r|Pineapple, canned, heavy syrup pack, solids and liquids|78 0.4 0.1 20.2|cup, crushed, sliced, or chunks=254;slice, or ring with liquid=49|
sr_10010|10010|r|Pork, fresh, leg (ham), whole, separable lean only, raw|136 20.5 5.4 0|serving (1 oz)=28|
sr_10060|10060|r|Pork, fresh, loin, tenderloin, separable lean only, raw|109 21 2.2 0|serving (3 oz)=85|
sr_10117|10117|r|Pork, fresh, variety meats and by-products, spleen, raw|100 17.9 2.6 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10121|10121|r|Pork, fresh, variety meats and by-products, tongue, raw|225 16.3 17.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10149|10149|r|Pork, cured, ham, steak, boneless, extra lean, unheated|122 19.6 4.3 0|serving (1 oz)=28;slice=57|
sr_11180|11180|r|Corn, sweet, yellow, frozen, kernels on cob, unprepared|98 3.3 0.8 23.5|cup, kernels=165|
sr_11195|11195|r|Cowpeas (blackeyes), immature seeds, frozen, unprepared|139 9 0.7 25.1|cup=160;package=284|
sr_11208|11208|r|Dandelion greens, cooked, boiled, drained, without salt|33 2 0.6 6.4|cup, chopped=105|
sr_11223|11223|r|Drumstick leaves, cooked, boiled, drained, without salt|60 5.3 0.9 11.2|cup, chopped=42|
sr_11261|11261|r|Mushrooms, white, cooked, boiled, drained, without salt|28 2.2 0.5 5.3|cup, pieces=156;tablespoon=10|
sr_11604|11604|r|Yambean (jicama), cooked, boiled, drained, without salt|38 0.7 0.1 8.8||
sr_11725|11725|r|Beans, snap, yellow, cooked, boiled, drained, with salt|35 1.9 0.3 7.9|cup=125|
sr_11762|11762|r|Cauliflower, frozen, cooked, boiled, drained, with salt|17 1.6 0.2 3.2|cup=180|
sr_11770|11770|r|Corn, sweet, yellow, cooked, boiled, drained, with salt|96 3.4 1.5 21|ear, small=89;ear, medium=103|
sr_11772|11772|r|Corn, sweet, yellow, canned, cream style, no salt added|72 1.7 0.4 18.1|cup=256;can=482|
sr_11773|11773|r|Corn, sweet, yellow, canned, vacuum pack, no salt added|79 2.4 0.5 19.4|cup=210;can=340|
sr_11780|11780|r|Cowpeas, leafy tips, cooked, boiled, drained, with salt|22 4.7 0.1 2.8|cup, chopped=53|
sr_11802|11802|r|New zealand spinach, cooked, boiled, drained, with salt|12 1.3 0.2 2.1|cup, chopped=180|
sr_11809|11809|r|Peas, edible-podded, cooked, boiled, drained, with salt|40 3.3 0.2 6.5|cup=160|
sr_11814|11814|r|Peas, green, frozen, cooked, boiled, drained, with salt|78 5.2 0.3 14.3|serving (0.5 cup)=80|
sr_11824|11824|r|Peppers, sweet, red, cooked, boiled, drained, with salt|26 0.9 0.2 6.1|tablespoon=12;pepper=73|
sr_11833|11833|r|Potatoes, boiled, cooked without skin, flesh, with salt|86 1.7 0.1 20|serving (0.5 cup)=78;large=300|
sr_11863|11863|r|Squash, winter, all varieties, cooked, baked, with salt|37 0.9 0.4 8.9|cup, cubes=205|
sr_12007|12007|r|Seeds, cottonseed flour, partially defatted (glandless)|359 41 6.2 40.5|cup=94;tablespoon=5|
sr_12539|12539|r|Seeds, sunflower seed kernels, toasted, with salt added|619 17.2 56.8 20.6|cup=134;serving (1 oz)=28|
sr_14134|14134|r|Alcoholic beverage, wine, table, white, Sauvignon Blanc|81 0.1 0 2.1|cup=235;serving=147|
sr_14189|14189|r|Beverages, The COCA-COLA company, Minute Maid, Lemonade|46 0 0 12.1|cup=240|
sr_14262|14262|r|Beverages, citrus fruit juice drink, frozen concentrate|162 1.2 0.1 40.2|cup=282;can=423|
sr_14334|14334|r|Beverages, pineapple and grapefruit juice drink, canned|47 0.2 0.1 11.6|cup=250|
sr_14609|14609|r|Beverages, V8 SPLASH Juice Drinks, Diet Strawberry Kiwi|4 0 0 1.3|serving=238|
sr_14632|14632|r|Beverages, Meal supplement drink, canned, peanut flavor|101 3.5 3.1 14.7|cup=158;can=391|
sr_15187|15187|r|Fish, bass, freshwater, mixed species, cooked, dry heat|146 24.2 4.7 0|fillet=62;serving (3 oz)=85|
sr_15229|15229|r|Mollusks, cuttlefish, mixed species, cooked, moist heat|158 32.5 1.4 1.6|serving (3 oz)=85|
sr_15251|15251|r|USDA Commodity, salmon nuggets, breaded, frozen, heated|212 12.7 11.7 14|serving (1 oz)=28|
sr_16038|16038|r|Beans, navy, mature seeds, cooked, boiled, without salt|140 8.2 0.6 26.1|cup=182|
sr_16041|16041|r|Beans, pink, mature seeds, cooked, boiled, without salt|149 9.1 0.5 27.9|cup=169|
sr_16084|16084|r|Mungo beans, mature seeds, cooked, boiled, without salt|105 7.5 0.6 18.3|cup=180|
sr_16086|16086|r|Peas, split, mature seeds, cooked, boiled, without salt|118 8.3 0.4 21.1|cup=196;tablespoon=12|
sr_16121|16121|r|Soy protein concentrate, produced by alcohol extraction|328 63.6 0.5 25.4|serving (1 oz)=28|
sr_16326|16326|r|Beans, great northern, mature seeds, canned, low sodium|114 7.4 0.4 21|cup=262|
sr_16368|16368|r|Hyacinth beans, mature seeds, cooked, boiled, with salt|117 8.1 0.6 20.7|cup=194|
sr_16434|16434|r|Yardlong beans, mature seeds, cooked, boiled, with salt|118 8.3 0.5 21.1|cup=171|
sr_16504|16504|r|LOMA LINDA Tender Rounds with Gravy, canned, unprepared|145 16.3 5.6 7.4|serving (6 pieces)=80|
sr_16548|16548|r|MORNINGSTAR FARMS Grillers Original, frozen, unprepared|213 23.9 9.3 8.5|burger=64|
sr_17128|17128|r|Veal, shoulder, blade chop, separable lean and fat, raw|148 18.7 7.6 0|serving (3 oz)=85;chop=450|
sr_17177|17177|r|Game meat, rabbit, domesticated, composite of cuts, raw|136 20.1 5.6 0|serving (1 oz)=28|
sr_17449|17449|r|Lamb, Australian, imported, fresh, external fat, cooked|538 16.9 52.3 0|serving (3 oz)=85|
sr_18102|18102|r|Cake, white, prepared from recipe with coconut frosting|356 4.4 10.3 63.2|serving (1 oz)=28;piece=112|
sr_18357|18357|r|Sweet rolls, cinnamon, refrigerated dough with frosting|333 5 12.2 51.6|serving (1 oz)=28;roll=30|
sr_18377|18377|r|Cookies, oatmeal, prepared from recipe, without raisins|447 6.8 17.9 66.4|serving (1 oz)=28;cookie=15|
sr_18388|18388|r|Muffins, wheat bran, toaster-type with raisins, toasted|313 5.5 9.4 55.5|serving (1 oz)=28;muffin, toaster=34|
sr_18402|18402|r|Pie crust, standard-type, prepared from recipe, unbaked|469 5.7 30.8 42.3|piece=24;crust, single=194|
sr_18487|18487|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, S'mores|392 6.2 10.5 69.6|pastry=52|
sr_18953|18953|r|Bread, salvadoran sweet cheese (quesadilla salvadorena)|374 7.1 17.1 47.8|serving=55;cake, square=399|
sr_18983|18983|r|AUSTIN, Cheddar Cheese on Wheat Crackers, sandwich-type|495 7.9 24.5 61.4|package=39|
sr_18986|18986|r|AUSTIN, Grilled Cheese on Wafer Crackers, sandwich-type|493 7.9 23.8 62|package=39|
sr_19438|19438|r|Snacks, KELLOGG, KELLOGG'S RICE KRISPIES TREATS Squares|414 3.4 9 80.5|serving=22|
sr_19440|19440|r|Snacks, M&M MARS, KUDOS Whole Grain Bar, chocolate chip|420 4.5 13 72.3|bar=28|
sr_19893|19893|r|Ice creams, BREYERS, All Natural Light French Chocolate|201 5.3 7.3 29.7|serving=68|
sr_19920|19920|r|Jams, preserves, marmalades, sweetened with fruit juice|212 0 0 52.9||
sr_21102|21102|r|Fast foods, chicken fillet sandwich, plain with pickles|250 16.3 11.2 20.9|sandwich=187|
sr_21106|21106|r|Fast foods, fish sandwich, with tartar sauce and cheese|279 11.3 14.6 26.4|sandwich=134|
sr_21214|21214|r|SUBWAY, tuna sub on white bread with lettuce and tomato|221 12.3 12 16|serving (6 inch, sub)=237;serving (12 inch, sub)=474|
sr_21280|21280|r|DOMINO'S 14" Pepperoni Pizza, Classic Hand-Tossed Crust|273 11.3 11.2 31.9|slice=113;pizza=907|
sr_21383|21383|r|BURGER KING, CROISSAN'WICH with Sausage, Egg and Cheese|308 12.1 21.8 15.9|sandwich=171|
sr_21413|21413|r|Light Ice Cream, soft serve, blended with cookie pieces|169 4 5.7 25.6|cup=225|
sr_22522|22522|r|Pasta with Sliced Franks in Tomato Sauce, canned entree|90 4.4 2.4 12.7|serving=252|
sr_22903|22903|r|Pizza, pepperoni topping, regular crust, frozen, cooked|274 14.4 13.1 24.7|serving (0.25 pizza)=127;pizza=532|
sr_23437|23437|r|Beef, New Zealand, imported, sweetbread, cooked, boiled|318 12.5 29.8 0|serving (3 oz)=85|
sr_25007|25007|r|Snacks, M&M MARS, KUDOS Whole Grain Bars, peanut butter|463 5.9 20.8 64.7|bar=28|
sr_25032|25032|r|Snacks, granola bar, KASHI GOLEAN, chewy, mixed flavors|390 16.7 7.7 63.4|bar=78|
sr_25039|25039|r|Snacks, granola bars, QUAKER OATMEAL TO GO, all flavors|389 6.7 6.7 75.5|bar=60|
sr_28047|28047|r|KEEBLER, BAKER'S TREASURES, Chocolate Chip Cookie, soft|437 5.3 16 69.9|serving (2 cookies)=32|
sr_28048|28048|r|KEEBLER, BAKER'S TREASURES, Oatmeal Raisin Cookie, soft|420 6.1 14.4 69.1|serving (2 cookies)=32|
sr_28088|28088|r|KEEBLER, FUDGE SHOPPE, Fudge Stripes, Holiday/Spiderman|498 4.1 23.6 68.8|serving (3 cookies)=31|
sr_28129|28129|r|KEEBLER, SANDIES, Pecan Shortbread Cookies, Reduced Fat|488 6.7 21.8 67.1|serving (2 cookies)=31|
sr_28154|28154|r|KEEBLER, Vienna Fingers with Creme Filling, Reduced Fat|465 4.5 15 78.1|serving (2 cookies)=31|
sr_28158|28158|r|KEEBLER, WHEATABLES, Nut Crisp Crackers, Roasted Almond|472 8.4 20.4 66.5|serving (16 crackers)=30|
sr_28188|28188|r|KELLOGG'S, SPECIAL K, Cracker Chips, Sour Cream & Onion|365 7.1 8 74.3|serving (27 chips)=30|
sr_28249|28249|r|SUNSHINE, CHEEZ-IT, White Cheddar, Reduced Fat Crackers|443 9.7 13.6 72|serving (25 crackers)=30|
sr_28256|28256|r|AUSTIN, Peanut Butter on Cheese Crackers, sandwich-type|492 10.8 24.5 59|package=39|
sr_28257|28257|r|AUSTIN, Peanut Butter on Toasty Crackers, sandwich-type|489 10.6 23.8 60.2|package=39|
sr_28258|28258|r|AUSTIN, Cheddar Cheese on Wafer Crackers, sandwich-type|489 7.8 23 62.6|package=39|
sr_31033|31033|r|Ginger root, pickled, canned, with artificial sweetener|20 0.3 0.1 4.8|serving (2 tablespoon)=25|
sr_35030|35030|r|Cranberry, low bush or lingenberry, raw (Alaska Native)|55 0.4 0.5 12.2||
sr_36048|36048|r|CARRABBA'S ITALIAN GRILL, spaghetti with pomodoro sauce|104 3.4 1.8 18.6|serving=489|
sr_42139|42139|r|Granola bar, soft, milk chocolate coated, peanut butter|536 9.6 31.2 54.1|serving (1 oz)=28|
sr_01222|01222|r|Yogurt, chocolate, nonfat milk, fortified with vitamin D|112 3.5 0 23.5|container=170|
sr_04034|04034|r|Oil, soybean, salad or cooking, (partially hydrogenated)|884 0 100 0|tablespoon=14;cup=218|
sr_04610|04610|r|Margarine, regular, 80% fat, composite, stick, with salt|717 0.2 80.7 0.7|tablespoon=14;cup=227|
sr_04633|04633|r|Margarine-like, vegetable oil spread, 20% fat, with salt|175 0 19.5 0.4|tablespoon=15;cup=240|
sr_04650|04650|r|Oil, industrial, soy, refined, for woks and light frying|884 0 100 0|tablespoon=14;cup=218|
sr_04663|04663|r|Oil, industrial, palm kernel (hydrogenated), filling fat|884 0 100 0|tablespoon=14;cup=218|
sr_05120|05120|r|Chicken, roasting, dark meat, meat only, cooked, roasted|178 23.3 8.8 0|cup, chopped or diced=140|
sr_05133|05133|r|Chicken, capons, meat and skin and giblets and neck, raw|232 18.5 16.9 0.1|serving (3 oz)=85|
sr_05194|05194|r|Turkey, all classes, leg, meat and skin, cooked, roasted|208 27.9 9.8 0|leg, bone removed=546|
sr_05294|05294|r|Turkey thigh, pre-basted, meat and skin, cooked, roasted|157 18.8 8.5 0|serving (3 oz)=85;thigh, bone removed=314|
sr_05711|05711|r|Turkey, retail parts, breast, meat only, cooked, roasted|136 29.5 2 0|breast=863;serving (3 oz)=85|
sr_06003|06003|r|CAMPBELL'S Red and White, Beefy Mushroom Soup, condensed|40 2.4 1.6 4.8|serving=126|
sr_06177|06177|r|Soup, minestrone, canned, reduced sodium, ready-to-serve|50 2 0.8 9|cup=245|
sr_06183|06183|r|Soup, chicken broth, less/reduced sodium, ready to serve|7 1.4 0 0.4|cup=240|
sr_06215|06215|r|CAMPBELL'S, 98% Fat Free Broccoli Cheese Soup, condensed|56 1.6 1.2 9.7|serving (0.5 cup, condensed)=124|
sr_06218|06218|r|CAMPBELL'S, 98% Fat Free Cream of Celery Soup, condensed|56 0.8 2.4 7.3|serving (0.5 cup, condensed)=124|
sr_06228|06228|r|PREGO Pasta, Mini Meatball Italian Sauce, ready-to-serve|77 3.1 2.3 10|serving=130|
sr_06340|06340|r|CAMPBELL'S Red and White, Cream of Onion Soup, condensed|81 0.8 4.8 8.1|serving=124|
sr_06543|06543|r|CAMPBELL'S Homestyle Mexican Style Chicken Tortilla Soup|53 2.9 0.8 8.2|cup=245|
sr_06548|06548|r|CAMPBELL'S Homestyle Chicken with White & Wild Rice Soup|41 2.5 0.4 6.9|cup=245|
sr_07966|07966|r|Pork sausage, link/patty, reduced fat, cooked, pan-fried|267 20.9 20.3 0.2|serving (3 oz)=85;package=343|
sr_07976|07976|r|Sausage, chicken or turkey, Italian style, lower sodium|183 21.4 4.5 14.3||
sr_08102|08102|r|Cereals, CREAM OF WHEAT, regular, 10 minute cooking, dry|370 10.5 1.5 76.5|tablespoon=11;serving (3 tablespoon)=33|
sr_08231|08231|r|Cereals, QUAKER, Oat Bran, QUAKER/MOTHER'S Oat Bran, dry|364 17 8 62.9|serving (0.5 cup)=40|
sr_08347|08347|r|Cereals ready-to-eat, MALT-O-MEAL, BERRY COLOSSAL CRUNCH|396 4.2 4.2 86.6|serving (0.75 cup)=30|
sr_08500|08500|r|Cereals ready-to-eat, MALT-O-MEAL, Frosted Mini SPOONERS|354 9.1 1.9 81.8|cup=55|
sr_08504|08504|r|Cereals ready-to-eat, RALSTON Enriched Wheat Bran flakes|310 10.2 3.4 79.8|serving=29;cup=42|
sr_08531|08531|r|Cereals ready-to-eat, KELLOGG, SPECIAL K, Fruit & Yogurt|367 7.1 2.9 85.3|serving (0.75 cup)=32|
sr_08586|08586|r|Cereals ready-to-eat, GENERAL MILLS, 25% Less Sugar TRIX|383 5.4 4 85.5|cup=28|
sr_08588|08588|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S CINNABON cereal|410 5.7 7.3 83.3|cup=30|
sr_08593|08593|r|Cereals ready-to-eat, GENERAL MILLS, CHEERIOS, Chocolate|380 5.8 5.1 83.5|serving (0.75 cup)=27|
sr_08678|08678|r|Cereals ready-to-eat, GENERAL MILLS, Apple Cinnamon CHEX|408 4.7 6.5 82.8|serving (0.75 cup)=31|
sr_09093|09093|r|Figs, canned, extra heavy syrup pack, solids and liquids|107 0.4 0.1 27.9|cup=261|
sr_09214|09214|r|Orange juice, frozen concentrate, unsweetened, undiluted|148 2.4 0.3 35.2|cup=262|
sr_09220|09220|r|Tangerines, (mandarin oranges), canned, light syrup pack|61 0.5 0.1 16.2|cup=252|
sr_09516|09516|r|Fruit juice smoothie, BOLTHOUSE FARMS, strawberry banana|52 0.4 0.3 12.4|cup=233|
sr_10106|10106|r|Pork, fresh, variety meats and by-products, kidneys, raw|100 16.5 3.3 0|serving (1 oz)=28;kidney=233|
sr_10119|10119|r|Pork, fresh, variety meats and by-products, stomach, raw|159 16.9 10.1 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10852|10852|r|HORMEL ALWAYS TENDER, Pork Tenderloin, Teriyaki-Flavored|119 18.2 3.1 4.6|serving (4 oz)=112|
sr_11019|11019|r|Asparagus, frozen, cooked, boiled, drained, without salt|18 3 0.4 1.9|cup=180|
sr_11037|11037|r|Lima beans, immature seeds, frozen, fordhook, unprepared|106 6.4 0.4 19.8|cup=160;package=284|
sr_11056|11056|r|Beans, snap, green, canned, regular pack, drained solids|22 1.1 0.5 4.3|cup=135;serving (10 beans)=62|
sr_11311|11311|r|Peas, green, canned, drained solids, rinsed in tap water|71 4.3 1 11.8|can=257;cup=163|
sr_11369|11369|r|Potatoes, microwaved, cooked in skin, skin, without salt|132 4.4 0.1 29.6|skin=58|
sr_11865|11865|r|Squash, winter, acorn, cooked, boiled, mashed, with salt|34 0.7 0.1 8.8|cup, mashed=245|
sr_11905|11905|r|Corn, sweet, white, canned, whole kernel, drained solids|71 2.3 1.4 15.1|cup=164;can=298|
sr_11983|11983|r|Pickles, chowchow, with cauliflower onion mustard, sweet|121 1.5 0.9 26.6|cup=245|
sr_11998|11998|r|Mushrooms, portabella, exposed to ultraviolet light, raw|22 2.1 0.4 3.9|cup, diced=86;piece, whole=84|
sr_12037|12037|r|Seeds, sunflower seed kernels, dry roasted, without salt|582 19.3 49.8 24.1|cup=128;serving (1 oz)=28|
sr_12038|12038|r|Seeds, sunflower seed kernels, oil roasted, without salt|592 20.1 51.3 22.9|cup=135;serving (1 oz)=28|
sr_14097|14097|r|Alcoholic Beverage, wine, table, red, Cabernet Sauvignon|83 0.1 0 2.6|cup=235;serving=147|
sr_14357|14357|r|Beverages, tea, instant, decaffeinated, lemon, sweetened|401 0.1 0.7 98.6|serving=23;cup=182|
sr_14548|14548|r|Beverages, tea, instant, lemon, with added ascorbic acid|385 0.6 0.3 97.6|serving=23;cup=182|
sr_15071|15071|r|Fish, rockfish, Pacific, mixed species, cooked, dry heat|109 22.2 1.6 0|fillet=149;serving (3 oz)=85|
sr_15158|15158|r|Mollusks, clam, mixed species, cooked, breaded and fried|202 14.2 11.2 10.3|serving (3 oz)=85;serving (20 small)=188|
sr_16050|16050|r|Beans, white, mature seeds, cooked, boiled, without salt|139 9.7 0.4 25.1|cup=179;tablespoon=11|
sr_16136|16136|r|Winged beans, mature seeds, cooked, boiled, without salt|147 10.6 5.8 14.9|cup=172|
sr_16168|16168|r|Soymilk, chocolate, with added calcium, vitamins A and D|63 2.3 1.5 10|cup=243|
sr_17276|17276|r|Veal, shank (fore and hind), separable lean and fat, raw|113 19.2 3.5 0|serving (1 oz)=28|
sr_17285|17285|r|Lamb, Australian, imported, fresh, separable fat, cooked|639 9.4 66.4 0|serving (3 oz)=85|
sr_18127|18127|r|Cake, snack cakes, creme-filled, chocolate with frosting|399 3.6 15.9 60.3|serving (1 oz)=28;cupcake=50|
sr_18186|18186|r|Cookies, peanut butter, commercially prepared, soft-type|457 5.3 24.4 57.7|serving (1 oz)=28;cookie=15|
sr_18200|18200|r|Cookies, oatmeal, commercially prepared, special dietary|449 4.8 18 69.9|serving (1 oz)=28;cookie, medium=7|
sr_18261|18261|r|English muffins, mixed-grain, toasted (includes granola)|255 9.9 1.9 50.3|serving (1 oz)=28;muffin=61|
sr_18289|18289|r|Pancakes, plain, dry mix, complete (includes buttermilk)|368 9.8 3.1 73.7|serving (0.333 cup)=52;serving (1 oz)=28|
sr_18416|18416|r|Bread, white, commercially prepared, low sodium, no salt|267 8.2 3.6 49.6|serving (1 oz)=28;cup, crumbs=45|
sr_18635|18635|r|PILLSBURY, Cinnamon Rolls with Icing, refrigerated dough|330 4.3 11.3 53.4|serving=44|
sr_18984|18984|r|AUSTIN, Cheddar Cheese on Cheese Crackers, sandwich-type|494 7.5 24.9 60|package=39|
sr_18985|18985|r|AUSTIN, Chocolatey Peanut Butter Crackers, sandwich-type|479 7.7 20.8 66.2|package=39|
sr_18995|18995|r|KELLOGG'S, EGGO, Biscuit Scramblers, Bacon, Egg & Cheese|258 8.8 7.9 38.3|bscuit=105|
sr_19204|19204|r|Puddings, lemon, dry mix, instant, prepared with 2% milk|107 2.8 1.7 20.2|serving=8;package=32|
sr_19232|19232|r|Flan, caramel custard, dry mix, prepared with whole milk|113 3 3 18.7||
sr_19281|19281|r|Frozen novelties, ice type, italian, restaurant-prepared|53 0 0 13.5|cup=232;serving (0.5 cup)=116|
sr_19883|19883|r|Ice creams, BREYERS, No Sugar Added, Vanilla Fudge Twirl|153 3.5 5.7 25.6|serving=72|
sr_19887|19887|r|Frozen novelties, KLONDIKE, SLIM-A-BEAR Vanilla Sandwich|239 3.9 5.9 42.8|serving=64|
sr_21500|21500|r|KASHI Pizza, Mushroom Trio & Spinach, frozen, unprepared|222 12.7 8.3 24.6|serving (0.33 pizza)=113|
sr_22981|22981|r|KASHI, Chicken Enchilada with Ancho Sauce, Frozen Entree|111 4.9 3.7 14.9|package=255|
sr_23422|23422|r|Beef, New Zealand, imported, knuckle, cooked, fast fried|178 27.5 7.6 0|serving (3 oz)=85|
sr_25033|25033|r|Snacks, granola bar, KASHI TLC Bar, chewy, mixed flavors|429 18.6 15.7 53.3|bar=35|
sr_27067|27067|r|Sauce, OLD EL PASO, enchilada, red, mild, ready to serve|29 0.6 0.7 5|serving (0.25 cup)=58;cup=230|
sr_28095|28095|r|KEEBLER, FUDGE SHOPPE, Jumbo Fudge Sticks, Peanut Butter|537 7.1 30.2 60.6|cookie=31|
sr_28139|28139|r|KEEBLER, TOWN HOUSE, FLIPSIDES, Pretzel Crackers, Cheese|476 8 22.5 61.3|serving (5 crackers)=15|
sr_28239|28239|r|SUNSHINE, CHEEZ-IT, Duoz Sharp Cheddar Parmesan Crackers|500 9.7 25 60.5|serving (25 crackers)=30|
sr_28242|28242|r|SUNSHINE, GRIPZ, Cheez-It Mixx and Cheesy Pizza Crackers|484 10.8 21.3 63.7|pouch=25|
sr_28251|28251|r|SUNSHINE, CHEEZ-IT, 100 Calorie Right Bites, Reduced Fat|452 13.3 14.6 67|package=21|
sr_28293|28293|r|Cookie, butter or sugar, with chocolate icing or filling|503 4.1 23.5 68.8|serving (3 cookies)=31|
sr_28361|28361|r|PEPPERIDGE FARM, Goldfish, Baked Snack Crackers, Cheddar|457 11.7 16.1 66.2|serving (10 goldfish)=5|
sr_32005|32005|r|Macaroni and cheese, box mix with cheese sauce, prepared|164 6.7 5 23.1|cup, prepared=189|
sr_32030|32030|r|KASHI Italian Vegetable Medley Pasta, frozen, unprepared|106 4.7 2.6 16.3|serving (0.5 package)=298|
sr_35003|35003|r|Agutuk, meat-caribou (Alaskan ice cream) (Alaska Native)|258 21.7 18.6 0.9||
sr_35157|35157|r|Fish, salmon, red, canned, bones removed (Alaska Native)|161 27.3 5.8 0||
sr_35168|35168|r|Fish, salmon, king, with skin, kippered, (Alaska Native)|209 23.2 13 0||
sr_35235|35235|r|Wocas, tuber, cooked, Oregon, yellow pond lily (Klamath)|34 0.7 0.4 7.1|serving (1 oz)=28|
sr_36408|36408|r|Restaurant, Latino, pupusas con frijoles (pupusas, bean)|229 5.6 9 31.5|piece=126|
sr_42137|42137|r|Salad dressing, peppercorn dressing, commercial, regular|564 1.2 61.4 3.5|tablespoon=13;cup=208|
sr_42153|42153|r|Salad dressing, blue or roquefort cheese dressing, light|86 2.1 2.7 13.2|tablespoon=16;cup=249|
sr_43369|43369|r|Beverages, Chocolate-flavored drink, whey and milk based|49 0.6 0.4 10.7|cup=244|
sr_01058|01058|r|Sour dressing, non-butterfat, cultured, filled cream-type|178 3.3 16.6 4.7|tablespoon=12;cup=235|
sr_01189|01189|r|KRAFT CHEEZ WHIZ LIGHT Pasteurized Process Cheese Product|215 16.3 9.5 16.2|serving (2 tablespoon)=35|
sr_01224|01224|r|Protein supplement, milk based, Muscle Milk Light, powder|396 50 12 22|serving (2 scoop)=50|
sr_04618|04618|r|Margarine, regular, 80% fat, composite, tub, without salt|713 0.2 80.2 0.8|tablespoon=14;cup=227|
sr_04644|04644|r|Oil, industrial, canola for salads, woks and light frying|884 0 100 0|tablespoon=14;teaspoon=5|
sr_04674|04674|r|Margarine-like spread, SMART BALANCE Light Buttery Spread|337 0 36.4 2|tablespoon=14|
sr_05118|05118|r|Chicken, roasting, light meat, meat only, cooked, roasted|153 27.1 4.1 0|cup, chopped or diced=140|
sr_05190|05190|r|Turkey, all classes, back, meat and skin, cooked, roasted|244 26.6 14.4 0.2|cup, chopped or diced=140;serving (0.5 back, bone removed)=262|
sr_05196|05196|r|Turkey, all classes, wing, meat and skin, cooked, roasted|229 27.4 12.4 0|wing, bone removed=186|
sr_05293|05293|r|Turkey breast, pre-basted, meat and skin, cooked, roasted|126 22.2 3.5 0|serving (3 oz)=85;serving (0.5 breast, bone removed)=864|
sr_06014|06014|r|CAMPBELL'S Red and White, Broccoli Cheese Soup, condensed|81 1.6 3.6 9.7|serving=124|
sr_06029|06029|r|CAMPBELL'S, HEALTHY REQUEST, chicken with rice, condensed|46 1.6 1.2 7.2|serving (0.5 cup)=126|
sr_06032|06032|r|Soup, beef broth bouillon and consomme, canned, condensed|11 2.5 0 0.3|serving (0.5 cup)=124;can=310|
sr_06062|06062|r|CAMPBELL'S, Red and White, Chicken Noodle Soup, condensed|47 2.4 1.5 6|serving (0.5 cup)=123|
sr_06117|06117|r|CAMPBELL'S Red and White, Bean with Bacon Soup, condensed|125 6.3 2.3 19.5|serving=128|
sr_06219|06219|r|CAMPBELL'S, 98% Fat Free Cream of Chicken Soup, condensed|55 1.8 2 7.5|serving (0.5 cup, condensed)=124|
sr_06224|06224|r|PREGO Pasta, Fresh Mushroom Italian Sauce, ready-to-serve|54 1.5 1.2 10|serving=130|
sr_06225|06225|r|PREGO Pasta, Garlic Supreme Italian Sauce, ready-to-serve|85 1.5 3.1 13.1|serving=130|
sr_06240|06240|r|PREGO Pasta, Zesty Mushroom Italian Sauce, ready-to-serve|85 1.5 2.7 13.9|serving=130|
sr_06249|06249|r|Soup, pea, green, canned, prepared with equal volume milk|94 5 2.8 12.7|cup=254;can, , prepared=616|
sr_06311|06311|r|CAMPBELL'S Red and White, Chicken Won Ton Soup, condensed|40 2.4 0.8 6.4|serving=126|
sr_06334|06334|r|CAMPBELL'S Red and White, Cream of Celery Soup, condensed|73 0.8 4.8 7.3|serving=124|
sr_06342|06342|r|CAMPBELL'S Red and White, Cream of Shrimp Soup, condensed|81 2.4 4.8 6.5|serving=124|
sr_06355|06355|r|CAMPBELL'S Red and White, Golden Mushroom Soup, condensed|65 1.6 2.8 8.1|serving=124|
sr_06433|06433|r|CAMPBELL'S CHUNKY Soups, Old Fashioned Potato Ham Chowder|78 2.5 4.5 6.9|cup=245|
sr_06475|06475|r|Soup, beef broth or bouillon, powder, prepared with water|3 0.2 0.1 0.3|serving=240;cup=240|
sr_06480|06480|r|Soup, chicken broth or bouillon, dry, prepared with water|4 0.3 0.2 0.3|cup=241|
sr_06587|06587|r|CAMPBELL'S Soup on the Go, Chicken with Mini Noodles Soup|26 1.3 0.7 3.6|container=305|
sr_06748|06748|r|Soup, PROGRESSO, beef barley, traditional, ready to serve|47 2.7 1 6.7|cup=210;can=526|
sr_06955|06955|r|Soup, cream of chicken, canned, condensed, reduced sodium|58 1.8 1.3 9.5|serving (0.5 cup)=124|
sr_07077|07077|r|Smoked link sausage, pork and beef, nonfat dry milk added|313 13.3 27.6 1.9|link=68;link, , little=16|
sr_07236|07236|r|OSCAR MAYER, Smokies Sausage Little Cheese (pork, turkey)|315 13.5 28.2 1.7|link=9;serving=57|
sr_07943|07943|r|Turkey, breast, smoked, lemon pepper flavor, 97% fat-free|95 20.9 0.7 1.3|slice=28|
sr_08096|08096|r|Cereals, QUAKER, Instant Grits, Country Bacon flavor, dry|340 9.9 1.7 75.4|packet=28|
sr_08462|08462|r|Cereals ready-to-eat, KASHI, ORGANIC PROMISE Autumn Wheat|338 12 1.4 79|serving (29 biscuits)=54|
sr_08543|08543|r|Cereals ready-to-eat, KELLOGG'S, SPECIAL K Vanilla Almond|366 7.8 4 83|serving (0.75 cup)=30|
sr_08590|08590|r|Cereals ready-to-eat, KASHI HEART TO HEART, Warm Cinnamon|365 11.6 4.9 78.5|serving (0.75 cup)=33|
sr_08592|08592|r|Cereals ready-to-eat, GENERAL MILLS, CHEERIOS, Banana Nut|375 5.5 4 84.7|serving (0.75 cup)=28|
sr_08649|08649|r|Cereals ready-to-eat, KASHI GOLEAN CRISP Cinnamon Crumble|362 22.1 8.2 62.6|serving (0.75 cup)=51|
sr_08679|08679|r|Cereals ready-to-eat, GENERAL MILLS, FROSTED TOAST CRUNCH|410 5.2 10.1 78.6|serving (0.75 cup)=30|
sr_08683|08683|r|Cereals ready-to-eat, CASCADIAN FARM, Multi-Grain Squares|387 9.4 1.9 83|cup=53|
sr_08690|08690|r|Cereals, QUAKER, oatmeal, REAL MEDLEYS, apple walnut, dry|390 8.2 10.4 70.5|package=75|
sr_08691|08691|r|Cereals, QUAKER, oatmeal, REAL MEDLEYS, summer berry, dry|353 11.3 4.4 72.6|package=70|
sr_08692|08692|r|Cereals, QUAKER, oatmeal, REAL MEDLEYS, peach almond, dry|387 10.1 9.8 68.6|package=75|
sr_09255|09255|r|Pears, canned, extra light syrup pack, solids and liquids|47 0.3 0.1 12.2|cup, halves=247;half, with liquid=76|
sr_09258|09258|r|Pears, canned, extra heavy syrup pack, solids and liquids|97 0.2 0.1 25.3|cup, halves=266;half, with liquid=79|
sr_09401|09401|r|Applesauce, canned, unsweetened, with added ascorbic acid|42 0.2 0.1 11.3|cup=244|
sr_10070|10070|r|Pork, fresh, shoulder, whole, separable lean and fat, raw|236 17.2 18 0|serving (1 oz)=28|
sr_10109|10109|r|Pork, fresh, variety meats and by-products, leaf fat, raw|857 1.8 94.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10115|10115|r|Pork, fresh, variety meats and by-products, pancreas, raw|199 18.6 13.2 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10150|10150|r|Pork, cured, ham, whole, separable lean and fat, unheated|246 18.5 18.5 0.1|cup=140;serving (1 oz)=28|
sr_10185|10185|r|Pork, cured, ham, extra lean and regular, canned, roasted|167 20.9 8.4 0.5|cup=140;serving (3 oz)=85|
sr_10803|10803|r|USDA Commodity, pork, ground, fine/coarse, frozen, cooked|265 23.6 18.2 0|serving (1 oz)=28;serving (3 oz)=85|
sr_11250|11250|r|Lettuce, butterhead (includes boston and bibb types), raw|13 1.4 0.2 2.2|cup, shredded or chopped=55;head=163|
sr_11368|11368|r|Potatoes, microwaved, cooked in skin, flesh, without salt|100 2.1 0.1 23.3|serving (0.5 cup)=78;potato=156|
sr_11393|11393|r|Potatoes, hash brown, frozen, with butter sauce, prepared|178 2.5 8.8 24.1||
sr_11431|11431|r|Radishes, oriental, cooked, boiled, drained, without salt|17 0.7 0.2 3.4|cup, sliced=147|
sr_11729|11729|r|Beans, snap, green, canned, no salt added, drained solids|22 1.1 0.5 4.3|cup=153;serving (10 beans)=62|
sr_11807|11807|r|Onions, frozen, whole, cooked, boiled, drained, with salt|26 0.7 0.1 6.1|cup=210|
sr_11822|11822|r|Peppers, sweet, green, cooked, boiled, drained, with salt|26 0.9 0.2 6.1|tablespoon=12;pepper=73|
sr_11892|11892|r|Turnip greens, frozen, cooked, boiled, drained, with salt|29 3.4 0.4 5|serving (0.5 cup)=82|
sr_11901|11901|r|Corn, sweet, white, cooked, boiled, drained, without salt|97 3.3 1.4 21.7|ear, small=89;ear, medium=103|
sr_11932|11932|r|Beans, snap, yellow, canned, regular pack, drained solids|20 1.2 0.1 4.5|cup=153;serving (10 beans)=62|
sr_12567|12567|r|Nuts, almonds, oil roasted, with salt added, smoke flavor|607 21.4 55.9 17.9|serving (1 oz)=28|
sr_12698|12698|r|Seeds, sesame butter, tahini, type of kernels unspecified|592 17.4 53 21.5|tablespoon=15|
sr_13147|13147|r|Beef, rib, shortribs, separable lean and fat, choice, raw|388 14.4 36.2 0|serving (1 oz)=28|
sr_14367|14367|r|Beverages, tea, instant, unsweetened, prepared with water|1 0.1 0 0.2|cup=238;serving=178|
sr_14438|14438|r|Beverages, water, bottled, non-carbonated, CRYSTAL GEYSER|0 0 0 0|cup=237;bottle=237|
sr_15019|15019|r|Fish, cod, Pacific, raw (may have been previously frozen)|69 15.3 0.4 0|fillet=116;serving (3 oz)=85|
sr_16002|16002|r|Beans, adzuki, mature seeds, cooked, boiled, without salt|128 7.5 0.1 24.8|cup=230|
sr_16023|16023|r|Beans, french, mature seeds, cooked, boiled, without salt|129 7.1 0.8 24|cup=177|
sr_16048|16048|r|Beans, yellow, mature seeds, cooked, boiled, without salt|144 9.2 1.1 25.3|cup=177|
sr_16275|16275|r|Vitasoy USA Organic Nasoya Sprouted, Tofu Plus Super Firm|115 13.2 5.9 2.2|serving (3 oz)=85|
sr_16361|16361|r|Cowpeas, catjang, mature seeds, cooked, boiled, with salt|117 8.1 0.7 20.3|cup=171|
sr_16527|16527|r|WORTHINGTON Meatless Corned Beef Roll, frozen, unprepared|245 18.6 14.5 9.9|serving (2 slices)=55|
sr_17126|17126|r|Veal, shoulder, arm, separable lean only, cooked, braised|201 35.7 5.3 0|serving (3 oz)=85|
sr_17127|17127|r|Veal, shoulder, arm, separable lean only, cooked, roasted|164 26.1 5.8 0|serving (3 oz)=85|
sr_17370|17370|r|Lamb, New Zealand, imported, ground lamb, cooked, braised|192 22.6 11.3 0|serving (3 oz)=85|
sr_17437|17437|r|Veal, loin, chop, separable lean and fat, cooked, grilled|198 28 9.5 0.2|serving (3 oz)=85;chop=153|
sr_18160|18160|r|Cookies, chocolate chip, commercially prepared, soft-type|444 3.6 19.8 65.8|cookie=14;serving (1 oz)=28|
sr_18208|18208|r|Cookies, sugar, prepared from recipe, made with margarine|472 5.9 23.4 60|serving (1 oz)=28;cookie=14|
sr_18334|18334|r|Pie crust, standard-type, frozen, ready-to-bake, enriched|457 6.2 26.1 48.6|piece=18;pie crust=173|
sr_18476|18476|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Blueberry|412 4.6 13.3 68.4|pastry=52|
sr_18616|18616|r|MISSION FOODS, MISSION Flour Tortillas, Soft Taco, 8 inch|287 8.7 6 49.6|serving=51|
sr_18633|18633|r|PILLSBURY GRANDS, Buttermilk Biscuits, refrigerated dough|293 6.2 11.3 42.4|biscuit=34|
sr_19121|19121|r|Puddings, banana, dry mix, instant, prepared with 2% milk|105 2.8 1.7 19.7|serving (0.5 cup, From)=147|
sr_19122|19122|r|Puddings, banana, dry mix, regular, prepared with 2% milk|101 2.9 1.7 18.4|serving (0.5 cup, From)=142|
sr_19328|19328|r|Candies, MARS SNACKFOOD US, COCOAVIA Crispy Chocolate Bar|517 8.2 26.2 62.1|serving=20|
sr_20523|20523|r|Spaghetti, protein-fortified, cooked, enriched (n x 6.25)|164 8.9 0.2 30.9|cup=140|
sr_21022|21022|r|Fast foods, english muffin, with egg, cheese, and sausage|286 13.4 18.1 17.4|item=165|
sr_21291|21291|r|LITTLE CAESARS 14" Pepperoni Pizza, Large Deep Dish Crust|265 12.9 10.8 29|slice=104;pie=938|
sr_21307|21307|r|Fast foods, griddle cake sandwich, egg, cheese, and bacon|272 12 13.2 26.2|item=174|
sr_23094|23094|r|Beef, chuck for stew, separable lean and fat, select, raw|124 21.9 4 0.2|serving (3 oz)=85|
sr_23095|23095|r|Beef, chuck for stew, separable lean and fat, choice, raw|130 21.6 4.8 0.1|serving (3 oz)=85|
sr_23296|23296|r|Beef, Australian, imported, grass-fed, external fat, raw|509 11.3 51.4 0.4|serving (1 oz)=28|
sr_23475|23475|r|Beef, ground, 93% lean meat / 7% fat, loaf, cooked, baked|192 27 8.4 0|serving (3 oz)=85|
sr_23480|23480|r|Beef, ground, 97% lean meat / 3% fat, loaf, cooked, baked|154 27.6 4.1 0|serving (3 oz)=85|
sr_23561|23561|r|Beef, ground, 95% lean meat / 5% fat, loaf, cooked, baked|174 27.3 6.4 0|serving (3 oz)=85|
sr_25034|25034|r|Snacks, granola bar, KASHI GOLEAN, crunchy, mixed flavors|393 17.9 9.2 59.6|bar=47|
sr_25038|25038|r|Snacks, granola bars, soft, almond, confectioners coating|455 8.6 20 60.1|bar=35|
sr_28076|28076|r|KEEBLER, FUDGE SHOPPE, Cheesecake Middles, Dark Chocolate|506 4.4 26.5 64.7|serving (3 cookies)=26|
sr_28176|28176|r|KELLOGG'S, POP-TARTS, Frosted Wild Grape Toaster Pastries|390 4.1 9.8 71.8|pastry=50|
sr_28266|28266|r|KEEBLER, READY CRUST, Graham Pie Crust (10"), Reduced Fat|472 4.9 17.5 73.5|serving (0.125 crust)=21|
sr_28301|28301|r|Cookies, peanut butter, commercially prepared, sugar free|523 10.3 31 50.5|serving=29|
sr_28352|28352|r|Cookies, vanilla sandwich with creme filling, reduced fat|423 4.2 10.4 78.2|serving, cookie=48|
sr_28363|28363|r|PEPPERIDGE FARM, Goldfish, Baked Snack Crackers, Original|467 9.4 18.4 65.8|serving (10 goldfish)=5|
sr_28364|28364|r|PEPPERIDGE FARM, Goldfish, Baked Snack Crackers, Parmesan|459 11.2 17.3 64.7|serving (10 goldfish)=5|
sr_28371|28371|r|UDI'S, Gluten Free, Soft & Delicious White Sandwich Bread|298 5.4 8 51.2|slice=28|
sr_31010|31010|r|CAMPBELL'S, V8 Vegetable Juice, Essential Antioxidants V8|21 0.8 0 4.5|serving (8 oz)=243;serving=243|
sr_35039|35039|r|Fish, herring eggs on giant kelp, Pacific (Alaska Native)|63 11.3 0.8 2.6||
sr_36609|36609|r|CRACKER BARREL, macaroni n' cheese plate, from kid's menu|192 6.5 11.5 15.6|serving=257;cup=149|
sr_42258|42258|r|Cheese product, pasteurized process, cheddar, reduced fat|240 17.6 14.1 10.6|slice=28|
sr_42290|42290|r|Milk, fluid, nonfat, calcium fortified (fat free or skim)|35 3.4 0.2 4.9|cup=247|
sr_42297|42297|r|Cereals ready-to-eat, POST GREAT GRAINS Banana Nut Crunch|390 9.8 8.8 70.9|cup=59|
sr_44061|44061|r|Puddings, chocolate flavor, low calorie, instant, dry mix|356 5.3 2.4 78.2|serving=10;package=40|
sr_44258|44258|r|Puddings, chocolate flavor, low calorie, regular, dry mix|365 10.1 3 74.4|serving=10;package=40|
sr_01175|01175|r|Milk, fluid, 1% fat, without added vitamin A and vitamin D|42 3.4 1 5|cup=244|
sr_04142|04142|r|Salad dressing, french dressing, reduced fat, without salt|233 0.6 13.5 29.3|tablespoon=16;cup=260|
sr_04550|04550|r|Shortening frying (heavy duty), beef tallow and cottonseed|900 0 100 0|tablespoon=13;cup=205|
sr_05010|05010|r|Chicken, broilers or fryers, meat and skin, cooked, stewed|219 24.7 12.6 0|cup, chopped or diced=140|
sr_05034|05034|r|Chicken, broilers or fryers, dark meat, meat and skin, raw|237 16.7 18.3 0|serving (3 oz)=85|
sr_05066|05066|r|Chicken, broilers or fryers, drumstick, meat and skin, raw|161 18.1 9.2 0.1|drumstick, with skin=133;drumstick=130|
sr_05081|05081|r|Chicken, broilers or fryers, leg, meat only, cooked, fried|208 28.4 9.3 0.7|leg, bone and skin removed=94|
sr_05109|05109|r|Chicken, roasting, meat and skin and giblets and neck, raw|213 17.1 15.5 0.1|serving (3 oz)=85;chicken=1509|
sr_05121|05121|r|Chicken, stewing, meat and skin, and giblets and neck, raw|251 17.5 19.5 0.2|serving (3 oz)=85;chicken=905|
sr_05308|05308|r|Chicken, cornish game hens, meat and skin, cooked, roasted|259 22.3 18.2 0|serving (3 oz)=85|
sr_05359|05359|r|Chicken, broiler, rotisserie, BBQ, drumstick meat and skin|206 25.7 11.5 0.1|drumstick=71|
sr_05707|05707|r|Turkey, whole, meat and skin, with added solution, roasted|176 26.1 8 0|serving (3 oz)=85|
sr_05735|05735|r|Turkey, retail parts, wing, meat and skin, cooked, roasted|235 28.7 13.3 0.1|serving (3 oz)=85;wing=375|
sr_06054|06054|r|CAMPBELL'S Red and White, Chicken Alphabet Soup, condensed|56 2.4 1.2 9.5|serving (0.5 cup)=126|
sr_06182|06182|r|Soup, cream of mushroom, canned, condensed, reduced sodium|52 1.2 1.7 8.1|cup=251|
sr_06209|06209|r|CAMPBELL'S, 98% Fat Free Cream of Broccoli Soup, condensed|56 1.6 1.6 8.1|serving (0.5 cup, condensed)=124|
sr_06212|06212|r|CAMPBELL'S, 25% Less Sodium Chicken Noodle Soup, condensed|49 2.9 1.3 6.3|serving (0.5 cup, condensed)=126|
sr_06248|06248|r|Soup, oyster stew, canned, prepared with equal volume milk|55 2.5 3.2 4|cup=245;can, , prepared=595|
sr_06388|06388|r|CAMPBELL'S CHUNKY Soups, Beef with Country Vegetables Soup|53 3.3 1.2 7.4|cup=245|
sr_06402|06402|r|Soup, black bean, canned, prepared with equal volume water|46 2.4 0.7 7.7|cup=247;can, , prepared=600|
sr_06426|06426|r|Soup, chili beef, canned, prepared with equal volume water|57 2.5 1.2 9.2|cup=261|
sr_06434|06434|r|CAMPBELL'S CHUNKY Soups, Old Fashioned Vegetable Beef Soup|49 3.2 1.2 6.2|cup=247;can=529|
sr_06440|06440|r|Soup, minestrone, canned, prepared with equal volume water|34 1.8 1 4.7|cup=241;can, , prepared=586|
sr_06449|06449|r|Soup, pea, green, canned, prepared with equal volume water|61 3.2 1.1 9.9|serving=259;cup=259|
sr_06986|06986|r|CAMPBELL'S HEALTHY REQUEST, Chicken Noodle Soup, condensed|47 2.4 1.3 6.5|serving (0.5 cup, condensed)=126|
sr_08113|08113|r|Cereals, farina, enriched, cooked with water, without salt|53 1.8 0.3 10.9|cup=240;tablespoon=15|
sr_08124|08124|r|Cereals, QUAKER, Instant Oatmeal, apples and cinnamon, dry|366 8.6 4.6 76.7|packet=43|
sr_08244|08244|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE Bran Cereal|207 6.6 2.3 84.3|serving (0.5 cup)=30|
sr_08272|08272|r|Cereals ready-to-eat, GENERAL MILLS, CINNAMON TOAST CRUNCH|410 5.5 10.3 78|serving (0.75 cup)=31|
sr_08353|08353|r|Cereals ready-to-eat, QUAKER, MOTHER'S Cinnamon Oat Crunch|382 10.6 4.6 79.8|cup=60|
sr_08450|08450|r|Cereals, QUAKER, Instant Grits, Ham 'n' Cheese flavor, dry|355 10.7 4.7 71.1|packet=28|
sr_08632|08632|r|Cereals ready-to-eat, QUAKER Oatmeal Squares, Golden Maple|380 11.3 4.8 78|cup=56|
sr_08653|08653|r|Cereals ready-to-eat, KELLOGG'S RICE KRISPIES, Gluten Free|371 7.8 2.3 82.4|cup=30|
sr_08674|08674|r|Cereals ready-to-eat, MALT-O-MEAL, OAT BLENDERS with honey|396 6.8 4.2 84.9|serving (0.75 cup)=30|
sr_08694|08694|r|Cereals, QUAKER, Instant Oatmeal, weight control, cinnamon|361 16.5 6.3 64.2|packet=45|
sr_08705|08705|r|Cereals ready-to-eat, KASHI GOLEAN Vanilla Graham Clusters|330 21.5 2.6 70.1|Cup=51|
sr_08707|08707|r|Cereals ready-to-eat, KELLOGG'S SPECIAL K Chocolate Almond|375 7.6 5.1 81.5|serving (0.67 Cup)=28|
sr_09109|09109|r|Gooseberries, canned, light syrup pack, solids and liquids|73 0.7 0.2 18.8|cup=252|
sr_09317|09317|r|Strawberries, canned, heavy syrup pack, solids and liquids|92 0.6 0.3 23.5|cup=254|
sr_09416|09416|r|Grapefruit juice, white, bottled, unsweetened, OCEAN SPRAY|34 0.6 0.1 7.9|cup=247|
sr_10008|10008|r|Pork, fresh, leg (ham), whole, separable lean and fat, raw|245 17.4 18.9 0|serving (1 oz)=28|
sr_10184|10184|r|Pork, cured, ham, extra lean and regular, canned, unheated|144 18 7.5 0|cup=140;serving (1 oz)=28|
sr_10218|10218|r|Pork, fresh, loin, tenderloin, separable lean and fat, raw|120 20.7 3.5 0|serving (3 oz)=85|
sr_10802|10802|r|USDA Commodity, pork, cured, ham, boneless, cooked, heated|149 18.8 7.6 0|serving (1 oz)=28|
sr_10853|10853|r|HORMEL ALWAYS TENDER, Pork Tenderloin, Peppercorn-Flavored|110 17.2 3.8 1.8|serving (4 oz)=112|
sr_10957|10957|r|Pork, Leg Cap Steak, boneless, separable lean and fat, raw|123 21.6 3.4 0|serving (3 oz)=85;piece=231|
sr_11138|11138|r|Cauliflower, frozen, cooked, boiled, drained, without salt|19 1.6 0.2 3.8|cup=180|
sr_11202|11202|r|Cowpeas, leafy tips, cooked, boiled, drained, without salt|22 4.7 0.1 2.8|cup, chopped=53|
sr_11277|11277|r|New Zealand spinach, cooked, boiled, drained, without salt|12 1.3 0.2 2.1|cup, chopped=180|
sr_11318|11318|r|Peas and carrots, canned, regular pack, solids and liquids|38 2.2 0.3 8.5|cup=255|
sr_11382|11382|r|Potatoes, mashed, dehydrated, granules with milk, dry form|357 10.9 1.1 77.7|cup=200|
sr_11497|11497|r|Succotash, (corn and limas), canned, with cream style corn|77 2.6 0.5 17.6|cup=266|
sr_11644|11644|r|Squash, winter, all varieties, cooked, baked, without salt|37 0.9 0.4 8.9|cup, cubes=205|
sr_11724|11724|r|Beans, snap, yellow, cooked, boiled, drained, without salt|35 1.9 0.3 7.9|cup=125|
sr_11767|11767|r|Chrysanthemum, garland, cooked, boiled, drained, with salt|20 1.6 0.1 4.3|cup=100|
sr_11800|11800|r|Mustard greens, frozen, cooked, boiled, drained, with salt|19 2.3 0.3 3.1|cup, chopped or diced=150|
sr_11823|11823|r|Peppers, sweet, red, cooked, boiled, drained, without salt|28 0.9 0.2 6.7|cup, strips=135;tablespoon=12|
sr_11869|11869|r|Squash, winter, hubbard, cooked, boiled, mashed, with salt|30 1.5 0.4 6.5|cup, mashed=236|
sr_11933|11933|r|Beans, snap, yellow, canned, no salt added, drained solids|20 1.2 0.1 4.5|cup=153;serving (10 beans)=62|
sr_12140|12140|r|Nuts, formulated, wheat-based, unflavored, with salt added|622 13.8 57.7 23.7|serving (1 oz)=28|
sr_13023|13023|r|Beef, brisket, whole, separable lean only, all grades, raw|155 20.7 7.4 0|serving (1 oz)=28|
sr_13495|13495|r|Beef, ground, 70% lean meat / 30% fat, loaf, cooked, baked|241 23.9 15.4 0|serving (3 oz)=85|
sr_14029|14029|r|Alcoholic beverage, whiskey sour, prepared from item 14028|153 0.1 0.1 12.8|cup=243;portion=106|
sr_14183|14183|r|Beverages, coffee, ready to drink, iced, mocha, milk based|60 1.5 1 11.4|cup=265|
sr_14216|14216|r|Beverages, aloe vera juice drink, fortified with Vitamin C|15 0 0 3.8|cup=240|
sr_14267|14267|r|Beverages, Fruit punch drink, with added nutrients, canned|47 0 0 11.9|cup=248|
sr_14280|14280|r|Beverages, tea, black, ready to drink, decaffeinated, diet|0 0 0 0.8|cup=240|
sr_14311|14311|r|Beverages, Malted drink mix, natural, powder, dairy based.|428 14.3 9.5 71.2|serving=21|
sr_14433|14433|r|Beverages, water, bottled, non-carbonated, PEPSI, AQUAFINA|0 0 0 0|cup=237;bottle=500|
sr_14476|14476|r|Beverages, LIPTON BRISK, tea, black, ready-to-drink, lemon|35 0 0 8.8|cup=245;bottle=245|
sr_14530|14530|r|Whiskey sour mix, bottled, with added potassium and sodium|84 0.1 0.1 21.4|cup=258|
sr_16056|16056|r|Chickpeas (garbanzo beans, bengal gram), mature seeds, raw|378 20.5 6 63|cup=200;tablespoon=13|
sr_16068|16068|r|Hyacinth beans, mature seeds, cooked, boiled, without salt|117 8.1 0.6 20.7|cup=194|
sr_16134|16134|r|Yardlong beans, mature seeds, cooked, boiled, without salt|118 8.3 0.5 21.1|cup=171|
sr_16372|16372|r|Lima beans, large, mature seeds, cooked, boiled, with salt|115 7.8 0.4 20.9|cup=188|
sr_16551|16551|r|MORNINGSTAR FARMS Asian Veggie Patties, frozen, unprepared|158 11.4 6.2 18.2|burger=67|
sr_16600|16600|r|MORNINGSTAR FARMS Sesame Chik'n Entree, frozen, unprepared|116 5.3 3.5 17.3|package=269|
sr_16607|16607|r|MORNINGSTAR FARMS Buffalo Chik Patties, frozen, unprepared|255 12.1 12.8 25.2|patty=71|
sr_17000|17000|r|Veal, Australian, rib, rib roast, separable lean only, raw|134 21.7 4.6 1.4|serving (3 oz)=85|
sr_17092|17092|r|Veal, composite of trimmed retail cuts, separable fat, raw|638 6 67.8 0|serving (1 oz)=28|
sr_17271|17271|r|Veal, breast, whole, boneless, separable lean and fat, raw|208 17.5 14.8 0|serving (1 oz)=28|
sr_17340|17340|r|Game meat, elk, loin, separable lean only, cooked, broiled|167 31 3.8 0|serving=85|
sr_18108|18108|r|Coffeecake, cinnamon with crumb topping, dry mix, prepared|318 5.5 9.6 52.8|serving (1 oz)=28;piece=56|
sr_18215|18215|r|Crackers, cheese, sandwich-type with peanut butter filling|496 12.4 25.1 56.7|serving (.5 oz)=14;cup, crushed=83|
sr_18262|18262|r|English muffins, raisin-cinnamon (includes apple-cinnamon)|240 7.9 1.8 48.1|serving (1 oz)=28;muffin=57|
sr_18291|18291|r|Pancakes, plain, dry mix, incomplete (includes buttermilk)|355 10 1.7 73.6|serving (1 oz)=28;cup, poured from box=112|
sr_18425|18425|r|Crackers, saltines, low salt (includes oyster, soda, soup)|421 9.5 8.9 74.3|serving (.5 oz)=14;cup, oyster crackers=45|
sr_18449|18449|r|Tortillas, ready-to-bake or -fry, corn, without added salt|222 5.7 2.5 46.6|serving (1 oz)=28;tortilla, medium=26|
sr_18488|18488|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Strawberry|398 4.7 10.5 71.1|pastry=52|
sr_18540|18540|r|ARCHWAY Home Style Cookies, Old Fashioned Windmill Cookies|468 5.2 17.6 72.2|serving=20|
sr_19101|19101|r|Candies, fudge, chocolate, with nuts, prepared-from-recipe|461 4.4 18.9 67.9|serving (1 oz)=28|
sr_19161|19161|r|Candies, MARS SNACKFOOD US, TWIX Peanut Butter Cookie Bars|536 9.2 32.7 54.2|package=54|
sr_19175|19175|r|Gelatin desserts, dry mix, reduced calorie, with aspartame|198 15.7 0 80.2|serving=6|
sr_19212|19212|r|Puddings, vanilla, dry mix, regular, prepared with 2% milk|101 2.9 1.7 18.5|serving (0.5 cup)=128|
sr_19292|19292|r|Candies, MARS SNACKFOOD US, M&M's Crispy Chocolate Candies|475 4.3 19.3 72.4|serving=47|
sr_19879|19879|r|Ice creams, BREYERS, All Natural Light Mint Chocolate Chip|196 4.7 7.1 28.4|serving=68|
sr_21157|21157|r|SUBWAY, meatball marinara sub on white bread (no toppings)|219 9.8 8.5 26|serving (6 inch, sub)=209;serving (12 inch, sub)=418|
sr_22944|22944|r|SUPPER BAKES MEAL KITS, Creamy Stroganoff Sauce with pasta|147 4.8 3.2 24.8|serving=125|
sr_23566|23566|r|Beef, ground, 90% lean meat / 10% fat, loaf, cooked, baked|214 26.6 11.1 0|serving (3 oz)=85|
sr_23571|23571|r|Beef, ground, 85% lean meat / 15% fat, loaf, cooked, baked|240 25.9 14.4 0|serving (3 oz)=85|
sr_23576|23576|r|Beef, ground, 80% lean meat / 20% fat, loaf, cooked, baked|254 25.3 16.2 0|serving (3 oz)=85|
sr_23581|23581|r|Beef, ground, 75% lean meat / 25% fat, loaf, cooked, baked|254 24.6 16.5 0|serving (3 oz)=85|
sr_25030|25030|r|Snacks, vegetable chips, HAIN CELESTIAL GROUP, TERRA CHIPS|517 4.1 29.8 58|serving (1 oz)=28|
sr_25041|25041|r|Snacks, granola bar, KASHI TLC Bar, crunchy, mixed flavors|446 15 15 62.8|serving (2 bar)=40;bar=20|
sr_27015|27015|r|CAMPBELL'S Red and White, PHINEAS and FERB Soup, condensed|56 2.4 1.6 8.7|serving (0.5 cup, serving)=126|
sr_27034|27034|r|CAMPBELL'S, 98% Fat Free Cream of Mushroom Soup, condensed|53 1.1 2 7.6|serving (0.5 cup, condensed)=124|
sr_28126|28126|r|KEEBLER, SANDIES, Dark Chocolate Almond Shortbread Cookies|540 6.1 31 59.9|serving (2 cookies)=30|
sr_28141|28141|r|KEEBLER, TOWN HOUSE, FLIPSIDES, Pretzel Crackers, Original|487 6.6 23.1 64.3|serving (5 crackers)=15|
sr_28171|28171|r|KELLOGG'S, POP-TARTS, Frosted Pumpkin Pie Toaster Pastries|394 4.7 10.5 70.6|pastry=50|
sr_28174|28174|r|KELLOGG'S, POP-TARTS, Frosted Waffle Cone Toaster Pastries|373 3.9 6.8 74.3|pastry=50|
sr_28314|28314|r|Crackers, sandwich-type, peanut butter filled, reduced fat|437 8.3 16.7 63.5|package=36|
sr_28330|28330|r|Cookies, marshmallow, with rice cereal and chocolate chips|435 4.6 18.2 63.3|bar=22|
sr_28335|28335|r|Cookies, gluten-free, vanilla sandwich, with creme filling|493 2.7 20.5 74.6|serving (3 cookies)=44|
sr_31024|31024|r|Sweet Potatoes, french fried, crosscut, frozen, unprepared|209 1.7 11.1 25.5|serving (3 oz)=85|
sr_31027|31027|r|Potatoes, yellow fleshed, french fried, frozen, unprepared|162 2.5 5.8 25|serving (3 oz)=85|
sr_32004|32004|r|Macaroni and cheese, box mix with cheese sauce, unprepared|334 12.7 10.7 46.7|serving=25|
sr_32016|32016|r|Macaroni or noodles with cheese, microwaveable, unprepared|388 11.5 6.6 70.8|serving=61|
sr_32034|32034|r|HUNGRY MAN, Salisbury Steak With Gravy, frozen, unprepared|136 8 8.5 7|patty=64|
sr_35085|35085|r|Whale, bowhead, subcutaneous fat (blubber) (Alaska Native)|870 0.4 96.5 0||
sr_35143|35143|r|Tortilla, includes plain and from mutton sandwich (Navajo)|237 7.3 1 49.9|serving=197|
sr_35172|35172|r|Elk, free range, ground, cooked patties (Shoshone Bannock)|143 29.5 2.8 0||
sr_36015|36015|r|Restaurant, family style, chicken fingers, from kid's menu|307 18.7 17.5 18.8|serving=114;piece=37|
sr_42128|42128|r|Turkey ham, sliced, extra lean, prepackaged or deli-sliced|124 19.6 3.8 2.9|cup, pieces=138|
sr_42205|42205|r|Cheese, pasteurized process, cheddar or American, fat-free|148 22.5 0.8 13.4|slice=21|
sr_42227|42227|r|Candies, MARS SNACKFOOD US, M&M's Almond Chocolate Candies|522 7.5 27.8 60.5|serving=37;serving, about=42|
sr_42236|42236|r|Cereals ready-to-eat, frosted oat cereal with marshmallows|400 7.1 3.3 84.7|serving (0.75 cup)=30|
sr_43268|43268|r|Whipped cream substitute, dietetic, made from powdered mix|100 0.9 6 10.6|cup=80|
sr_43367|43367|r|Turkey, drumstick, smoked, cooked, with skin, bone removed|208 27.9 9.8 0||
sr_43401|43401|r|Beverages, coffee, instant, with whitener, reduced calorie|509 2 29.1 59.9|teaspoon, dry=2|
sr_01104|01104|r|Milk, chocolate, lowfat, with added vitamin A and vitamin D|62 3.5 1 9.9|cup=250|
sr_01259|01259|r|Cheese spread, American or Cheddar cheese base, reduced fat|176 13.4 8.9 10.7|piece=21;package=566|
sr_04144|04144|r|Salad dressing, italian dressing, reduced fat, without salt|76 0.5 6.4 4.6|tablespoon=15;cup=240|
sr_04600|04600|r|Margarine-like, vegetable oil-butter spread, tub, with salt|362 1 40 1|tablespoon=14|
sr_04617|04617|r|Margarine, regular, 80% fat, composite, stick, without salt|717 0.2 80.7 0.7|tablespoon=14;cup=227|
sr_04634|04634|r|Margarine-like, vegetable oil spread, 20% fat, without salt|175 0 19.5 0.4|tablespoon=13;cup=205|
sr_04652|04652|r|Oil, industrial, soy ( partially hydrogenated), all purpose|884 0 100 0|tablespoon=14;cup=218|
sr_05029|05029|r|Chicken, broilers or fryers, light meat, meat and skin, raw|186 20.3 11.1 0|serving (0.5 chicken, bone removed)=194|
sr_05054|05054|r|Chicken, broilers or fryers, back, meat only, cooked, fried|288 30 15.3 5.7|serving (0.5 back, bone and skin removed)=58|
sr_05083|05083|r|Chicken, broilers or fryers, leg, meat only, cooked, stewed|185 26.3 8.1 0|serving (3 oz)=85;cup, chopped or diced=160|
sr_05089|05089|r|Chicken, broilers or fryers, neck, meat only, cooked, fried|229 26.9 11.9 1.8|neck, bone and skin removed=22|
sr_05106|05106|r|Chicken, broilers or fryers, wing, meat only, cooked, fried|211 30.2 9.2 0|wing, bone and skin removed=20|
sr_05192|05192|r|Turkey, all classes, breast, meat and skin, cooked, roasted|189 28.7 7.4 0|serving (0.5 breast, bone removed)=864|
sr_05723|05723|r|Turkey, retail parts, drumstick, meat only, cooked, roasted|173 28.6 6.5 0|serving (3 oz)=28;drumstick=275|
sr_05743|05743|r|Turkey, retail parts, thigh, meat and skin, cooked, roasted|183 24 9.5 0.4|serving (3 oz)=85;thigh=348|
sr_06047|06047|r|CAMPBELL'S Red and White, Chicken and Stars Soup, condensed|56 2.4 1.6 8.7|serving=126|
sr_06082|06082|r|CAMPBELL'S Red and White, Chicken NOODLEO's Soup, condensed|71 2.4 2 11.9|serving=126|
sr_06084|06084|r|CAMPBELL'S Red and White, Chicken Vegetable Soup, condensed|63 2.4 0.8 11.9|serving=126|
sr_06232|06232|r|PREGO Pasta, Organic Mushroom Italian Sauce, ready-to-serve|72 1.6 2.4 10.4|serving=125|
sr_06333|06333|r|CAMPBELL'S Red and White, Cream of Broccoli Soup, condensed|73 1.6 4 9.7|serving=124|
sr_06364|06364|r|CAMPBELL'S Red and White, Manhattan Clam Chowder, condensed|48 1.6 0.4 9.5|serving=126|
sr_06389|06389|r|CAMPBELL'S CHUNKY Soups, Beef with White and Wild Rice Soup|57 3.3 0.6 9.8|cup=245|
sr_06409|06409|r|Soup, beef noodle, canned, prepared with equal volume water|34 1.9 1.2 3.6|cup=244;can, , prepared=593|
sr_06448|06448|r|Soup, oyster stew, canned, prepared with equal volume water|24 0.9 1.6 1.7|cup=241;can, , prepared=586|
sr_06463|06463|r|Soup, tomato rice, canned, prepared with equal volume water|47 0.8 1.1 8.5|cup=247;can, , prepared=600|
sr_06504|06504|r|CAMPBELL'S Red and White - Microwaveable Bowls, Tomato Soup|44 1.2 0 9.8|cup=245;serving=245|
sr_06968|06968|r|Soup, cream of mushroom, low sodium, ready-to-serve, canned|53 1 3.7 4.5|cup=244;can=305|
sr_06980|06980|r|Soup, beef stroganoff, canned, chunky style, ready-to-serve|98 5.1 4.6 9|cup=240|
sr_07046|07046|r|Turkey breast, low salt, prepackaged or deli, luncheon meat|109 21.8 0.8 3.5|slice=28|
sr_07918|07918|r|Sausage, summer, pork and beef, sticks, with cheddar cheese|426 19.4 37.9 1.8|serving (1 oz)=28|
sr_08005|08005|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S ALL-BRAN BRAN BUDS|257 8.9 2.5 81|serving (0.333 cup)=30|
sr_08023|08023|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S CRACKLIN' OAT BRAN|395 9.2 14.1 70.3|serving (0.75 cup)=49|
sr_08365|08365|r|Cereals ready-to-eat, QUAKER, Shredded Wheat, bagged cereal|348 11.2 2 81|serving (3 biscuits)=63|
sr_08513|08513|r|Cereals ready-to-eat, GENERAL MILLS, CHOCOLATE LUCKY CHARMS|381 5.6 4.4 84.4|serving (0.75 cup)=28|
sr_08591|08591|r|Cereals ready-to-eat, KASHI ORGANIC PROMISE, ISLAND VANILLA|350 10.7 1.9 80.8|serving (27 biscuits)=55|
sr_08628|08628|r|Cereals ready-to-eat, QUAKER, Maple Brown Sugar LIFE Cereal|373 9.2 4.1 78.9|serving (0.75 cup)=32|
sr_08663|08663|r|Cereals ready-to-eat, KASHI ORGANIC PROMISE, Berry Fruitful|318 10.7 1.3 76.2|serving (29 biscuits)=55|
sr_08673|08673|r|Cereals, ready-to-eat, MALT-O-MEAL, Blueberry Mini SPOONERS|350 8.8 1.9 79.4|cup=55|
sr_08703|08703|r|Cereals, KELLOGG'S SPECIAL K NOURISH, Cranberry Almond, dry|361 15 8.4 63.3|Container=52|
sr_09022|09022|r|Apricots, canned, water pack, with skin, solids and liquids|27 0.7 0.2 6.4|cup, halves=243;apricot, half with liquid=36|
sr_09024|09024|r|Apricots, canned, juice pack, with skin, solids and liquids|48 0.6 0 12.3|cup, halves=244;apricot, half with liquid=36|
sr_09242|09242|r|Peaches, canned, extra heavy syrup pack, solids and liquids|96 0.5 0 26.1|cup, halves or slices=262|
sr_09274|09274|r|Pineapple juice, frozen concentrate, unsweetened, undiluted|179 1.3 0.1 44.3|can=216|
sr_09283|09283|r|Plums, canned, purple, light syrup pack, solids and liquids|63 0.4 0.1 16.3|cup, pitted=252;plum, with liquid=46|
sr_09284|09284|r|Plums, canned, purple, heavy syrup pack, solids and liquids|89 0.4 0.1 23.2|cup, pitted=258;plum, with liquid=46|
sr_09383|09383|r|Tangerines, (mandarin oranges), canned, juice pack, drained|38 0.8 0 9.4|cup=189|
sr_10014|10014|r|Pork, fresh, leg (ham), rump half, separable lean only, raw|120 21.8 2.9 0|serving (3 oz)=85|
sr_10077|10077|r|Pork, fresh, shoulder, arm picnic, separable lean only, raw|120 20.3 3.8 0|serving (3 oz)=85|
sr_10183|10183|r|Pork, cured, ham, boneless, extra lean and regular, roasted|165 22 7.7 0.5|cup=140;serving (3 oz)=85|
sr_11184|11184|r|Corn with red and green peppers, canned, solids and liquids|75 2.3 0.6 18.2|cup=227|
sr_11378|11378|r|Potatoes, mashed, dehydrated, flakes without milk, dry form|354 8.3 0.4 81.2|cup=60|
sr_11392|11392|r|Potatoes, hash brown, frozen, with butter sauce, unprepared|135 1.9 6.7 18.3|package=170|
sr_11479|11479|r|Squash, summer, zucchini, includes skin, frozen, unprepared|17 1.2 0.1 3.6|serving (0.33 package)=95;package=284|
sr_11484|11484|r|Squash, winter, acorn, cooked, boiled, mashed, without salt|34 0.7 0.1 8.8|cup, mashed=245|
sr_11626|11626|r|Beans, mung, mature seeds, sprouted, canned, drained solids|12 1.4 0.1 2.1|cup=125|
sr_11806|11806|r|Onions, frozen, chopped, cooked, boiled, drained, with salt|26 0.8 0.1 6|tablespoon, chopped=15;serving (0.5 cup, chopped or diced)=105|
sr_11816|11816|r|Peas and carrots, canned, no salt added, solids and liquids|38 2.2 0.3 8.5|cup=255|
sr_11818|11818|r|Peas and onions, frozen, cooked, boiled, drained, with salt|45 2.5 0.2 8.6|cup=180|
sr_11837|11837|r|Potatoes, frozen, whole, cooked, boiled, drained, with salt|63 2 0.1 13.9||
sr_11860|11860|r|Squash, summer, scallop, cooked, boiled, drained, with salt|16 1 0.2 3.3|serving (0.5 cup, slices)=90;serving (0.5 cup, mashed)=120|
sr_11910|11910|r|Corn, sweet, white, frozen, kernels cut off cob, unprepared|88 3 0.8 20.7|cup=165;package=284|
sr_12179|12179|r|Nuts, coconut meat, dried (desiccated), sweetened, shredded|501 2.9 35.5 47.7|cup, shredded=93;package=199|
sr_12537|12537|r|Seeds, sunflower seed kernels, dry roasted, with salt added|582 19.3 49.8 24.1|cup=128;serving (1 oz)=28|
sr_12538|12538|r|Seeds, sunflower seed kernels, oil roasted, with salt added|592 20.1 51.3 22.9|cup=135;serving (1 oz)=28|
sr_12737|12737|r|Nuts, mixed nuts, oil roasted, with peanuts, lightly salted|607 20 54 21.1|serving (1 oz)=28|
sr_13326|13326|r|Beef, variety meats and by-products, liver, cooked, braised|191 29.1 5.3 5.1|slice=68|
sr_13329|13329|r|Beef, variety meats and by-products, lungs, cooked, braised|120 20.4 3.7 0|serving (3 oz)=85|
sr_14047|14047|r|Beverages, UNILEVER, SLIMFAST Shake Mix, powder, 3-2-1 Plan|448 8.1 13.3 73.9|scoop=26|
sr_14065|14065|r|Beverages, The COCA-COLA company, Hi-C Flashin' Fruit Punch|45 0 0 12.5|cup=237|
sr_14113|14113|r|Alcoholic beverage, wine, table, white, Pinot Gris (Grigio)|83 0.1 0 2.1|cup=234;serving=147|
sr_14145|14145|r|Beverages, carbonated, SPRITE, lemon-lime, without caffeine|40 0.1 0 10.1|cup=246;serving=369|
sr_14236|14236|r|Beverages, coffee substitute, cereal grain beverage, powder|360 6 2.5 78.4|teaspoon=3|
sr_15096|15096|r|Fish, shark, mixed species, cooked, batter-dipped and fried|228 18.6 13.8 6.4|serving (3 oz)=85|
sr_15173|15173|r|Mollusks, scallop, mixed species, cooked, breaded and fried|216 18.1 10.9 10.1|serving (2 large)=31|
sr_16333|16333|r|Beans, kidney, red, mature seeds, cooked, boiled, with salt|127 8.7 0.5 22.8|cup=177|
sr_16346|16346|r|Beans, small white, mature seeds, cooked, boiled, with salt|142 9 0.6 25.8|cup=179|
sr_16570|16570|r|GARDENBURGER Black Bean Chipotle Burger, frozen, unprepared|133 6.5 3.9 22|patty=71|
sr_16608|16608|r|MORNINGSTAR FARMS Chik Patties Original, frozen, unprepared|197 11.2 9.1 20.5|patty=71|
sr_16611|16611|r|MORNINGSTAR FARMS Parmesan Garlic Wings, frozen, unprepared|227 14.2 8.6 24.1|serving (5 Wings)=85|
sr_16616|16616|r|MORNINGSTAR FARMS Garden Veggie Nuggets, frozen, unprepared|197 9.6 12.2 16.9|serving (5 nuggets)=80|
sr_16619|16619|r|MORNINGSTAR FARMS Tuscan Greens & Beans, frozen, unprepared|112 5.9 6.3 11.7|entree=241|
sr_17100|17100|r|Veal, leg (top round), separable lean only, cooked, braised|203 36.7 5.1 0|serving (3 oz)=85|
sr_17103|17103|r|Veal, leg (top round), separable lean only, cooked, roasted|150 28.1 3.4 0|serving (3 oz)=85|
sr_17132|17132|r|Veal, shoulder, blade, separable lean only, cooked, braised|198 32.7 6.5 0|serving (3 oz)=85|
sr_17133|17133|r|Veal, shoulder, blade, separable lean only, cooked, roasted|171 25.6 6.9 0|serving (3 oz)=85|
sr_17186|17186|r|Lamb, variety meats and by-products, brain, cooked, braised|145 12.6 10.2 0|serving (3 oz)=85|
sr_17189|17189|r|Veal, variety meats and by-products, brain, cooked, braised|136 11.5 9.6 0|serving (3 oz)=85|
sr_17192|17192|r|Lamb, variety meats and by-products, heart, cooked, braised|185 25 7.9 1.9|serving (3 oz)=85|
sr_17194|17194|r|Veal, variety meats and by-products, heart, cooked, braised|186 29.1 6.8 0.1|serving (3 oz)=85|
sr_17200|17200|r|Lamb, variety meats and by-products, liver, cooked, braised|220 30.6 8.8 2.5|serving (3 oz)=85|
sr_17203|17203|r|Veal, variety meats and by-products, liver, cooked, braised|192 28.4 6.3 3.8|slice=80|
sr_17206|17206|r|Lamb, variety meats and by-products, lungs, cooked, braised|113 19.9 3.1 0|serving (3 oz)=85|
sr_17208|17208|r|Veal, variety meats and by-products, lungs, cooked, braised|104 18.7 2.6 0|serving (3 oz)=85|
sr_17341|17341|r|Game meat, elk, round, separable lean only, cooked, broiled|156 30.9 2.6 0|serving=85|
sr_18288|18288|r|Pancakes plain, frozen, ready-to-heat (includes buttermilk)|233 5.2 6.8 37.8|serving (1 oz)=28;pancake=41|
sr_18446|18446|r|Pie crust, standard-type, frozen, ready-to-bake, unenriched|457 3.9 29.2 44.1|crust, single=142;piece=16|
sr_19045|19045|r|Snacks, potato chips, made from dried potatoes, reduced fat|502 4.6 26.1 64.8|serving (1 oz)=28;can=170|
sr_19241|19241|r|Frostings, chocolate, creamy, dry mix, prepared with butter|408 1.1 13.1 71.8|serving (2 tablespoon)=33|
sr_19331|19331|r|Puddings, lemon, dry mix, instant, prepared with whole milk|115 2.7 2.9 20.1|serving (0.5 cup)=147|
sr_19379|19379|r|Candies, fudge, chocolate marshmallow, prepared-from-recipe|453 2.3 17.5 71.3|piece=20|
sr_19906|19906|r|Sweeteners, for baking, brown, contains sugar and sucralose|388 0 0 97.1|tablespoon=13;cup=189|
sr_21115|21115|r|Fast foods, hamburger, large, triple patty, with condiments|267 19.3 16 11|sandwich=259|
sr_21149|21149|r|School Lunch, pizza, TONY'S Breakfast Pizza Sausage, frozen|240 10.4 10 27|piece=91|
sr_21202|21202|r|Fast foods, hamburger, large, single patty, with condiments|256 15.7 11.6 22.1|item=171|
sr_21213|21213|r|SUBWAY, cold cut sub on white bread with lettuce and tomato|214 10.5 10 20.4|serving (6 inch, sub)=196;serving (12 inch, sub)=391|
sr_21305|21305|r|Fast foods, griddle cake sandwich, egg, cheese, and sausage|291 10.8 17.7 22|item=199|
sr_21472|21472|r|Fast Foods, Fried Chicken, Wing, meat and skin and breading|310 21.1 20.1 11.2|wing, with skin=58;wing, without skin=37|
sr_21474|21474|r|DIGIORNO Pizza, cheese topping, rising crust, frozen, baked|256 12.8 8.6 31.8|slice=183;pie=729|
sr_21514|21514|r|KASHI Pizza, Tikka Masala, single serve, frozen, unprepared|191 10.2 5.9 29.5|pizza=159|
sr_22118|22118|r|MORNINGSTAR FARMS Garden Veggie Patties, frozen, unprepared|176 17.8 5.5 13.7|burger=67|
sr_22402|22402|r|Beef macaroni with tomato sauce, frozen entree, reduced fat|113 5.9 2 18|serving=269;serving (1 oz)=28|
sr_23413|23413|r|Beef, New Zealand, imported, flat, separable lean only, raw|154 21.3 7.7 0|serving (4 oz)=113|
sr_25022|25022|r|Snacks, FRITOLAY, SUNCHIPS, multigrain, French onion flavor|496 8.7 22.2 65.5|serving (1 oz)=28|
sr_27033|27033|r|PREGO Pasta, Heart Smart- Traditional Sauce, ready-to-serve|54 1.5 1.2 10|serving (0.5 cup)=130|
sr_28062|28062|r|KEEBLER, CHIPS DELUXE, Soft 'n Chewy Chocolate Chip Cookies|464 4.2 20.7 67.4|serving (2 cookies)=31|
sr_28125|28125|r|KEEBLER, SANDIES, Chocolate Chip & Pecan Shortbread Cookies|546 5.6 32.1 59.2|serving (2 cookies)=31|
sr_28170|28170|r|KELLOGG'S, POP-TARTS, Frosted Orange Cream Toaster Pastries|401 3.9 11.5 70.6|pastry=50|
sr_28172|28172|r|KELLOGG'S, POP-TARTS, Frosted Spring Berry Toaster Pastries|390 4 9.6 72.3|pastry=52|
sr_28173|28173|r|KELLOGG'S, POP-TARTS, Frosted Sugar Cookie Toaster Pastries|393 4.5 10.6 70.2|pastry=50;package=100|
sr_28399|28399|r|Cookies, animal crackers (includes arrowroot, tea biscuits)|446 6.9 13.8 74.1|serving (1 oz)=28;Arrowroot biscuit=5|
sr_35067|35067|r|Fish, salmon, king, chinook, smoked, brined (Alaska Native)|430 39.9 30 0||
sr_35078|35078|r|Tea, tundra, herb and laborador combination (Alaska Native)|1 0 0 0.2||
sr_35164|35164|r|Seal, bearded (Oogruk), meat, dried, in oil (Alaska Native)|367 35.3 25.1 0||
sr_42173|42173|r|Turkey and pork sausage, fresh, bulk, patty or link, cooked|307 22.7 23 0.7|cup, cooked=130;serving (1 oz)=28|
sr_42192|42192|r|Salad dressing, blue or roquefort cheese dressing, fat-free|115 1.5 1 25.6|tablespoon=17;cup=265|
sr_43329|43329|r|Salad dressing, mayonnaise and mayonnaise-type, low calorie|263 0.9 19 23.9|tablespoon=15;cup=232|
sr_43514|43514|r|Frozen novelties, ice type, pop, with low calorie sweetener|24 0 0 5.9|serving=55|
sr_01014|01014|r|Cheese, cottage, nonfat, uncreamed, dry, large or small curd|72 10.3 0.3 6.7|cup=145;serving (4 oz)=113|
sr_01291|01291|r|Milk, evaporated, 2% fat, with added vitamin A and vitamin D|107 6.7 2 15.7|cup=252|
sr_04554|04554|r|Shortening industrial, soybean (hydrogenated) and cottonseed|884 0 100 0|tablespoon=13;cup=205|
sr_04626|04626|r|Margarine-like spread with yogurt, 70% fat, stick, with salt|630 0.3 70 0.5|tablespoon=14|
sr_05017|05017|r|Chicken, broilers or fryers, skin only, cooked, fried, flour|502 19.1 42.6 9.3|serving (0.5 chicken, skin only)=56|
sr_05056|05056|r|Chicken, broilers or fryers, back, meat only, cooked, stewed|209 25.3 11.2 0|serving (0.5 back, bone and skin removed)=42|
sr_05082|05082|r|Chicken, broilers or fryers, leg, meat only, cooked, roasted|174 24.2 7.8 0|serving (3 oz)=85;leg=199|
sr_05097|05097|r|Chicken, broilers or fryers, thigh, meat only, cooked, fried|218 28.2 10.3 1.2|thigh, bone and skin removed=52|
sr_05108|05108|r|Chicken, broilers or fryers, wing, meat only, cooked, stewed|181 27.2 7.2 0|cup, chopped or diced=140|
sr_05184|05184|r|Turkey, dark meat from whole, meat and skin, cooked, roasted|206 27.3 10 0.1|serving=85|
sr_05733|05733|r|Turkey, retail parts, breast, meat and skin, cooked, roasted|164 29 5.3 0.1|serving (3 oz)=85;breast=863|
sr_06312|06312|r|CAMPBELL'S Red and White, Cream of Asparagus Soup, condensed|89 1.6 5.7 7.3|serving=124|
sr_06358|06358|r|Soup, tomato bisque, canned, prepared with equal volume milk|79 2.5 2.6 11.7|cup=251;can, , prepared=609|
sr_06418|06418|r|CAMPBELL'S CHUNKY Soups, Hearty Chicken with Vegetables Soup|45 2.5 0.8 6.9|serving=245|
sr_06976|06976|r|Sauce, pasta, spaghetti/marinara, ready-to-serve, low sodium|51 1.4 1.5 8.1|serving=128;cup=257|
sr_07941|07941|r|Salami, Italian, pork and beef, dry, sliced, 50% less sodium|350 21.8 26.4 6.4|serving=28|
sr_08090|08090|r|Cereals, corn grits, white, regular and quick, enriched, dry|370 7.7 1.8 79.1|tablespoon=10;cup=156|
sr_08130|08130|r|Cereals, QUAKER, Instant Oatmeal, maple and brown sugar, dry|368 9.2 4.6 76.9|packet=43|
sr_08204|08204|r|Cereals ready-to-eat, chocolate-flavored frosted puffed corn|405 3.3 3.5 87.2|cup=30|
sr_08263|08263|r|Cereals ready-to-eat, GENERAL MILLS, APPLE CINNAMON CHEERIOS|386 8.3 6.1 79.9|serving (0.75 cup)=30|
sr_08380|08380|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S, RAISIN BRAN CRUNCH|354 6.6 1.8 84.9|cup=53|
sr_08562|08562|r|Cereals, KASHI GO LEAN Hot Cereal, Creamy TRULY VANILLA, dry|360 22.3 5.3 61.1|packet=40|
sr_08584|08584|r|Cereals ready-to-eat, KELLOGG'S SPECIAL K Chocolatey Delight|381 6.5 7.3 81.2|serving (0.75 cup)=31|
sr_08603|08603|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SPECIAL K Blueberry|363 6.9 1.5 86.3|serving (0.75 cup)=30|
sr_08666|08666|r|Cereals ready-to-eat, GENERAL MILLS, Cinnamon Burst CHEERIOS|375 6.3 6.1 83.2|cup=32|
sr_08671|08671|r|Cereals ready-to-eat, GENERAL MILLS, Dulce De Leche CHEERIOS|378 6.5 5.7 82|serving (0.75 cup)=27|
sr_08688|08688|r|Cereals, QUAKER, Instant Oatmeal, Cinnamon Swirl, high fiber|366 8.8 4.8 75.7|packet=45|
sr_08697|08697|r|Cereals ready-to-eat, KASHI ORGANIC PROMISE, RAISIN VINEYARD|342 8.7 0.8 79.9|serving (0.75 Cup)=50|
sr_09119|09119|r|Grapefruit, sections, canned, water pack, solids and liquids|36 0.6 0.1 9.2|cup=244|
sr_09120|09120|r|Grapefruit, sections, canned, juice pack, solids and liquids|37 0.7 0.1 9.2|cup=249|
sr_10018|10018|r|Pork, fresh, leg (ham), shank half, separable lean only, raw|119 21.7 3 0|serving (3 oz)=85|
sr_10182|10182|r|Pork, cured, ham, boneless, extra lean and regular, unheated|162 18.3 8.4 2.3|cup=140;slice=28|
sr_10804|10804|r|USDA Commodity, pork, cured, ham, boneless, cooked, unheated|133 17.4 6.2 0.7|serving (1 oz)=28|
sr_10958|10958|r|Pork, Shoulder breast, boneless, separable lean and fat, raw|127 22.5 3.4 0|serving (3 oz)=85;piece=430|
sr_11054|11054|r|Beans, snap, green, canned, regular pack, solids and liquids|15 0.7 0.2 3.3|cup=240;can, total can contents=423|
sr_11178|11178|r|Corn, sweet, yellow, frozen, kernels cut off cob, unprepared|88 3 0.8 20.7|cup=136;package=284|
sr_11290|11290|r|Onions, frozen, whole, cooked, boiled, drained, without salt|28 0.7 0.1 6.7|cup=210|
sr_11334|11334|r|Peppers, sweet, green, cooked, boiled, drained, without salt|28 0.9 0.2 6.7|cup, chopped or strips=135;tablespoon, chopped=12|
sr_11575|11575|r|Turnip greens, frozen, cooked, boiled, drained, without salt|29 3.4 0.4 5|cup=164|
sr_11744|11744|r|Broccoli, frozen, spears, cooked, boiled, drained, with salt|28 3.1 0.1 5.4|serving (0.5 cup)=92|
sr_11746|11746|r|Brussels sprouts, frozen, cooked, boiled, drained, with salt|42 3.6 0.4 8.3|cup=155|
sr_11817|11817|r|Peas and carrots, frozen, cooked, boiled, drained, with salt|48 3.1 0.4 10.1|serving (0.5 cup)=80|
sr_11827|11827|r|Pokeberry shoots, (poke), cooked, boiled, drained, with salt|20 2.3 0.4 3.1|cup=165|
sr_11867|11867|r|Squash, winter, butternut, frozen, cooked, boiled, with salt|39 1.2 0.1 10|cup, mashed=240|
sr_11923|11923|r|Soybeans, mature seeds, sprouted, cooked, steamed, with salt|81 8.5 4.5 6.5|cup=94|
sr_11939|11939|r|Mushrooms, portabella, exposed to ultraviolet light, grilled|29 3.3 0.6 4.4|cup, sliced=121|
sr_11940|11940|r|Pickles, cucumber, sweet (includes bread and butter pickles)|91 0.6 0.4 21.2|cup, chopped=160;cup, sliced or chips=153|
sr_12115|12115|r|Nuts, coconut cream, raw (liquid expressed from grated meat)|330 3.6 34.7 6.7|tablespoon=15;cup=240|
sr_12122|12122|r|Nuts, hazelnuts or filberts, dry roasted, without salt added|646 15 62.4 17.6|serving (1 oz)=28|
sr_12635|12635|r|Nuts, mixed nuts, dry roasted, with peanuts, with salt added|594 17.3 51.5 25.4|cup=137;serving (1 oz)=28|
sr_12637|12637|r|Nuts, mixed nuts, oil roasted, with peanuts, with salt added|607 20 54 21.1|cup=134;serving (1 oz)=28|
sr_13320|13320|r|Beef, variety meats and by-products, brain, cooked, simmered|151 11.7 10.5 1.5|serving (3 oz)=85;piece, cooked, excluding refuse=391|
sr_13322|13322|r|Beef, variety meats and by-products, heart, cooked, simmered|165 28.5 4.7 0.2|serving (3 oz)=85|
sr_13334|13334|r|Beef, variety meats and by-products, spleen, cooked, braised|145 25.1 4.2 0|serving (3 oz)=85|
sr_13338|13338|r|Beef, variety meats and by-products, thymus, cooked, braised|319 21.9 25 0|serving (3 oz)=85|
sr_14062|14062|r|Beverages, ABBOTT, ENSURE, Nutritional Shake, Ready-to-Drink|105 3.8 2.5 16.9|cup=254|
sr_14220|14220|r|Beverages, OCEAN SPRAY, Cranberry-Apple Juice Drink, bottled|56 0.3 0 13.7|cup=249|
sr_14544|14544|r|Beverages, tea, black, brewed, prepared with distilled water|1 0 0 0.3|cup=237|
sr_15066|15066|r|Fish, pollock, Alaska, raw (may have been previously frozen)|56 12.2 0.4 0|fillet=77;serving (3 oz)=85|
sr_16034|16034|r|Beans, kidney, red, mature seeds, canned, solids and liquids|81 5.2 0.4 14.8|cup=256;tablespoon=16|
sr_16061|16061|r|Cowpeas, catjang, mature seeds, cooked, boiled, without salt|117 8.1 0.7 20.3|cup=171|
sr_16317|16317|r|Beans, black turtle, mature seeds, cooked, boiled, with salt|130 8.2 0.4 24.4|cup=185|
sr_16428|16428|r|Tofu, dried-frozen (koyadofu), prepared with calcium sulfate|470 52.4 30.3 8.3|piece=17|
sr_16542|16542|r|MORNINGSTAR FARMS Breakfast Bacon Strips, frozen, unprepared|346 12.4 26.6 14.3|serving (2 strips)=16|
sr_16606|16606|r|MORNINGSTAR FARMS Mediterranean Chickpea, frozen, unprepared|200 15.5 6.5 19.8|Burger=67|
sr_17123|17123|r|Veal, shoulder, arm, separable lean and fat, cooked, braised|236 33.6 10.2 0|serving (3 oz)=85|
sr_17124|17124|r|Veal, shoulder, arm, separable lean and fat, cooked, roasted|183 25.5 8.3 0|serving (3 oz)=85|
sr_17215|17215|r|Lamb, variety meats and by-products, spleen, cooked, braised|156 26.5 4.8 0|serving (3 oz)=85|
sr_17217|17217|r|Veal, variety meats and by-products, spleen, cooked, braised|129 24.1 2.9 0|serving (3 oz)=85|
sr_17219|17219|r|Veal, variety meats and by-products, thymus, cooked, braised|125 22.7 3.1 0|serving (3 oz)=85|
sr_17221|17221|r|Lamb, variety meats and by-products, tongue, cooked, braised|275 21.6 20.3 0|serving (3 oz)=85|
sr_17223|17223|r|Veal, variety meats and by-products, tongue, cooked, braised|202 25.9 10.1 0|serving (3 oz)=85|
sr_17368|17368|r|Lamb, New Zealand, imported, liver, cooked, soaked and fried|168 25.8 6.6 1.5|serving (3 oz)=85|
sr_18012|18012|r|Biscuits, plain or buttermilk, refrigerated dough, lower fat|270 6.7 7.8 43.7|serving=58;serving (1 oz)=28|
sr_18230|18230|r|Crackers, standard snack-type, sandwich, with cheese filling|477 9.3 21.1 61.7|serving (.5 oz)=14;cracker, sandwich=7|
sr_18642|18642|r|GENERAL MILLS, BETTY CROCKER SUPERMOIST Yellow Cake Mix, dry|413 3.8 8.1 81.3|serving=43|
sr_19123|19123|r|Puddings, chocolate, dry mix, instant, prepared with 2% milk|105 3.2 1.9 18.9|serving (0.5 cup, From)=142|
sr_19190|19190|r|Puddings, chocolate, dry mix, regular, prepared with 2% milk|111 3.3 2.1 19.8|serving (0.5 cup)=128|
sr_19319|19319|r|Puddings, banana, dry mix, instant, prepared with whole milk|115 2.6 2.8 19.8|serving (0.5 cup)=127|
sr_19321|19321|r|Puddings, banana, dry mix, regular, prepared with whole milk|111 2.7 2.9 18.4|serving (0.5 cup)=127|
sr_19371|19371|r|Frostings, vanilla, creamy, dry mix, prepared with margarine|413 0.3 12.7 74.3|serving (2 tablespoon)=33|
sr_20048|20048|r|Rice, white, long-grain, precooked or instant, enriched, dry|380 7.8 0.9 82.3|cup=95|
sr_20381|20381|r|Wheat flour, white, all-purpose, enriched, calcium-fortified|364 10.3 1 76.3|cup=125|
sr_21468|21468|r|Fast Foods, Fried Chicken, Skin and breading from all pieces|398 14.1 29.2 19.6||
sr_21479|21479|r|DIGIORNO Pizza, supreme topping, rising crust, frozen, baked|255 11.7 10.7 27.9|slice=227;pie=876|
sr_22961|22961|r|HOT POCKETS, meatballs & mozzarella stuffed sandwich, frozen|253 9.3 10.5 30.5|hot pocket=127|
sr_23411|23411|r|Beef, New Zealand, imported, flank, separable lean only, raw|142 20.5 6.7 0|serving (4 oz)=113|
sr_23473|23473|r|Beef, ground, 93% lean meat / 7% fat, patty, cooked, broiled|193 26.2 8.9 0|serving (3 oz)=85|
sr_23478|23478|r|Beef, ground, 97% lean meat / 3% fat, patty, cooked, broiled|153 26.4 4.5 0|serving (3 oz)=85;patty=70|
sr_23558|23558|r|Beef, ground, 95% lean meat / 5% fat, patty, cooked, broiled|174 26.3 6.8 0|serving (3 oz)=85|
sr_23640|23640|r|Beef, variety meats and by-products, tripe, cooked, simmered|94 11.7 4.1 2|serving=85|
sr_27044|27044|r|Soup, chicken noodle, reduced sodium, canned, ready-to-serve|41 3.3 1.3 3.8|cup=245;can=516|
sr_28122|28122|r|KEEBLER, 100 Calorie RIGHT BITES, Sandies Shortbread Cookies|468 5.2 17.2 73.9|pouch=21|
sr_28163|28163|r|KELLOGG'S, POP-TARTS, Frosted Apple Strudel Toaster Pastries|395 4.4 10.8 70.5|pastry=50|
sr_28167|28167|r|KELLOGG'S, POP-TARTS, Frosted Cinnamon Roll Toaster Pastries|416 4.7 14.1 67.8|pastry=50|
sr_28168|28168|r|KELLOGG'S, POP-TARTS, Frosted Confetti Cake Toaster Pastries|375 4.4 7.4 73|pastry=50|
sr_28289|28289|r|Cookie, vanilla with caramel, coconut, and chocolate coating|489 3.5 25.8 64.1|serving (2 cookies)=29|
sr_28299|28299|r|Cookies, chocolate sandwich, with creme filling, reduced fat|436 2.9 13.2 76.2|serving=34|
sr_28332|28332|r|Cookies, gluten-free, chocolate sandwich, with creme filling|474 2.2 17.9 76|serving (3 cookies)=44|
sr_28360|28360|r|MARY'S GONE CRACKERS, Original Crackers, Organic Gluten Free|446 12.1 15.6 64.3|serving (3 crackers)=7|
sr_32013|32013|r|Potsticker or wonton, pork and vegetable, frozen, unprepared|136 8.3 5.5 13.3|serving (5 pieces)=145|
sr_35166|35166|r|Fish, salmon, red, (sockeye), canned, smoked (Alaska Native)|206 35.2 7.3 0||
sr_35174|35174|r|Buffalo, free range, top round steak, raw (Shoshone Bannock)|97 21.4 1.3 0||
sr_35177|35177|r|Elk, free range, roast, eye of round, raw (Shoshone Bannock)|98 19.7 2.1 0||
sr_36053|36053|r|CARRABBA'S ITALIAN GRILL, cheese ravioli with marinara sauce|156 8 6 17.6|serving, varied from=365|
sr_42183|42183|r|Candies, MARS SNACKFOOD US, TWIX chocolate fudge cookie bars|550 7.3 33.3 56|serving (2 cookie)=51|
sr_43398|43398|r|Cheese, pasteurized process, cheddar or American, low sodium|376 22.2 31.2 1.6|cup, diced=140;cup, shredded=113|
sr_44203|44203|r|Beverages, Cocktail mix, non-alcoholic, concentrated, frozen|287 0.1 0 71.6|cup=288;serving=71|
sr_01292|01292|r|Milk, chocolate, fat free, with added vitamin A and vitamin D|67 3.4 0 13.5||
sr_04613|04613|r|Margarine-like, vegetable oil spread, 60% fat, tub, with salt|533 0.2 59.8 0.9|tablespoon=14;cup=229|
sr_05016|05016|r|Chicken, broilers or fryers, skin only, cooked, fried, batter|394 10.3 28.8 23.2|serving (0.5 chicken, skin only)=190|
sr_05055|05055|r|Chicken, broilers or fryers, back, meat only, cooked, roasted|239 28.2 13.2 0|serving (0.5 back, bone and skin removed)=40|
sr_05063|05063|r|Chicken, broilers or fryers, breast, meat only, cooked, fried|187 33.4 4.7 0.5|serving (0.5 breast, bone and skin removed)=86|
sr_05099|05099|r|Chicken, broilers or fryers, thigh, meat only, cooked, stewed|195 25 9.8 0|cup, chopped or diced=140|
sr_05107|05107|r|Chicken, broilers or fryers, wing, meat only, cooked, roasted|203 30.5 8.1 0|wing, bone and skin removed=21|
sr_05182|05182|r|Turkey from whole, light meat, meat and skin, cooked, roasted|177 29.6 5.6 0.1|serving=85|
sr_06195|06195|r|CAMPBELL'S, HEALTHY REQUEST, cream of chicken soup, condensed|50 3 1.5 7.5|serving (0.5 cup, condensed)=124|
sr_06214|06214|r|CAMPBELL'S, 25% Less Sodium Cream of Mushroom Soup, condensed|89 1.6 6.5 6.5|serving (0.5 cup, condensed)=124|
sr_06223|06223|r|PREGO Pasta, Flavored with Meat Italian Sauce, ready-to-serve|62 1.5 1.9 10|serving=130|
sr_06246|06246|r|Soup, cream of onion, canned, prepared with equal volume milk|75 2.7 3.8 7.4|cup=248;can, , prepared=602|
sr_06353|06353|r|CAMPBELL'S Red and White, Fiesta Nacho Cheese Soup, condensed|97 2.4 6.5 8.1|serving=124|
sr_06367|06367|r|CAMPBELL'S Red and White, New England Clam Chowder, condensed|71 3.2 2 10.3|serving=126|
sr_06399|06399|r|CAMPBELL'S CHUNKY Soups, Grilled Chicken & Sausage Gumbo Soup|57 2.9 1.2 8.6|cup=245|
sr_06413|06413|r|Soup, chicken broth, canned, prepared with equal volume water|16 2 0.6 0.4|cup=244;can, , prepared=593|
sr_06417|06417|r|Soup, chicken gumbo, canned, prepared with equal volume water|23 1.1 0.6 3.4|cup=244;can, , prepared=593|
sr_06465|06465|r|Soup, turkey noodle, canned, prepared with equal volume water|28 1.6 0.8 3.5|cup=244|
sr_06547|06547|r|Soup, beef mushroom, canned, prepared with equal volume water|30 2.4 1.2 2.6|cup=244;can, , prepared=593|
sr_06558|06558|r|Soup, tomato bisque, canned, prepared with equal volume water|50 0.9 1 9.6|cup=247;can, , prepared=600|
sr_06988|06988|r|CAMPBELL'S HEALTHY REQUEST, Cream of Mushroom Soup, condensed|55 1.3 1.7 8.6|serving (0.5 cup, condensed)=124|
sr_07907|07907|r|USDA Commodity, pork sausage, bulk/links/patties, frozen, raw|231 15 18.6 0|link=28|
sr_08011|08011|r|Cereals ready-to-eat, QUAKER, CAP'N CRUNCH with CRUNCHBERRIES|397 4.5 4.8 85.9|serving (0.75 cup)=26|
sr_08031|08031|r|Cereals ready-to-eat, KELLOGG'S FROSTED MINI-WHEATS, Big Bite|350 9.2 1.6 83.4|serving (7 biscuit)=58|
sr_08159|08159|r|Cereals, corn grits, yellow, regular and quick, enriched, dry|368 6.7 1.5 79.9|cup=170|
sr_08387|08387|r|Cereals ready-to-eat, KASHI HEART TO HEART, Honey Toasted Oat|364 11.4 5 78.7|serving (0.75 cup)=33|
sr_08539|08539|r|Cereals ready-to-eat, KASHI ORGANIC PROMISE, CINNAMON HARVEST|336 11 1.4 79|serving (28 biscuits)=55|
sr_08549|08549|r|Cereals ready-to-eat, QUAKER, QUAKER Honey Graham LIFE Cereal|373 9.3 4.1 78.6|serving (0.75 cup)=32|
sr_08625|08625|r|Cereals ready-to-eat, QUAKER, CAP'N CRUNCH'S Halloween Crunch|402 4.4 5.7 85.1|serving (0.75 cup)=26|
sr_08656|08656|r|Cereals ready-to-eat, NATURE'S PATH, Organic FLAX PLUS flakes|350 11.9 5.5 75.3|serving (0.75 cup)=30|
sr_08658|08658|r|Cereals ready-to-eat, KELLOGG'S KRAVE double chocolate cereal|397 7.1 11.2 75.9|serving (0.75 cup)=30|
sr_08660|08660|r|Cereals ready-to-eat, KELLOGG'S APPLE JACKS with marshmallows|378 4.3 2.8 89.6|cup=28|
sr_08680|08680|r|Cereals, oats, instant, fortified, maple and brown sugar, dry|368 9.3 4.7 76.7|packet=43|
sr_08687|08687|r|Cereals, QUAKER, Weight Control Instant Oatmeal, banana bread|361 16.5 6.2 64.4|packet=45|
sr_08693|08693|r|Cereals, QUAKER, oatmeal, REAL MEDLEYS, cherry pistachio, dry|394 12 11 66.7|package=73|
sr_09073|09073|r|Cherries, sweet, canned, light syrup pack, solids and liquids|67 0.6 0.2 17.3|cup, pitted=252|
sr_09243|09243|r|Peaches, spiced, canned, heavy syrup pack, solids and liquids|75 0.4 0.1 20.1|cup, whole=242|
sr_09271|09271|r|Pineapple, canned, extra heavy syrup pack, solids and liquids|83 0.3 0.1 21.5|cup, crushed, sliced, or chunks=260|
sr_10098|10098|r|Pork, fresh, variety meats and by-products, chitterlings, raw|182 7.6 16.6 0|serving (1 oz)=28|
sr_10100|10100|r|Pork, fresh, variety meats and by-products, ears, frozen, raw|234 22.5 15.1 0.6|serving (1 oz)=28;ear=113|
sr_10167|10167|r|Pork, cured, separable fat (from ham and arm picnic), roasted|591 7.6 61.9 0|serving (1 oz)=28;serving (3 oz)=85|
sr_10854|10854|r|HORMEL ALWAYS TENDER, Pork Loin Filets, Lemon Garlic-Flavored|118 17.8 4.2 1.8|serving (1 oz)=28;serving=112|
sr_11058|11058|r|Beans, snap, canned, all styles, seasoned, solids and liquids|16 0.8 0.2 3.5|serving (0.5 cup)=114;can=439|
sr_11158|11158|r|Chrysanthemum, garland, cooked, boiled, drained, without salt|20 1.6 0.1 4.3|cup=100|
sr_11273|11273|r|Mustard greens, frozen, cooked, boiled, drained, without salt|19 2.3 0.3 3.1|cup, chopped=150|
sr_11380|11380|r|Potatoes, mashed, dehydrated, granules without milk, dry form|372 8.2 0.5 85.5|cup=200|
sr_11491|11491|r|Squash, winter, hubbard, cooked, boiled, mashed, without salt|30 1.5 0.4 6.5|cup, mashed=236|
sr_11726|11726|r|Beans, snap, green, canned, no salt added, solids and liquids|15 0.8 0.1 3.5|serving (0.5 cup)=120;can=439|
sr_11727|11727|r|Beans, snap, yellow, canned, regular pack, solids and liquids|15 0.8 0.1 3.5|serving (0.5 cup)=120;can=439|
sr_11743|11743|r|Broccoli, frozen, chopped, cooked, boiled, drained, with salt|28 3.1 0.1 5.4|cup=184|
sr_11769|11769|r|Collards, frozen, chopped, cooked, boiled, drained, with salt|36 3 0.4 7.1|cup, chopped=170|
sr_11894|11894|r|Vegetables, mixed, frozen, cooked, boiled, drained, with salt|60 2.9 0.2 13.1|serving (0.5 cup)=91|
sr_12016|12016|r|Seeds, pumpkin and squash seed kernels, roasted, without salt|574 29.8 49.1 14.7|cup=118;serving (1 oz)=28|
sr_12163|12163|r|Seeds, pumpkin and squash seeds, whole, roasted, without salt|446 18.6 19.4 53.8|cup=64;serving (1 oz)=28|
sr_13319|13319|r|Beef, variety meats and by-products, brain, cooked, pan-fried|196 12.6 15.8 0|serving (3 oz)=85|
sr_13340|13340|r|Beef, variety meats and by-products, tongue, cooked, simmered|284 19.3 22.3 0|serving (3 oz)=85|
sr_13497|13497|r|Beef, ground, 70% lean meat / 30% fat, patty, cooked, broiled|277 25.4 18.7 0|serving (3 oz)=85;patty=70|
sr_14162|14162|r|Beverages, Apple juice drink, light, fortified with vitamin C|22 0 0.1 5.1|cup=240|
sr_14264|14264|r|Beverages, fruit punch drink, without added nutrients, canned|48 0 0 12|cup=249|
sr_14286|14286|r|Beverages, MOTTS, Apple juice light, fortified with vitamin C|22 0 0.1 5.1||
sr_14297|14297|r|Beverages, lemonade-flavor drink, powder, prepared with water|27 0 0.1 6.9|cup=254|
sr_14599|14599|r|Beverages, Powerade Zero Ion4, calorie-free, assorted flavors|0 0 0 0|cup=237|
sr_15174|15174|r|Mollusks, scallop, mixed species, imitation, made from surimi|99 12.8 0.4 10.6|serving (3 oz)=85|
sr_15228|15228|r|Crustaceans, spiny lobster, mixed species, cooked, moist heat|143 26.4 1.9 3.1|serving (3 oz)=85;lobster=163|
sr_15252|15252|r|USDA Commodity, salmon nuggets, cooked as purchased, unheated|189 12 10.4 11.9|serving (1 oz)=28|
sr_16072|16072|r|Lima beans, large, mature seeds, cooked, boiled, without salt|115 7.8 0.4 20.9|cup=188;tablespoon=12|
sr_16546|16546|r|MORNINGSTAR FARMS Breakfast Sausage Links, frozen, unprepared|159 19.2 6.1 6.8|serving (2 links)=45|
sr_16552|16552|r|MORNINGSTAR FARMS Mushroom Lover's Burger, frozen, unprepared|168 14.3 8.2 9.2|burger=64|
sr_17093|17093|r|Veal, composite of trimmed retail cuts, separable fat, cooked|642 9.4 66.7 0|serving (3 oz)=85|
sr_17155|17155|r|Veal, Australian, rib, rib roast, separable lean and fat, raw|201 19.6 13.1 1.2|serving (3 oz)=85|
sr_17187|17187|r|Lamb, variety meats and by-products, brain, cooked, pan-fried|273 17 22.2 0|serving (3 oz)=85|
sr_17190|17190|r|Veal, variety meats and by-products, brain, cooked, pan-fried|213 14.5 16.8 0|serving (3 oz)=85|
sr_17196|17196|r|Lamb, variety meats and by-products, kidneys, cooked, braised|137 23.7 3.6 1|serving (3 oz)=85|
sr_17198|17198|r|Veal, variety meats and by-products, kidneys, cooked, braised|163 26.3 5.7 0|serving (3 oz)=85|
sr_17201|17201|r|Lamb, variety meats and by-products, liver, cooked, pan-fried|238 25.5 12.7 3.8|serving (3 oz)=85|
sr_17204|17204|r|Veal, variety meats and by-products, liver, cooked, pan-fried|193 27.4 6.5 4.5|slice=67|
sr_17357|17357|r|Lamb, New Zealand, imported, brains, cooked, soaked and fried|154 14 10.9 0|serving (3 oz)=85|
sr_17360|17360|r|Lamb, New Zealand, imported, breast, separable lean only, raw|149 18.3 8 1|serving (4 oz)=113|
sr_17364|17364|r|Lamb, New Zealand, imported, kidney, cooked, soaked and fried|112 19.8 3.6 0.2|serving (3 oz)=85|
sr_17376|17376|r|Lamb, New Zealand, imported, testes, cooked, soaked and fried|125 21 4.6 0|serving (3 oz)=85|
sr_18014|18014|r|Biscuits, plain or buttermilk, refrigerated dough, higher fat|307 6.7 10.6 46.3|biscuit=58|
sr_18071|18071|r|Bread, white, prepared from recipe, made with nonfat dry milk|274 7.7 2.6 53.6|serving (1 oz)=28;slice=44|
sr_18947|18947|r|Pie crust, deep dish, frozen, baked, made with enriched flour|521 6.1 31.8 52.5|pie crust=202|
sr_19203|19203|r|Puddings, vanilla, dry mix, instant, prepared with whole milk|114 2.7 2.9 19.7|serving (0.5 cup)=142|
sr_19412|19412|r|Snacks, potato chips, made from dried potatoes, cheese-flavor|551 7 37 50.6|serving (1 oz)=28;can=191|
sr_19860|19860|r|Cocoa, dry powder, hi-fat or breakfast, processed with alkali|479 16.8 23.7 49.7|tablespoon, Ghirardelli label=6;tablespoon, Hershey's label=5|
sr_20345|20345|r|Rice, white, long-grain, regular, cooked, enriched, with salt|130 2.7 0.3 28.2|cup=158|
sr_21108|21108|r|Fast foods, hamburger; single, regular patty; with condiments|263 13.3 10.2 29.6|sandwich=97|
sr_21111|21111|r|Fast foods, hamburger; double, regular patty; with condiments|268 14.8 15.1 18|item=215|
sr_21210|21210|r|SUBWAY, roast beef sub on white bread with lettuce and tomato|155 12.2 2.7 20.3|serving (6 inch, sub)=190;serving (12 inch, sub)=381|
sr_21287|21287|r|LITTLE CAESARS 14" Original Round Cheese Pizza, Regular Crust|265 13.4 9.5 31.5|slice=89;pie=758|
sr_21301|21301|r|Fast Food, Pizza Chain, 14" pizza, cheese topping, thin crust|302 12.9 14 31.2|slice=76;pizza=590|
sr_21469|21469|r|Fast Foods, Fried Chicken, Breast, meat and skin and breading|230 23.5 12.4 6|breast, with skin=203;breast, without skin=142|
sr_21513|21513|r|KASHI Pizza, Greek Tzatziki, single serve, frozen, unprepared|203 11.1 6.6 29.7|pizza=149|
sr_22123|22123|r|MORNINGSTAR FARMS Spicy Black Bean Burger, frozen, unprepared|168 14.6 6.1 19.1|burger=67|
sr_22900|22900|r|Ravioli, meat-filled, with tomato sauce or meat sauce, canned|97 3.2 3.4 13.3|cup=262|
sr_22939|22939|r|SPAGHETTIOS, SpaghettiOs RavioliOs Beef Ravioli in Meat Sauce|106 4.4 3.2 15.1|cup=252|
sr_22975|22975|r|Chicken, nuggets, white meat, precooked, frozen, not reheated|261 14.4 15.4 16.2|serving=82;piece=20|
sr_23093|23093|r|Beef, chuck for stew, separable lean and fat, all grades, raw|128 21.8 4.5 0.2|serving (3 oz)=85|
sr_23508|23508|r|USDA Commodity, beef, ground, bulk/coarse ground, frozen, raw|228 17.4 17.1 0|serving=85|
sr_23563|23563|r|Beef, ground, 90% lean meat / 10% fat, patty, cooked, broiled|217 26.1 11.8 0|serving (3 oz)=85|
sr_23573|23573|r|Beef, ground, 80% lean meat / 20% fat, patty, cooked, broiled|270 25.8 17.8 0||
sr_23578|23578|r|Beef, ground, 75% lean meat / 25% fat, patty, cooked, broiled|279 25.6 18.9 0|serving (3 oz)=85|
sr_25009|25009|r|Snacks, M&M MARS, KUDOS Whole Grain Bar, M&M's milk chocolate|415 3.8 12 73|bar=24|
sr_25013|25013|r|Snacks, FRITOLAY, SUNCHIPS, Multigrain Snack, original flavor|491 8 21.1 67.3|serving (1 oz)=28|
sr_28085|28085|r|KEEBLER, FUDGE SHOPPE, Fudge Grahams, 1/2 Dipped, Reduced Fat|470 5.6 17 73.7|serving (4 cookies)=27|
sr_28117|28117|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Mini Brownies|455 4.5 20.1 65.1|package=21|
sr_28123|28123|r|KEEBLER, 100 Calorie RIGHT BITES, White Fudge Dipped Pretzels|483 7 20 68.8|pouch=21|
sr_28140|28140|r|KEEBLER, TOWN HOUSE, FLIPSIDES, Pretzel Crackers, Garlic Herb|486 6.5 23.6 63|serving (5 crackers)=15|
sr_28144|28144|r|KEEBLER, TOWN HOUSE, FLIPSIDES, Pretzel Crackers, Reduced Fat|450 7.2 16 70.4|serving (5 crackers)=14|
sr_28287|28287|r|Bread, naan, whole wheat, commercially prepared, refrigerated|286 10.2 6.7 46.2|piece=106|
sr_28355|28355|r|CRUNCHMASTER, Multi-Grain Crisps, Snack Crackers, Gluten-Free|456 10.9 15.9 67.2|serving (3 crackers)=4|
sr_35065|35065|r|Fish, salmon, king, chinook, kippered, canned (Alaska Native)|266 30.7 15.9 0||
sr_35175|35175|r|Seal, bearded (Oogruk), meat, partially dried (Alaska Native)|270 62.4 2.3 0||
sr_36060|36060|r|ON THE BORDER, soft taco with ground beef, cheese and lettuce|229 13.2 11.1 19.3|serving, varied from=324|
sr_36407|36407|r|Restaurant, Latino, Arroz con grandules (rice and pigeonpeas)|182 3.5 5 30.8|serving=653;cup=115|
sr_42256|42256|r|Margarine-like, vegetable oil spread, stick or tub, sweetened|534 0 52 16.7|tablespoon=14|
sr_42261|42261|r|Cereals ready-to-eat, POST, GREAT GRAINS Crunchy Pecan Cereal|403 9 10.5 73|serving (0.75 cup)=52|
sr_01059|01059|r|Milk, filled, fluid, with blend of hydrogenated vegetable oils|63 3.3 3.5 4.7|cup=244|
sr_01092|01092|r|Milk, dry, nonfat, instant, with added vitamin A and vitamin D|358 35.1 0.7 52.2|cup=68;envelope=91|
sr_01154|01154|r|Milk, dry, nonfat, regular, with added vitamin A and vitamin D|362 36.2 0.8 52|serving (0.25 cup)=30;cup=120|
sr_01253|01253|r|Cheese, pasteurized process, American, without added vitamin D|371 18.1 31.8 3.7|serving (1 oz)=28;slice=21|
sr_04518|04518|r|Oil, corn, industrial and retail, all purpose salad or cooking|900 0 100 0|tablespoon=14;cup=218|
sr_04585|04585|r|Margarine-like, margarine-butter blend, soybean oil and butter|727 0.3 80.3 0.8|tablespoon=14;cup=227|
sr_05065|05065|r|Chicken, broilers or fryers, breast, meat only, cooked, stewed|151 29 3 0|cup, chopped or diced=140|
sr_05090|05090|r|Chicken, broilers or fryers, neck, meat only, cooked, simmered|179 24.6 8.2 0|neck, bone and skin removed=18|
sr_05098|05098|r|Chicken, broilers or fryers, thigh, meat only, cooked, roasted|179 24.8 8.2 0|thigh, without skin=116;thigh, with skin=137|
sr_05682|05682|r|Chicken, dark meat, thigh, meat only, with added solution, raw|110 19.1 3.7 0|serving (3 oz)=85;thigh, without skin=148|
sr_06210|06210|r|Soup, cream of celery, canned, prepared with equal volume milk|66 2.3 3.9 5.9|cup=248;can, , prepared=602|
sr_06229|06229|r|PREGO Pasta, Mushroom and Garlic Italian Sauce, ready-to-serve|62 1.5 1.9 10|serving=130|
sr_06253|06253|r|Soup, cream of potato, canned, prepared with equal volume milk|60 2.3 2.6 6.9|cup=248;can, , prepared=602|
sr_06373|06373|r|CAMPBELL'S Red and White, Vegetarian Vegetable Soup, condensed|71 2.4 0.4 14.3|serving=126|
sr_06384|06384|r|CAMPBELL'S CHUNKY Soups, Baked Potato with Steak & Cheese Soup|82 3.3 4.1 8.6|cup=245|
sr_06392|06392|r|CAMPBELL'S CHUNKY Soups, Chicken Broccoli Cheese & Potato Soup|86 2.9 4.5 8.2|cup=245|
sr_06396|06396|r|CAMPBELL'S CHUNKY Soups, Fajita Chicken with Rice & Beans Soup|53 2.9 0.6 9.4|cup=245|
sr_06404|06404|r|Soup, bean with pork, canned, prepared with equal volume water|63 2.9 2.2 8.3|serving=266;cup=266|
sr_06419|06419|r|Soup, chicken noodle, canned, prepared with equal volume water|24 1.2 0.8 3|serving=248|
sr_06446|06446|r|Soup, cream of onion, canned, prepared with equal volume water|44 1.1 2.2 5.2|cup=244;can, , prepared=593|
sr_06454|06454|r|CAMPBELL'S CHUNKY Soups, Grilled Steak- Steak Chili with Beans|81 6.5 1.2 11|cup=245|
sr_06457|06457|r|CAMPBELL'S CHUNKY Soups, Slow Roasted Beef with Mushrooms Soup|48 3.3 0.6 7.4|cup=245|
sr_06471|06471|r|Soup, vegetable beef, canned, prepared with equal volume water|31 2.2 0.8 4.1|cup=244;can, , prepared=593|
sr_06728|06728|r|Soup, potato ham chowder, chunky, ready-to-serve, single brand|80 2.7 5.2 5.6|serving=240|
sr_08032|08032|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S FROSTED RICE KRISPIES|384 4.3 0.4 91.3|serving (0.75 cup)=30|
sr_08132|08132|r|Cereals, oats, instant, fortified, with raisins and spice, dry|360 8.5 4 76.3|packet=44|
sr_08225|08225|r|Cereals, QUAKER, Instant Oatmeal, fruit and cream variety, dry|379 8.3 6.4 75.4|packet=35|
sr_08352|08352|r|Cereals ready-to-eat, QUAKER, MOTHER'S Toasted Oat Bran cereal|372 11.5 5 75.4|serving (0.75 cup)=32|
sr_08383|08383|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SPECIAL K Red Berries|358 6.3 1.3 87.1|cup=31|
sr_08463|08463|r|Cereals ready-to-eat, KASHI ORGANIC PROMISE, STRAWBERRY FIELDS|358 9.4 0.7 83.5|cup=55|
sr_08560|08560|r|Cereals ready-to-eat, KASHI GO LEAN CRUNCH!, Honey Almond Flax|379 16.8 9.9 66.9|serving (0.67 Cup)=53|
sr_08589|08589|r|Cereals ready-to-eat, KASHI GOLEAN CRISP Toasted Berry Crumble|368 18 8.2 66.7|serving (0.75 cup)=51|
sr_08598|08598|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE, HONEY CLUSTERS|323 7.7 2.6 83.9|cup=52|
sr_08701|08701|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SPECIAL K Multi-grain|364 7.6 1.3 86.6|Cup=31|
sr_09023|09023|r|Apricots, canned, water pack, without skin, solids and liquids|22 0.7 0 5.5|cup, whole, without pits=227|
sr_09304|09304|r|Raspberries, canned, red, heavy syrup pack, solids and liquids|91 0.8 0.1 23.4|cup=256|
sr_10012|10012|r|Pork, fresh, leg (ham), rump half, separable lean and fat, raw|182 20.3 10.6 0|serving (1 oz)=28|
sr_10025|10025|r|Pork, fresh, loin, whole, separable lean only, cooked, braised|204 28.6 9.1 0|serving (3 oz)=85|
sr_10026|10026|r|Pork, fresh, loin, whole, separable lean only, cooked, broiled|210 28.6 9.8 0|serving (3 oz)=85|
sr_10027|10027|r|Pork, fresh, loin, whole, separable lean only, cooked, roasted|209 28.6 9.6 0|serving (3 oz)=85|
sr_10074|10074|r|Pork, fresh, shoulder, arm picnic, separable lean and fat, raw|193 18.7 12.5 0|serving (3 oz)=85|
sr_10166|10166|r|Pork, cured, separable fat (from ham and arm picnic), unheated|579 5.7 61.4 0.1|serving (1 oz)=28;serving (3 oz)=85|
sr_10193|10193|r|Pork, fresh, backribs, separable lean and fat, cooked, roasted|292 23 21.5 0|serving (3 oz)=85|
sr_10932|10932|r|Pork, cured, ham, rump, bone-in, separable lean only, unheated|125 24.5 2.9 0.3|serving (1 oz)=28|
sr_10981|10981|r|Pork loin, fresh, backribs, bone-in, cooked-roasted, lean only|255 24.2 17.7 0|serving (3 oz)=85;ribs=878|
sr_11288|11288|r|Onions, frozen, chopped, cooked, boiled, drained, without salt|28 0.8 0.1 6.6|tablespoon, chopped=15;serving (0.5 cup, chopped or diced)=105|
sr_11327|11327|r|Peas and onions, frozen, cooked, boiled, drained, without salt|45 2.5 0.2 8.6|cup=180|
sr_11401|11401|r|Potatoes, frozen, whole, cooked, boiled, drained, without salt|65 2 0.1 14.5||
sr_11473|11473|r|Squash, summer, crookneck and straightneck, frozen, unprepared|20 0.8 0.1 4.8|cup, slices=130|
sr_11476|11476|r|Squash, summer, scallop, cooked, boiled, drained, without salt|16 1 0.2 3.3|cup, mashed=240;cup, sliced=180|
sr_11714|11714|r|Lima beans, immature seeds, cooked, boiled, drained, with salt|123 6.8 0.3 23.6|cup=170|
sr_11728|11728|r|Beans, snap, yellow, canned, no salt added, solids and liquids|15 0.8 0.1 3.5|serving (0.5 cup)=120;can=439|
sr_11731|11731|r|Beans, snap, green, frozen, cooked, boiled, drained, with salt|28 1.5 0.2 6.5|cup=135|
sr_11738|11738|r|Broadbeans, immature seeds, cooked, boiled, drained, with salt|62 4.8 0.5 10.1||
sr_11755|11755|r|Cabbage, chinese (pe-tsai), cooked, boiled, drained, with salt|14 1.5 0.2 2.4|cup, shredded=119;leaf=14|
sr_11771|11771|r|Corn, sweet, yellow, canned, no salt added, solids and liquids|61 2 0.8 13.9|cup=256;can=482|
sr_11826|11826|r|Pigeonpeas, immature seeds, cooked, boiled, drained, with salt|111 6 1.4 19.5|cup=153|
sr_11843|11843|r|Potatoes, au gratin, home-prepared from recipe using margarine|132 5.1 7.6 11.3|cup=245|
sr_12738|12738|r|Nuts, mixed nuts, oil roasted, without peanuts, lightly salted|607 17.9 50 25|serving (1 oz)=28|
sr_13324|13324|r|Beef, variety meats and by-products, kidneys, cooked, simmered|158 27.3 4.7 0|serving (3 oz)=85|
sr_13332|13332|r|Beef, variety meats and by-products, pancreas, cooked, braised|271 27.1 17.2 0|serving (3 oz)=85|
sr_14083|14083|r|Beverages, chocolate malt, powder, prepared with fat free milk|49 3.3 0.2 8.6|serving=256|
sr_14219|14219|r|Beverages, coffee, instant, decaffeinated, prepared with water|2 0.1 0 0.4|cup=239;serving=179|
sr_14245|14245|r|Beverages, Eggnog-flavor mix, powder, prepared with whole milk|95 2.9 3 14.2|cup=272|
sr_14371|14371|r|Beverages, tea, instant, lemon, sweetened, prepared with water|35 0 0.1 8.6|cup=259|
sr_14641|14641|r|Beverages, Energy drink, VAULT Zero, sugar-free, citrus flavor|1 0.3 0.1 0.7|serving=246;cup=240|
sr_15146|15146|r|Crustaceans, crayfish, mixed species, wild, cooked, moist heat|82 16.8 1.2 0|serving (3 oz)=85|
sr_15183|15183|r|Fish, tuna, light, canned in oil, without salt, drained solids|198 29.1 8.2 0|serving (3 oz)=85;can=171|
sr_15185|15185|r|Fish, tuna, white, canned in oil, without salt, drained solids|186 26.5 8.1 0|serving (3 oz)=85;can=178|
sr_16033|16033|r|Beans, kidney, red, mature seeds, cooked, boiled, without salt|127 8.7 0.5 22.8|cup=177;tablespoon=11|
sr_16046|16046|r|Beans, small white, mature seeds, cooked, boiled, without salt|142 9 0.6 25.8|cup=179|
sr_16325|16325|r|Beans, great northern, mature seeds, cooked, boiled, with salt|118 8.3 0.5 21.1|cup=177|
sr_16585|16585|r|GARDENBURGER Sun-Dried Tomato Basil Burger, frozen, unprepared|137 5.5 3.6 23.7|patty=71|
sr_16592|16592|r|MORNINGSTAR FARMS California Turk'y Burger, frozen, unprepared|155 14.9 7.7 12.6|burger=64|
sr_17095|17095|r|Veal, leg (top round), separable lean and fat, cooked, braised|211 36.2 6.3 0|serving (3 oz)=85|
sr_17098|17098|r|Veal, leg (top round), separable lean and fat, cooked, roasted|160 27.7 4.7 0|serving (3 oz)=85|
sr_17129|17129|r|Veal, shoulder, blade, separable lean and fat, cooked, braised|225 31.3 10.1 0|serving (3 oz)=85|
sr_17130|17130|r|Veal, shoulder, blade, separable lean and fat, cooked, roasted|186 25.2 8.7 0|serving (3 oz)=85|
sr_17211|17211|r|Lamb, variety meats and by-products, pancreas, cooked, braised|234 22.8 15.1 0|serving (3 oz)=85|
sr_17213|17213|r|Veal, variety meats and by-products, pancreas, cooked, braised|256 29.1 14.6 0|serving (3 oz)=85|
sr_17352|17352|r|Veal, Australian, shank, hind, bone-in, separable lean and fat|144 19.8 7.2 0|serving (3 oz)=85|
sr_18022|18022|r|Bread, cornbread, dry mix, enriched (includes corn muffin mix)|418 7 12.2 69.5|serving (1 oz)=28;package=241|
sr_18358|18358|r|Sweet rolls, cinnamon, refrigerated dough with frosting, baked|362 5.4 13.2 56.1|serving (1 oz)=28;roll=30|
sr_18450|18450|r|Tortillas, ready-to-bake or -fry, flour, without added calcium|325 8.7 7.1 55.6|serving (1 oz)=28;tortilla, medium=32|
sr_18481|18481|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted cherry|397 4.2 10.2 72|pastry=52|
sr_18615|18615|r|MARTHA WHITE FOODS, Martha White's Buttermilk Biscuit Mix, dry|388 7.8 13.2 59.4|serving=41|
sr_19157|19157|r|Candies, MARS SNACKFOOD US, M&M's MINIs Milk Chocolate Candies|502 4.8 23.4 68.4|serving=30|
sr_19171|19171|r|Cocoa, dry powder, unsweetened, HERSHEY'S European Style Cocoa|410 20 10 60|tablespoon=5|
sr_19372|19372|r|Frostings, chocolate, creamy, dry mix, prepared with margarine|404 1.1 12.9 71|serving (2 tablespoon)=33|
sr_19897|19897|r|Candies, MARS SNACKFOOD US, COCOAVIA Chocolate Covered Almonds|573 9.5 37.1 50.2|serving=28|
sr_21152|21152|r|SUBWAY, SUBWAY CLUB sub on white bread with lettuce and tomato|146 10.7 2.4 20.4|serving (6 inch, sub)=207;serving (12 inch, sub)=413|
sr_21300|21300|r|Fast Food, Pizza Chain, 14" pizza, cheese topping, thick crust|271 10.8 10.5 33.2|slice=115;pizza=922|
sr_21396|21396|r|Fast foods, cheeseburger; double, large patty; with condiments|272 17 16.2 14.4|item=280|
sr_21398|21398|r|Fast foods, cheeseburger; single, large patty; with condiments|269 15.2 14.4 19.7|item=199|
sr_21477|21477|r|DIGIORNO Pizza, pepperoni topping, rising crust, frozen, baked|265 12.5 10.1 31.2|slice=207;pie=759|
sr_21483|21483|r|Fast Food, Pizza Chain, 14" pizza, sausage topping, thin crust|321 13.4 17.7 27|slice=88;pizza=670|
sr_22959|22959|r|Macaroni and cheese dinner with dry sauce mix, boxed, uncooked|379 13.9 4.8 70.1|serving=70|
sr_23461|23461|r|Beef, New Zealand, imported, flat, separable lean and fat, raw|177 20.6 10.6 0|serving (4 oz)=113|
sr_25031|25031|r|Formulated bar, ZONE PERFECT CLASSIC CRUNCH BAR, mixed flavors|422 30 14 45|bar=50|
sr_27023|27023|r|CAMPBELL'S Soup on the Go, HEALTHY REQUEST Classic Tomato Soup|39 1 0 9.2|container=305|
sr_27060|27060|r|Soup, chunky vegetable, reduced sodium, canned, ready-to-serve|50 1.2 0.5 10.3|cup=240|
sr_28169|28169|r|KELLOGG'S, POP-TARTS, Frosted Cookies & Creme Toaster Pastries|379 4.9 9.8 69.3|pastry=50|
sr_28177|28177|r|KELLOGG'S, POP-TARTS, Frosted Wild Strawberry Toaster Pastries|391 3.9 9.7 72.1|pastry=50|
sr_28240|28240|r|SUNSHINE, CHEEZ-IT, Duoz Smoked Cheddar Monterey Jack Crackers|507 9 25.9 60.8|serving (25 crackers)=30|
sr_35066|35066|r|Fish, salmon, king, chinook, smoked and canned (Alaska Native)|150 23.2 5.9 0||
sr_42265|42265|r|Cereals ready-to-eat, POST, GREAT GRAINS, Raisin, Date & Pecan|378 7.9 7.1 74.3|serving (0.75 cup)=55|
sr_43393|43393|r|Cereals ready-to-eat, POST, Shredded Wheat n' Bran, spoon-size|339 10.9 2.1 80.7|serving (1.25 cup)=59|
sr_01046|01046|r|Cheese food, pasteurized process, American, vitamin D fortified|330 16.9 25.6 8.6|cup=113;serving (1 oz)=28|
sr_01071|01071|r|Dessert topping, powdered, 1.5 ounce prepared with 1/2 cup milk|194 3.6 12.7 17.1|cup=80;tablespoon=4|
sr_04030|04030|r|Sandwich spread, with chopped pickle, regular, unspecified oils|389 0.9 34 22.4|tablespoon=15;cup=245|
sr_04612|04612|r|Margarine-like, vegetable oil spread, 60% fat, stick, with salt|537 0.1 60.4 0.7|tablespoon=14;cup=229|
sr_04683|04683|r|Margarine, margarine-like vegetable oil spread, 67-70% fat, tub|606 0.1 68.3 0.6|tablespoon=14|
sr_05079|05079|r|Chicken, broilers or fryers, leg, meat and skin, cooked, stewed|220 24.2 12.9 0|cup, chopped or diced=140|
sr_05685|05685|r|Chicken, skin (drumsticks and thighs), with added solution, raw|386 11.1 37.9 0|serving (1 oz)=28|
sr_05737|05737|r|Turkey, retail parts, drumstick, meat and skin, cooked, roasted|197 28.2 9.4 0|serving (3 oz)=85;drumstick=275|
sr_06041|06041|r|CAMPBELL'S Red and White, Chicken and Dumplings Soup, condensed|56 2.4 2 7.9|serving=126|
sr_06343|06343|r|CAMPBELL'S Red and White, Creamy Chicken Noodle Soup, condensed|97 3.2 5.7 8.9|serving=124|
sr_06410|06410|r|Soup, cream of celery, canned, prepared with equal volume water|37 0.7 2.3 3.6|cup=248;can, , prepared=593|
sr_06442|06442|r|Soup, mushroom barley, canned, prepared with equal volume water|30 0.8 0.9 4.8|cup=244;can, , prepared=593|
sr_06453|06453|r|Soup, cream of potato, canned, prepared with equal volume water|30 0.7 1 4.7|cup=244;can, , prepared=593|
sr_06456|06456|r|Soup, cream of shrimp, canned, prepared with equal volume water|36 1.1 2.1 3.3|cup=244;can, , prepared=593|
sr_06596|06596|r|CAMPBELL'S Soup on the Go, Cheesy Potato with Bacon Flavor Soup|43 0.7 2 5.3|container=305|
sr_08128|08128|r|Cereals, oats, instant, fortified, with cinnamon and spice, dry|369 9.5 4.8 76.1|packet=45|
sr_08148|08148|r|Cereals ready-to-eat, POST, Shredded Wheat, original spoon-size|351 11.8 2.1 81.4|cup=49|
sr_08160|08160|r|Cereals, corn grits, yellow, regular and quick, unenriched, dry|371 8.8 1.2 79.6|tablespoon=10;cup=156|
sr_08487|08487|r|Cereals ready-to-eat, MALT-O-MEAL, Blueberry MUFFIN TOPS Cereal|443 4.9 11.5 79.9|serving (0.75 cup)=30|
sr_08489|08489|r|Cereals, MALT-O-MEAL, Maple & Brown Sugar Hot Wheat Cereal, dry|368 8.8 0.5 80.5|serving (0.25 cup)=45|
sr_08544|08544|r|Cereals ready-to-eat, POST GREAT GRAINS Cranberry Almond Crunch|384 8.9 5.9 76.6|serving (0.75 cup)=48|
sr_08561|08561|r|Cereals, KASHI GO LEAN Hot Cereal, Hearty Honey & Cinnamon, dry|367 18.4 5.3 68|packet=40|
sr_08596|08596|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE, Caramel Delight|344 5.8 5.8 82.7|cup=50|
sr_08634|08634|r|Cereals ready-to-eat, GENERAL MILLS, PEANUT BUTTER TOAST CRUNCH|410 8.2 9.8 76.2|serving (0.75 cup)=31|
sr_08639|08639|r|Cereals, QUAKER, Instant Oatmeal, Cinnamon Spice, reduced sugar|358 11.3 6.1 69.5|packet=34|
sr_08659|08659|r|Cereals ready-to-eat, KELLOGG'S FROSTED FLAKES, CHOCO ZUCARITAS|387 5.1 3.5 85.1|serving (0.75 cup)=30|
sr_08672|08672|r|Cereals ready-to-eat, MALT-O-MEAL, CHOCOLATE MARSHMALLOW MATEYS|392 3.5 3.7 88.2|serving (0.75 cup)=30|
sr_08689|08689|r|Cereals, QUAKER, oatmeal, REAL MEDLEYS, blueberry hazelnut, dry|386 9.8 9.8 69.5|package=70|
sr_10016|10016|r|Pork, fresh, leg (ham), shank half, separable lean and fat, raw|193 19.9 12 0|serving (3 oz)=85|
sr_10089|10089|r|Pork, fresh, spareribs, separable lean and fat, cooked, braised|397 29.1 30.3 0|serving (3 oz)=85|
sr_10169|10169|r|Pork, cured, shoulder, arm picnic, separable lean only, roasted|170 24.9 7 0|cup=140;serving (3 oz)=85|
sr_10207|10207|r|Pork, fresh, loin, country-style ribs, separable lean only, raw|140 20.8 5.6 0|serving (3 oz)=85;rib=197|
sr_10934|10934|r|Pork, cured, ham, shank, bone-in, separable lean only, unheated|125 23.8 3.2 0.2|serving (1 oz)=28|
sr_10938|10938|r|Pork, cured, ham, slice, bone-in, separable lean only, unheated|130 24.4 3.6 0|serving=85;slice=425|
sr_11095|11095|r|Broccoli, frozen, spears, cooked, boiled, drained, without salt|28 3.1 0.1 5.4|serving (0.5 cup)=92|
sr_11101|11101|r|Brussels sprouts, frozen, cooked, boiled, drained, without salt|42 3.6 0.4 8.3|cup=155|
sr_11323|11323|r|Peas and carrots, frozen, cooked, boiled, drained, without salt|48 3.1 0.4 10.1|serving (0.5 cup)=80|
sr_11351|11351|r|Pokeberry shoots, (poke), cooked, boiled, drained, without salt|20 2.3 0.4 3.1|cup=165;tablespoon=10|
sr_11361|11361|r|Potatoes, roasted, salt added in processing, frozen, unprepared|130 2.2 1.8 26.2|serving (3 oz)=85|
sr_11371|11371|r|Potatoes, mashed, home-prepared, whole milk and margarine added|113 2 4.2 16.9|cup=210|
sr_11408|11408|r|Potatoes, frozen, french fried, par fried, extruded, unprepared|260 2.8 15 30.2|serving (10 strips)=65;package=255|
sr_11488|11488|r|Squash, winter, butternut, frozen, cooked, boiled, without salt|39 1.2 0.1 10.1|cup, mashed=240|
sr_11733|11733|r|Beans, snap, yellow, frozen, cooked, boiled, drained, with salt|28 1.5 0.2 6.5|cup=135|
sr_11754|11754|r|Cabbage, chinese (pak-choi), cooked, boiled, drained, with salt|12 1.6 0.2 1.8|cup, shredded=170|
sr_11810|11810|r|Peas, edible-podded, frozen, cooked, boiled, drained, with salt|50 3.5 0.4 8.4|cup=160|
sr_11871|11871|r|Succotash, (corn and limas), cooked, boiled, drained, with salt|111 5.1 0.8 24.4|cup=192|
sr_11896|11896|r|Winged bean, immature seeds, cooked, boiled, drained, with salt|37 5.3 0.7 3.2|cup=62;serving (0.5 cup)=31|
sr_11924|11924|r|Soybeans, mature seeds, sprouted, cooked, stir-fried, with salt|125 13.1 7.1 9.4||
sr_12137|12137|r|Nuts, mixed nuts, oil roasted, with peanuts, without salt added|607 20 54 21.1|cup=134;serving (1 oz)=28|
sr_12198|12198|r|Seeds, sesame butter, tahini, from raw and stone ground kernels|570 17.8 48 26.2|tablespoon=15;serving (1 oz)=28|
sr_12638|12638|r|Nuts, mixed nuts, oil roasted, without peanuts, with salt added|615 15.5 56.2 22.3|cup=144;serving (1 oz)=28|
sr_14079|14079|r|Beverages, yellow green colored citrus soft drink with caffeine|49 0 0 12.8|cup=237|
sr_15153|15153|r|Crustaceans, shrimp, mixed species, imitation, made from surimi|101 12.4 1.5 9.1|serving (3 oz)=85|
sr_15264|15264|r|Salmon, sockeye, canned, drained solids, without skin and bones|158 26.3 5.9 0|serving (3 oz)=85|
sr_16017|16017|r|Beans, black turtle, mature seeds, cooked, boiled, without salt|130 8.2 0.4 24.4|cup=185|
sr_16402|16402|r|Pigeon peas (red gram), mature seeds, cooked, boiled, with salt|121 6.8 0.4 23.3|cup=168|
sr_17119|17119|r|Veal, shoulder, whole (arm and blade), separable lean only, raw|112 19.8 3 0|serving (1 oz)=28|
sr_17337|17337|r|Game meat, bison, top round, separable lean only, 1" steak, raw|122 23.3 2.4 0|serving=85;steak=489|
sr_17372|17372|r|Lamb, New Zealand, imported, heart, cooked, soaked and simmered|161 26.3 6.2 0|serving (3 oz)=85|
sr_18073|18073|r|Bread, white, prepared from recipe, made with low fat (2%) milk|285 7.9 5.7 49.6|serving (1 oz)=28;slice=42|
sr_18131|18131|r|Cake, white, dry mix, special dietary (includes lemon-flavored)|397 3 8.4 79.6|serving (1 oz)=28;package=227|
sr_18198|18198|r|Cookies, chocolate chip, commercially prepared, special dietary|450 3.9 16.8 73.4|serving (1 oz)=28;cookie, medium=7|
sr_18248|18248|r|Doughnuts, cake-type, plain (includes unsugared, old-fashioned)|434 5.3 24.9 47.1|donut=40;serving (1 oz)=28|
sr_18378|18378|r|Cookies, chocolate chip, prepared from recipe, made with butter|488 5.7 28.4 58.2|serving (1 oz)=28;cookie, medium=16|
sr_18426|18426|r|Crackers, saltines, unsalted tops (includes oyster, soda, soup)|434 9.2 11.8 71.5|serving (.5 oz)=14;cracker=3|
sr_18614|18614|r|MARTHA WHITE FOODS, Martha White's Chewy Fudge Brownie Mix, dry|407 4.4 6.2 83.6|serving=28|
sr_18651|18651|r|NABISCO, NABISCO SNACKWELL'S Fat Free Devil's Food Cookie Cakes|305 5 1.1 74.3|serving=16|
sr_18945|18945|r|Pie crust, deep dish, frozen, unbaked, made with enriched flour|468 5.5 28.7 46.8|pie crust=225|
sr_19185|19185|r|Puddings, chocolate, dry mix, instant, prepared with whole milk|111 3.1 3.1 18.8|serving (0.5 cup)=147|
sr_19189|19189|r|Puddings, chocolate, dry mix, regular, prepared with whole milk|120 3.2 3.2 19.6|serving (0.5 cup)=142|
sr_19368|19368|r|Candies, MARS SNACKFOOD US, SKITTLES Tropical Bite Size Candies|405 0.2 4.3 90.8|serving=62;serving, fun size bag=20|
sr_20545|20545|r|Rice, white, long-grain, regular, cooked, unenriched, with salt|130 2.7 0.3 28.2|cup=158|
sr_20623|20623|r|Wheat flour, white (industrial), 9% protein, bleached, enriched|367 8.9 1.4 77.3||
sr_21227|21227|r|Pizza, meat and vegetable topping, rising crust, frozen, cooked|271 12.6 11.8 28.8|serving=170|
sr_21459|21459|r|POPEYES, Fried Chicken, Mild, Wing, meat and skin with breading|338 20.4 22.5 13.5|wing, with skin=57;wing, without skin=35|
sr_21482|21482|r|Fast Food, Pizza Chain, 14" pizza, sausage topping, thick crust|282 11.1 12.9 30.4|slice=127;pizza=1017|
sr_22122|22122|r|MORNINGSTAR FARMS Breakfast Sausage Patties, frozen, unprepared|210 25.8 7.9 8.8|patty=38|
sr_22980|22980|r|KASHI, Chicken and Chipotle BBQ Sauce with Mango, Frozen Entree|108 5.3 2.1 17.6|package=269|
sr_23426|23426|r|Beef, New Zealand, imported, manufacturing beef, cooked, boiled|126 24.2 3.3 0|serving (3 oz)=85|
sr_23459|23459|r|Beef, New Zealand, imported, flank, separable lean and fat, raw|161 20.1 8.9 0|serving (4 oz)=113|
sr_23474|23474|r|Beef, ground, 93% lean meat /7% fat, patty, cooked, pan-broiled|182 25.6 8 0.1|serving (3 oz)=85|
sr_23479|23479|r|Beef, ground, 97% lean meat /3% fat, patty, cooked, pan-broiled|144 26 3.7 0|serving (3 oz)=85|
sr_23502|23502|r|USDA Commodity, beef, ground bulk/coarse ground, frozen, cooked|259 26.1 16.3 0|serving (1 oz)=28|
sr_25026|25026|r|Popcorn, microwave, regular (butter) flavor, made with palm oil|535 8.4 30.2 57.3|cup=8;bag=87|
sr_27014|27014|r|CAMPBELL'S Red and White, Italian Style Wedding Soup, condensed|71 3.2 2 9.5|serving (0.5 cup)=126;serving=126|
sr_28102|28102|r|KEEBLER, GRIPZ, CHIPS DELUXE, Chocolate Chip Cookies, bite-size|473 5.3 19.3 71.3|pouch=25|
sr_28164|28164|r|KELLOGG'S, POP-TARTS, Frosted Blueberry Muffin Toaster Pastries|397 4 10.9 70.9|pastry=50|
sr_28184|28184|r|KELLOGG'S, POP-TARTS MINI CRISPS, Frosted Chocolate Baked Bites|438 5 11.6 78.9|pouch=23|
sr_32015|32015|r|Turnover, cheese-filled, tomato-based sauce, frozen, unprepared|235 10.2 9.5 27.3|serving=127|
sr_35170|35170|r|Seal, bearded (Oogruk), meat, low quadrant, raw (Alaska Native)|186 23.6 10.2 0||
sr_35176|35176|r|Buffalo, free range, top round steak, cooked (Shoshone Bannock)|146 32.5 1.8 0||
sr_35178|35178|r|Elk, free range, roast, eye of round, cooked (Shoshone Bannock)|148 30.6 2.9 0||
sr_35190|35190|r|Salmon, red (sockeye), filets with skin, smoked (Alaska Native)|345 60.6 11.4 0|filet=108;strip=136|
sr_42185|42185|r|Frozen yogurts, chocolate, nonfat milk, sweetened without sugar|107 4.4 0.8 19.7|cup=186|
sr_42240|42240|r|Cereals ready-to-eat, POST, HONEY BUNCHES OF OATS, with almonds|409 7.7 7.3 79.6|serving (0.75 cup)=32|
sr_01243|01243|r|Fat free ice cream, no sugar added, flavors other than chocolate|129 4.4 0 27.9|serving (0.5 cup)=68|
sr_04026|04026|r|Salad dressing, mayonnaise, soybean and safflower oil, with salt|717 1.1 79.4 2.7|tablespoon=14;cup=220|
sr_05008|05008|r|Chicken, broilers or fryers, meat and skin, cooked, fried, flour|269 28.6 14.9 3.2|serving (3 oz)=85|
sr_05044|05044|r|Chicken, broilers or fryers, dark meat, meat only, cooked, fried|239 29 11.6 2.6|cup=140|
sr_05052|05052|r|Chicken, broilers or fryers, back, meat and skin, cooked, stewed|258 22.2 18.1 0|serving (3 oz)=85|
sr_05072|05072|r|Chicken, broilers or fryers, drumstick, meat only, cooked, fried|195 28.6 8.1 0|drumstick, bone and skin removed=42|
sr_05078|05078|r|Chicken, broilers or fryers, leg, meat and skin, cooked, roasted|184 24 9 0|serving (3 oz)=85;leg, with skin=258|
sr_05104|05104|r|Chicken, broilers or fryers, wing, meat and skin, cooked, stewed|249 22.8 16.8 0|cup, chopped or diced=140|
sr_05715|05715|r|Turkey, skin, from retail parts, from dark meat, cooked, roasted|414 24.6 35 0|serving (1 oz)=28|
sr_06213|06213|r|CAMPBELL'S Red and White, 25% Less Sodium Tomato Soup, condensed|73 1.6 0 16.1|serving=124|
sr_06231|06231|r|PREGO Pasta, Mushroom and Parmesan Italian Sauce, ready-to-serve|104 2.4 2.8 17.6|serving=125|
sr_06416|06416|r|Soup, cream of chicken, canned, prepared with equal volume water|48 1.4 3 3.8|cup=244|
sr_06466|06466|r|Soup, turkey vegetable, canned, prepared with equal volume water|30 1.3 1.3 3.6|cup=241|
sr_06549|06549|r|Soup, chicken mushroom, canned, prepared with equal volume water|54 1.8 3.8 3.8|cup=244;can, , prepared=593|
sr_06725|06725|r|Soup, chicken corn chowder, chunky, ready-to-serve, single brand|99 3.1 6.3 7.5|serving=240|
sr_06742|06742|r|Soup, vegetable beef, microwavable, ready-to-serve, single brand|44 6.2 0.7 3.3|serving=292|
sr_06974|06974|r|Soup, vegetable chicken, canned, prepared with water, low sodium|69 5.1 2 8.8|cup=241|
sr_08094|08094|r|Cereals, QUAKER, corn grits, instant, cheddar cheese flavor, dry|363 9 5.5 73|packet=28|
sr_08363|08363|r|Cereals ready-to-eat, SUN COUNTRY, KRETSCHMER Toasted Wheat Bran|200 17.6 5.2 59.5|serving (0.25 cup)=16|
sr_08376|08376|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S MARSHMALLOW FROOT LOOPS|376 4.6 2.8 89.3|cup=29|
sr_08637|08637|r|Cereals ready-to-eat, GENERAL MILLS, Oat Cluster CHEERIOS Crunch|378 8.5 4.6 80.7|serving (0.75 cup)=27|
sr_08655|08655|r|Cereals ready-to-eat, POST, HONEY BUNCHES OF OATS, pecan bunches|399 7 5.4 82|serving (0.75 cup)=29|
sr_08702|08702|r|Cereals, KELLOGG'S SPECIAL K NOURISH, Cinnamon Raisin Pecan, dry|370 14.1 10.4 61.9|Container=52|
sr_10142|10142|r|Pork, cured, ham, center slice, separable lean and fat, unheated|203 20.2 12.9 0.1|serving (1 oz)=28;serving (4 oz)=113|
sr_11061|11061|r|Beans, snap, green, frozen, cooked, boiled, drained without salt|28 1.5 0.2 6.5|cup=135|
sr_11093|11093|r|Broccoli, frozen, chopped, cooked, boiled, drained, without salt|28 3.1 0.1 5.4|cup=184|
sr_11164|11164|r|Collards, frozen, chopped, cooked, boiled, drained, without salt|36 3 0.4 7.1|cup, chopped=170|
sr_11815|11815|r|Peas, mature seeds, sprouted, cooked, boiled, drained, with salt|98 7.1 0.5 17.1||
sr_11834|11834|r|Potatoes, microwaved, cooked, in skin, flesh and skin, with salt|105 2.4 0.1 24.2|potato=202|
sr_11919|11919|r|Peppers, sweet, red, frozen, chopped, boiled, drained, with salt|16 1 0.2 3.3|cup, chopped or strips=135;tablespoon, chopped=12|
sr_12516|12516|r|Seeds, pumpkin and squash seed kernels, roasted, with salt added|574 29.8 49.1 14.7|cup=118;serving (1 oz)=28|
sr_12663|12663|r|Seeds, pumpkin and squash seeds, whole, roasted, with salt added|446 18.6 19.4 53.8|cup=64;serving (1 oz)=28|
sr_13496|13496|r|Beef, ground, 70% lean meat / 30% fat, patty cooked, pan-broiled|238 22.9 15.5 0|serving (3 oz)=85;patty=77|
sr_14041|14041|r|Beverages, NESTLE, Boost plus, nutritional drink, ready-to-drink|138 5.4 5.4 17.3|bottle=237|
sr_14440|14440|r|Beverages, water, bottled, non-carbonated, DANNON Fluoride To Go|0 0 0 0|cup=237;bottle=251|
sr_15184|15184|r|Fish, tuna, light, canned in water, without salt, drained solids|116 25.5 0.8 0|serving (3 oz)=85;can=165|
sr_15186|15186|r|Fish, tuna, white, canned in water, without salt, drained solids|128 23.6 3 0|serving (3 oz)=85;can=172|
sr_15243|15243|r|Crustaceans, crayfish, mixed species, farmed, cooked, moist heat|87 17.5 1.3 0|serving (3 oz)=85|
sr_16231|16231|r|Soymilk, chocolate, nonfat, with added calcium, vitamins A and D|44 2.5 0 8.5|cup=243|
sr_16336|16336|r|Beans, kidney, royal red, mature seeds, cooked, boiled with salt|123 9.5 0.2 21.9|cup=177|
sr_16353|16353|r|Broadbeans (fava beans), mature seeds, cooked, boiled, with salt|110 7.6 0.4 19.7|cup=170|
sr_16432|16432|r|Tofu, salted and fermented (fuyu), prepared with calcium sulfate|116 8.2 8 5.2|block=11|
sr_16558|16558|r|MORNINGSTAR FARMS Italian Herb Chik'n Pattie, frozen, unprepared|236 13.6 7 31.1||
sr_16584|16584|r|GARDENBURGER Savory Portabella Veggie Burger, frozen, unprepared|138 5.9 3.3 22.1|patty=71|
sr_16618|16618|r|MORNINGSTAR FARMS Spicy Indian Veggie Burger, frozen, unprepared|189 9.2 11.6 17|burger=67|
sr_17078|17078|r|Lamb, New Zealand, imported, loin chop, separable lean only, raw|142 20 6.9 0|serving=115|
sr_17090|17090|r|Veal, composite of trimmed retail cuts, separable lean only, raw|112 20.2 2.9 0|serving (1 oz)=28|
sr_17209|17209|r|Lamb, variety meats and by-products, mechanically separated, raw|276 15 23.5 0|serving (1 oz)=28;serving (8 oz)=227|
sr_17334|17334|r|Game meat, bison, chuck, shoulder clod, separable lean only, raw|119 21.1 3.2 0|serving=85|
sr_17342|17342|r|Game meat, elk, tenderloin, separable lean only, cooked, broiled|162 30.8 3.4 0|serving=85|
sr_17349|17349|r|Veal, Australian, shank, fore, bone-in, separable lean only, raw|123 20.2 4.7 0|serving (3 oz)=85|
sr_17351|17351|r|Veal, Australian, shank, hind, bone-in, separable lean only, raw|122 20.4 4.5 0|serving (3 oz)=85|
sr_17425|17425|r|Veal, leg, top round, cap off, cutlet, boneless, cooked, grilled|151 31.9 2.6 0|serving (3 oz)=85;cutlet=44|
sr_17429|17429|r|Veal, foreshank, osso buco, separable lean only, cooked, braised|157 29.1 4.5 0|serving (3 oz)=85;shank, cross cut=187|
sr_17430|17430|r|Veal, shoulder, blade chop, separable lean only, cooked, grilled|159 27.3 5.5 0|serving (3 oz)=85;chop=352|
sr_18199|18199|r|Cookies, chocolate sandwich, with creme filling, special dietary|461 4.5 22.1 68|serving (1 oz)=28;cookie=10|
sr_18282|18282|r|Muffins, corn, prepared from recipe, made with low fat (2%) milk|316 7.1 12.3 44.2|serving (1 oz)=28;muffin=57|
sr_18335|18335|r|Pie crust, standard-type, frozen, ready-to-bake, enriched, baked|508 6.5 28.6 56.2|pie crust=154|
sr_18412|18412|r|Bread, cornbread, dry mix, unenriched (includes corn muffin mix)|418 7 12.2 69.5|serving (1 oz)=28;package=241|
sr_18432|18432|r|Bread, white, commercially prepared, toasted, low sodium no salt|293 9 4 54.4|serving (1 oz)=28;slice=23|
sr_18957|18957|r|Cake, pound, BIMBO Bakeries USA, Panque Casero, home baked style|418 6.6 21.7 48.9|slice=39;loaf=311|
sr_19048|19048|r|Snacks, pretzels, hard, confectioner's coating, chocolate-flavor|457 7.5 16.7 70.9|serving (1 oz)=28;pretzel=11|
sr_19191|19191|r|Puddings, coconut cream, dry mix, instant, prepared with 2% milk|107 2.9 2.3 19.2|serving (0.5 cup)=147|
sr_19219|19219|r|Puddings, coconut cream, dry mix, regular, prepared with 2% milk|104 3.1 2.5 17.8|serving (0.5 cup)=140|
sr_19444|19444|r|Snacks, tortilla chips, low fat, made with olestra, nacho cheese|318 8.4 3.5 65.2|serving (1 oz)=28|
sr_20628|20628|r|Wheat flour, white (industrial), 10% protein, bleached, enriched|366 9.7 1.5 76.2||
sr_20640|20640|r|Wheat flour, white (industrial), 13% protein, bleached, enriched|362 13.1 1.4 72.2||
sr_20645|20645|r|Wheat flour, white (industrial), 15% protein, bleached, enriched|362 15.3 1.4 69.9||
sr_21021|21021|r|Fast foods, english muffin, with egg, cheese, and canadian bacon|228 13.6 9.7 21.7|sandwich=126|
sr_21161|21161|r|SUBWAY, B.L.T. sub on white bread with bacon, lettuce and tomato|205 10.1 6.4 26.7|serving (6 inch, sub)=148;serving (12 inch, sub)=296|
sr_21207|21207|r|SUBWAY, turkey breast sub on white bread with lettuce and tomato|147 9.1 2.3 22.4|serving (6 inch, sub)=184;serving (12 inch, sub)=367|
sr_21226|21226|r|Pizza, meat and vegetable topping, regular crust, frozen, cooked|276 11.3 14.4 25.1|serving=143|
sr_21288|21288|r|LITTLE CAESARS 14" Original Round Pepperoni Pizza, Regular Crust|273 13.6 10.5 31|slice=90;pie=852|
sr_21412|21412|r|Light Ice Cream, soft serve, blended with milk chocolate candies|182 4 6.5 26.8|cup=232|
sr_21458|21458|r|POPEYES, Fried Chicken, Mild, Thigh, meat and skin with breading|310 19.1 21 11.2|thigh, with skin=138;thigh, without skin=83|
sr_21475|21475|r|DIGIORNO Pizza, cheese topping, thin crispy crust, frozen, baked|247 13 9.9 26.5|slice=161;pie=643|
sr_21485|21485|r|Fast Food, Pizza Chain, 14" pizza, pepperoni topping, thin crust|331 14 17.6 29|slice=79;pizza=597|
sr_21511|21511|r|Fast Food, Pizza Chain, 14" pizza, cheese topping, stuffed crust|274 12.2 11.6 30|slice=117;pizza, whole=937|
sr_23407|23407|r|Beef, New Zealand, imported, cube roll, separable lean only, raw|161 19.8 8.5 1.4|serving (4 oz)=114|
sr_23409|23409|r|Beef, New Zealand, imported, eye round, separable lean only, raw|116 20.2 3.4 1.4|serving (4 oz)=113|
sr_23417|23417|r|Beef, New Zealand, imported, hind shin, separable lean only, raw|114 21.5 3.1 0|serving (4 oz)=113|
sr_23430|23430|r|Beef, New Zealand, imported, ribs prepared, cooked, fast roasted|197 27.2 9.7 0.1|serving (3 oz)=85|
sr_23434|23434|r|Beef, New Zealand, imported, striploin, separable lean only, raw|150 20.9 7 0.7|serving (4 oz)=113|
sr_23559|23559|r|Beef, ground, 95% lean meat / 5% fat, patty, cooked, pan-broiled|164 25.8 5.9 0|serving (3 oz)=85|
sr_25020|25020|r|Formulated bar, SLIM-FAST OPTIMA meal bar, milk chocolate peanut|386 16.2 8.9 60.2|bar=55|
sr_27035|27035|r|Soup, ramen noodle, dry, any flavor, reduced fat, reduced sodium|350 10.9 2.5 71|serving (1.41 oz)=40|
sr_28061|28061|r|KEEBLER, CHIPS DELUXE, Rainbow Chocolate Chip Cookies, bite size|505 4.8 23.9 68.6|serving (5 cookies)=28;package=40|
sr_28116|28116|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Cookies 'N Creme|471 4 19.1 72.2|pouch=20|
sr_28175|28175|r|KELLOGG'S, POP-TARTS, Frosted Wild Fruit Fusion Toaster Pastries|391 3.9 9.7 72.3|pastry=50|
sr_28185|28185|r|KELLOGG'S, POP-TARTS MINI CRISPS, Frosted Strawberry Baked Bites|440 4.7 11.8 79.1|pouch=10|
sr_28326|28326|r|Crackers, whole grain, sandwich-type, with peanut butter filling|465 14.1 21.2 54.6|serving (6 cracker)=43|
sr_28362|28362|r|PEPPERIDGE FARM, Goldfish, Baked Snack Crackers, Explosive Pizza|458 9.6 16.8 67.2|serving (10 goldfish)=5|
sr_35225|35225|r|Agutuk, fish with shortening (Alaskan ice cream) (Alaska Native)|470 9 43.5 10.5||
sr_43028|43028|r|Jams and preserves, no sugar (with sodium saccharin), any flavor|132 0.3 0.3 53.4|cup=224;tablespoon=14|
sr_43205|43205|r|Beverage, instant breakfast powder, chocolate, not reconstituted|353 19.9 1.4 66.2|tablespoon=7;envelope=37|
sr_43570|43570|r|Cereals ready-to-eat, POST, HONEY BUNCHES OF OATS, honey roasted|401 7.1 5.5 81.2|serving (0.75 cup)=30|
sr_01091|01091|r|Milk, dry, nonfat, regular, without added vitamin A and vitamin D|362 36.2 0.8 52|serving (0.25 cup)=30;cup=120|
sr_01155|01155|r|Milk, dry, nonfat, instant, without added vitamin A and vitamin D|358 35.1 0.7 52.2|cup=68;envelope=91|
sr_01211|01211|r|Milk, whole, 3.25% milkfat, without added vitamin A and vitamin D|61 3.2 3.3 4.8|cup=244;tablespoon=15|
sr_04624|04624|r|Margarine-like, vegetable oil spread, fat free, liquid, with salt|43 1.5 3 2.5|tablespoon=15|
sr_05007|05007|r|Chicken, broilers or fryers, meat and skin, cooked, fried, batter|289 22.5 17.4 9.4|serving (3 oz)=85|
sr_05040|05040|r|Chicken, broilers or fryers, light meat, meat only, cooked, fried|192 32.8 5.5 0.4|cup=140|
sr_05046|05046|r|Chicken, broilers or fryers, dark meat, meat only, cooked, stewed|192 26 9 0|cup, chopped or diced=140|
sr_05051|05051|r|Chicken, broilers or fryers, back, meat and skin, cooked, roasted|300 26 21 0|serving (0.5 back, bone removed)=53|
sr_05071|05071|r|Chicken, broilers or fryers, dark meat, drumstick, meat only, raw|116 19.4 3.7 0|drumstick, with skin=130;drumstick, without skin=122|
sr_05074|05074|r|Chicken, broilers or fryers, drumstick, meat only, cooked, stewed|169 27.5 5.7 0|serving (3 oz)=85;drumstick, bone and skin removed=46|
sr_05087|05087|r|Chicken, broilers or fryers, neck, meat and skin, cooked simmered|247 19.6 18.1 0|neck, bone removed=38|
sr_05095|05095|r|Chicken, broilers or fryers, thigh, meat and skin, cooked, stewed|232 23.3 14.7 0|thigh, bone removed=68|
sr_05694|05694|r|Turkey, dark meat from whole, meat only, with added solution, raw|115 19.3 4.1 0.1|serving (4 oz)=114|
sr_05708|05708|r|Turkey, retail parts, breast, meat only, with added solution, raw|111 22 2.5 0|breast=1171;serving (3 oz)=85|
sr_06222|06222|r|PREGO Pasta, Diced Onion and Garlic Italian Sauce, ready-to-serve|92 1.5 3.5 13.9|serving=130|
sr_06339|06339|r|CAMPBELL'S, Cream of Mushroom with Roasted Garlic Soup, condensed|56 1.6 2 8.1|serving (0.5 cup, condensed)=124|
sr_06365|06365|r|CAMPBELL'S Red and White, Mega Noodle in Chicken Broth, condensed|71 2.4 1.6 11.9|serving=126|
sr_06423|06423|r|Soup, chicken with rice, canned, prepared with equal volume water|24 1.5 0.8 2.9|serving=243|
sr_06443|06443|r|Soup, cream of mushroom, canned, prepared with equal volume water|39 0.7 2.6 3.3|serving=248;cup=248|
sr_06502|06502|r|CAMPBELL'S Red and White - Microwaveable Bowls, Chicken Rice Soup|30 0.8 0.4 5.7|cup=245;serving=245|
sr_06585|06585|r|CAMPBELL'S Soup on the Go, Vegetable with Mini Round Noodles Soup|33 0.7 0.2 6.9|container=305|
sr_07901|07901|r|USDA Commodity, pork, sausage, bulk/links/patties, frozen, cooked|267 19.8 20.3 0|serving (1 oz)=28;link=48|
sr_08012|08012|r|Cereals ready-to-eat, QUAKER, CAP'N CRUNCH'S PEANUT BUTTER CRUNCH|417 7.1 9.2 78.7|serving (0.75 cup)=27|
sr_08228|08228|r|Cereals, QUAKER, Instant Oatmeal, raisins, dates and walnuts, dry|371 8.8 7 72.4|packet=37|
sr_08245|08245|r|Cereals ready-to-eat, GENERAL MILLS, OATMEAL CRISP, Hearty Raisin|372 8.5 3.8 80.8|cup=62|
sr_08309|08309|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S HONEY CRUNCH CORN FLAKES|385 6.8 1.9 87|serving (0.75 cup)=30|
sr_08366|08366|r|Cereals ready-to-eat, SUN COUNTRY, KRETSCHMER Wheat Germ, Regular|366 31.4 9.6 49.4|serving (2 tablespoon)=14|
sr_08411|08411|r|Cereals, QUAKER, Instant Oatmeal, DINOSAUR EGGS, Brown Sugar, dry|384 8.7 7.6 73.7|packet=50|
sr_09026|09026|r|Apricots, canned, light syrup pack, with skin, solids and liquids|63 0.5 0.1 16.5|cup, halves=253;apricot, half with liquid=40|
sr_09027|09027|r|Apricots, canned, heavy syrup pack, with skin, solids and liquids|83 0.5 0.1 21.5|cup, halves=258;cup, whole=240|
sr_09065|09065|r|Cherries, sour, red, canned, light syrup pack, solids and liquids|75 0.7 0.1 19.3|cup=252|
sr_09066|09066|r|Cherries, sour, red, canned, heavy syrup pack, solids and liquids|91 0.7 0.1 23.3|cup=256|
sr_09133|09133|r|Grapes, canned, thompson seedless, water pack, solids and liquids|40 0.5 0.1 10.3|cup=245|
sr_09285|09285|r|Plums, canned, purple, extra heavy syrup pack, solids and liquids|101 0.4 0.1 26.3|cup, pitted=261|
sr_10021|10021|r|Pork, fresh, loin, whole, separable lean and fat, cooked, braised|239 27.2 13.6 0|serving (3 oz)=85|
sr_10022|10022|r|Pork, fresh, loin, whole, separable lean and fat, cooked, broiled|242 27.3 13.9 0|serving (3 oz)=85|
sr_10942|10942|r|Pork, fresh, composite of separable fat, with added solution, raw|508 9.3 52.3 0|serving (1 oz)=28|
sr_10944|10944|r|Pork, fresh, enhanced, loin, tenderloin, separable lean only, raw|106 20.4 2.1 0|serving (3 oz)=85|
sr_10955|10955|r|Pork, cured, ham, rump, bone-in, separable lean and fat, unheated|176 22.3 9.4 0.5|serving (3 oz)=85|
sr_11032|11032|r|Lima beans, immature seeds, cooked, boiled, drained, without salt|123 6.8 0.3 23.6|cup=170|
sr_11120|11120|r|Cabbage, chinese (pe-tsai), cooked, boiled, drained, without salt|14 1.5 0.2 2.4|cup, shredded=119;leaf=14|
sr_11296|11296|r|Onion rings, breaded, par fried, frozen, prepared, heated in oven|276 4.1 14.3 33.8|cup=48;serving (10 rings, large)=71|
sr_11345|11345|r|Pigeonpeas, immature seeds, cooked, boiled, drained, without salt|111 6 1.4 19.5|cup=153|
sr_11702|11702|r|Artichokes, (globe or french), cooked, boiled, drained, with salt|51 2.9 0.3 11.4|artichoke, medium=120;serving (0.5 cup, hearts)=84|
sr_11785|11785|r|Gourd, dishcloth (towelgourd), cooked, boiled, drained, with salt|54 0.7 0.3 13.8|cup=178;serving (0.5 cup)=89|
sr_11857|11857|r|Squash, summer, all varieties, cooked, boiled, drained, with salt|20 0.9 0.3 4.3|cup, slices=180|
sr_11873|11873|r|Swamp cabbage (skunk cabbage), cooked, boiled, drained, with salt|20 2.1 0.2 3.7|cup, chopped=98|
sr_12110|12110|r|Nuts, coconut meat, dried (desiccated), sweetened, flaked, canned|443 3.4 31.7 40.9|cup=77;serving (4 oz)=114|
sr_14016|14016|r|Beverages, almond milk, sweetened, vanilla flavor, ready-to-drink|38 0.4 1 6.6|cup=240|
sr_14038|14038|r|Beverages, OCEAN SPRAY, Cran-Energy, Cranberry Energy Juice Drink|15 0 0 3.8|can=250|
sr_14390|14390|r|Beverages, cocoa mix, with aspartame, powder, prepared with water|29 1.2 0.2 5.6|cup=257;serving, dry mix with=192|
sr_14431|14431|r|Cranberry juice cocktail, frozen concentrate, prepared with water|47 0 0 11.8|cup=237|
sr_14636|14636|r|Beverages, fruit juice drink, reduced sugar, with vitamin E added|39 0 0.1 10|container=209;ml=1|
sr_15201|15201|r|Fish, mackerel, Pacific and jack, mixed species, cooked, dry heat|201 25.7 10.1 0|serving (1 oz)=28|
sr_16025|16025|r|Beans, great northern, mature seeds, cooked, boiled, without salt|118 8.3 0.5 21.1|cup=177|
sr_16062|16062|r|Cowpeas, common (blackeyes, crowder, southern), mature seeds, raw|336 23.5 1.3 60|cup=167;tablespoon=11|
sr_16320|16320|r|Beans, cranberry (roman), mature seeds, cooked, boiled, with salt|136 9.3 0.5 24.5|cup=177|
sr_16328|16328|r|Beans, kidney, all types, mature seeds, cooked, boiled, with salt|127 8.7 0.5 22.8|cup=177|
sr_16425|16425|r|Soy sauce, reduced sodium, made from hydrolyzed vegetable protein|90 8.2 0.3 14.4|tablespoon=15;teaspoon=5|
sr_16554|16554|r|MORNINGSTAR FARMS Tomato & Basil Pizza Burger, frozen, unprepared|161 15.5 8.6 14|burger=67|
sr_16588|16588|r|MORNINGSTAR FARMS Chik'n Grill Veggie Patties, frozen, unprepared|118 12.8 4.8 10.2|patty=67|
sr_16594|16594|r|MORNINGSTAR FARMS Lasagna with Veggie Sausage, frozen, unprepared|96 7.1 2.3 14.4|entree=284|
sr_17070|17070|r|Lamb, New Zealand, imported, fore-shank, separable lean only, raw|122 22.1 3.8 0|serving=115|
sr_17140|17140|r|Veal, cubed for stew (leg and shoulder), separable lean only, raw|109 20.3 2.5 0|serving (1 oz)=28|
sr_17279|17279|r|Veal, shank (fore and hind), separable lean only, cooked, braised|177 32.2 4.3 0|serving (3 oz)=85|
sr_17347|17347|r|Game meat, deer, tenderloin, separable lean only, cooked, broiled|149 29.9 2.4 0|serving=85|
sr_17385|17385|r|Lamb, New Zealand, imported, tenderloin, separable lean only, raw|116 20.5 3.8 0|serving (4 oz)=113|
sr_17391|17391|r|Lamb, New Zealand, imported, hind-shank, separable lean only, raw|115 20.4 3.4 0.7|serving (4 oz)=113|
sr_17392|17392|r|Lamb, New Zealand, imported, neck chops, separable lean only, raw|151 19.8 8 0|serving (4 oz)=113|
sr_18204|18204|r|Cookies, sugar, commercially prepared, regular (includes vanilla)|464 5.4 19.6 67.3|serving (1 oz)=28;cookie=17|
sr_18273|18273|r|Muffins, plain, prepared from recipe, made with low fat (2%) milk|296 6.9 11.4 41.4|serving (1 oz)=28;muffin=57|
sr_18477|18477|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted blueberry|391 4.6 10 71.8|pastry=52|
sr_18486|18486|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted raspberry|399 4.2 10.6 71.6|pastry=52|
sr_19363|19363|r|Candies, MARS SNACKFOOD US, SKITTLES Wild Berry Bite Size Candies|402 0.2 4.3 90.8|serving=62;serving, fun size bag=20|
sr_19812|19812|r|Snacks, pretzels, hard, plain, made with unenriched flour, salted|381 9.1 3.5 79.2|serving (1 oz)=28;serving (10 twists)=60|
sr_19814|19814|r|Snacks, pretzels, hard, plain, made with enriched flour, unsalted|381 9.1 3.5 79.2|serving (1 oz)=28;serving (10 twists)=60|
sr_19884|19884|r|Ice creams, BREYERS, No Sugar Added, Vanilla Chocolate Strawberry|143 3.7 6.3 21.7|serving=68|
sr_20049|20049|r|Rice, white, long-grain, precooked or instant, enriched, prepared|124 2.2 0.5 26.8|cup=165|
sr_20445|20445|r|Rice, white, long-grain, regular, unenriched, cooked without salt|130 2.7 0.3 28.2|cup=158|
sr_20624|20624|r|Wheat flour, white (industrial), 9% protein, bleached, unenriched|367 8.9 1.4 77.3||
sr_21080|21080|r|Fast foods, nachos, with cheese, beans, ground beef, and tomatoes|219 6.2 12.5 21.4|serving=222|
sr_21282|21282|r|DOMINO'S 14" EXTRAVAGANZZA FEAST Pizza, Classic Hand-Tossed Crust|244 10.3 11.1 25.7|slice=151;pizza=1224|
sr_21303|21303|r|Fast Food, Pizza Chain, 14" pizza, pepperoni topping, thick crust|287 11.5 12.6 31.8|slice=118;pizza=946|
sr_21456|21456|r|POPEYES, Fried Chicken, Mild, Breast, meat and skin with breading|274 21.7 16.5 9.8|breast, with skin=194;breast, without skin=132|
sr_21470|21470|r|Fast Foods, Fried Chicken, Drumstick, meat and skin with breading|267 21.1 16.9 7.6|drumstick, with skin=75;drumstick, without skin=56|
sr_21480|21480|r|DIGIORNO Pizza, supreme topping, thin crispy crust, frozen, baked|255 11.4 10.8 28.1|slice=155;pie=595|
sr_22990|22990|r|KASHI, STEAM MEAL, Roasted Garlic Chicken Farfalle, Frozen Entree|103 5.5 3.2 14.6|package=269|
sr_23441|23441|r|Beef, New Zealand, imported, tenderloin, separable lean only, raw|140 21.2 6.1 0|serving (4 oz)=113|
sr_23564|23564|r|Beef, ground, 90% lean meat / 10% fat, patty, cooked, pan-broiled|204 25.2 10.7 0|serving (3 oz)=85|
sr_23569|23569|r|Beef, ground, 85% lean meat / 15% fat, patty, cooked, pan-broiled|232 24.6 14 0|serving (3 oz)=85|
sr_23574|23574|r|Beef, ground, 80% lean meat / 20% fat, patty, cooked, pan-broiled|246 24 15.9 0|serving (3 oz)=85|
sr_23579|23579|r|Beef, ground, 75% lean meat / 25% fat, patty, cooked, pan-broiled|248 23.5 16.4 0|serving (3 oz)=85|
sr_27009|27009|r|CAMPBELL'S CHUNKY Soups, HEALTHY REQUEST New England Clam Chowder|53 2 1.2 8.2|cup=245|
sr_27045|27045|r|Soup, beef and vegetables, reduced sodium, canned, ready-to-serve|42 3.3 1 5|cup=245;can=525|
sr_32001|32001|r|Rice and vermicelli mix, beef flavor, prepared with 80% margarine|129 2.8 3.2 22|cup=247|
sr_36624|36624|r|Restaurant, Chinese, vegetable chow mein, without meat or noodles|43 1.3 1.7 5.7|order=777;cup=195|
sr_42148|42148|r|Candies, MARS SNACKFOOD US, M&M's Peanut Butter Chocolate Candies|529 10.2 29.3 56.9|serving=46;cup=203|
sr_43391|43391|r|Turkey, light or dark meat, smoked, cooked, skin and bone removed|170 29.3 5 0|medium, slice=28;thick, slice=42|
sr_01252|01252|r|Cheese product, pasteurized process, American, vitamin D fortified|312 17.1 23.1 8.8|slice=19|
sr_04029|04029|r|Salad dressing, mayonnaise, imitation, soybean without cholesterol|482 0.1 47.7 15.8|tablespoon=14;cup=225|
sr_04141|04141|r|Salad dressing, french dressing, commercial, regular, without salt|459 0.8 44.8 15.6|tablespoon=15|
sr_04689|04689|r|Salad Dressing, mayonnaise, light, SMART BALANCE, Omega Plus light|333 1.5 34.2 9.4|tablespoon=14|
sr_05042|05042|r|Chicken, broilers or fryers, light meat, meat only, cooked, stewed|159 28.9 4 0|cup, chopped or diced=140|
sr_05045|05045|r|Chicken, broilers or fryers, dark meat, meat only, cooked, roasted|205 27.4 9.7 0|cup, chopped or diced=140|
sr_05061|05061|r|Chicken, broilers or fryers, breast, meat and skin, cooked, stewed|184 27.4 7.4 0|cup, chopped or diced=140|
sr_05295|05295|r|Turkey roast, boneless, frozen, seasoned, light and dark meat, raw|120 17.6 2.2 6.4|serving (3 oz)=85;box=1134|
sr_05301|05301|r|Poultry, mechanically deboned, from backs and necks with skin, raw|272 11.4 24.7 0||
sr_05678|05678|r|Chicken, dark meat, drumstick, meat only, with added solution, raw|106 19.2 3.3 0|drumstick, with skin=143;drumstick, without skin=136|
sr_05691|05691|r|Chicken, dark meat, thigh, meat and skin, with added solution, raw|197 16.6 14.6 0|serving (3 oz)=85;thigh, without skin=148|
sr_05695|05695|r|Turkey, dark meat, meat only, with added solution, cooked, roasted|158 26.1 6 0|serving (3 oz)=85|
sr_05696|05696|r|Turkey from whole, light meat, meat only, with added solution, raw|101 21.5 1.7 0|serving (4 oz)=114|
sr_05698|05698|r|Turkey, skin from whole (light and dark), with added solution, raw|381 12.3 36.8 0.2|serving (1 oz)=28|
sr_05719|05719|r|Turkey, back, from whole bird, meat only, with added solution, raw|115 19.3 4.1 0.2|serving (4 oz)=114;back=1245|
sr_05729|05729|r|Turkey, wing, from whole bird, meat only, with added solution, raw|102 21.5 1.7 0.1|serving (3 oz)=85;wing=358|
sr_06236|06236|r|PREGO Pasta, Roasted Garlic Parmesan Italian Sauce, ready-to-serve|77 2.3 0.8 10|serving=130|
sr_06387|06387|r|CAMPBELL'S CHUNKY Soups, Beef Rib Roast with Potatoes & Herbs Soup|44 2.9 0.4 6.9|cup=245|
sr_06398|06398|r|CAMPBELL'S CHUNKY Soups, Firehouse - Hot & Spicy Beef & Bean Chili|95 6.1 3.3 10.2|cup=245|
sr_06401|06401|r|Soup, cream of asparagus, canned, prepared with equal volume water|35 0.9 1.7 4.4|cup=244;can, , prepared=593|
sr_06503|06503|r|CAMPBELL'S Red and White - Microwaveable Bowls, Creamy Tomato Soup|64 1.2 2 10.2|cup=245;serving=245|
sr_06559|06559|r|Soup, tomato, canned, prepared with equal volume water, commercial|32 0.7 0.2 7.5|serving=248;cup=248|
sr_06729|06729|r|Soup, sirloin burger with vegetables, ready-to-serve, single brand|77 4.2 3.7 6.8|serving=240|
sr_08202|08202|r|Cereals ready-to-eat, GENERAL MILLS, OATMEAL CRISP, Crunchy Almond|390 9.9 6.7 78.1|cup=60|
sr_08512|08512|r|Cereals, MALT-O-MEAL, chocolate, prepared with water, without salt|47 1.4 0.1 9.2|serving=268|
sr_08587|08587|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SPECIAL K Low Fat Granola|375 13.1 5.4 74.8|serving (0.5 cup)=52|
sr_08602|08602|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SPECIAL K, Cinnamon Pecan|375 7.5 6 81.2|serving (0.75 cup)=30|
sr_09121|09121|r|Grapefruit, sections, canned, light syrup pack, solids and liquids|60 0.6 0.1 15.4|cup=254|
sr_10073|10073|r|Pork, fresh, shoulder, whole, separable lean only, cooked, roasted|230 25.3 13.5 0|cup, diced=135;serving (3 oz)=85|
sr_10097|10097|r|Pork, fresh, variety meats and by-products, brain, cooked, braised|138 12.1 9.5 0|serving (3 oz)=85|
sr_10104|10104|r|Pork, fresh, variety meats and by-products, heart, cooked, braised|148 23.6 5.1 0.4|cup=145;heart=129|
sr_10111|10111|r|Pork, fresh, variety meats and by-products, liver, cooked, braised|165 26 4.4 3.8|serving (3 oz)=85|
sr_10113|10113|r|Pork, fresh, variety meats and by-products, lungs, cooked, braised|99 16.6 3.1 0|serving (3 oz)=85|
sr_10140|10140|r|Pork, cured, ham, regular (approximately 13% fat), canned, roasted|226 20.5 15.2 0.4|cup=140;serving (3 oz)=85|
sr_10168|10168|r|Pork, cured, shoulder, arm picnic, separable lean and fat, roasted|280 20.4 21.4 0|cup=140;serving (3 oz)=85|
sr_10171|10171|r|Pork, cured, shoulder, blade roll, separable lean and fat, roasted|287 17.3 23.5 0.4|serving (3 oz)=85|
sr_10173|10173|r|Pork, fresh, variety meats and by-products, feet, cooked, simmered|238 21.9 16.1 0|serving (3 oz)=85|
sr_10175|10175|r|Pork, fresh, variety meats and by-products, tail, cooked, simmered|396 17 35.8 0|serving (3 oz)=85|
sr_10204|10204|r|Pork, fresh, loin, country-style ribs, separable lean and fat, raw|189 19.3 11.8 0|rib, without refuse=128;serving (1 oz)=28|
sr_10936|10936|r|Pork, cured, ham, shank, bone-in, separable lean and fat, unheated|177 21.6 9.9 0.4|serving (1 oz)=28|
sr_10939|10939|r|Pork, cured, ham, slice, bone-in, separable lean and fat, unheated|173 22.5 9.2 0.2|serving=85;slice=425|
sr_10963|10963|r|Pork, Leg sirloin tip roast, boneless, separable lean and fat, raw|113 22.9 1.7 0|serving (3 oz)=85;piece=765|
sr_11177|11177|r|Corn, sweet, yellow, canned, drained solids, rinsed with tap water|74 2.2 1.4 13|cup, drained, rinsed=150;can, drained, rinsed=266|
sr_11303|11303|r|Peas, edible-podded, frozen, cooked, boiled, drained, without salt|52 3.5 0.4 9|cup=160|
sr_11496|11496|r|Succotash, (corn and limas), cooked, boiled, drained, without salt|115 5.1 0.8 24.4|cup=192|
sr_11675|11675|r|Potatoes, microwaved, cooked in skin, flesh and skin, without salt|105 2.4 0.1 24.2|potato=202|
sr_11732|11732|r|Beans, snap, yellow, frozen, cooked, boiled, drained, without salt|28 1.5 0.2 6.5|cup=135|
sr_11750|11750|r|Cabbage, common (danish, domestic, and pointed types), stored, raw|24 1.2 0.2 5.4|serving (0.5 cup, shredded)=35;head=908|
sr_11779|11779|r|Cowpeas, young pods with seeds, cooked, boiled, drained, with salt|34 2.6 0.3 7|cup=95|
sr_11788|11788|r|Hyacinth-beans, immature seeds, cooked, boiled, drained, with salt|50 3 0.3 9.2|cup=87|
sr_11801|11801|r|Mustard spinach, (tendergreen), cooked, boiled, drained, with salt|16 1.7 0.2 2.8|cup, chopped=180|
sr_11885|11885|r|Tomatoes, red, ripe, canned, packed in tomato juice, no salt added|16 0.8 0.3 3.5|cup=240;tablespoon=15|
sr_12138|12138|r|Nuts, mixed nuts, oil roasted, without peanuts, without salt added|615 15.5 56.2 22.3|cup=144;serving (1 oz)=28|
sr_13150|13150|r|Beef, rib, shortribs, separable lean only, choice, cooked, braised|295 30.8 18.1 0|serving (3 oz)=85|
sr_14048|14048|r|Beverages, FUZE, orange mango, fortified with vitamins A, C, E, B6|38 0.7 0.1 9.2|bottle=500|
sr_14164|14164|r|Beverages, chocolate malt powder, prepared with 1% milk, fortified|57 3.3 1 8.8|cup, dry mix=98;cup, prepared=251|
sr_14450|14450|r|Beverages, drink mix, QUAKER OATS, GATORADE, orange flavor, powder|388 0 1.2 94.1|scoop, powder=23;cup, powder=207|
sr_14543|14543|r|Beverages, lemonade, frozen concentrate, pink, prepared with water|43 0.1 0.2 10.8|cup=247;bottle=247|
sr_15180|15180|r|Fish, salmon, chum, canned, without salt, drained solids with bone|141 21.4 5.5 0|serving (3 oz)=85;can=369|
sr_15265|15265|r|Fish, Salmon, pink, canned, drained solids, without skin and bones|136 24.6 4.2 0|serving (3 oz)=85|
sr_16082|16082|r|Noodles, chinese, cellophane or long rice (mung beans), dehydrated|351 0.2 0.1 86.1|cup=140|
sr_16102|16102|r|Pigeon peas (red gram), mature seeds, cooked, boiled, without salt|121 6.8 0.4 23.3|cup=168|
sr_16347|16347|r|Beans, pinto, mature seeds, canned, solids and liquids, low sodium|82 4.6 0.6 15.2|cup=240;can, total can contents=442|
sr_16615|16615|r|MORNINGSTAR FARMS Chipotle Black Bean Crumbles, frozen, unprepared|122 14.4 4.1 10.2|serving (0.5 cup)=56|
sr_17116|17116|r|Veal, shoulder, whole (arm and blade), separable lean and fat, raw|130 19.3 5.3 0|serving (1 oz)=28|
sr_17387|17387|r|Lamb, New Zealand, imported, loin saddle, separable lean only, raw|131 20.9 5.3 0|serving (4 oz)=113|
sr_18158|18158|r|Cookies, chocolate chip, commercially prepared, regular, lower fat|451 6 17.9 67.5|serving=34;serving (1 oz)=28|
sr_18165|18165|r|Cookies, chocolate chip, prepared from recipe, made with margarine|488 5.7 28.3 58.4|serving (1 oz)=28;bar=32|
sr_18370|18370|r|Leavening agents, baking powder, double-acting, straight phosphate|51 0.1 0 24.1|teaspoon=5;serving (0.5 teaspoon)=2|
sr_18489|18489|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted strawberry|390 4.1 9.8 71.7|pastry=52|
sr_18490|18490|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted wild berry|390 4 9.5 72.4|pastry=52|
sr_18637|18637|r|KRAFT FOODS, SHAKE 'N' BAKE ORIGINAL RECIPE, Coating for Pork, dry|377 6.1 3.7 79.8|serving=28|
sr_19309|19309|r|Candies, MARS SNACKFOOD US, STARBURST Fruit Chews, Fruit and Creme|408 0.4 8.4 82.4|serving, fun size=40|
sr_19313|19313|r|Candies, MARS SNACKFOOD US, STARBURST Fruit Chews, Tropical fruits|409 0.4 8.3 82.8|serving, fun size=40;serving=59|
sr_19345|19345|r|Syrups, chocolate, HERSHEY'S Genuine Chocolate Flavored Lite Syrup|153 1.4 1 34.6|serving (2 tablespoon)=35|
sr_19720|19720|r|Syrups, table blends, pancake, with 2% maple, with added potassium|265 0 0.1 69.6|cup=315;tablespoon=20|
sr_20629|20629|r|Wheat flour, white (industrial), 10% protein, bleached, unenriched|366 9.7 1.5 76.2||
sr_20630|20630|r|Wheat flour, white (industrial), 10% protein, unbleached, enriched|366 9.7 1.5 76.2||
sr_20634|20634|r|Wheat flour, white (industrial), 11.5% protein, bleached, enriched|363 11.5 1.5 73.8||
sr_20641|20641|r|Wheat flour, white (industrial), 13% protein, bleached, unenriched|362 13.1 1.4 72.2||
sr_20646|20646|r|Wheat flour, white (industrial), 15% protein, bleached, unenriched|362 15.3 1.4 69.9||
sr_21410|21410|r|Fast foods, bagel, with egg, sausage patty, cheese, and condiments|295 13 17 22.6|item=219|
sr_23398|23398|r|Beef, New Zealand, imported, bolar blade, separable lean only, raw|129 22.1 4.5 0|serving (4 oz)=114|
sr_23466|23466|r|Beef, New Zealand, imported, rump centre, separable lean only, raw|141 21.7 6.1 0|serving (4 oz)=113|
sr_25055|25055|r|Snacks, granola bar, GENERAL MILLS, NATURE VALLEY, CHEWY TRAIL MIX|415 5.7 11.4 72.3|bar=35|
sr_28077|28077|r|KEEBLER, FUDGE SHOPPE, Cheesecake Middles, Original Graham Cookies|507 4.2 26.2 65.5|serving (3 cookies)=26|
sr_28165|28165|r|KELLOGG'S, POP-TARTS, Chocolate Chip Cookie Dough Toaster Pastries|387 4.5 10.5 69.4|pastry=50|
sr_28183|28183|r|KELLOGG'S, POP-TARTS MINI CRISPS, Cinnamon Brown Sugar Baked Bites|433 4.8 11 79|pouch=23|
sr_28193|28193|r|KELLOGG'S, POP-TARTS, Yum-azing Vanilla Milkshake Toaster Pastries|398 4.1 11.3 70.2|pastry=50|
sr_28285|28285|r|Bread, chapati or roti, whole wheat, commercially prepared, frozen|299 7.9 9.2 46.1|piece=43|
sr_35086|35086|r|Whale, bowhead, skin and subcutaneous fat (muktuk) (Alaska Native)|465 12.6 46.1 0||
sr_36057|36057|r|CARRABBA'S ITALIAN GRILL, chicken parmesan without cavatappi pasta|206 19 11 7.8|serving=339|
sr_36604|36604|r|CRACKER BARREL, chicken tenderloin platter, fried, from kid's menu|294 18.7 15.4 20.2|serving=103;piece=36|
sr_01068|01068|r|Cream substitute, liquid, with lauric acid oil and sodium caseinate|136 1 10 11.4|container, individual=15;serving (0.5 cup)=120|
sr_01192|01192|r|KRAFT VELVEETA LIGHT Reduced Fat Pasteurized Process Cheese Product|222 19.6 10.6 11.8|serving (1 oz)=28|
sr_01202|01202|r|Milk, chocolate, fluid, commercial, reduced fat, with added calcium|78 3 1.9 12.1|cup=250|
sr_01254|01254|r|Cheese food, pasteurized process, American, without added vitamin D|330 16.9 25.6 8.6|cup=113;serving (1 oz)=28|
sr_04143|04143|r|Salad dressing, italian dressing, commercial, regular, without salt|292 0.4 28.4 10.4|tablespoon=15;cup=235|
sr_04675|04675|r|Margarine-like spread, SMART BEAT Super Light without saturated fat|158 0 17.1 0|tablespoon=14|
sr_05041|05041|r|Chicken, broilers or fryers, light meat, meat only, cooked, roasted|173 30.9 4.5 0|cup, chopped or diced=140|
sr_05060|05060|r|Chicken, broilers or fryers, breast, meat and skin, cooked, roasted|197 29.8 7.8 0|cup, chopped or diced=140|
sr_05726|05726|r|Turkey, thigh, from whole bird, meat only, with added solution, raw|115 19.3 4.1 0.2|serving (3 oz)=85;thigh=424|
sr_06027|06027|r|Soup, clam chowder, manhattan style, canned, chunky, ready-to-serve|56 3 1.4 7.8|cup=240;can=539|
sr_06233|06233|r|PREGO Pasta, Organic Tomato and Basil Italian Sauce, ready-to-serve|72 1.6 2.4 10.4|serving=125|
sr_06235|06235|r|P REGO Pasta, Roasted Garlic and Herb Italian Sauce, ready-to-serve|69 1.5 2.3 10|serving=130|
sr_06239|06239|r|PREGO Pasta, Tomato, Basil and Garlic Italian Sauce, ready-to-serve|64 1.6 2 9.6|serving=125|
sr_06351|06351|r|CAMPBELL'S Red and White, Old Fashioned Tomato Rice Soup, condensed|87 0.8 1.6 18.3|serving=126|
sr_06439|06439|r|CAMPBELL'S CHUNKY Soups, Savory Chicken with White & Wild Rice Soup|45 2.9 0.8 7.4|cup=245|
sr_06451|06451|r|Soup, pea, split with ham, canned, prepared with equal volume water|75 4.1 1.7 11.1|cup=253;can, , prepared=614|
sr_06497|06497|r|CAMPBELL'S Red and White - Microwaveable Bowls, Chicken Noodle Soup|30 1.6 0.8 4.1|cup=245;serving=245|
sr_06505|06505|r|CAMPBELL'S Red and White - Microwaveable Bowls, Vegetable Beef Soup|34 2 0.2 6.1|cup=245;serving=245|
sr_06537|06537|r|CAMPBELL'S Homestyle HEALTHY REQUEST Mexican Style Chicken Tortilla|53 2.9 1 7.8|cup=245|
sr_06738|06738|r|Soup, split pea with ham and bacon, canned, condensed, single brand|140 8.6 2.3 21.2|serving=135|
sr_07909|07909|r|Luncheon meat, pork and chicken, minced, canned, includes SPAM Lite|196 15.2 13.9 1.4|serving (2 oz)=56|
sr_08107|08107|r|Cereals, CREAM OF WHEAT, instant, prepared with water, without salt|62 1.8 0.2 13.1|cup=241;tablespoon=15|
sr_08351|08351|r|Cereals ready-to-eat, QUAKER, MOTHER'S PEANUT BUTTER BUMPERS Cereal|407 7.6 7.3 79.7|cup=33|
sr_08568|08568|r|Cereals, KASHI HEART TO HEART, Instant Oatmeal, Apple Cinnamon, dry|353 11.1 5 73.8|packet=43|
sr_08613|08613|r|Cereals ready-to-eat, KELLOGG'S SPECIAL K Multigrain Oats and Honey|362 7.8 1.8 85|serving (0.666 cup)=29|
sr_08615|08615|r|Cereals ready-to-eat, KELLOGG'S CRUNCHY NUT Golden Honey Nut flakes|385 6.7 3.9 83.3|serving (0.75 cup)=31|
sr_08635|08635|r|Cereals ready-to-eat, GENERAL MILLS, COCOA PUFFS, 25% Reduced Sugar|380 6.5 5.2 82.7|cup=30|
sr_08642|08642|r|Cereals, QUAKER, Instant Oatmeal, Apple and Cinnamon, reduced sugar|358 10.3 5.6 72.2|packet=31|
sr_08704|08704|r|Cereals, KELLOGG'S SPECIAL K NOURISH, Maple Brown Sugar Crunch, dry|371 15.4 9.9 62.1|Container=52|
sr_09075|09075|r|Cherries, sweet, canned, extra heavy syrup pack, solids and liquids|102 0.6 0.2 26.2|cup, pitted=261|
sr_09125|09125|r|Grapefruit juice, white, frozen concentrate, unsweetened, undiluted|146 2 0.5 34.6|can=207|
sr_10011|10011|r|Pork, fresh, leg (ham), whole, separable lean only, cooked, roasted|211 29.4 9.4 0|cup, diced=135;serving (3 oz)=85|
sr_10118|10118|r|Pork, fresh, variety meats and by-products, spleen, cooked, braised|149 28.2 3.2 0|serving (3 oz)=85|
sr_10122|10122|r|Pork, fresh, variety meats and by-products, tongue, cooked, braised|271 24.1 18.6 0|serving (3 oz)=85|
sr_10170|10170|r|Pork, cured, shoulder, blade roll, separable lean and fat, unheated|269 16.5 22 0|serving (1 oz)=28;serving (4 oz)=113|
sr_10223|10223|r|Pork, fresh, loin, tenderloin, separable lean only, cooked, broiled|187 30.4 6.3 0|serving (3 oz)=85|
sr_10961|10961|r|Pork, Shoulder petite tender, boneless, separable lean and fat, raw|128 21.7 3.9 0|piece=105|
sr_11317|11317|r|Peas, mature seeds, sprouted, cooked, boiled, drained, without salt|98 7.1 0.5 17.1||
sr_11596|11596|r|Winged beans, immature seeds, cooked, boiled, drained, without salt|38 5.3 0.7 3.2|cup=62|
sr_11918|11918|r|Peppers, sweet, red, frozen, chopped, boiled, drained, without salt|16 1 0.2 3.3|cup, chopped or strips=135;tablespoon, chopped=12|
sr_12109|12109|r|Nuts, coconut meat, dried (desiccated), sweetened, flaked, packaged|456 3.1 28 51.9|cup=85;serving (1 oz)=28|
sr_12529|12529|r|Seeds, sesame seed kernels, toasted, with salt added (decorticated)|567 17 48 26|cup=128;serving (1 oz)=28|
sr_14188|14188|r|Beverages, tea, green, ready to drink, ginseng and honey, sweetened|30 0 0.2 7.2|cup=260|
sr_14409|14409|r|Beverages, Orange-flavor drink, breakfast type, low calorie, powder|217 3.6 0 85.9|portion, amount of dry mix to make=3|
sr_14461|14461|r|Beverages, COCA-COLA, POWERADE, lemon-lime flavored, ready-to-drink|32 0 0.1 7.8|cup=244|
sr_16053|16053|r|Broadbeans (fava beans), mature seeds, cooked, boiled, without salt|110 7.6 0.4 19.7|cup=170|
sr_16229|16229|r|Soymilk (All flavors), lowfat, with added calcium, vitamins A and D|43 1.7 0.6 7.2|cup=243|
sr_16230|16230|r|Soymilk (all flavors), nonfat, with added calcium, vitamins A and D|28 2.5 0 4.1|cup=243|
sr_16565|16565|r|MORNINGSTAR FARMS Sausage Style Recipe Crumbles, frozen, unprepared|159 20.2 4.6 9.9|serving (0.667 cup)=55|
sr_17076|17076|r|Lamb, New Zealand, imported, loin chop, separable lean and fat, raw|298 15.4 26.2 0.2|serving=115|
sr_17088|17088|r|Veal, composite of trimmed retail cuts, separable lean and fat, raw|144 19.4 6.8 0|serving (1 oz)=28|
sr_17091|17091|r|Veal, composite of trimmed retail cuts, separable lean only, cooked|196 31.9 6.6 0|serving (3 oz)=85|
sr_17178|17178|r|Game meat, rabbit, domesticated, composite of cuts, cooked, roasted|197 29.1 8.1 0|serving (3 oz)=85|
sr_17275|17275|r|Veal, breast, whole, boneless, separable lean only, cooked, braised|218 30.3 9.8 0|serving (3 oz)=85|
sr_17350|17350|r|Veal, Australian, shank, fore, bone-in, separable lean and fat, raw|145 19.6 7.4 0|serving (3 oz)=85|
sr_17436|17436|r|Veal, foreshank, osso buco, separable lean and fat, cooked, braised|182 27.9 7.8 0.1|serving (3 oz)=85;shank, cross cut=187|
sr_17438|17438|r|Veal, shoulder, blade chop, separable lean and fat, cooked, grilled|199 25.7 10.6 0.2|serving (3 oz)=85;chop=352|
sr_18013|18013|r|Biscuits, plain or buttermilk, refrigerated dough, lower fat, baked|319 7.8 9.1 51.6|serving (1 oz)=28;biscuit=21|
sr_18121|18121|r|Cake, pound, commercially prepared, other than all butter, enriched|389 5.2 17.9 52.5|piece=30|
sr_18231|18231|r|Crackers, standard snack-type, sandwich, with peanut butter filling|494 11.5 24.5 58.4|serving (.5 oz)=14;cracker, sandwich=7|
sr_18263|18263|r|English muffins, raisin-cinnamon, toasted (includes apple-cinnamon)|276 8.9 2.2 55|serving (1 oz)=28;muffin=52|
sr_18436|18436|r|Doughnuts, yeast-leavened, glazed, unenriched (includes honey buns)|403 6.4 22.8 44.3|serving (1 oz)=28;doughnut, medium=60|
sr_18603|18603|r|GEORGE WESTON BAKERIES, Brownberry Sage and Onion Stuffing Mix, dry|390 13.3 5.1 72.7|serving=67|
sr_19323|19323|r|Puddings, coconut cream, dry mix, instant, prepared with whole milk|117 2.9 3.5 19.1|serving (0.5 cup)=147|
sr_19325|19325|r|Puddings, coconut cream, dry mix, regular, prepared with whole milk|114 3 3.8 17.7|serving (0.5 cup)=140|
sr_19813|19813|r|Snacks, pretzels, hard, plain, made with unenriched flour, unsalted|381 9.1 3.5 79.2|serving (1 oz)=28;serving (10 twists)=60|
sr_19857|19857|r|Snacks, tortilla chips, nacho-flavor, made with enriched masa flour|498 7.8 25.6 62.4|serving (1 oz)=28|
sr_19878|19878|r|Ice creams, BREYERS, All Natural Light Vanilla Chocolate Strawberry|161 4.7 4.4 26.1|serving=68|
sr_21209|21209|r|SUBWAY, black forest ham sub on white bread with lettuce and tomato|151 9.1 2.5 22.9|serving (6 inch, sub)=184;serving (12 inch, sub)=368|
sr_21441|21441|r|KFC, Fried Chicken, EXTRA CRISPY, Wing, meat and skin with breading|337 20.8 23 11.7|wing, with skin=68;wing, without skin=44|
sr_21473|21473|r|DIGIORNO Pizza, cheese topping, cheese stuffed crust, frozen, baked|279 13.5 11.7 29.9|slice=164;pie=688|
sr_21478|21478|r|DIGIORNO Pizza, pepperoni topping, thin crispy crust, frozen, baked|283 13.2 12.9 28.7|slice=145;pie=548|
sr_21516|21516|r|KASHI Pizza, Mushroom and Spinach, single serve, frozen, unprepared|229 10.7 6 36.5|pizza=152|
sr_23429|23429|r|Beef, New Zealand, imported, oyster blade, separable lean only, raw|155 21.8 7.6 0|serving (4 oz)=113|
sr_23455|23455|r|Beef, New Zealand, imported, cube roll, separable lean and fat, raw|225 18.2 16.3 1.3|serving (4 oz)=114|
sr_23457|23457|r|Beef, New Zealand, imported, eye round, separable lean and fat, raw|129 19.9 4.9 1.3|serving (4 oz)=113|
sr_23463|23463|r|Beef, New Zealand, imported, hind shin, separable lean and fat, raw|147 20.6 7.2 0|serving (4 oz)=113|
sr_23469|23469|r|Beef, New Zealand, imported, striploin, separable lean and fat, raw|252 18.5 19.5 0.6|serving (4 oz)=113|
sr_23476|23476|r|Beef, ground, 93% lean meat / 7% fat, crumbles, cooked, pan-browned|209 28.9 9.5 0|serving (3 oz)=85|
sr_23481|23481|r|Beef, ground, 97% lean meat / 3% fat, crumbles, cooked, pan-browned|175 29.5 5.5 0|serving (3 oz)=85|
sr_23560|23560|r|Beef, ground, 95% lean meat / 5% fat, crumbles, cooked, pan-browned|193 29.2 7.6 0|serving (3 oz)=85|
sr_28002|28002|r|KELLOGG'S, EGGO, NUTRI-GRAIN Frozen Fruit Pizza, Strawberry Granola|266 6.5 8.1 43.7|pizza=150|
sr_28078|28078|r|KEEBLER, FUDGE SHOPPE, Mint Creme Middles, Chocolate Graham Cookies|516 4.3 27.2 65.4|serving (3 cookies)=26|
sr_28096|28096|r|KEEBLER, FUDGE SHOPPE, Magic Middles Fudge Filled Cookies, Original|521 5 28.2 62.5|serving (2 cookies)=30|
sr_28250|28250|r|SUNSHINE, CHEEZ-IT, 100 Calorie RIGHT BITES, Extra Cheesy Party Mix|473 8.5 17.4 65.3|pouch=21|
sr_28323|28323|r|Pancakes, plain, low fat, dry mix, incomplete (includes buttermilk)|384 7.4 6.2 74.7|serving (0.33 cup)=41|
sr_36061|36061|r|Restaurant, Mexican, soft taco with ground beef, cheese and lettuce|219 12.6 10.8 17.9|serving, varied from=281;taco=134|
sr_43100|43100|r|Breakfast bars, oats, sugar, raisins, coconut (include granola bar)|464 9.8 17.6 66.7|bar=43|
sr_43390|43390|r|Turkey, light or dark meat, smoked, cooked, with skin, bone removed|208 28.1 9.7 0|serving (3 oz)=85;medium, slice=28|
sr_01097|01097|r|Milk, canned, evaporated, nonfat, with added vitamin A and vitamin D|78 7.6 0.2 11.4|cup=255|
sr_05001|05001|r|Chicken, broilers or fryers, meat and skin and giblets and neck, raw|213 18.3 14.8 0.1|serving (3 oz)=85;chicken=1046|
sr_05134|05134|r|Chicken, capons, meat and skin and giblets and neck, cooked, roasted|226 28.4 11.7 0|serving (3 oz)=85;capon=1418|
sr_05313|05313|r|Chicken, wing, frozen, glazed, barbecue flavored, heated (microwave)|248 25.3 13.9 3.8|serving=74|
sr_05721|05721|r|Turkey, breast, from whole bird, meat only, with added solution, raw|102 21.5 1.7 0.1|serving (4 oz)=114|
sr_06383|06383|r|CAMPBELL'S CHUNKY Soups, Baked Potato with Cheddar & Bacon Bits Soup|78 2 3.7 9.4|cup=245|
sr_06468|06468|r|Soup, vegetarian vegetable, canned, prepared with equal volume water|28 0.9 0.8 4.9|cup=241;can, , prepared=586|
sr_06726|06726|r|Soup, chicken mushroom chowder, chunky, ready-to-serve, single brand|80 3 4.4 7.1|serving=240|
sr_06989|06989|r|CAMPBELL'S HEALTHY REQUEST, Homestyle Chicken Noodle Soup, condensed|51 2.7 1 7.8|serving (0.5 cup, condensed)=126|
sr_06994|06994|r|PREGO Pasta, Chunky Garden Combination Italian Sauce, ready-to-serve|54 1.5 1.2 10|serving=130|
sr_07908|07908|r|Luncheon meat, pork with ham, minced, canned, includes SPAM (Hormel)|315 13.4 26.6 4.6|serving (2 oz)=56|
sr_08288|08288|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S RICE KRISPIES TREATS Cereal|395 4.3 4.2 85.6|serving (0.75 cup)=30|
sr_08469|08469|r|Cereals ready-to-eat, KELLOGG'S, Reduced Sugar Frosted Flakes Cereal|357 5.6 0.4 87.3|serving (0.75 cup)=30|
sr_08599|08599|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE, RAISIN BRAN CLUSTERS|317 6.3 2.3 83.4|cup=55|
sr_08627|08627|r|Cereals ready-to-eat, QUAKER, Natural Granola Apple Cranberry Almond|418 9.2 11.1 74.7|serving (0.5 cup)=49|
sr_08675|08675|r|Cereals ready-to-eat, MALT-O-MEAL, OAT BLENDERS with honey & almonds|379 7.8 4.9 77.3|serving (0.75 cup)=30|
sr_08700|08700|r|Cereals ready-to-eat, KELLOGG RAISIN BRAN with Omega-3 from flaxseed|349 7.3 2.5 82.7|Cup=53|
sr_09028|09028|r|Apricots, canned, heavy syrup pack, without skin, solids and liquids|83 0.5 0.1 21.5|cup, whole, without pits=258|
sr_09211|09211|r|Orange juice, chilled, includes from concentrate, with added calcium|47 0.7 0.1 11.3|cup=249|
sr_10000|10000|r|Pork, fresh, composite of separable fat, with added solution, cooked|585 10.1 60.4 0.3|serving (3 oz)=85|
sr_10107|10107|r|Pork, fresh, variety meats and by-products, kidneys, cooked, braised|151 25.4 4.7 0|cup=140;serving (3 oz)=85|
sr_10138|10138|r|Pork, cured, ham, extra lean (approximately 4% fat), canned, roasted|136 21.2 4.9 0.5|cup=140;serving (3 oz)=85|
sr_11033|11033|r|Lima beans, immature seeds, canned, regular pack, solids and liquids|71 4.1 0.3 13.3|serving (0.5 cup)=124;can=454|
sr_11221|11221|r|Gourd, dishcloth (towelgourd), cooked, boiled, drained, without salt|56 0.7 0.3 14.3|cup=178;serving (0.5 cup)=89|
sr_11642|11642|r|Squash, summer, all varieties, cooked, boiled, drained, without salt|20 0.9 0.3 4.3|cup, sliced=180|
sr_11711|11711|r|Balsam-pear (bitter gourd), pods, cooked, boiled, drained, with salt|19 0.8 0.2 4.3|cup=124|
sr_11784|11784|r|Gourd, white-flowered (calabash), cooked, boiled, drained, with salt|13 0.6 0 3.1|cup=146|
sr_11820|11820|r|Peppers, hot chili, red, canned, excluding seeds, solids and liquids|21 0.9 0.1 5.1|pepper=73;serving (0.5 cup, chopped or diced)=68|
sr_11856|11856|r|Spinach, frozen, chopped or leaf, cooked, boiled, drained, with salt|34 4 0.9 4.8|serving (0.5 cup)=95|
sr_13494|13494|r|Beef, ground, 70% lean meat / 30% fat, crumbles, cooked, pan-browned|270 25.6 17.9 0|serving (3 oz)=85|
sr_14125|14125|r|Alcoholic beverage, wine, table, white, late harvest, Gewurztraminer|108 0.1 0 11.4|cup=244;serving=152|
sr_14226|14226|r|Beverages, OCEAN SPRAY, Light Cranberry and Raspberry Flavored Juice|26 0.7 0 5.8|cup=242|
sr_16020|16020|r|Beans, cranberry (roman), mature seeds, cooked, boiled, without salt|136 9.3 0.5 24.5|cup=177|
sr_16028|16028|r|Beans, kidney, all types, mature seeds, cooked, boiled, without salt|127 8.7 0.5 22.8|cup=177;tablespoon=11|
sr_16036|16036|r|Beans, kidney, royal red, mature seeds, cooked, boiled, without salt|123 9.5 0.2 21.9|cup=177|
sr_16601|16601|r|MORNINGSTAR FARMS Grillers Chik'n Veggie Patties, frozen, unprepared|118 12.8 4.8 10.2|patty=67|
sr_16602|16602|r|MORNINGSTAR FARMS Meal Starters Veggie Meatballs, frozen, unprepared|158 17.7 5.8 9.9|serving (5 meatballs)=80|
sr_16610|16610|r|MORNINGSTAR FARMS Roasted Garlic & Quinoa Burger, frozen, unprepared|192 10.7 12.1 17.8|burger=67|
sr_17068|17068|r|Lamb, New Zealand, imported, fore-shank, separable lean and fat, raw|183 20.1 11.4 0.1|serving=115|
sr_17277|17277|r|Veal, shank (fore and hind), separable lean and fat, cooked, braised|191 31.5 6.2 0|serving (3 oz)=85|
sr_17346|17346|r|Game meat, deer, shoulder clod, separable lean only, cooked, braised|191 36.3 4 0|serving=85|
sr_17374|17374|r|Lamb, New Zealand, imported, sweetbread, cooked, soaked and simmered|144 21.1 6.6 0|serving (3 oz)=85|
sr_17404|17404|r|Lamb, New Zealand, imported, hind-shank, separable lean and fat, raw|186 18.4 12.1 0.7|serving (4 oz)=113|
sr_17412|17412|r|Lamb, New Zealand, imported, neck chops, separable lean and fat, raw|231 17.4 17.9 0.1|serving (4 oz)=113|
sr_17423|17423|r|Lamb, New Zealand, imported, tenderloin, separable lean and fat, raw|120 20.4 4.2 0|serving (4 oz)=113|
sr_18015|18015|r|Biscuits, plain or buttermilk, refrigerated dough, higher fat, baked|324 6.8 11.2 49.1|biscuit=51|
sr_18401|18401|r|Pie crust, cookie-type, prepared from recipe, vanilla wafer, chilled|531 3.7 36.2 50.2|cup=129;crust, single=176|
sr_18478|18478|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Brown sugar cinnamon|438 5.4 18.4 64.4|pastry=50|
sr_18988|18988|r|AUSTIN, Peanut Butter on Cheese Crackers, sandwich-type, reduced fat|461 9.7 17.9 66.3|package=36|
sr_18989|18989|r|AUSTIN, Peanut Butter on Toasty Crackers, sandwich-type, reduced fat|463 9.5 18 67.2|package=36|
sr_19035|19035|r|Snacks, popcorn, oil-popped, microwave, regular flavor, no trans fat|583 7.3 43.6 45.1|cup=11;serving (1 oz)=28|
sr_19272|19272|r|Snacks, FARLEY CANDY, FARLEY Fruit Snacks, with vitamins A, C, and E|341 4.4 0 80.9|pouch=26|
sr_19301|19301|r|Candies, fudge, chocolate marshmallow, with nuts, prepared-by-recipe|474 3.2 21.1 67.7|serving (1 oz)=28|
sr_19708|19708|r|Puddings, lemon, dry mix, regular, with added oil, potassium, sodium|366 0.1 1.5 90.3|package=85;portion, amount to make=21|
sr_20635|20635|r|Wheat flour, white (industrial), 11.5% protein, bleached, unenriched|363 11.5 1.5 73.8||
sr_20636|20636|r|Wheat flour, white (industrial), 11.5% protein, unbleached, enriched|363 11.5 1.5 73.8||
sr_21411|21411|r|Fast foods, bagel, with breakfast steak, egg, cheese, and condiments|282 16 14.1 23|item=254|
sr_21440|21440|r|KFC, Fried Chicken, EXTRA CRISPY, Thigh, meat and skin with breading|309 17.2 22.1 10.3|thigh, with skin=152;thigh, without skin=91|
sr_21457|21457|r|POPEYES, Fried Chicken, Mild, Drumstick, meat and skin with breading|293 20.4 19.1 9.8|drumstick, with skin=76;drumstick, without skin=59|
sr_22999|22999|r|Rice and vermicelli mix, chicken flavor, prepared with 80% margarine|136 2.7 3.5 23.5|cup=233|
sr_23471|23471|r|Beef, New Zealand, imported, tenderloin, separable lean and fat, raw|146 21 6.9 0|serving (4 oz)=113|
sr_23575|23575|r|Beef, ground, 80% lean meat / 20% fat, crumbles, cooked, pan-browned|272 27 17.4 0|serving (3 oz)=85|
sr_23580|23580|r|Beef, ground, 75% lean meat / 25% fat, crumbles, cooked, pan-browned|277 26.3 18.2 0|serving (3 oz)=85|
sr_25023|25023|r|Snacks, FRITOLAY, SUNCHIPS, Multigrain Snack, Harvest Cheddar flavor|491 8.1 22.2 64.7|serving (1 oz)=28|
sr_25065|25065|r|Snacks, Pretzels, gluten- free made with cornstarch and potato flour|389 3.5 6.7 78.6||
sr_28001|28001|r|KELLOGG'S, EGGO, NUTRI-GRAIN Frozen Fruit Pizza, Mixed Berry Granola|259 6.4 8.4 41.4|pizza=150|
sr_32035|32035|r|BANQUET, Salisbury Steak With Gravy, family size, frozen, unprepared|155 6.9 11.1 7|patty=72|
sr_35001|35001|r|Agutuk, fish/berry with seal oil (Alaskan ice cream) (Alaska Native)|353 3.4 31.8 13.4||
sr_36405|36405|r|Restaurant, Latino, Arroz con frijoles negros (rice and black beans)|151 4.6 3.9 24.4|serving=461;cup=146|
sr_42307|42307|r|Margarine-like, butter-margarine blend, 80% fat, stick, without salt|718 0.9 80.7 0.6|tablespoon=14|
sr_01190|01190|r|KRAFT FREE Singles American Nonfat Pasteurized Process Cheese Product|148 22.7 1 11.7|slice=21|
sr_04662|04662|r|Oil, industrial, palm and palm kernel, filling fat (non-hydrogenated)|880 0 99.5 0|tablespoon=14;cup=218|
sr_05038|05038|r|Chicken, broilers or fryers, dark meat, meat and skin, cooked, stewed|233 23.5 14.7 0|serving (0.5 chicken, bone removed)=184|
sr_05070|05070|r|Chicken, broilers or fryers, drumstick, meat and skin, cooked, stewed|204 25.3 10.6 0|cup, chopped or diced=140|
sr_05077|05077|r|Chicken, broilers or fryers, leg, meat and skin, cooked, fried, flour|254 26.8 14.4 2.5|leg, bone removed=112|
sr_05122|05122|r|Chicken, stewing, meat and skin, and giblets and neck, cooked, stewed|214 24.9 11.9 0|serving (3 oz)=85;cup, chopped or diced=160|
sr_05302|05302|r|Poultry, mechanically deboned, from backs and necks without skin, raw|199 13.8 15.5 0||
sr_05700|05700|r|Turkey, dark meat from whole, meat and skin, with added solution, raw|169 17.8 10.8 0.2|serving (4 oz)=114|
sr_05727|05727|r|Turkey, retail parts, breast, meat and skin, with added solution, raw|144 20.8 6.8 0|serving (3 oz)=85;breast=1171|
sr_06226|06226|r|PREGO Pasta, Italian Sausage and Garlic Italian Sauce, ready-to-serve|72 2.4 2.4 10.4|serving=125|
sr_06400|06400|r|CAMPBELL'S CHUNKY Soups, Grilled Chicken with Vegetables & Pasta Soup|41 2.5 1 5.7|cup=245|
sr_06438|06438|r|CAMPBELL'S CHUNKY Soups, Salisbury Steak with Mushrooms & Onions Soup|57 2.9 1.8 7.8|serving=245|
sr_06628|06628|r|Sauce, pesto, BUITONI, pesto with basil, ready-to-serve, refrigerated|418 9.8 37.6 10.1|serving (0.25 cup)=63|
sr_06734|06734|r|Soup, chicken with star-shaped pasta, canned, condensed, single brand|50 2.3 1.4 7.1|serving=125|
sr_08085|08085|r|Cereals ready-to-eat, SUN COUNTRY, KRETSCHMER Honey Crunch Wheat Germ|372 26.6 7.8 58.1|serving (2 tablespoon)=14|
sr_08183|08183|r|Cereals, whole wheat hot natural cereal, cooked with water, with salt|62 2 0.4 13.7|cup=242;serving (0.75 cup)=182|
sr_08252|08252|r|Cereals, QUAKER, QUAKER MultiGrain Oatmeal, prepared with water, salt|61 2.1 0.5 13.5||
sr_08284|08284|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S Low Fat Granola with Raisins|381 9 5.2 80.1|serving (0.667 cup)=60|
sr_08629|08629|r|Cereals ready-to-eat, QUAKER, Cap'n Crunch's OOPS! All Berries Cereal|395 4.6 4 87.1|cup=32|
sr_08696|08696|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S RAISIN BRAN, Cinnamon Almond|347 7.4 2.9 81.2|serving (1.25 cup)=58|
sr_08712|08712|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S RAISIN BRAN with cranberries|344 6.9 1.5 84.2|serving (1.25 Cups)=59|
sr_09074|09074|r|Cherries, sweet, canned, pitted, heavy syrup pack, solids and liquids|83 0.6 0.2 21.3|cup=253|
sr_09130|09130|r|Grape juice, canned or bottled, unsweetened, with added ascorbic acid|60 0.4 0.1 14.8|cup=253|
sr_09400|09400|r|Apple juice, canned or bottled, unsweetened, with added ascorbic acid|46 0.1 0.1 11.3|cup=248|
sr_10071|10071|r|Pork, fresh, shoulder, whole, separable lean and fat, cooked, roasted|292 23.3 21.4 0|cup, diced=135;serving (3 oz)=85|
sr_10116|10116|r|Pork, fresh, variety meats and by-products, pancreas, cooked, braised|219 28.5 10.8 0|serving (3 oz)=85|
sr_10137|10137|r|Pork, cured, ham, extra lean (approximately 4% fat), canned, unheated|120 18.5 4.6 0|cup=140;serving (1 oz)=28|
sr_10863|10863|r|Pork, fresh, variety meats and by-products, stomach, cooked, simmered|157 21.4 7.3 0.1|serving (3 oz)=85|
sr_10931|10931|r|Pork, cured, ham, rump, bone-in, separable lean only, heated, roasted|132 26 3.1 0.7|serving=85|
sr_11198|11198|r|Cowpeas, young pods with seeds, cooked, boiled, drained, without salt|34 2.6 0.3 7|cup=95|
sr_11225|11225|r|Hyacinth-beans, immature seeds, cooked, boiled, drained, without salt|50 3 0.3 9.2|cup=87|
sr_11275|11275|r|Mustard spinach, (tendergreen), cooked, boiled, drained, without salt|16 1.7 0.2 2.8|cup, chopped=180|
sr_11338|11338|r|Peppers, sweet, green, frozen, chopped, boiled, drained, without salt|18 1 0.2 3.9||
sr_11504|11504|r|Swamp cabbage (skunk cabbage), cooked, boiled, drained, without salt|20 2.1 0.2 3.7|cup, chopped=98|
sr_11715|11715|r|Lima beans, immature seeds, canned, no salt added, solids and liquids|71 4.1 0.3 13.3|cup=248;can=454|
sr_11893|11893|r|Turnip greens and turnips, frozen, cooked, boiled, drained, with salt|34 3 0.4 4.7|cup=163;serving (0.5 cup)=86|
sr_12117|12117|r|Nuts, coconut milk, raw (liquid expressed from grated meat and water)|230 2.3 23.8 5.5|cup=240;tablespoon=15|
sr_13148|13148|r|Beef, rib, shortribs, separable lean and fat, choice, cooked, braised|471 21.6 42 0|serving (3 oz)=85|
sr_13330|13330|r|Beef, variety meats and by-products, mechanically separated beef, raw|276 15 23.5 0|serving (1 oz)=28;serving (8 oz)=227|
sr_13342|13342|r|Beef, sandwich steaks, flaked, chopped, formed and thinly sliced, raw|309 16.5 27 0|serving (3 oz)=85;steak=56|
sr_14269|14269|r|Beverages, Fruit punch drink, frozen concentrate, prepared with water|46 0.1 0 11.7|cup=247|
sr_14291|14291|r|Beverages, SNAPPLE, tea, black and green, ready to drink, peach, diet|2 0.1 0 0.1||
sr_14294|14294|r|Beverages, SNAPPLE, tea, black and green, ready to drink, lemon, diet|2 0.1 0 0.1||
sr_14352|14352|r|Beverages, tea, black, brewed, prepared with tap water, decaffeinated|1 0 0 0.3|cup=237|
sr_15181|15181|r|Fish, salmon, pink, canned, without salt, solids with bone and liquid|139 19.8 6.1 0|serving (3 oz)=85;can=454|
sr_15182|15182|r|Fish, salmon, sockeye, canned, without salt, drained solids with bone|153 20.5 7.3 0|serving (3 oz)=85;can=369|
sr_17268|17268|r|Game meat, bison, ribeye, separable lean only, trimmed to 0" fat, raw|116 22.1 2.4 0|serving (1 oz)=28|
sr_17345|17345|r|Game meat, deer, loin, separable lean only, 1" steak, cooked, broiled|150 30.2 2.4 0|steak=54;serving=85|
sr_17366|17366|r|Lamb, New Zealand, imported, flap, boneless, separable lean only, raw|180 21.7 10.3 0|serving (4 oz)=113|
sr_17389|17389|r|Lamb, New Zealand, imported, loin, boneless, separable lean only, raw|120 21.5 3.8 0|serving (4 oz)=113|
sr_17408|17408|r|Lamb, New Zealand, imported, loin saddle, separable lean and fat, raw|273 16.6 22.9 0.2|serving (4 oz)=113|
sr_18278|18278|r|Muffins, blueberry, prepared from recipe, made with low fat (2%) milk|285 6.5 10.8 40.7|serving (1 oz)=28;muffin=57|
sr_18399|18399|r|Pie crust, cookie-type, prepared from recipe, graham cracker, chilled|484 4.1 24.4 63.9|piece=30;crust, single=244|
sr_18418|18418|r|Cake, pound, commercially prepared, other than all butter, unenriched|389 5.2 17.9 52.5|piece=30|
sr_18629|18629|r|PILLSBURY, Buttermilk Biscuits, Artificial Flavor, refrigerated dough|236 6.4 2.8 47.1|biscuit=64;serving=64|
sr_18987|18987|r|AUSTIN, Cheddar Cheese on Cheese Crackers, sandwich-type, reduced fat|461 7.8 17.5 68|package=36|
sr_20653|20653|r|Pasta, whole grain, 51% whole wheat, remaining enriched semolina, dry|361 13.2 2.6 73.3|cup, spaghetti=91;cup, elbows=122|
sr_21438|21438|r|KFC, Fried Chicken, EXTRA CRISPY, Breast, meat and skin with breading|268 21.2 16.6 8.5|breast, with skin=212;breast, without skin=140|
sr_21467|21467|r|Fast Foods, Fried Chicken, Wing, meat only, skin and breading removed|215 28.8 10.2 2.1|wing, without skin=37;wing, bone and skin removed=20|
sr_22946|22946|r|SUPPER BAKES MEAL KITS, Herb Chicken with rice (chicken not included)|197 4.3 1.1 42.6|serving (0.167 box)=94|
sr_23091|23091|r|Beef, chuck for stew, separable lean and fat, select, cooked, braised|186 32.3 6.3 0|serving (3 oz)=85|
sr_23092|23092|r|Beef, chuck for stew, separable lean and fat, choice, cooked, braised|194 32.5 7.1 0|serving (3 oz)=85|
sr_23404|23404|r|Beef, New Zealand, imported, chuck eye roll, separable lean only, raw|131 20.5 5.4 0||
sr_23447|23447|r|Beef, New Zealand, imported, bolar blade, separable lean and fat, raw|159 21.3 8.2 0|serving (4 oz)=114|
sr_23467|23467|r|Beef, New Zealand, imported, rump centre, separable lean and fat, raw|145 21.7 6.5 0|serving (4 oz)=113|
sr_31022|31022|r|Potatoes, hash brown, refrigerated, prepared, pan-fried in canola oil|242 3.2 10.3 34|cup, prepared=130|
sr_44259|44259|r|Puddings, all flavors except chocolate, low calorie, regular, dry mix|351 1.6 0.1 86|serving=113;cup=260|
sr_44260|44260|r|Puddings, all flavors except chocolate, low calorie, instant, dry mix|350 0.8 0.9 84.7|serving=8;package=32|
sr_05033|05033|r|Chicken, broilers or fryers, light meat, meat and skin, cooked, stewed|201 26.1 10 0|serving (0.5 chicken, bone removed)=150|
sr_05037|05037|r|Chicken, broilers or fryers, dark meat, meat and skin, cooked, roasted|253 26 15.8 0|serving (0.5 chicken, bone removed)=167|
sr_05050|05050|r|Chicken, broilers or fryers, back, meat and skin, cooked, fried, flour|331 27.8 20.7 6.5|serving (0.5 back, bone removed)=72|
sr_05076|05076|r|Chicken, broilers or fryers, leg, meat and skin, cooked, fried, batter|273 21.8 16.2 8.7|leg, bone removed=158|
sr_05086|05086|r|Chicken, broilers or fryers, neck, meat and skin, cooked, fried, flour|332 24 23.6 4.2|neck, bone removed=36|
sr_05102|05102|r|Chicken, broilers or fryers, wing, meat and skin, cooked, fried, flour|321 26.1 22.2 2.4|wing, bone removed=32|
sr_05110|05110|r|Chicken, roasting, meat and skin and giblets and neck, cooked, roasted|220 24 13.1 0.1|serving (3 oz)=85|
sr_05688|05688|r|Chicken, dark meat, drumstick, meat and skin, with added solution, raw|146 18 8.2 0|drumstick, with skin=143;drumstick, without skin=130|
sr_05702|05702|r|Turkey from whole, light meat, meat and skin, with added solution, raw|147 20 7.4 0.1|serving (4 oz)=114|
sr_05720|05720|r|Turkey, back, from whole bird, meat only, with added solution, roasted|127 27 2.1 0|serving (3 oz)=85;back=949|
sr_05730|05730|r|Turkey, wing, from whole bird, meat only, with added solution, roasted|127 27 2.1 0|serving (3 oz)=85;wing=219|
sr_05744|05744|r|Turkey, back, from whole bird, meat and skin, with added solution, raw|206 16.9 15.4 0.2|serving (4 oz)=114;back=1245|
sr_06208|06208|r|Soup, chicken vegetable with potato and cheese, chunky, ready-to-serve|65 1.2 4.5 5.2|cup=245|
sr_06380|06380|r|CAMPBELL'S Red and White, Split Pea with Ham and Bacon Soup, condensed|141 7.8 1.6 23.4|serving=128|
sr_06406|06406|r|Soup, bean with frankfurters, canned, prepared with equal volume water|75 4 2.8 8.8|cup=250;can, , prepared=607|
sr_06432|06432|r|Soup, beef broth, bouillon, consomme, prepared with equal volume water|12 2.2 0 0.7|cup=241;can, , prepared=586|
sr_06733|06733|r|Soup, beef with vegetables and barley, canned, condensed, single brand|61 3.9 1.4 8.2|serving=127|
sr_08444|08444|r|Cereals, QUAKER, Instant Grits, Redeye Gravy & Country Ham flavor, dry|342 9.8 1.6 75.9|packet=28|
sr_08633|08633|r|Cereals ready-to-eat, POST, HONEY BUNCHES OF OATS with vanilla bunches|394 7.9 5.1 81.8|cup=56|
sr_08665|08665|r|Cereals ready-to-eat, POST HONEY BUNCHES OF OATS with cinnamon bunches|400 7.1 5 82.8|serving (0.75 cup)=30|
sr_08670|08670|r|Cereals ready-to-eat, GENERAL MILLS, HONEY NUT CHEERIOS, MEDLEY CRUNCH|387 9.1 5.4 79.5|serving (0.75 cup)=30|
sr_08686|08686|r|Cereals, QUAKER, Weight Control Instant Oatmeal, maple and brown sugar|361 16.4 6.2 64.3|packet=45|
sr_10009|10009|r|Pork, fresh, leg (ham), whole, separable lean and fat, cooked, roasted|273 26.8 17.6 0|cup, diced=135;serving (3 oz)=85|
sr_10134|10134|r|Pork, cured, ham, boneless, extra lean (approximately 5% fat), roasted|145 20.9 5.5 1.5|cup=140;serving (3 oz)=85|
sr_10221|10221|r|Pork, fresh, loin, tenderloin, separable lean and fat, cooked, broiled|201 29.9 8.1 0|serving (3 oz)=85|
sr_10222|10222|r|Pork, fresh, loin, tenderloin, separable lean and fat, cooked, roasted|147 26 4 0|serving (3 oz)=85|
sr_10933|10933|r|Pork, cured, ham, shank, bone-in, separable lean only, heated, roasted|139 26.5 3.7 0.7|serving=85|
sr_11391|11391|r|Potatoes, hash brown, frozen, plain, prepared, pan fried in canola oil|219 2.7 11.6 28.5|cup, prepared=150;patty, oval=29|
sr_11557|11557|r|Tomato products, canned, sauce, with onions, green peppers, and celery|41 0.9 0.7 8.8|cup=250;can=411|
sr_11718|11718|r|Mung beans, mature seeds, sprouted, cooked, boiled, drained, with salt|19 2 0.1 3.6|cup=124|
sr_12029|12029|r|Seeds, sesame seed kernels, toasted, without salt added (decorticated)|567 17 48 26|cup=128;serving (1 oz)=28|
sr_12536|12536|r|Seeds, sunflower seed kernels from shell, dry roasted, with salt added|546 19.3 49.8 15.3|cup=128;serving (1 oz)=28|
sr_14119|14119|r|Beverages, Mixed vegetable and fruit juice drink, with added nutrients|29 0 0 7.5|cup=247|
sr_14169|14169|r|Beverages, Carob-flavor beverage mix, powder, prepared with whole milk|75 3.2 3.1 8.7|cup=256|
sr_14532|14532|r|Alcoholic beverage, distilled, all (gin, rum, vodka, whiskey) 94 proof|275 0 0 0|cup=222|
sr_14550|14550|r|Alcoholic beverage, distilled, all (gin, rum, vodka, whiskey) 86 proof|250 0 0 0.1|cup=222;Jigger=42|
sr_14551|14551|r|Alcoholic beverage, distilled, all (gin, rum, vodka, whiskey) 90 proof|263 0 0 0|cup=222|
sr_15192|15192|r|Fish, cod, Pacific, cooked, dry heat (may have been previously frozen)|85 18.7 0.5 0|fillet=90;serving (3 oz)=85|
sr_16331|16331|r|Beans, kidney, california red, mature seeds, cooked, boiled, with salt|124 9.1 0.1 22.4|cup=177|
sr_17101|17101|r|Veal, leg (top round), separable lean only, cooked, pan-fried, breaded|216 28.4 6.3 9.8|serving (3 oz)=85|
sr_17272|17272|r|Veal, breast, whole, boneless, separable lean and fat, cooked, braised|266 27 16.8 0|serving (3 oz)=85|
sr_17363|17363|r|Lamb, New Zealand, imported, chump, boneless, separable lean only, raw|121 21.7 3.8 0|serving (4 oz)=113|
sr_18342|18342|r|Rolls, dinner, plain, commercially prepared (includes brown-and-serve)|310 10.9 6.5 52|roll=28;each=25|
sr_19027|19027|r|Snacks, granola bars, soft, uncoated, peanut butter and chocolate chip|432 9.8 20 62.2|bar=28|
sr_19050|19050|r|Snacks, pretzels, hard, whole-wheat including both salted and unsalted|362 11.1 2.6 81.3|serving (1 oz)=28;serving (2 oz)=57|
sr_19256|19256|r|Candies, MARS SNACKFOOD US, MILKY WAY Caramels, milk chocolate covered|463 4.3 19.2 68.5|serving=44|
sr_19258|19258|r|Candies, MARS SNACKFOOD US, MILKY WAY Caramels. dark chocolate covered|458 3.8 20.4 67.6|serving=44|
sr_19306|19306|r|Candies, MARS SNACKFOOD US, POP'ABLES SNICKERS Brand Bite Size Candies|480 7.2 24.3 61.1|serving=39|
sr_19890|19890|r|Frozen novelties, KLONDIKE, SLIM-A-BEAR, No Sugar Added, Stickless Bar|242 5.2 13 26|serving=78|
sr_20324|20324|r|Cornmeal, white, self-rising, bolted, with wheat flour added, enriched|348 8.4 2.9 73.4|cup=170|
sr_20656|20656|r|Pasta, gluten-free, rice flour and rice bran extract, cooked, DE BOLES|200 4.2 1.7 40.8|cup, spaghetti=121|
sr_21437|21437|r|KFC, Fried Chicken, ORIGINAL RECIPE, Wing, meat and skin with breading|297 21.7 18.9 9.9|wing, with skin=60;wing, without skin=39|
sr_21466|21466|r|Fast Foods, Fried Chicken, Thigh, meat only, skin and breading removed|178 23.2 9.4 0.2|thigh, without skin=84;thigh, bone and skin removed=66|
sr_21476|21476|r|DIGIORNO Pizza, pepperoni topping, cheese stuffed crust, frozen, baked|279 13.9 11.7 29.5|slice=179;pie=732|
sr_21520|21520|r|Fast foods, breadstick, soft, prepared with garlic and parmesan cheese|343 12.2 12.9 44.5|breadstick=43|
sr_22974|22974|r|Chicken, nuggets, dark and white meat, precooked, frozen, not reheated|260 12.4 16.1 16.3|serving=87;piece=18|
sr_23293|23293|r|Beef, Australian, imported, grass-fed, ground, 85% lean / 15% fat, raw|234 17.7 18.1 0|serving (4 oz)=114|
sr_23301|23301|r|Beef, Australian, imported, Wagyu, seam fat, Aust. marble score 9, raw|627 5.2 67.3 0|serving (1 oz)=28|
sr_23415|23415|r|Beef, New Zealand, imported, variety meats and by-products, heart, raw|105 18.5 3.4 0|serving (4 oz)=113|
sr_23425|23425|r|Beef, New Zealand, imported, variety meats and by-products, liver, raw|133 20.5 4.1 3.6|serving (4 oz)=113|
sr_23440|23440|r|Beef, New Zealand, imported, oyster blade, separable lean and fat, raw|178 21.3 10.3 0|serving (4 oz)=113|
sr_25008|25008|r|Formulated bar, MARS SNACKFOOD US, SNICKERS MARATHON Honey Nut Oat Bar|378 22.5 7.9 54.3|bar=55|
sr_25054|25054|r|Snacks, granola bar, GENERAL MILLS, NATURE VALLEY, with yogurt coating|423 5.7 11.4 74.3|bar=35|
sr_25063|25063|r|Snacks, potato chips, made from dried potatoes (preformed), multigrain|505 5.3 24.7 65.3|serving (1 oz)=28;serving (16.5 pieces, average)=28|
sr_28113|28113|r|KEEBLER, 100 Calorie RIGHT BITES, CHIPS DELUXE, Chocolate Chip Cookies|452 4.7 13.3 77.7|pouch=21|
sr_28115|28115|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Fudge Covered Pretzels|455 7.5 17 71.3|package=21|
sr_28149|28149|r|KEEBLER, TOWN HOUSE, FLATBREAD CRISPS, Sea Salt and Olive Oil Crackers|443 8 14 72.8|serving (8 crackers)=15|
sr_04543|04543|r|Oil, soybean, salad or cooking, (partially hydrogenated) and cottonseed|884 0 100 0|tablespoon=14;cup=218|
sr_05005|05005|r|Chicken, broilers or fryers, meat and skin and giblets and neck, stewed|216 24.5 12.4 0.1|serving (3 oz)=85|
sr_05032|05032|r|Chicken, broilers or fryers, light meat, meat and skin, cooked, roasted|222 29 10.9 0|serving (0.5 chicken, bone removed)=132|
sr_05049|05049|r|Chicken, broilers or fryers, back, meat and skin, cooked, fried, batter|331 22 21.9 10.3|serving (0.5 back, bone removed)=120|
sr_05085|05085|r|Chicken, broilers or fryers, neck, meat and skin, cooked, fried, batter|330 19.8 23.5 8.7|neck, bone removed=52|
sr_05093|05093|r|Chicken, broilers or fryers, thigh, meat and skin, cooked, fried, flour|262 26.8 15 3.2|thigh, bone removed=62|
sr_05101|05101|r|Chicken, broilers or fryers, wing, meat and skin, cooked, fried, batter|324 19.9 21.8 10.9|wing, bone removed=49|
sr_05699|05699|r|Turkey, skin from whole, (light and dark), with added solution, roasted|451 22.2 40.3 0|serving (1 oz)=28|
sr_05724|05724|r|Turkey, drumstick, from whole bird, meat only, with added solution, raw|115 19.3 4.1 0.2|serving (4 oz)=114;drumstick=359|
sr_05728|05728|r|Turkey, thigh, from whole bird, meat only, with added solution, roasted|158 26.1 6 0|serving (3 oz)=85;thigh=327|
sr_06428|06428|r|Soup, clam chowder, manhattan, canned, prepared with equal volume water|30 0.9 0.9 4.8|serving=249;cup=249|
sr_06461|06461|r|Soup, tomato beef with noodle, canned, prepared with equal volume water|56 1.8 1.7 8.4|cup=244;can, , prepared=593|
sr_06630|06630|r|Sauce, pesto, MEZZETTA, NAPA VALLEY BISTRO, basil pesto, ready-to-serve|496 6.7 49.9 5.1|serving (0.25 cup)=60|
sr_08028|08028|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S ALL-BRAN COMPLETE Wheat Flakes|327 10.2 2.5 81.6|serving (0.75 cup)=29|
sr_08191|08191|r|Cereals ready-to-eat, POST, Shredded Wheat, lightly frosted, spoon-size|352 7.8 1.9 83.8|cup=52|
sr_08220|08220|r|Cereals ready-to-eat, QUAKER, Low Fat 100% Natural Granola with Raisins|388 8.4 5.5 80.6|serving (0.666 cup)=55|
sr_08239|08239|r|Cereals ready-to-eat, GENERAL MILLS, Berry Burst CHEERIOS, Triple Berry|378 8.8 4.5 80.5|serving (0.75 cup)=27|
sr_08319|08319|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S FROSTED MINI-WHEATS, bite size|350 9.2 1.6 83.4|serving (21 biscuits)=54|
sr_08449|08449|r|Cereals, QUAKER, Instant Grits Product with American Cheese Flavor, dry|360 8.8 4.7 74.2|packet=28|
sr_08553|08553|r|Cereals ready-to-eat, GENERAL MILLS, CHEERIOS, Yogurt Burst, strawberry|400 6.7 5.2 81.8|serving (0.75 cup)=30|
sr_08569|08569|r|Cereals, KASHI HEART TO HEART, Instant Oatmeal, golden brown maple, dry|356 11.4 5.1 73.6|packet=43|
sr_08571|08571|r|Cereals ready-to-eat, NATURE'S PATH, Organic FLAX PLUS, Pumpkin Granola|467 11.2 18.3 66.1|serving (0.75 cup)=55|
sr_09025|09025|r|Apricots, canned, extra light syrup pack, with skin, solids and liquids|49 0.6 0.1 12.5|cup, halves=247|
sr_09067|09067|r|Cherries, sour, red, canned, extra heavy syrup pack, solids and liquids|114 0.7 0.1 29.2|cup=261|
sr_09134|09134|r|Grapes, canned, thompson seedless, heavy syrup pack, solids and liquids|76 0.5 0.1 19.7|cup=256|
sr_10015|10015|r|Pork, fresh, leg (ham), rump half, separable lean only, cooked, roasted|165 28.9 4.6 0|serving (3 oz)=85|
sr_10066|10066|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, raw|127 22.4 3.4 0|serving (3 oz)=85;chop=185|
sr_10078|10078|r|Pork, fresh, shoulder, arm picnic, separable lean only, cooked, braised|194 26.8 8.9 0|serving (3 oz)=85|
sr_10079|10079|r|Pork, fresh, shoulder, arm picnic, separable lean only, cooked, roasted|228 26.7 12.6 0|serving (3 oz)=85|
sr_10114|10114|r|Pork, fresh, variety meats and by-products, mechanically separated, raw|304 15 26.5 0|serving (1 oz)=28|
sr_10141|10141|r|Pork, cured, ham, center slice, country-style, separable lean only, raw|195 27.8 8.3 0.3|serving (1 oz)=28;serving (4 oz)=113|
sr_11025|11025|r|Balsam-pear (bitter gourd), pods, cooked, boiled, drained, without salt|19 0.8 0.2 4.3|cup=124;serving (0.5 cup)=62|
sr_11219|11219|r|Gourd, white-flowered (calabash), cooked, boiled, drained, without salt|15 0.6 0 3.7|cup=146|
sr_11464|11464|r|Spinach, frozen, chopped or leaf, cooked, boiled, drained, without salt|34 4 0.9 4.8|serving (0.5 cup)=95|
sr_11719|11719|r|Beans, navy, mature seeds, sprouted, cooked, boiled, drained, with salt|78 7.1 0.8 15||
sr_11777|11777|r|Cowpeas (blackeyes), immature seeds, cooked, boiled, drained, with salt|94 3.2 0.4 19.7|cup=165|
sr_11870|11870|r|Squash, winter, spaghetti, cooked, boiled, drained, or baked, with salt|27 0.7 0.3 6.5|cup=155|
sr_11872|11872|r|Succotash, (corn and limas), frozen, cooked, boiled, drained, with salt|93 4.3 0.9 20|cup=170|
sr_12141|12141|r|Nuts, mixed nuts, dry roasted, with peanuts, salt added, CHOSEN ROASTER|632 18 58.8 19|cup=132|
sr_13068|13068|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, choice, raw|149 21.7 6.3 0|serving (1 oz)=28;steak=202|
sr_14202|14202|r|Beverages, coffee, brewed, espresso, restaurant-prepared, decaffeinated|9 0.1 0.2 1.7|cup=237|
sr_14227|14227|r|Beverages, OCEAN SPRAY, White Cranberry Strawberry Flavored Juice Drink|49 0.2 0 12|cup=247|
sr_14436|14436|r|Beverages, orange breakfast drink, ready-to-drink, with added nutrients|53 0 0 13.2|cup=253|
sr_14533|14533|r|Alcoholic beverage, distilled, all (gin, rum, vodka, whiskey) 100 proof|295 0 0 0|cup=222|
sr_16337|16337|r|Beans, kidney, red, mature seeds, canned, solids and liquid, low sodium|81 5.2 0.4 14.8|cup=256;can, total can contents=436|
sr_16345|16345|r|Beans, pinto, mature seeds, canned, drained solids, rinsed in tap water|117 7 1 20.8|cup=169;can=258|
sr_16375|16375|r|Lima beans, thin seeded (baby), mature seeds, cooked, boiled, with salt|126 8 0.4 23.3|cup=182|
sr_16538|16538|r|MORNINGSTAR FARMS Breakfast Pattie with Organic Soy, frozen, unprepared|220 23.7 8.3 12.6|Patty=38|
sr_16617|16617|r|MORNINGSTAR FARMS Spicy Black Bean Enchilada Entree, frozen, unprepared|123 5.8 5.2 15.9|entree=255|
sr_18362|18362|r|Toaster pastries, fruit (includes apple, blueberry, cherry, strawberry)|388 4.2 10 70.3|serving (1 oz)=28;pastry=54|
sr_18369|18369|r|Leavening agents, baking powder, double-acting, sodium aluminum sulfate|53 0 0 27.7|teaspoon=5;serving (0.5 teaspoon)=2|
sr_18396|18396|r|Rolls, dinner, plain, prepared from recipe, made with low fat (2%) milk|316 8.5 7.3 53.4|serving (1 oz)=28;large, roll or bun=43|
sr_18482|18482|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted chocolate fudge|384 4.9 9.3 70.4|pastry=52|
sr_18936|18936|r|Pancakes, plain, frozen, ready-to-heat, microwave (includes buttermilk)|239 5.9 4.7 43.3|serving (1 oz)=28;pancake=38|
sr_19062|19062|r|Snacks, trail mix, regular, with chocolate chips, salted nuts and seeds|484 14.2 31.9 44.9|cup=146;serving (1 oz)=28|
sr_19307|19307|r|Candies, MARS SNACKFOOD US, POP'ABLES MILKY WAY Brand Bite Size Candies|463 3.3 18 71.9|serving=39|
sr_19327|19327|r|Candies, MARS SNACKFOOD US, COCOAVIA Blueberry and Almond Chocolate Bar|525 6.4 28.7 60.4|serving=22|
sr_20024|20024|r|Cornmeal, yellow, self-rising, bolted, with wheat flour added, enriched|348 8.4 2.9 73.4|cup=170|
sr_20135|20135|r|Pasta, whole grain, 51% whole wheat, remaining unenriched semolina, dry|362 13.5 2.7 73.1|cup, spaghetti=91;cup, elbows=122|
sr_21211|21211|r|SUBWAY, oven roasted chicken sub on white bread with lettuce and tomato|157 10.8 3.2 21.4|serving (6 inch, sub)=198;serving (12 inch, sub)=396|
sr_21436|21436|r|KFC, Fried Chicken, ORIGINAL RECIPE, Thigh, meat and skin with breading|269 18.9 17.7 8.5|thigh, with skin=135;thigh, without skin=86|
sr_21464|21464|r|Fast Foods, Fried Chicken, Breast, meat only, skin and breading removed|153 27.9 4.5 0|breast, without skin=142;breast, bone and skin removed=107|
sr_22901|22901|r|Tortellini, pasta with cheese filling, fresh-refrigerated, as purchased|307 13.5 7.2 47|serving (0.75 cup)=81|
sr_23412|23412|r|Beef, New Zealand, imported, flat, separable lean only, cooked, braised|226 33.2 10.3 0|serving (3 oz)=85|
sr_23423|23423|r|Beef, New Zealand, imported, variety meats and by-products, kidney, raw|87 15.7 2.6 0|serving (4 oz)=113|
sr_23443|23443|r|Beef, New Zealand, imported, variety meats and by-products, tongue, raw|243 17.8 19.1 0|serving (4 oz)=113|
sr_23657|23657|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, select, raw|137 21.4 5 0|serving (3 oz)=85;steak=173|
sr_25003|25003|r|Snacks, candy rolls, yogurt-covered, fruit flavored with high vitamin C|359 0.5 6.5 74.6|Roll=23|
sr_25010|25010|r|Formulated bar, MARS SNACKFOOD US, COCOAVIA, Chocolate Almond Snack Bar|347 7.7 14.2 51.7|bar=22|
sr_27013|27013|r|CAMPBELL'S Red and White, Chicken Barley with Mushrooms Soup, condensed|71 3.2 1.2 12.7|serving (0.5 cup)=126;serving=126|
sr_27043|27043|r|Soup, clam chowder, new england, reduced sodium, canned, ready-to-serve|70 2.3 4.2 5.7|can=519;cup=256|
sr_28103|28103|r|KEEBLER, GRIPZ, CHIPS DELUXE, Rainbow Chocolate Chip Cookies, bite-size|470 4.7 17.7 74.3|pouch=25|
sr_28298|28298|r|Cookies, brownies, commercially prepared, reduced fat, with added fiber|345 2.8 9.7 61.6|brownie=36|
sr_32003|32003|r|Rice and vermicelli mix, rice pilaf flavor, prepared with 80% margarine|148 2.9 3.7 25.7|cup=238|
sr_35042|35042|r|Fish, herring, Pacific, flesh, air-dried, packed in oil (Alaska Native)|489 44.5 34.6 0||
sr_43245|43245|r|Cereals ready-to-eat, wheat and bran, presweetened with nuts and fruits|385 7.1 5.6 76.2|cup=55|
sr_43325|43325|r|Pork, cured, ham, boneless, low sodium, extra lean and regular, roasted|165 22 7.7 0.5|serving (1 oz)=28|
sr_04595|04595|r|Shortening, multipurpose, soybean (hydrogenated) and palm (hydrogenated)|884 0 100 0|tablespoon=13;cup=205|
sr_04627|04627|r|Margarine-like spread with yogurt, approximately 40% fat, tub, with salt|330 2 35 2|tablespoon=14|
sr_04645|04645|r|Oil, industrial, canola (partially hydrogenated) oil for deep fat frying|884 0 100 0|tablespoon=14;teaspoon=5|
sr_05004|05004|r|Chicken, broilers or fryers, meat and skin and giblets and neck, roasted|234 26.8 13.3 0.1|serving (3 oz)=85|
sr_05059|05059|r|Chicken, broilers or fryers, breast, meat and skin, cooked, fried, flour|222 31.8 8.9 1.6|serving (0.5 breast, bone removed)=98|
sr_05092|05092|r|Chicken, broilers or fryers, thigh, meat and skin, cooked, fried, batter|277 21.6 16.5 9.1|thigh, bone removed=86|
sr_05718|05718|r|Turkey, breast, from whole bird, meat only, with added solution, roasted|127 27 2.1 0|serving (3 oz)=85;breast=1654|
sr_06234|06234|r|PREGO Pasta, Heart Smart- Ricotta Parmesan Italian Sauce, ready-to-serve|72 2.4 2 10.4|serving=125|
sr_06350|06350|r|CAMPBELL'S Red and White, DOUBLE NOODLE in Chicken Broth Soup, condensed|87 2.4 1.6 15.9|serving=126|
sr_06444|06444|r|Soup, mushroom with beef stock, canned, prepared with equal volume water|35 1.3 1.7 3.8|cup=244;can, , prepared=593|
sr_08145|08145|r|Cereals, whole wheat hot natural cereal, cooked with water, without salt|62 2 0.4 13.7|cup=242;serving (0.75 cup)=182|
sr_08189|08189|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S Low Fat Granola without Raisins|389 8.7 5.7 80.9|serving (0.5 cup)=49|
sr_08249|08249|r|Cereals, QUAKER, QUAKER MultiGrain Oatmeal, prepared with water, no salt|61 2.1 0.5 13.5||
sr_08277|08277|r|Cereals ready-to-eat, GENERAL MILLS, NATURE VALLEY LOW FAT FRUIT GRANOLA|381 7.9 4.7 79.4|serving (0.667 cup)=55|
sr_08453|08453|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SPECIAL K Chocolatey Strawberry|368 6.9 3.9 83.3|serving (0.75 Cup)=29|
sr_08511|08511|r|Cereals, MALT-O-MEAL, original, plain, prepared with water, without salt|48 1.7 0.1 10.1|serving=268|
sr_08668|08668|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE, Nutty Clusters & Almonds|348 7.9 6.8 79.5|cup=55|
sr_08682|08682|r|Cereals ready-to-eat, GENERAL MILLS, Multi Grain CHEERIOS, Peanut Butter|390 6.8 6.2 82|serving (0.75 cup)=28|
sr_09444|09444|r|Juice, apple, grape and pear blend, with added ascorbic acid and calcium|52 0.2 0.1 13|cup=250|
sr_10019|10019|r|Pork, fresh, leg (ham), shank half, separable lean only, cooked, roasted|175 28.7 5.8 0|serving (3 oz)=85|
sr_10225|10225|r|Pork, fresh, loin, top loin (roasts), boneless, separable lean only, raw|132 22.4 4.1 0|serving (3 oz)=85|
sr_10899|10899|r|Pork, cured, ham, slice, bone-in, separable lean only, heated, pan-broil|148 27.2 4.1 0.7|serving=85;slice=366|
sr_10929|10929|r|Pork, cured, ham, rump, bone-in, separable lean and fat, heated, roasted|177 24 8.9 0.6|serving=85|
sr_10959|10959|r|Pork, Shoulder breast, boneless, separable lean and fat, cooked, broiled|162 28.5 4.5 0|serving (3 oz)=85;piece=373|
sr_11385|11385|r|Potatoes, au gratin, dry mix, prepared with water, whole milk and butter|93 2.3 4.1 12.8||
sr_11387|11387|r|Potatoes, scalloped, dry mix, prepared with water, whole milk and butter|93 2.1 4.3 12.8|cup=245|
sr_11577|11577|r|Turnip greens and turnips, frozen, cooked, boiled, drained, without salt|35 3 0.4 4.9|cup=163|
sr_11720|11720|r|Beans, pinto, immature seeds, frozen, cooked, boiled, drained, with salt|162 9.3 0.5 30.9||
sr_11721|11721|r|Beans, pinto, mature seeds, sprouted, cooked, boiled, drained, with salt|20 1.9 0.3 3.5||
sr_11795|11795|r|Leeks, (bulb and lower leaf-portion), cooked, boiled, drained, with salt|31 0.8 0.2 7.6|leek=124;serving (0.25 cup, chopped)=26|
sr_11895|11895|r|Waxgourd, (chinese preserving melon), cooked, boiled, drained, with salt|11 0.4 0.2 2.5|cup, cubes=175|
sr_11936|11936|r|Mushrooms, brown, italian, or crimini, exposed to ultraviolet light, raw|22 2.5 0.1 4.3|cup, whole=87;cup, sliced=72|
sr_11948|11948|r|Pickles, cucumber, sweet, low sodium (includes bread and butter pickles)|122 0.4 0.3 33.7|slice=6;medium=35|
sr_12176|12176|r|Nuts, coconut milk, frozen (liquid expressed from grated meat and water)|202 1.6 20.8 5.6|cup=240;tablespoon=15|
sr_14173|14173|r|Beverages, coffee, ready to drink, vanilla, light, milk based, sweetened|36 2.1 1.1 4.3|cup=237|
sr_14237|14237|r|Beverages, coffee substitute, cereal grain beverage, prepared with water|6 0.1 0 1.3|cup=241;serving=180|
sr_14318|14318|r|Beverages, Malted drink mix, chocolate, powder, prepared with whole milk|85 3.4 3.3 11.2|cup=265|
sr_14434|14434|r|Beverages, The COCA-COLA company, DASANI, water, bottled, non-carbonated|0 0 0 0|cup=237;bottle=500|
sr_16222|16222|r|Soymilk (all flavors), unsweetened, with added calcium, vitamins A and D|33 2.9 1.6 1.7|cup=243|
sr_17335|17335|r|Game meat, bison, ribeye, separable lean only, 1" steak, cooked, broiled|177 29.5 5.7 0|serving=85|
sr_17402|17402|r|Lamb, New Zealand, imported, flap, boneless, separable lean and fat, raw|337 16.2 30.1 0.3|serving (4 oz)=113|
sr_17410|17410|r|Lamb, New Zealand, imported, loin, boneless, separable lean and fat, raw|122 21.4 4 0|serving (4 oz)=113|
sr_19802|19802|r|Snacks, corn-based, extruded, puffs or twists, cheese-flavor, unenriched|558 5.8 35.8 54.1|serving (1 oz)=28;bag=227|
sr_20652|20652|r|Pasta, whole grain, 51% whole wheat, remaining enriched semolina, cooked|156 5.7 1.5 30.9|cup, spaghetti not packed=116;cup, spaghetti packed=151|
sr_20655|20655|r|Pasta, gluten-free, corn flour and quinoa flour, cooked, ANCIENT HARVEST|152 3.2 2.1 31.1|cup, spaghetti packed=166;cup, not packed=132|
sr_21094|21094|r|Fast foods, cheeseburger, double, regular patty and bun, with condiments|282 16.2 16.2 18|sandwich=155|
sr_21434|21434|r|KFC, Fried Chicken, ORIGINAL RECIPE, Breast, meat and skin with breading|231 21.9 13.1 6.3|breast, with skin=212;breast, without skin=152|
sr_21439|21439|r|KFC, Fried Chicken, EXTRA CRISPY, Drumstick, meat and skin with breading|274 20.6 17.7 8|drumstick, with skin=81;drumstick, without skin=57|
sr_21446|21446|r|POPEYES, Fried Chicken, Mild, Wing, meat only, skin and breading removed|212 28.9 9.4 2.9|wing, without skin, bone and breading=16|
sr_22943|22943|r|SUPPER BAKES MEAL KITS, Cheesy Chicken with pasta (chicken not included)|198 7.1 4.7 31.8|serving (0.167 box)=85|
sr_22945|22945|r|SUPPER BAKES MEAL KITS, Garlic Chicken with pasta (chicken not included)|220 9.8 1 42.9|serving (0.167 box)=103|
sr_23299|23299|r|Beef, Australian, imported, Wagyu, seam fat, Aust. marble score 4/5, raw|594 6 63.3 0|serving (1 oz)=28|
sr_23401|23401|r|Beef, New Zealand, imported, brisket navel end, separable lean only, raw|194 19.7 12.8 0|serving (4 oz)=114|
sr_23403|23403|r|Beef, New Zealand, imported, brisket point end, separable lean only, raw|125 20.9 4.6 0|serving (4 oz)=114|
sr_23410|23410|r|Beef, New Zealand, imported, flank, separable lean only, cooked, braised|194 30.8 7.9 0|serving (3 oz)=85|
sr_23453|23453|r|Beef, New Zealand, imported, chuck eye roll, separable lean and fat, raw|181 19.4 11.5 0|serving (4 oz)=114|
sr_23491|23491|r|Beef composite, separable lean only, trimmed to 1/8" fat, choice, cooked|203 28.7 9.2 0|serving (3 oz)=85|
sr_27021|27021|r|CAMPBELL'S Homestyle HEALTHY REQUEST Chicken with Whole Grain Pasta Soup|40 3.8 0.8 4.3|cup=246;can=499|
sr_28098|28098|r|KEEBLER, FUDGE SHOPPE, Magic Middles Fudge Filled Cookies, Peanut Butter|514 6.9 28.4 59.2|serving (2 cookies)=30|
sr_28338|28338|r|Bread, gluten-free, white, made with tapioca starch and brown rice flour|298 5.4 8 51.2|slice=28|
sr_32026|32026|r|Turnover, chicken- or turkey-, and vegetable-filled, reduced fat, frozen|168 7.9 5.5 21.7|piece, turnover=127|
sr_01231|01231|r|Yogurt, vanilla flavor, lowfat milk, sweetened with low calorie sweetener|86 4.9 1.3 13.8|container=170|
sr_04548|04548|r|Shortening cake mix, soybean (hydrogenated) and cottonseed (hydrogenated)|884 0 100 0|tablespoon=13;cup=205|
sr_04666|04666|r|Shortening, industrial, soy (partially hydrogenated ) and corn for frying|884 0 100 0|tablespoon=13;cup=205|
sr_04673|04673|r|Margarine-like spread, SMART BALANCE Regular Buttery Spread with flax oil|583 0.1 64.6 0.1|tablespoon=14|
sr_05058|05058|r|Chicken, broilers or fryers, breast, meat and skin, cooked, fried, batter|260 24.8 13.2 9|serving (0.5 breast, bone removed)=140|
sr_05672|05672|r|Chicken, broilers or fryers, dark meat, thigh, meat only, cooked, braised|176 24.6 8.6 0|thigh, without skin=111;thigh, with skin=129|
sr_06146|06146|r|CAMPBELL'S Red and White, Beef with Vegetables and Barley Soup, condensed|71 4 1.2 11.9|serving=126|
sr_06221|06221|r|PREGO Pasta, Chunky Garden Mushroom Supreme Italian Sauce, ready-to-serve|69 1.5 2.3 10|serving=130|
sr_06430|06430|r|Soup, clam chowder, new england, canned, prepared with equal volume water|35 1.6 1 5.1|serving=248;cup=248|
sr_06472|06472|r|Soup, vegetable with beef broth, canned, prepared with equal volume water|33 1.2 0.8 5.4|cup=241;can, , prepared=586|
sr_08054|08054|r|Cereals ready-to-eat, QUAKER, 100% Natural Granola, Oats, Wheat and Honey|421 10.6 11.6 73.7|serving (0.5 cup)=48|
sr_08384|08384|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S MINI-WHEATS, unfrosted bite size|342 11.6 2 81|serving (30 biscuits)=55|
sr_08579|08579|r|Cereals ready-to-eat, GENERAL MILLS, 25% Less Sugar CINNAMON TOAST CRUNCH|386 5.1 9.9 78.2|bowl=28|
sr_08651|08651|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE 80 Calories, Honey Squares|248 4.8 2.6 85.2|serving (0.75 cup)=30|
sr_08662|08662|r|Cereals ready-to-eat, POST, HONEY BUNCHES OF OATS, with real strawberries|399 6.7 4.9 83.3|serving (0.75 cup)=31|
sr_09409|09409|r|Pineapple juice, canned or bottled, unsweetened, with added ascorbic acid|53 0.4 0.1 12.9|cup=250|
sr_10040|10040|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean only, raw|127 22 3.7 0|serving (3 oz)=85;chop, without refuse=178|
sr_10935|10935|r|Pork, cured, ham, shank, bone-in, separable lean and fat, heated, roasted|191 24.4 9.4 0.6|serving=85|
sr_11044|11044|r|Mung beans, mature seeds, sprouted, cooked, boiled, drained, without salt|21 2 0.1 4.2|cup=124|
sr_11170|11170|r|Corn, sweet, yellow, canned, brine pack, regular pack, solids and liquids|61 2 0.8 13.9|cup=256;can=482|
sr_11703|11703|r|Artichokes, (globe or french), frozen, cooked, boiled, drained, with salt|45 3.1 0.5 9.2|cup=168|
sr_11713|11713|r|Beans, kidney, mature seeds, sprouted, cooked, boiled, drained, with salt|33 4.8 0.6 4.7||
sr_12200|12200|r|Nuts, formulated, wheat-based, all flavors except macadamia, without salt|647 13.1 62.3 20.8|serving (1 oz)=28|
sr_13926|13926|r|Beef, tenderloin, separable lean and fat, trimmed to 1/8" fat, prime, raw|274 18.2 21.8 0|serving (1 oz)=28|
sr_14163|14163|r|Beverages, chocolate drink, milk and soy based, ready to drink, fortified|101 4.2 1.7 17.3|cup=237|
sr_15067|15067|r|Fish, pollock, Alaska, cooked, dry heat (may have been previously frozen)|111 23.5 1.2 0|fillet=60;serving (3 oz)=85|
sr_15149|15149|r|Crustaceans, shrimp, mixed species, raw (may have been previously frozen)|71 13.6 1 0.9|medium=6;small=5|
sr_16031|16031|r|Beans, kidney, california red, mature seeds, cooked, boiled, without salt|124 9.1 0.1 22.4|cup=177|
sr_16126|16126|r|Tofu, firm, prepared with calcium sulfate and magnesium chloride (nigari)|78 9 4.2 2.9|serving (0.5 cup)=126;serving (0.25 block)=81|
sr_16127|16127|r|Tofu, soft, prepared with calcium sulfate and magnesium chloride (nigari)|61 7.2 3.7 1.2|piece=120;cup=248|
sr_17096|17096|r|Veal, leg (top round), separable lean and fat, cooked, pan-fried, breaded|238 27.3 9.2 9.9|serving (3 oz)=85|
sr_17359|17359|r|Lamb, New Zealand, imported, breast, separable lean only, cooked, braised|270 28.2 17.5 0|serving (3 oz)=85|
sr_18023|18023|r|Bread, cornbread, dry mix, prepared with 2% milk, 80% margarine, and eggs|330 6.6 9.6 54.5|muffin=51;piece=60|
sr_19026|19026|r|Snacks, granola bars, soft, coated, milk chocolate coating, peanut butter|508 10.2 31.1 53.4|serving (1 oz)=28;bar=37|
sr_19333|19333|r|Pudding, lemon, dry mix, regular, prepared with sugar, egg yolk and water|109 0.7 1.1 24.2|serving (0.5 cup)=127|
sr_19822|19822|r|Snacks, trail mix, regular, with chocolate chips, unsalted nuts and seeds|484 14.2 31.9 44.9|cup=146;serving (1 oz)=28|
sr_21162|21162|r|Fast foods, submarine sandwich, bacon, lettuce, and tomato on white bread|205 10.1 6.4 26.7|serving (6 inch, sub)=148;serving (12 inch, sub)=296|
sr_21289|21289|r|LITTLE CAESARS 14" Original Round Meat and Vegetable Pizza, Regular Crust|243 12.1 11.4 23.1|slice=115;pie=1043|
sr_21445|21445|r|POPEYES, Fried Chicken, Mild, Thigh, meat only, skin and breading removed|188 24.3 9.7 0.9|thigh, thigh without skin=83;thigh, bone and skin removed=54|
sr_23090|23090|r|Beef, chuck for stew, separable lean and fat, all grades, cooked, braised|191 32.4 6.8 0|serving (3 oz)=85|
sr_25053|25053|r|Snacks, granola bar, GENERAL MILLS NATURE VALLEY, SWEET&SALTY NUT, peanut|487 9.1 22.9 61.1|bar=35|
sr_27022|27022|r|CAMPBELL'S Soup on the GO, HEALTHY REQUEST Chicken with Mini Noodles Soup|20 1 0.7 2.6|container=305|
sr_35091|35091|r|Fish, whitefish, broad, head, eyes, cheeks and soft bones (Alaska Native)|107 18.6 3.6 0||
sr_43378|43378|r|Pork, cured, bacon, cooked, broiled, pan-fried or roasted, reduced sodium|541 37 41.8 1.4|slice, cooked=8|
sr_43404|43404|r|Beverages, cranberry-apple juice drink, low calorie, with vitamin C added|19 0.1 0 4.7|cup=240|
sr_43506|43506|r|Frozen novelties, ice cream type, chocolate or caramel covered, with nuts|323 4.4 20.2 30.9|bar=54|
sr_01096|01096|r|Milk, canned, evaporated, with added vitamin D and without added vitamin A|134 6.8 7.6 10|cup=252|
sr_01240|01240|r|Ice cream cone, chocolate covered, with nuts, flavors other than chocolate|354 5.2 21.9 34.4|unit=96|
sr_01306|01306|r|Ice cream, lowfat, no sugar added, cone, added peanuts and chocolate sauce|265 5.3 9.3 40||
sr_04614|04614|r|Margarine-like, vegetable oil spread, 60% fat, stick/tub/bottle, with salt|526 0.6 59.2 0|tablespoon=14;cup=229|
sr_05681|05681|r|Chicken, dark meat, thigh, meat only, with added solution, cooked, braised|164 23 8 0|serving (3 oz)=85;thigh, without skin=132|
sr_05683|05683|r|Chicken, dark meat, thigh, meat only, with added solution, cooked, roasted|164 24.2 7.7 0|thigh, with skin=130;thigh, without skin=112|
sr_05745|05745|r|Turkey, back, from whole bird, meat and skin, with added solution, roasted|205 25.8 11.4 0|serving (3 oz)=85;back=949|
sr_06403|06403|r|CAMPBELL'S CHUNKY Soups, Grilled Sirloin Steak with Hearty Vegetables Soup|51 3.3 0.8 7.8|cup=245|
sr_06966|06966|r|Soup, chicken noodle, low sodium, canned, prepared with equal volume water|25 1.3 1 3|serving=248;cup=248|
sr_08169|08169|r|Cereals, CREAM OF WHEAT, regular (10 minute), cooked with water, with salt|50 1.5 0.2 10.7|cup=251|
sr_08695|08695|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S FROSTED MINI-WHEATS, little bites|351 9.2 1.7 83.4|Cup=56|
sr_09029|09029|r|Apricots, canned, extra heavy syrup pack, without skin, solids and liquids|96 0.6 0 24.9|cup, whole, without pits=246|
sr_09215|09215|r|Orange juice, frozen concentrate, unsweetened, diluted with 3 volume water|37 0.6 0.1 8.8|cup=249|
sr_10013|10013|r|Pork, fresh, leg (ham), rump half, separable lean and fat, cooked, roasted|209 27 10.3 0|cup, diced=135;serving (3 oz)=85|
sr_10062|10062|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, raw|155 21.6 6.9 0|serving (3 oz)=85;chop=185|
sr_10075|10075|r|Pork, fresh, shoulder, arm picnic, separable lean and fat, cooked, braised|235 24.9 14.3 0|serving (3 oz)=85|
sr_10076|10076|r|Pork, fresh, shoulder, arm picnic, separable lean and fat, cooked, roasted|317 23.5 24 0|cup, diced=135;serving (3 oz)=85|
sr_10094|10094|r|Pork, fresh, loin, center loin (chops), boneless, separable lean only, raw|123 23.8 3.1 0|serving (4 oz)=114;chop=170|
sr_10099|10099|r|Pork, fresh, variety meats and by-products, chitterlings, cooked, simmered|233 12.5 20.3 0|serving (3 oz)=85|
sr_10101|10101|r|Pork, fresh, variety meats and by-products, ears, frozen, cooked, simmered|166 16 10.8 0.2||
sr_11047|11047|r|Beans, navy, mature seeds, sprouted, cooked, boiled, drained, without salt|78 7.1 0.8 15||
sr_11192|11192|r|Cowpeas (blackeyes), immature seeds, cooked, boiled, drained, without salt|97 3.2 0.4 20.3|cup=165|
sr_11493|11493|r|Squash, winter, spaghetti, cooked, boiled, drained, or baked, without salt|27 0.7 0.3 6.5|cup=155|
sr_11502|11502|r|Succotash, (corn and limas), frozen, cooked, boiled, drained, without salt|93 4.3 0.9 20|cup=170|
sr_11710|11710|r|Balsam-pear (bitter gourd), leafy tips, cooked, boiled, drained, with salt|32 3.6 0.2 6.2|cup=58|
sr_11825|11825|r|Peppers, sweet, green, frozen, chopped, cooked, boiled, drained, with salt|16 1 0.2 3.3|cup, chopped or strips=135;tablespoon, chopped=12|
sr_11903|11903|r|Corn, sweet, white, canned, whole kernel, regular pack, solids and liquids|64 2 0.5 15.4|cup=256;can=482|
sr_13065|13065|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, choice, raw|165 21.2 8.3 0|serving (1 oz)=28;serving (4 oz)=113|
sr_13971|13971|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, select, raw|145 21.2 6.1 0|serving (3 oz)=85;steak=173|
sr_14060|14060|r|Beverages, Energy Drink with carbonated water and high fructose corn syrup|62 0.4 0 15|cup=240|
sr_14177|14177|r|Beverages, chocolate-flavor beverage mix, powder, prepared with whole milk|85 3.2 3.2 11.9|cup=266|
sr_16075|16075|r|Lima beans, thin seeded (baby), mature seeds, cooked, boiled, without salt|126 8 0.4 23.3|cup=182|
sr_16225|16225|r|Soymilk, original and vanilla, light, with added calcium, vitamins A and D|30 2.4 0.8 3.5|cup=243|
sr_16593|16593|r|MORNINGSTAR FARMS Hot and Spicy Veggie Sausage Patties, frozen, unprepared|185 21.8 7.4 8.5|patty=38|
sr_16596|16596|r|MORNINGSTAR FARMS Grillers Quarter Pound Veggie Burger, frozen, unprepared|219 22.8 10.5 8.9|burger=114|
sr_17032|17032|r|Lamb, domestic, rib, separable lean only, trimmed to 1/4" fat, choice, raw|169 20 9.2 0|serving (1 oz)=28|
sr_17086|17086|r|Lamb, New Zealand, imported, square-cut shoulder, separable lean only, raw|154 19.7 8.3 0|serving=115|
sr_17102|17102|r|Veal, leg (top round), separable lean only, cooked, pan-fried, not breaded|183 33.2 4.6 0|serving (3 oz)=85|
sr_17267|17267|r|Game meat, bison, top sirloin, separable lean only, trimmed to 0" fat, raw|113 21.4 2.4 0|serving (1 oz)=28|
sr_17348|17348|r|Game meat, deer, top round, separable lean only, 1" steak, cooked, broiled|152 31.5 1.9 0|serving=85|
sr_18167|18167|r|Cookies, chocolate sandwich, with creme filling, regular, chocolate-coated|481 3.6 26.4 66.4|serving (1 oz)=28;cookie=17|
sr_18417|18417|r|Coffeecake, cinnamon with crumb topping, commercially prepared, unenriched|418 6.8 23.3 46.7|serving (1 oz)=28;individual, cake=57|
sr_18497|18497|r|Toaster Pastries, KELLOGG, KELLOGG'S LOW FAT POP TARTS, Frosted strawberry|363 4.2 5.4 74.4|pastry=50|
sr_19024|19024|r|Snacks, granola bars, soft, coated, milk chocolate coating, chocolate chip|466 5.8 24.9 63.8|bar=35|
sr_19146|19146|r|Baking chocolate, MARS SNACKFOOD US, M&M's Milk Chocolate Mini Baking Bits|502 4.8 23.4 68.4|serving=14|
sr_19249|19249|r|Candies, HERSHEY, REESESTICKS crispy wafers, peanut butter, milk chocolate|521 9.5 31.3 55.4|serving=42|
sr_19273|19273|r|Snacks, SUNKIST, SUNKIST Fruit Roll, strawberry, with vitamins A, C, and E|342 0.6 1 82.7|roll=21|
sr_19308|19308|r|Candies, MARS SNACKFOOD US, POP'ABLES 3 MUSKETEERS Brand Bite Size Candies|443 2.6 15.2 75.9|serving=41|
sr_19439|19439|r|Snacks, KELLOGG, KELLOGG'S Low Fat Granola Bar, Crunchy Almond/Brown Sugar|390 8 7.4 78|bar=37|
sr_20136|20136|r|Pasta, whole grain, 51% whole wheat, remaining unenriched semolina, cooked|159 5.8 1.5 31.5|cup, spaghetti not packed=116;cup, spaghetti packed=151|
sr_21114|21114|r|Fast foods, hamburger; double, large patty; with condiments and vegetables|239 15.2 11.8 17.8|sandwich=226|
sr_21156|21156|r|Fast foods, submarine sandwich, ham on white bread with lettuce and tomato|151 9.1 2.5 22.9|serving (6 inch, sub)=184;serving (12 inch, sub)=368|
sr_21442|21442|r|POPEYES, Fried Chicken, Mild, Breast, meat only, skin and breading removed|157 29 4.5 0|breast, without skin=132;breast, bone and skin removed=99|
sr_21465|21465|r|Fast Foods, Fried Chicken, Drumstick, meat only, skin and breading removed|172 26.2 7.4 0|drumstick, bone and skin removed=40;drumstick, drumstick without skin=56|
sr_21515|21515|r|MORNINGSTAR FARMS Pizza, Baja Black Bean, single serve, frozen, unprepared|235 10.6 6.9 36.9|pizza=160|
sr_23300|23300|r|Beef, Australian, imported, Wagyu, external fat, Aust. marble score 9, raw|639 5.5 68.1 1|serving (1 oz)=28|
sr_23460|23460|r|Beef, New Zealand, imported, flat, separable lean and fat, cooked, braised|252 31.9 13.8 0|serving (3 oz)=85|
sr_25005|25005|r|Formulated bar, MARS SNACKFOOD US, SNICKERS MARATHON MULTIGRAIN CRUNCH BAR|422 18.5 13.2 57.3|bar=55|
sr_25018|25018|r|Formulated bar, MARS SNACKFOOD US, COCOAVIA, Chocolate Blueberry Snack Bar|325 6.2 9.3 57.9|bar=22|
sr_28118|28118|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Mini Fudge Grahams Cookies|467 4.5 17.9 73.2|pouch=20|
sr_28119|28119|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Mini Fudge Stripes Cookies|470 4 17.8 74.3|pouch=21|
sr_28121|28121|r|KEEBLER, 100 Calorie RIGHT BITES, Sandies Shortbread Cookies, Fudge Dipped|462 4.1 20.1 72.4|package=21|
sr_31023|31023|r|Sweet Potatoes, french fried, frozen as packaged, salt added in processing|182 2.2 8.9 35.6|serving (12 fries)=51|
sr_32027|32027|r|Turnover, meat- and cheese-filled, tomato-based sauce, reduced fat, frozen|215 9.5 5.5 31.9|piece, turnover=127|
sr_32036|32036|r|JIMMY DEAN, Sausage, Egg, and Cheese Breakfast Biscuit, frozen, unprepared|328 9.3 22.9 21.1|biscuit=128;box=595|
sr_01174|01174|r|Milk, reduced fat, fluid, 2% milkfat, without added vitamin A and vitamin D|50 3.3 2 4.8|cup=246|
sr_01219|01219|r|Yogurt, fruit, lowfat, with low calorie sweetener, fortified with vitamin D|105 4.9 1.4 18.6|container=170;cup=245|
sr_04586|04586|r|Shortening, special purpose for cakes and frostings, soybean (hydrogenated)|884 0 100 0|tablespoon=13;cup=205|
sr_04678|04678|r|Oil, vegetable, Natreon canola, high stability, non trans, high oleic (70%)|884 0 100 0|tablespoon=14|
sr_05036|05036|r|Chicken, broilers or fryers, dark meat, meat and skin, cooked, fried, flour|285 27.2 16.9 4.1|serving (0.5 chicken, bone removed)=184|
sr_05068|05068|r|Chicken, broilers or fryers, drumstick, meat and skin, cooked, fried, flour|245 27 13.7 1.6|drumstick, bone removed=49|
sr_05684|05684|r|Chicken, skin (drumsticks and thighs), with added solution, cooked, braised|403 12.3 38.9 1|serving (1 oz)=28|
sr_05686|05686|r|Chicken, skin (drumsticks and thighs), with added solution, cooked, roasted|421 20.3 37.6 0.4|serving (1 oz)=28|
sr_05725|05725|r|Turkey, drumstick, from whole bird, meat only, with added solution, roasted|158 26.1 6 0|serving (3 oz)=85;drumstick=217|
sr_06256|06256|r|Soup, cream of shrimp, canned, prepared with equal volume low fat (2%) milk|61 2.8 3.2 5.6|cup=253|
sr_08631|08631|r|Cereals ready-to-eat, KELLOGG'S FROSTED MINI-WHEATS LITTLE BITES, chocolate|354 8.5 3.4 81.4|cup=56|
sr_10017|10017|r|Pork, fresh, leg (ham), shank half, separable lean and fat, cooked, roasted|232 26 13.4 0|serving (3 oz)=85|
sr_10208|10208|r|Pork, fresh, loin, country-style ribs, separable lean only, cooked, braised|247 27.7 14.3 0|serving (3 oz)=85|
sr_10224|10224|r|Pork, fresh, loin, top loin (roasts), boneless, separable lean and fat, raw|166 21.3 8.3 0|serving (3 oz)=85|
sr_10937|10937|r|Pork, cured, ham, slice, bone-in, separable lean and fat, heated, pan-broil|181 25.5 8.5 0.7|serving=85;slice=366|
sr_11049|11049|r|Beans, pinto, immature seeds, frozen, cooked, boiled, drained, without salt|162 9.3 0.5 30.9||
sr_11594|11594|r|Waxgourd, (chinese preserving melon), cooked, boiled, drained, without salt|14 0.4 0.2 3|cup, cubes=175|
sr_11654|11654|r|Beans, pinto, mature seeds, sprouted, cooked, boiled, drained, without salt|22 1.9 0.3 4.1||
sr_11749|11749|r|Cabbage, common (danish, domestic, and pointed types), freshly harvest, raw|24 1.2 0.2 5.4|serving (0.5 cup, shredded)=35;head=908|
sr_11861|11861|r|Squash, summer, zucchini, includes skin, cooked, boiled, drained, with salt|15 1.1 0.4 2.7|serving (0.5 cup, slices)=90;serving (0.5 cup, mashed)=120|
sr_11904|11904|r|Corn, sweet, white, canned, whole kernel, no salt added, solids and liquids|64 2 0.5 15.4|cup=256;can=482|
sr_11912|11912|r|Corn, sweet, white, frozen, kernels cut off cob, boiled, drained, with salt|80 2.8 0.4 19.6|cup=165|
sr_14174|14174|r|Beverages, Lemonade fruit juice drink light, fortified with vitamin E and C|21 0 0 5|cup=240|
sr_14351|14351|r|Beverages, Strawberry-flavor beverage mix, powder, prepared with whole milk|88 3 3.1 12.3|cup=266|
sr_14406|14406|r|Beverages, fruit punch juice drink, frozen concentrate, prepared with water|42 0.1 0.2 11.4|cup=234|
sr_14408|14408|r|Beverages, orange-flavor drink, breakfast type, powder, prepared with water|49 0 0 12.7|cup=271|
sr_16064|16064|r|Cowpeas, common (blackeyes, crowder, southern), mature seeds, canned, plain|77 4.7 0.6 13.6|cup=240|
sr_17026|17026|r|Lamb, domestic, loin, separable lean only, trimmed to 1/4" fat, choice, raw|143 20.9 5.9 0|serving (1 oz)=28|
sr_17120|17120|r|Veal, shoulder, whole (arm and blade), separable lean only, cooked, braised|199 33.7 6.1 0|serving (3 oz)=85|
sr_17121|17121|r|Veal, shoulder, whole (arm and blade), separable lean only, cooked, roasted|170 25.8 6.6 0|serving (3 oz)=85|
sr_17273|17273|r|Veal, breast, plate half, boneless, separable lean and fat, cooked, braised|282 25.9 19 0|serving (3 oz)=85|
sr_17274|17274|r|Veal, breast, point half, boneless, separable lean and fat, cooked, braised|248 28.2 14.2 0|serving (3 oz)=85|
sr_17336|17336|r|Game meat, bison, top round, separable lean only, 1" steak, cooked, broiled|174 30.2 5 0|serving=85;steak=180|
sr_19046|19046|r|Snacks, potato chips, made from dried potatoes, sour-cream and onion-flavor|547 6.6 37 51.3|serving (1 oz)=28;can=198|
sr_19252|19252|r|Candies, REESE'S, FAST BREAK, milk chocolate peanut butter and soft nougats|474 8.7 23.4 61.6|serving (2 oz)=56|
sr_19445|19445|r|Snacks, potato chips, made from dried potatoes, fat-free, made with olestra|253 5.1 0.9 56|serving (1 oz)=28|
sr_19704|19704|r|Gelatin desserts, dry mix, reduced calorie, with aspartame, no added sodium|345 55.3 0 33.3|tablespoon=9;package=10|
sr_21435|21435|r|KFC, Fried Chicken, ORIGINAL RECIPE, Drumstick, meat and skin with breading|239 22.3 14.2 5.4|drumstick, with skin=75;drumstick, without skin=57|
sr_22120|22120|r|MORNINGSTAR FARMS Grillers Burger Style Recipe Crumbles, frozen, unprepared|135 18.5 4.3 8.3|serving (0.5 cup)=50|
sr_22947|22947|r|SUPPER BAKES MEAL KITS, Lemon Chicken with herb rice (chicken not included)|210 4.3 1.1 45.7|serving=94|
sr_23449|23449|r|Beef, New Zealand, imported, brisket navel end, separable lean and fat, raw|345 15.8 31.3 0|serving (4 oz)=114|
sr_23451|23451|r|Beef, New Zealand, imported, brisket point end, separable lean and fat, raw|163 20.1 9.2 0|serving (4 oz)=114|
sr_23458|23458|r|Beef, New Zealand, imported, flank, separable lean and fat, cooked, braised|208 30.1 9.7 0|serving (3 oz)=85|
sr_23656|23656|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, all grades, raw|141 21.6 5.5 0|serving (3 oz)=85;steak=188|
sr_04692|04692|r|Margarine, regular, 80% fat, composite, tub, with salt, with added vitamin D|713 0.2 80.2 0.8|tablespoon=14|
sr_05031|05031|r|Chicken, broilers or fryers, light meat, meat and skin, cooked, fried, flour|246 30.5 12.1 1.8|serving (0.5 chicken, bone removed)=130|
sr_05035|05035|r|Chicken, broilers or fryers, dark meat, meat and skin, cooked, fried, batter|298 21.9 18.6 9.4|serving (3 oz)=85|
sr_05067|05067|r|Chicken, broilers or fryers, drumstick, meat and skin, cooked, fried, batter|268 22 15.8 8.3|drumstick, bone removed=72|
sr_05320|05320|r|Chicken, wing, frozen, glazed, barbecue flavored, heated (conventional oven)|242 22.2 14.9 3.4|serving=96|
sr_06244|06244|r|CAMPBELL'S CHUNKY Microwavable Bowls, Classic Chicken Noodle, ready-to-serve|45 2.5 1.2 5.7|serving=245|
sr_08538|08538|r|Cereals ready-to-eat, KASHI, HEART TO HEART, Oat Flakes & Blueberry Clusters|376 10.4 3.8 80.3|cup=55|
sr_08710|08710|r|Cereals ready-to-eat, KELLOGG'S, SPECIAL K gluten free, touch of brown sugar|369 6.1 2.5 86.5|Cup=49|
sr_09213|09213|r|Orange juice, frozen concentrate, unsweetened, undiluted, with added calcium|147 2.4 0.3 33.9|cup=262|
sr_09522|09522|r|Cranberry juice blend, 100% juice, bottled, with added vitamin C and calcium|45 0.3 0.1 10.9|cup=237|
sr_10036|10036|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean and fat, raw|170 20.7 9 0|serving (3 oz)=85;chop, without refuse=199|
sr_10956|10956|r|Pork, loin, leg cap steak, boneless, separable lean and fat, cooked, broiled|158 27.6 4.4 0|serving (3 oz)=85;piece=194|
sr_11010|11010|r|Artichokes, (globe or french), frozen, cooked, boiled, drained, without salt|45 3.1 0.5 9.2|cup=168|
sr_11030|11030|r|Beans, kidney, mature seeds, sprouted, cooked, boiled, drained, without salt|33 4.8 0.6 4.7||
sr_11329|11329|r|Peppers, hot chili, green, canned, pods, excluding seeds, solids and liquids|21 0.9 0.1 5.1|pepper=73;serving (0.5 cup, chopped or diced)=68|
sr_11716|11716|r|Lima beans, immature seeds, frozen, baby, cooked, boiled, drained, with salt|105 6.7 0.3 19.5|cup=180|
sr_13227|13227|r|Beef, shank crosscuts, separable lean only, trimmed to 1/4" fat, choice, raw|128 21.8 3.9 0|serving (1 oz)=28|
sr_14149|14149|r|Beverages, carbonated, reduced sugar, cola, contains caffeine and sweeteners|20 0 0 5.2|cup=237;can=355|
sr_14195|14195|r|Beverages, Cocoa mix, NESTLE, Hot Cocoa Mix Rich Chocolate With Marshmallows|400 2.8 15 75|serving=20|
sr_14263|14263|r|Beverages, citrus fruit juice drink, frozen concentrate, prepared with water|46 0.3 0 11.4|cup=248;serving=248|
sr_14627|14627|r|Beverages, Energy Drink, Monster, fortified with vitamins C, B2, B3, B6, B12|47 0.5 0 11.3|serving=240|
sr_17269|17269|r|Game meat, bison, shoulder clod, separable lean only, trimmed to 0" fat, raw|109 21.1 2.1 0|serving (1 oz)=28|
sr_17333|17333|r|Game meat, bison, chuck, shoulder clod, separable lean only, cooked, braised|193 33.8 5.4 0|serving=85|
sr_17378|17378|r|Lamb, New Zealand, imported, tongue - swiss cut, cooked, soaked and simmered|272 17.5 22 0.9|serving (3 oz)=85|
sr_17397|17397|r|Lamb, New Zealand, imported, rack - fully frenched, separable lean only, raw|147 20.6 7.1 0|serving (4 oz)=113|
sr_18479|18479|r|Toaster Pastries, KELLOGG, KELLOGG'S POP TARTS, Frosted brown sugar cinnamon|417 4.6 13.8 69|pastry=50|
sr_19405|19405|r|Snacks, granola bars, soft, uncoated, chocolate chip, graham and marshmallow|427 6.1 15.5 70.8|bar=28|
sr_19702|19702|r|Gelatin desserts, dry mix, with added ascorbic acid, sodium-citrate and salt|381 7.8 0 90.5|package=85;portion, amount to make=21|
sr_21109|21109|r|Fast foods, hamburger; single, regular patty; with condiments and vegetables|254 11.7 12.3 24.8|item=110|
sr_21433|21433|r|KFC, Fried Chicken, EXTRA CRISPY, Wing, meat only, skin and breading removed|236 28.7 12.1 3|wing, without skin=44;wing, bone and skin removed=29|
sr_21600|21600|r|School Lunch, pizza, cheese topping, thin crust, whole grain, frozen, cooked|247 12.7 7.9 31.3|piece=130|
sr_23298|23298|r|Beef, Australian, imported, Wagyu, external fat, Aust. marble score 4/5, raw|596 6.5 63.3 0|serving (1 oz)=28|
sr_23416|23416|r|Beef, New Zealand, imported, hind shin, separable lean only, cooked, braised|167 31.2 4.6 0|serving (3 oz)=85|
sr_28180|28180|r|KELLOGG'S, POP-TARTS, Ice Cream Shoppe Frosted Rainbow Chip Toaster Pastries|400 4 11.2 70.8|pastry=50|
sr_42309|42309|r|Margarine-like, vegetable oil-butter spread, reduced calorie, tub, with salt|450 1 50 1|tablespoon=14|
sr_43260|43260|r|Beverage, instant breakfast powder, chocolate, sugar-free, not reconstituted|358 35.8 5.1 41|tablespoon=6;envelope=20|
sr_01102|01102|r|Milk, chocolate, fluid, commercial, whole, with added vitamin A and vitamin D|83 3.2 3.4 10.3|cup=250|
sr_01151|01151|r|Milk, nonfat, fluid, without added vitamin A and vitamin D (fat free or skim)|34 3.4 0.1 5|cup=245|
sr_01216|01216|r|Yogurt, fruit, low fat, 9 grams protein per 8 ounce, fortified with vitamin D|99 4 1.2 18.6|container=170|
sr_04620|04620|r|Margarine-like, vegetable oil spread, 60% fat, stick/tub/bottle, without salt|533 0.2 59.8 0.9|tablespoon=14|
sr_05030|05030|r|Chicken, broilers or fryers, light meat, meat and skin, cooked, fried, batter|277 23.6 15.4 9.5|serving (0.5 chicken, bone removed)=188|
sr_05073|05073|r|Chicken, broilers or fryers, dark meat, drumstick, meat only, cooked, roasted|155 24.2 5.7 0|drumstick, without skin=96;drumstick, with skin=105|
sr_05671|05671|r|Chicken, broilers or fryers, dark meat, drumstick, meat only, cooked, braised|149 23.9 6 0|drumstick, without skin=95;drumstick, with skin=105|
sr_05677|05677|r|Chicken, broilers or fryers, dark meat, thigh, meat and skin, cooked, braised|229 22.6 15.4 0|thigh, without skin=111;thigh, with skin=129|
sr_05709|05709|r|Turkey, retail parts, breast, meat only, with added solution, cooked, roasted|130 27.9 2.1 0|serving (3 oz)=85;breast=852|
sr_06192|06192|r|Split pea soup, canned, reduced sodium, prepared with water or ready-to serve|71 3.9 0.9 11.8|cup=253|
sr_06967|06967|r|Soup, vegetable soup, condensed, low sodium, prepared with equal volume water|33 1.1 0.5 6.1|cup=253|
sr_08103|08103|r|Cereals, CREAM OF WHEAT, regular (10 minute), cooked with water, without salt|50 1.4 0.2 10.5|cup=251;tablespoon=16|
sr_08669|08669|r|Cereals ready-to-eat, GENERAL MILLS, FIBER ONE 80 Calories, Chocolate Squares|253 3.3 2.9 84|serving (0.75 cup)=30|
sr_09275|09275|r|Pineapple juice, frozen concentrate, unsweetened, diluted with 3 volume water|51 0.4 0 12.7|cup=250|
sr_10032|10032|r|Pork, fresh, loin, blade (chops or roasts), bone-in, separable lean only, raw|143 21.2 5.8 0|serving (3 oz)=85;chop=263|
sr_10164|10164|r|Pork, fresh, loin, center loin (chops), boneless, separable lean and fat, raw|201 21.1 13 0|serving (3 oz)=85;chop=170|
sr_10866|10866|r|Pork, cured, ham -- water added, rump, bone-in, separable lean only, unheated|95 15.4 3.5 0.7|serving (3 oz)=85|
sr_11023|11023|r|Balsam-pear (bitter gourd), leafy tips, cooked, boiled, drained, without salt|34 3.6 0.2 6.7|cup=58|
sr_11774|11774|r|Corn, sweet, yellow, frozen, kernels, cut off cob, boiled, drained, with salt|79 2.6 0.7 18.7|cup=165|
sr_14025|14025|r|Alcoholic beverage, whiskey sour, prepared with water, whiskey and powder mix|164 0.1 0 15.9|cup=235;packet, prepared=103|
sr_14191|14191|r|Beverages, tea, green, ready-to-drink, citrus, diet, fortified with vitamin C|1 0 0 0.3|cup=265|
sr_14637|14637|r|Water, with corn syrup and/or sugar and low calorie sweetener, fruit flavored|18 0 0 4.5|pouch=200|
sr_16335|16335|r|Beans, kidney, red, mature seeds, canned, drained solids, rinsed in tap water|121 8.1 0.9 20.8|cup, cup rinsed solids=158|
sr_16603|16603|r|MORNINGSTAR FARMS Breakfast Biscuit Sausage, Egg & Cheese, frozen, unprepared|257 9.3 8.1 37.5|biscuit=105|
sr_17029|17029|r|Lamb, domestic, rib, separable lean and fat, trimmed to 1/4" fat, choice, raw|372 14.5 34.4 0|serving (1 oz)=28|
sr_17071|17071|r|Lamb, New Zealand, imported, fore-shank, separable lean only, cooked, braised|209 33.3 8.4 0|serving=85|
sr_17082|17082|r|Lamb, New Zealand, imported, rack - partly frenched, separable lean only, raw|160 20.7 8.6 0|serving=115|
sr_17084|17084|r|Lamb, New Zealand, imported, square-cut shoulder, separable lean and fat, raw|272 16.2 22.9 0.2|serving=115|
sr_17097|17097|r|Veal, leg (top round), separable lean and fat, cooked, pan-fried, not breaded|211 31.8 8.4 0|serving (3 oz)=85|
sr_17141|17141|r|Veal, cubed for stew (leg and shoulder), separable lean only, cooked, braised|188 34.9 4.3 0|serving (3 oz)=85|
sr_17239|17239|r|Lamb, domestic, rib, separable lean and fat, trimmed to 1/8" fat, choice, raw|342 15.3 30.7 0|serving (1 oz)=28|
sr_17390|17390|r|Lamb, New Zealand, imported, hind-shank, separable lean only, cooked, braised|196 32.5 7.4 0|serving (3 oz)=85|
sr_17393|17393|r|Lamb, New Zealand, imported, neck chops, separable lean only, cooked, braised|264 31.4 15.4 0|serving (3 oz)=85|
sr_18140|18140|r|Cake, yellow, commercially prepared, with chocolate frosting, in-store bakery|379 3.2 17.8 55.4|piece=144;cake=1729|
sr_21098|21098|r|Fast foods, cheeseburger; single, large patty; with condiments and vegetables|206 11.6 10.4 16.8|sandwich=233|
sr_21100|21100|r|Fast foods, cheeseburger; double, large patty, with condiments and vegetables|273 14.7 16.9 15.4|sandwich=258|
sr_21432|21432|r|KFC, Fried Chicken, EXTRA CRISPY, Thigh, meat only, skin and breading removed|179 22.4 10 0|thigh, without skin=91;thigh, bone and skin removed=72|
sr_21443|21443|r|POPEYES, Fried Chicken, Mild, Drumstick, meat only, skin and breading removed|170 26.5 7.1 0|drumstick, bone and skin removed=44;drumstick, without skin=59|
sr_21601|21601|r|School Lunch, pizza, cheese topping, thick crust, whole grain, frozen, cooked|254 14.6 9.3 28.1|slice, per=124|
sr_21604|21604|r|School Lunch, pizza, sausage topping, thin crust, whole grain, frozen, cooked|250 12.6 7.8 32.2|piece=133|
sr_25006|25006|r|Formulated bar, MARS SNACKFOOD US, SNICKERS MARATHON Double Chocolate Nut Bar|343 22.4 9 52.5|bar=55|
sr_28341|28341|r|Rolls, gluten-free, white, made with rice flour, rice starch, and corn starch|239 3.3 2.7 50.5|roll=78|
sr_01217|01217|r|Yogurt, fruit, low fat, 10 grams protein per 8 ounce, fortified with vitamin D|102 4.4 1.1 19.1|container=170;cup=245|
sr_01235|01235|r|Yogurt, frozen, flavors not chocolate, nonfat milk, with low-calorie sweetener|104 4.4 0.8 19.7|serving (0.5 cup)=68|
sr_04659|04659|r|Oil, industrial, coconut, confection fat, typical basis for ice cream coatings|884 0 100 0|tablespoon=14;cup=218|
sr_04691|04691|r|Margarine, regular, 80% fat, composite, stick, with salt, with added vitamin D|717 0.2 80.7 0.7|tablespoon=14;cup=227|
sr_05344|05344|r|Chicken, broilers or fryers, skin only, cooked, rotisserie, original seasoning|406 17.7 37.2 0.1|serving (1 oz)=28|
sr_05679|05679|r|Chicken, dark meat, drumstick, meat only, with added solution, cooked, roasted|146 25.3 5 0|drumstick, without skin=91;drumstick, with skin=129|
sr_05680|05680|r|Chicken, dark meat, drumstick, meat only, with added solution, cooked, braised|149 23 6.3 0|drumstick, without skin=95;drumstick, with skin=106|
sr_05690|05690|r|Chicken, dark meat, thigh, meat and skin, with added solution, cooked, braised|215 20.7 14.6 0.2|serving (3 oz)=85;thigh, without skin=132|
sr_05692|05692|r|Chicken, dark meat, thigh, meat and skin, with added solution, cooked, roasted|214 23.5 13.8 0.1|thigh, with skin=130;thigh, without skin=112|
sr_05697|05697|r|Turkey from whole, light meat, meat only, with added solution, cooked, roasted|127 27 2.1 0|serving (3 oz)=85|
sr_06250|06250|r|CAMPBELL'S CHUNKY Microwavable Bowls, New England Clam Chowder, ready-to-serve|82 2.5 4.9 6.9|serving=245|
sr_08133|08133|r|Cereals, oats, instant, fortified, with raisins and spice, prepared with water|88 2 1 17.9|cup=240;tablespoon=15|
sr_08240|08240|r|Cereals, Oat Bran, QUAKER, QUAKER/MOTHER'S Oat Bran, prepared with water, salt|43 2 1 7.5||
sr_08617|08617|r|Cereals ready-to-eat, KELLOGG's FROSTED MINI-WHEATS Bite Size Blueberry Muffin|352 8.6 1.6 84.8|serving (25 biscuits)=55|
sr_10084|10084|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean only, raw|132 18.7 5.7 0|serving (3 oz)=85;steak, without refuse=258|
sr_10205|10205|r|Pork, fresh, loin, country-style ribs, separable lean and fat, cooked, braised|273 26.5 17.7 0|rib, without refuse=86;serving (3 oz)=85|
sr_10885|10885|r|Pork, cured, ham -- water added, shank, bone-in, separable lean only, unheated|91 18.7 1.9 0.7|serving (3 oz)=85|
sr_10886|10886|r|Pork, cured, ham -- water added, slice, bone-in, separable lean only, unheated|95 17.4 2.3 1.2|serving (3 oz)=85|
sr_10962|10962|r|Pork, Leg sirloin tip roast, boneless, separable lean and fat, cooked, braised|156 31.1 2.6 0|serving (3 oz)=85;piece=609|
sr_10982|10982|r|Pork, fresh, loin, blade (chops or roasts), boneless, separable lean only, raw|123 21.4 3.8 0.8|serving (3 oz)=85;chop=176|
sr_10988|10988|r|Pork, fresh, blade, (chops), boneless, separable lean and fat, cooked, broiled|202 24.7 11.1 0.8|chop=131|
sr_11858|11858|r|Squash, summer, crookneck and straightneck, cooked, boiled, drained, with salt|19 1 0.4 3.8|cup, slices=180|
sr_11911|11911|r|Corn, sweet, white, frozen, kernels cut off cob, boiled, drained, without salt|80 2.8 0.4 19.6|cup=165|
sr_11915|11915|r|Corn, sweet, white, frozen, kernels on cob, cooked, boiled, drained, with salt|94 3.1 0.7 22.3|cup, kernels=165|
sr_13911|13911|r|Beef, loin, top loin, separable lean and fat, trimmed to 1/8" fat, choice, raw|237 19.3 17.1 0|serving (3 oz)=85;steak=301|
sr_13913|13913|r|Beef, loin, top loin, separable lean and fat, trimmed to 1/8" fat, select, raw|224 20.6 15 0|serving (3 oz)=85|
sr_13970|13970|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, all grades, raw|155 21.2 7.2 0|serving (3 oz)=85;steak=188|
sr_16065|16065|r|Cowpeas, common (blackeyes, crowder, southern), mature seeds, canned with pork|83 2.7 1.6 16.5|cup=240|
sr_16587|16587|r|MORNINGSTAR FARMS Breakfast Sausage Patties Maple Flavored, frozen, unprepared|222 26.3 7.2 13.6||
sr_17023|17023|r|Lamb, domestic, loin, separable lean and fat, trimmed to 1/4" fat, choice, raw|310 16.3 26.6 0|serving (1 oz)=28|
sr_17074|17074|r|Lamb, New Zealand, imported, leg chop/steak, bone-in, separable lean only, raw|126 21.1 4.6 0|serving=115|
sr_17117|17117|r|Veal, shoulder, whole (arm and blade), separable lean and fat, cooked, braised|228 32.1 10.1 0|serving (3 oz)=85|
sr_17118|17118|r|Veal, shoulder, whole (arm and blade), separable lean and fat, cooked, roasted|184 25.3 8.4 0|serving (3 oz)=85|
sr_17236|17236|r|Lamb, domestic, loin, separable lean and fat, trimmed to 1/8" fat, choice, raw|279 17.2 22.8 0|serving (1 oz)=28|
sr_17332|17332|r|Game meat , bison, top sirloin, separable lean only, 1" steak, cooked, broiled|171 28.1 5.7 0|serving=85|
sr_21430|21430|r|KFC, Fried Chicken, EXTRA CRISPY, Breast, meat only, skin and breading removed|153 27.3 4.8 0.3|breast, without skin=140;breast, bone and skin removed=121|
sr_21605|21605|r|School Lunch, pizza, sausage topping, thick crust, whole grain, frozen, cooked|257 13.3 9.1 30.6|slice, per=129|
sr_23583|23583|r|Beef, tenderloin, steak, separable lean only, trimmed to 1/8" fat, select, raw|148 22.1 5.9 0|serving (1 oz)=28|
sr_23624|23624|r|Beef, tenderloin, steak, separable lean only, trimmed to 1/8" fat, choice, raw|158 22.2 7.1 0|serving (1 oz)=28|
sr_27017|27017|r|CAMPBELL'S Homestyle Microwaveable Bowls, HEALTHY REQUEST Italian Wedding Soup|41 2.5 1 5.3|cup=245|
sr_28120|28120|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Mini Mints Grasshopper Cookies|456 5.2 15.4 75|pouch=21|
sr_28339|28339|r|Bread, gluten-free, whole grain, made with tapioca starch and brown rice flour|309 7.3 9.3 49.1|slice=25|
sr_28343|28343|r|Rolls, gluten-free, whole grain, made with tapioca starch and brown rice flour|329 11.8 11.6 44.3|roll=44|
sr_32022|32022|r|KASHI Three Cheese Ravioli with Mediterranean Tomato Sauce, frozen, unprepared|131 5.5 4.2 19.7|serving (0.5 package)=241|
sr_42055|42055|r|Beverages, fruit-flavored drink, dry powdered mix, low calorie, with aspartame|218 0.5 0 87.4|teaspoon=8|
sr_44048|44048|r|Cheese food, pasteurized process, American, imitation, without added vitamin D|257 4.1 19.5 16.2|serving (1 oz)=28|
sr_04560|04560|r|Shortening frying (heavy duty), soybean (hydrogenated), linoleic (less than 1%)|884 0 100 0|tablespoon=13;cup=205|
sr_06190|06190|r|Soup, bean & ham, canned, reduced sodium, prepared with water or ready-to-serve|81 4.2 1 13.7|cup=245|
sr_08129|08129|r|Cereals, oats, instant, fortified, with cinnamon and spice, prepared with water|96 2.4 1.2 19|cup=240;tablespoon=15|
sr_08711|08711|r|Cereals ready-to-eat, KELLOGG'S, SPECIAL K protein, cinnamon brown sugar crunch|356 22.3 2.6 69.8|serving (0.75 Cup)=31|
sr_10033|10033|r|Pork, fresh, loin, blade (chops), bone-in, separable lean only, cooked, braised|222 28 11.3 0|serving (3 oz)=85;chop=206|
sr_10034|10034|r|Pork, fresh, loin, blade (chops), bone-in, separable lean only, cooked, broiled|193 25 9.6 0|serving (3 oz)=85;chop=219|
sr_10056|10056|r|Pork, fresh, loin, sirloin (chops or roasts), bone-in, separable lean only, raw|129 21.7 4 0|serving (3 oz)=85|
sr_10880|10880|r|Pork, cured, ham -- water added, whole, boneless, separable lean only, unheated|110 17.3 4 1.5|serving (3 oz)=85|
sr_10951|10951|r|Pork, fresh, loin, tenderloin, separable lean and fat, with added solution, raw|114 20.2 3.1 0|serving (3 oz)=85|
sr_11040|11040|r|Lima beans, immature seeds, frozen, baby, cooked, boiled, drained, without salt|105 6.7 0.3 19.5|cup=180|
sr_11179|11179|r|Corn, sweet, yellow, frozen, kernels cut off cob, boiled, drained, without salt|81 2.6 0.7 19.3|cup=165|
sr_11402|11402|r|Potatoes, french fried, all types, salt added in processing, frozen, unprepared|147 2.2 4.7 24.8|serving (10 strip)=89;package=255|
sr_11499|11499|r|Succotash, (corn and limas), canned, with whole kernel corn, solids and liquids|63 2.6 0.5 14|cup=255|
sr_11775|11775|r|Corn, sweet, yellow, frozen, kernels on cob, cooked, boiled, drained, with salt|94 3.1 0.7 22.3|cup, kernels=165|
sr_11778|11778|r|Cowpeas (blackeyes), immature seeds, frozen, cooked, boiled, drained, with salt|131 8.5 0.7 23.5|cup=170|
sr_13864|13864|r|Beef, round, full cut, separable lean and fat, trimmed to 1/8" fat, choice, raw|195 20.6 11.9 0|serving (1 oz)=28|
sr_13866|13866|r|Beef, round, full cut, separable lean and fat, trimmed to 1/8" fat, select, raw|184 20.6 10.7 0|serving (1 oz)=28|
sr_13901|13901|r|Beef, round, top round, separable lean and fat, trimmed to 1/8" fat, prime, raw|173 22.2 8.7 0|serving (1 oz)=28|
sr_14055|14055|r|Beverages, UNILEVER, SLIMFAST Shake Mix, high protein, whey powder, 3-2-1 Plan,|368 27.9 11.6 50|scoop=26|
sr_14557|14557|r|Beverages, chocolate-flavor beverage mix for milk, powder, with added nutrients|400 4.6 2.3 90.3|serving=22|
sr_17079|17079|r|Lamb, New Zealand, imported, frozen, loin, separable lean only, cooked, broiled|199 29.3 8.2 0|serving (3 oz)=85|
sr_17398|17398|r|Lamb, New Zealand, imported, loin chop, separable lean only, cooked, fast fried|208 27.4 10.7 0.4|serving (3 oz)=85|
sr_17420|17420|r|Lamb, New Zealand, imported, rack - fully frenched, separable lean and fat, raw|169 19.9 10 0.1|serving (4 oz)=113|
sr_18422|18422|r|Cookies, chocolate chip, commercially prepared, regular, higher fat, unenriched|481 5.4 22.6 66.8|serving (1 oz)=28;cookie, medium=10|
sr_18431|18431|r|Danish pastry, fruit, unenriched (includes apple, cinnamon, raisin, strawberry)|371 5.4 18.5 47.8|serving (1 oz)=28;container=142|
sr_18939|18939|r|Toaster pastries, fruit, toasted (include apple, blueberry, cherry, strawberry)|409 4.7 11 72.7|pastry=51|
sr_19139|19139|r|Baking chocolate, MARS SNACKFOOD US, M&M's Semisweet Chocolate Mini Baking Bits|517 4.4 26.2 66|serving=14;package=340|
sr_19176|19176|r|Gelatin desserts, dry mix, reduced calorie, with aspartame, prepared with water|20 0.8 0 4.2|serving (0.5 cup)=117|
sr_19873|19873|r|Frozen novelties, ice type, sugar free, orange, cherry, and grape POPSICLE pops|21 0 0 5.1|serving=55|
sr_19874|19874|r|Frozen novelties, KLONDIKE, SLIM-A-BEAR Fudge Bar, 98% fat free, no sugar added|124 4.3 1.9 30.1|serving=74|
sr_19916|19916|r|Syrups, chocolate, HERSHEY'S Sugar free, Genuine Chocolate Flavored, Lite Syrup|43 2.9 2 14.2|serving (2 tablespoon)=35|
sr_21091|21091|r|Fast foods, cheeseburger; single, regular patty, with condiments and vegetables|254 13.1 11.5 25|sandwich=115|
sr_21093|21093|r|Fast foods, cheeseburger; double, regular patty, with condiments and vegetables|251 12.8 12.7 21.2|sandwich=166|
sr_21428|21428|r|KFC, Fried Chicken, ORIGINAL RECIPE, Wing, meat only, skin and breading removed|216 28.7 10.5 1.8|wing, wing without skin=39;wing, bone and skin removed=23|
sr_21602|21602|r|School Lunch, pizza, pepperoni topping, thin crust, whole grain, frozen, cooked|254 12.8 8.6 31.2|piece=127|
sr_23428|23428|r|Beef, New Zealand, imported, oyster blade, separable lean only, cooked, braised|196 29.9 8.5 0|serving (3 oz)=85|
sr_23433|23433|r|Beef, New Zealand, imported, striploin, separable lean only, cooked, fast fried|217 28.5 11.4 0|serving (3 oz)=85|
sr_23445|23445|r|Beef, New Zealand, imported, variety meats and by-products, tripe uncooked, raw|77 14.9 2 0|serving (4 oz)=113|
sr_23462|23462|r|Beef, New Zealand, imported, hind shin, separable lean and fat, cooked, braised|196 29.8 8.5 0.1|serving (3 oz)=85|
sr_23584|23584|r|Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, select, raw|127 22.3 3.5 0|serving (1 oz)=28|
sr_23613|23613|r|Beef, brisket, flat half, separable lean only, trimmed to 1/8" fat, choice, raw|129 21.7 4.1 0|serving (1 oz)=28|
sr_23625|23625|r|Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, choice, raw|135 21.9 4.6 0|serving (1 oz)=28|
sr_23632|23632|r|Beef, brisket, flat half, separable lean only, trimmed to 1/8" fat, select, raw|124 21.5 3.6 0|serving (1 oz)=28|
sr_25004|25004|r|Formulated bar, MARS SNACKFOOD US, SNICKERS MARATHON Chewy Chocolate Peanut Bar|396 24.3 13.1 47.2|bar=55|
sr_31026|31026|r|Potatoes, yellow fleshed, roasted, salt added in processing, frozen, unprepared|119 2 1.9 23.4|serving (3 oz)=85|
sr_32014|32014|r|Macaroni or noodles with cheese, made from reduced fat packaged mix, unprepared|297 13.1 4 52.1|serving=99|
sr_01220|01220|r|Yogurt, vanilla, low fat, 11 grams protein per 8 ounce, fortified with vitamin D|85 4.9 1.3 13.8|container=170|
sr_04511|04511|r|Oil, safflower, salad or cooking, high oleic (primary safflower oil of commerce)|884 0 100 0|tablespoon=14;cup=218|
sr_04667|04667|r|Shortening, industrial, soy (partially hydrogenated ) for baking and confections|884 0 100 0|tablespoon=13;cup=205|
sr_06242|06242|r|CAMPBELL'S CHUNKY Microwavable Bowls, Chicken and Dumplings Soup, ready-to-serve|78 3.3 3.7 7.4|serving=245|
sr_08509|08509|r|Cereals ready-to-eat, USDA Commodity Rice Crisps (includes all commodity brands)|381 6.5 1.3 86|cup=28|
sr_10028|10028|r|Pork, fresh, loin, blade (chops or roasts), bone-in, separable lean and fat, raw|194 19.6 12.3 0|serving (3 oz)=85;chop=263|
sr_10035|10035|r|Pork, fresh, loin, blade (roasts), bone-in, separable lean only, cooked, roasted|217 25.7 11.9 0|serving (3 oz)=85|
sr_10214|10214|r|Pork, fresh, loin, sirloin (chops or roasts), boneless, separable lean only, raw|121 22.8 2.6 0|serving (3 oz)=85;chop=210|
sr_10887|10887|r|Pork, cured, ham and water product, rump, bone-in, separable lean only, unheated|107 17.9 3.4 1.2|serving (1 oz)=28|
sr_10912|10912|r|Pork, cured, ham -- water added, rump, bone-in, separable lean and fat, unheated|172 14 12.5 0.8|serving (1 oz)=28|
sr_10960|10960|r|Pork, shoulder, petite tender, boneless, separable lean and fat, cooked, broiled|155 27.5 4.2 0|piece=92|
sr_11308|11308|r|Peas, green (includes baby and lesuer types), canned, drained solids, unprepared|68 4.5 0.8 11.4|cup=175;can=313|
sr_11471|11471|r|Squash, summer, crookneck and straightneck, canned, drained, solid, without salt|13 0.6 0.1 3|cup, diced=210;cup, mashed=240|
sr_11717|11717|r|Lima beans, immature seeds, frozen, fordhook, cooked, boiled, drained, with salt|103 6.1 0.3 19.3|cup=170|
sr_11929|11929|r|Potatoes, mashed, prepared from granules, without milk, whole milk and margarine|108 2.1 4.9 14.4|cup=210|
sr_13885|13885|r|Beef, round, tip round, separable lean and fat, trimmed to 1/8" fat, choice, raw|199 19.5 12.8 0|serving (1 oz)=28|
sr_13887|13887|r|Beef, round, tip round, separable lean and fat, trimmed to 1/8" fat, select, raw|178 19.7 10.4 0|serving (1 oz)=28|
sr_14375|14375|r|Beverages, tea, instant, sweetened with sodium saccharin, lemon-flavored, powder|338 3.3 0.6 85.4|serving (2 teaspoon)=2;serving (4 tablespoon)=14|
sr_14426|14426|r|Beverages, Orange drink, breakfast type, with juice and pulp, frozen concentrate|153 0.4 0 39|cup=290;can=436|
sr_16357|16357|r|Chickpeas (garbanzo beans, bengal gram), mature seeds, cooked, boiled, with salt|164 8.9 2.6 27.4|cup=164|
sr_17009|17009|r|Lamb, domestic, foreshank, separable lean only, trimmed to 1/4" fat, choice, raw|120 21.1 3.3 0|serving (1 oz)=28|
sr_17069|17069|r|Lamb, New Zealand, imported, fore-shank, separable lean and fat, cooked, braised|256 30.4 15 0|serving=85|
sr_17080|17080|r|Lamb, New Zealand, imported, rack - partly frenched, separable lean and fat, raw|240 18.1 18.5 0.1|serving=115|
sr_17383|17383|r|Lamb, New Zealand, imported, square-cut shoulder chops, separable lean only, raw|164 20.6 9.1 0|serving (4 oz)=113|
sr_17384|17384|r|Lamb, New Zealand, imported, tenderloin, separable lean only, cooked, fast fried|155 27.9 4.8 0|serving (3 oz)=85|
sr_17403|17403|r|Lamb, New Zealand, imported, hind-shank, separable lean and fat, cooked, braised|247 29.6 14.2 0|serving (3 oz)=85|
sr_17411|17411|r|Lamb, New Zealand, imported, neck chops, separable lean and fat, cooked, braised|307 28.5 21.4 0|serving (3 oz)=85|
sr_18437|18437|r|English muffins, plain, enriched, without calcium propionate(includes sourdough)|235 7.7 1.8 46|serving (1 oz)=28;muffin=57|
sr_18438|18438|r|English muffins, plain, unenriched, with calcium propionate (includes sourdough)|235 7.7 1.8 46|serving (1 oz)=28;muffin=57|
sr_21427|21427|r|KFC, Fried Chicken, ORIGINAL RECIPE, Thigh, meat only, skin and breading removed|175 22.8 9.3 0|thigh, without skin=86;thigh, bone and skin removed=60|
sr_21603|21603|r|School Lunch, pizza, pepperoni topping, thick crust, whole grain, frozen, cooked|259 14.4 9.8 28.3|slice, per=124|
sr_22949|22949|r|SUPPER BAKES MEAL KITS, Southwestern-Style Chicken w/rice (chicken not included)|189 4.9 1.2 39.5|serving (0.167 box)=81;serving=81|
sr_23424|23424|r|Beef, New Zealand, imported, variety meats and by-products liver, cooked, boiled|150 23.3 4.7 3.8|serving (3 oz)=85|
sr_23439|23439|r|Beef, New Zealand, imported, tenderloin, separable lean only, cooked, fast fried|200 29.4 9 0.3|serving (3 oz)=85|
sr_23444|23444|r|Beef, New Zealand, imported, variety meats and by-products, tripe cooked, boiled|103 19 3 0|serving (3 oz)=85|
sr_27007|27007|r|CAMPBELL'S CHUNKY Soups, HEALTHY REQUEST Microwavable Bowls, Chicken Noodle Soup|49 2.9 1 6.9|serving=245|
sr_27018|27018|r|CAMPBELL'S Homestyle Microwaveable Bowls, HEALTHY REQUEST Mexican Style Tortilla|53 2.9 1 7.8|cup=245|
sr_28178|28178|r|KELLOGG'S, POP-TARTS, Ice Cream Shoppe Frosted Hot Fudge Sundae Toaster Pastries|391 4.4 10.8 69.8|pastry=48|
sr_28336|28336|r|Bread, gluten-free, white, made with potato extract, rice starch, and rice flour|320 3.1 10.7 52.8|slice=34|
sr_42116|42116|r|Creamy dressing, made with sour cream and/or buttermilk and oil, reduced calorie|160 1.5 14 7|tablespoon=15;cup=245|
sr_04696|04696|r|Margarine, regular, 80% fat, composite, stick, without salt, with added vitamin D|717 0.2 80.7 0.7|tablespoon=14;cup=229|
sr_05676|05676|r|Chicken, broilers or fryers, dark meat, drumstick, meat and skin, cooked, braised|187 22.7 10.7 0|drumstick, without skin=95;drumstick, with skin=105|
sr_05701|05701|r|Turkey, dark meat from whole, meat and skin, with added solution, cooked, roasted|199 25.6 10.8 0|serving (3 oz)=85|
sr_06357|06357|r|CAMPBELL'S Red and White, GOLDFISH Pasta with Chicken in Chicken Broth, condensed|63 2.4 1.6 9.5|serving=126|
sr_06995|06995|r|PREGO Pasta, Chunky Garden Tomato, Onion and Garlic Italian Sauce, ready-to-serve|72 1.6 2.4 10.4|serving=130|
sr_08236|08236|r|Cereals, QUAKER, Oat Bran, QUAKER/MOTHER'S Oat Bran, prepared with water, no salt|43 2 1 7.5||
sr_08542|08542|r|Cereals ready-to-eat, KELLOGG'S, FROSTED MINI-WHEATS Bite Size Strawberry Delight|352 8.7 1.6 84.6|serving (25 biscuits)=55|
sr_09410|09410|r|Apple juice, frozen concentrate, unsweetened, undiluted, with added ascorbic acid|166 0.5 0.4 41|can=211|
sr_09512|09512|r|Grape juice, canned or bottled, unsweetened, with added ascorbic acid and calcium|62 0.4 0.1 14.8|cup=253|
sr_10057|10057|r|Pork, fresh, loin, sirloin (chops), bone-in, separable lean only, cooked, braised|195 31 6.9 0|serving (3 oz)=85;chop=180|
sr_10058|10058|r|Pork, fresh, loin, sirloin (chops), bone-in, separable lean only, cooked, broiled|174 29.3 5.5 0|serving (3 oz)=85;chop=195|
sr_10080|10080|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean and fat, raw|186 17.4 12.4 0|serving (3 oz)=85;steak, without refuse=288|
sr_10120|10120|r|Pork, fresh, loin, blade (chops), bone-in, separable lean only, cooked, pan-fried|222 26.4 12.1 0|serving (3 oz)=85;chop=215|
sr_10888|10888|r|Pork, cured, ham and water product, slice, bone-in, separable lean only, unheated|103 14.5 3.8 2.8|serving (3 oz)=85|
sr_10889|10889|r|Pork, cured, ham and water product, shank, bone-in, unheated, separable lean only|113 17.5 4.2 1.2|serving (3 oz)=85|
sr_10910|10910|r|Pork, cured, ham -- water added, slice, bone-in, separable lean and fat, unheated|164 15.7 10.8 1.1|serving (1 oz)=28|
sr_10911|10911|r|Pork, cured, ham -- water added, shank, bone-in, separable lean and fat, unheated|167 16.7 11 0.7|serving (1 oz)=28|
sr_10983|10983|r|Pork, fresh, loin, blade (roasts), boneless, separable lean only, cooked, roasted|175 27.6 7.1 0|serving (3 oz)=85|
sr_11395|11395|r|Potatoes, french fried, shoestring, salt added in processing, frozen, oven-heated|199 2.9 6.8 31.7|serving (10 strip)=21|
sr_11468|11468|r|Squash, summer, crookneck and straightneck, cooked, boiled, drained, without salt|23 1 0.4 3.8|cup, sliced=180;serving (0.5 cup, slices)=90|
sr_11914|11914|r|Corn, sweet, white, frozen, kernels on cob, cooked, boiled, drained, without salt|94 3.1 0.7 22.3|cup, kernels=165|
sr_12136|12136|r|Nuts, mixed nuts, dry roasted, with peanuts, salt added, PLANTERS pistachio blend|580 22 49.3 22.5|cup=147|
sr_13920|13920|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, choice, raw|246 19.8 17.9 0|serving (3 oz)=85;steak=177|
sr_13923|13923|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, select, raw|249 19.4 18.5 0|serving (1 oz)=28|
sr_14631|14631|r|Beverages, Horchata, dry mix, unprepared, variety of brands, all with morro seeds|413 7.5 7.5 79.1|tablespoon=8;cup=118|
sr_14645|14645|r|Beverages, Fruit flavored drink, less than 3% juice, not fortified with vitamin C|64 0 0 16|cup=238|
sr_16058|16058|r|Chickpeas (garbanzo beans, bengal gram), mature seeds, canned, solids and liquids|88 4.9 2 13.5|cup=240;can=448|
sr_16227|16227|r|Soymilk, chocolate and other flavors, light, with added calcium, vitamins A and D|47 2.1 0.6 8.2|cup=243|
sr_17072|17072|r|Lamb, New Zealand, imported, leg chop/steak, bone-in, separable lean and fat, raw|206 18.6 14.5 0.1|serving=115|
sr_17365|17365|r|Lamb, New Zealand, imported, flap, boneless, separable lean only, cooked, braised|234 27.9 13.6 0|serving (3 oz)=85|
sr_18634|18634|r|PILLSBURY Golden Layer Buttermilk Biscuits, Artificial Flavor, refrigerated dough|307 5.9 13.2 41.2|serving=34|
sr_19809|19809|r|Snacks, potato chips, plain, made with partially hydrogenated soybean oil, salted|536 7 34.6 52.9|serving (1 oz)=28;bag=227|
sr_21125|21125|r|Fast foods, submarine sandwich, roast beef on white bread with lettuce and tomato|156 12.2 2.7 20.3|serving (6 inch, sub)=190;serving (12 inch, sub)=381|
sr_21425|21425|r|KFC, Fried Chicken, ORIGINAL RECIPE, Breast, meat only, skin and breading removed|149 26.9 4.6 0|breast, without skin=152;breast, bone and skin removed=115|
sr_21431|21431|r|KFC, Fried Chicken, EXTRA CRISPY, Drumstick, meat only, skin and breading removed|170 25.9 7.4 0|drumstick, bone and skin removed=41;drumstick, without skin=57|
sr_23405|23405|r|Beef, New Zealand, imported, chuck eye roll, separable lean only, cooked, braised|208 32.1 8.9 0|serving=85|
sr_23406|23406|r|Beef, New Zealand, imported, cube roll, separable lean only, cooked, fast roasted|239 30.1 13.2 0|serving (3 oz)=85|
sr_23408|23408|r|Beef, New Zealand, imported, eye round, separable lean only, cooked, slow roasted|164 29.7 5 0|serving (3 oz)=85|
sr_23414|23414|r|Beef, New Zealand, imported, variety meats and by-products, heart, cooked, boiled|179 31.3 6 0|serving (3 oz)=85|
sr_23432|23432|r|Beef, New Zealand, imported, rump centre, separable lean only, cooked, fast fried|188 30.2 7.5 0|serving (3 oz)=85|
sr_23612|23612|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 1/8" fat, choice, raw|139 22 5.1 0|serving (1 oz)=28|
sr_23631|23631|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 1/8" fat, select, raw|125 22.3 3.3 0|serving (1 oz)=28|
sr_28182|28182|r|KELLOGG'S, POP-TARTS, Ice Cream Shoppe Frosted Vanilla Milkshake Toaster Pastries|398 4 11.3 70.1|pastry=48|
sr_04551|04551|r|Shortening confectionery, coconut (hydrogenated) and or palm kernel (hydrogenated)|884 0 100 0|tablespoon=13;cup=205|
sr_04587|04587|r|Shortening, special purpose for baking, soybean (hydrogenated) palm and cottonseed|884 0 100 0|tablespoon=13;cup=205|
sr_04628|04628|r|Margarine, 80% fat, stick, includes regular and hydrogenated corn and soybean oils|717 0.2 80.7 0.7|tablespoon=14|
sr_04646|04646|r|Oil, industrial, coconut, principal uses candy coatings, oil sprays, roasting nuts|884 0 100 0|tablespoon=14;cup=218|
sr_04660|04660|r|Oil, industrial, palm kernel (hydrogenated) , used for whipped toppings, non-dairy|884 0 100 0|tablespoon=14;cup=218|
sr_05687|05687|r|Chicken, dark meat, drumstick, meat and skin, with added solution, cooked, braised|183 21.6 10.7 0.1|drumstick, with skin=106;drumstick, without skin=95|
sr_05689|05689|r|Chicken, dark meat, drumstick, meat and skin, with added solution, cooked, roasted|180 24.7 9 0.1|drumstick, with skin=129;drumstick, without skin=91|
sr_05703|05703|r|Turkey from whole, light meat, meat and skin, with added solution, cooked, roasted|157 26.5 5.6 0|serving (3 oz)=85|
sr_05746|05746|r|Chicken, broiler or fryers, breast, skinless, boneless, meat only, cooked, braised|157 32.1 3.2 0|serving (3 oz)=85;piece=181|
sr_05747|05747|r|Chicken, broiler or fryers, breast, skinless, boneless, meat only, cooked, grilled|151 30.5 3.2 0|serving (3 oz)=85;piece=196|
sr_06220|06220|r|PREGO Pasta, Chunky Garden Mushroom and Green Pepper Italian Sauce, ready-to-serve|69 1.5 2.3 10|serving=130|
sr_08508|08508|r|Cereals ready-to-eat, USDA Commodity Corn and Rice (includes all commodity brands)|378 6.1 1.1 86.9|cup=29;serving=29|
sr_09210|09210|r|Orange juice, chilled, includes from concentrate, with added calcium and vitamin D|47 0.7 0.1 11.3|cup=249|
sr_09431|09431|r|USDA Commodity, mixed fruit (peaches, pears, grapes), canned, light syrup, drained|57 0.5 0.1 14.7||
sr_10029|10029|r|Pork, fresh, loin, blade (chops), bone-in, separable lean and fat, cooked, braised|255 26.5 15.7 0|serving (3 oz)=85;chop=206|
sr_10030|10030|r|Pork, fresh, loin, blade (chops), bone-in, separable lean and fat, cooked, broiled|231 23.7 14.4 0|serving (3 oz)=85;chop=219|
sr_10048|10048|r|Pork, fresh, loin, center rib (chops or roasts), bone-in, separable lean only, raw|136 21.8 4.8 0|serving (3 oz)=85|
sr_10052|10052|r|Pork, fresh, loin, sirloin (chops or roasts), bone-in, separable lean and fat, raw|168 20.5 9 0|serving (3 oz)=85|
sr_10059|10059|r|Pork, fresh, loin, sirloin (roasts), bone-in, separable lean only, cooked, roasted|204 27.8 9.4 0|serving (3 oz)=85|
sr_10215|10215|r|Pork, fresh, loin, sirloin (chops), boneless, separable lean only, cooked, braised|163 28.8 4.5 0|serving (3 oz)=85;chop=161|
sr_10216|10216|r|Pork, fresh, loin, sirloin (chops), boneless, separable lean only, cooked, broiled|161 28.6 4.4 0|serving (3 oz)=85;chop=159|
sr_10872|10872|r|Pork, cured, ham and water product, whole, boneless, separable lean only, unheated|116 14.1 4.9 4.2|serving (3 oz)=85|
sr_10890|10890|r|Pork, cured, ham with natural juices, rump, bone-in, separable lean only, unheated|122 22.7 3.5 0.4|serving (3 oz)=85|
sr_10909|10909|r|Pork, cured, ham -- water added, whole, boneless, separable lean and fat, unheated|121 17.1 5.4 1.4|serving (1 oz)=28|
sr_11181|11181|r|Corn, sweet, yellow, frozen, kernels on cob, cooked, boiled, drained, without salt|94 3.1 0.7 22.3|cup, kernels=165|
sr_11196|11196|r|Cowpeas (blackeyes), immature seeds, frozen, cooked, boiled, drained, without salt|132 8.5 0.7 23.8|cup=170|
sr_11394|11394|r|Potatoes, french fried, shoestring, salt added in processing, frozen, as purchased|167 2.2 6.2 25.6|serving (10 strip)=30|
sr_11412|11412|r|Potatoes, french fried, steak fries, salt added in processing, frozen, oven-heated|152 2.6 3.8 27|serving (10 strip)=133|
sr_13803|13803|r|Beef, brisket, whole, separable lean and fat, trimmed to 1/8" fat, all grades, raw|251 18.4 19.1 0|serving (1 oz)=28|
sr_13817|13817|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 1/8" fat, choice, raw|265 17 21.3 0|serving (1 oz)=28|
sr_13819|13819|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 1/8" fat, select, raw|230 17.4 17.3 0|serving (1 oz)=28|
sr_13931|13931|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, choice, raw|214 19.9 14.3 0|serving (1 oz)=28|
sr_13934|13934|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, select, raw|189 20.7 11.1 0|serving (3 oz)=85;steak=594|
sr_14031|14031|r|Beverages, water, bottled, yumberry, pomegranate with anti-oxidants, zero calories|5 0 0 1.3|cup=240|
sr_17077|17077|r|Lamb, New Zealand, imported, frozen, loin, separable lean and fat, cooked, broiled|315 23.4 23.9 0|serving (3 oz)=85|
sr_17406|17406|r|Lamb, New Zealand, imported, loin chop, separable lean and fat, cooked, fast fried|332 21.5 27.1 0.4|serving (3 oz)=85|
sr_18407|18407|r|Bagels, plain, unenriched, with calcium propionate (includes onion, poppy, sesame)|275 10.5 1.6 53.4|serving (1 oz)=28;mini bagel=26|
sr_21099|21099|r|Fast foods, cheeseburger; single, large patty; with condiments, vegetables and ham|286 15.6 19 13|sandwich=254|
sr_21159|21159|r|SUBWAY, steak & cheese sub on white bread with American cheese, lettuce and tomato|183 12.3 5.3 21.5|serving (6 inch, sub)=201;serving (12 inch, sub)=401|
sr_22957|22957|r|Turkey, stuffing, mashed potatoes w/gravy, assorted vegetables, frozen, microwaved|128 7 3.9 16.3|serving=385;package=422|
sr_23183|23183|r|Beef, rib, back ribs, bone-in, separable lean only, trimmed to 0" fat, choice, raw|252 18.7 19.4 0.6|serving (3 oz)=85;ribs=1604|
sr_23185|23185|r|Beef, rib, back ribs, bone-in, separable lean only, trimmed to 0" fat, select, raw|221 19.7 15.7 0.2|serving (3 oz)=85;ribs=1562|
sr_23421|23421|r|Beef, New Zealand, imported, variety meats and by-products, kidney, cooked, boiled|157 27.3 5.3 0|serving (3 oz)=85|
sr_23442|23442|r|Beef, New Zealand, imported, variety meats and by-products, tongue, cooked, boiled|271 18.3 20.3 3.7|serving (3 oz)=85|
sr_23464|23464|r|Beef, New Zealand, imported, oyster blade, separable lean and fat, cooked, braised|197 29.8 8.7 0|serving (3 oz)=85|
sr_23468|23468|r|Beef, New Zealand, imported, striploin, separable lean and fat, cooked, fast fried|301 24.9 22.3 0|serving (3 oz)=85|
sr_23513|23513|r|Beef, chuck, clod roast, separable lean only, trimmed to 1/4" fat, all grades, raw|129 19.6 5 0|serving (1 oz)=28|
sr_23601|23601|r|Beef, tenderloin, steak, separable lean only, trimmed to 1/8" fat, all grades, raw|153 22.1 6.5 0|serving (1 oz)=28|
sr_23652|23652|r|Beef, round, tip round, roast, separable lean only, trimmed to 0" fat, choice, raw|130 20.8 4.6 0|serving (3 oz)=85|
sr_23653|23653|r|Beef, round, tip round, roast, separable lean only, trimmed to 0" fat, select, raw|122 21.4 3.4 0|serving (3 oz)=85|
sr_23658|23658|r|Beef, brisket, flat half, separable lean and fat, trimmed to 1/8" fat, choice, raw|278 18.1 22.2 0.1|serving (3 oz)=85;steak=434|
sr_23659|23659|r|Beef, brisket, flat half, separable lean and fat, trimmed to 1/8" fat, select, raw|276 17.8 22.2 0|serving (3 oz)=85;steak=470|
sr_28179|28179|r|KELLOGG'S, POP-TARTS, Ice Cream Shoppe Frosted Ice Creme Sandwich Toaster Pastries|390 4.6 10.9 69.4|pastry=48|
sr_28297|28297|r|Cake, snack cakes, not chocolate, with icing or filling, low-fat, with added fiber|412 3.7 11.1 74.3|cake=27|
sr_43327|43327|r|Pork, cured, ham, boneless, low sodium, extra lean (approximately 5% fat), roasted|145 20.9 5.5 1.5|serving (1 oz)=28|
sr_04651|04651|r|Oil, industrial, soy (partially hydrogenated), multiuse for non-dairy butter flavor|884 0 100 0|tablespoon=14;cup=218|
sr_04694|04694|r|Margarine-like, vegetable oil spread, 60% fat, tub, with salt, with added vitamin D|533 0.2 59.8 0.9|tablespoon=14;cup=229|
sr_08165|08165|r|Cereals, corn grits, yellow, regular, quick, enriched, cooked with water, with salt|65 1.2 0.4 13.9|cup=233|
sr_10031|10031|r|Pork, fresh, loin, blade (roasts), bone-in, separable lean and fat, cooked, roasted|254 24.3 16.7 0|serving (3 oz)=85|
sr_10067|10067|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, cooked, braised|170 30.5 4.3 0|chop=135|
sr_10068|10068|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, cooked, broiled|173 27.6 6.1 0|chop=145|
sr_10086|10086|r|Pork, fresh, shoulder, blade, boston (steaks), separable lean only, cooked, broiled|227 26.7 12.5 0|serving (3 oz)=85|
sr_10087|10087|r|Pork, fresh, shoulder, blade, boston (roasts), separable lean only, cooked, roasted|232 24.2 14.3 0|serving (3 oz)=85|
sr_10199|10199|r|Pork, fresh, loin, center rib (chops or roasts), boneless, separable lean only, raw|152 21.8 6.5 0|serving (3 oz)=85|
sr_10210|10210|r|Pork, fresh, loin, sirloin (chops or roasts), boneless, separable lean and fat, raw|133 22.5 4.1 0|serving (3 oz)=85;chop=210|
sr_10217|10217|r|Pork, fresh, loin, sirloin (roasts), boneless, separable lean only, cooked, roasted|178 30.4 5.3 0|serving (3 oz)=85|
sr_10891|10891|r|Pork, cured, ham with natural juices, shank, bone-in, separable lean only, unheated|130 25.1 3.3 0.3|serving (3 oz)=85|
sr_10892|10892|r|Pork, cured, ham with natural juices, slice, bone-in, separable lean only, unheated|123 24.3 2.9 0|serving (3 oz)=85;slice=430|
sr_10908|10908|r|Pork, cured, ham and water product, rump, bone-in, separable lean and fat, unheated|179 16.1 12.1 1.4|serving (1 oz)=28|
sr_11038|11038|r|Lima beans, immature seeds, frozen, fordhook, cooked, boiled, drained, without salt|103 6.1 0.3 19.3|cup=170|
sr_11411|11411|r|Potatoes, french fried, steak fries, salt added in processing, frozen, as purchased|133 2.2 3.4 23.5|serving (10 strip)=153|
sr_11862|11862|r|Squash, summer, zucchini, includes skin, frozen, cooked, boiled, drained, with salt|14 1.2 0.1 3|cup=223|
sr_13069|13069|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, choice, cooked, braised|237 28 13 0|serving (3 oz)=85|
sr_13070|13070|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, choice, cooked, broiled|194 27.8 8.3 0|serving (3 oz)=85;steak=387|
sr_14635|14635|r|Beverages, vegetable and fruit juice blend, 100% juice, with added vitamins A, C, E|46 0.3 0 11.2|serving=246|
sr_16057|16057|r|Chickpeas (garbanzo beans, bengal gram), mature seeds, cooked, boiled, without salt|164 8.9 2.6 27.4|cup=164|
sr_17007|17007|r|Lamb, domestic, foreshank, separable lean and fat, trimmed to 1/4" fat, choice, raw|201 18.9 13.4 0|serving (1 oz)=28|
sr_17228|17228|r|Lamb, domestic, foreshank, separable lean and fat, trimmed to 1/8" fat, choice, raw|201 18.9 13.4 0|serving (1 oz)=28|
sr_17386|17386|r|Lamb, New Zealand, imported, loin saddle, separable lean only, cooked, fast roasted|162 25.5 6.7 0|serving (3 oz)=85|
sr_17416|17416|r|Lamb, New Zealand, imported, square-cut shoulder chops, separable lean and fat, raw|275 17 22.8 0.2|serving (4 oz)=113|
sr_17418|17418|r|Lamb, New Zealand, imported, tenderloin, separable lean and fat, cooked, fast fried|157 27.9 5 0|serving (3 oz)=85|
sr_18406|18406|r|Bagels, plain, enriched, without calcium propionate (includes onion, poppy, sesame)|275 10.5 1.6 53.4|serving (1 oz)=28;mini bagel=26|
sr_18439|18439|r|English muffins, plain, unenriched, without calcium propionate (includes sourdough)|235 7.7 1.8 46|serving (1 oz)=28;muffin=57|
sr_18610|18610|r|CONTINENTAL MILLS, KRUSTEAZ Almond Poppyseed Muffin Mix, Artificially Flavored, dry|418 5.6 10.3 75.6|serving=40|
sr_19269|19269|r|Snacks, GENERAL MILLS, BETTY CROCKER Fruit Roll Ups, berry flavored, with vitamin C|373 0.1 3.5 85.2|serving (2 rolls)=28|
sr_19804|19804|r|Snacks, corn-based, extruded, chips, barbecue-flavor, made with enriched masa flour|523 7 32.7 56.2|serving (1 oz)=28|
sr_19810|19810|r|Snacks, potato chips, plain, made with partially hydrogenated soybean oil, unsalted|536 7 34.6 52.9|serving (1 oz)=28;bag=227|
sr_19896|19896|r|Candies, REESE's Fast Break, milk chocolate, peanut butter, soft nougats, candy bar|495 8.9 23.2 63.9|serving=56|
sr_23397|23397|r|Beef, New Zealand, imported, bolar blade, separable lean only, cooked, fast roasted|193 33.5 6.6 0|serving (3 oz)=85|
sr_23470|23470|r|Beef, New Zealand, imported, tenderloin, separable lean and fat, cooked, fast fried|202 29.3 9.4 0.3|serving (3 oz)=85|
sr_23596|23596|r|Beef, brisket, flat half, separable lean only, trimmed to 1/8" fat, all grades, raw|127 21.6 3.8 0|serving (1 oz)=28|
sr_23611|23611|r|Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, all grades, raw|131 22.1 4.1 0|serving (1 oz)=28|
sr_23655|23655|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, select, cooked, broiled|178 28 6.5 0|serving (3 oz)=85|
sr_28296|28296|r|Cake, snack cakes, creme-filled, chocolate with frosting, low-fat, with added fiber|409 3.7 13 69.4|cake=27|
sr_31030|31030|r|Potatoes, french fried, steak cut, salt not added in processing, frozen, unprepared|138 2.4 3.4 24.3|serving (3 oz)=85|
sr_01215|01215|r|Cheese product, pasteurized process, American, reduced fat, fortified with vitamin D|240 17.6 14.1 10.6|slice=21|
sr_04649|04649|r|Shortening, industrial, soy (partially hydrogenated), pourable liquid fry shortening|884 0 100 0|tablespoon=14;cup=218|
sr_04695|04695|r|Margarine-like vegetable-oil spread, stick/tub/bottle, 60% fat, with added vitamin D|535 0.6 59.2 0|tablespoon=14;cup=229|
sr_05341|05341|r|Chicken, broilers or fryers, back, meat only, cooked, rotisserie, original seasoning|205 25.3 11.5 0|serving=85;back=102|
sr_05346|05346|r|Chicken, broilers or fryers, wing, meat only, cooked, rotisserie, original seasoning|197 27.7 9.5 0|wing=53;serving=85|
sr_08459|08459|r|Cereals ready-to-eat, KELLOGG'S, FROSTED MINI-WHEATS, Maple & Brown Sugar, Bite Size|351 8.7 1.5 84.7|serving (25 biscuits)=55|
sr_08641|08641|r|Cereals, QUAKER, Instant Oatmeal, fruit and cream, variety of flavors, reduced sugar|376 10.2 7.5 71.6|packet=33|
sr_09017|09017|r|Apple juice, frozen concentrate, unsweetened, undiluted, without added ascorbic acid|166 0.5 0.4 41|can=211|
sr_10049|10049|r|Pork, fresh, loin, center rib (chops), bone-in, separable lean only, cooked, braised|208 29 9.3 0|serving (3 oz)=85;chop=187|
sr_10050|10050|r|Pork, fresh, loin, center rib (chops), bone-in, separable lean only, cooked, broiled|186 25.8 8.4 0|serving (3 oz)=85|
sr_10053|10053|r|Pork, fresh, loin, sirloin (chops), bone-in, separable lean and fat, cooked, braised|234 28.8 12.3 0|serving (3 oz)=85;chop=180|
sr_10054|10054|r|Pork, fresh, loin, sirloin (chops), bone-in, separable lean and fat, cooked, broiled|222 27 11.8 0|serving (3 oz)=85;chop=195|
sr_10069|10069|r|Pork, fresh, loin, top loin (roasts), boneless, separable lean only, cooked, roasted|173 27.2 6.3 0|serving (3 oz)=85|
sr_10178|10178|r|Pork, fresh, loin, blade (chops), bone-in, separable lean and fat, cooked, pan-fried|256 25 16.6 0|serving (3 oz)=85;chop=215|
sr_10209|10209|r|Pork, fresh, loin, country-style ribs, separable lean only, bone-in, cooked, roasted|227 29.2 11.4 0|rack=138|
sr_10865|10865|r|Pork, cured, ham -- water added, rump, bone-in, separable lean only, heated, roasted|121 21.4 3.6 0.9|serving=85|
sr_10884|10884|r|Pork, cured, ham with natural juices, whole, boneless, separable lean only, unheated|111 19.4 3.2 1|serving (1 oz)=28|
sr_10906|10906|r|Pork, cured, ham and water product, slice, bone-in, separable lean and fat, unheated|149 13.7 9.3 2.7|serving (1 oz)=28|
sr_10907|10907|r|Pork, cured, ham and water product, shank, bone-in, separable lean and fat, unheated|243 14.3 20 1.4|serving (1 oz)=28|
sr_10986|10986|r|Pork, fresh, loin, country-style ribs, separable lean only, bone-in, cooked, broiled|216 27.8 11.7 0|rack=122|
sr_10990|10990|r|Pork, fresh, loin, blade (roasts), boneless, separable lean and fat, cooked, roasted|199 26.5 10.3 0|serving (3 oz)=85|
sr_11841|11841|r|Potatoes, french fried, all types, salt not added in processing, frozen, oven-heated|172 2.7 5.2 28.7|serving (10 strip)=74|
sr_13811|13811|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, choice, raw|249 19.1 18.6 0|serving (1 oz)=28|
sr_13813|13813|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, select, raw|239 19.3 17.4 0|serving (1 oz)=28|
sr_13883|13883|r|Beef, round, tip round, separable lean and fat, trimmed to 1/8" fat, all grades, raw|189 19.6 11.7 0|serving (1 oz)=28|
sr_17047|17047|r|Lamb, domestic, shoulder, arm, separable lean only, trimmed to 1/4" fat, choice, raw|132 20 5.2 0|serving (1 oz)=28|
sr_17401|17401|r|Lamb, New Zealand, imported, flap, boneless, separable lean and fat, cooked, braised|376 20.5 32.6 0.1|serving (3 oz)=85|
sr_18408|18408|r|Bagels, plain, unenriched, without calcium propionate(includes onion, poppy, sesame)|275 10.5 1.6 53.4|serving (1 oz)=28;mini bagel=26|
sr_18494|18494|r|Toaster Pastries, KELLOGG, KELLOGG'S LOW FAT POP TARTS, Frosted brown sugar cinnamon|366 4.7 5.9 73.7|pastry=50|
sr_18612|18612|r|MCKEE BAKING, LITTLE DEBBIE NUTTY BARS, Wafers with Peanut Butter, Chocolate Covered|548 8 32.8 55.2|serving=57|
sr_21155|21155|r|Fast foods, submarine sandwich, turkey breast on white bread with lettuce and tomato|147 9.1 2.3 22.4|serving (6 inch, sub)=184;serving (12 inch, sub)=367|
sr_21426|21426|r|KFC, Fried Chicken, ORIGINAL RECIPE, Drumstick, meat only, skin and breading removed|175 26.3 7.7 0.1|drumstick, bone and skin removed=40;drumstick, without skin=57|
sr_23078|23078|r|Beef, chuck eye steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|160 21.3 8.3 0|serving (3 oz)=85;steak=382|
sr_23079|23079|r|Beef, chuck eye steak, boneless, separable lean only, trimmed to 0" fat, select, raw|143 21.3 6.5 0|serving (3 oz)=85;steak=386|
sr_23399|23399|r|Beef, New Zealand, imported, brisket navel end, separable lean only, cooked, braised|265 29.4 16.4 0|serving (3 oz)=85|
sr_23402|23402|r|Beef, New Zealand, imported, brisket point end, separable lean only, cooked, braised|202 34.5 7.1 0|serving (3 oz)=85|
sr_23452|23452|r|Beef, New Zealand, imported, chuck eye roll, separable lean and fat, cooked, braised|252 29.9 14.7 0|serving (3 oz)=85|
sr_23454|23454|r|Beef, New Zealand, imported, cube roll, separable lean and fat, cooked, fast roasted|286 27.8 19.5 0|serving (3 oz)=85|
sr_23456|23456|r|Beef, New Zealand, imported, eye round, separable lean and fat, cooked, slow roasted|168 29.5 5.6 0|serving (3 oz)=85|
sr_23465|23465|r|Beef, New Zealand, imported, rump centre, separable lean and fat, cooked, fast fried|192 30 8 0|serving (3 oz)=85|
sr_23617|23617|r|Beef, round, top round, steak, separable lean only, trimmed to 1/8" fat, choice, raw|140 22.7 4.8 0|serving (1 oz)=28|
sr_23636|23636|r|Beef, round, top round, steak, separable lean only, trimmed to 1/8" fat, select, raw|129 23.1 3.4 0|serving (1 oz)=28|
sr_28114|28114|r|KEEBLER, 100 Calorie RIGHT BITES, FUDGE SHOPPE, Dark Chocolate Fudge Stripes Cookies|479 4.5 20.1 71.2|pouch=21|
sr_28181|28181|r|KELLOGG'S, POP-TARTS, Ice Cream Shoppe Frosted Strawberry Milkshake Toaster Pastries|397 4 11.3 70|pastry=48|
sr_04693|04693|r|Margarine-like, vegetable oil spread, 60% fat, stick, with salt, with added vitamin D|537 0.1 60.4 0.7|tablespoon=14|
sr_05003|05003|r|Chicken, broilers or fryers, meat and skin and giblets and neck, cooked, fried, flour|272 28.6 15.3 3.3|serving (3 oz)=85|
sr_05345|05345|r|Chicken, broilers or fryers, thigh, meat only, cooked, rotisserie, original seasoning|196 24.1 11.1 0|thigh=89;serving=85|
sr_06230|06230|r|Soup, clam chowder, new england, canned, prepared with equal volume low fat (2%) milk|61 3.2 2 7.5|serving=252;cup=252|
sr_06237|06237|r|PREGO Pasta, Heart Smart- Roasted Red Pepper and Garlic Italian Sauce, ready-to-serve|56 1.6 1.2 10.4|serving=125|
sr_08161|08161|r|Cereals, corn grits, white, regular and quick, enriched, cooked with water, with salt|71 1.7 0.5 14.8|cup=257;tablespoon=16|
sr_08318|08318|r|Cereals ready-to-eat, KELLOGG, KELLOGG'S SMART START Strong Heart Antioxidants Cereal|371 7.5 1.5 86.8|cup=50|
sr_09126|09126|r|Grapefruit juice, white, frozen concentrate, unsweetened, diluted with 3 volume water|41 0.6 0.1 9.7|cup=247|
sr_10041|10041|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean only, cooked, braised|200 30.2 7.9 0|serving (3 oz)=85;chop=187|
sr_10042|10042|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean only, cooked, broiled|180 26.8 7.3 0|chop, without refuse=146;serving (3 oz)=85|
sr_10044|10044|r|Pork, fresh, loin, center rib (chops or roasts), bone-in, separable lean and fat, raw|186 20.3 11 0|chop, without refuse=133|
sr_10051|10051|r|Pork, fresh, loin, center rib (roasts), bone-in, separable lean only, cooked, roasted|206 28.8 9.2 0|serving (3 oz)=85|
sr_10055|10055|r|Pork, fresh, loin, sirloin (roasts), bone-in, separable lean and fat, cooked, roasted|230 26.6 12.9 0|serving (3 oz)=85|
sr_10181|10181|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, cooked, pan-fried|172 30.5 4.6 0|chop=142;serving (3 oz)=85|
sr_10200|10200|r|Pork, fresh, loin, center rib (chops), boneless, separable lean only, cooked, braised|211 28 10.1 0|serving (3 oz)=85|
sr_10201|10201|r|Pork, fresh, loin, center rib (chops), boneless, separable lean only, cooked, broiled|216 29.5 10.1 0|serving (3 oz)=85|
sr_10211|10211|r|Pork, fresh, loin, sirloin (chops), boneless, separable lean and fat, cooked, braised|171 28.4 5.5 0|serving (3 oz)=85|
sr_10212|10212|r|Pork, fresh, loin, sirloin (chops), boneless, separable lean and fat, cooked, broiled|170 28.2 5.5 0|serving (3 oz)=85;chop=159|
sr_10867|10867|r|Pork, cured, ham -- water added, shank, bone-in, separable lean only, heated, roasted|128 20.9 4.4 1.2|serving=85|
sr_10904|10904|r|Pork, cured, ham with natural juices, rump, bone-in, separable lean and fat, unheated|200 19.7 13.3 0.4|serving (1 oz)=28|
sr_10905|10905|r|Pork, cured, ham and water product, whole, boneless, separable lean and fat, unheated|117 14.1 5 4.2|serving (1 oz)=28|
sr_10985|10985|r|Pork, fresh, loin, country-style ribs, separable lean only, boneless, cooked, broiled|216 27.8 11.7 0|rack=122|
sr_10987|10987|r|Pork, fresh, loin, country-style ribs, separable lean only, boneless, cooked, roasted|219 29.2 11.4 0|rack=138|
sr_11842|11842|r|Potatoes, french fried, all types, salt not added in processing, frozen, as purchased|150 2.2 4.7 24.8|serving (10 strips)=65;package=255|
sr_13487|13487|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 0" fat, choice, raw|156 20.2 7.7 0|serving (3 oz)=85|
sr_13488|13488|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 0" fat, select, raw|145 20.8 6.3 0|serving (3 oz)=85|
sr_13833|13833|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, prime, raw|355 16.2 31.7 0|serving (1 oz)=28|
sr_13917|13917|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw|247 19.6 18.2 0|serving (3 oz)=85;steak=164|
sr_14045|14045|r|Beverages, UNILEVER, SLIMFAST, meal replacement, regular, ready-to-drink, 3-2-1 Plan|57 3.3 1.9 7.7|bottle=295|
sr_14270|14270|r|Beverages, coffee, instant, vanilla, sweetened, decaffeinated, with non dairy creamer|465 0 13.3 86.3|serving=15|
sr_14421|14421|r|Beverages, coffee substitute, cereal grain beverage, powder, prepared with whole milk|65 3.3 3.3 5.6|cup=247|
sr_19409|19409|r|Frostings, glaze, chocolate, prepared-from-recipe, with butter, NFSMI Recipe No. C-32|359 1.4 7.2 72.2|serving (2 tablespoon)=33|
sr_22948|22948|r|SUPPER BAKES MEAL KITS, Savory Pork Chops with herb stuffing (pork chop not included)|181 5.9 1.2 36.6|serving=85;serving (0.167 box)=85|
sr_23237|23237|r|Beef, rib, back ribs, bone-in, separable lean and fat, trimmed to 0" fat, choice, raw|336 15.8 29.9 0.9|serving (3 oz)=85;ribs=1604|
sr_23238|23238|r|Beef, rib, back ribs, bone-in, separable lean and fat, trimmed to 0" fat, select, raw|305 16.8 26.2 0.6|serving (3 oz)=85;ribs=1562|
sr_23270|23270|r|Beef, ribeye cap steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|187 19.5 11.4 1.8|serving (3 oz)=85;steak=249|
sr_23271|23271|r|Beef, ribeye cap steak, boneless, separable lean only, trimmed to 0" fat, select, raw|169 20.1 9.4 1.2|serving (3 oz)=85;steak=267|
sr_23603|23603|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 1/8" fat, all grades, raw|132 22.1 4.2 0|serving (1 oz)=28|
sr_28376|28376|r|VAN'S, The Perfect 10, Crispy Six Whole Grain + Four Seed Baked Crackers, Gluten Free|471 7.6 18.9 67.6|serving (3 crackers)=8|
sr_01084|01084|r|Milk, lowfat, fluid, 1% milkfat, protein fortified, with added vitamin A and vitamin D|48 3.9 1.2 5.5|cup=246|
sr_04677|04677|r|Margarine-like spread, SMART BALANCE Omega Plus Spread (with plant sterols & fish oil)|605 0.1 71 0.2|tablespoon=14|
sr_05002|05002|r|Chicken, broilers or fryers, meat and skin and giblets and neck, cooked, fried, batter|291 22.8 17.5 9|serving (3 oz)=85|
sr_05342|05342|r|Chicken, broilers or fryers, breast, meat only, cooked, rotisserie, original seasoning|137 28 2.8 0|serving (3 oz)=85;breast, breast with skin and bone=483|
sr_06193|06193|r|Split pea with ham soup, canned, reduced sodium, prepared with water or ready-to-serve|68 4 0.7 11.4|cup=245|
sr_09019|09019|r|Applesauce, canned, unsweetened, without added ascorbic acid (includes USDA commodity)|42 0.2 0.1 11.3|cup=244|
sr_10043|10043|r|Pork, fresh, loin, center loin (roasts), bone-in, separable lean only, cooked, roasted|194 28.6 8 0|serving (3 oz)=85|
sr_10063|10063|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, cooked, braised|200 29.2 8.3 0|chop=135|
sr_10064|10064|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, cooked, broiled|196 26.6 9.1 0|chop=145;serving (3 oz)=85|
sr_10082|10082|r|Pork, fresh, shoulder, blade, boston (steaks), separable lean and fat, cooked, broiled|259 25.6 16.6 0|serving (3 oz)=85|
sr_10083|10083|r|Pork, fresh, shoulder, blade, boston (roasts), separable lean and fat, cooked, roasted|269 23.1 18.9 0|serving (3 oz)=85|
sr_10177|10177|r|Pork, fresh, loin, center rib (chops), bone-in, separable lean only, cooked, pan-fried|211 28.8 9.7 0|serving (3 oz)=85;chop=169|
sr_10194|10194|r|Pork, fresh, loin, center rib (chops or roasts), boneless, separable lean and fat, raw|211 19.9 14 0|serving (3 oz)=85|
sr_10203|10203|r|Pork, fresh, loin, center rib (roasts), boneless, separable lean only, cooked, roasted|214 28.8 10.1 0|serving (3 oz)=85|
sr_10213|10213|r|Pork, fresh, loin, sirloin (roasts), boneless, separable lean and fat, cooked, roasted|192 29.6 7.3 0|serving (3 oz)=85|
sr_10879|10879|r|Pork, cured, ham -- water added, whole, boneless, separable lean only, heated, roasted|117 18 4.4 1.6|serving (3 oz)=85|
sr_10902|10902|r|Pork, cured, ham with natural juices, slice, bone-in, separable lean and fat, unheated|159 22.8 7.4 0.2|serving (3 oz)=85|
sr_10903|10903|r|Pork, cured, ham with natural juices, shank, bone-in, separable lean and fat, unheated|191 22.4 11.1 0.3|serving (1 oz)=28|
sr_10989|10989|r|Pork, fresh, loin, blade (chops or roasts), boneless, separable lean and fat only, raw|157 20.5 7.9 0.8|serving (3 oz)=85;chop=176|
sr_11407|11407|r|Potatoes, french fried, cottage-cut, salt not added in processing, frozen, oven-heated|218 3.4 8.2 34|serving (10 strips)=50|
sr_11480|11480|r|Squash, summer, zucchini, includes skin, frozen, cooked, boiled, drained, without salt|17 1.2 0.1 3.6|cup=223|
sr_11859|11859|r|Squash, summer, crookneck and straightneck, frozen, cooked, boiled, drained, with salt|25 1.3 0.2 5.5|cup, slices=192|
sr_13066|13066|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|263 27 16.4 0|serving (3 oz)=85|
sr_13067|13067|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, broiled|202 27.6 9.3 0|serving (3 oz)=85|
sr_13805|13805|r|Beef, brisket, flat half, separable lean and fat, trimmed to 1/8" fat, all grades, raw|277 17.9 22.2 0|serving (3 oz)=85;steak=452|
sr_13815|13815|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 1/8" fat, all grades, raw|248 17.2 19.4 0|serving (1 oz)=28|
sr_13827|13827|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, choice, raw|322 16.3 27.9 0|serving (1 oz)=28|
sr_13830|13830|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, select, raw|288 16.8 24 0|serving (1 oz)=28|
sr_13949|13949|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, select, cooked, broiled|183 27.8 7.2 0|serving (3 oz)=85|
sr_14044|14044|r|Beverages, SLIMFAST, Meal replacement, High Protein Shake, Ready-To-Drink, 3-2-1 plan|58 6.6 2.9 0.9|bottle=295|
sr_14093|14093|r|Beverages, The COCA-COLA company, Glaceau Vitamin Water, Revive Fruit Punch, fortified|0 0 0 0|cup=236|
sr_14541|14541|r|Beverages, fruit punch-flavor drink, powder, without added sodium, prepared with water|37 0 0 9.5|cup=262|
sr_17017|17017|r|Lamb, domestic, leg, shank half, separable lean only, trimmed to 1/4" fat, choice, raw|125 20.5 4.2 0|serving (1 oz)=28|
sr_17033|17033|r|Lamb, domestic, rib, separable lean only, trimmed to 1/4" fat, choice, cooked, broiled|235 27.7 13 0|serving (3 oz)=85|
sr_17034|17034|r|Lamb, domestic, rib, separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|232 26.2 13.3 0|serving (3 oz)=85|
sr_17055|17055|r|Lamb, domestic, shoulder, blade, separable lean only, trimmed to 1/4" fat, choice, raw|151 19.3 7.6 0|serving (1 oz)=28|
sr_17312|17312|r|Lamb, Australian, imported, fresh, loin, separable lean only, trimmed to 1/8" fat, raw|146 21 6.2 0|serving (1 oz)=28;serving (3 oz)=85|
sr_17388|17388|r|Lamb, New Zealand, imported, loin, boneless, separable lean only, cooked, fast roasted|156 29 4.5 0|serving (3 oz)=85|
sr_17407|17407|r|Lamb, New Zealand, imported, loin saddle, separable lean and fat, cooked, fast roasted|274 21.1 21 0.1|serving (3 oz)=85|
sr_21389|21389|r|Fast foods, hamburger; double, large patty; with condiments, vegetables and mayonnaise|252 13.9 15.7 13.7|item=374|
sr_21390|21390|r|Fast foods, hamburger; single, large patty; with condiments, vegetables and mayonnaise|226 11.3 12.4 17.3|item=247|
sr_22535|22535|r|HOT POCKETS, CROISSANT POCKETS Chicken, Broccoli, and Cheddar Stuffed Sandwich, frozen|235 8.9 8.6 30.4|serving=127|
sr_22950|22950|r|SUPPER BAKES MEAL KITS, Traditional Roast Chicken with stuffing (chicken not included)|190 5.9 3.6 34.4|serving=84;box=505|
sr_23066|23066|r|Beef, chuck, short ribs, boneless, separable lean only, trimmed to 0" fat, choice, raw|175 19.4 10.7 0.3|serving (3 oz)=85;piece=434|
sr_23067|23067|r|Beef, chuck, short ribs, boneless, separable lean only, trimmed to 0" fat, select, raw|161 20.1 9 0|serving (3 oz)=85;piece=429|
sr_23181|23181|r|Beef, rib, back ribs, bone-in, separable lean only, trimmed to 0" fat, all grades, raw|239 19.1 17.9 0.5|serving (3 oz)=85;ribs=1587|
sr_23446|23446|r|Beef, New Zealand, imported, bolar blade, separable lean and fat, cooked, fast roasted|228 31.3 11.4 0|serving (3 oz)=85|
sr_23651|23651|r|Beef, round, tip round, roast, separable lean only, trimmed to 0" fat, all grades, raw|126 21.1 4 0|serving (3 oz)=85|
sr_43312|43312|r|Vegetables, mixed (corn, lima beans, peas, green beans, carrots) canned, no salt added|37 1.4 0.2 7.3|cup=182|
sr_01083|01083|r|Milk, lowfat, fluid, 1% milkfat, with added nonfat milk solids, vitamin A and vitamin D|43 3.5 1 5|cup=245|
sr_04653|04653|r|Oil, industrial, soy (partially hydrogenated ) and soy (winterized), pourable clear fry|884 0 100 0|tablespoon=14;cup=218|
sr_04656|04656|r|Oil, industrial, palm kernel, confection fat, uses similar to high quality cocoa butter|884 0 100 0|tablespoon=14;cup=218|
sr_04658|04658|r|Oil, industrial, palm kernel (hydrogenated), confection fat, intermediate grade product|884 0 100 0|tablespoon=14;cup=218|
sr_04661|04661|r|Oil, industrial, coconut (hydrogenated), used for whipped toppings and coffee whiteners|880 0 99.5 0|tablespoon=14;cup=218|
sr_04684|04684|r|Margarine, 80% fat, tub, CANOLA HARVEST Soft Spread (canola, palm and palm kernel oils)|730 0.4 80.3 1.4|tablespoon=14|
sr_06241|06241|r|CAMPBELL'S CHUNKY Microwavable Bowls, Beef with Country Vegetables Soup, ready-to-serve|61 4.1 1.2 8.6|serving=245|
sr_06245|06245|r|CAMPBELL'S CHUNKY Microwavable Bowls, Grilled Chicken and Sausage Gumbo, ready-to-serve|57 2.9 1.6 7.4|serving=245|
sr_06251|06251|r|CAMPBELL'S CHUNKY Microwavable Bowls, Old Fashioned Vegetable Beef Soup, ready-to-serve|41 2.9 0.6 5.7|serving=245|
sr_08577|08577|r|Cereals, CREAM OF WHEAT, 1 minute cook time, cooked with water, stove-top, without salt|56 1.7 0.4 11.2|cup=245|
sr_10045|10045|r|Pork, fresh, loin, center rib (chops), bone-in, separable lean and fat, cooked, braised|261 26.7 16.3 0|serving (3 oz)=85;chop=187|
sr_10046|10046|r|Pork, fresh, loin, center rib (chops), bone-in, separable lean and fat, cooked, broiled|222 24.4 13 0|chop, without refuse=112;serving (3 oz)=85|
sr_10065|10065|r|Pork, fresh, loin, top loin (roasts), boneless, separable lean and fat, cooked, roasted|192 26.5 8.8 0|serving (3 oz)=85|
sr_10176|10176|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean only, cooked, pan-fried|195 29.6 7.7 0|serving (3 oz)=85;chop=172|
sr_10202|10202|r|Pork, fresh, loin, center rib (chops), boneless, separable lean only, cooked, pan-fried|224 27.7 11.8 0|serving (3 oz)=85|
sr_10206|10206|r|Pork, fresh, loin, country-style ribs, separable lean and fat, bone-in, cooked, roasted|359 21.8 29.5 0|rack=138|
sr_10868|10868|r|Pork, cured, ham -- water added, slice, bone-in, separable lean only, heated, pan-broil|131 22 4.3 1.5|serving=85;slice=436|
sr_10877|10877|r|Pork, cured, ham and water product, rump, bone-in, separable lean only, heated, roasted|131 21.3 4.7 1.2|serving=85|
sr_10900|10900|r|Pork, cured, ham with natural juices, whole, boneless, separable lean and fat, unheated|112 19.4 3.4 1|serving (1 oz)=28|
sr_10913|10913|r|Pork, cured, ham -- water added, rump, bone-in, separable lean and fat, heated, roasted|161 20.1 8.6 1|serving=85|
sr_10992|10992|r|Pork, fresh, loin, country-style ribs, separable lean and fat, bone-in, cooked, broiled|260 25.6 17.6 0|rack=122|
sr_11406|11406|r|Potatoes, french fried, cottage-cut, salt not added in processing, frozen, as purchased|153 2.4 5.8 24|serving (10 strips)=65;package=255|
sr_12171|12171|r|Seeds, sesame butter, tahini, from unroasted kernels (non-chemically removed seed coat)|607 18 56.4 17.9|tablespoon=14;serving (1 oz)=28|
sr_13436|13436|r|Beef, round, top round, separable lean only, trimmed to 0" fat, choice, cooked, braised|207 36.1 5.8 0|serving (3 oz)=85|
sr_13438|13438|r|Beef, round, top round, separable lean only, trimmed to 0" fat, select, cooked, braised|190 36.1 4 0|serving (3 oz)=85|
sr_13596|13596|r|Beef, brisket, flat half, boneless, separable lean only, trimmed to 0" fat, choice, raw|137 21.3 5.8 0|serving (3 oz)=85;piece=1780|
sr_13597|13597|r|Beef, brisket, flat half, boneless, separable lean only, trimmed to 0" fat, select, raw|124 21.7 4.1 0|serving (3 oz)=85;piece=1967|
sr_13807|13807|r|Beef, brisket, point half, separable lean and fat, trimmed to 1/8" fat, all grades, raw|265 17.7 21 0|serving (1 oz)=28|
sr_13894|13894|r|Beef, round, top round, steak, separable lean and fat, trimmed to 1/8" fat, choice, raw|168 21.9 8.2 0|serving (1 oz)=28|
sr_13898|13898|r|Beef, round, top round, steak, separable lean and fat, trimmed to 1/8" fat, select, raw|164 22.2 7.7 0|serving (1 oz)=28|
sr_13965|13965|r|Beef, chuck, top blade, separable lean only, trimmed to 0" fat, choice, cooked, broiled|217 26.1 11.7 0|serving (3 oz)=85|
sr_13967|13967|r|Beef, chuck, top blade, separable lean only, trimmed to 0" fat, select, cooked, broiled|184 26.2 8 0|serving (3 oz)=85|
sr_16228|16228|r|Soymilk, original and vanilla, light, unsweetened, with added calcium, vitamins A and D|34 2.6 0.9 3.9|cup=243|
sr_16363|16363|r|Cowpeas, common (blackeyes, crowder, southern), mature seeds, cooked, boiled, with salt|116 7.7 0.5 20.8|cup=171|
sr_17027|17027|r|Lamb, domestic, loin, separable lean only, trimmed to 1/4" fat, choice, cooked, broiled|216 30 9.7 0|serving (3 oz)=85|
sr_17028|17028|r|Lamb, domestic, loin, separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|202 26.6 9.8 0|serving (3 oz)=85|
sr_17043|17043|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/4" fat, choice, raw|260 16.8 20.9 0|serving (1 oz)=28|
sr_17229|17229|r|Lamb, domestic, foreshank, separable lean and fat, trimmed to 1/8" fat, cooked, braised|243 28.4 13.5 0|serving (3 oz)=85|
sr_17246|17246|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/8" fat, choice, raw|244 17.2 18.9 0|serving (1 oz)=28|
sr_17361|17361|r|Lamb, New Zealand, imported, chump, boneless, separable lean only, cooked, fast roasted|142 23.7 5.3 0|serving (3 oz)=85|
sr_18259|18259|r|English muffins, plain, toasted, enriched, with calcium propionate (includes sourdough)|270 10.3 2 52.7|serving (1 oz)=28;muffin=52|
sr_23144|23144|r|Beef, chuck eye steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|227 18.9 16.9 0|serving (3 oz)=85;steak=382|
sr_23145|23145|r|Beef, chuck eye steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|216 18.9 15.6 0|serving (3 oz)=85;steak=386|
sr_23448|23448|r|Beef, New Zealand, imported, brisket navel end, separable lean and fat, cooked, braised|453 20.1 41.3 0|serving (3 oz)=85|
sr_23450|23450|r|Beef, New Zealand, imported, brisket point end, separable lean and fat, cooked, braised|250 31.9 13.6 0|serving (3 oz)=85|
sr_23616|23616|r|Beef, round, eye of round, roast, separable lean only, trimmed to 1/8" fat, choice, raw|128 22.9 3.4 0|serving (1 oz)=28|
sr_23618|23618|r|Beef, round, bottom round, roast, separable lean only, trimmed to 1/8" fat, choice, raw|140 22.2 5 0|serving (1 oz)=28|
sr_23635|23635|r|Beef, round, eye of round, roast, separable lean only, trimmed to 1/8" fat, select, raw|119 22.3 2.6 0|serving (1 oz)=28|
sr_23637|23637|r|Beef, round, bottom round, roast, separable lean only, trimmed to 1/8" fat, select, raw|128 22.2 3.7 0|serving (1 oz)=28|
sr_23654|23654|r|Beef, flank, steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|186 27.9 7.4 0|serving (3 oz)=85;steak=383|
sr_04128|04128|r|Margarine-like, vegetable oil spread, unspecified oils, approximately 37% fat, with salt|339 0.5 37.8 0.7|tablespoon=15;cup=232|
sr_04664|04664|r|Oil, industrial, soy (partially hydrogenated ), palm, principal uses icings and fillings|884 0 100 0|tablespoon=14;cup=218|
sr_05347|05347|r|Chicken, broilers or fryers, back, meat and skin, cooked, rotisserie, original seasoning|260 23.2 18.6 0|back=102;serving=85|
sr_05352|05352|r|Chicken, broilers or fryers, wing, meat and skin, cooked, rotisserie, original seasoning|266 24.3 18.8 0|wing=53;serving=85|
sr_08578|08578|r|Cereals, CREAM OF WHEAT, 1 minute cook time, cooked with water, microwaved, without salt|55 2 0.4 10.7|cup=237|
sr_08708|08708|r|Cereals ready-to-eat, KELLOGG's FROSTED MINI-WHEATS Touch of Fruit in the Middle, raisin|343 9.1 1.6 82.1|serving (24 Biscuits)=55|
sr_10037|10037|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean and fat, cooked, braised|242 28.2 13.5 0|serving (3 oz)=85;chop=187|
sr_10047|10047|r|Pork, fresh, loin, center rib (roasts), bone-in, separable lean and fat, cooked, roasted|248 27 14.7 0|serving (3 oz)=85|
sr_10186|10186|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, cooked, pan-fried|196 29.4 7.9 0|chop=142|
sr_10195|10195|r|Pork, fresh, loin, center rib (chops), boneless, separable lean and fat, cooked, braised|255 26.3 15.8 0|serving (3 oz)=85|
sr_10196|10196|r|Pork, fresh, loin, center rib (chops), boneless, separable lean and fat, cooked, broiled|260 27.6 15.8 0|serving (3 oz)=85|
sr_10878|10878|r|Pork, cured, ham -- water added, slice, boneless, separable lean only, heated, pan-broil|119 18.8 4.1 1.8|serving=85;slice=189|
sr_10881|10881|r|Pork, cured, ham and water product, shank, bone-in, separable lean only, heated, roasted|132 21.7 4.5 1.3|serving=85|
sr_10914|10914|r|Pork, cured, ham -- water added, shank, bone-in, separable lean and fat, heated, roasted|200 18.6 13.4 1.4|serving=85|
sr_10943|10943|r|Pork, fresh, loin, tenderloin, separable lean only, with added solution, cooked, roasted|116 21.6 3.2 0.3|serving (3 oz)=85|
sr_10991|10991|r|Pork, fresh, loin, country-style ribs, separable lean and fat, boneless, cooked, broiled|247 26.3 15.7 0|rack=122|
sr_10993|10993|r|Pork, fresh, loin, country-style ribs, separable lean and fat, boneless, cooked, roasted|270 26.4 18.3 0|rack=138|
sr_13156|13156|r|Beef, round, full cut, separable lean only, trimmed to 1/4" fat, choice, cooked, broiled|191 29.2 7.3 0|serving (3 oz)=85|
sr_13158|13158|r|Beef, round, full cut, separable lean only, trimmed to 1/4" fat, select, cooked, broiled|172 29.3 5.2 0|serving (3 oz)=85|
sr_13809|13809|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, all grades, raw|244 19.2 18 0|serving (1 oz)=28|
sr_13847|13847|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, prime, raw|367 15.8 33.3 0|serving (1 oz)=28|
sr_13907|13907|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 1/8" fat, choice, raw|228 20 15.8 0|serving (3 oz)=85;steak=461|
sr_13937|13937|r|Beef, chuck, clod roast, separable lean only, trimmed to 0" fat, choice, cooked, roasted|171 26 6.7 0|serving (3 oz)=85|
sr_13940|13940|r|Beef, chuck, clod roast, separable lean only, trimmed to 0" fat, select, cooked, roasted|172 28.1 5.8 0|serving (3 oz)=85|
sr_14646|14646|r|Beverages, Fruit flavored drink containing less than 3% fruit juice, with high vitamin C|27 0 0 6.7|cup=238|
sr_15151|15151|r|Crustaceans, shrimp, mixed species, cooked, moist heat (may have been previously frozen)|119 22.8 1.7 1.5|serving (3 oz)=85;serving (4 large)=22|
sr_17021|17021|r|Lamb, domestic, leg, sirloin half, separable lean only, trimmed to 1/4" fat, choice, raw|134 20.6 5.1 0|serving (1 oz)=28|
sr_17395|17395|r|Lamb, New Zealand, imported, netted shoulder, rolled, boneless, separable lean only, raw|143 20.2 6.9 0|serving (4 oz)=113|
sr_21095|21095|r|Fast foods, cheeseburger; double, regular, patty and bun; with condiments and vegetables|285 13 15.5 23.3|sandwich=228|
sr_21145|21145|r|School Lunch, pizza, BIG DADDY'S LS 16" 51% Whole Grain Rolled Edge Cheese Pizza, frozen|243 13.9 8.8 27.1|slice=155|
sr_21147|21147|r|School Lunch, pizza, TONY'S SMARTPIZZA Whole Grain 4x6 Cheese Pizza 50/50 Cheese, frozen|233 12.1 7.5 29.3|piece=130|
sr_22960|22960|r|Macaroni and cheese, dry mix, prepared with 2% milk and 80% stick margarine from dry mix|190 4.9 8.3 23.9|cup=198|
sr_23007|23007|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 1/8" fat, select, raw|215 20.3 14.2 0|serving (3 oz)=85;steak=458|
sr_23080|23080|r|Beef, chuck eye steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|153 21.3 7.6 0|serving (3 oz)=85;steak=384|
sr_23582|23582|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 1/8" fat, select, raw|134 22.5 4.2 0|serving (1 oz)=28|
sr_23585|23585|r|Beef, short loin, top loin, steak, separable lean only, trimmed to 1/8" fat, select, raw|133 23.1 3.9 0|serving (3 oz)=85|
sr_23609|23609|r|Beef, round, top round, steak, separable lean only, trimmed to 1/8" fat, all grades, raw|135 22.9 4.1 0|serving (3 oz)=85|
sr_23623|23623|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 1/8" fat, choice, raw|148 22.1 5.9 0|serving (1 oz)=28|
sr_23627|23627|r|Beef, short loin, top loin, steak, separable lean only, trimmed to 1/8" fat, choice, raw|155 22.8 6.4 0|serving (3 oz)=85|
sr_23648|23648|r|Beef, bottom sirloin, tri-tip roast, separable lean only, trimmed to 0" fat, choice, raw|154 21.2 7.1 0|serving (3 oz)=85|
sr_23650|23650|r|Beef, bottom sirloin, tri-tip roast, separable lean only, trimmed to 0" fat, select, raw|129 21.3 4.2 0|serving (3 oz)=85|
sr_28340|28340|r|Rolls, gluten-free, white, made with brown rice flour, tapioca starch, and potato starch|310 8 6.4 55.1|roll=36|
sr_28342|28342|r|Rolls, gluten-free, white, made with brown rice flour, tapioca starch, and sorghum flour|257 5.7 8.2 40.2|roll=69|
sr_05343|05343|r|Chicken, broilers or fryers, drumstick, meat only, cooked, rotisserie, original seasoning|176 28.7 6.8 0|drumstick=53;serving=85|
sr_05351|05351|r|Chicken, broilers or fryers, thigh, meat and skin, cooked, rotisserie, original seasoning|233 22.9 15.7 0|thigh=89;serving=85|
sr_08164|08164|r|Cereals, corn grits, yellow, regular and quick, enriched, cooked with water, without salt|65 1.2 0.4 13.9|cup=233|
sr_09506|09506|r|Orange juice, chilled, includes from concentrate, with added calcium and vitamins A, D, E|49 0.7 0.1 11.5|cup=249|
sr_10039|10039|r|Pork, fresh, loin, center loin (roasts), bone-in, separable lean and fat, cooked, roasted|231 27 12.8 0|serving (3 oz)=85|
sr_10180|10180|r|Pork, fresh, loin, center rib (chops), bone-in, separable lean and fat, cooked, pan-fried|256 26.8 15.7 0|serving (3 oz)=85;chop=169|
sr_10198|10198|r|Pork, fresh, loin, center rib (roasts), boneless, separable lean and fat, cooked, roasted|252 27 15.2 0|serving (3 oz)=85|
sr_10871|10871|r|Pork, cured, ham and water product, whole, boneless, separable lean only, heated, roasted|123 13.9 5.5 4.6|serving=85|
sr_10873|10873|r|Pork, cured, ham with natural juices, rump, bone-in, separable lean only, heated, roasted|137 24.1 4.3 0.5|serving=85|
sr_10917|10917|r|Pork, cured, ham -- water added, whole, boneless, separable lean and fat, heated, roasted|126 17.8 5.5 1.5|serving=85|
sr_11383|11383|r|Potatoes, mashed, dehydrated, prepared from granules with milk, water and margarine added|116 2.1 4.8 16.1|cup=210|
sr_11474|11474|r|Squash, summer, crookneck and straightneck, frozen, cooked, boiled, drained, without salt|25 1.3 0.2 5.5|cup, slices=192|
sr_13228|13228|r|Beef, shank crosscuts, separable lean only, trimmed to 1/4" fat, choice, cooked, simmered|201 33.7 6.4 0|serving (3 oz)=85|
sr_13343|13343|r|Beef, brisket, flat half, separable lean only, trimmed to 0" fat, choice, cooked, braised|212 32.6 8.1 0|serving (3 oz)=85;steak=293|
sr_13368|13368|r|Beef, brisket, whole, separable lean only, trimmed to 0" fat, all grades, cooked, braised|218 29.8 10.1 0|serving (3 oz)=85|
sr_13455|13455|r|Beef, top sirloin, steak, separable lean only, trimmed to 0" fat, choice, cooked, broiled|188 30.3 6.6 0|serving (3 oz)=85|
sr_13456|13456|r|Beef, top sirloin, steak, separable lean only, trimmed to 0" fat, select, cooked, broiled|177 30.8 5 0|serving (3 oz)=85|
sr_13485|13485|r|Beef, brisket, flat half, separable lean only, trimmed to 0" fat, select, cooked, braised|198 33.9 5.9 0|serving (3 oz)=85;steak=247|
sr_13486|13486|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 0" fat, all grades, raw|151 20.5 7 0|serving (3 oz)=85|
sr_13841|13841|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, choice, raw|333 16 29.3 0|serving (1 oz)=28|
sr_13844|13844|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, select, raw|295 16.5 24.9 0|serving (1 oz)=28|
sr_14146|14146|r|Beverages, carbonated, low calorie, cola or pepper-type, with aspartame, without caffeine|1 0.1 0 0.1|cup=237;can, or bottle=474|
sr_17015|17015|r|Lamb, domestic, leg, shank half, separable lean and fat, trimmed to 1/4" fat, choice, raw|201 18.6 13.5 0|serving (1 oz)=28|
sr_17030|17030|r|Lamb, domestic, rib, separable lean and fat, trimmed to 1/4" fat, choice, cooked, broiled|361 22.1 29.6 0|serving (3 oz)=85|
sr_17031|17031|r|Lamb, domestic, rib, separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|359 21.1 29.8 0|serving (3 oz)=85|
sr_17051|17051|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/4" fat, choice, raw|259 16.6 20.9 0|serving (1 oz)=28|
sr_17066|17066|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable fat, raw|640 6.9 67.6 0|serving (1 oz)=28|
sr_17232|17232|r|Lamb, domestic, leg, shank half, separable lean and fat, trimmed to 1/8" fat, choice, raw|185 19 11.5 0|serving (1 oz)=28|
sr_17240|17240|r|Lamb, domestic, rib, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|340 23.1 26.8 0|serving (3 oz)=85|
sr_17241|17241|r|Lamb, domestic, rib, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|341 21.8 27.5 0|serving (3 oz)=85|
sr_17250|17250|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/8" fat, choice, raw|244 17 19 0|serving (1 oz)=28|
sr_17310|17310|r|Lamb, Australian, imported, fresh, loin, separable lean and fat, trimmed to 1/8" fat, raw|203 19.3 13.4 0|serving (1 oz)=28;serving (3 oz)=85|
sr_17409|17409|r|Lamb, New Zealand, imported, loin, boneless, separable lean and fat, cooked, fast roasted|157 29 4.6 0|serving (3 oz)=85|
sr_18002|18002|r|Bagels, plain, enriched, with calcium propionate (includes onion, poppy, sesame), toasted|287 11.1 1.4 57.4|mini bagel=24;small bagel=65|
sr_21397|21397|r|Fast foods, cheeseburger; single, large patty; with condiments, vegetables and mayonnaise|268 13.7 15.8 17.7|sandwich=215|
sr_21399|21399|r|Fast Foods, cheeseburger; double, large patty; with condiments, vegetables and mayonnaise|253 15.5 15.6 12.6|item=355|
sr_23129|23129|r|Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|240 17.2 19 0|serving (3 oz)=85;piece=434|
sr_23130|23130|r|Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, select, raw|227 17.9 17.3 0|serving (3 oz)=85;piece=429|
sr_23236|23236|r|Beef, rib, back ribs, bone-in, separable lean and fat, trimmed to 0" fat, all grades, raw|324 16.2 28.4 0.8|serving (3 oz)=85;ribs=1587|
sr_23269|23269|r|Beef, ribeye cap steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|180 19.7 10.6 1.5|serving (3 oz)=85;steak=256|
sr_25014|25014|r|Snacks, popcorn, microwave, regular (butter) flavor, made with partially hydrogenated oil|557 7.5 34 55.2|cup=8;bag=87|
sr_05348|05348|r|Chicken, broilers or fryers, breast, meat and skin, cooked, rotisserie, original seasoning|184 27.5 8.2 0|serving=85;serving (1 oz)=28|
sr_06740|06740|r|Soup, chicken vegetable, chunky, reduced fat, reduced sodium, ready-to-serve, single brand|40 2.7 0.5 6.3|serving=240|
sr_09510|09510|r|Pineapple juice, canned, not from concentrate, unsweetened, with added vitamins A, C and E|50 0.4 0.1 12.2|cup=250|
sr_10085|10085|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean only, cooked, braised|233 26.6 13.2 0|serving (3 oz)=85;steak=249|
sr_10163|10163|r|Pork, fresh, loin, center loin (chops), boneless, separable lean only, cooked, pan-broiled|162 30 4.7 0|serving (4 oz)=114;chop=137|
sr_10179|10179|r|Pork, fresh, loin, center loin (chops), bone-in, separable lean and fat, cooked, pan-fried|238 27.6 13.3 0|serving (3 oz)=85;chop=172|
sr_10197|10197|r|Pork, fresh, loin, center rib (chops), boneless, separable lean and fat, cooked, pan-fried|273 25.8 18.1 0|serving (3 oz)=85|
sr_10869|10869|r|Pork, cured, ham and water product, slice, bone-in, separable lean only, heated, pan-broil|122 20.9 3.6 1.4|serving=85;slice=446|
sr_10874|10874|r|Pork, cured, ham with natural juices, shank, bone-in, separable lean only, heated, roasted|145 25 5 0.3|serving=85|
sr_10915|10915|r|Pork, cured, ham -- water added, slice, bone-in, separable lean and fat, heated, pan-broil|166 20.8 8.7 1.5|serving=85;slice=436|
sr_10918|10918|r|Pork, cured, ham and water product, rump, bone-in, separable lean and fat, heated, roasted|186 19.5 11.5 1.2|serving=85|
sr_10984|10984|r|Pork, fresh, loin, blade (chops), boneless, separable lean only, boneless, cooked, broiled|169 26.1 6.7 0.9|serving (3 oz)=85;chop=131|
sr_13231|13231|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 1/8" fat, choice, raw|161 22.1 7.4 0|serving (3 oz)=85;steak=539|
sr_13284|13284|r|Beef, rib eye, small end (ribs 10-12), separable lean only, trimmed to 0" fat, select, raw|149 21.2 6.6 0|serving (3 oz)=85|
sr_13430|13430|r|Beef, round, top round, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|216 35.6 7.1 0|serving (3 oz)=85|
sr_13432|13432|r|Beef, round, top round, separable lean and fat, trimmed to 0" fat, select, cooked, braised|200 35.6 5.3 0|serving (3 oz)=85|
sr_13468|13468|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 1/8" fat, select, raw|145 22.6 5.4 0|serving (3 oz)=85;steak=526|
sr_13595|13595|r|Beef, brisket, flat half, boneless separable lean only, trimmed to 0" fat, all grades, raw|132 21.5 5.1 0|serving (3 oz)=85;piece=1855|
sr_13824|13824|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, all grades, raw|306 16.5 26.1 0|serving (1 oz)=28|
sr_13859|13859|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, prime, raw|335 16.7 29.2 0|serving (1 oz)=28|
sr_13871|13871|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 1/8" fat, choice, raw|198 20.7 12.2 0|serving (1 oz)=28|
sr_13874|13874|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 1/8" fat, select, raw|187 20.7 10.9 0|serving (3 oz)=85;steak=312|
sr_13879|13879|r|Beef, round, eye of round, roast, separable lean and fat, trimmed to 1/8" fat, choice, raw|173 21.7 8.9 0|serving (1 oz)=28|
sr_13881|13881|r|Beef, round, eye of round, roast, separable lean and fat, trimmed to 1/8" fat, select, raw|159 21.3 7.6 0|serving (1 oz)=28|
sr_13914|13914|r|Beef, loin, top loin, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|250 26.7 15.1 0|serving (3 oz)=85|
sr_13915|13915|r|Beef, short loin, top loin, steak, separable lean and fat, trimmed to 1/8" fat, prime, raw|281 19 22.2 0|serving (3 oz)=85|
sr_13948|13948|r|Beef, flank, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|192 27.7 8.2 0|serving (3 oz)=85|
sr_13975|13975|r|Beef, brisket, flat half, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|169 20.2 9.9 0|serving (3 oz)=85;piece=1780|
sr_13983|13983|r|Beef, brisket, flat half, boneless, separable lean and fat, trimmed to 0" fat, select, raw|158 20.6 8.5 0|serving (3 oz)=85;piece=514|
sr_14243|14243|r|Cranberry juice cocktail, bottled, low calorie, with calcium, saccharin and corn sweetener|19 0 0 4.6|cup=237|
sr_17025|17025|r|Lamb, domestic, loin, separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|309 22.6 23.6 0|serving (3 oz)=85|
sr_17237|17237|r|Lamb, domestic, loin, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|297 26.1 20.6 0|serving (3 oz)=85|
sr_17238|17238|r|Lamb, domestic, loin, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|290 23.3 21.1 0|serving (3 oz)=85|
sr_17262|17262|r|Lamb, new zealand, imported, frozen, rib, separable lean and fat, trimmed to 1/8" fat, raw|311 15.9 27 0|serving (1 oz)=28|
sr_23068|23068|r|Beef, chuck, short ribs, boneless, separable lean only, trimmed to 0" fat, all grades, raw|169 19.7 10 0.1|serving (3 oz)=85;piece=432|
sr_23523|23523|r|Beef, chuck, top blade, separable lean and fat, trimmed to 0" fat, choice, cooked, broiled|227 25.8 12.9 0|serving (3 oz)=85|
sr_23525|23525|r|Beef, chuck, top blade, separable lean and fat, trimmed to 0" fat, select, cooked, broiled|200 25.7 10 0|serving (3 oz)=85|
sr_23587|23587|r|Beef, tenderloin, steak, separable lean only, trimmed to 1/8" fat, select, cooked, broiled|194 29.1 7.8 0|serving (1 oz)=28|
sr_23628|23628|r|Beef, tenderloin, steak, separable lean only, trimmed to 1/8" fat, choice, cooked, broiled|206 29 9.1 0|serving (1 oz)=28|
sr_42157|42157|r|Creamy dressing, made with sour cream and/or buttermilk and oil, reduced calorie, fat-free|107 1.4 2.7 20|tablespoon=17;cup=264|
sr_01081|01081|r|Milk, reduced fat, fluid, 2% milkfat, protein fortified, with added vitamin A and vitamin D|56 4 2 5.5|cup=246|
sr_04031|04031|r|Shortening, household, soybean (partially hydrogenated)-cottonseed (partially hydrogenated)|884 0 100 0|tablespoon=13;cup=205|
sr_06730|06730|r|Soup, split pea with ham, chunky, reduced fat, reduced sodium, ready-to-serve, single brand|76 5.2 1.1 11.3|serving=243|
sr_08574|08574|r|Cereals, CREAM OF WHEAT, 2 1/2 minute cook time, cooked with water, stove-top, without salt|56 1.4 0.2 11.7|cup=244|
sr_08677|08677|r|Cereals ready-to-eat, KELLOGG'S FROSTED MINI-WHEATS Touch of Fruit in the Middle, Raspberry|342 8.8 1.8 82.1|serving (24 biscuits)=55|
sr_10870|10870|r|Pork, cured, ham and water product, slice, boneless, separable lean only, heated, pan-broil|123 15.1 5.1 4.7|slice=138;serving=85|
sr_10883|10883|r|Pork, cured, ham with natural juices, whole, boneless, separable lean only, heated, roasted|113 20.6 3 0.8|serving=85|
sr_10893|10893|r|Pork, cured, ham with natural juices, spiral slice, boneless, separable lean only, unheated|109 19.3 3.3 1.2|serving (1 oz)=28|
sr_10916|10916|r|Pork, cured, ham -- water added, slice, boneless, separable lean and fat, heated, pan-broil|125 18.6 5.1 1.7|serving=85;slice=189|
sr_10919|10919|r|Pork, cured, ham and water product, shank, bone-in, separable lean and fat, heated, roasted|234 18.2 17.3 1.4|serving=85|
sr_10952|10952|r|Pork, fresh, loin, tenderloin, separable lean and fat, with added solution, cooked, roasted|121 21.5 3.7 0.3|serving (3 oz)=85|
sr_11409|11409|r|Potatoes, frozen, french fried, par fried, extruded, prepared, heated in oven, without salt|333 3.6 18.7 39.7|serving (10 strips)=50|
sr_11840|11840|r|Potatoes, frozen, french fried, par fried, cottage-cut, prepared, heated in oven, with salt|218 3.4 8.2 34|serving (10 strips)=50|
sr_13097|13097|r|Beef, rib, eye, small end (ribs 10-12), separable lean only, trimmed to 0" fat, choice, raw|161 20.1 8.3 0|serving (1 oz)=28|
sr_13377|13377|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 0" fat, choice, cooked, braised|212 33.4 7.7 0|serving (3 oz)=85|
sr_13378|13378|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 0" fat, select, cooked, braised|195 33.4 5.8 0|serving (3 oz)=85|
sr_13853|13853|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, choice, raw|263 19.1 20.1 0|serving (1 oz)=28|
sr_13856|13856|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, select, raw|246 19.6 18 0|serving (3 oz)=85;steak=335|
sr_13865|13865|r|Beef, round, full cut, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|235 27.5 13 0|serving (3 oz)=85|
sr_13867|13867|r|Beef, round, full cut, separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|218 27.6 11.1 0|serving (3 oz)=85|
sr_13890|13890|r|Beef, round, top round, separable lean only, trimmed to 1/8" fat, choice, cooked, pan-fried|228 33.9 8.3 2|serving (3 oz)=85|
sr_13891|13891|r|Beef, round, top round, steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw|166 22.1 7.9 0|serving (1 oz)=28|
sr_13956|13956|r|Beef, bottom sirloin, tri-tip roast, separable lean and fat, trimmed to 0" fat, choice, raw|174 20.6 9.5 0|serving (3 oz)=85|
sr_13958|13958|r|Beef, bottom sirloin, tri-tip roast, separable lean and fat, trimmed to 0" fat, select, raw|157 20.6 7.7 0|serving (3 oz)=85|
sr_14246|14246|r|Beverages, tea, green, instant, decaffeinated, lemon, unsweetened, fortified with vitamin C|378 0 0 94.5|serving (2 tablespoon)=5|
sr_14422|14422|r|Beverages, Dairy drink mix, chocolate, reduced calorie, with low-calorie sweeteners, powder|329 25 2.6 51.4|packet=21;envelope=21|
sr_14648|14648|r|Beverages, fruit juice drink, greater than 3% fruit juice, high vitamin C and added thiamin|54 0.1 0 13.2|cup=237|
sr_16359|16359|r|Chickpeas (garbanzo beans, bengal gram), mature seeds, canned, drained, rinsed in tap water|138 7 2.5 22.9|can, drained, rinsed=254;cup, drained, rinsed=152|
sr_17019|17019|r|Lamb, domestic, leg, sirloin half, separable lean and fat, trimmed to 1/4" fat, choice, raw|272 16.9 22.1 0|serving (1 oz)=28|
sr_17234|17234|r|Lamb, domestic, leg, sirloin half, separable lean and fat, trimmed to 1/8" fat, choice, raw|261 17.2 20.8 0|serving (1 oz)=28|
sr_17248|17248|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/8" fat, cooked, broiled|269 24.9 18.1 0|serving (3 oz)=85|
sr_17249|17249|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/8" fat, choice, roasted|267 22.9 18.8 0|serving (3 oz)=85|
sr_17260|17260|r|Lamb, New Zealand, imported, frozen, loin, separable lean and fat, trimmed to 1/8" fat, raw|273 17.2 22.1 0|serving (1 oz)=28|
sr_17288|17288|r|Lamb, Australian, imported, fresh, foreshank, separable lean only, trimmed to 1/8" fat, raw|123 20.8 3.8 0|serving (1 oz)=28|
sr_17399|17399|r|Lamb, New Zealand, imported, square-cut shoulder, separable lean only, cooked, slow roasted|192 25.1 10.1 0|serving (3 oz)=85|
sr_17414|17414|r|Lamb, New Zealand, imported, netted shoulder, rolled, boneless, separable lean and fat, raw|252 16.9 20.4 0.2|serving (4 oz)=113|
sr_21148|21148|r|School Lunch, pizza, TONY'S SMARTPIZZA Whole Grain 4x6 Pepperoni Pizza 50/50 Cheese, frozen|238 12.1 8.2 28.8|piece=127|
sr_22976|22976|r|Ravioli, cheese with tomato sauce, frozen, not prepared, includes regular and light entrees|111 4.5 2.6 17.3|cup=159|
sr_23143|23143|r|Beef, chuck eye steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|223 18.9 16.4 0|serving (3 oz)=85;steak=384|
sr_23177|23177|r|Beef, rib eye steak, boneless, lip off, separable lean only, trimmed to 0" fat, choice, raw|162 21.4 8.5 0|serving (3 oz)=85;steak=316|
sr_23179|23179|r|Beef, rib eye steak, boneless, lip off, separable lean only, trimmed to 0" fat, select, raw|142 22.5 5.8 0|serving (3 oz)=85|
sr_23355|23355|r|Beef, round, top round steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|124 23.6 3.3 0|serving (3 oz)=85;steak=344|
sr_23356|23356|r|Beef, round, top round steak, boneless, separable lean only, trimmed to 0" fat, select, raw|116 23.6 2.5 0|serving (3 oz)=85;steak=344|
sr_23358|23358|r|Beef, round, top round roast, boneless, separable lean only, trimmed to 0" fat, choice, raw|124 23.6 3.3 0|serving (3 oz)=85|
sr_23359|23359|r|Beef, round, top round roast, boneless, separable lean only, trimmed to 0" fat, select, raw|116 23.6 2.5 0|serving (3 oz)=85|
sr_23367|23367|r|Beef, loin, tenderloin roast, boneless, separable lean only, trimmed to 0" fat, choice, raw|143 21.8 6.2 0|serving (3 oz)=85|
sr_23368|23368|r|Beef, loin, tenderloin roast, boneless, separable lean only, trimmed to 0" fat, select, raw|135 22.2 5.1 0|serving (3 oz)=85|
sr_23373|23373|r|Beef, loin, tenderloin steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|143 21.8 6.2 0|serving (3 oz)=85;steak=168|
sr_23374|23374|r|Beef, loin, tenderloin steak, boneless, separable lean only, trimmed to 0" fat, select, raw|135 22.2 5.1 0|serving (3 oz)=85;steak=172|
sr_23495|23495|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 0" fat, choice, raw|151 21.6 7.2 0|serving (4 oz)=114|
sr_23496|23496|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 0" fat, select, raw|133 22 5 0.1|serving (4 oz)=114|
sr_23511|23511|r|Beef, chuck, top blade, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|203 26.1 10.2 0|serving (3 oz)=85|
sr_23528|23528|r|Beef, chuck, clod roast, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|216 24.6 12.3 0|serving (3 oz)=85|
sr_23531|23531|r|Beef, chuck, clod roast, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|196 27.3 8.8 0|serving (3 oz)=85|
sr_23588|23588|r|Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, select, cooked, broiled|170 29.3 5 0|serving (1 oz)=28|
sr_23594|23594|r|Beef, round, bottom round, roast, separable lean only, trimmed to 1/8" fat, all grades, raw|128 22.2 4.3 0|serving (1 oz)=28|
sr_23597|23597|r|Beef, round, eye of round, roast, separable lean only, trimmed to 1/8" fat, all grades, raw|124 22.6 3 0|serving (1 oz)=28|
sr_23607|23607|r|Beef, short loin, top loin steak, separable lean only, trimmed to 1/8" fat, all grades, raw|138 22.9 5.2 0|serving (3 oz)=85|
sr_23615|23615|r|Beef, brisket, flat half, separable lean only, trimmed to 1/8" fat, choice, cooked, braised|203 33.1 6.8 0|serving (1 oz)=28|
sr_23629|23629|r|Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, choice, cooked, broiled|187 29.5 6.7 0|serving (1 oz)=28|
sr_23634|23634|r|Beef, brisket, flat half, separable lean only, trimmed to 1/8" fat, select, cooked, braised|189 33.2 5.2 0|serving (1 oz)=28|
sr_28344|28344|r|Crackers, gluten-free, multigrain and vegetable, made with corn starch and white rice flour|456 2.5 15.4 76.9|serving (3 crackers)=11|
sr_01152|01152|r|Milk, reduced fat, fluid, 2% milkfat, with added nonfat milk solids, without added vitamin A|56 4 2 5.5|cup=245|
sr_04643|04643|r|Oil, industrial, canola with antifoaming agent, principal uses salads, woks and light frying|884 0 100 0|tablespoon=14;cup=218|
sr_05314|05314|r|Chicken, broilers or fryers, breast, skinless, boneless, meat only, with added solution, raw|108 20.3 3 0|serving (3 oz)=85;piece=263|
sr_08575|08575|r|Cereals, CREAM OF WHEAT, 2 1/2 minute cook time, cooked with water, microwaved, without salt|52 1.9 0.4 10.1|cup=231|
sr_10875|10875|r|Pork, cured, ham with natural juices, slice, bone-in, separable lean only, heated, pan-broil|150 27.8 4.4 0|serving=85;slice=445|
sr_10922|10922|r|Pork, cured, ham and water product, whole, boneless, separable lean and fat, heated, roasted|123 13.9 5.5 4.6|serving=85|
sr_10923|10923|r|Pork, cured, ham with natural juices, rump, bone-in, separable lean and fat, heated, roasted|177 22.5 9.4 0.6|serving=85|
sr_10948|10948|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, with added solution, raw|117 21.1 3.5 0.2|serving (4 oz)=114;chop=146|
sr_11379|11379|r|Potatoes, mashed, dehydrated, prepared from flakes without milk, whole milk and butter added|97 1.8 5.1 10.9|cup=210|
sr_13165|13165|r|Beef, brisket, flat half, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|221 32.2 9.2 0|serving (3 oz)=85;steak=293|
sr_13367|13367|r|Beef, brisket, whole, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|291 26.8 19.5 0|serving (3 oz)=85|
sr_13452|13452|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, broiled|219 29 10.5 0|serving (3 oz)=85|
sr_13453|13453|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 0" fat, select, cooked, broiled|206 29.7 8.8 0|serving (3 oz)=85|
sr_13895|13895|r|Beef, round, top round, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|250 34.1 11.6 0|serving (3 oz)=85|
sr_13899|13899|r|Beef, round, top round, separable lean and fat, trimmed to 1/8" fat, select, cooked, braised|225 34.6 8.5 0|serving (3 oz)=85|
sr_13927|13927|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, prime, cooked, broiled|308 25.3 22.2 0|serving (3 oz)=85|
sr_13928|13928|r|Beef, tenderloin, roast, separable lean and fat, trimmed to 1/8" fat, prime, cooked, roasted|343 24 26.7 0|serving (3 oz)=85|
sr_13950|13950|r|Beef, brisket, flat half, separable lean and fat, trimmed to 0" fat, select, cooked, braised|205 33.6 6.8 0|serving (3 oz)=85|
sr_14092|14092|r|Beverages, chocolate almond milk, unsweetened, shelf-stable, fortified with vitamin D2 and E|21 0.8 1.5 1.3|cup=240|
sr_14204|14204|r|Beverages, coffee and cocoa, instant, decaffeinated, with whitener and low calorie sweetener|440 9 13.2 71.4|teaspoon, dry=6|
sr_14310|14310|r|Beverages, Malted drink mix, natural, with added nutrients, powder, prepared with whole milk|86 3.7 3.2 10.7|cup=265|
sr_17010|17010|r|Lamb, domestic, foreshank, separable lean only, trimmed to 1/4" fat, choice, cooked, braised|187 31 6 0|serving (3 oz)=85|
sr_17067|17067|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable fat, cooked|586 9.7 60.4 0|serving (3 oz)=85|
sr_17382|17382|r|Lamb, New Zealand, imported, square-cut shoulder chops, separable lean only, cooked, braised|255 31.1 14.6 0|serving (3 oz)=85|
sr_23005|23005|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw|223 20.1 15.2 0|serving (3 oz)=85;steak=460|
sr_23514|23514|r|Beef, chuck, clod roast, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|172 26.8 6.3 0|serving (3 oz)=85|
sr_23599|23599|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 1/8" fat, all grades, raw|141 22.3 5 0|serving (1 oz)=28|
sr_23646|23646|r|Beef, bottom sirloin, tri-tip roast, separable lean only, trimmed to 0" fat, all grades, raw|142 21.3 5.6 0|serving (3 oz)=85|
sr_31028|31028|r|Potatoes, yellow fleshed, hash brown, shredded, salt added in processing, frozen, unprepared|81 2 0.1 18|serving (3 oz)=85|
sr_42074|42074|r|Frozen novelties, ice cream type, vanilla ice cream, light, no sugar added, chocolate coated|221 6.4 10.1 26.1|bar=78|
sr_05317|05317|r|Duck, young duckling, domesticated, White Pekin, leg, meat and skin, bone in, cooked, roasted|217 26.8 11.4 0||
sr_05349|05349|r|Chicken, broilers or fryers, drumstick, meat and skin, cooked, rotisserie, original seasoning|215 26.9 12 0|drumstick=53;serving=85|
sr_08104|08104|r|Cereals, farina, enriched, assorted brands including CREAM OF WHEAT, quick (1-3 minutes), dry|360 11.6 1.4 73.2|tablespoon=11;cup=176|
sr_09432|09432|r|USDA Commodity, mixed fruit (peaches, pears, grapes), canned, light syrup, solids and liquids|55 0.4 0.1 14.3||
sr_09517|09517|r|Apple juice, canned or bottled, unsweetened, with added ascorbic acid, calcium, and potassium|48 0.1 0.2 11.5|cup=236|
sr_10002|10002|r|Pork, fresh, composite of trimmed retail cuts (leg, loin, shoulder), separable lean only, raw|134 21.2 4.9 0|serving (1 oz)=28|
sr_10081|10081|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean and fat, cooked, braised|267 25.1 17.7 0|serving (3 oz)=85;steak, without refuse=185|
sr_10189|10189|r|Pork, fresh, loin, center loin (chops), boneless, separable lean and fat, cooked, pan-broiled|229 26.7 13.6 0|serving (3 oz)=85;chop=137|
sr_10882|10882|r|Pork, cured, ham with natural juices, slice, boneless, separable lean only, heated, pan-broil|116 21 3.2 1.1|serving=85;slice=277|
sr_10920|10920|r|Pork, cured, ham and water product, slice, bone-in, separable lean and fat, heated, pan-broil|155 19.9 7.8 1.4|serving=85;slice=446|
sr_10924|10924|r|Pork, cured, ham with natural juices, shank, bone-in, separable lean and fat, heated, roasted|191 22.9 10.9 0.3|serving=85|
sr_11360|11360|r|Potatoes, french fried, crinkle or regular cut, salt added in processing, frozen, oven-heated|166 2.5 5.1 27.5|serving (10 strip)=69|
sr_13370|13370|r|Beef, brisket, flat half, separable lean only, trimmed to 0" fat, all grades, cooked, braised|205 33.3 7 0|serving (3 oz)=85|
sr_13382|13382|r|Beef, chuck, blade roast, separable lean only, trimmed to 0" fat, all grades, cooked, braised|253 31.1 13.3 0|serving (3 oz)=85|
sr_13454|13454|r|Beef, top sirloin, steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|183 30.6 5.8 0|serving (3 oz)=85|
sr_13520|13520|r|Beef, shoulder top blade steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|143 20.4 6.9 0|serving (3 oz)=85;steak=1432|
sr_13523|13523|r|Beef, shoulder top blade steak, boneless, separable lean only, trimmed to 0" fat, select, raw|133 20.4 5.7 0|serving (3 oz)=85;steak=1446|
sr_13838|13838|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, all grades, raw|316 16.3 27.3 0|serving (1 oz)=28|
sr_13905|13905|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 1/8" fat, choice, raw|218 20.4 14.6 0|serving (3 oz)=85;steak=539|
sr_13921|13921|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|273 26.4 17.8 0|serving (3 oz)=85|
sr_13922|13922|r|Beef, tenderloin, roast, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|331 23.9 25.4 0|serving (3 oz)=85|
sr_13924|13924|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|262 26.5 16.5 0|serving (3 oz)=85|
sr_13925|13925|r|Beef, tenderloin, roast, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|316 23.9 23.7 0|serving (3 oz)=85|
sr_14075|14075|r|Beverages, GEROLSTEINER BRUNNEN GmbH & Co. KG,Gerolsteiner naturally sparkling mineral water,|0 0 0 0|cup=240|
sr_14605|14605|r|Beverages, Water with added vitamins and minerals, bottles, sweetened, assorted fruit flavors|22 0 0 5.5|cup=237;serving=237|
sr_16360|16360|r|Chickpeas (garbanzo beans, bengal gram), mature seeds, canned, solids and liquids, low sodium|88 4.9 2 13.5|cup=240;can, total can contents=448|
sr_17381|17381|r|Lamb, New Zealand, imported, tunnel-boned leg, chump off, shank off, separable lean only, raw|121 20.9 4.1 0|serving (4 oz)=113|
sr_17396|17396|r|Lamb, New Zealand, imported, rack - fully frenched, separable lean only, cooked, fast roasted|173 24.4 8.4 0|serving (3 oz)=85|
sr_17400|17400|r|Lamb, New Zealand, imported, leg chop/steak, bone-in, separable lean only, cooked, fast fried|162 26.3 6.4 0|serving (3 oz)=85|
sr_23003|23003|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 1/8" fat, select, raw|208 20.7 13.3 0|serving (3 oz)=85;steak=526|
sr_23030|23030|r|Beef, round, knuckle, tip side, steak, separable lean and fat, trimmed to 0" fat, choice, raw|133 21.4 4.7 0|serving (3 oz)=85;steak=191|
sr_23087|23087|r|Beef, chuck, mock tender steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|127 21.4 4.6 0|serving (3 oz)=85;steak=204|
sr_23088|23088|r|Beef, chuck, mock tender steak, boneless, separable lean only, trimmed to 0" fat, select, raw|117 21.2 3.5 0|serving (3 oz)=85;steak=191|
sr_23128|23128|r|Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|235 17.5 18.3 0|serving (3 oz)=85;piece=432|
sr_23273|23273|r|Beef, ribeye filet, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|208 28.4 10.3 0.5|fillet=138|
sr_23274|23274|r|Beef, ribeye filet, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|186 29.4 7.6 0|fillet=129|
sr_23490|23490|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, choice, raw|147 22 6.1 0|serving (4 oz)=114|
sr_23499|23499|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, select, raw|130 22.4 4.6 0|serving (4 oz)=114|
sr_23614|23614|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 1/8" fat, choice, cooked, braised|224 34.7 8.4 0|serving (1 oz)=28|
sr_23633|23633|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 1/8" fat, select, cooked, braised|205 34.6 6.4 0|serving (1 oz)=28|
sr_01086|01086|r|Milk, nonfat, fluid, with added nonfat milk solids, vitamin A and vitamin D (fat free or skim)|37 3.6 0.3 5|cup=245|
sr_01087|01087|r|Milk, nonfat, fluid, protein fortified, with added vitamin A and vitamin D (fat free and skim)|41 4 0.3 5.6|cup=246|
sr_04648|04648|r|Oil, industrial, soy (partially hydrogenated), principal uses popcorn and flavoring vegetables|884 0 100 0|tablespoon=14;cup=218|
sr_08218|08218|r|Cereals ready-to-eat, QUAKER, QUAKER 100% Natural Granola with Oats, Wheat, Honey, and Raisins|412 9.7 10.4 74.7|serving (0.5 cup)=51|
sr_09212|09212|r|Orange juice, frozen concentrate, unsweetened, diluted with 3 volume water, with added calcium|37 0.6 0.1 8.5|cup=249|
sr_10901|10901|r|Pork, cured, ham with natural juices, spiral slice, boneless, separable lean and fat, unheated|129 18.7 5.8 1.2|serving (1 oz)=28|
sr_10921|10921|r|Pork, cured, ham and water product, slice, boneless, separable lean and fat, heated, pan-broil|124 15.1 5.1 4.7|slice=136;serving=85|
sr_10928|10928|r|Pork, cured, ham with natural juices, whole, boneless, separable lean and fat, heated, roasted|114 20.5 3.1 0.8|serving=85|
sr_11359|11359|r|Potatoes, french fried, crinkle or regular cut, salt added in processing, frozen, as purchased|150 2.3 5 24|serving (10 strip)=82;serving (3 oz)=85|
sr_11381|11381|r|Potatoes, mashed, dehydrated, prepared from granules without milk, whole milk and butter added|108 2.1 5 14.4|cup=210|
sr_13055|13055|r|Beef, brisket, flat half, separable lean and fat, trimmed to 1/8" fat, select, cooked, braised|280 29 17.4 0|serving (3 oz)=85;steak=350|
sr_13095|13095|r|Beef, rib, eye, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, choice, raw|274 17.5 22.1 0|serving (1 oz)=28|
sr_13235|13235|r|Beef, short loin, t-bone steak, bone-in, separable lean only, trimmed to 1/8" fat, choice, raw|160 22.1 7.3 0|serving (3 oz)=85;steak=461|
sr_13365|13365|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 0" fat, choice, cooked|206 29.5 8.9 0|serving (3 oz)=85|
sr_13366|13366|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 0" fat, select, cooked|188 29.9 7.1 0|serving (3 oz)=85|
sr_13372|13372|r|Beef, brisket, point half, separable lean only, trimmed to 0" fat, all grades, cooked, braised|244 28.1 13.8 0|serving (3 oz)=85|
sr_13375|13375|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 0" fat, select, cooked, braised|283 29.2 17.6 0|serving (3 oz)=85|
sr_13425|13425|r|Beef, round, tip round, roast, separable lean only, trimmed to 0" fat, choice, cooked, roasted|176 27.7 6.4 0|serving (3 oz)=85|
sr_13426|13426|r|Beef, round, tip round, roast, separable lean only, trimmed to 0" fat, select, cooked, roasted|149 27.4 4.4 0|serving (3 oz)=85|
sr_13428|13428|r|Beef, round, top round, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|209 35.6 6.3 0|serving (3 oz)=85|
sr_13464|13464|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 1/8" fat, all grades, raw|155 22.3 6.6 0|serving (3 oz)=85;steak=534|
sr_13482|13482|r|Beef, short loin, t-bone steak, bone-in, separable lean only, trimmed to 1/8" fat, select, raw|144 22.4 5.3 0|serving (3 oz)=85;steak=458|
sr_13804|13804|r|Beef, brisket, whole, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|331 25.9 24.5 0|serving (3 oz)=85|
sr_13818|13818|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|359 26.4 27.3 0|serving (3 oz)=85|
sr_13820|13820|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 1/8" fat, select, cooked, braised|318 27.3 22.4 0|serving (3 oz)=85|
sr_13868|13868|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw|192 20.7 11.5 0|serving (1 oz)=28|
sr_13877|13877|r|Beef, round, eye of round, roast, separable lean and fat, trimmed to 1/8" fat, all grades, raw|166 21.5 8.2 0|serving (1 oz)=28|
sr_13897|13897|r|Beef, round, top round, separable lean and fat, trimmed to 1/8" fat, choice, cooked, pan-fried|266 33 13.8 0|serving (3 oz)=85|
sr_13904|13904|r|Beef, brisket, flat half, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|165 20.3 9.3 0|serving (3 oz)=85;piece=1855|
sr_13910|13910|r|Beef, loin, top loin, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|264 26.4 16.8 0|serving (3 oz)=85;steak=213|
sr_13932|13932|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|257 26.8 15.8 0|serving (3 oz)=85|
sr_13935|13935|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|230 27.1 12.7 0|serving (3 oz)=85|
sr_14316|14316|r|Beverages, Malted drink mix, chocolate, with added nutrients, powder, prepared with whole milk|87 3.3 3.3 11.2|cup=265|
sr_17083|17083|r|Lamb, New Zealand, imported, rack - partly frenched, separable lean only, cooked, fast roasted|193 24.4 10.6 0|serving=85|
sr_17286|17286|r|Lamb, Australian, imported, fresh, foreshank, separable lean and fat, trimmed to 1/8" fat, raw|195 18.9 12.7 0|serving (1 oz)=28|
sr_17417|17417|r|Lamb, New Zealand, imported, square-cut shoulder, separable lean and fat, cooked, slow roasted|294 20.9 23.4 0|serving (3 oz)=85|
sr_23032|23032|r|Beef, round, knuckle, tip side, steak, separable lean and fat , trimmed to 0" fat, select, raw|124 22 3.2 0|serving (3 oz)=85;steak=200|
sr_23165|23165|r|Beef, plate steak, boneless, inside skirt, separable lean only, trimmed to 0" fat, choice, raw|171 20.9 9.8 0|serving (3 oz)=85;steak=388|
sr_23167|23167|r|Beef, plate steak, boneless, inside skirt, separable lean only, trimmed to 0" fat, select, raw|153 21.6 7.4 0|serving (3 oz)=85;steak=373|
sr_23182|23182|r|Beef, rib, back ribs, bone-in, separable lean only, trimmed to 0" fat, choice, cooked, braised|306 27.8 21.7 0|serving (3 oz)=85;ribs=1197|
sr_23184|23184|r|Beef, rib, back ribs, bone-in, separable lean only, trimmed to 0" fat, select, cooked, braised|287 29.3 18.8 0|serving (3 oz)=85;ribs=1102|
sr_23231|23231|r|Beef, rib eye steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, choice, raw|241 18.7 18.4 0.2|serving (3 oz)=85;steak=316|
sr_23232|23232|r|Beef, rib eye steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, select, raw|208 20.1 14.1 0|serving (3 oz)=85;steak=340|
sr_23325|23325|r|Beef, round, top round steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|127 23.5 3.7 0|serving (3 oz)=85;steak=344|
sr_23326|23326|r|Beef, round, top round steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|120 23.5 2.9 0|serving (3 oz)=85;steak=344|
sr_23328|23328|r|Beef, round, top round roast, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|128 23.5 3.8 0|serving (3 oz)=85|
sr_23329|23329|r|Beef, round, top round roast, boneless, separable lean and fat, trimmed to 0" fat, select, raw|121 23.4 3 0|serving (3 oz)=85|
sr_23337|23337|r|Beef, loin, tenderloin roast, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|153 21.5 7.4 0|serving (3 oz)=85|
sr_23338|23338|r|Beef, loin, tenderloin roast, boneless, separable lean and fat, trimmed to 0" fat, select, raw|144 21.9 6.2 0|serving (3 oz)=85|
sr_23343|23343|r|Beef, loin, tenderloin steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|150 21.6 7.1 0|serving (3 oz)=85;steak=168|
sr_23344|23344|r|Beef, loin, tenderloin steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|142 22 6 0|serving (3 oz)=85;steak=172|
sr_23361|23361|r|Beef, round, eye of round roast, boneless, separable lean only, trimmed to 0" fat, choice, raw|124 23.4 3.4 0|serving (3 oz)=85|
sr_23362|23362|r|Beef, round, eye of round roast, boneless, separable lean only, trimmed to 0" fat, select, raw|116 23.4 2.5 0|serving (3 oz)=85|
sr_23364|23364|r|Beef, round, eye of round steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|124 23.4 3.4 0|serving (3 oz)=85;steak=133|
sr_23365|23365|r|Beef, round, eye of round steak, boneless, separable lean only, trimmed to 0" fat, select, raw|116 23.4 2.5 0|serving (3 oz)=85;steak=151|
sr_23494|23494|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 0" fat, choice, raw|176 21.3 10.1 0.1|serving (4 oz)=114|
sr_23497|23497|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 0" fat, select, raw|157 21.2 8 0|serving (4 oz)=114|
sr_23515|23515|r|Beef, chuck, clod roast, separable lean only, trimmed to 1/4" fat, all grades, cooked, roasted|173 26.4 6.8 0|serving (3 oz)=85|
sr_23517|23517|r|Beef, chuck, clod steak, separable lean only, trimmed to 1/4" fat, all grades, cooked, braised|189 29.3 7 0|serving (3 oz)=85|
sr_23549|23549|r|Beef, chuck, top blade, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|216 25.7 11.7 0|serving (3 oz)=85|
sr_23600|23600|r|Beef, tenderloin, steak, separable lean only, trimmed to 1/8" fat, all grades, cooked, broiled|200 29 8.4 0|serving (1 oz)=28|
sr_23604|23604|r|Beef, round, bottom round, roast, separable lean only, trimmed to 1/8" fat, all grades, cooked|163 28 5.7 0|serving (1 oz)=28|
sr_23660|23660|r|Beef, brisket, flat half, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|298 28.7 19.5 0|serving (3 oz)=85|
sr_25015|25015|r|Formulated bar, MARS SNACKFOOD US, SNICKERS MARATHON Protein Performance Bar, Caramel Nut Rush|415 25 12.5 50.5|bar=80|
sr_01080|01080|r|Milk, reduced fat, fluid, 2% milkfat, with added nonfat milk solids and vitamin A and vitamin D|51 3.5 1.9 5|cup=245|
sr_04668|04668|r|Margarine, industrial, soy and partially hydrogenated soy oil, use for baking, sauces and candy|714 0.2 80 0.7|tablespoon=14;cup=227|
sr_10925|10925|r|Pork, cured, ham with natural juices, slice, bone-in, separable lean and fat, heated, pan-broil|180 26.2 8.3 0.2|serving=85;slice=445|
sr_10949|10949|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, with added solution, raw|171 19.5 10.3 0|chop=146|
sr_11930|11930|r|Potatoes, mashed, dehydrated, prepared from flakes without milk, whole milk and margarine added|113 1.9 5.6 15|cup=210|
sr_13481|13481|r|Beef, short loin, t-bone steak, separable lean only, trimmed to 0" fat, choice, cooked, broiled|198 26 9.6 0|serving (3 oz)=85;serving=85|
sr_13484|13484|r|Beef, short loin, t-bone steak, separable lean only, trimmed to 0" fat, select, cooked, broiled|177 26 7.4 0|serving (3 oz)=85;serving=85|
sr_13850|13850|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, all grades, raw|254 19.3 19.1 0|serving (1 oz)=28|
sr_13909|13909|r|Beef, short loin, top loin, steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw|228 20.6 15.5 0|serving (3 oz)=85|
sr_13916|13916|r|Beef, short loin, top loin, separable lean and fat, trimmed to 1/8" fat, prime, cooked, broiled|310 25.9 22.1 0|serving (3 oz)=85|
sr_13943|13943|r|Beef, shoulder steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|178 28.5 6.3 0|serving (3 oz)=85|
sr_13946|13946|r|Beef, shoulder steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|169 28.7 5.2 0|serving (3 oz)=85|
sr_13954|13954|r|Beef, bottom sirloin, tri-tip roast, separable lean and fat, trimmed to 0" fat, all grades, raw|165 20.6 8.6 0|serving (3 oz)=85|
sr_13961|13961|r|Beef, chuck, mock tender steak, separable lean only, trimmed to 0" fat, choice, cooked, broiled|161 25.7 5.7 0|serving (3 oz)=85|
sr_13963|13963|r|Beef, chuck, mock tender steak, separable lean only, trimmed to 0" fat, select, cooked, broiled|157 26.1 5 0|serving (3 oz)=85|
sr_17064|17064|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable lean only, raw|128 20.8 4.4 0|serving (1 oz)=28|
sr_17324|17324|r|Lamb, Australian, imported, fresh, shoulder, arm, separable lean only, trimmed to 1/8" fat, raw|137 19.9 5.8 0|serving (1 oz)=28;serving (3 oz)=85|
sr_17415|17415|r|Lamb, New Zealand, imported, square-cut shoulder chops, separable lean and fat, cooked, braised|322 26.8 23.9 0.1|serving (3 oz)=85|
sr_23045|23045|r|Beef, round, knuckle, tip center, steak, separable lean and fat, trimmed to 0" fat, choice, raw|150 20.7 6.9 0|serving (3 oz)=85;steak=209|
sr_23047|23047|r|Beef, round, knuckle, tip center, steak, separable lean and fat, trimmed to 0" fat, select, raw|137 21 5.2 0|serving (3 oz)=85;steak=203|
sr_23171|23171|r|Beef, plate steak, boneless, outside skirt, separable lean only, trimmed to 0" fat, choice, raw|212 18.5 15.3 0.2|serving (3 oz)=85;steak=268|
sr_23173|23173|r|Beef, plate steak, boneless, outside skirt, separable lean only, trimmed to 0" fat, select, raw|198 19.1 13.4 0.2|serving (3 oz)=85;steak=264|
sr_23175|23175|r|Beef, rib eye steak, boneless, lip off, separable lean only, trimmed to 0" fat, all grades, raw|154 21.9 7.4 0|serving (3 oz)=85|
sr_23264|23264|r|Beef, ribeye petite roast/filet, boneless, separable lean only, trimmed to 0" fat, choice, raw|138 22.5 5.3 0.2|serving (3 oz)=85;fillet=163|
sr_23265|23265|r|Beef, ribeye petite roast/filet, boneless, separable lean only, trimmed to 0" fat, select, raw|125 22.9 3.7 0|serving (3 oz)=85;fillet=167|
sr_23354|23354|r|Beef, round, top round steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|121 23.6 2.9 0|serving (3 oz)=85;steak=344|
sr_23357|23357|r|Beef, round, top round roast, boneless, separable lean only, trimmed to 0" fat, all grades, raw|121 23.6 2.9 0|serving (3 oz)=85|
sr_23366|23366|r|Beef, loin, tenderloin roast, boneless, separable lean only, trimmed to 0" fat, all grades, raw|139 21.9 5.7 0|serving (3 oz)=85|
sr_23372|23372|r|Beef, loin, tenderloin steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|139 21.9 5.7 0|serving (3 oz)=85;steak=170|
sr_23485|23485|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 0" fat, all grades, raw|139 22.2 5.5 0.1|serving (4 oz)=114|
sr_23552|23552|r|Beef, chuck, clod roast, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|207 25.7 10.8 0|serving (3 oz)=85|
sr_23595|23595|r|Beef, brisket, flat half, separable lean only, trimmed to 1/8" fat, all grades, cooked, braised|196 33.2 6 0|serving (1 oz)=28|
sr_23610|23610|r|Beef, top sirloin, steak, separable lean only, trimmed to 1/8" fat, all grades, cooked, broiled|178 29.4 5.8 0|serving (1 oz)=28|
sr_10926|10926|r|Pork, cured, ham with natural juices, slice, boneless, separable lean and fat, heated, pan-broil|118 20.9 3.4 1|serving=85;slice=277|
sr_13369|13369|r|Beef, brisket, flat half, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|213 32.9 8 0|serving (3 oz)=85;steak=270|
sr_13379|13379|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|334 27.2 24.1 0|serving (3 oz)=85|
sr_13389|13389|r|Beef, rib, large end (ribs 6-9), separable lean only, trimmed to 0" fat, choice, cooked, roasted|253 27.5 15 0|serving (3 oz)=85|
sr_13390|13390|r|Beef, rib, large end (ribs 6-9), separable lean only, trimmed to 0" fat, select, cooked, roasted|220 27.5 11.4 0|serving (3 oz)=85|
sr_13414|13414|r|Beef, round, bottom round roast, separable lean only, trimmed to 0" fat, select, cooked, roasted|169 28.3 5.3 0|serving (3 oz)=85|
sr_13451|13451|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|212 29.3 9.7 0|serving (3 oz)=85|
sr_13648|13648|r|Beef, shoulder pot roast or steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|125 21.5 4.4 0.1|serving (3 oz)=85|
sr_13649|13649|r|Beef, shoulder pot roast or steak, boneless, separable lean only, trimmed to 0" fat, select, raw|121 21.9 3.7 0|serving (3 oz)=85;steak=1106|
sr_13797|13797|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, choice, raw|222 19.8 15.4 0|serving (4 oz)=114|
sr_13799|13799|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, select, raw|192 19.1 12.4 0|serving (4 oz)=114|
sr_13812|13812|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|309 30.2 19.9 0|serving (3 oz)=85|
sr_13814|13814|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, select, cooked, braised|295 30.1 18.5 0|serving (3 oz)=85|
sr_13889|13889|r|Beef, shoulder top blade steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|152 20.1 7.9 0|serving (3 oz)=85;steak=231|
sr_13892|13892|r|Beef, round, top round, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|238 34.3 10.1 0|serving (3 oz)=85|
sr_13903|13903|r|Beef, shoulder top blade steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|137 20.3 6.2 0|serving (3 oz)=85;steak=252|
sr_13933|13933|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, pan-fried|313 28.8 21.1 0|serving (3 oz)=85|
sr_14151|14151|r|Beverages, carbonated, low calorie, other than cola or pepper, with aspartame, contains caffeine|0 0.1 0 0|cup=237;can=355|
sr_16614|16614|r|MORNINGSTAR FARMS Breakfast Sandwich Veggie Scramble & Cheese English Muffin, frozen, unprepared|149 10.4 4.8 18.9||
sr_17048|17048|r|Lamb, domestic, shoulder, arm, separable lean only, trimmed to 1/4" fat, choice, cooked, braised|279 35.5 14.1 0|serving (3 oz)=85|
sr_17049|17049|r|Lamb, domestic, shoulder, arm, separable lean only, trimmed to 1/4" fat, choice, cooked, broiled|200 27.7 9 0|serving (3 oz)=85|
sr_17050|17050|r|Lamb, domestic, shoulder, arm, separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|192 25.5 9.3 0|serving (3 oz)=85|
sr_17256|17256|r|Lamb, New Zealand, imported, frozen, foreshank, separable lean and fat, trimmed to 1/8" fat, raw|223 18 16.2 0|serving (1 oz)=28|
sr_17405|17405|r|Lamb, New Zealand, imported, leg chop/steak, bone-in, separable lean and fat, cooked, fast fried|212 24.3 12.8 0|serving (3 oz)=85|
sr_17419|17419|r|Lamb, New Zealand, imported, rack - fully frenched, separable lean and fat, cooked, fast roasted|195 23.6 11.2 0|serving (3 oz)=85|
sr_17422|17422|r|Lamb, New Zealand, imported, tunnel-boned leg, chump off, shank off, separable lean and fat, raw|121 20.9 4.1 0|serving (4 oz)=113|
sr_23075|23075|r|Beef, chuck eye steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|215 28 11.5 0|serving (3 oz)=85;steak=307|
sr_23076|23076|r|Beef, chuck eye steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|199 27.9 9.8 0|serving (3 oz)=85;steak=309|
sr_23123|23123|r|Beef, chuck, mock tender steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|131 21.2 5.2 0|serving (3 oz)=85;steak=204|
sr_23124|23124|r|Beef, chuck, mock tender steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|122 21.1 4.2 0|serving (3 oz)=85;steak=191|
sr_23334|23334|r|Beef, round, eye of round steak, boneless separable lean and fat, trimmed to 0" fat, choice, raw|127 23.2 3.8 0|serving (3 oz)=85;steak=133|
sr_23498|23498|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, select, cooked|167 27.5 6.4 0|serving (3 oz)=85|
sr_23592|23592|r|Beef, round, top round, steak, separable lean only, trimmed to 1/8" fat, select, cooked, broiled|177 31.6 4.7 0|serving (1 oz)=28|
sr_23621|23621|r|Beef, round, top round, steak, separable lean only, trimmed to 1/8" fat, choice, cooked, broiled|193 32 6.3 0|serving (1 oz)=28|
sr_05315|05315|r|Duck, young duckling, domesticated, White Pekin, breast, meat and skin, boneless, cooked, roasted|202 24.5 10.9 0|serving (3 oz)=85|
sr_06252|06252|r|CAMPBELL'S CHUNKY Microwavable Bowls, Sirloin Burger with Country Vegetables Soup, ready-to-serve|57 3.3 1.4 7.4|serving=245|
sr_08123|08123|r|Cereals, oats, instant, fortified, plain, prepared with water (boiling water added or microwaved)|68 2.4 1.4 11.7|cup, cooked=234|
sr_10228|10228|r|Pork, fresh, composite of trimmed retail cuts (loin and shoulder blade), separable lean only, raw|144 21.2 5.9 0|serving (1 oz)=28|
sr_13362|13362|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 0" fat, choice, cooked|233 28.2 12.5 0|serving (3 oz)=85|
sr_13363|13363|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 0" fat, select, cooked|203 28.6 9.2 0|serving (3 oz)=85|
sr_13371|13371|r|Beef, brisket, point half, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|358 23.5 28.5 0|serving (3 oz)=85|
sr_13410|13410|r|Beef, round, bottom round, steak, separable lean only, trimmed to 0" fat, choice, cooked, braised|223 33.1 9 0|serving (3 oz)=85|
sr_13411|13411|r|Beef, round, bottom round, roast, separable lean only, trimmed to 0" fat, choice, cooked, roasted|185 27.2 7.6 0|serving (3 oz)=85|
sr_13413|13413|r|Beef, round, bottom round, steak, separable lean only, trimmed to 0" fat, select, cooked, braised|206 34.9 6.3 0|serving (3 oz)=85|
sr_13422|13422|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|196 27 8.9 0|serving (3 oz)=85|
sr_13423|13423|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|181 26.6 7.5 0|serving (3 oz)=85|
sr_13519|13519|r|Beef, shoulder top blade steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|139 20.4 6.4 0|serving (3 oz)=85;steak=1438|
sr_13834|13834|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, prime, cooked, broiled|386 22 32.4 0|serving (3 oz)=85|
sr_13835|13835|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, prime, cooked, roasted|400 22.6 33.7 0|serving (3 oz)=85|
sr_13918|13918|r|Beef, tenderloin, steak, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, broiled|267 26.5 17.1 0|serving (3 oz)=85|
sr_13919|13919|r|Beef, tenderloin, roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|324 23.9 24.6 0|serving (3 oz)=85|
sr_17005|17005|r|Lamb, domestic, composite of trimmed retail cuts, separable fat, trimmed to 1/4" fat, choice, raw|665 6.7 70.6 0|serving (1 oz)=28|
sr_17081|17081|r|Lamb, New Zealand, imported, rack - partly frenched, separable lean and fat, cooked, fast roasted|253 22.1 18.3 0|serving=85|
sr_17296|17296|r|Lamb, Australian, imported, fresh, leg, shank half, separable lean only, trimmed to 1/8" fat, raw|133 20.5 5.1 0|serving (1 oz)=28|
sr_17328|17328|r|Lamb, Australian, imported, fresh, shoulder, blade, separable lean only, trimmed to 1/8" fat, raw|164 19.1 9.1 0|serving (1 oz)=28|
sr_21153|21153|r|Fast foods, submarine sandwich, turkey, roast beef and ham on white bread with lettuce and tomato|146 10.7 2.4 20.4|serving (12 inch, sub)=413;serving (6 inch, sub)=207|
sr_21393|21393|r|Fast foods, hamburger; single, regular patty; double decker bun with condiments and special sauce|259 12.2 13.3 22.7|item=205|
sr_21461|21461|r|Fast foods, grilled chicken, bacon and tomato club sandwich, with cheese, lettuce, and mayonnaise|220 17.2 8.1 19.9|sandwich=268|
sr_21462|21462|r|Fast foods, crispy chicken, bacon, and tomato club sandwich, with cheese, lettuce, and mayonnaise|257 15.4 11.8 22.6|sandwich=271|
sr_23001|23001|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw|214 20.5 14.1 0|serving (3 oz)=85;steak=534|
sr_23055|23055|r|Beef, round, knuckle, tip side, steak, separable lean and fat, trimmed to 0" fat, all grades, raw|129 21.7 4 0|serving (3 oz)=85;steak=207|
sr_23072|23072|r|Beef, chuck eye Country-Style ribs, boneless, separable lean only, trimmed to 0" fat, choice, raw|152 20.9 7.7 0|serving (3 oz)=85;piece=325|
sr_23073|23073|r|Beef, chuck eye Country-Style ribs, boneless, separable lean only, trimmed to 0" fat, select, raw|137 21.1 5.9 0|serving (3 oz)=85;piece=340|
sr_23089|23089|r|Beef, chuck, mock tender steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|123 21.3 4.2 0|serving (3 oz)=85;steak=198|
sr_23151|23151|r|Beef, rib eye steak/roast, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, choice, raw|173 20.9 10 0|serving (3 oz)=85;steak=456|
sr_23152|23152|r|Beef, rib eye steak/roast, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, select, raw|155 21.7 7.6 0|serving (3 oz)=85;steak=471|
sr_23218|23218|r|Beef, plate steak, boneless, inside skirt, separable lean and fat, trimmed to 0" fat, choice, raw|195 20.1 12.8 0|serving (3 oz)=85;steak=388|
sr_23219|23219|r|Beef, plate steak, boneless, inside skirt, separable lean and fat, trimmed to 0" fat, select, raw|174 20.9 10.1 0|serving (3 oz)=85;steak=373|
sr_23234|23234|r|Beef, rib, back ribs, bone-in, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|372 23.3 31 0|serving (3 oz)=85;ribs=1197|
sr_23235|23235|r|Beef, rib, back ribs, bone-in, separable lean and fat, trimmed to 0" fat, select, cooked, braised|341 25.6 26.6 0|serving (3 oz)=85;ribs=1102|
sr_23248|23248|r|Beef, top loin filet, boneless, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|203 29 9.5 0.4|fillet=135|
sr_23249|23249|r|Beef, top loin filet, boneless, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|184 29.9 7.1 0.2|fillet=135|
sr_23267|23267|r|Beef, ribeye cap steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|259 24.2 17.2 1.8|serving (3 oz)=85;steak=208|
sr_23268|23268|r|Beef, ribeye cap steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|226 25.3 13.4 1.1|serving (3 oz)=85;steak=211|
sr_23272|23272|r|Beef, ribeye filet, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|199 28.8 9.2 0.2|fillet=135|
sr_23331|23331|r|Beef, round, eye of round roast, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|127 23.3 3.7 0|serving (3 oz)=85|
sr_23332|23332|r|Beef, round, eye of round roast, boneless, separable lean and fat, trimmed to 0" fat, select, raw|120 23.3 3 0|serving (3 oz)=85|
sr_23335|23335|r|Beef, round, eye of round steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|120 23.3 3 0|serving (3 oz)=85;steak=151|
sr_23483|23483|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, all grades, raw|140 22.2 5.4 0|serving (3 oz)=85|
sr_23602|23602|r|Beef, chuck, arm pot roast, separable lean only, trimmed to 1/8" fat, all grades, cooked, braised|214 34.7 7.4 0|serving (1 oz)=28|
sr_27008|27008|r|CAMPBELL'S CHUNKY Soups, HEALTHY REQUEST Microwavable Bowls, Grilled Chicken & Sausage Gumbo Soup|53 2.9 1.2 7.4|cup=245|
sr_04657|04657|r|Oil, industrial, palm kernel (hydrogenated), confection fat, uses similar to 95 degree hard butter|884 0 100 0|tablespoon=14;cup=218|
sr_13373|13373|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|297 28.9 19.2 0|serving (3 oz)=85|
sr_13395|13395|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 0" fat, choice, cooked, broiled|225 28 11.7 0|serving (3 oz)=85|
sr_13396|13396|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 0" fat, select, cooked, broiled|198 28 8.7 0|serving (3 oz)=85|
sr_13424|13424|r|Beef, round, tip round, roast, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|174 27.5 6.2 0|serving (3 oz)=85|
sr_13478|13478|r|Beef, short loin, t-bone steak, bone-in, separable lean only, trimmed to 1/8" fat, all grades, raw|153 22.2 6.5 0|serving (3 oz)=85;steak=460|
sr_13806|13806|r|Beef, brisket, flat half, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|289 28.8 18.4 0|serving (3 oz)=85|
sr_13816|13816|r|Beef, chuck, blade roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|341 26.8 25.1 0|serving (3 oz)=85|
sr_13828|13828|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|352 22.3 28.5 0|serving (3 oz)=85|
sr_13829|13829|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|365 22.6 29.8 0|serving (3 oz)=85|
sr_13831|13831|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|315 22.7 24.2 0|serving (3 oz)=85|
sr_13832|13832|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|330 23.1 25.6 0|serving (3 oz)=85|
sr_13902|13902|r|Beef, round, top round, steak, separable lean and fat, trimmed to 1/8" fat, prime, cooked, broiled|225 31.3 10.1 0|serving (3 oz)=85|
sr_13930|13930|r|Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, broiled|243 27 14.2 0|serving (3 oz)=85|
sr_13980|13980|r|Beef, chuck, short ribs, boneless, separable lean only, trimmed to 0" fat, choice, cooked, braised|250 28.8 15 0|serving (3 oz)=85;piece=272|
sr_13981|13981|r|Beef, chuck, short ribs, boneless, separable lean only, trimmed to 0" fat, select, cooked, braised|224 28.8 12.1 0|serving (3 oz)=85;piece=315|
sr_14166|14166|r|Beverages, carbonated, low calorie, cola or pepper-types, with sodium saccharin, contains caffeine|0 0 0 0.1|cup=237;bottle=474|
sr_14425|14425|r|Beverages, Orange-flavor drink, breakfast type, with pulp, frozen concentrate, prepared with water|49 0 0.1 12.2|cup=248|
sr_17018|17018|r|Lamb, domestic, leg, shank half, separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|180 28.2 6.7 0|serving (3 oz)=85|
sr_17056|17056|r|Lamb, domestic, shoulder, blade, separable lean only, trimmed to 1/4" fat, choice, cooked, braised|288 32.4 16.6 0|serving (3 oz)=85|
sr_17057|17057|r|Lamb, domestic, shoulder, blade, separable lean only, trimmed to 1/4" fat, choice, cooked, broiled|211 25.5 11.3 0|serving (3 oz)=85|
sr_17058|17058|r|Lamb, domestic, shoulder, blade, separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|209 24.6 11.6 0|serving (3 oz)=85|
sr_17062|17062|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable lean and fat, raw|277 16.7 22.7 0|serving (1 oz)=28|
sr_17065|17065|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable lean only, cooked|206 29.6 8.9 0|serving (3 oz)=85|
sr_17313|17313|r|Lamb, Australian, imported, fresh, loin, separable lean only, trimmed to 1/8" fat, cooked, broiled|192 26.5 8.8 0|serving (3 oz)=85|
sr_17322|17322|r|Lamb, Australian, imported, fresh, shoulder, arm, separable lean and fat, trimmed to 1/8" fat, raw|243 17.1 18.9 0|serving (1 oz)=28;serving (3 oz)=85|
sr_21146|21146|r|School Lunch, pizza, BIG DADDY'S LS 16" 51% Whole Grain Rolled Edge Turkey Pepperoni Pizza, frozen|248 13.6 9.3 27.4|slice=156|
sr_21150|21150|r|SUBWAY, sweet onion chicken teriyaki sub on white bread with lettuce, tomato and sweet onion sauce|155 10.9 2.4 22.5|serving (6 inch, sub)=228;serving (12 inch, sub)=457|
sr_23154|23154|r|Beef, rib eye steak/roast, boneless, lip-on, separable lean only, trimmed to 1/8" fat, choice, raw|161 21.6 8.3 0|serving (3 oz)=85;steak=350|
sr_23155|23155|r|Beef, rib eye steak/roast, boneless, lip-on, separable lean only, trimmed to 1/8" fat, select, raw|148 22.6 6.4 0|serving (3 oz)=85;steak=376|
sr_23163|23163|r|Beef, plate steak, boneless, inside skirt, separable lean only, trimmed to 0" fat, all grades, raw|164 21.2 8.8 0|serving (3 oz)=85;steak=382|
sr_23180|23180|r|Beef, rib, back ribs, bone-in, separable lean only, trimmed to 0" fat, all grades, cooked, braised|299 28.4 20.6 0|serving (3 oz)=85;ribs=1159|
sr_23225|23225|r|Beef, plate steak, boneless, outside skirt, separable lean and fat, trimmed to 0" fat, choice, raw|238 17.7 18.4 0.4|serving (3 oz)=85;steak=268|
sr_23226|23226|r|Beef, plate steak, boneless, outside skirt, separable lean and fat, trimmed to 0" fat, select, raw|222 18.4 16.3 0.4|serving (3 oz)=85;steak=264|
sr_23230|23230|r|Beef, rib eye steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, all grades, raw|228 19.3 16.7 0.1|serving (3 oz)=85;steak=326|
sr_23245|23245|r|Beef, loin, top sirloin cap steak, boneless, separable lean only, trimmed to 1/8" fat, choice, raw|138 21.3 5.8 0|serving (3 oz)=85;steak=238|
sr_23246|23246|r|Beef, loin, top sirloin cap steak, boneless, separable lean only, trimmed to 1/8" fat, select, raw|128 21.4 4.7 0|serving (3 oz)=85;steak=199|
sr_23254|23254|r|Beef, top loin petite roast/filet, boneless, separable lean only, trimmed to 1/8" fat, choice, raw|149 22.5 6.5 0.2|serving (3 oz)=85;fillet=178|
sr_23255|23255|r|Beef, top loin petite roast/filet, boneless, separable lean only, trimmed to 1/8" fat, select, raw|135 22.8 4.9 0|serving (3 oz)=85;fillet=166|
sr_23324|23324|r|Beef, round, top round steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|124 23.5 3.3 0|serving (3 oz)=85;steak=344|
sr_23327|23327|r|Beef, round, top round roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|125 23.5 3.5 0|serving (3 oz)=85|
sr_23336|23336|r|Beef, loin, tenderloin roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|149 21.7 6.9 0|serving (3 oz)=85|
sr_23342|23342|r|Beef, loin, tenderloin steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|147 21.7 6.7 0|serving (3 oz)=85;steak=170|
sr_23360|23360|r|Beef, round, eye of round roast, boneless, separable lean only, trimmed to 0" fat, all grades, raw|121 23.4 3 0|serving (3 oz)=85|
sr_23363|23363|r|Beef, round, eye of round steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|121 23.4 3 0|serving (3 oz)=85;steak=140|
sr_23370|23370|r|Beef, loin, top loin steak, boneless, lip off, separable lean only, trimmed to 0" fat, choice, raw|149 22.9 6.3 0|serving (3 oz)=85;steak=266|
sr_23371|23371|r|Beef, loin, top loin steak, boneless, lip off, separable lean only, trimmed to 0" fat, select, raw|135 23.3 4.7 0|serving (3 oz)=85;steak=268|
sr_23482|23482|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 0" fat, all grades, raw|169 21 9.3 0.1|serving (4 oz)=114|
sr_23533|23533|r|Beef, shoulder steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|186 28.2 7.3 0||
sr_23536|23536|r|Beef, shoulder steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|177 28.4 6.1 0|serving (3 oz)=85;steak=297|
sr_42158|42158|r|Creamy dressing, made with sour cream and/or buttermilk and oil, reduced calorie, cholesterol-free|140 1 8 16|tablespoon=15;cup=234|
sr_04665|04665|r|Margarine, industrial, non-dairy, cottonseed, soy oil (partially hydrogenated ), for flaky pastries|714 1.9 80.2 0|tablespoon=14|
sr_04697|04697|r|Margarine-like, vegetable oil spread, 60% fat, stick/tub/bottle, without salt, with added vitamin D|542 0.2 59.8 0.9|tablespoon=14|
sr_09411|09411|r|Apple juice, frozen concentrate, unsweetened, diluted with 3 volume water, with added ascorbic acid|47 0.1 0.1 11.5|cup=239|
sr_10946|10946|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean only, with added solution, raw|122 18.3 5.4 0.2|serving (3 oz)=85|
sr_13386|13386|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|372 22.8 30.5 0|serving (3 oz)=85|
sr_13387|13387|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 0" fat, select, cooked, roasted|331 23.5 25.5 0|serving (3 oz)=85|
sr_13798|13798|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, choice, cooked|268 25.9 17.7 0|serving (3 oz)=85|
sr_13800|13800|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, select, cooked|245 26.1 15.1 0|serving (3 oz)=85|
sr_13808|13808|r|Beef, brisket, point half, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|349 24.4 27.2 0|serving (3 oz)=85|
sr_13886|13886|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|228 27.3 12.3 0|serving (3 oz)=85|
sr_13888|13888|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|210 27.6 10.2 0|serving (3 oz)=85|
sr_13896|13896|r|Beef, round, top round, steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|224 30.7 10.3 0|serving (3 oz)=85|
sr_13900|13900|r|Beef, round, top round, steak, separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|201 30.6 7.7 0|serving (3 oz)=85|
sr_16613|16613|r|MORNINGSTAR FARMS Breakfast Sandwich Veggie Sausage Egg & Cheese English Muffin, frozen, unprepared|205 14.3 9.4 18.7||
sr_17044|17044|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/4" fat, choice, cooked, braised|346 30.4 24 0|serving (3 oz)=85|
sr_17045|17045|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/4" fat, choice, cooked, broiled|281 24.4 19.6 0|serving (3 oz)=85|
sr_17046|17046|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|279 22.5 20.2 0|serving (3 oz)=85|
sr_17247|17247|r|Lamb, domestic, shoulder, arm, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|337 31.1 22.7 0|serving (3 oz)=85|
sr_18958|18958|r|Pan Dulce, LA RICURA, Salpora de Arroz con Azucar, cookie-like, contains wheat flour and rice flour|445 8.8 16.1 66.3|piece=42|
sr_23061|23061|r|Beef, round, knuckle, tip center, steak, separable lean and fat, trimmed to 0" fat, all grades, raw|143 20.9 5.9 0|serving (3 oz)=85;steak=197|
sr_23081|23081|r|Beef, shoulder pot roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, braised|200 31.3 8.3 0|serving (3 oz)=85|
sr_23082|23082|r|Beef, shoulder pot roast, boneless, separable lean only, trimmed to 0" fat, select, cooked, braised|190 31.7 7 0|serving (3 oz)=85|
sr_23111|23111|r|Beef, shoulder pot roast or steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|133 21.2 5.3 0.1|serving (3 oz)=85;steak=361|
sr_23112|23112|r|Beef, shoulder pot roast or steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|127 21.7 4.4 0|serving (3 oz)=85;steak=381|
sr_23141|23141|r|Beef, chuck eye steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|283 25 20.4 0|serving (3 oz)=85;steak=307|
sr_23142|23142|r|Beef, chuck eye steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|267 25 18.6 0|serving (3 oz)=85;steak=309|
sr_23169|23169|r|Beef, plate steak, boneless, outside skirt, separable lean only, trimmed to 0" fat, all grades, raw|206 18.7 14.5 0.2|serving (3 oz)=85;steak=266|
sr_23263|23263|r|Beef, ribeye petite roast/filet, boneless, separable lean only, trimmed to 0" fat, all grades, raw|133 22.7 4.7 0|serving (3 oz)=85;fillet=164|
sr_23384|23384|r|Beef, loin, top loin steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, select, raw|135 23.3 4.7 0|serving (3 oz)=85;steak=304|
sr_23385|23385|r|Beef, loin, top loin steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, choice, raw|149 22.9 6.3 0|serving (3 oz)=85;steak=301|
sr_23509|23509|r|Beef, chuck, mock tender steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|159 25.9 5.4 0|serving (3 oz)=85|
sr_23516|23516|r|Beef, shoulder steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|175 28.6 5.8 0|serving (3 oz)=85|
sr_23591|23591|r|Beef, round, eye of round, roast, separable lean only, trimmed to 1/8" fat, select, cooked, roasted|163 29.6 4.1 0|serving (1 oz)=28|
sr_23593|23593|r|Beef, round, bottom round, steak, separable lean only, trimmed to 1/8" fat, select, cooked, braised|205 34.5 6.4 0|serving (1 oz)=28|
sr_23619|23619|r|Beef, round, bottom round, roast, separable lean only, trimmed to 1/8" fat, choice, cooked, roasted|179 27.6 6.8 0|serving (1 oz)=28|
sr_23620|23620|r|Beef, round, eye of round, roast, separable lean only, trimmed to 1/8" fat, choice, cooked, roasted|175 29.9 5.3 0|serving (1 oz)=28|
sr_23622|23622|r|Beef, round, bottom round, steak, separable lean only, trimmed to 1/8" fat, choice, cooked, braised|228 34.2 9 0|serving (1 oz)=28|
sr_23626|23626|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 1/8"fat, choice, cooked, broiled|202 28.3 9.1 0|serving (1 oz)=28|
sr_43345|43345|r|Beverages, fruit-flavored drink, powder, with high vitamin C with other added vitamins, low calorie|227 0.3 0.2 91|teaspoon=2|
sr_10093|10093|r|Pork, fresh, composite of trimmed retail cuts (leg, loin, and shoulder), separable lean only, cooked|201 27.5 9.2 0|serving (3 oz)=85|
sr_10226|10226|r|Pork, fresh, composite of trimmed retail cuts (loin and shoulder blade), separable lean and fat, raw|177 20.1 10.1 0|serving (1 oz)=28|
sr_10229|10229|r|Pork, fresh, composite of trimmed retail cuts (loin and shoulder blade), separable lean only, cooked|211 29.5 9.4 0|serving (3 oz)=85|
sr_13388|13388|r|Beef, rib, large end (ribs 6-9), separable lean only, trimmed to 0" fat, all grades, cooked, roasted|238 27.5 13.4 0|serving (3 oz)=85|
sr_13401|13401|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|230 32.7 10 0|serving (3 oz)=85|
sr_13402|13402|r|Beef, round, bottom round, roast, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|199 26.8 9.4 0|serving (3 oz)=85|
sr_13404|13404|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 0" fat, select, cooked, braised|217 34.4 7.7 0|serving (3 oz)=85|
sr_13405|13405|r|Beef, round, bottom round, roast, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|175 28.1 6.1 0|serving (3 oz)=85|
sr_13467|13467|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 0" fat, choice, cooked, broiled|224 25.5 12.8 0|serving (3 oz)=85;serving=85|
sr_13470|13470|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 0" fat, select, cooked, broiled|194 26.9 8.8 0|serving (3 oz)=85;serving=85|
sr_13647|13647|r|Beef, shoulder pot roast or steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|123 21.6 4.1 0|serving (3 oz)=85;steak=1027|
sr_13795|13795|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, all grades, raw|214 20 14.4 0|serving (4 oz)=114|
sr_13810|13810|r|Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|302 30.1 19.2 0|serving (3 oz)=85|
sr_13848|13848|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, prime, cooked, broiled|404 20.7 35 0|serving (3 oz)=85|
sr_13849|13849|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, prime, cooked, roasted|393 22.9 32.7 0|serving (3 oz)=85|
sr_13863|13863|r|Beef, shoulder top blade steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|146 20.2 7.3 0|serving (3 oz)=85;steak=239|
sr_13908|13908|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|294 24.2 21.1 0|serving (3 oz)=85;steak=360|
sr_13977|13977|r|Beef, plate, inside skirt steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|205 26.7 10.1 0|serving (3 oz)=85|
sr_14537|14537|r|Carbonated beverage, low calorie, other than cola or pepper, with sodium saccharin, without caffeine|0 0 0 0.1|cup=237;can=355|
sr_17006|17006|r|Lamb, domestic, composite of trimmed retail cuts, separable fat, trimmed to 1/4" fat, choice, cooked|586 12.2 59.2 0|serving (3 oz)=85|
sr_17022|17022|r|Lamb, domestic, leg, sirloin half, separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|204 28.4 9.2 0|serving (3 oz)=85|
sr_17294|17294|r|Lamb, Australian, imported, fresh, leg, shank half, separable lean and fat, trimmed to 1/8" fat, raw|201 18.6 13.5 0|serving (1 oz)=28|
sr_17326|17326|r|Lamb, Australian, imported, fresh, shoulder, blade, separable lean and fat, trimmed to 1/8" fat, raw|262 16.5 21.3 0|serving (1 oz)=28|
sr_21400|21400|r|Fast foods, cheeseburger; double, regular patty; double decker bun with condiments and special sauce|261 11.9 14.1 21.5|item=219|
sr_23008|23008|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|281 25.2 19.2 0|serving (3 oz)=85;steak=368|
sr_23041|23041|r|Beef, chuck, shoulder clod, top blade, steak, separable lean and fat, trimmed to 0" fat, choice, raw|182 18.8 11.3 0|serving (3 oz)=85;steak=254|
sr_23043|23043|r|Beef, chuck, shoulder clod, top blade, steak, separable lean and fat, trimmed to 0" fat, select, raw|166 19.4 9.2 0|serving (3 oz)=85;steak=243|
sr_23077|23077|r|Beef, chuck eye steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|209 27.9 10.8 0|serving (3 oz)=85;steak=308|
sr_23122|23122|r|Beef, chuck, mock tender steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|128 21.1 4.8 0|serving (3 oz)=85;steak=198|
sr_23138|23138|r|Beef, chuck eye Country-Style ribs, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|210 18.9 15 0|serving (3 oz)=85;piece=325|
sr_23139|23139|r|Beef, chuck eye Country-Style ribs, boneless, separable lean and fat, trimmed to 0" fat, select, raw|196 19.1 13.3 0|serving (3 oz)=85;piece=340|
sr_23193|23193|r|Beef, rib eye steak/roast, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, raw|260 17.9 21 0|serving (3 oz)=85;steak=456|
sr_23194|23194|r|Beef, rib eye steak/roast, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, select, raw|248 18.4 19.3 0|serving (3 oz)=85;steak=471|
sr_23276|23276|r|Beef, ribeye petite roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, roasted|188 28 8.4 0|serving (3 oz)=85|
sr_23277|23277|r|Beef, ribeye petite roast, boneless, separable lean only, trimmed to 0" fat, select, cooked, roasted|164 28.4 5.7 0|serving (3 oz)=85|
sr_23285|23285|r|Beef, top loin filet, boneless, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|253 26.8 15.9 0.6|fillet=135|
sr_23286|23286|r|Beef, top loin filet, boneless, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|219 28.3 11.6 0.4|fillet=135|
sr_23484|23484|r|Beef, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, all grades, cooked|194 29 8.2 0|serving (4 oz)=114|
sr_23586|23586|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 1/8" fat, select, cooked, broiled|188 30.9 6.2 0|serving (1 oz)=28|
sr_23589|23589|r|Beef, short loin, top loin, steak, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|177 29.4 5.7 0|serving (1 oz)=28|
sr_23590|23590|r|Beef, round, bottom round , roast, separable lean only, trimmed to 1/8" fat, select, cooked, roasted|164 28.5 4.7 0|serving (1 oz)=28|
sr_23608|23608|r|Beef, round, top round, steak, separable lean only, trimmed to 1/8" fat, all grades, cooked, broiled|185 31.8 5.5 0|serving (1 oz)=28|
sr_23630|23630|r|Beef, short loin, top loin, steak, separable lean only, trimmed to 1/8" fat, choice, cooked, broiled|201 29.2 8.5 0|serving (1 oz)=28|
sr_23647|23647|r|Beef, bottom sirloin, tri-tip roast, separable lean only, trimmed to 0" fat, choice, cooked, roasted|193 26.3 9.7 0|serving (3 oz)=85|
sr_23649|23649|r|Beef, bottom sirloin, tri-tip roast, separable lean only, trimmed to 0" fat, select, cooked, roasted|179 27.2 7 0|serving (3 oz)=85|
sr_04654|04654|r|Oil, industrial, soy (partially hydrogenated) and cottonseed, principal use as a tortilla shortening|884 0 100 0|tablespoon=14;cup=218|
sr_09018|09018|r|Apple juice, frozen concentrate, unsweetened, diluted with 3 volume water without added ascorbic acid|47 0.1 0.1 11.5|cup=239|
sr_10927|10927|r|Pork, cured, ham with natural juices, spiral slice, boneless, separable lean and fat, heated, roasted|139 22.2 5.1 1.1|slice=145|
sr_10953|10953|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean and fat,with added solution, raw|169 17.2 11.1 0.2|serving (3 oz)=85;steak=393|
sr_13361|13361|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 0" fat, all grades, cooked|230 28.4 12.4 0|serving (3 oz)=85|
sr_13392|13392|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, choice, cooked, broiled|312 24.7 22.8 0|serving (3 oz)=85|
sr_13393|13393|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, select, cooked, broiled|285 24.9 19.8 0|serving (3 oz)=85|
sr_13407|13407|r|Beef, round, bottom round, steak, separable lean only, trimmed to 0" fat, all grades, cooked, braised|214 34 7.7 0|serving (3 oz)=85|
sr_13408|13408|r|Beef, round, bottom round, roast, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|177 27.8 6.5 0|serving (3 oz)=85|
sr_13421|13421|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|188 26.8 8.2 0|serving (3 oz)=85|
sr_13842|13842|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|370 20.9 31.2 0|serving (3 oz)=85|
sr_13843|13843|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|378 22.5 31.3 0|serving (3 oz)=85|
sr_13845|13845|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|324 21.6 25.7 0|serving (3 oz)=85|
sr_13846|13846|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|333 23.4 25.8 0|serving (3 oz)=85|
sr_13979|13979|r|Beef, plate, outside skirt steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|233 24.2 14.4 0|serving (3 oz)=85|
sr_14427|14427|r|Beverages, Orange drink, breakfast type, with juice and pulp, frozen concentrate, prepared with water|45 0.1 0 11.3|cup=250|
sr_17013|17013|r|Lamb, domestic, leg, whole (shank and sirloin), separable lean only, trimmed to 1/4" fat, choice, raw|128 20.6 4.5 0|serving (1 oz)=28|
sr_17016|17016|r|Lamb, domestic, leg, shank half, separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|225 26.4 12.5 0|serving (3 oz)=85|
sr_17052|17052|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/4" fat, choice, cooked, braised|345 28.5 24.7 0|serving (3 oz)=85|
sr_17053|17053|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/4" fat, choice, cooked, broiled|278 23.1 19.9 0|serving (3 oz)=85|
sr_17054|17054|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|281 22.3 20.6 0|serving (3 oz)=85|
sr_17063|17063|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable lean and fat, cooked|305 24.4 22.3 0|serving (3 oz)=85|
sr_17233|17233|r|Lamb, domestic, leg, shank half, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|217 26.7 11.4 0|serving (3 oz)=85|
sr_17251|17251|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|339 28.9 23.9 0|serving (3 oz)=85|
sr_17252|17252|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|267 23.5 18.5 0|serving (3 oz)=85|
sr_17253|17253|r|Lamb, domestic, shoulder, blade, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|270 22.6 19.2 0|serving (3 oz)=85|
sr_17311|17311|r|Lamb, Australian, imported, fresh, loin, separable lean and fat, trimmed to 1/8" fat, cooked, broiled|219 25.5 12.3 0|serving (3 oz)=85|
sr_23074|23074|r|Beef, chuck eye Country-Style ribs, boneless, separable lean only, trimmed to 0" fat, all grades, raw|146 21 7 0|serving (3 oz)=85;piece=331|
sr_23126|23126|r|Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|317 25.3 24.1 0|serving (3 oz)=85;piece=272|
sr_23127|23127|r|Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, braised|287 25.8 20.4 0|serving (3 oz)=85;piece=315|
sr_23150|23150|r|Beef, rib eye steak/roast, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, all grades, raw|166 21.2 9 0|serving (3 oz)=85;steak=462|
sr_23202|23202|r|Beef, rib eye steak/roast, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, raw|253 18.4 20 0|serving (3 oz)=85;steak=350|
sr_23213|23213|r|Beef, rib eye steak/roast, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, select, raw|230 19.6 16.9 0|serving (3 oz)=85;steak=376|
sr_23217|23217|r|Beef, plate steak, boneless, inside skirt, separable lean and fat, trimmed to 0" fat, all grades, raw|187 20.4 11.7 0|serving (3 oz)=85;steak=382|
sr_23233|23233|r|Beef, rib, back ribs, bone-in, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|360 24.2 29.2 0|serving (3 oz)=85;ribs=1159|
sr_23247|23247|r|Beef, top loin filet, boneless, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|195 29.3 8.5 0.3|fillet=135|
sr_23266|23266|r|Beef, ribeye cap steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|246 24.7 15.7 1.5|serving (3 oz)=85;steak=209|
sr_23282|23282|r|Beef, loin, top sirloin cap steak, boneless, separable lean and fat, trimmed to 1/8" fat, choice, raw|199 19.7 13.4 0|serving (3 oz)=85;steak=238|
sr_23283|23283|r|Beef, loin, top sirloin cap steak, boneless, separable lean and fat, trimmed to 1/8" fat, select, raw|179 20.1 10.9 0|serving (3 oz)=85;steak=199|
sr_23291|23291|r|Beef, top loin petite roast/filet, boneless, separable lean and fat, trimmed to 1/8" fat, choice, raw|199 20.8 12.6 0.6|serving (3 oz)=85;fillet=178|
sr_23292|23292|r|Beef, top loin petite roast/filet, boneless, separable lean and fat, trimmed to 1/8" fat, select, raw|170 21.6 9.3 0|serving (3 oz)=85;fillet=166|
sr_23303|23303|r|Beef, Australian, imported, grass-fed, loin, top loin steak/roast, boneless, separable lean only, raw|131 21.8 4.9 0|serving (4 oz)=114|
sr_23330|23330|r|Beef, round, eye of round roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|124 23.3 3.4 0|serving (3 oz)=85|
sr_23333|23333|r|Beef, round, eye of round steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|124 23.3 3.5 0|serving (3 oz)=85;steak=140|
sr_23340|23340|r|Beef, loin, top loin steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, choice, raw|171 22.2 9.2 0|serving (3 oz)=85;steak=266|
sr_23341|23341|r|Beef, loin, top loin steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, select, raw|151 22.8 6.7 0|serving (3 oz)=85;steak=268|
sr_32021|32021|r|Spanish rice mix, dry mix, prepared (with canola/vegetable oil blend or diced tomatoes and margarine)|125 3.3 2.4 22.7|cup=198|
sr_05318|05318|r|Duck, young duckling, domesticated, White Pekin, leg, meat only, bone in, cooked without skin, braised|178 29.1 6 0|serving (3 oz)=85;cup, chopped or diced, cooked=174|
sr_09528|09528|r|Ruby Red grapefruit juice blend (grapefruit, grape, apple), OCEAN SPRAY, bottled, with added vitamin C|44 0.5 0.1 10.5|cup=248|
sr_13232|13232|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|221 27.7 11.4 0|serving (3 oz)=85;steak=417|
sr_13394|13394|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 0" fat, all grades, cooked, broiled|193 29.4 7.5 0|serving (3 oz)=85|
sr_13469|13469|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|203 28.9 8.8 0|serving (3 oz)=85;steak=426|
sr_13473|13473|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|247 24.2 15.9 0|serving (3 oz)=85|
sr_13825|13825|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, all grades, cooked, broiled|337 22.4 26.8 0|serving (3 oz)=85|
sr_13826|13826|r|Beef, rib, whole (ribs 6-12), separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|351 22.8 28.1 0|serving (3 oz)=85|
sr_13860|13860|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, prime, cooked, broiled|354 24.1 27.9 0|serving (3 oz)=85|
sr_13861|13861|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, prime, cooked, roasted|411 22.2 35.1 0|serving (3 oz)=85|
sr_13872|13872|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|254 32.9 12.6 0|serving (3 oz)=85|
sr_13873|13873|r|Beef, round, bottom round, roast, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|223 26.1 12.4 0|serving (3 oz)=85|
sr_13875|13875|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 1/8" fat, select, cooked, braised|240 32.7 11.2 0|serving (3 oz)=85|
sr_13876|13876|r|Beef, round, bottom round, roast, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|212 26.8 10.9 0|serving (3 oz)=85|
sr_13880|13880|r|Beef, round, eye of round, roast, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|212 28.5 10.1 0|serving (3 oz)=85|
sr_13882|13882|r|Beef, round, eye of round, roast, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|204 28.1 9.3 0|serving (3 oz)=85|
sr_13893|13893|r|Beef, round, top round steak, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, broiled|204 30.7 9 0|serving (3 oz)=85|
sr_13982|13982|r|Beef, chuck, short ribs, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, braised|240 28.8 13.8 0|serving (3 oz)=85;piece=289|
sr_17039|17039|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean only, trimmed to 1/4" fat, choice, raw|144 19.6 6.8 0|serving (1 oz)=28|
sr_17263|17263|r|Lamb, New Zealand, imported, frozen, rib, separable lean and fat, trimmed to 1/8" fat, cooked, roasted|317 19.9 25.7 0|serving (3 oz)=85|
sr_17443|17443|r|Lamb, Australian, imported, fresh, tenderloin, boneless, separable lean only, trimmed to 1/8" fat, raw|136 23.4 4.7 0|serving (4 oz)=114|
sr_23132|23132|r|Beef, shoulder pot roast, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|207 30.9 9.3 0|serving (3 oz)=85|
sr_23133|23133|r|Beef, shoulder pot roast, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, braised|200 31.2 8.4 0|serving (3 oz)=85|
sr_23153|23153|r|Beef, rib eye steak/roast, boneless, lip-on, separable lean only, trimmed to 1/8" fat, all grades, raw|156 22 7.5 0|serving (3 oz)=85;steak=361|
sr_23224|23224|r|Beef, plate steak, boneless, outside skirt, separable lean and fat, trimmed to 0" fat, all grades, raw|232 18 17.6 0.4|serving (3 oz)=85;steak=266|
sr_23244|23244|r|Beef, loin, top sirloin cap steak, boneless, separable lean only, trimmed to 1/8" fat, all grades, raw|134 21.4 5.4 0|serving (3 oz)=85;steak=223|
sr_23253|23253|r|Beef, top loin petite roast/filet, boneless, separable lean only, trimmed to 1/8" fat, all grades, raw|143 22.6 5.8 0|serving (3 oz)=85;fillet=173|
sr_23369|23369|r|Beef, loin, top loin steak, boneless, lip off, separable lean only, trimmed to 0" fat, all grades, raw|143 23.1 5.7 0|serving (3 oz)=85;steak=267|
sr_23387|23387|r|Beef, loin, top loin steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, select, raw|191 21.5 11.7 0|serving (3 oz)=85;steak=304|
sr_23395|23395|r|Beef, loin, top loin steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, raw|205 21.1 13.4 0|serving (3 oz)=85;steak=301|
sr_23547|23547|r|Beef, chuck, mock tender steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|160 25.9 5.5 0|serving (3 oz)=85|
sr_23554|23554|r|Beef, shoulder steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|182 28.3 6.8 0|serving (3 oz)=85;steak=287|
sr_05748|05748|r|Chicken, broiler or fryers, breast, skinless, boneless, meat only, with added solution, cooked, braised|145 28.2 3.6 0|serving (3 oz)=85;piece=195|
sr_05749|05749|r|Chicken, broiler or fryers, breast, skinless, boneless, meat only, with added solution, cooked, grilled|148 29.5 3.4 0|serving (3 oz)=85;piece=192|
sr_08093|08093|r|Cereals, QUAKER, corn grits, instant, plain, prepared (microwaved or boiling water added), without salt|74 1.6 0.5 16|cup=219|
sr_10227|10227|r|Pork, fresh, composite of trimmed retail cuts (loin and shoulder blade), separable lean and fat, cooked|235 26.1 13.7 0|serving (3 oz)=85|
sr_13098|13098|r|Beef, rib, eye, small end (ribs 10-12), separable lean only, trimmed to 0" fat, choice, cooked, broiled|205 28.9 9 0|serving (3 oz)=85|
sr_13443|13443|r|Beef, loin, tenderloin steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|211 30.5 9 0|serving (3 oz)=85;steak=121|
sr_13444|13444|r|Beef, loin, tenderloin steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|198 31.1 7.3 0|serving (3 oz)=85;steak=117|
sr_13474|13474|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 0" fat, USDA choice, cooked, broiled|258 24.1 17.3 0|serving (3 oz)=85|
sr_13477|13477|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 0" fat, USDA select, cooked, broiled|230 24.4 14 0|serving (3 oz)=85|
sr_13490|13490|r|Beef, rib, eye, small end (ribs 10- 12) separable lean only, trimmed to 0" fat, select, cooked, broiled|182 29.9 6.1 0|serving (3 oz)=85;steak=231|
sr_13492|13492|r|Beef, round, top round steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|166 30.2 4.1 0|serving (3 oz)=85;steak=284|
sr_13493|13493|r|Beef, round, top round steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|158 29.8 3.4 0|serving (3 oz)=85;steak=269|
sr_13796|13796|r|Beef, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, all grades, cooked|259 26.1 16.6 0|serving (3 oz)=85|
sr_13854|13854|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|304 24.5 22.1 0|serving (3 oz)=85|
sr_13855|13855|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|359 22.3 29.2 0|serving (3 oz)=85|
sr_13857|13857|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, select, cooked, broiled|278 27.2 18 0|serving (3 oz)=85|
sr_13858|13858|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|323 22.8 25 0|serving (3 oz)=85|
sr_13884|13884|r|Beef, round, tip round, roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|219 27.5 11.3 0|serving (3 oz)=85|
sr_13912|13912|r|Beef, short loin, top loin, steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|278 26.2 18.5 0|serving (3 oz)=85|
sr_13955|13955|r|Beef, bottom sirloin, tri-tip roast, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|221 25.7 12.4 0|serving (3 oz)=85|
sr_13957|13957|r|Beef, bottom sirloin, tri-tip roast, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|201 26.4 9.8 0|serving (3 oz)=85|
sr_17003|17003|r|Lamb, domestic, composite of trimmed retail cuts, separable lean only, trimmed to 1/4" fat, choice, raw|134 20.3 5.3 0|serving (1 oz)=28|
sr_17020|17020|r|Lamb, domestic, leg, sirloin half, separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|292 24.6 20.7 0|serving (3 oz)=85|
sr_17235|17235|r|Lamb, domestic, leg, sirloin half, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|284 25 19.7 0|serving (3 oz)=85|
sr_17261|17261|r|Lamb, New Zealand, imported, frozen, loin, separable lean and fat, trimmed to 1/8" fat, cooked, broiled|296 24.4 21.3 0|serving (3 oz)=85|
sr_17289|17289|r|Lamb, Australian, imported, fresh, foreshank, separable lean only, trimmed to 1/8" fat, cooked, braised|165 27.5 5.2 0|serving (3 oz)=85|
sr_17444|17444|r|Lamb, Australian, imported, fresh, leg, bottom, boneless, separable lean only, trimmed to 1/8" fat, raw|136 22.3 5.2 0|serving (4 oz)=114;leg, bottom, boneless=989|
sr_19905|19905|r|Candies, chocolate, dark, NFS (45-59% cacao solids 90%; 60-69% cacao solids 5%; 70-85% cacao solids 5%)|550 5.1 32.2 60|serving (1 oz)=28;bar=127|
sr_23000|23000|r|Beef, shoulder pot roast or steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|130 21.4 5 0|serving (3 oz)=85;steak=369|
sr_23049|23049|r|Beef, round, outside round, bottom round, steak, separable lean and fat, trimmed to 0" fat, choice, raw|150 21.2 6.6 0|serving (3 oz)=85;steak=293|
sr_23051|23051|r|Beef, round, outside round, bottom round, steak, separable lean and fat, trimmed to 0" fat, select, raw|129 22.2 3.8 0|serving (3 oz)=85;steak=324|
sr_23083|23083|r|Beef, shoulder pot roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, braised|196 31.5 7.8 0|serving (3 oz)=85|
sr_23101|23101|r|Beef, rib eye roast, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, choice, cooked, roasted|240 27.2 14.6 0|serving (3 oz)=85|
sr_23140|23140|r|Beef, chuck eye steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|277 25 19.6 0|serving (3 oz)=85;steak=308|
sr_23147|23147|r|Beef, rib eye roast, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, select, cooked, roasted|219 27 12.3 0|serving (3 oz)=85|
sr_23157|23157|r|Beef, rib eye steak, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|229 27 13.4 0|serving (3 oz)=85;steak=378|
sr_23158|23158|r|Beef, rib eye steak, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|210 28 10.9 0|serving (3 oz)=85;steak=385|
sr_23176|23176|r|Beef, rib eye steak, boneless, lip off, separable lean only, trimmed to 0" fat, choice, cooked, grilled|215 27.4 11.8 0|serving (3 oz)=85;steak=242|
sr_23178|23178|r|Beef, rib eye steak, boneless, lip off, separable lean only, trimmed to 0" fat, select, cooked, grilled|191 29.2 8.3 0|serving (3 oz)=85;steak=266|
sr_23294|23294|r|Beef, Australian, imported, grass-fed, loin, tenderloin steak/roast, boneless, separable lean only, raw|138 20.9 6.1 0|serving (4 oz)=114;steak=150|
sr_23376|23376|r|Beef, loin, tenderloin roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, roasted|183 27.5 8.1 0|serving (3 oz)=85|
sr_23377|23377|r|Beef, loin, tenderloin roast, separable lean only, boneless, trimmed to 0" fat, select, cooked, roasted|169 27.6 6.5 0|serving (3 oz)=85|
sr_23379|23379|r|Beef, round, top round roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, roasted|158 30.2 4.1 0.1|serving (3 oz)=85|
sr_23380|23380|r|Beef, round, top round roast, boneless, separable lean only, trimmed to 0" fat, select, cooked, roasted|150 29.8 3.4 0|serving (3 oz)=85|
sr_23386|23386|r|Beef, loin, top loin steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, all grades, raw|143 23.1 5.7 0|serving (3 oz)=85;steak=302|
sr_23519|23519|r|Beef, chuck, mock tender steak, separable lean and fat, trimmed to 0" fat, USDA choice, cooked, broiled|161 25.7 5.7 0|serving (3 oz)=85|
sr_23521|23521|r|Beef, chuck, mock tender steak, separable lean and fat, trimmed to 0" fat, USDA select, cooked, broiled|159 26.1 5.2 0|serving (3 oz)=85|
sr_23540|23540|r|Beef, plate, inside skirt steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|220 26.1 12.1 0|serving (3 oz)=85|
sr_23598|23598|r|Beef, round, eye of round, roast, separable lean only, trimmed to 1/8" fat, all grades, cooked, roasted|169 29.7 4.7 0|serving (1 oz)=28|
sr_23605|23605|r|Beef, round, bottom round, steak, separable lean only, trimmed to 1/8" fat, all grades, cooked, braised|216 34.3 7.7 0|serving (1 oz)=28|
sr_07066|07066|r|Turkey sausage, reduced fat, brown and serve, cooked (include BUTTERBALL breakfast links turkey sausage)|204 17 10.3 10.9|cup=128|
sr_10947|10947|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, with added solution, cooked, broiled|170 29.7 5.7 0|chop=107|
sr_13398|13398|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|223 33.6 8.9 0|serving (3 oz)=85|
sr_13399|13399|r|Beef, round, bottom round, roast, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|187 27.4 7.7 0|serving (3 oz)=85|
sr_13466|13466|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled|212 26.1 11.2 0|serving (3 oz)=85|
sr_14082|14082|r|Beverages, GEROLSTEINER BRUNNEN GmbH & Co. KG (Gerolsteiner), naturally sparkling, mineral bottled water|0 0 0 0||
sr_14424|14424|r|Beverages, Orange-flavor drink, breakfast type, with pulp, frozen concentrate. Not manufactured anymore.|172 0.1 0.5 42.9|cup=282;can=424|
sr_14633|14633|r|Beverages, Vegetable and fruit juice drink, reduced calorie, with low-calorie sweetener, added vitamin C|4 0 0 1.1|serving=238|
sr_17011|17011|r|Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/4" fat, choice, raw|230 17.9 17.1 0|serving (1 oz)=28|
sr_17230|17230|r|Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/8" fat, choice, raw|209 18.5 14.4 0|serving (1 oz)=28|
sr_23006|23006|r|Beef, short loin, t-bone steak, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|289 24.6 20.4 0|serving (3 oz)=85;steak=363|
sr_23059|23059|r|Beef, chuck, shoulder clod, top blade, steak, separable lean and fat, trimmed to 0" fat, all grades, raw|176 19 10.5 0|serving (3 oz)=85;steak=250|
sr_23137|23137|r|Beef, chuck eye Country-Style ribs, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|205 19 14.3 0|serving (3 oz)=85;piece=331|
sr_23148|23148|r|Beef, rib eye steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|217 27.3 12 0|serving (3 oz)=85;steak=281|
sr_23149|23149|r|Beef, rib eye steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|192 29 8.5 0|serving (3 oz)=85;steak=306|
sr_23160|23160|r|Beef, rib eye roast, boneless, lip-on, separable lean only, trimmed to 1/8" fat, choice, cooked, roasted|229 27.9 13 0|serving (3 oz)=85|
sr_23161|23161|r|Beef, rib eye roast, boneless, lip-on, separable lean only, trimmed to 1/8" fat, select, cooked, roasted|202 28.7 9.7 0|serving (3 oz)=85|
sr_23192|23192|r|Beef, rib eye steak/roast, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, raw|255 18.1 20.3 0|serving (3 oz)=85;steak=462|
sr_23251|23251|r|Beef, top loin petite roast, boneless, separable lean only, trimmed to 1/8" fat, choice, cooked, roasted|206 28.2 10 0.9|serving (3 oz)=85|
sr_23252|23252|r|Beef, top loin petite roast, boneless, separable lean only, trimmed to 1/8" fat, select, cooked, roasted|179 28.5 7 0.7|serving (3 oz)=85|
sr_23257|23257|r|Beef, loin, top sirloin filet, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|174 30.5 5.8 0|fillet=124|
sr_23258|23258|r|Beef, loin, top sirloin filet, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|165 30.8 4.7 0|fillet=115|
sr_23275|23275|r|Beef, ribeye petite roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|178 28.2 7.3 0|serving (3 oz)=85|
sr_23284|23284|r|Beef, top loin filet, boneless, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|239 27.4 14.1 0.6|fillet=135|
sr_23305|23305|r|Beef, Australian, imported, grass-fed, loin, top loin steak/roast, boneless, separable lean and fat, raw|199 19.9 13.2 0.1|serving (4 oz)=114|
sr_23541|23541|r|Beef, plate, outside skirt steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|255 23.5 17.1 0|serving (3 oz)=85|
sr_23606|23606|r|Beef, short loin, top loin, steak, separable lean only, trimmed to 1/8" fat, all grades, cooked, broiled|189 29.3 7.1 0|serving (1 oz)=28|
sr_23638|23638|r|Beef, rib, small end (ribs 10-12), separable lean only, trimmed to 1/8" fat, all grades, cooked, broiled|195 29.6 7.6 0|serving (1 oz)=28|
sr_13391|13391|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|249 27.3 14.7 0|serving (3 oz)=85|
sr_13501|13501|r|Beef, shoulder top blade steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|202 28.3 9.8 0|serving (3 oz)=85;steak=177|
sr_13502|13502|r|Beef, shoulder top blade steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|187 28 8.3 0|serving (3 oz)=85;steak=199|
sr_13839|13839|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, all grades, cooked, broiled|338 21.6 27.2 0|serving (3 oz)=85|
sr_13840|13840|r|Beef, rib, large end (ribs 6-9), separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|355 23 28.5 0|serving (3 oz)=85|
sr_13906|13906|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|284 24.9 19.8 0|serving (3 oz)=85;steak=417|
sr_13951|13951|r|Beef, rib eye, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, select, cooked, broiled|234 28 12.7 0|serving (3 oz)=85|
sr_14558|14558|r|Beverages, chocolate-flavor beverage mix for milk, powder, with added nutrients, prepared with whole milk|89 3.3 3.2 11.9|serving=266|
sr_17035|17035|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/4" fat, choice, raw|264 16.6 21.5 0|serving (1 oz)=28|
sr_17059|17059|r|Lamb, domestic, cubed for stew or kabob (leg and shoulder), separable lean only, trimmed to 1/4" fat, raw|134 20.2 5.3 0|serving (1 oz)=28|
sr_17075|17075|r|Lamb, New Zealand, imported, frozen, leg, whole (shank and sirloin), separable lean only, cooked, roasted|181 27.7 7 0|serving (3 oz)=85|
sr_17242|17242|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, choice, raw|244 17.1 19 0|serving (1 oz)=28|
sr_17394|17394|r|Lamb, New Zealand, imported, netted shoulder, rolled, boneless, separable lean only, cooked, slow roasted|199 25.1 10.9 0|serving (3 oz)=85|
sr_17460|17460|r|Lamb, Australian, imported, fresh, tenderloin, boneless, separable lean and fat, trimmed to 1/8" fat, raw|143 23.2 5.5 0|serving (4 oz)=114|
sr_23004|23004|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|263 26.2 16.8 0|serving (3 oz)=85;steak=426|
sr_23031|23031|r|Beef, round, knuckle, tip side, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|174 28.8 5.7 0|steak=141;serving=85|
sr_23033|23033|r|Beef, round, knuckle, tip side, steak, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|160 29.2 3.9 0|serving=85;steak=174|
sr_23084|23084|r|Beef, chuck, mock tender steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, braised|197 33.6 6.9 0|steak=141|
sr_23085|23085|r|Beef, chuck, mock tender steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, braised|181 33 5.4 0|steak=141|
sr_23096|23096|r|Beef, chuck, under blade steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, braised|222 30.9 10.9 0|serving (3 oz)=85;steak=445|
sr_23097|23097|r|Beef, chuck, under blade steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, braised|215 32 9.7 0|serving (3 oz)=85|
sr_23125|23125|r|Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|305 25.5 22.6 0|serving (3 oz)=85;piece=289|
sr_23201|23201|r|Beef, rib eye steak/roast, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, raw|244 18.9 18.7 0|serving (3 oz)=85;steak=361|
sr_23240|23240|r|Beef, loin, top sirloin petite roast/filet, boneless, separable lean only, trimmed to 0" fat, choice, raw|132 23 4.4 0|serving (3 oz)=85;fillet=190|
sr_23262|23262|r|Beef, loin, top sirloin petite roast/filet, boneless, separable lean only, trimmed to 0" fat, select, raw|122 23.1 3.4 0|serving (3 oz)=85;fillet=186|
sr_23281|23281|r|Beef, loin, top sirloin cap steak, boneless, separable lean and fat, trimmed to 1/8" fat, all grades, raw|191 19.9 12.4 0|serving (3 oz)=85;steak=223|
sr_23290|23290|r|Beef, top loin petite roast/filet, boneless, separable lean and fat, trimmed to 1/8" fat, all grades, raw|187 21.1 11.3 0.3|serving (3 oz)=85;fillet=173|
sr_23307|23307|r|Beef, Australian, imported, grass-fed, rib, ribeye steak/roast lip-on, boneless, separable lean only, raw|160 21.5 8.2 0|serving (4 oz)=114|
sr_23339|23339|r|Beef, loin, top loin steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, all grades, raw|163 22.4 8.2 0|serving (3 oz)=85;steak=267|
sr_05316|05316|r|Duck, young duckling, domesticated, White Pekin, breast, meat only, boneless, cooked without skin, broiled|140 27.6 2.5 0|serving (3 oz)=85;serving (0.5 breast, bone and skin removed)=95|
sr_09102|09102|r|Fruit salad, (peach and pear and apricot and pineapple and cherry), canned, water pack, solids and liquids|30 0.4 0.1 7.9|cup=245|
sr_09103|09103|r|Fruit salad, (peach and pear and apricot and pineapple and cherry), canned, juice pack, solids and liquids|50 0.5 0 13.1|cup=249|
sr_13096|13096|r|Beef, rib, eye, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, choice, cooked, broiled|265 26.6 16.8 0|serving (3 oz)=85|
sr_13236|13236|r|Beef, short loin, t-bone steak, bone-in, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|217 27.5 11.1 0|serving (3 oz)=85;steak=360|
sr_13294|13294|r|Beef, chuck, under blade pot roast or steak, boneless, separable lean only, trimmed to 0" fat, choice, raw|145 21.2 6.5 0.4|serving (3 oz)=85;steak=648|
sr_13349|13349|r|Beef, chuck, under blade pot roast or steak, boneless, separable lean only, trimmed to 0" fat, select, raw|134 21 5.4 0.2|serving (3 oz)=85;steak=732|
sr_13419|13419|r|Beef, round, eye of round roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, roasted|166 29.9 4.3 0|serving (3 oz)=85|
sr_13420|13420|r|Beef, round, eye of round roast, boneless, separable lean only, trimmed to 0" fat, select, cooked, roasted|157 29.5 3.4 0|serving (3 oz)=85|
sr_13440|13440|r|Beef, loin, tenderloin steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|217 30.2 9.7 0|serving (3 oz)=85|
sr_13441|13441|r|Beef, loin, tenderloin steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|202 30.9 7.7 0|serving (3 oz)=85|
sr_13483|13483|r|Beef, short loin, t-bone steak, bone-in, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|206 28.5 9.4 0|serving (3 oz)=85;steak=368|
sr_13869|13869|r|Beef, round, bottom round, steak, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised|247 32.8 11.9 0|serving (3 oz)=85|
sr_13870|13870|r|Beef, round, bottom round, roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|218 26.4 11.6 0|serving (3 oz)=85|
sr_13878|13878|r|Beef, round, eye of round, roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|208 28.3 9.7 0|serving (3 oz)=85|
sr_13968|13968|r|Beef, round, top round steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|170 30.1 4.6 0|serving (3 oz)=85|
sr_13969|13969|r|Beef, round, top round steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|162 29.7 3.9 0|serving (3 oz)=85|
sr_13973|13973|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean only, trimmed to 0" fat, choice, raw|139 20.7 6.2 0|serving (3 oz)=85|
sr_13974|13974|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean only, trimmed to 0" fat, select, raw|133 20.5 5.7 0|serving (3 oz)=85|
sr_14647|14647|r|Beverages, Fruit flavored drink, reduced sugar, greater than 3% fruit juice, high vitamin C, added calcium|29 0 0.4 6.7|cup=240|
sr_17001|17001|r|Lamb, domestic, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/4" fat, choice, raw|267 16.9 21.6 0|serving (1 oz)=28|
sr_17004|17004|r|Lamb, domestic, composite of trimmed retail cuts, separable lean only, trimmed to 1/4" fat, choice, cooked|206 28.2 9.5 0|serving (3 oz)=85|
sr_17087|17087|r|Lamb, New Zealand, imported, frozen, shoulder, whole (arm and blade), separable lean only, cooked, braised|285 34.1 15.5 0|serving (3 oz)=85|
sr_17226|17226|r|Lamb, domestic, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, choice, raw|243 17.5 18.7 0|serving (1 oz)=28|
sr_17287|17287|r|Lamb, Australian, imported, fresh, foreshank, separable lean and fat, trimmed to 1/8" fat, cooked, braised|236 24.8 14.4 0|serving (3 oz)=85|
sr_17454|17454|r|Lamb, Australian, imported, fresh, leg, bottom, boneless, separable lean and fat, trimmed to 1/8" fat, raw|187 21 11.4 0|serving (4 oz)=114;leg, bottom, boneless=989|
sr_19703|19703|r|Gelatin desserts, dry mix, reduced calorie, with aspartame, added phosphorus, potassium, sodium, vitamin C|345 55.3 0 33.3|tablespoon=9;package=10|
sr_23131|23131|r|Beef, shoulder pot roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|204 31 8.9 0|serving (3 oz)=85|
sr_23164|23164|r|Beef, plate steak, boneless, inside skirt, separable lean only, trimmed to 0" fat, choice, cooked, grilled|242 29.6 13.7 0|serving (3 oz)=85;steak=256|
sr_23166|23166|r|Beef, plate steak, boneless, inside skirt, separable lean only, trimmed to 0" fat, select, cooked, grilled|223 30.6 11.2 0|serving (3 oz)=85;steak=250|
sr_23186|23186|r|Beef, rib eye steak, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|313 22.7 24.7 0|serving (3 oz)=85;steak=378|
sr_23187|23187|r|Beef, rib eye steak, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|304 23.2 23.5 0|serving (3 oz)=85;steak=385|
sr_23189|23189|r|Beef, rib eye roast, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|307 23.5 23.6 0|serving (3 oz)=85|
sr_23190|23190|r|Beef, rib eye roast, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|290 23.4 21.9 0|serving (3 oz)=85|
sr_23228|23228|r|Beef, rib eye steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|285 23.9 21.1 0|serving (3 oz)=85;steak=242|
sr_23229|23229|r|Beef, rib eye steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|248 26.3 15.9 0|serving (3 oz)=85;steak=266|
sr_23302|23302|r|Beef, Australian, imported, grass-fed, loin, tenderloin steak/roast, boneless, separable lean and fat, raw|151 20.5 7.6 0|serving (4 oz)=114;steak=150|
sr_23308|23308|r|Beef, Australian, imported, grass-fed, round, bottom round steak/roast, boneless, separable lean only, raw|130 21.4 4.9 0|serving (4 oz)=114|
sr_23346|23346|r|Beef, loin, tenderloin roast, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|188 27.3 8.8 0|serving (3 oz)=85|
sr_23347|23347|r|Beef, loin, tenderloin roast, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|174 27.4 7.1 0|serving (3 oz)=85|
sr_23349|23349|r|Beef, round, top round roast, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|163 30.1 4.8 0|serving (3 oz)=85|
sr_23350|23350|r|Beef, round, top round roast, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|157 31 3.7 0|serving (3 oz)=85|
sr_23382|23382|r|Beef, round, eye of round steak, boneless, separable lean only, trimmed to 0" fat, choice, cooked, grilled|158 29.9 4.3 0|serving (3 oz)=85|
sr_23383|23383|r|Beef, round, eye of round steak, boneless, separable lean only, trimmed to 0" fat, select, cooked, grilled|149 29.5 3.4 0|serving (3 oz)=85|
sr_23388|23388|r|Beef, loin, top loin steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, raw|199 21.3 12.7 0|serving (3 oz)=85;steak=302|
sr_09096|09096|r|Fruit cocktail, (peach and pineapple and pear and grape and cherry), canned, water pack, solids and liquids|32 0.4 0.1 8.5|cup=237|
sr_09104|09104|r|Fruit salad, (peach and pear and apricot and pineapple and cherry), canned, light syrup, solids and liquids|58 0.3 0.1 15.1|cup=252|
sr_09105|09105|r|Fruit salad, (peach and pear and apricot and pineapple and cherry), canned, heavy syrup, solids and liquids|73 0.3 0.1 19.1|cup=255|
sr_09325|09325|r|Fruit salad, (pineapple and papaya and banana and guava), tropical, canned, heavy syrup, solids and liquids|86 0.4 0.1 22.4|cup=257|
sr_10950|10950|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, with added solution, cooked, broiled|198 28.3 9.4 0|chop=107|
sr_13442|13442|r|Beef, loin, tenderloin steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|198 30.7 8.3 0|serving (3 oz)=85;steak=119|
sr_13459|13459|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|276 24 19.3 0|serving (3 oz)=85|
sr_13465|13465|r|Beef, short loin, porterhouse steak, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|213 28.2 10.3 0|serving (3 oz)=85;steak=421|
sr_13491|13491|r|Beef, round, top round steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|162 30.1 3.8 0|serving (3 oz)=85;steak=277|
sr_13851|13851|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, all grades, cooked, broiled|291 25.9 20 0|serving (3 oz)=85|
sr_13852|13852|r|Beef, rib, small end (ribs 10-12), separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|341 22.5 27.1 0|serving (3 oz)=85|
sr_13953|13953|r|Beef, bottom sirloin, tri-tip roast, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|211 26.1 11.1 0||
sr_14423|14423|r|Beverages, dairy drink mix, chocolate, reduced calorie, with aspartame, powder, prepared with water and ice|29 2.2 0.2 4.5|serving=243|
sr_17446|17446|r|Lamb, Australian, imported, fresh, leg, trotter off, bone-in, separable lean only, trimmed to 1/8" fat, raw|131 23.1 4.3 0|serving (4 oz)=114|
sr_23046|23046|r|Beef, round, knuckle, tip center, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|188 26.9 8.1 0|serving (3 oz)=85;steak=156|
sr_23048|23048|r|Beef, round, knuckle, tip center, steak, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|162 26.6 5.3 0|serving (3 oz)=85;steak=160|
sr_23063|23063|r|Beef, round, outside round, bottom round, steak, separable lean and fat, trimmed to 0" fat, all grades, raw|142 21.6 5.5 0|serving (3 oz)=85;steak=305|
sr_23146|23146|r|Beef, rib eye roast, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, all grades, cooked, roasted|231 27.1 13.6 0|serving (3 oz)=85|
sr_23156|23156|r|Beef, rib eye steak, bone-in, lip-on, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|221 27.4 12.4 0|serving (3 oz)=85;steak=381|
sr_23170|23170|r|Beef, plate steak, boneless, outside skirt, separable lean only, trimmed to 0" fat, choice, cooked, grilled|291 27 20.3 0|serving (3 oz)=85;steak=173|
sr_23172|23172|r|Beef, plate steak, boneless, outside skirt, separable lean only, trimmed to 0" fat, select, cooked, grilled|268 28.7 17.1 0|serving (3 oz)=85;steak=175|
sr_23174|23174|r|Beef, rib eye steak, boneless, lip off, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|206 28.1 10.4 0|serving (3 oz)=85|
sr_23195|23195|r|Beef, rib eye steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|303 22.9 23.5 0|serving (3 oz)=85;steak=281|
sr_23196|23196|r|Beef, rib eye steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|273 24.8 19.3 0|serving (3 oz)=85;steak=306|
sr_23199|23199|r|Beef, rib eye roast, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|303 23.9 23 0|serving (3 oz)=85|
sr_23200|23200|r|Beef, rib eye roast, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|277 24.9 19.7 0|serving (3 oz)=85|
sr_23288|23288|r|Beef, top loin petite roast, boneless, separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|239 26.8 14.1 1.1|serving (3 oz)=85|
sr_23289|23289|r|Beef, top loin petite roast, boneless, separable lean and fat, trimmed to 1/8" fat, select, cooked, roasted|213 27.1 11.2 0.9|serving (3 oz)=85|
sr_23375|23375|r|Beef, loin, tenderloin roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|177 27.5 7.5 0|serving (3 oz)=85|
sr_23378|23378|r|Beef, round, top round roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|162 30.1 3.8 0|serving (3 oz)=85|
sr_01221|01221|r|Yogurt, vanilla or lemon flavor, nonfat milk, sweetened with low-calorie sweetener, fortified with vitamin D|43 3.9 0.2 7.5|container=170|
sr_09099|09099|r|Fruit cocktail, (peach and pineapple and pear and grape and cherry), canned, light syrup, solids and liquids|57 0.4 0.1 14.9|cup=242|
sr_09100|09100|r|Fruit cocktail, (peach and pineapple and pear and grape and cherry), canned, heavy syrup, solids and liquids|73 0.4 0.1 18.9|cup=248|
sr_10858|10858|r|Pork, fresh, loin, top loin (chops), boneless, separable lean only, with added solution, cooked, pan-broiled|169 29 5 0|chop, boneless=150|
sr_13460|13460|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 0" fat, USDA choice, cooked, broiled|283 23.6 20.2 0|serving (3 oz)=85|
sr_13463|13463|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 0" fat, USDA select, cooked, broiled|267 24.5 18 0|serving (3 oz)=85|
sr_13650|13650|r|Beef, shoulder top blade steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|220 27.5 12.3 0|serving (3 oz)=85;steak=177|
sr_13862|13862|r|Beef, shoulder top blade steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|194 27.7 9.3 0|serving (3 oz)=85;steak=199|
sr_17073|17073|r|Lamb, New Zealand, imported, frozen, leg, whole (shank and sirloin), separable lean and fat, cooked, roasted|246 24.8 15.6 0|serving (3 oz)=85|
sr_17257|17257|r|Lamb, New Zealand, imported, frozen, foreshank, separable lean and fat, trimmed to 1/8" fat, cooked, braised|258 27 15.8 0|serving (3 oz)=85|
sr_17308|17308|r|Lamb, Australian, imported, fresh, leg, center slice, bone-in, separable lean only, trimmed to 1/8" fat, raw|143 20.7 6.1 0|serving (1 oz)=28|
sr_17413|17413|r|Lamb, New Zealand, imported, netted shoulder, rolled, boneless, separable lean and fat, cooked, slow roasted|287 21.5 22.3 0.1|serving (3 oz)=85|
sr_23100|23100|r|Beef, rib eye steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|207 28 10.6 0|serving (3 oz)=85;steak=291|
sr_23117|23117|r|Beef, chuck, under blade steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|284 27.6 19.3 0|serving (3 oz)=85;steak=445|
sr_23118|23118|r|Beef, chuck, under blade steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, braised|261 29.2 16.1 0|serving (3 oz)=85;steak=454|
sr_23120|23120|r|Beef, chuck, mock tender steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|225 32.2 10.7 0|steak=141|
sr_23121|23121|r|Beef, chuck, mock tender steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, braised|211 31.9 9.3 0|steak=141|
sr_23159|23159|r|Beef, rib eye roast, boneless, lip-on, separable lean only, trimmed to 1/8" fat, all grades, cooked, roasted|218 28.2 11.7 0|serving (3 oz)=85|
sr_23250|23250|r|Beef, top loin petite roast, boneless, separable lean only, trimmed to 1/8" fat, all grades, cooked, roasted|195 28.3 8.8 0.8|serving (3 oz)=85|
sr_23256|23256|r|Beef, loin, top sirloin filet, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|171 30.6 5.4 0|fillet=121|
sr_23316|23316|r|Beef, Australian, imported, grass-fed, rib, ribeye steak/roast lip-on, boneless, separable lean and fat, raw|217 19.8 15.2 0.1|serving (4 oz)=114|
sr_10876|10876|r|Pork, cured, ham with natural juices, spiral slice, meat only, boneless, separable lean only, heated, roasted|126 22.6 3.8 1.1|slice=145|
sr_13383|13383|r|Beef, chuck, under blade pot roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, braised|231 30.5 11.1 0|serving (3 oz)=85|
sr_13384|13384|r|Beef, chuck, under blade pot roast, boneless, separable lean only, trimmed to 0" fat, select, cooked, braised|216 30.7 9.4 0|serving (3 oz)=85|
sr_13416|13416|r|Beef, round, eye of round roast, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, roasted|171 29.8 4.8 0|serving (3 oz)=85|
sr_13417|13417|r|Beef, round, eye of round roast, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, roasted|162 29.5 4 0|serving (3 oz)=85|
sr_13500|13500|r|Beef, shoulder top blade steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|196 28.2 9.2 0|serving (3 oz)=85;steak=186|
sr_13788|13788|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean and fat, trimmed to 0" fat, choice, raw|185 19.1 12 0|serving (3 oz)=85|
sr_13791|13791|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean and fat, trimmed to 0" fat, select, raw|173 19.3 10.7 0|serving (3 oz)=85|
sr_13952|13952|r|Beef, rib eye, small end (ribs 10-12), separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|249 27.3 14.7 0|serving (3 oz)=85|
sr_17002|17002|r|Lamb, domestic, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/4" fat, choice, cooked|294 24.5 20.9 0|serving (3 oz)=85|
sr_17085|17085|r|Lamb, New Zealand, imported, frozen, shoulder, whole (arm and blade), separable lean and fat, cooked, braised|357 28.2 26.3 0|serving (3 oz)=85|
sr_17227|17227|r|Lamb, domestic, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, choice, cooked|271 25.5 18 0|serving (3 oz)=85|
sr_17297|17297|r|Lamb, Australian, imported, fresh, leg, shank half, separable lean only, trimmed to 1/8" fat, cooked, roasted|182 27.2 7.3 0|serving (3 oz)=85|
sr_17300|17300|r|Lamb, Australian, imported, fresh, leg, sirloin half, boneless, separable lean only, trimmed to 1/8" fat, raw|138 20.5 5.6 0|serving (1 oz)=28|
sr_17325|17325|r|Lamb, Australian, imported, fresh, shoulder, arm, separable lean only, trimmed to 1/8" fat, cooked, braised|238 34.2 10.2 0|serving (3 oz)=85|
sr_17329|17329|r|Lamb, Australian, imported, fresh, shoulder ,blade, separable lean only, trimmed to 1/8" fat, cooked, broiled|231 23.8 14.4 0|serving (3 oz)=85|
sr_23002|23002|r|Beef, short loin, porterhouse steak, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|276 25.4 18.6 0|serving (3 oz)=85;steak=421|
sr_23056|23056|r|Beef, round, knuckle, tip side, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|168 29.1 4.8 0|serving=85;steak=168|
sr_23069|23069|r|Beef, chuck eye Country-Style ribs, boneless, separable lean only, trimmed to 0" fat, choice, cooked, braised|234 31 12.2 0|serving (3 oz)=85;piece=224|
sr_23070|23070|r|Beef, chuck eye Country-Style ribs, boneless, separable lean only, trimmed to 0" fat, select, cooked, braised|221 32.1 10.2 0|serving (3 oz)=85;piece=231|
sr_23086|23086|r|Beef, chuck, mock tender steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, braised|190 33.3 6.3 0|steak=141|
sr_23098|23098|r|Beef, chuck, under blade steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, braised|219 31.4 10.4 0|serving (3 oz)=85|
sr_23103|23103|r|Beef, chuck, under blade pot roast or steak, boneless, separable lean and fat, trimmed to 0" fat, choice, raw|202 19.2 13.9 0|serving (3 oz)=85;steak=648|
sr_23104|23104|r|Beef, chuck, under blade pot roast or steak, boneless, separable lean and fat, trimmed to 0" fat, select, raw|187 19.2 12.3 0|serving (3 oz)=85;steak=732|
sr_23215|23215|r|Beef, plate steak, boneless, inside skirt, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|253 28.9 15.3 0|serving (3 oz)=85;steak=256|
sr_23216|23216|r|Beef, plate steak, boneless, inside skirt, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|233 30.1 12.5 0|serving (3 oz)=85;steak=250|
sr_23261|23261|r|Beef, loin, top sirloin petite roast/filet, boneless, separable lean only, trimmed to 0" fat, all grades, raw|128 23 4 0|serving (3 oz)=85;fillet=180|
sr_23317|23317|r|Beef, Australian, imported, grass-fed, round, bottom round steak/roast, boneless, separable lean and fat, raw|140 21.1 6.2 0|serving (4 oz)=114|
sr_23352|23352|r|Beef, round, eye of round steak, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|163 29.8 4.8 0|serving (3 oz)=85|
sr_23353|23353|r|Beef, round, eye of round steak, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|154 29.5 4 0|serving (3 oz)=85|
sr_04690|04690|r|Margarine-like, vegetable oil spread, approximately 37% fat, unspecified oils, with salt, with added vitamin D|339 0.5 37.8 0.7|tablespoon=15|
sr_10945|10945|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean only, with added solution cooked, braised|227 27.6 12.1 0|serving (3 oz)=85|
sr_13293|13293|r|Beef, chuck, under blade pot roast or steak, boneless, separable lean only, trimmed to 0" fat, all grades, raw|140 21.1 6.1 0.3|serving (3 oz)=85;steak=679|
sr_13418|13418|r|Beef, round, eye of round roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|163 29.9 3.9 0|serving (3 oz)=85|
sr_13439|13439|r|Beef, loin, tenderloin steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|211 30.5 8.9 0|serving (3 oz)=85;steak=117|
sr_13449|13449|r|Beef, loin, top loin steak, boneless, lip off, separable lean only, trimmed to 0" fat, choice, cooked, grilled|211 29.2 9.5 0|serving (3 oz)=85|
sr_13450|13450|r|Beef, loin, top loin steak, boneless, lip off, separable lean only, trimmed to 0" fat, select, cooked, grilled|189 30 6.7 0|serving (3 oz)=85|
sr_13479|13479|r|Beef, short loin, t-bone steak, bone-in, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|212 27.9 10.4 0|serving (3 oz)=85;steak=363|
sr_13959|13959|r|Beef, round, top round steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|167 30 4.3 0|serving (3 oz)=85|
sr_13972|13972|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean only, trimmed to 0" fat, all grades, raw|137 20.6 6 0|serving (3 oz)=85|
sr_17304|17304|r|Lamb, Australian, imported, fresh, leg, sirloin chops, boneless, separable lean only, trimmed to 1/8" fat, raw|132 20.4 4.9 0|serving (1 oz)=28|
sr_17323|17323|r|Lamb, Australian, imported, fresh, shoulder, arm, separable lean and fat, trimmed to 1/8" fat, cooked, braised|311 29.7 20.4 0|serving (3 oz)=85|
sr_17380|17380|r|Lamb, New Zealand, imported, tunnel-boned leg, chump off, shank off, separable lean only, cooked, slow roasted|159 25.3 6.4 0|serving (3 oz)=85|
sr_17458|17458|r|Lamb, Australian, imported, fresh, leg, trotter off, bone-in, separable lean and fat, trimmed to 1/8" fat, raw|175 22 9.7 0|serving (4 oz)=114|
sr_23034|23034|r|Beef, chuck, shoulder clod, shoulder tender, medallion, separable lean and fat, trimmed to 0" fat, choice, raw|145 20.5 6.4 0|medallion=40|
sr_23036|23036|r|Beef, chuck, shoulder clod, shoulder tender, medallion, separable lean and fat, trimmed to 0" fat, select, raw|142 20.9 5.8 0|medallion=44|
sr_23162|23162|r|Beef, plate steak, boneless, inside skirt, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|234 30 12.7 0|serving (3 oz)=85;steak=254|
sr_23188|23188|r|Beef, rib eye steak, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|309 22.9 24.2 0|serving (3 oz)=85;steak=381|
sr_23191|23191|r|Beef, rib eye roast, bone-in, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|300 23.5 22.9 0|serving (3 oz)=85|
sr_23222|23222|r|Beef, plate steak, boneless, outside skirt, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|300 26.5 21.6 0|serving (3 oz)=85;steak=173|
sr_23223|23223|r|Beef, plate steak, boneless, outside skirt, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|281 28 18.8 0|serving (3 oz)=85;steak=175|
sr_23242|23242|r|Beef, loin, top sirloin cap steak, boneless, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|189 28.2 8 1.1|serving (3 oz)=85;steak=165|
sr_23243|23243|r|Beef, loin, top sirloin cap steak, boneless, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|170 28.4 6.1 0.2|serving (3 oz)=85;steak=156|
sr_23345|23345|r|Beef, loin, tenderloin roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|183 27.3 8.1 0|serving (3 oz)=85|
sr_23348|23348|r|Beef, round, top round roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|160 29.9 4.5 0|serving (3 oz)=85|
sr_23381|23381|r|Beef, round, eye of round steak, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|155 29.9 3.9 0|serving (3 oz)=85|
sr_09064|09064|r|Cherries, sour, red, canned, water pack, solids and liquids (includes USDA commodity red tart cherries, canned)|36 0.8 0.1 8.9|cup=244|
sr_10187|10187|r|Pork, fresh, composite of trimmed retail cuts (leg, loin, shoulder, and spareribs), separable lean and fat, raw|216 19 15 0|serving (1 oz)=28|
sr_10859|10859|r|Pork, fresh, loin, top loin (chops), boneless, separable lean and fat, with added solution, cooked, pan-broiled|190 28.4 7.7 0||
sr_17306|17306|r|Lamb, Australian, imported, fresh, leg, center slice, bone-in, separable lean and fat, trimmed to 1/8" fat, raw|195 19.2 12.6 0|serving (1 oz)=28|
sr_23062|23062|r|Beef, round, knuckle, tip center, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|177 27.1 6.8 0|steak=150|
sr_23168|23168|r|Beef, plate steak, boneless, outside skirt, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|282 27.7 19 0|serving (3 oz)=85;steak=174|
sr_23197|23197|r|Beef, rib eye steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|291 23.7 21.8 0|serving (3 oz)=85;steak=291|
sr_23198|23198|r|Beef, rib eye roast, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|292 24.3 21.7 0|serving (3 oz)=85|
sr_23239|23239|r|Beef, loin, top sirloin petite roast, boneless, separable lean only, trimmed to 0" fat, choice, cooked, roasted|173 29 6.4 0|serving (3 oz)=85|
sr_23260|23260|r|Beef, loin, top sirloin petite roast, boneless, separable lean only, trimmed to 0" fat, select, cooked, roasted|165 29.4 5.3 0|serving (3 oz)=85|
sr_23287|23287|r|Beef, top loin petite roast, boneless, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, roasted|228 27 12.9 1|serving (3 oz)=85|
sr_23309|23309|r|Beef, Australian, imported, grass-fed, round, top round cap-off steak/roast, boneless, separable lean only, raw|129 22.4 4.4 0|serving (4 oz)=114|
sr_23392|23392|r|Beef, loin, top loin steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, choice, cooked, grilled|208 28.7 10.3 0|serving (3 oz)=85;steak=236|
sr_23393|23393|r|Beef, loin, top loin steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, select, cooked, grilled|184 29.7 7.3 0|serving (3 oz)=85;steak=234|
sr_13359|13359|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean only, trimmed to 0" fat, choice, raw|178 19.2 11 0.7|serving (3 oz)=85;steak=483|
sr_13380|13380|r|Beef, chuck, under blade pot roast, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|306 26.4 21.5 0|serving (3 oz)=85|
sr_13381|13381|r|Beef, chuck, under blade pot roast, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, braised|288 27.2 19 0|serving (3 oz)=85|
sr_13499|13499|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean only, trimmed to 0" fat, select, raw|157 19.7 8.5 0.2|serving (3 oz)=85;steak=458|
sr_13598|13598|r|Beef, shoulder top blade steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|210 27.6 11.1 0|serving (3 oz)=85;steak=186|
sr_17292|17292|r|Lamb, Australian, imported, fresh, leg, whole (shank and sirloin), separable lean only, trimmed to 1/8" fat, raw|135 20.5 5.2 0|serving (1 oz)=28|
sr_17295|17295|r|Lamb, Australian, imported, fresh, leg, shank half, separable lean and fat, trimmed to 1/8" fat, cooked, roasted|231 25.3 13.7 0|serving (3 oz)=85|
sr_17298|17298|r|Lamb, Australian, imported, fresh, leg, sirloin half, boneless, separable lean and fat, trimmed to 1/8" fat, raw|254 17.3 20 0|serving (1 oz)=28|
sr_17327|17327|r|Lamb, Australian, imported, fresh, shoulder, blade, separable lean and fat, trimmed to 1/8" fat, cooked, broiled|291 21.7 22 0|serving (3 oz)=85|
sr_23042|23042|r|Beef, chuck, shoulder clod, top blade, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|228 24.7 13.6 0|serving=85;steak=193|
sr_23044|23044|r|Beef, chuck, shoulder clod, top blade, steak, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|212 25.3 11.5 0|serving=85;steak=186|
sr_23116|23116|r|Beef, chuck, under blade steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|275 28.2 18 0|serving (3 oz)=85;steak=449|
sr_23119|23119|r|Beef, chuck, mock tender steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|220 32.1 10.2 0|steak=141|
sr_23135|23135|r|Beef, chuck eye Country-Style ribs, boneless, separable lean and fat, trimmed to 0" fat, choice, cooked, braised|303 27.2 21.6 0|serving (3 oz)=85;piece=224|
sr_23136|23136|r|Beef, chuck eye Country-Style ribs, boneless, separable lean and fat, trimmed to 0" fat, select, cooked, braised|285 28.5 19 0|serving (3 oz)=85;piece=231|
sr_23306|23306|r|Beef, Australian, imported, grass-fed, loin, top sirloin cap-off steak/roast, boneless, separable lean only, raw|122 21.9 3.9 0|serving (4 oz)=114|
sr_23320|23320|r|Beef, Australian, imported, Wagyu, loin, top loin steak/roast, separable lean and fat, Aust. marble score 9, raw|392 14.6 37 0.2|serving (4 oz)=114|
sr_09106|09106|r|Fruit salad, (peach and pear and apricot and pineapple and cherry), canned, extra heavy syrup, solids and liquids|88 0.3 0.1 22.8|cup=259|
sr_13285|13285|r|Beef, chuck, under blade pot roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, braised|216 30.5 10.5 0|serving (3 oz)=85|
sr_13415|13415|r|Beef, round, eye of round roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, roasted|167 29.7 4.5 0|serving (3 oz)=85|
sr_13446|13446|r|Beef, loin, top loin steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|233 28.2 12.5 0|serving (3 oz)=85|
sr_13447|13447|r|Beef, loin, top loin steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|207 29.2 9.1 0|serving (3 oz)=85|
sr_13786|13786|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean and fat, trimmed to 0" fat, all grades, raw|180 19.2 11.5 0|serving (3 oz)=85|
sr_17014|17014|r|Lamb, domestic, leg, whole (shank and sirloin), separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|191 28.3 7.7 0|serving (3 oz)=85|
sr_17302|17302|r|Lamb, Australian, imported, fresh, leg, sirloin chops, boneless, separable lean and fat, trimmed to 1/8" fat, raw|208 18.3 14.4 0|serving (1 oz)=28|
sr_17421|17421|r|Lamb, New Zealand, imported, tunnel-boned leg, chump off, shank off, separable lean and fat, cooked, slow roasted|208 23.4 12.7 0|serving (3 oz)=85|
sr_23071|23071|r|Beef, chuck eye Country-Style ribs, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, braised|228 31.4 11.4 0|serving (3 oz)=85;piece=227|
sr_23102|23102|r|Beef, chuck, under blade pot roast or steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw|196 19.2 13.3 0|serving (3 oz)=85;steak=679|
sr_23214|23214|r|Beef, plate steak, boneless, inside skirt, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|245 29.4 14.2 0|serving (3 oz)=85;steak=254|
sr_23279|23279|r|Beef, loin, top sirloin cap steak, boneless, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|238 26.3 14.3 1.1|serving (3 oz)=85;steak=165|
sr_23280|23280|r|Beef, loin, top sirloin cap steak, boneless, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|249 25.5 16.1 0.4|serving (3 oz)=85;steak=156|
sr_23351|23351|r|Beef, round, eye of round steak, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|159 29.7 4.5 0|serving (3 oz)=85|
sr_09098|09098|r|Fruit cocktail, (peach and pineapple and pear and grape and cherry), canned, extra light syrup, solids and liquids|45 0.4 0.1 11.6|serving (0.5 cup)=123|
sr_09101|09101|r|Fruit cocktail, (peach and pineapple and pear and grape and cherry), canned, extra heavy syrup, solids and liquids|88 0.4 0.1 22.9|serving (0.5 cup)=130;cup=260|
sr_10188|10188|r|Pork, fresh, composite of trimmed retail cuts (leg, loin, shoulder, and spareribs), separable lean and fat, cooked|238 26.4 13.9 0|serving (3 oz)=85|
sr_10954|10954|r|Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean and fat, with added solution, cooked, braised|263 25.8 16.9 0|serving (3 oz)=85;steak=264|
sr_13448|13448|r|Beef, loin, top loin steak, boneless, lip off, separable lean only, trimmed to 0" fat, all grades, cooked, grilled|202 29.5 8.4 0|serving (3 oz)=85|
sr_17040|17040|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean only, trimmed to 1/4" fat, choice, cooked, braised|283 32.8 15.9 0|serving (3 oz)=85|
sr_17041|17041|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean only, trimmed to 1/4" fat, choice, cooked, broiled|210 27.1 10.5 0|serving (3 oz)=85|
sr_17042|17042|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean only, trimmed to 1/4" fat, choice, cooked, roasted|204 24.9 10.8 0|serving (3 oz)=85|
sr_17282|17282|r|Lamb, Australian, imported, fresh, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, raw|142 20.3 6.2 0|serving (1 oz)=28|
sr_17441|17441|r|Lamb, Australian, imported, fresh, leg, hindshank, heel on, bone-in, separable lean only, trimmed to 1/8" fat, raw|122 22.5 3.5 0|serving (4 oz)=114;leg, hindshank, heel on=530|
sr_17442|17442|r|Lamb, Australian, imported, fresh, tenderloin, boneless, separable lean only, trimmed to 1/8" fat, cooked, roasted|184 31 6.7 0|serving (3 oz)=85|
sr_23037|23037|r|Beef, chuck, shoulder clod, shoulder top and center steaks, separable lean and fat, trimmed to 0" fat, choice, raw|143 20.4 6.1 0|serving (3 oz)=85;steak=246|
sr_23039|23039|r|Beef, chuck, shoulder clod, shoulder top and center steaks, separable lean and fat, trimmed to 0" fat, select, raw|140 21.1 5.5 0|serving (3 oz)=85;steak=233|
sr_23053|23053|r|Beef, chuck, shoulder clod, shoulder tender, medallion, separable lean and fat, trimmed to 0" fat, all grades, raw|144 20.5 6.2 0|medallion=41|
sr_23221|23221|r|Beef, plate steak, boneless, outside skirt, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|292 27.1 20.5 0|serving (3 oz)=85;steak=174|
sr_23241|23241|r|Beef, loin, top sirloin cap steak, boneless, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|181 28.3 7.2 0.7|serving (3 oz)=85;steak=161|
sr_23318|23318|r|Beef, Australian, imported, grass-fed, round, top round cap-off steak/roast, boneless, separable lean and fat, raw|129 22.2 4.4 0|serving (4 oz)=114|
sr_23389|23389|r|Beef, loin, top loin steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, choice, cooked, grilled|275 25.7 19.2 0|serving (3 oz)=85;steak=236|
sr_23390|23390|r|Beef, loin, top loin steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, select, cooked, grilled|247 26.9 15.4 0|serving (3 oz)=85;steak=234|
sr_13985|13985|r|Beef, loin, bottom sirloin butt, tri-tip roast, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|182 26.8 8.3 0|serving=85|
sr_17290|17290|r|Lamb, Australian, imported, fresh, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/8" fat, raw|215 18.2 15.2 0|serving (1 oz)=28|
sr_17320|17320|r|Lamb, Australian, imported, fresh, shoulder, whole (arm and blade), separable lean only, trimmed to 1/8" fat, raw|155 19.4 8 0|serving (1 oz)=28|
sr_17439|17439|r|Lamb, Australian, imported, fresh, leg, bottom, boneless, separable lean only, trimmed to 1/8" fat, cooked, roasted|190 28.6 8.4 0|serving (3 oz)=85;leg, bottom, boneless=723|
sr_23050|23050|r|Beef, round, outside round, bottom round, steak, separable lean and fat, trimmed to 0" fat, choice, cooked, grilled|191 27.2 8.3 0|serving=85;steak=225|
sr_23052|23052|r|Beef, round, outside round, bottom round, steak, separable lean and fat, trimmed to 0" fat, select, cooked, grilled|166 28 5.2 0|serving=85;steak=253|
sr_23109|23109|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean and fat, trimmed to 0" fat, choice, raw|189 18.9 12.4 0.5|serving (3 oz)=85;steak=483|
sr_23110|23110|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean and fat, trimmed to 0" fat, select, raw|172 19.2 10.5 0.1|serving (3 oz)=85;steak=458|
sr_23259|23259|r|Beef, loin, top sirloin petite roast, boneless, separable lean only, trimmed to 0" fat, all grades, cooked, roasted|170 29.1 5.9 0|serving (3 oz)=85|
sr_23315|23315|r|Beef, Australian, imported, grass-fed, loin, top sirloin cap-off steak/roast, boneless, separable lean and fat, raw|127 21.8 4.5 0|serving (4 oz)=114|
sr_23394|23394|r|Beef, loin, top loin steak, boneless, lip-on, separable lean only, trimmed to 1/8" fat, all grades, cooked, grilled|198 29.1 9.1 0|serving (3 oz)=85;steak=235|
sr_13356|13356|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean only, trimmed to 0" fat, all grades, raw|170 19.4 10 0.5|serving (3 oz)=85;steak=473|
sr_17231|17231|r|Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|242 26.2 14.4 0|serving (3 oz)=85|
sr_17318|17318|r|Lamb, Australian, imported, fresh, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, raw|256 16.7 20.5 0|serving (1 oz)=28|
sr_17321|17321|r|Lamb, Australian, imported, fresh, shoulder, whole (arm and blade), separable lean only, trimmed to 1/8" fat, cooked|233 26.2 13.4 0|serving (3 oz)=85|
sr_23060|23060|r|Beef, chuck, shoulder clod, top blade, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|222 24.9 12.8 0|serving=85;steak=190|
sr_23099|23099|r|Beef, chuck, under blade pot roast, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|291 26.7 20.5 0|serving (3 oz)=85|
sr_23134|23134|r|Beef, chuck eye Country-Style ribs, boneless, separable lean and fat, trimmed to 0" fat, all grades, cooked, braised|296 27.7 20.6 0|serving (3 oz)=85;piece=227|
sr_13445|13445|r|Beef, loin, top loin steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|223 28.6 11.2 0|serving (3 oz)=85;steak=119|
sr_14026|14026|r|Beverages, THE COCA-COLA COMPANY, NOS Zero, energy drink, sugar-free with guarana, fortified with vitamins B6 and B12|4 0 0 1|cup=240|
sr_17036|17036|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/4" fat, choice, cooked, braised|344 28.7 24.6 0|serving (3 oz)=85|
sr_17037|17037|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/4" fat, choice, cooked, broiled|278 24.4 19.3 0|serving (3 oz)=85|
sr_17038|17038|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted|276 22.5 20 0|serving (3 oz)=85|
sr_17060|17060|r|Lamb, domestic, cubed for stew or kabob (leg and shoulder), separable lean only, trimmed to 1/4" fat, cooked, braised|223 33.7 8.8 0|serving (3 oz)=85|
sr_17061|17061|r|Lamb, domestic, cubed for stew or kabob (leg and shoulder), separable lean only, trimmed to 1/4" fat, cooked, broiled|186 28.1 7.3 0|serving (3 oz)=85|
sr_17243|17243|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, choice, cooked, braised|338 29.5 23.6 0|serving (3 oz)=85|
sr_17244|17244|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, choice, cooked, broiled|268 23.8 18.4 0|serving (3 oz)=85|
sr_17245|17245|r|Lamb, domestic, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, choice, cooked, roasted|269 22.7 19.1 0|serving (3 oz)=85|
sr_17258|17258|r|Lamb, New Zealand, imported, frozen, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/8" fat, raw|201 18.8 13.4 0|serving (1 oz)=28|
sr_17280|17280|r|Lamb, Australian, imported, fresh, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, raw|229 17.8 17 0|serving (1 oz)=28|
sr_17283|17283|r|Lamb, Australian, imported, fresh, composite of trimmed retail cuts, separable lean only, trimmed to 1/8" fat, cooked|201 26.7 9.6 0|serving (3 oz)=85|
sr_17456|17456|r|Lamb, Australian, imported, fresh, leg, hindshank, heel on, bone-in, separable lean and fat, trimmed to 1/8" fat, raw|196 20.6 12.7 0|serving (4 oz)=114;leg, hindshank, heel on=530|
sr_17459|17459|r|Lamb, Australian, imported, fresh, tenderloin, boneless, separable lean and fat, trimmed to 1/8" fat, cooked, roasted|187 30.9 7 0|serving (3 oz)=85|
sr_23278|23278|r|Beef, loin, top sirloin cap steak, boneless, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|242 26 15 0.8|serving (3 oz)=85;steak=161|
sr_04655|04655|r|Margarine-like shortening, industrial, soy (partially hydrogenated), cottonseed, and soy, principal use flaky pastries|628 0 71 0|tablespoon=14|
sr_13822|13822|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean only, trimmed to 0" fat, choice, cooked, roasted|190 26.4 9.4 0|serving (3 oz)=85|
sr_13823|13823|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean only, trimmed to 0" fat, select, cooked, roasted|172 27 7.1 0|serving (3 oz)=85|
sr_14634|14634|r|Beverages, milk beverage, reduced fat, flavored and sweetened, Ready-to-drink, added calcium, vitamin A and vitamin D|77 3.1 1.8 12.1|cup=244|
sr_17264|17264|r|Lamb, New Zealand, imported, frozen, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, raw|251 17.2 19.7 0|serving (1 oz)=28|
sr_17453|17453|r|Lamb, Australian, imported, fresh, leg, bottom, boneless, separable lean and fat, trimmed to 1/8" fat, cooked, roasted|219 27.5 12 0|serving (3 oz)=85;leg, bottom, boneless=723|
sr_21151|21151|r|Fast foods, submarine sandwich, sweet onion chicken teriyaki on white bread with lettuce, tomato and sweet onion sauce|155 10.9 2.4 22.5|serving (6 inch, sub)=228;serving (12 inch, sub)=457|
sr_23057|23057|r|Beef, chuck, shoulder clod, shoulder top and center steaks, separable lean and fat, trimmed to 0" fat, all grades, raw|141 20.7 5.9 0|serving (3 oz)=85;steak=241|
sr_23391|23391|r|Beef, loin, top loin steak, boneless, lip-on, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, grilled|264 26.2 17.7 0|serving (3 oz)=85;steak=235|
sr_23545|23545|r|Beef, loin, bottom sirloin butt, tri-tip steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, broiled|265 30 15.2 0|serving (3 oz)=85|
sr_14538|14538|r|Beverages, Cocoa mix, low calorie, powder, with added calcium, phosphorus, aspartame, without added sodium or vitamin A|359 25.1 3 58|envelope Swiss Miss=15;packet=19|
sr_17254|17254|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, raw|232 18 17.2 0|serving (1 oz)=28|
sr_17319|17319|r|Lamb, Australian, imported, fresh, shoulder, whole (arm and blade), separable lean and fat, trimmed to 1/8" fat, cooked|296 23.6 21.7 0|serving (3 oz)=85|
sr_17445|17445|r|Lamb, Australian, imported, fresh, leg, trotter off, bone-in, separable lean only, trimmed to 1/8" fat, cooked, roasted|215 32.1 9.6 0|serving (3 oz)=85;leg, trotter off=1808|
sr_23064|23064|r|Beef, round, outside round, bottom round, steak, separable lean and fat, trimmed to 0" fat, all grades, cooked, grilled|182 27.5 7.1 0|serving=85;steak=236|
sr_23108|23108|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean and fat, trimmed to 0" fat, all grades, raw|182 19 11.6 0.4|serving (3 oz)=85;steak=473|
sr_23312|23312|r|Beef, Australian, imported, Wagyu, loin, top loin steak/roast, boneless, separable lean only, Aust. marble score 9, raw|331 16.9 29.2 0.1|serving (4 oz)=114|
sr_17281|17281|r|Lamb, Australian, imported, fresh, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat, cooked|256 24.5 16.8 0|serving (3 oz)=85|
sr_17309|17309|r|Lamb, Australian, imported, fresh, leg, center slice, bone-in, separable lean only, trimmed to 1/8" fat, cooked, broiled|183 26.8 7.7 0|serving (3 oz)=85|
sr_17316|17316|r|Lamb, Australian, imported, fresh, rib chop/rack roast, frenched, bone-in, separable lean only, trimmed to 1/8" fat, raw|147 24.1 5.6 0|serving (4 oz)=114;chop=63|
sr_08105|08105|r|Cereals, farina, enriched, assorted brands including CREAM OF WHEAT, quick, cooked with water, without salt|55 1.8 0.3 10.9|cup=240;tablespoon=15|
sr_08180|08180|r|Cereals, oats, regular and quick and instant, unenriched, cooked with water, with salt|71 2.5 1.5 12|cup=234;serving (0.75 cup)=175|
sr_17301|17301|r|Lamb, Australian, imported, fresh, leg, sirloin half, boneless, separable lean only, trimmed to 1/8" fat, cooked|215 27.8 10.7 0|serving (3 oz)=85|
sr_17317|17317|r|Lamb, Australian, imported, fresh, rib chop, frenched, bone-in, separable lean only, trimmed to 1/8" fat, cooked|234 32.2 11.7 0|serving (3 oz)=85|
sr_23114|23114|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean and fat, trimmed to 0" fat, choice, cooked|241 24.5 15.9 0|serving (3 oz)=85|
sr_23115|23115|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean and fat, trimmed to 0" fat, select, cooked|229 24.9 14.4 0|serving (3 oz)=85|
sr_23310|23310|r|Beef, Australian, imported, Wagyu, loin, tenderloin steak/roast, boneless, separable lean only, Aust. marble score 9|237 18.9 17.7 0.6|serving (4 oz)=114;steak=173|
sr_23311|23311|r|Beef, Australian, imported, Wagyu, loin, top loin steak/roast, boneless, separable lean only, Aust. marble score 4/5|223 20.2 15.7 0.2|serving (4 oz)=114|
sr_07906|07906|r|Luncheon meat, pork, ham, and chicken, minced, canned, reduced sodium, added ascorbic acid, includes SPAM|293 12.5 25.1 3.4|serving (2 oz)=56|
sr_13821|13821|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean only, trimmed to 0" fat, all grades, cooked|183 26.7 8.5 0|serving (3 oz)=85|
sr_17255|17255|r|Lamb, New Zealand, imported, frozen, composite of trimmed retail cuts, separable lean and fat, trimmed to 1/8" fat|270 25.3 18 0|serving (3 oz)=85|
sr_17305|17305|r|Lamb, Australian, imported, fresh, leg, sirloin chops, boneless, separable lean only, trimmed to 1/8" fat, cooked|188 27.6 7.8 0|serving (3 oz)=85|
sr_17457|17457|r|Lamb, Australian, imported, fresh, leg, trotter off, bone-in, separable lean and fat, trimmed to 1/8" fat, cooked|226 30.2 11.6 0.1|serving (3 oz)=85;leg, trotter off=1808|
sr_23035|23035|r|Beef, chuck, shoulder clod, shoulder tender, medallion, separable lean and fat, trimmed to 0" fat, choice, cooked|181 26.1 7.7 0|medallion=30;serving=85|
sr_23065|23065|r|Beef, chuck, shoulder clod, shoulder tender, medallion, separable lean and fat, trimmed to 0" fat, select, cooked|172 26.5 6.4 0|medallion=34;serving=85|
sr_17307|17307|r|Lamb, Australian, imported, fresh, leg, center slice, bone-in, separable lean and fat, trimmed to 1/8" fat, cooked|215 25.5 11.8 0|serving (3 oz)=85|
sr_17314|17314|r|Lamb, Australian, imported, fresh, rib chop/rack roast, frenched, bone-in, separable lean and fat, trimmed to 1/8" fat|237 21.3 16.9 0|serving (4 oz)=114;chop=63|
sr_23295|23295|r|Beef, Australian, imported, Wagyu, loin, tenderloin steak/roast, boneless, separable lean only, Aust. marble score 4/5|191 20.2 12.3 0|serving (4 oz)=114;steak=152|
sr_23314|23314|r|Beef, Australian, imported, Wagyu, rib, small end rib steak/roast, boneless, separable lean only, Aust. marble score 9|330 17.6 28.6 0.5|serving (4 oz)=114|
sr_13352|13352|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean only, trimmed to 0" fat, choice, cooked|228 26.5 13.4 0.3|serving (3 oz)=85;steak=356|
sr_13354|13354|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean only, trimmed to 0" fat, select, cooked|209 26.5 11.5 0|serving (3 oz)=85;steak=349|
sr_17293|17293|r|Lamb, Australian, imported, fresh, leg, whole, separable lean only, trimmed to 1/8" fat, cooked, roasted|190 27.3 8.1 0|serving (3 oz)=85|
sr_17299|17299|r|Lamb, Australian, imported, fresh, leg, sirloin half, boneless, separable lean and fat, trimmed to 1/8" fat, cooked|281 24.9 19.4 0|serving (3 oz)=85|
sr_17315|17315|r|Lamb, Australian, imported, fresh, rib chop, frenched, bone-in, separable lean and fat, trimmed to 1/8" fat, cooked|305 28.5 21.2 0|serving (3 oz)=85;chop=54|
sr_17448|17448|r|Lamb, Australian, imported, fresh, rack, roast, frenched, bone-in, separable lean only, trimmed to 1/8" fat, cooked|244 28 14.6 0|serving (3 oz)=85|
sr_23319|23319|r|Beef, Australian, imported, Wagyu, loin, top loin steak/roast, boneless, separable lean and fat, Aust. marble score 4/5|289 17.7 24.2 0.2|serving (4 oz)=114|
sr_23323|23323|r|Beef, Australian, imported, Wagyu, loin, tenderloin steak/roast, boneless, separable lean and fat, Aust. marble score 9|248 18.5 19.1 0.6|serving (4 oz)=114;steak=173|
sr_17303|17303|r|Lamb, Australian, imported, fresh, leg, sirloin chops, boneless, separable lean and fat, trimmed to 1/8" fat, cooked|235 25.8 13.8 0|serving (3 oz)=85|
sr_23113|23113|r|Beef, chuck eye roast, boneless, America's Beef Roast, separable lean and fat, trimmed to 0" fat, all grades, cooked|236 24.6 15.3 0|serving (3 oz)=85|
sr_23313|23313|r|Beef, Australian, imported, Wagyu, rib, small end rib steak/roast, boneless, separable lean only, Aust. marble score 4/5|234 20.4 16.9 0|serving (4 oz)=114|
sr_10003|10003|r|Pork, fresh, composite of trimmed leg, loin, shoulder, and spareribs,, separable lean and fat, raw|211 18.2 14.8 0|serving (1 oz)=28|
sr_17440|17440|r|Lamb, Australian, imported, fresh, leg, hindshank, heel on, bone-in, separable lean only, trimmed to 1/8" fat, cooked|174 30.7 5.6 0|serving (3 oz)=85;leg, hindshank, heel on=418|
sr_23038|23038|r|Beef, chuck, shoulder clod, shoulder top and center steaks, separable lean and fat, trimmed to 0" fat, choice, cooked|184 26.1 8.1 0|serving=85;steak=188|
sr_23040|23040|r|Beef, chuck, shoulder clod, shoulder top and center steaks, separable lean and fat, trimmed to 0" fat, select, cooked|176 26.7 6.9 0|steak=179;serving=85|
sr_23054|23054|r|Beef, chuck, shoulder clod, shoulder tender, medallion, separable lean and fat, trimmed to 0" fat, all grades, cooked|177 26.2 7.2 0|medallion=32;serving=85|
sr_23304|23304|r|Beef, Australian, imported, Wagyu, loin, tenderloin steak/roast, boneless, separable lean and fat|206 19.7 14.1 0|serving (4 oz)=114;steak=152|
sr_23322|23322|r|Beef, Australian, imported, Wagyu, rib, small end rib steak/roast, boneless, separable lean and fat|405 14.5 38.3 0.4|serving (4 oz)=114|
sr_17291|17291|r|Lamb, Australian, imported, fresh, leg, whole, separable lean and fat, trimmed to 1/8" fat, cooked, roasted|244 25.2 15.1 0|serving (3 oz)=85|
sr_17463|17463|r|Lamb, Australian, imported, fresh, rack, roast, frenched, bone-in, separable lean and fat, trimmed to 1/8" fat, cooked|291 26 20.8 0|serving (3 oz)=85|
sr_23106|23106|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean and fat, trimmed to 0" fat, choice, cooked|236 26.1 14.4 0.4|serving (3 oz)=85;steak=356|
sr_23107|23107|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean and fat, trimmed to 0" fat, select, cooked|215 26.3 12.3 0|serving (3 oz)=85;steak=349|
sr_13351|13351|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean only, trimmed to 0" fat, all grades, cooked|220 26.5 12.6 0.1|serving (3 oz)=85;steak=353|
sr_17461|17461|r|Lamb, Australian, imported, fresh, rib chop, frenched, denuded, bone-in, separable lean only, trimmed to 0" fat, cooked|236 33.2 11.5 0|serving (3 oz)=85;chop=43|
sr_23321|23321|r|Beef, Australian, imported, Wagyu, rib, small end rib steak/roast, boneless, separable lean and fat|317 17.1 27.6 0|serving (4 oz)=114|
sr_17259|17259|r|Lamb, New Zealand, imported, frozen, leg, whole, separable lean and fat, trimmed to 1/8" fat, cooked, roasted|234 25.3 14 0|serving (3 oz)=85|
sr_17455|17455|r|Lamb, Australian, imported, fresh, leg, hindshank, heel on, bone-in, separable lean and fat, trimmed to 1/8" fat, cooked|204 29.5 9.5 0|serving (3 oz)=85;leg, hindshank, heel on=418|
sr_17265|17265|r|Lamb, New Zealand, imported, frozen, shoulder, whole, separable lean and fat, trimmed to 1/8" fat, cooked, braised|342 29.4 24 0|serving (3 oz)=85|
sr_23058|23058|r|Beef, chuck, shoulder clod, shoulder top and center steaks, separable lean and fat, trimmed to 0" fat, all grades|182 26.3 7.7 0|serving=85;steak=184|
sr_17447|17447|r|Lamb, Australian, imported, fresh, rack, roast, frenched, denuded, bone-in, separable lean only, trimmed to 0" fat|175 26.5 7.6 0|serving (3 oz)=85|
sr_17464|17464|r|Lamb, Australian, imported, fresh, rib chop, frenched, denuded, bone-in, separable lean and fat, trimmed to 0" fat|276 30.9 17 0|serving (3 oz)=85;chop=43|
sr_23105|23105|r|Beef, chuck, under blade center steak, boneless, Denver Cut, separable lean and fat, trimmed to 0" fat, all grades|227 26.2 13.5 0.2|serving (3 oz)=85;steak=353|
sr_14030|14030|r|Beverages, THE COCA-COLA COMPANY, NOS energy drink, Original, grape, loaded cherry, charged citrus|44 0 0 11.3|cup=240|
sr_17462|17462|r|Lamb, Australian, imported, fresh, rack, roast, frenched, denuded, bone-in, separable lean and fat, trimmed to 0" fat|193 26 9.9 0|serving (3 oz)=85|`;
